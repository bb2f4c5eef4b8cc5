import { getRecord } from '../../app/database/recordQueries'
import { CloudError } from '../../app/domain/cloudError'
import { MEDIA_DIRECTORY } from '../../app/domain/mediaPaths'
import { PUSH_BATCH_SIZE } from '../../app/sync/RecordPusher'
import { DAY_MS } from '../../functions/durations'
import { addDish, createMediaItem, editDish, listDishNames } from '../support/builders'
import {
  createSignedOutDevice,
  createSyncedPair,
  downloadContent,
  shiftClock,
  signInDevice,
  syncDevices,
} from '../support/syncHelpers'
import { createTestDevice } from '../support/testDevice'

function readRow(device, entity, id) {
  return device.database.read(session => getRecord(session, entity, id))
}

test.each([
  [29, 'Secret'],
  [30, null],
])('signed out, %i days after a deletion the stored notes are %s', async (dayCount, expectedNotes) => {
  const device = await createTestDevice()
  const dish = await addDish(device, { notes: 'Secret' })
  await device.dishRepository.deleteDish(dish.id)

  await device.services.clock.advanceTime(dayCount * DAY_MS)

  expect(await readRow(device, 'dishes', dish.id)).toMatchObject({ notes: expectedNotes })
})

describe('a dish that device A deleted', () => {
  let backend, deviceA, deviceB, uid, dish

  beforeEach(async () => {
    ;({ backend, deviceA, deviceB, uid } = await createSyncedPair())
    dish = await addDish(deviceB, { media: [await createMediaItem(deviceB, { content: 'curry photo' })] })
    await syncDevices(deviceB, deviceA)
    shiftClock(deviceA, DAY_MS)
    await deviceA.dishRepository.deleteDish(dish.id)
  })

  async function purgeAfter31Days() {
    await syncDevices(deviceA)
    await deviceA.services.clock.advanceTime(31 * DAY_MS)
    await backend.clock.advanceTime(31 * DAY_MS)
    backend.purgeDeletedRecords()
  }

  test('is deleted with its file on a device that receives only the tombstones', async () => {
    await purgeAfter31Days()

    await syncDevices(deviceB)

    expect(await listDishNames(deviceB)).toEqual([])
    expect(await deviceB.services.fileStorage.listFileNames(MEDIA_DIRECTORY)).toEqual([])
  })

  test('stays deleted when an earlier edit is pushed after the purge', async () => {
    await editDish(deviceB, dish.id, { rating: 5 })
    await purgeAfter31Days()

    await syncDevices(deviceB, deviceA)

    expect(await listDishNames(deviceA)).toEqual([])
    expect(await listDishNames(deviceB)).toEqual([])
  })

  test.each([
    ['arrives', network => network.clearFaults()],
    ['is lost', network => network.dropReplies('pushRecords')],
  ])('gets its purged file back from a later edit when the reply to the push %s', async (_, prepareNetwork) => {
    const { network } = deviceB.services.cloud
    await purgeAfter31Days()
    shiftClock(deviceB, 32 * DAY_MS)
    await editDish(deviceB, dish.id, { rating: 5 })

    prepareNetwork(network)
    await deviceB.syncStore.syncNow()
    network.clearFaults()
    await syncDevices(deviceB, deviceA)

    expect(await downloadContent(deviceA, dish.media[0])).toBe('curry photo')
  })

  test('is pushed as a tombstone if the device purged it while offline', async () => {
    await deviceA.services.connectivity.setOnline(false)
    await deviceA.services.clock.advanceTime(31 * DAY_MS)

    await deviceA.services.connectivity.setOnline(true)

    expect(backend.listRecords(uid, 'dishes').map(Object.keys)).toEqual([['id', 'updatedAt', 'deletedAt']])
  })

  describe('when a third device merges a later version, and loses its connection after the first batch', () => {
    let deviceC, photo

    beforeEach(async () => {
      await purgeAfter31Days()
      deviceC = await createSignedOutDevice(backend)
      shiftClock(deviceC, 32 * DAY_MS)
      photo = await createMediaItem(deviceC, { content: 'new photo' })
      for (let index = 0; index < PUSH_BATCH_SIZE; index++) await addDish(deviceC, { id: `0-${index}` })
      await addDish(deviceC, { id: dish.id, media: [photo] })
      const { network } = deviceC.services.cloud
      network.failRequestsAfter('pushRecords', 1)
      await signInDevice(deviceC, backend)
      network.clearFaults()
    })

    test('keeps its photo through the next purge', async () => {
      await purgeAfter31Days()

      await syncDevices(deviceC, deviceA)

      expect(await downloadContent(deviceA, photo)).toBe('new photo')
    })
  })

  test('keeps the photo of a later edit when the photo arrives before the dish and a device purges', async () => {
    const { network } = deviceB.services.cloud
    await purgeAfter31Days()
    shiftClock(deviceB, 32 * DAY_MS)
    await editDish(deviceB, dish.id, { rating: 5 })
    let requestCount = 0
    // The first request is the batch, the second is the dish, and the third is the photo.
    network.interceptRequests('pushRecords', handleRequest => {
      if (++requestCount <= 2) throw new CloudError('refused', 'Injected refusal of the dish')
      return handleRequest()
    })
    await deviceB.syncStore.syncNow()
    await syncDevices(deviceA)

    await deviceA.services.clock.advanceTime(DAY_MS)
    await syncDevices(deviceA, deviceB, deviceA)

    expect(await downloadContent(deviceA, dish.media[0])).toBe('curry photo')
  })

  describe('after device B added a photo to it', () => {
    let photo

    beforeEach(async () => {
      photo = await createMediaItem(deviceB)
      await editDish(deviceB, dish.id, { media: [photo] })
      await syncDevices(deviceA, deviceB)
    })

    test('leaves nothing pending', () => {
      expect(deviceB.syncStore.status).toBe('synced')
    })

    test.each([
      ['a sync', () => syncDevices(deviceB)],
      ['a sign-out', () => deviceB.accountStore.signOut({ shouldKeepCopy: true, shouldSkipChecks: true })],
    ])('loses that photo and its file after 30 days and %s', async (_, prepareDevice) => {
      await purgeAfter31Days()
      shiftClock(deviceB, 31 * DAY_MS)
      await prepareDevice()

      await deviceB.services.clock.advanceTime(0)

      expect(await readRow(deviceB, 'media', photo.id)).toMatchObject({ dishId: null, deletedAt: expect.any(Number) })
      expect(await deviceB.services.fileStorage.listFileNames(MEDIA_DIRECTORY)).toEqual([])
    })

    test('keeps that photo while the device cannot know whether the dish was undeleted', async () => {
      await deviceB.services.connectivity.setOnline(false)

      await deviceB.services.clock.advanceTime(60 * DAY_MS)

      expect(await deviceB.mediaLibrary.findLocalUri(photo, 'full')).not.toBeNull()
    })
  })
})
