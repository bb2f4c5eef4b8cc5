import { getMediaPath } from '../../app/domain/mediaPaths'
import { ERROR_ATTEMPT_COUNT } from '../../app/domain/retry'
import { addDish, createMediaItem } from '../support/builders'
import { createSyncedPair, syncDevices } from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'

const PHOTO_KEYS = ['photo.full', 'photo.thumbnail']

let backend, device, uid, network, dish

beforeEach(async () => {
  ;({ backend, deviceA: device, uid } = await createSyncedPair())
  network = device.services.cloud.network
  const media = [await createMediaItem(device, { id: 'photo' })]
  dish = await addDish(device, { media, tagNames: ['Spicy', 'Quick'], linkUrls: ['https://example.com/'] })
})

async function getPhoto() {
  return (await device.dishRepository.getDish(dish.id)).media[0]
}

/** Starts a sync, and resolves to the function that lets its upload finish. */
async function startDelayedUpload() {
  const { firstReply, releaseReplies } = network.delayReplies('upload')
  const sync = device.syncStore.syncNow()
  await firstReply
  return () => {
    releaseReplies()
    return sync
  }
}

test('uploads the full file and the thumbnail', async () => {
  await syncDevices(device)

  expect(backend.listMediaKeys(uid)).toEqual(PHOTO_KEYS)
})

test('a finished upload does not change updatedAt', async () => {
  await syncDevices(device)

  expect(await getPhoto()).toMatchObject({ uploadState: 'uploaded', updatedAt: dish.media[0].updatedAt })
})

test('a dish with its tags, link and photo is one pending change', () => {
  expect(device.syncStore.pendingCount).toBe(1)
})

test('a dish stays pending until its upload has finished', async () => {
  const finishUpload = await startDelayedUpload()
  expect(device.syncStore.pendingCount).toBe(1)
  expect((await getPhoto()).uploadState).toBe('uploading')

  await finishUpload()

  expect(device.syncStore.pendingCount).toBe(0)
})

test('a slow upload does not delay the push of a later edit', async () => {
  await startDelayedUpload()

  await addDish(device)
  await device.syncStore.syncRecords()

  expect(backend.listRecords(uid, 'dishes')).toHaveLength(2)
})

test('a file whose record was refused is not uploaded', async () => {
  network.failRequests('pushRecords', 'refused')

  await device.syncStore.syncNow()

  expect(network.countRequests('upload')).toBe(0)
})

test.each(['unreachable', 'refused'])('an upload that failed as %s is retried after 5 s', async code => {
  network.failRequests('upload', code)
  expect(await device.syncStore.syncNow()).toBe(false)
  expect((await getPhoto()).uploadState).toBe('failed')
  network.clearFaults()

  await device.services.clock.advanceTime(5_000)

  expect(device.syncStore.status).toBe('synced')
  expect((await getPhoto()).uploadState).toBe('uploaded')
})

test('five failed uploads put the dish in the error state', async () => {
  network.failRequests('upload', 'refused')

  for (let index = 0; index < ERROR_ATTEMPT_COUNT; index++) await device.syncStore.syncNow()

  expect(await device.dishRepository.getDish(dish.id)).toMatchObject({ syncState: 'error' })
  expect(device.syncStore.status).toBe('error')
})

test('an upload interrupted by a kill is queued again at launch', async () => {
  await startDelayedUpload()
  await device.services.connectivity.setOnline(false)

  device = await restartDevice(device)

  expect((await getPhoto()).uploadState).toBe('queued')
})

test('a missing thumbnail is made again for the upload', async () => {
  await device.services.fileStorage.deleteFile(getMediaPath(dish.media[0], 'thumbnail'))

  await syncDevices(device)

  expect(backend.listMediaKeys(uid)).toEqual(PHOTO_KEYS)
})

test('a missing file does not keep its dish pending', async () => {
  await device.services.fileStorage.deleteFile(getMediaPath(dish.media[0], 'full'))

  await syncDevices(device)

  expect(device.syncStore.status).toBe('synced')
})

test('deleting a dish during its upload leaves no error', async () => {
  const finishUpload = await startDelayedUpload()

  await device.dishRepository.deleteDish(dish.id)
  await finishUpload()
  await syncDevices(device)

  expect(device.syncStore.status).toBe('synced')
})
