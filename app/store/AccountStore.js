import { Mutex } from 'async-mutex'
import { action, makeObservable, observable } from 'mobx'

import { AccountRepository } from '../database/AccountRepository'
import { CloudError } from '../domain/cloudError'
import { PendingChangeCounter } from '../sync/PendingChangeCounter'
import { waitUnlessAborted } from './waitUnlessAborted'

const SIGN_OUT_REASON_KEY = 'signOutReason'
const SIGN_OUT_REASONS_BY_ERROR_CODE = { accountDeleted: 'accountDeleted', unauthenticated: 'sessionExpired' }

/**
 * @typedef {object} SignOutOptions
 * @property {boolean} shouldKeepCopy Whether the account's dishes stay on this device.
 * @property {boolean} [shouldSkipChecks] Continues although an earlier call resolved to a count.
 * @property {(progress: { completedCount: number, totalCount: number }) => void} [onProgress] Reports downloads.
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} SignOutResult The user is still signed in unless `status` is `done`.
 * @property {'done' | 'cancelled' | 'downloadsFailed' | 'changesPending'} status
 * @property {number} [count] The number of files or changes that continuing would lose.
 */

/**
 * The signed-in account. The database says who is signed in, so a launch waits neither for `Auth` nor for the network.
 * Actions reject with a `CloudError` or a storage error.
 */
export class AccountStore {
  account = null
  deviceOnlyDishCount = 0
  hasOtherAccountDishes = false
  /** @type {'accountDeleted' | 'sessionExpired' | null} Why the app signed out by itself. */
  signOutReason = null
  #mutex = new Mutex()
  #disposers = []
  #authUser = null
  #authLoaded = null

  constructor({ database, clock, cloud, settingsStorage, settingsStore, syncStore, toastStore }) {
    this.database = database
    this.accountRepository = new AccountRepository({ database, clock })
    this.auth = cloud?.auth
    this.isAvailable = cloud !== null
    this.settingsStorage = settingsStorage
    this.settingsStore = settingsStore
    this.syncStore = syncStore
    this.toastStore = toastStore
    makeObservable(this, {
      account: observable.ref,
      deviceOnlyDishCount: observable,
      hasOtherAccountDishes: observable,
      signOutReason: observable,
      setState: action,
    })
  }

  get isSignedIn() {
    return this.account !== null
  }

  get accountId() {
    return this.account?.accountId ?? null
  }

  get email() {
    return this.account?.email ?? null
  }

  /** Sync stays off until `resolveMergeChoice` is called. */
  get isMergeChoicePending() {
    return this.account?.isMergeChoicePending ?? false
  }

  async start() {
    if (!this.isAvailable) return
    this.setState({ signOutReason: (await this.settingsStorage.getItem(SIGN_OUT_REASON_KEY)) || null })
    await this.#mutex.runExclusive(async () => {
      this.#authLoaded = new Promise(resolve => this.#subscribe(resolve))
      await this.#loadAccount()
      // A kill can leave a reason without its sign-out. If clearing it fails, the next launch does so.
      if (this.isSignedIn && this.signOutReason) await Promise.allSettled([this.dismissSignOutReason()])
    })
  }

  stop() {
    for (const dispose of this.#disposers) dispose()
  }

  requestSignInCode(email) {
    return this.auth.requestSignInCode({ email, language: this.settingsStore.language })
  }

  signInWithCode(email, code) {
    return this.#mutex.runExclusive(async () => {
      if (this.isSignedIn) return
      const user = await this.auth.signInWithCode({ email, code })
      this.#authUser = user
      await this.#changeAccount(() => this.accountRepository.addAccount(user))
      await this.dismissSignOutReason()
    })
  }

  /** It can be called again to merge the dishes that an earlier answer left on this device. */
  resolveMergeChoice({ shouldMerge }) {
    return this.#changeSignedInAccount(() =>
      shouldMerge ? this.accountRepository.mergeDeviceOnlyRows(this.accountId) : this.accountRepository.declineMerge(),
    )
  }

  /** @type {(options: SignOutOptions) => Promise<SignOutResult>} */
  async signOut({ shouldKeepCopy, shouldSkipChecks = false, onProgress, signal }) {
    if (!shouldSkipChecks) {
      await waitUnlessAborted(shouldKeepCopy ? this.syncStore.syncRecords() : this.syncStore.syncNow(), signal)
      const failedCheck = await (shouldKeepCopy
        ? this.#downloadCopy({ onProgress, signal })
        : this.#findPendingChanges())
      if (signal?.aborted) return { status: 'cancelled' }
      if (failedCheck) return failedCheck
    }
    await this.#changeSignedInAccount(() => this.#endSession({ shouldKeepCopy }))
    return { status: 'done' }
  }

  /** @type {(options: SignOutOptions) => Promise<SignOutResult>} */
  async deleteAccount({ shouldKeepCopy, shouldSkipChecks = false, onProgress, signal }) {
    if (shouldKeepCopy && !shouldSkipChecks) {
      const hasAllRecords = await waitUnlessAborted(this.syncStore.syncRecords(), signal)
      if (!hasAllRecords && this.isSignedIn && !signal?.aborted) {
        throw this.syncStore.lastError ?? new CloudError('unreachable', 'Cannot pull the records to keep while offline')
      }
      const failedCheck = await this.#downloadCopy({ onProgress, signal })
      if (signal?.aborted) return { status: 'cancelled' }
      if (failedCheck) return failedCheck
    }
    await this.#changeSignedInAccount(async () => {
      await this.auth.deleteAccount()
      await this.#endSession({ shouldKeepCopy })
    })
    if (this.signOutReason === 'sessionExpired') {
      throw new CloudError('unauthenticated', 'The session ended before the account was deleted')
    }
    return { status: 'done' }
  }

  dismissSignOutReason() {
    return this.#saveSignOutReason(null)
  }

  setState(state) {
    Object.assign(this, state)
  }

  #subscribe(onAuthLoaded) {
    this.#disposers = [
      this.database.subscribe(change => change.tables.has('dishes') && this.#refreshDeviceOnlyDishes()),
      this.auth.subscribe(async user => {
        this.#authUser = user
        await this.toastStore.reportFailure(this.#mutex.runExclusive(() => this.#reconcileWithAuth()))
        onAuthLoaded()
      }),
    ]
  }

  /** The two disagree after `Auth` ends a session, or after a kill between the steps of a sign-in or a sign-out. */
  async #reconcileWithAuth() {
    if ((this.#authUser?.uid ?? null) === this.accountId) return
    if (this.isSignedIn) await this.#forceSignOut('sessionExpired')
    else await this.auth.signOut()
  }

  #handleSyncError = async error => {
    const reason = SIGN_OUT_REASONS_BY_ERROR_CODE[error.code]
    if (reason) await this.toastStore.reportFailure(this.#mutex.runExclusive(() => this.#forceSignOut(reason)))
  }

  /** Sync stays on until the sign-out is stored: restarting it after a failed write would retry without a backoff. */
  async #forceSignOut(reason) {
    if (!this.isSignedIn) return
    const { accountId } = this
    await this.settingsStorage.setItem(SIGN_OUT_REASON_KEY, reason)
    await this.accountRepository.removeAccount(accountId, { shouldKeepCopy: true })
    this.setState({ signOutReason: reason })
    await this.#changeAccount(() => this.auth.signOut())
    // If the server cannot be asked, the reason stays as it is.
    if (reason === 'sessionExpired') Promise.allSettled([this.#checkForDeletion(accountId)])
  }

  /** `Auth` ends the session of a deleted account without saying why. */
  async #checkForDeletion(accountId) {
    const isDeleted = await this.auth.isAccountDeleted(accountId)
    if (isDeleted && this.signOutReason === 'sessionExpired') await this.#saveSignOutReason('accountDeleted')
  }

  async #endSession({ shouldKeepCopy }) {
    await this.accountRepository.removeAccount(this.accountId, { shouldKeepCopy })
    await this.auth.signOut()
  }

  #saveSignOutReason(signOutReason) {
    this.setState({ signOutReason })
    return this.settingsStorage.setItem(SIGN_OUT_REASON_KEY, signOutReason ?? '')
  }

  async #downloadCopy(options) {
    const { failedCount } = await this.syncStore.downloadMissingMedia(options)
    return failedCount > 0 ? { status: 'downloadsFailed', count: failedCount } : null
  }

  /** Queries the database, because `syncStore.pendingCount` is 0 while the merge choice is pending. */
  async #findPendingChanges() {
    const counter = new PendingChangeCounter({ database: this.database, accountId: this.accountId })
    const { pendingCount } = await counter.countChanges(null)
    return pendingCount > 0 ? { status: 'changesPending', count: pendingCount } : null
  }

  /** Does nothing if a forced sign-out came first. */
  #changeSignedInAccount(applyChange) {
    return this.#mutex.runExclusive(async () => {
      if (this.isSignedIn) await this.#changeAccount(applyChange)
    })
  }

  /** Sync is off during the change, so that no reply to an earlier request is applied after it. */
  async #changeAccount(applyChange) {
    this.syncStore.disableSync()
    try {
      await applyChange()
    } finally {
      await this.#loadAccount()
    }
  }

  async #loadAccount() {
    const account = await this.accountRepository.getAccount()
    this.setState({ account, ...(await this.#countDeviceOnlyDishes(account)) })
    if (!account || account.isMergeChoicePending) return
    await this.syncStore.enableSync(account, { authLoaded: this.#authLoaded, onError: this.#handleSyncError })
  }

  async #refreshDeviceOnlyDishes() {
    if (this.isSignedIn) this.setState(await this.#countDeviceOnlyDishes(this.account))
  }

  async #countDeviceOnlyDishes(account) {
    if (!account) return { deviceOnlyDishCount: 0, hasOtherAccountDishes: false }
    const { dishCount, otherAccountDishCount } = await this.accountRepository.countDeviceOnlyDishes(account.accountId)
    return { deviceOnlyDishCount: dishCount, hasOtherAccountDishes: otherAccountDishCount > 0 }
  }
}
