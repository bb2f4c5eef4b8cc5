import fs from 'node:fs'

import { when } from 'mobx'

import { CLEANUP_DELAY_MS } from '../../app/media/MediaLibrary'
import { AUTOSAVE_DELAY_MS } from '../../app/store/editor/DraftAutosave'
import { FakeBackend } from '../fakes/FakeBackend'
import { addDish } from '../support/builders'
import { listStoredMediaFiles } from '../support/deviceFiles'
import { openNewDish, pickAssets, resumeLatestDraft, saveSession } from '../support/editorHelpers'
import { fillDatabaseStorage } from '../support/failureInjection'
import { createSignedInDevice } from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'

function getRecoveredNames({ editorStore }) {
  return editorStore.recoveredDrafts.map(draft => draft.values.name)
}

/** Resolves to the launch after one that was killed with a draft named Curry that has one photo. */
async function launchWithRecoveredDraft() {
  const { device, session } = await openNewDish()
  await pickAssets(device, session, [{}])
  return restartDevice(device)
}

/** Resolves to the launch after Android killed the app while the user took a photo for `session`. */
async function restartBehindCamera(device, session) {
  const { mediaPicker } = device.services
  await new Promise(resolve => {
    jest.spyOn(mediaPicker, 'captureWithCamera').mockImplementation(() => new Promise(() => resolve()))
    session.pickMedia('photo')
  })
  mediaPicker.setPendingAssets([{}])
  return restartDevice(device)
}

describe('the next launch', () => {
  test.each([
    ['shortly after typing', ({ clock }) => clock.advanceTime(AUTOSAVE_DELAY_MS)],
    ['in the background', ({ appLifecycle }) => appLifecycle.emit('background')],
  ])('offers the draft of an app that was killed %s', async (_, triggerAutosave) => {
    const { device } = await openNewDish()

    await triggerAutosave(device.services)

    expect(getRecoveredNames(await restartDevice(device))).toEqual(['Curry'])
  })

  test.each([
    ['saved', session => session.saveDish()],
    ['discarded', session => session.discardDraft()],
    ['changed back', session => session.setName('')],
  ])('offers no draft that was %s', async (_, endDraft) => {
    const { device, session } = await openNewDish()
    await device.services.clock.advanceTime(AUTOSAVE_DELAY_MS)

    await endDraft(session)
    await device.services.appLifecycle.emit('background')

    expect(getRecoveredNames(await restartDevice(device))).toEqual([])
  })

  test('opens the journal when the pending picker result cannot be read', async () => {
    const device = await launchWithRecoveredDraft()
    jest.spyOn(device.services.mediaPicker, 'getPendingAssets').mockRejectedValue(new Error('Unreadable result'))

    expect(getRecoveredNames(await restartDevice(device))).toEqual(['Curry'])
  })
})

describe('a recovered draft', () => {
  test('keeps its files through the clean-up after launch', async () => {
    const device = await launchWithRecoveredDraft()

    await device.services.clock.advanceTime(CLEANUP_DELAY_MS)

    const { media } = await saveSession(device, await resumeLatestDraft(device))
    expect(await device.mediaLibrary.findLocalUri(media[0], 'full')).not.toBeNull()
  })

  test('imports a video whose compression was interrupted', async () => {
    const { device, session } = await openNewDish()
    jest.spyOn(device.services.mediaProcessor, 'compressVideo').mockReturnValueOnce(new Promise(() => {}))
    pickAssets(device, session, [{ kind: 'video' }])
    await when(() => session.mediaList.items.length > 0)

    const nextDevice = await restartDevice(device)

    const dish = await saveSession(nextDevice, await resumeLatestDraft(nextDevice))
    expect(dish.media).toMatchObject([{ kind: 'video', width: 1280 }])
  })

  test('adds the photo taken behind a kill to the dish that was being edited', async () => {
    const device = await launchWithRecoveredDraft()
    const dish = await addDish(device, { name: 'Ramen' })

    const nextDevice = await restartBehindCamera(device, await device.editorStore.openSession({ dishId: dish.id }))

    const savedDish = await saveSession(nextDevice, await resumeLatestDraft(nextDevice))
    expect(savedDish).toMatchObject({ id: dish.id, media: [{ kind: 'photo' }] })
  })

  test('is not overwritten by another editor while it is unanswered', async () => {
    const device = await launchWithRecoveredDraft()
    const session = await device.editorStore.openSession()

    await session.setName('Ramen')
    await device.services.appLifecycle.emit('background')

    expect(getRecoveredNames(await restartDevice(device))).toEqual(['Ramen', 'Curry'])
  })

  test('leaves no row or file when it is deleted', async () => {
    const { device, session } = await openNewDish()
    await pickAssets(device, session, [{}])
    const nextDevice = await restartBehindCamera(device, session)

    await nextDevice.editorStore.deleteRecoveredDraft(nextDevice.editorStore.recoveredDrafts[0])

    expect(await listStoredMediaFiles(device.services)).toEqual([])
    expect(fs.readdirSync(device.services.fileStorage.cacheDirectory)).toEqual([])
    expect(getRecoveredNames(await restartDevice(nextDevice))).toEqual([])
  })
})

describe('a postponed draft', () => {
  /** Resolves to the launch after one that was killed in an editor with notes and a new photo. */
  async function killInEditor(device, routeParameters) {
    const session = await device.editorStore.openSession(routeParameters)
    session.form.setValue('notes', 'More salt')
    await pickAssets(device, session, [{}])
    return restartDevice(device)
  }

  describe.each([
    ['is deleted', (device, dish) => device.dishStore.deleteDish(dish.id)],
    ['is removed by a sign-out', device => device.accountStore.signOut({ shouldKeepCopy: false })],
  ])('whose dish %s', (_, removeDish) => {
    async function restartAfterRemoval(parameterName) {
      const firstDevice = await createSignedInDevice(new FakeBackend())
      const dish = await addDish(firstDevice, { notes: 'Less salt' })
      const device = await killInEditor(firstDevice, { [parameterName]: dish.id })
      await removeDish(device, dish)
      return restartDevice(device)
    }

    test('is deleted with its files if it edits that dish', async () => {
      const device = await restartAfterRemoval('dishId')

      expect(device.editorStore.recoveredDrafts).toEqual([])
      expect(await listStoredMediaFiles(device.services)).toEqual([])
    })

    test('loses only the previous notes if it repeats that dish', async () => {
      const device = await restartAfterRemoval('sourceDishId')

      expect(device.editorStore.recoveredDrafts).toMatchObject([
        { sourceDish: null, values: { notes: 'More salt' }, media: [{ kind: 'photo' }] },
      ])
    })
  })
})

describe('with full storage', () => {
  const LONG_NOTES = 'a'.repeat(20_000)

  async function failSave() {
    const { device, session } = await openNewDish()
    session.form.setValue('notes', LONG_NOTES)
    session.form.addTag('Spicy')
    await pickAssets(device, session, [{}])
    await fillDatabaseStorage(device)
    return { device, savedDish: await saveSession(device, session) }
  }

  test('a save writes no part of the dish', async () => {
    const { device, savedDish } = await failSave()

    expect(savedDish).toBeNull()
    expect(await device.tagRepository.listTags()).toEqual([])
  })

  test('the draft of a failed save can be saved after a restart', async () => {
    const { device } = await failSave()

    const nextDevice = await restartDevice(device)

    const dish = await saveSession(nextDevice, await resumeLatestDraft(nextDevice))
    expect(dish).toMatchObject({ notes: LONG_NOTES, tags: [{ name: 'Spicy' }], media: [{ kind: 'photo' }] })
  })

  test('text typed just before a failed save is still stored as a draft', async () => {
    const { device, session } = await openNewDish()
    jest.spyOn(device.dishRepository, 'saveDish').mockRejectedValue(new Error('ENOSPC'))

    await session.saveDish()
    await device.services.clock.advanceTime(AUTOSAVE_DELAY_MS)

    expect(getRecoveredNames(await restartDevice(device))).toEqual(['Curry'])
  })

  test('a failing autosave is reported once', async () => {
    const { device, session } = await openNewDish()
    session.form.setValue('notes', LONG_NOTES)
    await fillDatabaseStorage(device)

    await device.services.appLifecycle.emit('background')
    const firstToast = device.toastStore.toast
    await device.services.appLifecycle.emit('background')

    expect(firstToast.messageKey).toBe('editor.autosaveFailed')
    expect(device.toastStore.toast).toBe(firstToast)
  })
})
