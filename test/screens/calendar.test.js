import { act, screen } from '@testing-library/react-native'

import { FakeClock } from '../fakes/FakeClock'
import { addDish } from '../support/builders'
import { enterText, expectVisibleDishes, pressControl, renderApp } from '../support/renderApp'
import { setTimeZone } from '../support/timeZone'

const LABELS = {
  en: {
    tab: 'Look back',
    statistics: ['3 dishes', '2 days cooked', '2 new to you'],
    singleDishDay: 'Wednesday, January 6, 2027, Mapo tofu',
    twoDishDay: 'Friday, January 1, 2027, 2 dishes',
    repeatTitle: 'Time to make again?',
    repeatTile: 'French toast, Last made Sep 13',
    anniversaryTitle: 'This week in past years',
    monthJump: ['January 2027', 'Previous year'],
    monthOption: 'September 2026, 1 dish',
    septemberDay: 'Sunday, September 13, 2026, French toast',
    emptyTitle: 'Nothing to look back on yet',
  },
  ja: {
    tab: 'ふりかえり',
    statistics: ['3 作った料理', '2 料理した日', '2 初めての料理'],
    singleDishDay: '2027年1月6日水曜日, Mapo tofu',
    twoDishDay: '2027年1月1日金曜日, 2品',
    repeatTitle: 'そろそろまた作りませんか？',
    repeatTile: 'French toast, 前回は9月13日',
    anniversaryTitle: 'あの年の今ごろ',
    monthJump: ['2027年1月', '前の年'],
    monthOption: '2026年9月, 1品',
    septemberDay: '2026年9月13日日曜日, French toast',
    emptyTitle: 'ふりかえりはこれから',
  },
}

async function seedDishes(device) {
  await addDish(device, { name: 'Mapo tofu', cookedOn: '2027-01-06' })
  await addDish(device, { name: 'Ozoni', cookedOn: '2027-01-01' })
  await addDish(device, { name: 'Kuromame', cookedOn: '2027-01-01' })
  await addDish(device, { name: 'Soba', cookedOn: '2026-12-31' })
  await addDish(device, { name: 'French toast', cookedOn: '2026-09-13', rating: 5 })
  await addDish(device, { name: 'Ozoni', cookedOn: '2026-01-07' })
}

async function openCalendar({ language = 'en', seed = seedDishes, ...options } = {}) {
  const device = await renderApp({ language, seed, ...options })
  await pressControl(LABELS[language].tab, 'tab')
  return device
}

describe.each(['en', 'ja'])('the calendar in %s', language => {
  const labels = LABELS[language]

  test('counts the month’s dishes, days and new dishes', async () => {
    await openCalendar({ language })

    for (const label of labels.statistics) expect(await screen.findByLabelText(label)).toBeVisible()
  })

  test('opens the only dish of a day', async () => {
    await openCalendar({ language })

    await pressControl(labels.singleDishDay)

    expect(await screen.findByRole('heading', { name: 'Mapo tofu' })).toBeVisible()
  })

  test('offers a choice on a day with several dishes', async () => {
    await openCalendar({ language })
    await pressControl(labels.twoDishDay)
    await expectVisibleDishes(['Ozoni', 'Kuromame'])

    await pressControl(/^Kuromame/)

    expect(await screen.findByRole('heading', { name: 'Kuromame' })).toBeVisible()
  })

  test('jumps to a month of another year', async () => {
    await openCalendar({ language })

    for (const name of labels.monthJump) await pressControl(name)
    await pressControl(labels.monthOption, 'radio')

    expect(await screen.findByRole('button', { name: labels.septemberDay })).toBeVisible()
  })

  test('opens a dish that is due for a repeat', async () => {
    await openCalendar({ language })
    await screen.findByRole('heading', { name: labels.repeatTitle })

    await pressControl(labels.repeatTile)

    expect(await screen.findByRole('heading', { name: 'French toast' })).toBeVisible()
  })

  test('lists the dishes of this week in past years', async () => {
    await openCalendar({ language })

    expect(await screen.findByRole('heading', { name: labels.anniversaryTitle })).toBeVisible()
    await expectVisibleDishes(['Ozoni'])
  })

  test('has an empty state for a new journal', async () => {
    await openCalendar({ language, seed: null })

    expect(await screen.findByText(labels.emptyTitle)).toBeVisible()
  })
})

describe('the calendar', () => {
  test.each([
    ['America/Los_Angeles', '2027-03-31T23:30', 'Sunday, March 14, 2027'],
    ['Asia/Tokyo', '2028-02-29T00:30', 'Monday, February 28, 2028'],
  ])('in %s at %s, saves a new entry on the empty day %s', async (timeZone, localTime, dateLabel) => {
    setTimeZone(timeZone)
    await openCalendar({ clock: new FakeClock(new Date(localTime).getTime()) })

    await pressControl(`${dateLabel}, Add a dish for this day`)
    await enterText('Dish name', 'Pie')
    await pressControl('Save')
    await pressControl('Back')

    expect(await screen.findByRole('button', { name: `${dateLabel}, Pie` })).toBeVisible()
  })

  test('steps back over New Year, and returns to this month', async () => {
    await openCalendar()

    await pressControl('Previous month')
    expect(await screen.findByRole('button', { name: 'Thursday, December 31, 2026, Soba' })).toBeVisible()

    await pressControl('This month')
    expect(await screen.findByRole('button', { name: LABELS.en.singleDishDay })).toBeVisible()
  })

  test('leaves out the counts and sections that are empty', async () => {
    await openCalendar({ seed: device => addDish(device, { cookedOn: '2026-12-31', rating: 5 }) })

    expect(await screen.findByText(/^No dishes in this month/)).toBeVisible()
    for (const text of ['days cooked', LABELS.en.repeatTitle, LABELS.en.anniversaryTitle]) {
      expect(screen.queryByText(text)).toBeNull()
    }
  })

  test('names the year of a dish last made a year ago', async () => {
    await openCalendar({ seed: device => addDish(device, { cookedOn: '2026-01-08', rating: 5 }) })

    expect(await screen.findByText('Last made in 2026')).toBeVisible()
  })

  test('defers its queries for a save on another tab until it is shown again', async () => {
    const device = await openCalendar()
    await screen.findByLabelText('3 dishes')
    await pressControl('Journal', 'tab')
    const querySpies = ['getMonth', 'hasDishes'].map(name => jest.spyOn(device.calendarStore.calendarRepository, name))

    await act(() => addDish(device))

    for (const spy of querySpies) expect(spy).not.toHaveBeenCalled()
    await pressControl('Look back', 'tab')
    expect(await screen.findByLabelText('4 dishes')).toBeVisible()
  })

  test('offers a retry when a month fails to load', async () => {
    const device = await renderApp({ seed: seedDishes })
    jest.spyOn(device.calendarStore.calendarRepository, 'getMonth').mockRejectedValueOnce(new Error('disk I/O error'))
    await pressControl('Look back', 'tab')

    await pressControl('Try again')

    expect(await screen.findByLabelText('3 dishes')).toBeVisible()
  })
})
