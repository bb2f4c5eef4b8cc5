import { completeTag, listTagCompletions, parseSearchQuery } from '../../app/domain/searchQuery'

const TAGS = ['Early bird', 'Birthday', 'Birthday cake', 'パン'].map(name => ({ id: name, name }))

test.each(['', ' 　\n', '#', '＃ ', '\u0301'])('%j holds nothing to search for', text => {
  expect(parseSearchQuery(text, TAGS)).toBeNull()
})

test.each([
  ['#Bir', ['Birthday', 'Birthday cake', 'Early bird']],
  ['#Birthday', ['Birthday cake']],
  ['#Birthday ca', ['Birthday cake']],
  ['#Birthday salt', []],
  ['#Birthday ＃ぱ', ['パン']],
  ['Bir', []],
])('%s is completed by %j', (text, expectedNames) => {
  expect(listTagCompletions(text, TAGS).map(tag => tag.name)).toEqual(expectedNames)
})

test.each([
  ['', '#Birthday cake '],
  ['#Birthday ca', '#Birthday cake '],
  ['salt ＃bir', 'salt #Birthday cake '],
  ['#パン#', '#パン #Birthday cake '],
])('completing %j gives %j', (text, expectedText) => {
  expect(completeTag(text, 'Birthday cake')).toBe(expectedText)
})
