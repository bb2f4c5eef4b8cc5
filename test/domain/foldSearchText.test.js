import { foldDishName, foldSearchText } from '../../app/domain/search'

test.each([
  ['ｺﾞﾎﾞｳ', 'ごぼう'],
  ['ゴボウ', 'ごぼう'],
  ['ＳＡＬＴ', 'salt'],
  ['2～3分', '2〜3分'],
  ['う゛', 'ヴ'],
  ['は゜ん', 'パン'],
  ['Crème brûlée', 'creme brulee'],
  ['Mom’s', "mom's"],
  ['½', '1/2'],
])('folds %s and %s to the same text', (firstText, secondText) => {
  expect(foldSearchText(firstText)).toBe(foldSearchText(secondText))
})

test.each([
  ['パン', 'ハ'],
  ['かぎ', 'かき'],
])('keeps voicing marks, so %s does not contain %s', (text, term) => {
  expect(foldSearchText(text)).not.toContain(foldSearchText(term))
})

test('foldDishName ignores the kind and number of spaces', () => {
  expect(foldDishName(' Chicken　 Curry')).toBe(foldDishName('chicken curry'))
})
