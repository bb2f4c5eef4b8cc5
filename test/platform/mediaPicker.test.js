import * as ImagePicker from 'expo-image-picker'

import { mediaPicker } from '../../app/platform/mediaPicker'
import { createCodedError } from './mocks/codedError'
import { writeCacheFile } from './mocks/files'

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(),
}))

function buildResult(assetOverrides) {
  const asset = { uri: writeCacheFile('12345'), type: 'image', fileSize: null, duration: null, exif: null }
  return { canceled: false, assets: [{ ...asset, ...assetOverrides }] }
}

function pickFromLibrary(result) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(result)
  return mediaPicker.pickFromLibrary({ selectionLimit: 5 })
}

beforeEach(jest.clearAllMocks)

test('opens the library for several photos and videos, with their EXIF data', async () => {
  await pickFromLibrary(buildResult())

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      selectionLimit: 5,
      exif: true,
    }),
  )
})

test("converts a video's duration to seconds, and reads its size from the file", async () => {
  expect(await pickFromLibrary(buildResult({ type: 'video', duration: 60_400 }))).toEqual({
    status: 'picked',
    assets: [{ uri: expect.any(String), kind: 'video', bytes: 5, durationSec: 60.4, takenOn: null }],
  })
})

test.each([
  ['2025:03:01 00:30:00', '2025-03-01'],
  ['2025-03-01T23:30:00', '2025-03-01'],
  ['2025:02:30 12:00:00', null],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  [undefined, null],
])('reads DateTimeOriginal %p as %p', async (DateTimeOriginal, takenOn) => {
  const { assets } = await pickFromLibrary(buildResult({ exif: { DateTimeOriginal } }))

  expect(assets).toMatchObject([{ kind: 'photo', durationSec: null, takenOn }])
})

test('reports a cancelled picker', async () => {
  expect(await pickFromLibrary({ canceled: true, assets: null })).toEqual({ status: 'cancelled', assets: [] })
})

test('rejects a selectionLimit of 0, which the picker would treat as unlimited', async () => {
  await expect(mediaPicker.pickFromLibrary({ selectionLimit: 0 })).rejects.toThrow(RangeError)
})

test.each([
  ['photo', { mediaTypes: ['images'] }],
  ['video', { mediaTypes: ['videos'], videoMaxDuration: 60 }],
])('opens the camera for a %s', async (kind, expectedOptions) => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce(buildResult())

  expect(await mediaPicker.captureWithCamera(kind)).toMatchObject({ status: 'picked' })
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(expectedOptions)
})

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })

  expect(await mediaPicker.captureWithCamera('photo')).toEqual({ status: 'permissionDenied', assets: [] })
})

test('reports the denied storage permission of Android 9', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(createCodedError('ERR_USER_REJECTED_PERMISSIONS'))

  expect(await mediaPicker.captureWithCamera('photo')).toEqual({ status: 'permissionDenied', assets: [] })
})

test('returns the photo of a camera behind which the app was killed', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(buildResult())

  expect(await mediaPicker.getPendingAssets()).toMatchObject([{ kind: 'photo', bytes: 5 }])
})

test.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED_TO_PICK_MEDIA' }])(
  'returns no asset for the pending result %j',
  async result => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(result)

    expect(await mediaPicker.getPendingAssets()).toEqual([])
  },
)
