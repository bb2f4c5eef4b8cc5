import { MEDIA_DIRECTORY } from '../../app/domain/mediaPaths'
import { MAX_CONCURRENT_DOWNLOADS } from '../../app/sync/MediaDownloader'
import { addDish, createMediaItem, createPhotos, editDish } from '../support/builders'
import { createSyncedPair, downloadContent, syncDevices } from '../support/syncHelpers'

const PHOTO_COUNT = 12

let deviceA, deviceB, syncStore, network, dish, photo

beforeEach(async () => {
  ;({ deviceA, deviceB } = await createSyncedPair())
  syncStore = deviceB.syncStore
  network = deviceB.services.cloud.network
  const media = await createPhotos(deviceA, PHOTO_COUNT)
  dish = await addDish(deviceA, { media })
  photo = media[0]
  await syncDevices(deviceA, deviceB)
})

async function getLocalUri() {
  return (await deviceB.dishRepository.getDish(dish.id)).media[0].localUri
}

test('a sync downloads no file', () => {
  expect(network.countRequests('download')).toBe(0)
})

test('a thumbnail does not set localUri', async () => {
  await syncStore.downloadMediaFile(photo, 'thumbnail')

  expect(await getLocalUri()).toBeNull()
})

test('a full file sets localUri, which a later pull keeps', async () => {
  await syncStore.downloadMediaFile(photo, 'full')

  await editDish(deviceA, dish.id, { rating: 5 })
  await syncDevices(deviceA, deviceB)

  expect(await getLocalUri()).toBe(`${photo.id}.jpg`)
})

test('a failed download can be retried', async () => {
  network.failRequests('download')
  await expect(syncStore.downloadMediaFile(photo, 'full')).rejects.toMatchObject({ code: 'unreachable' })
  network.clearFaults()

  expect(await downloadContent(deviceB, photo)).toBe(`content of ${photo.id}`)
})

test('an item that is not in the account resolves to null', async () => {
  expect(await syncStore.downloadMediaFile({ id: 'draft', kind: 'photo' }, 'full')).toBeNull()
})

test('two callers share one transfer, which continues when one of them aborts', async () => {
  const controller = new AbortController()
  syncStore.downloadMediaFile(photo, 'full', { signal: controller.signal })
  const content = downloadContent(deviceB, photo)

  controller.abort()

  expect(await content).toBe(`content of ${photo.id}`)
  expect(network.countRequests('download')).toBe(1)
})

test('downloads beyond the concurrency limit wait, and send no request once aborted', async () => {
  const { releaseReplies } = network.delayReplies('download')
  const controller = new AbortController()
  const downloads = dish.media
    .slice(0, 2 * MAX_CONCURRENT_DOWNLOADS)
    .map(item => syncStore.downloadMediaFile(item, 'thumbnail', { signal: controller.signal }))
  await new Promise(setImmediate)

  controller.abort()
  releaseReplies()
  await Promise.allSettled(downloads)

  expect(network.countRequests('download')).toBe(MAX_CONCURRENT_DOWNLOADS)
})

test('a dish deleted during a download leaves no file', async () => {
  const { firstReply, releaseReplies } = network.delayReplies('download')
  const download = syncStore.downloadMediaFile(photo, 'full')
  await firstReply

  await deviceB.dishRepository.deleteDish(dish.id)
  releaseReplies()

  expect(await download).toBeNull()
  expect(await deviceB.services.fileStorage.listFileNames(MEDIA_DIRECTORY)).toEqual([])
})

describe('downloadMissingMedia', () => {
  test('downloads the files that are not on the device, with progress', async () => {
    await syncStore.downloadMediaFile(photo, 'full')
    const onProgress = jest.fn()

    expect(await syncStore.downloadMissingMedia({ onProgress })).toEqual({ failedCount: 0 })

    expect(onProgress).toHaveBeenLastCalledWith({ completedCount: PHOTO_COUNT - 1, totalCount: PHOTO_COUNT - 1 })
    expect(await deviceB.services.fileStorage.listFileNames(MEDIA_DIRECTORY)).toHaveLength(PHOTO_COUNT)
  })

  test('counts a file that the other device has not uploaded yet', async () => {
    deviceA.services.cloud.network.failRequests('upload')
    await addDish(deviceA, { media: [await createMediaItem(deviceA)] })
    await deviceA.syncStore.syncNow()
    await syncDevices(deviceB)

    expect(await syncStore.downloadMissingMedia()).toEqual({ failedCount: 1 })
  })

  test('stops early when the server is unreachable, and counts the rest', async () => {
    network.failRequests('download')

    expect(await syncStore.downloadMissingMedia()).toEqual({ failedCount: PHOTO_COUNT })
    expect(network.countRequests('download')).toBeLessThan(PHOTO_COUNT / 2)
  })
})
