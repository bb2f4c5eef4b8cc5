import { FakeClock } from '../fakes/FakeClock'
import { createTestDevice } from '../support/testDevice'

test('today changes at local midnight while the app stays open', async () => {
  const clock = new FakeClock(new Date(2026, 11, 31, 23, 59).getTime())
  const { dateStore } = await createTestDevice({ clock })

  await clock.advanceTime(60_000)

  expect(dateStore.today).toBe('2027-01-01')
})
