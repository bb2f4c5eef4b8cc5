import { removeDuplicates } from './collections'

// iOS keeps this many pending notifications, and silently drops the rest.
export const MAX_SLOT_COUNT = 64

/** ISO weekdays (1 is Monday) in display order. Calendars in both languages start on Sunday. */
export const WEEKDAYS = [7, 1, 2, 3, 4, 5, 6]

/**
 * @typedef {{ id: string, time: string, weekdays: number[], enabled: boolean }} Reminder `time` is HH:mm.
 * @typedef {{ weekday: number, hour: number, minute: number }} Slot The time of one weekly notification.
 */

/** @returns {Reminder} */
export function createDefaultReminder(id) {
  return { id, time: '19:30', weekdays: WEEKDAYS, enabled: true }
}

export function parseReminderTime(time) {
  const [hour, minute] = time.split(':').map(Number)
  return { hour, minute }
}

/** Returns HH:mm. A `minute` outside 0 to 59 carries into the hour, which wraps at midnight. */
export function toReminderTime(hour, minute) {
  const date = new Date(Date.UTC(2000, 0, 1, hour, minute))
  return date.toISOString().slice(11, 16)
}

function listEnabledSlots(reminders) {
  return reminders
    .filter(reminder => reminder.enabled)
    .flatMap(({ time, weekdays }) => weekdays.map(weekday => ({ weekday, ...parseReminderTime(time) })))
}

/** @returns {Slot[]} Reminders that coincide, such as the same one created on two phones, share a slot. */
export function listDistinctSlots(reminders) {
  return removeDuplicates(listEnabledSlots(reminders), ({ weekday, hour, minute }) => `${weekday} ${hour}:${minute}`)
}

/**
 * Returns why `reminder` cannot be saved among `storedReminders` (`noWeekday` or `tooManySlots`), or `null` if it can.
 * A merge can exceed the limit, so an edit that adds no slot is always accepted. Coinciding reminders count separately
 * here, so that a change of `time` is never refused.
 */
export function getReminderError(reminder, storedReminders) {
  if (reminder.weekdays.length === 0) return 'noWeekday'
  const otherReminders = storedReminders.filter(other => other.id !== reminder.id)
  const allowedSlotCount = Math.max(MAX_SLOT_COUNT, listEnabledSlots(storedReminders).length)
  return listEnabledSlots([reminder, ...otherReminders]).length > allowedSlotCount ? 'tooManySlots' : null
}
