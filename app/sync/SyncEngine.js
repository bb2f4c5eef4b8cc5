import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from '../domain/retry'
import { CoalescingTask } from './CoalescingTask'
import { createSyncWorkers } from './createSyncWorkers'

/** Writes that follow each other within this delay go in one push. */
export const SYNC_AFTER_WRITE_DELAY_MS = 2_000

/**
 * Decides when one account syncs. Records and uploads are separate tasks, so that a long upload delays no edit.
 * A stopped engine cannot be started again.
 */
export class SyncEngine {
  #abortController = new AbortController()
  #recordTask = new CoalescingTask(() => this.#runRecordTask())
  #uploadTask = new CoalescingTask(() => this.#runUploadTask())
  #workers
  #disposers = []
  #cancelWriteTimer = null
  #cancelRetryTimer = null
  #activeSyncCount = 0
  #shouldSkipBackoff = false
  // A failed pull has no outbox operation to hold its backoff.
  #failedRunCount = 0
  #nextRunAt = Infinity

  /**
   * @param {object} dependencies The services, `database`, `mediaLibrary`, and:
   * @param {string} dependencies.accountId
   * @param {Promise<void>} dependencies.authLoaded Resolves once requests can carry the stored session.
   * @param {(state: object) => void} dependencies.onStateChange Receives the changed fields of `SyncStore`.
   * @param {(error: Error) => Promise<void>} dependencies.onError Receives the error of each failed task.
   */
  constructor(dependencies) {
    this.dependencies = dependencies
    this.#workers = createSyncWorkers(dependencies, this.#abortController.signal)
    this.downloader = this.#workers.downloader
  }

  /** Resolves once the pending count is known. The first sync continues in the background. */
  async start() {
    const { database, connectivity, appLifecycle } = this.dependencies
    this.#disposers = [
      database.subscribe(change => this.#handleDatabaseChange(change)),
      connectivity.subscribe(isConnected =>
        isConnected ? this.syncAll({ shouldSkipBackoff: true }) : this.#setState({ isOffline: true }),
      ),
      // Timers are suspended in the background, so a write that still waits for one is sent at once.
      appLifecycle.subscribe(state => (state === 'foreground' ? this.syncAll() : this.#syncDueOperations())),
    ]
    // A full disk must not fail the launch, and the next upload task also picks up an interrupted upload.
    await Promise.allSettled([this.#workers.transferRepository.requeueInterruptedUploads()])
    await this.#refreshPendingCount(null)
    this.syncAll()
  }

  /** Does not wait for requests in flight. Their replies are discarded. */
  stop() {
    this.#abortController.abort()
    for (const dispose of this.#disposers) dispose()
    this.#cancelWriteTimer?.()
    this.#cancelRetryTimer?.()
  }

  /** Pushes, pulls and uploads. Resolves to whether all three ran to their end with nothing postponed. */
  async syncAll(options) {
    this.#changeActiveSyncCount(1)
    const hasFinished = (await this.syncRecords(options)) && (await this.#uploadTask.requestRun())
    const isRetryNeeded = await this.#scheduleRetry()
    this.#changeActiveSyncCount(-1)
    return hasFinished && !isRetryNeeded
  }

  /** Pushes and pulls. Resolves to whether the device then has all of the server's records. */
  syncRecords({ shouldSkipBackoff = false } = {}) {
    this.#shouldSkipBackoff ||= shouldSkipBackoff
    return this.#recordTask.requestRun()
  }

  async #runRecordTask() {
    const { hasSucceeded, error } = await this.#runOnline(() => this.#exchangeRecords())
    if (hasSucceeded) this.#failedRunCount = 0
    if (error) this.#failedRunCount += 1
    this.#nextRunAt = error ? this.dependencies.clock.now() + getRetryDelayMs(this.#failedRunCount) : Infinity
    this.#setState({ recordError: error, recordProgress: null })
    await this.#scheduleRetry()
    return hasSucceeded
  }

  async #exchangeRecords() {
    const { syncRepository, pusher, puller } = this.#workers
    const reportProgress = recordProgress => this.#setState({ recordProgress })
    const shouldSkipBackoff = this.#shouldSkipBackoff
    this.#shouldSkipBackoff = false
    await syncRepository.releasePostponedEntries({ shouldSkipBackoff })
    // A pull that merges tags adds operations.
    do {
      await pusher.pushRecords(reportProgress)
      await puller.pullRecords(reportProgress)
    } while (await this.#hasDueOperations())
    // Repeats a count that failed in a database listener, where no one receives the error.
    await this.#refreshPendingCount([])
    const lastSyncAt = this.dependencies.clock.now()
    await syncRepository.saveLastSyncAt(lastSyncAt)
    this.#setState({ lastSyncAt })
  }

  async #runUploadTask() {
    const reportProgress = uploadProgress => this.#setState({ uploadProgress })
    const { hasSucceeded, error } = await this.#runOnline(() => this.#workers.uploader.uploadMedia(reportProgress))
    this.#setState({ uploadError: error, uploadProgress: null })
    return hasSucceeded
  }

  /** Being offline, before or during `task`, is neither a success nor an error. */
  async #runOnline(task) {
    try {
      if (!(await this.#checkConnection())) return { hasSucceeded: false, error: null }
      await this.dependencies.authLoaded
      await task()
      return { hasSucceeded: true, error: null }
    } catch (error) {
      if (!this.#isStopped) await this.dependencies.onError(error)
      return { hasSucceeded: false, error: (await this.#checkConnection()) ? error : null }
    }
  }

  async #checkConnection() {
    // If the system cannot tell, the request itself will.
    const isConnected = await this.dependencies.connectivity.isConnected().catch(() => true)
    this.#setState({ isOffline: !isConnected })
    return isConnected
  }

  /** Resolves to whether anything awaits a retry. Offline there is no timer, because reconnecting starts a sync. */
  async #scheduleRetry() {
    const { clock } = this.dependencies
    // If the queues cannot be read, the retry reports the error.
    const earliestTryAt = await this.#workers.syncRepository.getEarliestTryAt().catch(() => clock.now())
    const isConnected = await this.#checkConnection()
    const remainingMs = Math.min(earliestTryAt, this.#nextRunAt) - clock.now()
    this.#cancelRetryTimer?.()
    if (remainingMs === Infinity) return false
    if (isConnected && !this.#isStopped) {
      const delayMs = remainingMs > 0 ? Math.min(remainingMs, MAX_RETRY_DELAY_MS) : getRetryDelayMs(1)
      this.#cancelRetryTimer = clock.startTimer(() => this.syncAll(), delayMs)
    }
    return true
  }

  async #handleDatabaseChange({ tables, dishIds, affectsAllDishes }) {
    if (tables.has('outbox')) {
      this.#cancelWriteTimer?.()
      const { clock } = this.dependencies
      this.#cancelWriteTimer = clock.startTimer(() => this.#syncDueOperations(), SYNC_AFTER_WRITE_DELAY_MS)
    }
    if (affectsAllDishes) await this.#refreshPendingCount(null)
    else if (tables.has('outbox') || dishIds.size > 0) await this.#refreshPendingCount([...dishIds])
  }

  async #syncDueOperations() {
    // If the outbox cannot be read, the sync reports the error.
    if (await this.#hasDueOperations().catch(() => true)) await this.syncAll()
  }

  async #hasDueOperations() {
    const items = await this.#workers.syncRepository.listDueItems(1)
    return items.length > 0
  }

  async #refreshPendingCount(changedDishIds) {
    this.#setState(await this.#workers.pendingChangeCounter.countChanges(changedDishIds))
  }

  #changeActiveSyncCount(increment) {
    this.#activeSyncCount += increment
    this.#setState({ isSyncing: this.#activeSyncCount > 0 })
  }

  get #isStopped() {
    return this.#abortController.signal.aborted
  }

  #setState(state) {
    if (!this.#isStopped) this.dependencies.onStateChange(state)
  }
}
