import { action, makeObservable, observable } from 'mobx'

import { BackupFormatError, InsufficientSpaceError } from '../../backup/errors'
import { isStorageFullError } from '../../domain/storageError'
import { waitUnlessAborted } from '../waitUnlessAborted'

export function getFailureCause(error) {
  return isStorageFullError(error) ? 'storageFull' : 'unknown'
}

function toFailureStep(error) {
  if (error instanceof BackupFormatError) return { name: 'refused', cause: error.code, location: error.location }
  if (error instanceof InsufficientSpaceError) {
    return { name: 'failed', cause: 'insufficientSpace', missingBytes: error.missingBytes }
  }
  return { name: 'failed', cause: getFailureCause(error) }
}

/** What creating and restoring a backup share: the step that the screen shows, and one cancellable task at a time. */
export class BackupFlow {
  /**
   * `null` while idle. Besides the steps of a subclass, `name` is `running` (with `phase` and `fraction`), `failed`
   * (with `cause`; a retry may help) or `refused` (with the `cause` and `location` of a `BackupFormatError`).
   */
  step = null
  #abortController = null

  constructor({ syncStore }) {
    this.syncStore = syncStore
    makeObservable(this, { step: observable.struct, setStep: action })
  }

  cancelTask = () => this.#abortController?.abort()

  setStep(step) {
    this.step = step
  }

  /** Rounds to whole percent, so that the screen renders at most 100 times a phase. */
  setProgress(phase, fraction) {
    this.setStep({ name: 'running', phase, fraction: Math.floor(fraction * 100) / 100 })
  }

  /** Resolves to whether the sync succeeded. An abort ends the wait, not the sync. */
  syncRecords(signal) {
    this.setProgress('syncing', 0)
    return waitUnlessAborted(this.syncStore.syncRecords(), signal)
  }

  /** Runs `task`, which receives an `AbortSignal` and resolves to the next step. Does nothing while a task is running. */
  async runTask(task) {
    if (this.#abortController) return
    this.#abortController = new AbortController()
    const { signal } = this.#abortController
    try {
      this.setStep(await task(signal))
    } catch (error) {
      this.setStep(signal.aborted ? null : toFailureStep(error))
    } finally {
      this.#abortController = null
    }
  }
}
