import { MEDIA_DIRECTORY } from '../../app/domain/mediaPaths'
import { CLEANUP_DELAY_MS } from '../../app/media/MediaLibrary'
import { addDish, createMediaItem } from '../support/builders'
import { createSyncedPair, downloadContent, syncDevices } from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'

describe('a draft of a dish that a pull deletes before its photo is uploaded', () => {
  let deviceA, deviceB, photo, session

  beforeEach(async () => {
    ;({ deviceA, deviceB } = await createSyncedPair())
    const { network } = deviceB.services.cloud
    photo = await createMediaItem(deviceB, { content: 'curry photo' })
    const dish = await addDish(deviceB, { media: [photo] })
    network.failRequests('upload')
    await deviceB.syncStore.syncNow()
    network.clearFaults()
    await syncDevices(deviceA)
    await deviceA.dishRepository.deleteDish(dish.id)
    session = await deviceB.editorStore.openSession({ dishId: dish.id })
    session.form.setValue('notes', 'Less salt')
    await session.autosave.writeDraft()
    await syncDevices(deviceA, deviceB)
  })

  test('brings the dish back with that photo when it is saved after a restart', async () => {
    const restartedDevice = await restartDevice(deviceB)
    await restartedDevice.services.clock.advanceTime(CLEANUP_DELAY_MS)
    const resumedSession = await restartedDevice.editorStore.openSession({ draftId: session.draft.id })

    await resumedSession.saveDish()
    await syncDevices(restartedDevice, deviceA)

    expect(await downloadContent(deviceA, photo)).toBe('curry photo')
  })

  test('keeps that photo through the clean-up of the same launch', async () => {
    await deviceB.services.clock.advanceTime(CLEANUP_DELAY_MS)

    expect(await deviceB.mediaLibrary.findLocalUri(photo, 'full')).not.toBeNull()
  })

  test('leaves no file when it is discarded', async () => {
    await session.discardDraft()

    expect(await deviceB.services.fileStorage.listFileNames(MEDIA_DIRECTORY)).toEqual([])
  })
})
