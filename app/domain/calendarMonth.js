import { addMonths } from 'date-fns/addMonths'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'

import { addCalendarDays, getCalendarMonth, parseCalendarDate, toCalendarDate } from './calendarDate'
import { splitIntoChunks } from './collections'

export const MONTHS_PER_YEAR = 12
const DAYS_PER_WEEK = 7
const HALF_WEEK_DAY_COUNT = 3

/** Returns `prefix-01`, `prefix-02` and so on, up to `count`. */
function listNumberedPeriods(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`)
}

/** Moves a date by whole months. A day that the target month lacks becomes its last day. */
function addMonthsToDate(calendarDate, monthCount) {
  return toCalendarDate(addMonths(parseCalendarDate(calendarDate), monthCount))
}

/** Returns the YYYY year of a date or month. */
export function getCalendarYear(dateOrMonth) {
  return dateOrMonth.slice(0, 4)
}

export function addCalendarMonths(month, monthCount) {
  return getCalendarMonth(addMonthsToDate(month, monthCount))
}

export function listMonthsOfYear(year) {
  return listNumberedPeriods(year, MONTHS_PER_YEAR)
}

/** Returns the dates of a YYYY-MM `month` in rows from Sunday to Saturday, with `null` for a day outside the month. */
export function listWeeksOfMonth(month) {
  const firstDay = parseCalendarDate(month)
  const cells = [...Array(firstDay.getDay()).fill(null), ...listNumberedPeriods(month, getDaysInMonth(firstDay))]
  return splitIntoChunks(cells, DAYS_PER_WEEK).map(week => [...week, ...Array(DAYS_PER_WEEK - week.length).fill(null)])
}

/**
 * Returns `[firstDate, lastDate]` of the seven days around each anniversary of `today`, latest first, back to the last
 * range that does not end before `earliestDate`.
 */
export function listAnniversaryWeeks(today, earliestDate) {
  // One more year than the difference, because a week in late December extends into January.
  const yearCount = Number(getCalendarYear(today)) - Number(getCalendarYear(earliestDate)) + 1
  return Array.from({ length: yearCount }, (_, index) => addMonthsToDate(today, -(index + 1) * MONTHS_PER_YEAR))
    .map(date => [addCalendarDays(date, -HALF_WEEK_DAY_COUNT), addCalendarDays(date, HALF_WEEK_DAY_COUNT)])
    .filter(([, lastDate]) => lastDate >= earliestDate)
}
