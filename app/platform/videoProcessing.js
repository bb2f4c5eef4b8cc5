import { Mutex } from 'async-mutex'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { Video } from 'react-native-compressor'

import { createPhotoThumbnail } from './photoProcessing'
import { rejectOnAbort } from './rejectOnAbort'
import { deleteTemporaryFile } from './temporaryFiles'

// `maxSize` is the long edge of 720p. `progressDivider` limits progress events to one for each percent.
const COMPRESSION_OPTIONS = { compressionMethod: 'manual', maxSize: 1_280, bitrate: 2_500_000, progressDivider: 1 }

// On Android, cancelling one compression stops every running one.
const compressionMutex = new Mutex()

/** Calls `callback` with the video's upright first frame, as a `ProcessedFile` that is deleted afterwards. */
async function withFirstFrame(uri, callback) {
  const frame = await getThumbnailAsync(uri)
  try {
    return await callback(frame)
  } finally {
    await deleteTemporaryFile(frame.uri)
  }
}

function readVideoSize(uri) {
  return withFirstFrame(uri, ({ width, height }) => ({ width, height }))
}

async function runCompressor(uri, { onProgress, signal }) {
  let cancellationId
  const cancelCompression = () => Video.cancelCompression(cancellationId)
  signal.addEventListener('abort', cancelCompression)
  try {
    const options = { ...COMPRESSION_OPTIONS, getCancellationId: id => (cancellationId = id) }
    const outputUri = await Video.compress(uri, options, onProgress)
    // On iOS a failed export resolves to the source, which has its full size and its GPS location.
    if (outputUri === uri) throw new Error(`Video.compress returned its source: ${uri}`)
    return outputUri
  } finally {
    signal.removeEventListener('abort', cancelCompression)
  }
}

export async function compressVideo(uri, options) {
  // This rejects for a file without a video track, on which the iOS compressor would crash the app.
  await readVideoSize(uri)
  const outputUri = await compressionMutex.runExclusive(() =>
    rejectOnAbort(options.signal, () => runCompressor(uri, options)),
  )
  try {
    return { uri: outputUri, ...(await readVideoSize(outputUri)) }
  } catch (error) {
    await deleteTemporaryFile(outputUri)
    throw error
  }
}

export function createVideoThumbnail(uri) {
  return withFirstFrame(uri, frame => createPhotoThumbnail(frame.uri))
}
