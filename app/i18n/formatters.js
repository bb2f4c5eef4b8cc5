import { parseCalendarDate } from '../domain/calendarDate'

const DATE_FORMATS = {
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  yearMonth: { year: 'numeric', month: 'long' },
  year: { year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
}

const BYTE_UNITS = [
  { name: 'GB', byteCount: 1e9 },
  { name: 'MB', byteCount: 1e6 },
  { name: 'KB', byteCount: 1e3 },
]

/** Returns the instant at which UTC shows the date and time that the device's time zone shows at `date`. */
function toUtcWallTime(date) {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), date.getHours(), date.getMinutes())
}

export function createFormatters(locale) {
  // Creating an Intl formatter is slow on Hermes, so each is cached. A cached one keeps the time zone that it was
  // created in, so they are pinned to UTC and stay right after the phone changes zone.
  const dateFormatters = {}
  const numberFormatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 })

  /** Formats a `Date` or timestamp. `formatName` is a key of `DATE_FORMATS`. */
  function formatTimestamp(dateOrTimestamp, formatName) {
    dateFormatters[formatName] ??= new Intl.DateTimeFormat(locale, { ...DATE_FORMATS[formatName], timeZone: 'UTC' })
    return dateFormatters[formatName].format(toUtcWallTime(new Date(dateOrTimestamp)))
  }

  /** Formats a YYYY-MM-DD date or a YYYY-MM month. */
  function formatDate(calendarDate, formatName) {
    return formatTimestamp(parseCalendarDate(calendarDate), formatName)
  }

  function formatNumber(number) {
    return numberFormatter.format(number)
  }

  function formatBytes(byteCount) {
    const unit = BYTE_UNITS.find(candidate => byteCount >= candidate.byteCount) ?? BYTE_UNITS.at(-1)
    const value = byteCount / unit.byteCount
    return `${formatNumber(value < 10 ? value : Math.round(value))} ${unit.name}`
  }

  /** Returns whether the `time` format runs from 0:00 to 23:59. */
  function has24HourClock() {
    return formatTimestamp(new Date(2000, 0, 1, 13), 'time').startsWith('13')
  }

  return { has24HourClock, formatTimestamp, formatDate, formatNumber, formatBytes }
}
