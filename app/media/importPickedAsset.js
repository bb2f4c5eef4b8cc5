import { MAX_SOURCE_VIDEO_BYTES, MAX_STORED_FILE_BYTES, MAX_VIDEO_DURATION_SEC } from '../domain/limits'
import { getMediaPath, MEDIA_VARIANTS } from '../domain/mediaPaths'

// A camera that is limited to 60 s stops a few frames late.
const DURATION_TOLERANCE_SEC = 0.5

/** An asset that exceeds a limit. `code` is `videoTooLong`, `videoTooLarge` or `compressedFileTooLarge`. */
export class MediaLimitError extends Error {
  name = 'MediaLimitError'

  constructor(code, message) {
    super(message)
    this.code = code
  }
}

function assertAtMost(value, { limit, fieldName, code }) {
  if (value > limit) throw new MediaLimitError(code, `${fieldName} must be at most ${limit}, received ${value}`)
}

function assertVideoLimits({ durationSec, bytes }) {
  const maxDurationSec = MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC
  assertAtMost(durationSec, { limit: maxDurationSec, fieldName: 'asset.durationSec', code: 'videoTooLong' })
  assertAtMost(bytes, { limit: MAX_SOURCE_VIDEO_BYTES, fieldName: 'asset.bytes', code: 'videoTooLarge' })
}

function compressAsset(mediaProcessor, asset, videoOptions) {
  if (asset.kind === 'photo') return mediaProcessor.compressPhoto(asset.uri)
  assertVideoLimits(asset)
  return mediaProcessor.compressVideo(asset.uri, videoOptions)
}

/**
 * Compresses a `PickedAsset` into storage with its thumbnail, and resolves to the item for `DishInput.media`.
 * The asset's temporary file is always deleted, and a failed import leaves no file in storage.
 * @param {{ id: string, onProgress?: (fraction: number) => void, signal?: AbortSignal }} options `onProgress` and
 *   `signal` apply to video compression.
 */
export async function importPickedAsset({ fileStorage, mediaProcessor }, asset, options) {
  const { id, onProgress = () => {}, signal = new AbortController().signal } = options
  const media = { id, kind: asset.kind }
  const temporaryUris = [asset.uri]
  try {
    const { uri, width, height } = await compressAsset(mediaProcessor, asset, { onProgress, signal })
    temporaryUris.push(uri)
    const thumbnail = await mediaProcessor.createThumbnail(uri, asset.kind)
    temporaryUris.push(thumbnail.uri)

    await fileStorage.importFile(uri, getMediaPath(media, 'full'))
    await fileStorage.importFile(thumbnail.uri, getMediaPath(media, 'thumbnail'))
    const bytes = await fileStorage.getFileSize(getMediaPath(media, 'full'))
    assertAtMost(bytes, { limit: MAX_STORED_FILE_BYTES, fieldName: 'media.bytes', code: 'compressedFileTooLarge' })
    return { ...media, width, height, durationSec: asset.durationSec ?? null, bytes }
  } catch (error) {
    await Promise.allSettled(MEDIA_VARIANTS.map(variant => fileStorage.deleteFile(getMediaPath(media, variant))))
    throw error
  } finally {
    // The system empties the cache directory eventually, so a failed deletion must not fail the import.
    await Promise.allSettled(temporaryUris.map(uri => fileStorage.deleteTemporaryFile(uri)))
  }
}
