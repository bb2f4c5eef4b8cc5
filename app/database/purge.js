import { DISH_CHILD_ENTITIES, ENTITIES, TOMBSTONE_SCHEMAS } from '../domain/records'
import { CONTENT_COLUMNS, DELETED_CONTENT_RETENTION_MS, markSuperseded } from '../domain/tombstones'
import { selectRecords } from './recordQueries'
import { storeLocalEdits, storeRecords } from './recordWrites'
import { getAccountId } from './syncState'

const ROWS_PER_TRANSACTION = 500

function toTombstoneRow(entity, row) {
  return { ...TOMBSTONE_SCHEMAS[entity].parse(row), ownerId: row.ownerId }
}

/**
 * An orphan is a live child of a deleted dish: one device added it while another deleted the dish. Those of the
 * signed-in account are left to the server, because only it knows that no edit has undeleted the dish. The others
 * become tombstones without an owner, so the server's version replaces them if their account signs in again.
 */
async function deleteUnsyncedOrphans(session, entity, now) {
  const accountId = await getAccountId(session)
  const orphans = await selectRecords(
    session,
    entity,
    'deletedAt IS NULL AND dishId IN (SELECT id FROM dishes WHERE deletedAt <= ?)',
    [now - DELETED_CONTENT_RETENTION_MS],
  )
  const tombstones = orphans
    .filter(row => accountId === null || row.ownerId !== accountId)
    .map(row => toTombstoneRow(entity, { ...markSuperseded(row, now), ownerId: null }))
  await storeLocalEdits(session, { [entity]: tombstones })
}

/** Returns whether more rows may remain. */
async function purgeExpiredRows(session, entity, now) {
  const rows = await selectRecords(
    session,
    entity,
    `deletedAt <= ? AND ${CONTENT_COLUMNS[entity]} IS NOT NULL LIMIT ?`,
    [now - DELETED_CONTENT_RETENTION_MS, ROWS_PER_TRANSACTION],
  )
  await storeRecords(session, { [entity]: rows.map(row => toTombstoneRow(entity, row)) })
  return rows.length === ROWS_PER_TRANSACTION
}

/** Replaces with tombstones the records deleted 30 days before `now`, and the live children of such dishes. */
export async function purgeDeletedRecords(database, now) {
  for (const entity of DISH_CHILD_ENTITIES) await database.write(session => deleteUnsyncedOrphans(session, entity, now))
  for (const entity of ENTITIES) {
    let hasMoreRows = true
    while (hasMoreRows) hasMoreRows = await database.write(session => purgeExpiredRows(session, entity, now))
  }
}
