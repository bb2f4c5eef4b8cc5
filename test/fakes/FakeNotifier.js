import { getISODay } from 'date-fns/getISODay'

import { FakeEventSource } from './FakeEventSource'

/** A `Notifier` that records its calls. Like a phone's, its schedule outlasts a launch. */
export class FakeNotifier {
  /** @type {{ method: string, argument: unknown }[]} */
  calls = []
  openExactAlarmSettings = null
  #requestsById = new Map()
  #taps = new FakeEventSource()
  #hasLaunchTap = false

  /** `promptAnswer` becomes the `permissionStatus` when an undetermined permission is requested. */
  constructor({ permissionStatus = 'granted', promptAnswer = 'granted' } = {}) {
    this.permissionStatus = permissionStatus
    this.promptAnswer = promptAnswer
  }

  get scheduledRequests() {
    return [...this.#requestsById.values()]
  }

  async permission(options) {
    this.calls.push({ method: 'permission', argument: options })
    if (options.shouldRequest && this.permissionStatus === 'undetermined') {
      this.permissionStatus = await this.promptAnswer
    }
    return this.permissionStatus
  }

  async schedule(request) {
    this.calls.push({ method: 'schedule', argument: request })
    const notificationId = `notification-${this.calls.length}`
    this.#requestsById.set(notificationId, request)
    return notificationId
  }

  async cancel(notificationId) {
    this.calls.push({ method: 'cancel', argument: notificationId })
    this.#requestsById.delete(notificationId)
  }

  async listScheduledIds() {
    return [...this.#requestsById.keys()]
  }

  subscribeToTaps(listener) {
    if (this.#hasLaunchTap) listener()
    this.#hasLaunchTap = false
    return this.#taps.subscribe(listener)
  }

  countCalls(method) {
    return this.calls.filter(call => call.method === method).length
  }

  /** Returns the requests whose notification appears in the minute of `timestamp`. */
  listDueRequests(timestamp) {
    const date = new Date(timestamp)
    return this.scheduledRequests.filter(
      ({ weekday, hour, minute }) =>
        weekday === getISODay(date) && hour === date.getHours() && minute === date.getMinutes(),
    )
  }

  /** While the app is closed, the tap is reported to the next launch. */
  tapNotification() {
    this.#hasLaunchTap = this.#taps.listeners.size === 0
    return this.#taps.emit()
  }
}
