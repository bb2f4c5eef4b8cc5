import fc from 'fast-check'

import { foldSearchText } from '../../app/domain/search'
import { createExcerpt } from '../../app/domain/searchExcerpt'
import { createSpellingPattern } from '../../app/domain/spellings'

/** Returns the excerpt as text, with each match in brackets. */
function formatExcerpt(notes, ...terms) {
  return createExcerpt(notes, createSpellingPattern(terms.map(foldSearchText)))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('')
}

test.each(['\n', '\r\n'])('is the first matching line, with line break %j', lineBreak => {
  const notes = ['Two onions.', '  Next time: less Salt.', 'More salt'].join(lineBreak)

  expect(formatExcerpt(notes, 'salt')).toBe('Next time: less [Salt].')
})

test('is empty when the notes do not match', () => {
  expect(formatExcerpt('Two onions.', 'salt')).toBe('')
})

test('is empty when the match depends on composing a Tamil vowel sign', () => {
  expect(formatExcerpt('தோசை'.normalize('NFD').repeat(30), 'தோசை')).toBe('')
})

test('marks every match in the line', () => {
  expect(formatExcerpt('味噌と大根、味噌は後で', '大根', '味噌')).toBe('[味噌]と[大根]、[味噌]は後で')
})

test('marks the longest of two spellings that start together', () => {
  expect(formatExcerpt('鶏の唐揚げ', '唐揚', '唐揚げ')).toBe('鶏の[唐揚げ]')
})

test.each([
  ['ﾊﾟﾝとｺﾞﾎﾞｳのスープ', 'ごぼう', 'ﾊﾟﾝと[ｺﾞﾎﾞｳ]のスープ'],
  ['1½ tsp salt', 'salt', '1½ tsp [salt]'],
  ['add ½ cup', '2', 'add [½] cup'],
  ['Cre\u0300me brule\u0301e', 'brule', 'Cre\u0300me [brule\u0301]e'],
  ['う゛ぃしそわーず', 'ヴィ', '[う゛ぃ]しそわーず'],
  ['🍛𩸽の塩焼き', '塩', '🍛𩸽の[塩]焼き'],
])('marks the text as written in %s', (notes, term, expectedExcerpt) => {
  expect(formatExcerpt(notes, term)).toBe(expectedExcerpt)
})

test('starts a shortened line at a word', () => {
  expect(formatExcerpt('Add nothing, because the cheese is salty', 'salt')).toBe('…the cheese is [salt]y')
})

test('keeps fewer full-width characters before the match', () => {
  expect(formatExcerpt('にんじん1本、じゃがいも3個に少し塩', '塩')).toBe('…じゃがいも3個に少し[塩]')
})

test('shortens a 20,000-character line on both sides', () => {
  const notes = `${'ｶﾞ'.repeat(9_000)}塩${'あ'.repeat(1_999)}`

  expect(formatExcerpt(notes, '塩')).toBe(`…${'ｶﾞ'.repeat(18)}[塩]${'あ'.repeat(100)}…`)
})

test('marks exactly the term, whatever text surrounds it', () => {
  const texts = fc.string({
    unit: fc.oneof(fc.constantFrom(...'ｶﾞﾟは゛½㌔é\u0301İ \n🍛'), fc.string({ unit: 'grapheme' })),
    size: 'medium',
  })
  fc.assert(
    fc.property(texts, texts, (before, after) => {
      expect(formatExcerpt(`${before}塩麹、${after}`, '塩麹')).toContain('[塩麹]')
    }),
    { numRuns: 1_000, seed: 1 },
  )
})
