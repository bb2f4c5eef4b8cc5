import { addCalendarMonths, listAnniversaryWeeks, listWeeksOfMonth } from '../../app/domain/calendarMonth'
import { setTimeZone } from '../support/timeZone'

describe('listWeeksOfMonth', () => {
  test('starts each week on Sunday and pads the first and last week', () => {
    const weeks = listWeeksOfMonth('2027-01')

    expect(weeks).toHaveLength(6)
    expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02'])
    expect(weeks[5]).toEqual(['2027-01-31', null, null, null, null, null, null])
  })

  test.each([
    ['2026-02', '2026-02-28'],
    ['2028-02', '2028-02-29'],
    ['2100-02', '2100-02-28'],
  ])('ends %s on %s', (month, expectedDate) => {
    expect(listWeeksOfMonth(month).flat().findLast(Boolean)).toBe(expectedDate)
  })

  test.each([
    ['America/Los_Angeles', '2027-03', 1, 31],
    ['America/Los_Angeles', '2026-11', 0, 30],
    ['Australia/Lord_Howe', '2026-10', 4, 31],
    // Midnight did not exist on 1 October.
    ['America/Asuncion', '2023-10', 0, 31],
  ])('in %s, places every day of %s, when the clocks change', (timeZone, month, firstColumn, dayCount) => {
    setTimeZone(timeZone)

    const cells = listWeeksOfMonth(month).flat()

    expect(cells.indexOf(`${month}-01`)).toBe(firstColumn)
    expect(new Set(cells.filter(Boolean)).size).toBe(dayCount)
  })
})

describe.each(['America/Los_Angeles', 'America/Asuncion', 'Asia/Tokyo'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone))

  test.each([
    ['2026-12', 1, '2027-01'],
    ['2027-01', -1, '2026-12'],
    ['2023-09', 1, '2023-10'],
    ['2023-11', 1, '2023-12'],
  ])('addCalendarMonths(%s, %i) is %s', (month, monthCount, expectedMonth) => {
    expect(addCalendarMonths(month, monthCount)).toBe(expectedMonth)
  })

  test.each([
    ['New Year', '2027-01-01', '2025-12-01', ['2025-12-29', '2026-01-04']],
    ['a first entry just after New Year', '2026-12-31', '2026-01-02', ['2025-12-28', '2026-01-03']],
    ['a leap day as today', '2028-02-29', '2027-01-01', ['2027-02-25', '2027-03-03']],
    ['a leap day last year', '2029-03-01', '2028-01-01', ['2028-02-27', '2028-03-04']],
    ['a clock change', '2027-11-02', '2026-01-01', ['2026-10-30', '2026-11-05']],
  ])('listAnniversaryWeeks spans seven days around %s', (_, today, earliestDate, expectedRange) => {
    expect(listAnniversaryWeeks(today, earliestDate)).toEqual([expectedRange])
  })
})

test.each(['2026-01-12', '2027-01-08', '2031-01-01'])(
  'a journal that starts on %s has no anniversary',
  earliestDate => {
    expect(listAnniversaryWeeks('2027-01-08', earliestDate)).toEqual([])
  },
)
