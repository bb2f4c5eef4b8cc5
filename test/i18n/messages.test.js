import fs from 'node:fs'
import path from 'node:path'

import { createTranslator } from '../../app/i18n/createTranslator'
import { MESSAGES } from '../../app/i18n/messages'

const APP_DIRECTORY = path.join(__dirname, '../../app')
const KEY_LITERAL_PATTERN = new RegExp(`(?<=['\`])(${Object.keys(MESSAGES.en).join('|')})\\.[\\w.{}$]+`, 'g')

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

/** Returns a RegExp for each key in the source. In a template literal, an expression matches one key segment. */
function listReferencedKeyPatterns() {
  return fs
    .readdirSync(APP_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('.js'))
    .flatMap(filePath => fs.readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8').match(KEY_LITERAL_PATTERN) ?? [])
    .map(literal => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '\\w+')}$`))
}

test('every key is referenced in the source', () => {
  const keyPatterns = listReferencedKeyPatterns()
  const keys = listMessages(MESSAGES.en).map(([key]) => key)

  expect(keys.filter(key => !keyPatterns.some(pattern => pattern.test(key)))).toEqual([])
})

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
