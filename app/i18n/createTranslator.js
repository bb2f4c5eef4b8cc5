import { I18n } from 'i18n-js'

import { createFormatters } from './formatters'
import { MESSAGES } from './messages'

export const LANGUAGES = ['ja', 'en']

// `Intl` throws for a malformed region, and Android can report an empty one.
const REGION_CODE_PATTERN = /^([A-Z]{2}|\d{3})$/

/** Returns `t(key, values)` for one of `LANGUAGES`, and its date and number formatters for the optional `regionCode`. */
export function createTranslator(language, regionCode) {
  const i18n = new I18n(MESSAGES, { locale: language })
  i18n.pluralization.register('ja', (_, count) => (count === 0 ? ['zero', 'other'] : ['other']))
  const formatters = createFormatters(REGION_CODE_PATTERN.test(regionCode) ? `${language}-${regionCode}` : language)
  const interpolate = i18n.interpolate
  // The plural form is chosen from the number; the text shows it with digit grouping.
  i18n.interpolate = (instance, message, values) =>
    interpolate(
      instance,
      message,
      'count' in values ? { ...values, count: formatters.formatNumber(values.count) } : values,
    )
  return { language, t: (key, values) => i18n.t(key, values), ...formatters }
}
