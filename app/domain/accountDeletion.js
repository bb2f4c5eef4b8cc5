export const DELETION_KEYWORD = 'DELETE'

/** Accepts `text` as typed: in either width or case, and with surrounding spaces. */
export function isDeletionKeyword(text) {
  return text.normalize('NFKC').trim().toUpperCase() === DELETION_KEYWORD
}
