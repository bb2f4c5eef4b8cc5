import { action, makeObservable, observable } from 'mobx'

import { getAccountErrorMessageKey } from './errorMessages'

/** Runs a confirmed sign-out or account deletion, and holds what the user is shown until it ends. */
export class SignOutFlow {
  /**
   * `null` while idle. `progress` belongs to `running`, `errorMessageKey` to `failed`, and `count` to the other two.
   * @type {{ status: 'running' | 'failed' | 'downloadsFailed' | 'changesPending' } | null}
   */
  state = null
  /** @type {'signOut' | 'deleteAccount' | null} The method of `AccountStore` that runs. */
  operation = null
  #shouldKeepCopy = true
  #abortController = null

  constructor({ accountStore, syncStore, toastStore }) {
    this.accountStore = accountStore
    this.syncStore = syncStore
    this.toastStore = toastStore
    makeObservable(this, { state: observable.ref, setState: action })
  }

  /** `AccountStore` turns sync off when it starts the step that cannot be undone. */
  get isCancellable() {
    return this.syncStore.isEnabled
  }

  startOperation(operation, { shouldKeepCopy }) {
    this.operation = operation
    this.#shouldKeepCopy = shouldKeepCopy
    return this.#runOperation({ shouldSkipChecks: false })
  }

  retryOperation = () => this.#runOperation({ shouldSkipChecks: false })

  forceOperation = () => this.#runOperation({ shouldSkipChecks: true })

  cancelOperation = () => {
    this.#abortController?.abort()
    this.setState(null)
  }

  setState(state) {
    this.state = state
  }

  async #runOperation({ shouldSkipChecks }) {
    if (this.state?.status === 'running') return
    this.#abortController = new AbortController()
    const { signal } = this.#abortController
    const reportState = state => {
      if (!signal.aborted) this.setState(state)
    }
    reportState({ status: 'running', progress: null })
    try {
      const result = await this.accountStore[this.operation]({
        shouldKeepCopy: this.#shouldKeepCopy,
        shouldSkipChecks,
        signal,
        onProgress: progress => reportState({ status: 'running', progress }),
      })
      if (result.status === 'done') this.#finishOperation()
      else reportState(result)
    } catch (error) {
      // After a forced sign-out there is nothing to retry.
      if (this.accountStore.isSignedIn)
        reportState({ status: 'failed', errorMessageKey: getAccountErrorMessageKey(error) })
      else this.toastStore.showToast(`account.${this.operation}.failed`)
    }
  }

  #finishOperation() {
    this.setState(null)
    // A forced sign-out that came first has its own explanation.
    if (!this.accountStore.signOutReason) this.toastStore.showToast(`account.${this.operation}.done`)
  }
}
