import { filterTags, getTagNameError } from '../../app/domain/tag'

test('filterTags lists prefix matches before substring matches', () => {
  const tags = [{ name: 'Early bird' }, { name: 'Spicy' }, { name: 'Birthday' }]

  expect(filterTags(tags, '#BIR')).toEqual([{ name: 'Birthday' }, { name: 'Early bird' }])
})

test.each([
  ['Spicy', null],
  [`#${'a'.repeat(30)}`, null],
  ['a'.repeat(31), 'tooLong'],
  ['＃　', 'empty'],
  ['\u200b\ufffc', 'empty'],
])('getTagNameError(%j) is %s', (text, expectedError) => {
  expect(getTagNameError(text)).toBe(expectedError)
})
