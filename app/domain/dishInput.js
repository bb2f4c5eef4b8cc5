import {
  MAX_LINK_COUNT,
  MAX_MEDIA_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SOURCE_VIDEO_BYTES,
  MAX_STORED_FILE_BYTES,
  MAX_TAG_COUNT,
  MAX_TAG_NAME_LENGTH,
  MAX_URL_LENGTH,
  MAX_VIDEO_DURATION_SEC,
} from './limits'
import { findLinkUrl, parseLinkUrl } from './link'
import { RECORD_SCHEMAS } from './records'
import { getTagNameError, includesTagName, normalizeTagName } from './tag'
import { sanitizeText } from './text'

const BYTES_PER_MEGABYTE = 1_000_000

/** The limit that the message of each error code names, in the message's unit. */
export const ERROR_LIMITS = {
  nameTooLong: MAX_NAME_LENGTH,
  notesTooLong: MAX_NOTES_LENGTH,
  tagTooLong: MAX_TAG_NAME_LENGTH,
  tooManyTags: MAX_TAG_COUNT,
  linkTooLong: MAX_URL_LENGTH,
  tooManyLinks: MAX_LINK_COUNT,
  tooManyMedia: MAX_MEDIA_COUNT,
  videoTooLong: MAX_VIDEO_DURATION_SEC,
  videoTooLarge: MAX_SOURCE_VIDEO_BYTES / BYTES_PER_MEGABYTE,
  compressedFileTooLarge: MAX_STORED_FILE_BYTES / BYTES_PER_MEGABYTE,
}

/** Returns the name to store for typed or pasted `text`: trimmed and on one line. */
export function normalizeDishName(text) {
  return sanitizeText(text)
    .replace(/[ \t\n]+/g, ' ')
    .trim()
}

/** Returns the notes to store for typed or pasted `text`. Leading white space is kept, since it can be indentation. */
export function normalizeNotes(text) {
  return sanitizeText(text).trimEnd()
}

/** @returns {'nameRequired' | 'nameTooLong' | null} */
export function getDishNameError(text) {
  const name = normalizeDishName(text)
  if (RECORD_SCHEMAS.dishes.shape.name.safeParse(name).success) return null
  return name === '' ? 'nameRequired' : 'nameTooLong'
}

/** @returns {'notesTooLong' | null} */
export function getNotesError(text) {
  return RECORD_SCHEMAS.dishes.shape.notes.safeParse(normalizeNotes(text)).success ? null : 'notesTooLong'
}

// The two functions below check a count only when adding, because a sync can merge a dish past its limits.

/** Returns `{ tagNames }` with the tag typed as `text`, or `{ error }`. Blank text and a duplicate add nothing. */
export function appendTagName(tagNames, text) {
  const name = normalizeTagName(text)
  if (name === '' || includesTagName(tagNames, name)) return { tagNames }
  if (getTagNameError(name)) return { error: 'tagTooLong' }
  if (tagNames.length >= MAX_TAG_COUNT) return { error: 'tooManyTags' }
  return { tagNames: [...tagNames, name] }
}

/** Returns `{ linkUrls }` with the URL in `text`, or `{ error }`. Blank text and a duplicate add nothing. */
export function appendLinkUrl(linkUrls, text) {
  const linkText = sanitizeText(text).trim()
  const url = parseLinkUrl(linkText)
  if (linkText === '' || linkUrls.includes(url)) return { linkUrls }
  if (url === null) return { error: findLinkUrl(linkText) ? 'linkTooLong' : 'linkInvalid' }
  if (linkUrls.length >= MAX_LINK_COUNT) return { error: 'tooManyLinks' }
  return { linkUrls: [...linkUrls, url] }
}
