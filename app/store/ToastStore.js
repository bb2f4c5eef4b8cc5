import { action, makeObservable, observable } from 'mobx'

import { isStorageFullError } from '../domain/storageError'

/** Returns the key of the message for an `error` that has no message of its own. */
export function getFailureMessageKey(error) {
  return isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed'
}

export class ToastStore {
  /** @type {{ id: number, messageKey: string, values?: object } | null} */
  toast = null
  #nextId = 1

  constructor() {
    makeObservable(this, { toast: observable.ref, showToast: action, hideToast: action.bound })
  }

  showToast(messageKey, values) {
    this.toast = { id: this.#nextId++, messageKey, values }
  }

  hideToast() {
    this.toast = null
  }

  /** Awaits `promise` and resolves to whether it succeeded. A rejection is shown to the user. */
  async reportFailure(promise) {
    try {
      await promise
      return true
    } catch (error) {
      this.showToast(getFailureMessageKey(error))
      return false
    }
  }
}
