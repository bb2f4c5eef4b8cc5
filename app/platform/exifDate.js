import { isValid } from 'date-fns/isValid'

import { parseCalendarDate } from '../domain/calendarDate'

/**
 * Returns the YYYY-MM-DD date of an EXIF timestamp, which is local time, as `2025:03:01 19:30:00`. Returns `null` for
 * the zeros or spaces that a camera without a clock writes.
 */
export function parseExifDate(exifTimestamp) {
  const calendarDate = exifTimestamp?.match(/^\d{4}[:-]\d{2}[:-]\d{2}/)?.[0].replaceAll(':', '-')
  return calendarDate && isValid(parseCalendarDate(calendarDate)) ? calendarDate : null
}
