export class FakeSettingsStorage {
  values = new Map()

  async getItem(key) {
    return this.values.get(key) ?? null
  }

  async setItem(key, value) {
    this.values.set(key, value)
  }
}
