import { foldSearchText } from './search'

const MAX_LEADING_CHARACTER_COUNT = 18
const MAX_TRAILING_CHARACTER_COUNT = 60
const ELLIPSIS = '…'

// A code point with the accents, voicing marks and Hangul jamo that folding merges into it.
const CHARACTER_PATTERN = /[^][\u0300-\u036f\u1160-\u11ff\u3099-\u309c\uff9e\uff9f]*/gu

/**
 * Returns the index of the character whose folded form covers `foldedIndex`. Folding changes lengths in both directions
 * (ｺﾞ becomes ご, ½ becomes 1/2), so this bisects, which in total folds `characters` once.
 */
function findCharacterIndex(characters, foldedIndex) {
  let start = 0
  let end = characters.length
  let foldedStart = 0
  while (end - start > 1) {
    const middle = Math.floor((start + end) / 2)
    const foldedMiddle = foldedStart + foldSearchText(characters.slice(start, middle).join('')).length
    if (foldedIndex < foldedMiddle) {
      end = middle
    } else {
      start = middle
      foldedStart = foldedMiddle
    }
  }
  return start
}

/** Returns the range of `characters` that holds the first match of `pattern`, or `null`. */
function findMatchRange(characters, pattern) {
  const [match] = foldSearchText(characters.join('')).matchAll(pattern)
  if (!match) return null
  return {
    start: findCharacterIndex(characters, match.index),
    end: findCharacterIndex(characters, match.index + match[0].length - 1) + 1,
  }
}

function shortenLeadingText(characters) {
  if (characters.length <= MAX_LEADING_CHARACTER_COUNT) return characters.join('')
  const text = characters.slice(-MAX_LEADING_CHARACTER_COUNT).join('')
  return ELLIPSIS + text.replace(/^[!-~]*\s+/, '')
}

function splitAtMatches(characters, pattern) {
  const range = findMatchRange(characters, pattern)
  if (!range) return [{ text: characters.join(''), isMatch: false }]
  return [
    { text: characters.slice(0, range.start).join(''), isMatch: false },
    { text: characters.slice(range.start, range.end).join(''), isMatch: true },
    ...splitAtMatches(characters.slice(range.end), pattern),
  ]
}

/**
 * Returns the first line of `notes` whose folded form matches the global `pattern`, shortened around the match.
 * @returns {{ text: string, isMatch: boolean }[]} The segments of the line as it was written, or none.
 */
export function createExcerpt(notes, pattern) {
  const lineIndex = foldSearchText(notes)
    .split('\n')
    .findIndex(line => line.search(pattern) !== -1)
  if (lineIndex === -1) return []

  const characters = notes.split('\n')[lineIndex].trim().match(CHARACTER_PATTERN)
  const { start, end } = findMatchRange(characters, pattern)
  const excerptEnd = end + MAX_TRAILING_CHARACTER_COUNT
  return [
    { text: shortenLeadingText(characters.slice(0, start)), isMatch: false },
    { text: characters.slice(start, end).join(''), isMatch: true },
    ...splitAtMatches(characters.slice(end, excerptEnd), pattern),
    { text: excerptEnd < characters.length ? ELLIPSIS : '', isMatch: false },
  ].filter(segment => segment.text !== '')
}
