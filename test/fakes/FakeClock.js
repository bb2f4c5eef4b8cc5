/** 19:24 on Friday 8 January 2027, in the local time zone. */
const DEFAULT_TIME = new Date(2027, 0, 8, 19, 24).getTime()

/** A `Clock` that moves only when a test advances it. */
export class FakeClock {
  timers = new Set()

  constructor(time = DEFAULT_TIME) {
    this.time = time
  }

  now() {
    return this.time
  }

  startTimer(callback, delayMs) {
    const timer = { callback, dueAt: this.time + delayMs }
    this.timers.add(timer)
    return () => this.timers.delete(timer)
  }

  /** Moves the time forward, then runs and awaits each timer that has become due. */
  async advanceTime(durationMs) {
    this.time += durationMs
    const dueTimers = [...this.timers].filter(timer => timer.dueAt <= this.time)
    for (const timer of dueTimers.sort((first, second) => first.dueAt - second.dueAt)) {
      if (this.timers.delete(timer)) await timer.callback()
    }
  }
}
