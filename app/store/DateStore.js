import { action, makeObservable, observable } from 'mobx'

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../domain/calendarDate'

/** Keeps `today` current, so that a screen that stays mounted overnight shows the new date. */
export class DateStore {
  today
  #unsubscribe = null
  #cancelTimer = null

  constructor({ clock, appLifecycle }) {
    this.clock = clock
    this.appLifecycle = appLifecycle
    this.today = toCalendarDate(clock.now())
    makeObservable(this, { today: observable, refreshToday: action.bound })
  }

  start() {
    this.#unsubscribe = this.appLifecycle.subscribe(this.refreshToday)
    this.refreshToday()
  }

  stop() {
    this.#unsubscribe?.()
    this.#cancelTimer?.()
  }

  refreshToday() {
    const now = this.clock.now()
    this.today = toCalendarDate(now)
    const nextMidnight = parseCalendarDate(addCalendarDays(this.today, 1))
    this.#cancelTimer?.()
    this.#cancelTimer = this.clock.startTimer(this.refreshToday, nextMidnight.getTime() - now)
  }
}
