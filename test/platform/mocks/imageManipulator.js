// expo-image-manipulator over the files of `writeMediaFile`. As in the native module, decoding applies the EXIF
// orientation and drops all metadata, and `resize` takes its size literally, so it can upscale and distort.
import { readMediaFile, writeMediaFile } from './files'

const FIRST_TRANSPOSED_ORIENTATION = 5

/** Counts the contexts and images that are not yet released. */
export const nativeObjects = { count: 0, peakCount: 0 }

function createNativeObject(members) {
  nativeObjects.count++
  nativeObjects.peakCount = Math.max(nativeObjects.peakCount, nativeObjects.count)
  return { ...members, release: () => nativeObjects.count-- }
}

function decodeSize(uri) {
  const { width, height, orientation = 1 } = readMediaFile(uri)
  return orientation >= FIRST_TRANSPOSED_ORIENTATION ? { width: height, height: width } : { width, height }
}

function createImage(size) {
  return createNativeObject({
    ...size,
    saveAsync: async ({ format, compress }) => ({
      ...size,
      uri: writeMediaFile({ ...size, format, quality: compress }),
    }),
  })
}

export const SaveFormat = { JPEG: 'jpeg' }

export const ImageManipulator = {
  manipulate(uri) {
    let targetSize = null
    return createNativeObject({
      resize(size) {
        targetSize = size
        return this
      },
      renderAsync: async () => createImage(targetSize ?? decodeSize(uri)),
    })
  },
}
