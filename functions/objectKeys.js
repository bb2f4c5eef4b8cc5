// A media key is `<mediaId>.<variant>`, as in app/domain/mediaPaths.js.
const MEDIA_VARIANTS = ['thumbnail', 'full']
const MEDIA_KEY_PATTERN = new RegExp(`^[A-Za-z0-9-]{1,64}\\.(${MEDIA_VARIANTS.join('|')})$`)

function isMediaKey(text) {
  return MEDIA_KEY_PATTERN.test(text)
}

function getAccountPrefix(uid) {
  return `users/${uid}/`
}

function getObjectKey(uid, mediaKey) {
  return `${getAccountPrefix(uid)}${mediaKey}`
}

/** Returns the object key of each file of one media record. */
function getMediaObjectKeys(uid, mediaId) {
  return MEDIA_VARIANTS.map(variant => getObjectKey(uid, `${mediaId}.${variant}`))
}

module.exports = { getAccountPrefix, getMediaObjectKeys, getObjectKey, isMediaKey }
