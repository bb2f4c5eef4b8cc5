import { compressPhoto, createPhotoThumbnail } from '../../app/platform/photoProcessing'
import { readMediaFile, writeCacheFile, writeMediaFile } from './mocks/files'
import { nativeObjects } from './mocks/imageManipulator'

jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator'))

const CAMERA_PHOTO = { width: 4032, height: 3024 }

beforeEach(() => Object.assign(nativeObjects, { count: 0, peakCount: 0 }))

test('turns a 4032×3024 photo with orientation 6 upright, at 1536×2048', async () => {
  const photo = await compressPhoto(writeMediaFile({ ...CAMERA_PHOTO, orientation: 6 }))

  expect(photo).toEqual({ uri: expect.any(String), width: 1536, height: 2048 })
})

test.each(['heic', 'png', 'jpeg'])('encodes an 800×600 %s as a JPEG of the same size without GPS', async format => {
  const photo = await compressPhoto(writeMediaFile({ format, width: 800, height: 600, gpsLatitude: 35.68 }))

  expect(readMediaFile(photo.uri)).toEqual({ format: 'jpeg', quality: 0.8, width: 800, height: 600 })
})

test.each([
  [CAMERA_PHOTO, { width: 2048, height: 1536 }],
  [
    { width: 2048, height: 2048 },
    { width: 2048, height: 2048 },
  ],
  [
    { width: 16_000, height: 2 },
    { width: 2048, height: 1 },
  ],
])('limits the long edge of a %j photo to 2,048 px', async (size, expectedSize) => {
  expect(await compressPhoto(writeMediaFile(size))).toMatchObject(expectedSize)
})

test.each([
  ['a photo', { width: 2048, height: 1536 }, { width: 427, height: 320 }],
  ['a panorama', { width: 2048, height: 256 }, { width: 960, height: 120 }],
  ['a small image', { width: 200, height: 100 }, { width: 200, height: 100 }],
])('sizes the thumbnail of %s', async (_, size, expectedSize) => {
  expect(await createPhotoThumbnail(writeMediaFile(size))).toMatchObject(expectedSize)
})

test('releases the context and the decoded images', async () => {
  await compressPhoto(writeMediaFile(CAMERA_PHOTO))

  expect(nativeObjects.count).toBe(0)
})

test('releases the context when a file cannot be decoded', async () => {
  await expect(compressPhoto(writeCacheFile('not an image'))).rejects.toThrow()

  expect(nativeObjects.count).toBe(0)
})

test('holds no more native objects for three concurrent photos than for one', async () => {
  const uri = writeMediaFile(CAMERA_PHOTO)
  await compressPhoto(uri)
  const singlePhotoPeakCount = nativeObjects.peakCount

  await Promise.all([compressPhoto(uri), compressPhoto(uri), createPhotoThumbnail(uri)])

  expect(nativeObjects.peakCount).toBe(singlePhotoPeakCount)
})
