import { addWeeks } from 'date-fns/addWeeks'
import { set } from 'date-fns/set'
import { setISODay } from 'date-fns/setISODay'

import { showBanner } from './banner'

function getNextOccurrence({ weekday, hour, minute }, afterDate) {
  const date = set(setISODay(afterDate, weekday), { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 })
  return date > afterDate ? date : addWeeks(date, 1)
}

/** A `Notifier` that shows a banner in the page. Its schedule ends with the page; the app reschedules at launch. */
export class BannerNotifier {
  openExactAlarmSettings = null
  #timerIds = new Map()
  #tapListeners = new Set()

  constructor(systemSettings) {
    this.systemSettings = systemSettings
  }

  async permission() {
    return this.systemSettings.arePermissionsDenied ? 'denied' : 'granted'
  }

  async schedule(request) {
    const notificationId = crypto.randomUUID()
    this.#startTimer(notificationId, request, new Date())
    return notificationId
  }

  async cancel(notificationId) {
    clearTimeout(this.#timerIds.get(notificationId))
    this.#timerIds.delete(notificationId)
  }

  async listScheduledIds() {
    return [...this.#timerIds.keys()]
  }

  subscribeToTaps(listener) {
    this.#tapListeners.add(listener)
    return () => this.#tapListeners.delete(listener)
  }

  #startTimer(notificationId, request, afterDate) {
    const dueDate = getNextOccurrence(request, afterDate)
    const timerId = setTimeout(() => {
      this.#showNotification(request)
      this.#startTimer(notificationId, request, dueDate)
    }, dueDate - Date.now())
    this.#timerIds.set(notificationId, timerId)
  }

  #showNotification({ title, body }) {
    if (this.systemSettings.arePermissionsDenied) return
    showBanner({ title, body, onPress: () => this.#tapListeners.forEach(listener => listener()) })
  }
}
