import { createTestDevice } from './testDevice'

/** Resolves to a fresh install and its editor session for a new dish that is already named Curry. */
export async function openNewDish(deviceOptions) {
  const device = await createTestDevice(deviceOptions)
  const session = await device.editorStore.openSession()
  await session.setName('Curry')
  return { device, session }
}

/** Picks one asset for each of `assetOptions` from the library, and resolves once they are imported. */
export function pickAssets({ services }, session, assetOptions) {
  services.mediaPicker.queueSelection(assetOptions)
  return session.pickMedia('library')
}

export function resumeLatestDraft({ editorStore }) {
  return editorStore.openSession({ draftId: editorStore.recoveredDrafts[0].id })
}

/** Presses Save, and resolves to the stored dish or to `null`. */
export async function saveSession(device, session) {
  await session.saveDish()
  return device.dishRepository.getDish(session.dishId)
}
