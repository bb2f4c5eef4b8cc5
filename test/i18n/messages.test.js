import { createTranslator } from '../../app/i18n/createTranslator'
import { MESSAGES } from '../../app/i18n/messages'

/** Returns `[key, text]` for each message. A plural message is represented by its `other` form. */
function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) => {
    const text = typeof value === 'string' ? value : value.other
    return text === undefined ? listMessages(value, `${prefix}${name}.`) : [[`${prefix}${name}`, text]]
  })
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(MESSAGES[language]).map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]),
  )
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('ja')).toEqual(getPlaceholdersByKey('en'))
})

test.each([
  ['en', 1, '1 dish'],
  ['en', 12_345, '12,345 dishes'],
  ['ja', 1, '1品'],
  ['ja', 0, '0品'],
])('in %s, a count of %i reads %s', (language, count, expectedText) => {
  expect(createTranslator(language).t('dish.count', { count })).toBe(expectedText)
})

test.each(['$& $1', '%{name}'])('inserts the user text %s unchanged', name => {
  expect(createTranslator('en').t('tags.renameLabel', { name })).toBe(`Rename ${name}`)
})
