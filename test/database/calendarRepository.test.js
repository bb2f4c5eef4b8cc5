import { CalendarRepository } from '../../app/database/CalendarRepository'
import { addDish, createMediaItem } from '../support/builders'
import { createTestDevice } from '../support/testDevice'
import { setTimeZone } from '../support/timeZone'

const TODAY = '2027-01-08'

/** Each entry is `[name, cookedOn, rating]`. */
async function createJournal(entries) {
  const device = await createTestDevice()
  for (const [name, cookedOn, rating = 0] of entries) await addDish(device, { name, cookedOn, rating })
  return { device, repository: new CalendarRepository(device) }
}

const getNames = dishes => dishes.map(dish => dish.name)

describe('getMonth', () => {
  test('counts the dishes of each day from the first to the last of the month', async () => {
    const { repository } = await createJournal([
      ['Stew', '2026-11-30'],
      ['Curry', '2026-12-01'],
      ['Soba', '2026-12-31'],
      ['Tempura', '2026-12-31'],
      ['Ozoni', '2027-01-01'],
    ])

    expect(await repository.getMonth('2026-12')).toMatchObject({
      dishCount: 3,
      days: [
        { dishCount: 2, coverDish: { cookedOn: '2026-12-31' } },
        { dishCount: 1, coverDish: { cookedOn: '2026-12-01' } },
      ],
    })
  })

  test('counts a dish as new once, in the month of its first entry', async () => {
    const { repository } = await createJournal([
      ['カレー', '2026-11-30'],
      ['かれー', '2026-12-01'],
      ['Soba', '2026-12-02'],
      ['SOBA', '2026-12-03'],
      ['Soba', '2027-01-01'],
    ])

    expect(await repository.getMonth('2026-12')).toMatchObject({ dishCount: 3, newDishCount: 1 })
  })

  test('prefers a dish with a photo to a better rated one as the cover of a day', async () => {
    const { device, repository } = await createJournal([['Curry', TODAY, 5]])
    await addDish(device, { name: 'Salad', cookedOn: TODAY, media: [await createMediaItem(device)] })

    expect((await repository.getMonth('2027-01')).days).toMatchObject([{ coverDish: { name: 'Salad' } }])
  })
})

test('countDishesByMonth counts the months of one year, with its leap day', async () => {
  const dates = ['2023-12-31', '2024-02-01', '2024-02-29', '2024-12-31', '2025-01-01']
  const { repository } = await createJournal(dates.map(date => ['Curry', date]))

  expect(await repository.countDishesByMonth('2024')).toEqual({ '2024-02': 2, '2024-12': 1 })
})

describe('listDishesToRepeat', () => {
  test.each([
    ['Asia/Tokyo', '2027-01-08', '2026-12-09', '2026-12-10'],
    ['America/Los_Angeles', '2027-03-20', '2027-02-18', '2027-02-19'],
    ['Europe/London', '2026-11-01', '2026-10-02', '2026-10-03'],
    ['Europe/London', '2028-03-30', '2028-02-29', '2028-03-01'],
  ])('in %s on %s, includes %s but not %s', async (timeZone, today, includedDate, excludedDate) => {
    setTimeZone(timeZone)
    const { repository } = await createJournal([
      ['30 days ago', includedDate, 5],
      ['29 days ago', excludedDate, 5],
    ])

    expect(getNames(await repository.listDishesToRepeat(today, 10))).toEqual(['30 days ago'])
  })

  test('judges a dish by its latest rating and date', async () => {
    const { repository } = await createJournal([
      ['Improved', '2026-01-01', 1],
      ['Improved', '2026-02-01', 4],
      ['Worsened', '2026-01-01', 5],
      ['Worsened', '2026-02-01', 3],
      ['Recent', '2026-01-01', 5],
      ['Recent', '2027-01-01', 5],
    ])

    expect(await repository.listDishesToRepeat(TODAY, 10)).toMatchObject([{ name: 'Improved', cookedOn: '2026-02-01' }])
  })

  test('uses the previous rating of a dish whose latest entry is unrated', async () => {
    const { repository } = await createJournal([
      ['Curry', '2026-01-01', 5],
      ['Curry', '2026-02-01'],
      ['Stew', '2025-12-01', 5],
      ['Stew', '2026-01-01', 2],
      ['Stew', '2026-02-01'],
      ['Toast', '2026-02-01'],
    ])

    expect(await repository.listDishesToRepeat(TODAY, 10)).toMatchObject([{ name: 'Curry', cookedOn: '2026-02-01' }])
  })

  test('keeps the dishes that qualified last, and lists them oldest first', async () => {
    const { repository } = await createJournal([
      ['March', '2026-03-01', 5],
      ['April', '2026-04-01', 4],
      ['May', '2026-05-01', 4],
    ])

    expect(getNames(await repository.listDishesToRepeat(TODAY, 2))).toEqual(['April', 'May'])
  })
})

describe('listAnniversaryDishes', () => {
  test('lists the dishes within three days of today in each past year', async () => {
    const dates = ['2027-01-07', '2026-01-12', '2026-01-11', '2026-01-05', '2026-01-04', '2020-01-08']
    const { repository } = await createJournal(dates.map(date => [date, date]))

    expect(getNames(await repository.listAnniversaryDishes(TODAY, 10))).toEqual([
      '2026-01-11',
      '2026-01-05',
      '2020-01-08',
    ])
  })

  test('takes the best rated dish of each year first', async () => {
    const { repository } = await createJournal([
      ['Second of 2026', '2026-01-09', 4],
      ['Best of 2026', '2026-01-08', 5],
      ['Best of 2025', '2025-01-08', 1],
    ])

    expect(getNames(await repository.listAnniversaryDishes(TODAY, 2))).toEqual(['Best of 2026', 'Best of 2025'])
  })
})
