export const MAX_BLOCK_LENGTH = 2_000
export const MAX_BLOCK_LINE_COUNT = 100

// In order of preference, a block ends with the text, with a non-empty line, with a word or sentence, or anywhere.
// An empty line starts the next block, because a text view may not render a trailing one.
const BLOCK_ENDINGS = ['[^]$', '[^\\n]\\n', '[\\s。]', '[^]']
const LENGTH_PATTERN = new RegExp(
  BLOCK_ENDINGS.map(ending => `[^]{0,${MAX_BLOCK_LENGTH - 1}}${ending}`).join('|'),
  'gu',
)
const LINE_COUNT_PATTERN = new RegExp(`(?:[^\\n]*\\n){0,${MAX_BLOCK_LINE_COUNT - 1}}[^\\n]+\\n?`, 'g')

/**
 * Splits non-empty `text` into blocks within both limits. The boundary between two blocks replaces a line break.
 * A block that holds only line breaks is left out.
 */
export function splitIntoTextBlocks(text) {
  return text
    .match(LENGTH_PATTERN)
    .flatMap(block => block.match(LINE_COUNT_PATTERN) ?? [])
    .map(block => block.replace(/\n$/, ''))
}
