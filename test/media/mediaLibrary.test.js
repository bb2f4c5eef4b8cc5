import { getMediaPath } from '../../app/domain/mediaPaths'
import { CLEANUP_DELAY_MS } from '../../app/media/MediaLibrary'
import { addDish, createMediaItem } from '../support/builders'
import { listStoredMediaFiles } from '../support/deviceFiles'
import { createTestDevice } from '../support/testDevice'

let device
let fileStorage
let photo

beforeEach(async () => {
  device = await createTestDevice()
  fileStorage = device.services.fileStorage
  photo = await createMediaItem(device)
})

test('deletes the files of a deleted dish', async () => {
  const dish = await addDish(device, { media: [photo] })

  await device.dishRepository.deleteDish(dish.id)

  expect(await listStoredMediaFiles(device.services)).toHaveLength(0)
})

test('makes a missing thumbnail again', async () => {
  const thumbnailPath = getMediaPath(photo, 'thumbnail')
  await fileStorage.deleteFile(thumbnailPath)

  expect(await device.mediaLibrary.findLocalUri(photo, 'thumbnail')).toBe(fileStorage.getUri(thumbnailPath))
  expect(await fileStorage.getFileSize(thumbnailPath)).toBeGreaterThan(0)
})

test('finds no URI for a missing file', async () => {
  await fileStorage.deleteFile(getMediaPath(photo, 'full'))

  expect(await device.mediaLibrary.findLocalUri(photo, 'full')).toBeNull()
})

describe('the clean-up after launch', () => {
  test('deletes files that have no row', async () => {
    await device.services.clock.advanceTime(CLEANUP_DELAY_MS)

    expect(await listStoredMediaFiles(device.services)).toHaveLength(0)
  })

  test('keeps the files of a live dish', async () => {
    await addDish(device, { media: [photo] })

    await device.services.clock.advanceTime(CLEANUP_DELAY_MS)

    expect(await listStoredMediaFiles(device.services)).toHaveLength(2)
  })

  test('keeps protected files', async () => {
    device.mediaLibrary.protectFiles([photo.id])

    await device.services.clock.advanceTime(CLEANUP_DELAY_MS)

    expect(await listStoredMediaFiles(device.services)).toHaveLength(2)
  })
})
