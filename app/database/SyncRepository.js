import { groupByKey } from '../domain/collections'
import { toSyncedRecord } from '../domain/tombstones'
import { getEarliestTryAt, postponeEntries, PUSH_QUEUE, releaseEntries } from './backoff'
import { enqueueUploads } from './mediaWrites'
import { dequeueRecords } from './outbox'
import { getRecordsById } from './recordQueries'
import { applyServerRecords } from './serverRecords'
import { mergeDuplicateTags, undeleteUsedTags } from './tagMerge'

const IS_DUE_SQL = 'ownerId = ? AND nextTryAt = 0'

/** The purge may have removed the files of a deleted record. A tie can be the retry of a push whose reply was lost. */
function mayHaveReplacedDeletion({ record, result }) {
  return result.isWritten ? result.hasReplacedDeletion : result.record.updatedAt === record.updatedAt
}

/** One account's outbox and pull cursor. An item is `{ entity, record }`, as `RecordStore.pushRecords` takes it. */
export class SyncRepository {
  constructor({ database, accountId, clock, generateId }) {
    this.database = database
    this.accountId = accountId
    this.clock = clock
    this.generateId = generateId
  }

  releasePostponedEntries({ shouldSkipBackoff }) {
    return this.database.write(session =>
      releaseEntries(session, this.accountId, { now: this.clock.now(), shouldSkipBackoff }),
    )
  }

  getEarliestTryAt() {
    return this.database.read(session => getEarliestTryAt(session, this.accountId))
  }

  async countDueOperations() {
    const { operationCount } = await this.database.read(session =>
      session.selectRow(`SELECT count(*) AS operationCount FROM outbox WHERE ${IS_DUE_SQL}`, [this.accountId]),
    )
    return operationCount
  }

  listDueItems(limit) {
    return this.database.read(async session => {
      const operations = await session.selectRows(
        `SELECT entity, entityId FROM outbox WHERE ${IS_DUE_SQL} ORDER BY rowid LIMIT ?`,
        [this.accountId, limit],
      )
      const items = []
      for (const [entity, entityOperations] of groupByKey(operations, operation => operation.entity)) {
        const recordIds = entityOperations.map(operation => operation.entityId)
        const rows = await getRecordsById(session, entity, recordIds)
        for (const row of rows.values()) items.push({ entity, record: toSyncedRecord(entity, row) })
      }
      return items
    })
  }

  /** @param {import('../services/cloudServices').PushReply} reply */
  completePush(items, { revision, results }) {
    const outcomes = items.map((item, index) => ({ ...item, result: results[index] }))
    return this.database.write(async session => {
      for (const [entity, entityOutcomes] of groupByKey(outcomes, outcome => outcome.entity)) {
        await this.#applyPushOutcomes(session, entity, entityOutcomes)
      }
      if (revision === null) return
      // If no other device wrote since the last pull, there is nothing to pull up to this revision.
      await session.runStatement('UPDATE syncAccount SET pullCursor = ? WHERE pullCursor = ?', [revision, revision - 1])
    })
  }

  postponeOperation({ entity, record }) {
    return this.#postponeOperations({ sql: 'entity = ? AND entityId = ?', parameters: [entity, record.id] })
  }

  postponeDueOperations({ shouldRestartCount }) {
    return this.#postponeOperations({ sql: IS_DUE_SQL, parameters: [this.accountId] }, shouldRestartCount)
  }

  async getPullCursor() {
    const { pullCursor } = await this.database.read(session => session.selectRow('SELECT pullCursor FROM syncAccount'))
    return pullCursor
  }

  /** Resolves to whether the cursor was reset, because a device-only row that hid an account's record is deleted. */
  resetCursorForSkippedRecords() {
    return this.database.write(async session => {
      let shouldResetCursor = false
      for (const entity of ['dishes', 'reminders']) {
        const rows = await session.selectRows(
          `UPDATE ${entity} SET hasSkippedRecord = 0
           WHERE hasSkippedRecord = 1 AND deletedAt IS NOT NULL RETURNING ownerId`,
        )
        shouldResetCursor ||= rows.some(row => row.ownerId !== this.accountId)
      }
      if (shouldResetCursor) await session.runStatement('UPDATE syncAccount SET pullCursor = 0')
      return shouldResetCursor
    })
  }

  applyPulledRecords(entity, records) {
    return this.database.write(session => this.#applyServerRecords(session, entity, records))
  }

  completePull(pullCursor) {
    return this.database.write(async session => {
      await mergeDuplicateTags(session, this.clock.now())
      await undeleteUsedTags(session, this.accountId, this.clock.now())
      await session.runStatement('UPDATE syncAccount SET pullCursor = ?', [pullCursor])
    })
  }

  saveLastSyncAt(lastSyncAt) {
    return this.database.write(session => session.runStatement('UPDATE syncAccount SET lastSyncAt = ?', [lastSyncAt]))
  }

  async #applyPushOutcomes(session, entity, outcomes) {
    const sentRecords = outcomes.map(({ record }) => record)
    const sentIds = sentRecords.map(record => record.id)
    const rows = await getRecordsById(session, entity, sentIds)
    const unchangedRecords = sentRecords.filter(record => rows.get(record.id).updatedAt === record.updatedAt)
    await dequeueRecords(session, entity, unchangedRecords)

    const serverRecords = outcomes.filter(({ result }) => !result.isWritten).map(({ result }) => result.record)
    await this.#applyServerRecords(session, entity, serverRecords)

    if (entity !== 'media') return
    const undeletedMediaIds = outcomes.filter(mayHaveReplacedDeletion).map(({ record }) => record.id)
    await enqueueUploads(session, undeletedMediaIds)
  }

  #applyServerRecords(session, entity, records) {
    const context = { accountId: this.accountId, now: this.clock.now(), generateId: this.generateId }
    return applyServerRecords(session, entity, records, context)
  }

  #postponeOperations(selection, shouldRestartCount) {
    return this.database.write(session =>
      postponeEntries(session, PUSH_QUEUE, selection, { now: this.clock.now(), shouldRestartCount }),
    )
  }
}
