import { indexById } from '../domain/collections'
import { ENTITIES } from '../domain/records'
import { preserveDraftFiles } from './draftWrites'
import { selectRecords } from './recordQueries'
import { storeLocalEdits } from './recordWrites'
import { JSON_LIST_SQL } from './Session'
import { getAccountId } from './syncState'
import { mergeDuplicateTags } from './tagMerge'

const ROWS_PER_PAGE = 1_000

function getHasLiveParentSql(entity, idColumn) {
  return `EXISTS (SELECT 1 FROM ${entity} AS parent WHERE parent.id = +${idColumn} AND parent.deletedAt IS NULL)`
}

// After a pull, a live child can belong to a dish or tag that is deleted or has not arrived.
const IS_LIVE_CHILD_SQL = `deletedAt IS NULL AND ${getHasLiveParentSql('dishes', 'dishId')}`

const LIVE_ROW_CONDITIONS = {
  tags: 'deletedAt IS NULL',
  dishes: 'deletedAt IS NULL',
  dishTags: `${IS_LIVE_CHILD_SQL} AND ${getHasLiveParentSql('tags', 'tagId')}`,
  dishLinks: IS_LIVE_CHILD_SQL,
  media: IS_LIVE_CHILD_SQL,
  reminders: 'deletedAt IS NULL',
}

function markDishesBackedUp(session, dishIds) {
  return session.runStatement(`DELETE FROM dishesWithoutBackup WHERE dishId IN ${JSON_LIST_SQL}`, [
    JSON.stringify(dishIds),
  ])
}

export class BackupRepository {
  constructor({ database, clock }) {
    this.database = database
    this.clock = clock
  }

  /** @returns {Promise<{ dishCount: number, mediaCount: number, byteCount: number }>} */
  getJournalSize() {
    return this.database.read(session =>
      session.selectRow(
        `SELECT dishCount, mediaCount, textBytes + mediaBytes AS byteCount
         FROM (
           SELECT count(*) AS dishCount, total(octet_length(name) + octet_length(notes)) AS textBytes
           FROM dishes WHERE deletedAt IS NULL
         ), (SELECT count(*) AS mediaCount, total(bytes) AS mediaBytes FROM media WHERE ${IS_LIVE_CHILD_SQL})`,
      ),
    )
  }

  /**
   * The dishes that are in no backup are counted up to `maxDishCount`.
   * @returns {Promise<{ lastBackupAt: number | null, isNoticeDismissed: boolean, dishWithoutBackupCount: number }>}
   */
  async getBackupState(maxDishCount) {
    const row = await this.database.read(session =>
      session.selectRow(
        `SELECT *, (SELECT count(*) FROM (SELECT 1 FROM dishesWithoutBackup LIMIT ?)) AS dishWithoutBackupCount
         FROM backupState`,
        [maxDishCount],
      ),
    )
    return { ...row, isNoticeDismissed: row.isNoticeDismissed === 1 }
  }

  recordBackup({ exportedAt, dishIds }) {
    return this.database.write(async session => {
      await markDishesBackedUp(session, dishIds)
      await session.runStatement('UPDATE backupState SET lastBackupAt = ?, isNoticeDismissed = 0', [exportedAt])
      session.change.tables.add('backupState')
    })
  }

  dismissNotice() {
    return this.database.write(async session => {
      await session.runStatement('UPDATE backupState SET isNoticeDismissed = 1')
      session.change.tables.add('backupState')
    })
  }

  /** Calls `onPage(entity, rows)` with each page of one consistent snapshot of the live rows. */
  readLiveRows(onPage) {
    return this.database.read(async session => {
      for (const entity of ENTITIES) {
        const { maxRowId } = await session.selectRow(`SELECT max(rowid) AS maxRowId FROM ${entity}`)
        const conditionSql = `rowid > ? AND rowid <= ? AND ${LIVE_ROW_CONDITIONS[entity]}`
        for (let rowId = 0; rowId < maxRowId; rowId += ROWS_PER_PAGE) {
          onPage(entity, await selectRecords(session, entity, conditionSql, [rowId, rowId + ROWS_PER_PAGE]))
        }
      }
    })
  }

  /**
   * Plans and writes a restore in one transaction, and resolves to the plan's summary.
   * @param {(journal: { storedRows, accountId, now }) => { edits, summary }} createPlan
   */
  commitRestore(backupDishIds, createPlan) {
    return this.database.write(async session => {
      const storedRows = {}
      for (const entity of ENTITIES) {
        const rows = await selectRecords(session, entity, 'true')
        storedRows[entity] = indexById(rows)
      }
      const now = this.clock.now()
      const { edits, summary } = createPlan({ storedRows, accountId: await getAccountId(session), now })
      await storeLocalEdits(session, edits)
      await preserveDraftFiles(session)
      await markDishesBackedUp(session, backupDishIds)
      await mergeDuplicateTags(session, now)
      session.change.affectsAllDishes = true
      return summary
    })
  }
}
