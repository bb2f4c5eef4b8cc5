import { RECORD_SCHEMAS } from './records'
import { foldSearchText } from './search'
import { sanitizeText } from './text'

/** Returns the name to store for typed `text`: trimmed, on one line and without a leading "#" of either width. */
export function normalizeTagName(text) {
  return sanitizeText(text)
    .replace(/^[\s#＃]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Two tag names with the same key are the same tag. */
export function getTagKey(name) {
  return normalizeTagName(name).normalize('NFKC').toLowerCase().replace(/’/g, "'")
}

export function includesTagName(tagNames, name) {
  return tagNames.map(getTagKey).includes(getTagKey(name))
}

/** Returns the tags whose name contains `text`, those that start with it first, and otherwise in the given order. */
export function filterTags(tags, text) {
  const term = foldSearchText(normalizeTagName(text))
  const matches = tags.map(tag => ({ tag, index: foldSearchText(tag.name).indexOf(term) }))
  const prefixMatches = matches.filter(match => match.index === 0)
  const otherMatches = matches.filter(match => match.index > 0)
  return [...prefixMatches, ...otherMatches].map(match => match.tag)
}

/** Returns why `text` cannot be a tag name (`empty` or `tooLong`), or `null` if it can. */
export function getTagNameError(text) {
  const name = normalizeTagName(text)
  if (RECORD_SCHEMAS.tags.shape.name.safeParse(name).success) return null
  return name === '' ? 'empty' : 'tooLong'
}
