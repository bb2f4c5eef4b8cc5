import { action, makeObservable, observable } from 'mobx'

import { isStorageFullError } from '../domain/storageError'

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
      this.showToast(isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed')
      return false
    }
  }
}
