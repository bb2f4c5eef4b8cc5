import { millisecondsInDay } from 'date-fns/constants'
import { action, computed, extendObservable, makeObservable } from 'mobx'

import { purgeDeletedRecords } from '../database/purge'
import { SyncEngine } from '../sync/SyncEngine'

/** The purge waits until the launch is over. */
const PURGE_DELAY_MS = 20_000
const PURGE_INTERVAL_MS = millisecondsInDay

/** The observable fields, as they are while sync is off. */
const INITIAL_STATE = {
  isEnabled: false,
  isSyncing: false,
  isOffline: false,
  pendingCount: 0,
  hasFailedRecords: false,
  lastSyncAt: null,
  recordError: null,
  uploadError: null,
  recordProgress: null,
  uploadProgress: null,
}

/** The state of sync, and the transfers that screens ask for. `AccountStore` turns it on and off. */
export class SyncStore {
  #engine = null
  #cancelPurgeTimer = null

  constructor({ database, mediaLibrary, cloud, connectivity, appLifecycle, fileStorage, clock, generateId }) {
    this.dependencies = { database, mediaLibrary, cloud, connectivity, appLifecycle, fileStorage, clock, generateId }
    extendObservable(this, INITIAL_STATE, {}, { deep: false })
    makeObservable(this, { status: computed, setState: action.bound })
  }

  /** @returns {'off' | 'synced' | 'pending' | 'error'} */
  get status() {
    if (!this.isEnabled) return 'off'
    if (this.hasFailedRecords || (this.lastError && !this.isOffline)) return 'error'
    return this.pendingCount > 0 ? 'pending' : 'synced'
  }

  get lastError() {
    return this.recordError ?? this.uploadError
  }

  /**
   * `null` unless a long sync is running. A pull has no `totalCount`.
   * @returns {{ phase: 'push' | 'pull' | 'upload', completedCount: number, totalCount: number | null } | null}
   */
  get progress() {
    return this.recordProgress ?? this.uploadProgress
  }

  start() {
    this.#schedulePurge(PURGE_DELAY_MS)
  }

  stop() {
    this.#cancelPurgeTimer?.()
    this.disableSync()
  }

  /** See `SyncEngine` for `authLoaded` and `onError`. */
  enableSync({ accountId, lastSyncAt }, { authLoaded, onError }) {
    this.#engine?.stop()
    this.#engine = new SyncEngine({
      ...this.dependencies,
      accountId,
      authLoaded,
      onError,
      onStateChange: this.setState,
    })
    this.setState({ ...INITIAL_STATE, isEnabled: true, lastSyncAt })
    return this.#engine.start()
  }

  disableSync() {
    this.#engine?.stop()
    this.#engine = null
    this.setState(INITIAL_STATE)
  }

  /** Syncs without waiting for the backoff. Resolves, once records and uploads are done, to whether all succeeded. */
  syncNow = async () => this.#engine?.syncAll({ shouldSkipBackoff: true }) ?? false

  /** Like `syncNow`, but resolves before the uploads, to whether the device has all of the server's records. */
  async syncRecords() {
    this.syncNow()
    return this.#engine?.syncRecords() ?? false
  }

  /**
   * Resolves to the local URI of one of `MEDIA_VARIANTS`, or to `null` if the cloud cannot have the file. Rejects if a
   * retry may help, which includes a file that another device has not uploaded yet.
   * @param {{ id: string, kind: string }} media
   * @param {{ signal?: AbortSignal }} [options]
   */
  async downloadMediaFile(media, variant, options) {
    return this.#engine?.downloader.downloadMediaFile(media, variant, options) ?? null
  }

  /**
   * Downloads every full file of the account that is not on the device. After an abort, the rest count as failed.
   * @param {{ onProgress?: (progress: { completedCount, totalCount }) => void, signal?: AbortSignal }} [options]
   * @returns {Promise<{ failedCount: number }>}
   */
  async downloadMissingMedia(options) {
    return this.#engine?.downloader.downloadMissingMedia(options) ?? { failedCount: 0 }
  }

  setState(state) {
    Object.assign(this, state)
  }

  #schedulePurge(delayMs) {
    const { database, clock } = this.dependencies
    this.#cancelPurgeTimer = clock.startTimer(() => {
      this.#schedulePurge(PURGE_INTERVAL_MS)
      // A failed purge loses nothing, and the next one repeats it.
      return Promise.allSettled([purgeDeletedRecords(database, clock.now())])
    }, delayMs)
  }
}
