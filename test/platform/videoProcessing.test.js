import { waitFor } from '@testing-library/react-native'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { Video } from 'react-native-compressor'

import { mediaProcessor } from '../../app/platform/mediaProcessor'
import { deleteAllFiles, listCacheUris, readMediaFile, writeCacheFile, writeMediaFile } from './mocks/files'

jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator'))
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }))
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn(), cancelCompression: jest.fn() } }))

const CAMERA_VIDEO = { width: 1080, height: 1920 }

function compressVideo(uri, options) {
  return mediaProcessor.compressVideo(uri, { onProgress: () => {}, signal: new AbortController().signal, ...options })
}

/** Starts a compression whose native promise never settles, as on Android after a cancellation. */
async function startPendingCompression() {
  Video.compress.mockImplementationOnce((uri, { getCancellationId }) => {
    getCancellationId('compression-1')
    return new Promise(() => {})
  })
  const controller = new AbortController()
  const compression = compressVideo(writeMediaFile(CAMERA_VIDEO), { signal: controller.signal })
  await waitFor(() => expect(Video.compress).toHaveBeenCalled())
  return { controller, compression }
}

beforeEach(() => {
  jest.clearAllMocks()
  deleteAllFiles()
  getThumbnailAsync.mockImplementation(async uri => {
    const size = readMediaFile(uri)
    return { ...size, uri: writeMediaFile(size) }
  })
  Video.compress.mockImplementation(async (uri, { maxSize }, onProgress) => {
    const { width, height } = readMediaFile(uri)
    const scale = maxSize / Math.max(width, height, maxSize)
    onProgress(0.5)
    return writeMediaFile({ width: width * scale, height: height * scale })
  })
})

test('compresses a video to 720p', async () => {
  expect(await compressVideo(writeMediaFile(CAMERA_VIDEO))).toMatchObject({ width: 720, height: 1280 })
})

test('reports the progress of a compression', async () => {
  const onProgress = jest.fn()

  await compressVideo(writeMediaFile(CAMERA_VIDEO), { onProgress })

  expect(onProgress).toHaveBeenCalledWith(0.5)
})

test.each([
  ['compression', uri => compressVideo(uri)],
  ['thumbnail', uri => mediaProcessor.createThumbnail(uri, 'video')],
])('leaves only the source and the result of a %s in the cache', async (_, processVideo) => {
  const sourceUri = writeMediaFile(CAMERA_VIDEO)

  const { uri } = await processVideo(sourceUri)

  expect(listCacheUris()).toEqual([sourceUri, uri])
})

test('rejects when the compressor resolves to the source, as it does on iOS after a failure', async () => {
  Video.compress.mockImplementationOnce(async uri => uri)

  await expect(compressVideo(writeMediaFile(CAMERA_VIDEO))).rejects.toThrow('returned its source')
})

test('rejects a file without a video track before it reaches the compressor', async () => {
  await expect(compressVideo(writeCacheFile('audio only'))).rejects.toThrow()

  expect(Video.compress).not.toHaveBeenCalled()
})

test('deletes an output that cannot be decoded', async () => {
  Video.compress.mockImplementationOnce(async () => writeCacheFile('truncated'))
  const sourceUri = writeMediaFile(CAMERA_VIDEO)

  await expect(compressVideo(sourceUri)).rejects.toThrow()

  expect(listCacheUris()).toEqual([sourceUri])
})

test('cancels the native compression and rejects on abort', async () => {
  const { controller, compression } = await startPendingCompression()

  controller.abort()

  await expect(compression).rejects.toMatchObject({ name: 'AbortError' })
  expect(Video.cancelCompression).toHaveBeenCalledWith('compression-1')
})

test('starts no compression for a signal that is already aborted', async () => {
  const controller = new AbortController()
  controller.abort()

  const compression = compressVideo(writeMediaFile(CAMERA_VIDEO), { signal: controller.signal })

  await expect(compression).rejects.toMatchObject({ name: 'AbortError' })
  expect(Video.compress).not.toHaveBeenCalled()
})

test('starts a second compression only after the first has ended', async () => {
  const { controller, compression } = await startPendingCompression()
  const secondCompression = compressVideo(writeMediaFile(CAMERA_VIDEO))
  await new Promise(setImmediate)
  expect(Video.compress).toHaveBeenCalledTimes(1)

  controller.abort()

  await expect(compression).rejects.toThrow()
  expect(await secondCompression).toMatchObject({ width: 720, height: 1280 })
})

test("makes a video's thumbnail from a scaled frame", async () => {
  const thumbnail = await mediaProcessor.createThumbnail(writeMediaFile(CAMERA_VIDEO), 'video')

  expect(readMediaFile(thumbnail.uri)).toMatchObject({ format: 'jpeg', width: 320, height: 569 })
  expect(getThumbnailAsync).toHaveBeenCalledTimes(1)
})
