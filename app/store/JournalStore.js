export class JournalStore {
  start() {}

  stop() {}
}
