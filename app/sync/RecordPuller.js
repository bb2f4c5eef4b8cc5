import { ENTITIES } from '../domain/records'

export const PULL_PAGE_SIZE = 500

/** Applies the records that other devices have written since the pull cursor. */
export class RecordPuller {
  #ownRevisions = new Set()
  /** The position of a pull that failed midway, so that a long pull on a poor connection does not start over. */
  #unfinishedPull = null

  constructor({ accountId, cloud, syncRepository }) {
    this.accountId = accountId
    this.recordStore = cloud.recordStore
    this.syncRepository = syncRepository
  }

  addOwnRevision(revision) {
    this.#ownRevisions.add(revision)
  }

  async pullRecords(onProgress) {
    if (await this.syncRepository.resetCursorForSkippedRecords()) this.#unfinishedPull = null
    // Records that changed since an unfinished pull began have left its range, so it does not count as complete.
    const afterRevision = this.#unfinishedPull
      ? await this.#pullRemainingPages(onProgress)
      : await this.syncRepository.getPullCursor()
    const revisionCounter = await this.recordStore.getRevisionCounter(this.accountId)

    // The latest revisions need no pull if this device wrote them.
    let upToRevision = revisionCounter
    while (this.#ownRevisions.has(upToRevision)) upToRevision -= 1
    this.#ownRevisions.clear()
    if (upToRevision > afterRevision) {
      const range = { afterRevision, upToRevision, pageSize: PULL_PAGE_SIZE }
      this.#unfinishedPull = { range, revisionCounter, entityIndex: 0, pageToken: null, recordCount: 0 }
      await this.#pullRemainingPages(onProgress)
    }

    if (revisionCounter !== (await this.syncRepository.getPullCursor())) {
      await this.syncRepository.completePull(revisionCounter)
    }
    this.#unfinishedPull = null
  }

  /** Resolves to the revision counter that was read when the pull began. */
  async #pullRemainingPages(onProgress) {
    const pull = this.#unfinishedPull
    while (pull.entityIndex < ENTITIES.length) {
      const entity = ENTITIES[pull.entityIndex]
      const range = { ...pull.range, pageToken: pull.pageToken }
      const { records, nextPageToken } = await this.recordStore.listChangedRecords(this.accountId, entity, range)
      await this.syncRepository.applyPulledRecords(entity, records)

      pull.pageToken = nextPageToken
      pull.recordCount += records.length
      if (nextPageToken === null) pull.entityIndex += 1
      if (pull.recordCount >= PULL_PAGE_SIZE) {
        onProgress({ phase: 'pull', completedCount: pull.recordCount, totalCount: null })
      }
    }
    return pull.revisionCounter
  }
}
