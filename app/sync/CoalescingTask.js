import { Mutex } from 'async-mutex'

/** Runs a task one at a time. All requests made during a run share the next run. */
export class CoalescingTask {
  #mutex = new Mutex()
  #nextRun = null
  #runTask

  constructor(runTask) {
    this.#runTask = runTask
  }

  /** Resolves to the result of a run that starts after this call. */
  requestRun() {
    this.#nextRun ??= this.#mutex.runExclusive(() => {
      this.#nextRun = null
      return this.#runTask()
    })
    return this.#nextRun
  }
}
