export const MEDIA_DIRECTORY = 'media'
export const THUMBNAIL_DIRECTORY = 'thumbnails'

/** Each media record has two files. */
export const MEDIA_VARIANTS = ['thumbnail', 'full']

const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' }

/** Returns the full file's name in the media directory, which is the value of `localUri` while the file is there. */
export function getMediaFileName({ id, kind }) {
  return `${id}.${FILE_EXTENSIONS[kind]}`
}

/** Returns the `FileStorage` path of one of `MEDIA_VARIANTS`. */
export function getMediaPath(media, variant) {
  return variant === 'full' ? `${MEDIA_DIRECTORY}/${getMediaFileName(media)}` : `${THUMBNAIL_DIRECTORY}/${media.id}.jpg`
}

/** Returns the `MediaStore` key of one of `MEDIA_VARIANTS`. */
export function getRemoteKey(media, variant) {
  return `${media.id}.${variant}`
}
