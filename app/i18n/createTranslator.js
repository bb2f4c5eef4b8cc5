import { I18n } from 'i18n-js'

import { createFormatters } from './formatters'
import { MESSAGES } from './messages'

export const LANGUAGES = ['ja', 'en']

/** Returns `t(key, values)` and the date and number formatters of one of `LANGUAGES`. */
export function createTranslator(language) {
  const i18n = new I18n(MESSAGES, { locale: language })
  i18n.pluralization.register('ja', (_, count) => (count === 0 ? ['zero', 'other'] : ['other']))
  const formatters = createFormatters(language)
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
