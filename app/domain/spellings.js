import { AMBIGUOUS_SPELLINGS, SPELLING_GROUPS } from './spellingTable'

export const MAX_SPELLING_COUNT = 48
// With less context, an ambiguous spelling still matches unrelated text: 鯛の would find 食べたいので.
const MIN_CONTEXT_LENGTH = 2

/** Returns a global pattern that captures any of `spellings`, and prefers the longest. */
export function createSpellingPattern(spellings) {
  const alternatives = [...spellings]
    .sort((first, second) => second.length - first.length)
    .map(spelling => spelling.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
  return new RegExp(`(${alternatives.join('|')})`, 'g')
}

const GROUPS_BY_SPELLING = new Map(SPELLING_GROUPS.flatMap(group => group.map(spelling => [spelling, group])))
const TABLE_PATTERN = createSpellingPattern(GROUPS_BY_SPELLING.keys())

function listSegmentSpellings(segment, term) {
  const hasContext = term.length - segment.length >= MIN_CONTEXT_LENGTH
  const group = GROUPS_BY_SPELLING.get(segment) ?? []
  return [segment, ...group.filter(other => other !== segment && (hasContext || !AMBIGUOUS_SPELLINGS.has(other)))]
}

/** Returns the folded `term`, followed by its other spellings, up to MAX_SPELLING_COUNT in all. */
export function listSpellings(term) {
  let spellings = ['']
  for (const segment of term.split(TABLE_PATTERN)) {
    const prefixes = spellings
    spellings = listSegmentSpellings(segment, term)
      .flatMap(suffix => prefixes.map(prefix => prefix + suffix))
      .slice(0, MAX_SPELLING_COUNT)
  }
  return spellings
}
