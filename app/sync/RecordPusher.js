export const PUSH_BATCH_SIZE = 50

/** Sends the due outbox operations. */
export class RecordPusher {
  /** `onRevision` receives each revision that this device has written. */
  constructor({ accountId, cloud, connectivity, syncRepository, onRevision }) {
    this.accountId = accountId
    this.recordStore = cloud.recordStore
    this.connectivity = connectivity
    this.syncRepository = syncRepository
    this.onRevision = onRevision
  }

  /** A refused record is postponed alone. An unreachable server postpones every due record, and rejects. */
  async pushRecords(onProgress) {
    const totalCount = await this.syncRepository.countDueOperations()
    let completedCount = 0
    try {
      while (completedCount < totalCount) {
        if (totalCount > PUSH_BATCH_SIZE) onProgress({ phase: 'push', completedCount, totalCount })
        const items = await this.syncRepository.listDueItems(PUSH_BATCH_SIZE)
        if (items.length === 0) return
        await this.#pushBatch(items)
        completedCount += items.length
      }
    } catch (error) {
      if (error.code === 'unreachable' && (await this.connectivity.isConnected())) {
        await this.syncRepository.postponeDueOperations({ shouldRestartCount: completedCount > 0 })
      }
      throw error
    }
  }

  async #pushBatch(items) {
    try {
      const reply = await this.recordStore.pushRecords(this.accountId, items)
      await this.syncRepository.completePush(items, reply)
      if (reply.revision !== null) this.onRevision(reply.revision)
    } catch (error) {
      if (error.code !== 'refused') throw error
      if (items.length === 1) await this.syncRepository.postponeOperation(items[0])
      else for (const item of items) await this.#pushBatch([item])
    }
  }
}
