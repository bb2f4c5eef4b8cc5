import { Mutex } from 'async-mutex'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const JPEG_QUALITY = 0.8
const PHOTO_LONG_EDGE_PX = 2_048
// Lists crop a thumbnail to a square, so its short edge determines how sharp it is.
const THUMBNAIL_SHORT_EDGE_PX = 320
const THUMBNAIL_LONG_EDGE_PX = 960

// A decoded 48-megapixel photo takes about 200 MB, so only one is in memory at a time.
const decodeMutex = new Mutex()

/** Encodes the image at `uri` as a JPEG, scaled by `getScale({ longEdge, shortEdge })` if that is less than 1. */
async function encodeJpeg(uri, getScale) {
  const context = ImageManipulator.manipulate(uri)
  let decodedImage, resizedImage
  try {
    // Only the decoded image's size takes the EXIF orientation into account.
    decodedImage = await context.renderAsync()
    const { width, height } = decodedImage
    const scale = getScale({ longEdge: Math.max(width, height), shortEdge: Math.min(width, height) })
    if (scale < 1) {
      const scaleEdge = edge => Math.max(1, Math.round(edge * scale))
      resizedImage = await context.resize({ width: scaleEdge(width), height: scaleEdge(height) }).renderAsync()
    }
    const file = await (resizedImage ?? decodedImage).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    return { uri: file.uri, width: file.width, height: file.height }
  } finally {
    resizedImage?.release()
    decodedImage?.release()
    context.release()
  }
}

export function compressPhoto(uri) {
  return decodeMutex.runExclusive(() => encodeJpeg(uri, ({ longEdge }) => PHOTO_LONG_EDGE_PX / longEdge))
}

export function createPhotoThumbnail(uri) {
  const getScale = ({ longEdge, shortEdge }) =>
    Math.min(THUMBNAIL_SHORT_EDGE_PX / shortEdge, THUMBNAIL_LONG_EDGE_PX / longEdge)
  return decodeMutex.runExclusive(() => encodeJpeg(uri, getScale))
}
