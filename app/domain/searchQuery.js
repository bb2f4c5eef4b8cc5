import { foldSearchText } from './search'
import { filterTags, normalizeTagName } from './tag'

export const MAX_QUERY_LENGTH = 200

// A "#" starts a new word even without a space before it, as in #和食#お弁当.
const WORD_PATTERN = /#+[^\s#]*|[^\s#]+/g
const LAST_TAG_PATTERN = /[#＃][^#＃]*$/

/**
 * A dish matches if it has one tag of each group, and contains one spelling of each folded term.
 * @typedef {{ tagIdGroups: string[][], terms: string[] }} SearchCriteria
 */

function splitIntoFoldedWords(text) {
  return foldSearchText(text).match(WORD_PATTERN) ?? []
}

/** Matches the longest run of leading `words` that is a tag name or, failing that, part of one. */
function matchTags(words, tags) {
  let exactMatch = null
  let partialMatch = null
  for (let wordCount = 1; wordCount <= words.length; wordCount++) {
    const typedName = normalizeTagName(words.slice(0, wordCount).join(' '))
    const containingTags = tags.filter(tag => tag.foldedName.includes(typedName))
    if (containingTags.length === 0) break
    const equalTags = containingTags.filter(tag => tag.foldedName === typedName)
    if (equalTags.length > 0) exactMatch = { tags: equalTags, wordCount }
    if (typedName !== '') partialMatch = { tags: containingTags, wordCount }
  }
  return exactMatch ?? partialMatch
}

/**
 * A "#" word that matches none of `tags` is ordinary text, as in "Curry #2".
 * @returns {SearchCriteria | null} `null` if `text` holds nothing to search for.
 */
export function parseSearchQuery(text, tags) {
  const foldedTags = tags.map(tag => ({ id: tag.id, foldedName: splitIntoFoldedWords(tag.name).join(' ') }))
  const tagIdGroups = []
  const terms = new Set()
  let words = splitIntoFoldedWords(text)
  while (words.length > 0) {
    const tagMatch = words[0].startsWith('#') ? matchTags(words, foldedTags) : null
    if (tagMatch) tagIdGroups.push(tagMatch.tags.map(tag => tag.id).sort())
    else if (words[0] !== '#') terms.add(words[0])
    words = words.slice(tagMatch?.wordCount ?? 1)
  }
  if (tagIdGroups.length === 0 && terms.size === 0) return null
  return { tagIdGroups, terms: [...terms] }
}

export function containsTagMarker(text) {
  return LAST_TAG_PATTERN.test(text)
}

/** Returns the `tags` that complete what follows the last "#" of `text`. */
export function listTagCompletions(text, tags) {
  const [typedTag] = text.match(LAST_TAG_PATTERN) ?? []
  if (!typedTag) return []
  const typedName = foldSearchText(normalizeTagName(typedTag))
  return filterTags(tags, typedTag).filter(tag => foldSearchText(tag.name) !== typedName)
}

/** Replaces what follows the last "#" of `text` with `tagName`, or appends the tag if there is no "#". */
export function completeTag(text, tagName) {
  return `${text.replace(LAST_TAG_PATTERN, '').trim()} #${tagName} `.trimStart()
}
