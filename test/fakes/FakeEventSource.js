/** The `subscribe` method of a service, and `emit` for tests. Without a subclass, it is an `AppLifecycle`. */
export class FakeEventSource {
  listeners = new Set()

  subscribe(listener) {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Resolves once every listener's returned promise has. */
  async emit(value) {
    await Promise.all([...this.listeners].map(listener => listener(value)))
  }
}
