export class ReminderStore {
  start() {}

  stop() {}
}
