import fc from 'fast-check'

import { foldSearchText } from '../../app/domain/search'
import { listSpellings, MAX_SPELLING_COUNT } from '../../app/domain/spellings'
import { AMBIGUOUS_SPELLINGS, COMPOUNDS, SPELLING_GROUPS } from '../../app/domain/spellingTable'

const TABLE_SPELLINGS = SPELLING_GROUPS.flat()

describe('the table', () => {
  test('holds folded text only', () => {
    const texts = [TABLE_SPELLINGS, ...COMPOUNDS.values()].flat()

    expect(texts.map(foldSearchText)).toEqual(texts)
  })

  test('holds each spelling once', () => {
    expect([...new Set(TABLE_SPELLINGS)]).toEqual(TABLE_SPELLINGS)
  })

  test('holds every ambiguous spelling', () => {
    expect(TABLE_SPELLINGS).toEqual(expect.arrayContaining([...AMBIGUOUS_SPELLINGS]))
  })

  test('has compounds for ambiguous spellings only', () => {
    expect([...AMBIGUOUS_SPELLINGS]).toEqual(expect.arrayContaining([...COMPOUNDS.keys()]))
  })
})

test.each([
  ['にんじん', '人参'],
  ['人参', 'にんじん'],
  ['醤油', 'しょうゆ'],
  ['玉ねぎ', '玉葱'],
  ['新たまねぎ', '新玉葱'],
  ['なすのみそ炒め', '茄子の味噌炒め'],
  ['鶏胸肉', '鶏むね肉'],
  ['たい', '鯛'],
  ['鯛めし', 'たいめし'],
  ['鰤大根', 'ぶり大根'],
  ['ちらし寿司', 'ちらしずし'],
  ['寿司', 'ちらしずし'],
  ['出汁', '白だし'],
  ['塩鮭', '塩じゃけ'],
  ['鶏肉', 'とり肉'],
  ['鶏ひき肉', '鳥挽肉'],
  ['ぶたばら', '豚ばら'],
  ['たまごやき', '玉子焼'],
  ['焼きそば', 'やきそば'],
  ['ゆで卵', '茹で玉子'],
  ['ごまあえ', '胡麻和え'],
  ['湯豆腐', '湯どうふ'],
  ['まーぼーどうふ', '麻婆豆腐'],
  ['たまねぎとにんじんとたまごのしょうゆいため', '玉ねぎと人参と卵の醤油炒め'],
])('%s is also spelled %s', (term, spelling) => {
  expect(listSpellings(term)).toContain(spelling)
})

test.each([
  ['鯛', 'また食べたい'],
  ['鯛の', '食べたいので'],
  ['鱈', '煮えたら火を止める'],
  ['烏賊', 'やわらかいから'],
  ['大葉', 'おいしそう'],
  ['栗', 'じっくり焼く'],
  ['鰤', '久しぶり'],
  ['牡蠣', 'かき混ぜる'],
  ['蕎麦', '焼きそば'],
  ['出汁', '簡単だし安い'],
  ['鶏', 'しっとり'],
  ['豚', '落としぶた'],
  ['肉', 'にんにく'],
  ['餅', 'もちろん'],
  ['丼', 'うどん'],
  ['鍋', 'おおきなべーこん'],
  ['きな粉', '好きなこと'],
])('no spelling of %s occurs in %s', (term, text) => {
  expect(listSpellings(term).filter(spelling => text.includes(spelling))).toEqual([])
})

test('a term outside the table has one spelling', () => {
  expect(listSpellings('salt')).toEqual(['salt'])
})

test('any term has a bounded number of spellings, of which it is the first', () => {
  const terms = fc.string({ unit: fc.constantFrom(...TABLE_SPELLINGS, 'の', 'と'), minLength: 1 })
  fc.assert(
    fc.property(terms, term => {
      const spellings = listSpellings(term)
      expect(spellings[0]).toBe(term)
      expect(spellings.length).toBeLessThanOrEqual(MAX_SPELLING_COUNT)
    }),
    { seed: 1 },
  )
})
