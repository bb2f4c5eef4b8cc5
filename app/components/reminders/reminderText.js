import { setISODay } from 'date-fns/setISODay'

import { parseReminderTime, WEEKDAYS } from '../../domain/reminder'

// Every time of day exists on this date, because no time zone changes its offset on it.
const REFERENCE_DATE = [2024, 0, 10]

export function formatReminderTime(time, { formatTimestamp }) {
  const { hour, minute } = parseReminderTime(time)
  return formatTimestamp(new Date(...REFERENCE_DATE, hour, minute), 'time')
}

/** `formatName` is `weekday` or `weekdayInitial`. */
export function formatWeekday(weekday, formatName, { formatTimestamp }) {
  return formatTimestamp(setISODay(new Date(...REFERENCE_DATE), weekday), formatName)
}

/** Returns the time and weekdays of a reminder, for screen readers. */
export function describeReminder({ time, weekdays }, translator) {
  const dayNames = WEEKDAYS.every(weekday => weekdays.includes(weekday))
    ? [translator.t('reminders.everyDay')]
    : weekdays.map(weekday => formatWeekday(weekday, 'weekday', translator))
  return [formatReminderTime(time, translator), ...dayNames].join(', ')
}
