import { FakeEventSource } from './FakeEventSource'

export class FakeConnectivity extends FakeEventSource {
  isOnline = true

  async isConnected() {
    return this.isOnline
  }

  setOnline(isOnline) {
    this.isOnline = isOnline
    return this.emit(isOnline)
  }
}
