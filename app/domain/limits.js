// Text lengths count UTF-16 code units, as String.prototype.length and firestore.rules do.
export const MAX_NAME_LENGTH = 120
export const MAX_NOTES_LENGTH = 20_000
export const MAX_URL_LENGTH = 2_048
export const MAX_TAG_NAME_LENGTH = 30
export const MAX_RATING = 5

export const MAX_LINK_COUNT = 10
export const MAX_TAG_COUNT = 15
export const MAX_MEDIA_COUNT = 20

export const MAX_VIDEO_DURATION_SEC = 60
export const MAX_SOURCE_VIDEO_BYTES = 200_000_000
// Cloud Functions accept a body of at most 32 MB.
export const MAX_STORED_FILE_BYTES = 30_000_000
