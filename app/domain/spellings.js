import { AMBIGUOUS_SPELLINGS, COMPOUNDS, SPELLING_GROUPS } from './spellingTable'

export const MAX_SPELLING_COUNT = 64
// Two characters or one kanji. With less, an ambiguous spelling matches unrelated text: 鯛の would find 食べたいので.
const CONTEXT_PATTERN = /..|[\u4e00-\u9fff]/

/** Returns a pattern that captures any of `spellings`, and prefers the longest. */
export function createSpellingPattern(spellings) {
  const alternatives = [...spellings]
    .sort((first, second) => second.length - first.length)
    .map(spelling => spelling.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
  return new RegExp(`(${alternatives.join('|')})`)
}

const GROUPS_BY_SPELLING = new Map(SPELLING_GROUPS.flatMap(group => group.map(spelling => [spelling, group])))
const TABLE_PATTERN = createSpellingPattern(GROUPS_BY_SPELLING.keys())

function listAlternatives(segment, term) {
  const hasContext = CONTEXT_PATTERN.test(term.replace(segment, ''))
  const others = (GROUPS_BY_SPELLING.get(segment) ?? []).filter(other => other !== segment)
  const compounds = segment === term ? others.flatMap(other => COMPOUNDS.get(other) ?? []) : []
  return [segment, ...others.filter(other => hasContext || !AMBIGUOUS_SPELLINGS.has(other)), ...compounds]
}

function countCombinations(segments) {
  return segments.reduce((product, alternatives) => product * alternatives.length, 1)
}

/**
 * Splits the folded `term` at the words of the table. Each segment is a list of alternatives that starts with the typed
 * one. The longest lists lose their rarest alternatives until at most MAX_SPELLING_COUNT combinations remain.
 */
export function splitIntoSegments(term) {
  const segments = term
    .split(TABLE_PATTERN)
    .filter(segment => segment !== '')
    .map(segment => listAlternatives(segment, term))
  while (countCombinations(segments) > MAX_SPELLING_COUNT) {
    const maxLength = Math.max(...segments.map(alternatives => alternatives.length))
    segments.findLast(alternatives => alternatives.length === maxLength).pop()
  }
  return segments
}

/** Returns the folded `term`, followed by its other spellings. */
export function listSpellings(term) {
  let spellings = ['']
  for (const alternatives of splitIntoSegments(term)) {
    spellings = spellings.flatMap(prefix => alternatives.map(alternative => prefix + alternative))
  }
  return spellings
}
