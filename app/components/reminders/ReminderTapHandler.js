export function ReminderTapHandler() {
  return null
}
