import { foldSearchText } from './search'

const MAX_LEADING_CHARACTER_COUNT = 18
const MAX_LEADING_WIDE_CHARACTER_COUNT = 10
const MAX_TRAILING_CHARACTER_COUNT = 100
const ELLIPSIS = '…'
const WIDE_CHARACTER_PATTERN = /[\u3000-\u9fff]/
const PARTIAL_WORD_PATTERN = /^[!-~]*[\s、。]*/

// A code point with the accents, voicing marks and Hangul jamo that folding merges into it.
const CHARACTER_PATTERN = /[^][\u0300-\u036f\u1160-\u11ff\u3099-\u309c\uff9e\uff9f]*/gu
const CHUNK_LENGTH = MAX_TRAILING_CHARACTER_COUNT + 1
const CHUNK_PATTERN = new RegExp(`(?:${CHARACTER_PATTERN.source}){1,${CHUNK_LENGTH}}`, 'gu')

const foldedCharacterCache = new Map()

function foldCharacter(character) {
  if (!foldedCharacterCache.has(character)) foldedCharacterCache.set(character, foldSearchText(character))
  return foldedCharacterCache.get(character)
}

/**
 * Returns the range of `foldedSubstrings` that holds the first match of `pattern`, or `null`. A string index would not
 * apply to the text as written, because folding changes lengths: ｺﾞ becomes ご, and ½ becomes 1/2.
 */
function findMatchRange(foldedSubstrings, pattern) {
  const match = pattern.exec(foldedSubstrings.join(''))
  if (!match) return null
  let offset = 0
  const endOffsets = foldedSubstrings.map(substring => (offset += substring.length))
  return {
    start: endOffsets.findIndex(endOffset => endOffset > match.index),
    end: endOffsets.findIndex(endOffset => endOffset >= match.index + match[0].length) + 1,
  }
}

/** Cuts a long `line` down to the chunks around its first match, so that it is never split into 20,000 characters. */
function truncateAroundMatch(line, pattern) {
  if (line.length <= CHUNK_LENGTH) return line
  const chunks = line.match(CHUNK_PATTERN)
  const range = findMatchRange(chunks.map(foldSearchText), pattern)
  return range ? chunks.slice(Math.max(range.start - 1, 0), range.end + 1).join('') : line
}

function shortenLeadingText(characters) {
  const text = characters.join('')
  const maxCount = WIDE_CHARACTER_PATTERN.test(text) ? MAX_LEADING_WIDE_CHARACTER_COUNT : MAX_LEADING_CHARACTER_COUNT
  if (characters.length <= maxCount) return text
  return ELLIPSIS + characters.slice(-maxCount).join('').replace(PARTIAL_WORD_PATTERN, '')
}

function splitAtMatches(characters, pattern) {
  const range = findMatchRange(characters.map(foldCharacter), pattern)
  if (!range) return [{ text: characters.join(''), isMatch: false }]
  return [
    { text: characters.slice(0, range.start).join(''), isMatch: false },
    { text: characters.slice(range.start, range.end).join(''), isMatch: true },
    ...splitAtMatches(characters.slice(range.end), pattern),
  ]
}

/**
 * Returns the first line of `notes` whose folded form matches `pattern`, shortened around the match.
 * @returns {{ text: string, isMatch: boolean }[]} The segments of the line as it was written, or none.
 */
export function createExcerpt(notes, pattern) {
  const lineIndex = foldSearchText(notes)
    .split('\n')
    .findIndex(line => pattern.test(line))
  if (lineIndex === -1) return []

  const characters = truncateAroundMatch(notes.split('\n')[lineIndex].trim(), pattern).match(CHARACTER_PATTERN)
  const range = findMatchRange(characters.map(foldCharacter), pattern)
  // In scripts such as Tamil, folding composes marks that CHARACTER_PATTERN leaves separate.
  if (!range) return []
  const { start, end } = range
  const excerptEnd = end + MAX_TRAILING_CHARACTER_COUNT
  return [
    { text: shortenLeadingText(characters.slice(0, start)), isMatch: false },
    { text: characters.slice(start, end).join(''), isMatch: true },
    ...splitAtMatches(characters.slice(end, excerptEnd), pattern),
    { text: excerptEnd < characters.length ? ELLIPSIS : '', isMatch: false },
  ].filter(segment => segment.text !== '')
}
