import { addDays } from 'date-fns/addDays'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** Returns the YYYY-MM-DD date of a `Date` or timestamp in the device's time zone. */
export function toCalendarDate(dateOrTimestamp) {
  return lightFormat(dateOrTimestamp, 'yyyy-MM-dd')
}

/** Returns local midnight of a YYYY-MM-DD date or YYYY-MM month. `new Date(text)` would parse it as UTC. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate)
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount))
}

/** Returns the YYYY-MM month of `calendarDate`. */
export function getCalendarMonth(calendarDate) {
  return calendarDate.slice(0, 7)
}

/** Returns inclusive bounds for comparing YYYY-MM-DD dates with a YYYY-MM `month`. The upper one may not be a date. */
export function getMonthBounds(month) {
  return [`${month}-01`, `${month}-31`]
}
