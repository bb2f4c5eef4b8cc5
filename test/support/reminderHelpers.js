import { randomUUID } from 'node:crypto'

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7]

/** Returns a valid `Reminder`: Monday and Wednesday at 19:00. */
export function buildReminder(overrides) {
  return { id: randomUUID(), time: '19:00', weekdays: [1, 3], enabled: true, ...overrides }
}

/** Saves `buildReminder(overrides)` on `device`, and resolves to it. */
export async function addReminder(device, overrides) {
  const reminder = buildReminder(overrides)
  const errorCode = await device.reminderStore.saveReminder(reminder)
  if (errorCode) throw new Error(`saveReminder resolved to ${errorCode}`)
  return reminder
}

/** Adds nine daily reminders a minute apart from the two-digit `hour`, which take 63 of the 64 slots. */
export function addNineDailyReminders(device, hour = '10') {
  return Promise.all(
    Array.from({ length: 9 }, (_, index) =>
      addReminder(device, { time: `${hour}:0${index}`, weekdays: EVERY_WEEKDAY }),
    ),
  )
}
