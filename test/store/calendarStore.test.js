import { autorun, when } from 'mobx'

import { LIMIT_INCREMENT } from '../../app/store/DishListQuery'
import { HOUR_MS } from '../../functions/durations'
import { FakeClock } from '../fakes/FakeClock'
import { addDish } from '../support/builders'
import { registerCleanup } from '../support/cleanup'
import { createTestDevice } from '../support/testDevice'
import { setTimeZone } from '../support/timeZone'

function createDeviceAt(localTime) {
  return createTestDevice({ clock: new FakeClock(new Date(localTime).getTime()) })
}

async function observeQuery(query) {
  registerCleanup(autorun(() => query.value))
  await when(() => query.status === 'ready')
}

test.each([
  ['Asia/Tokyo', '2026-12-31', 24, '2027-01'],
  ['Europe/London', '2024-03-31', 23, '2024-04'],
  ['Europe/London', '2027-10-31', 25, '2027-11'],
  ['America/Los_Angeles', '2028-02-29', 24, '2028-03'],
])('in %s, %s lasts %i hours, and then the calendar shows %s', async (timeZone, date, hourCount, nextMonth) => {
  setTimeZone(timeZone)
  const { calendarStore, services } = await createDeviceAt(`${date}T00:00`)
  await services.clock.advanceTime(hourCount * HOUR_MS - 1)
  expect(calendarStore.month).toBe(date.slice(0, 7))

  await services.clock.advanceTime(1)

  expect(calendarStore.month).toBe(nextMonth)
})

test('keeps a selected month over New Year', async () => {
  const { calendarStore, services } = await createDeviceAt('2026-12-31T23:00')
  calendarStore.selectMonth('2026-05')

  await services.clock.advanceTime(HOUR_MS)

  expect(calendarStore.month).toBe('2026-05')
})

test('offers a dish to repeat at the midnight that starts its 30th day', async () => {
  const device = await createDeviceAt('2027-01-08T23:00')
  const { overviewQuery } = device.calendarStore
  await addDish(device, { cookedOn: '2026-12-10', rating: 5 })
  await observeQuery(overviewQuery)
  expect(overviewQuery.value.dishesToRepeat).toEqual([])

  await device.services.clock.advanceTime(HOUR_MS)

  await when(() => overviewQuery.value.dishesToRepeat.length > 0)
  expect(overviewQuery.value.dishesToRepeat).toMatchObject([{ name: 'Curry' }])
})

test('loads the rest of a long day on request', async () => {
  const device = await createTestDevice()
  for (let index = 0; index <= LIMIT_INCREMENT; index++) await addDish(device, { cookedOn: '2027-01-01' })
  const query = device.calendarStore.createDayQuery('2027-01-01')
  await observeQuery(query)
  expect(query.hasMore).toBe(true)

  await query.loadMore()

  expect(query.value.dishes).toHaveLength(LIMIT_INCREMENT + 1)
  expect(query.hasMore).toBe(false)
})
