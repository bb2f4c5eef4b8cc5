export class BackupStore {
  start() {}

  stop() {}
}
