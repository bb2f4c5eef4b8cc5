import { DISH_CHILD_ENTITIES, ENTITIES, TOMBSTONE_SCHEMAS } from '../domain/records'
import { CONTENT_COLUMNS, DELETED_CONTENT_RETENTION_MS, markSuperseded } from '../domain/tombstones'
import { selectRecords } from './recordQueries'
import { storeLocalEdits, storeRecords } from './recordWrites'

const ROWS_PER_TRANSACTION = 500

// A child stays live under a deleted dish when one device adds it and another deletes the dish.
const IS_ORPHAN_SQL = 'deletedAt IS NULL AND dishId IN (SELECT id FROM dishes WHERE deletedAt <= ?)'

function toTombstoneRow(entity, row) {
  return { ...TOMBSTONE_SCHEMAS[entity].parse(row), ownerId: row.ownerId }
}

/** Another device may have revived the dish since `lastSyncAt`, so only the time up to then counts. */
async function deleteSyncedOrphans(session, entity, { accountId, lastSyncAt }, now) {
  const orphans = await selectRecords(session, entity, `${IS_ORPHAN_SQL} AND +ownerId = ?`, [
    (lastSyncAt ?? 0) - DELETED_CONTENT_RETENTION_MS,
    accountId,
  ])
  await storeLocalEdits(session, { [entity]: orphans.map(row => toTombstoneRow(entity, markSuperseded(row, now))) })
}

/** The tombstones have no owner, so the server's version replaces them if their account signs in again. */
async function deleteUnsyncedOrphans(session, entity, account, now) {
  const allOrphans = await selectRecords(session, entity, IS_ORPHAN_SQL, [now - DELETED_CONTENT_RETENTION_MS])
  const tombstones = allOrphans
    .filter(row => row.ownerId !== account?.accountId)
    .map(row => toTombstoneRow(entity, { ...markSuperseded(row, now), ownerId: null }))
  await storeLocalEdits(session, { [entity]: tombstones })
}

/** Returns whether more rows may remain. */
async function shrinkExpiredRows(session, entity, now) {
  const rows = await selectRecords(
    session,
    entity,
    `deletedAt <= ? AND ${CONTENT_COLUMNS[entity]} IS NOT NULL LIMIT ?`,
    [now - DELETED_CONTENT_RETENTION_MS, ROWS_PER_TRANSACTION],
  )
  await storeRecords(session, { [entity]: rows.map(row => toTombstoneRow(entity, row)) })
  return rows.length === ROWS_PER_TRANSACTION
}

/** Shrinks to tombstones the records deleted 30 days before `now`, and the live children of such dishes. */
export async function purgeDeletedRecords(database, now) {
  for (const entity of DISH_CHILD_ENTITIES) {
    await database.write(async session => {
      const account = await session.selectRow('SELECT accountId, lastSyncAt FROM syncAccount')
      if (account) await deleteSyncedOrphans(session, entity, account, now)
      await deleteUnsyncedOrphans(session, entity, account, now)
    })
  }
  for (const entity of ENTITIES) {
    let hasMoreRows = true
    while (hasMoreRows) hasMoreRows = await database.write(session => shrinkExpiredRows(session, entity, now))
  }
}
