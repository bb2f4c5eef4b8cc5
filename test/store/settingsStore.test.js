import { SettingsStore } from '../../app/store/SettingsStore'
import { FakeSettingsStorage } from '../fakes/FakeSettingsStorage'

/** Each item of `systemLocales` is `[languageCode, regionCode]`. */
function createSettingsStore(systemLocales) {
  const getLocales = () => systemLocales.map(([languageCode, regionCode]) => ({ languageCode, regionCode }))
  return new SettingsStore({ localization: { getLocales }, settingsStorage: new FakeSettingsStorage() })
}

test.each([
  [[['fr'], [null], ['ja'], ['en']], 'ja'],
  [[['fr']], 'en'],
])('with the system locales %j, the language is %s', (systemLocales, expectedLanguage) => {
  expect(createSettingsStore(systemLocales).language).toBe(expectedLanguage)
})

test.each([
  ['en', 'US', 'Jan 8, 2027'],
  ['en', 'GB', '8 Jan 2027'],
  ['en', '', 'Jan 8, 2027'],
  ['ja', 'US', '2027年1月8日'],
])('in language %s and region %j, a date reads %s', (languageCode, regionCode, expectedText) => {
  const { translator } = createSettingsStore([[languageCode, regionCode]])

  expect(translator.formatDate('2027-01-08', 'medium')).toBe(expectedText)
})

test.each([
  ['en', 'US', false],
  ['en', 'GB', true],
  ['ja', 'JP', true],
])('in language %s and region %s, the use of a 24-hour clock is %s', (languageCode, regionCode, expectedResult) => {
  expect(createSettingsStore([[languageCode, regionCode]]).translator.has24HourClock()).toBe(expectedResult)
})
