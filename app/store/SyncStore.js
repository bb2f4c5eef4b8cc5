export class SyncStore {
  start() {}

  stop() {}

  async downloadMediaFile() {
    return null
  }
}
