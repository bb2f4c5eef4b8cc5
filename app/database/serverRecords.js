import { DISH_CHILD_ENTITIES, isLive } from '../domain/records'
import { getTagKey } from '../domain/tag'
import { parseSyncedRecord } from '../domain/tombstones'
import { preserveDraftFiles } from './draftWrites'
import { dequeueRecords } from './outbox'
import { getRecordsById, selectRecords } from './recordQueries'
import { storeRecords } from './recordWrites'
import { JSON_LIST_SQL } from './Session'
import { moveDishTags } from './tagMerge'

/** @typedef {{ record: object, row: object | undefined }} Update A server record, and the stored row with its id. */

/** A restored backup or another account can leave device-only data with the same ids as the account's records. */
async function excludeDeviceOnlyUpdates(session, entity, updates, accountId) {
  if (entity === 'tags') return updates
  if (!DISH_CHILD_ENTITIES.includes(entity)) {
    const isDeviceOnly = ({ row }) => isLive(row) && row.ownerId !== accountId
    const skippedUpdates = updates.filter(update => isDeviceOnly(update) && isLive(update.record))
    await session.runStatement(`UPDATE ${entity} SET hasSkippedRecord = 1 WHERE id IN ${JSON_LIST_SQL}`, [
      JSON.stringify(skippedUpdates.map(({ record }) => record.id)),
    ])
    return updates.filter(update => !isDeviceOnly(update))
  }
  const getDishId = ({ record, row }) => row?.dishId ?? record.dishId
  const deviceOnlyDishes = await session.selectRows(
    `SELECT id FROM dishes WHERE id IN ${JSON_LIST_SQL} AND +deletedAt IS NULL AND ownerId IS NOT ?`,
    [JSON.stringify(updates.map(getDishId)), accountId],
  )
  const deviceOnlyDishIds = new Set(deviceOnlyDishes.map(dish => dish.id))
  return updates.filter(update => !deviceOnlyDishIds.has(getDishId(update)))
}

/** Moves device-only dishes to a copy of each tag that `updates` rename or delete. */
async function preserveDeviceOnlyTags(session, updates, { accountId, now, generateId }) {
  const changedTags = updates
    .filter(({ row }) => isLive(row))
    .filter(({ record, row }) => !isLive(record) || getTagKey(record.name) !== row.nameKey)
    .map(({ row }) => row)
  const dishTags = await selectRecords(
    session,
    'dishTags',
    `tagId IN ${JSON_LIST_SQL} AND deletedAt IS NULL AND ownerId IS NOT ?`,
    [JSON.stringify(changedTags.map(tag => tag.id)), accountId],
  )
  const usedTags = changedTags.filter(tag => dishTags.some(dishTag => dishTag.tagId === tag.id))
  const copyIds = new Map(usedTags.map(tag => [tag.id, generateId()]))
  await storeRecords(session, { tags: usedTags.map(tag => ({ ...tag, id: copyIds.get(tag.id), ownerId: null })) })
  await moveDishTags(session, dishTags, copyIds, now)
}

function isAlreadyApplied({ record, row }, accountId) {
  return row?.ownerId === accountId && Object.keys(record).every(field => record[field] === row[field])
}

function buildRow(entity, { record, row }, accountId) {
  const newRow = { ...record, ownerId: accountId }
  // A tombstone has no name, which undeleteUsedTags needs. The device's own purge removes it later.
  if (entity === 'tags') return { name: row?.name, createdAt: row?.createdAt, ...newRow }
  if (entity === 'media') return { ...newRow, localUri: row?.localUri, uploadState: row?.uploadState ?? 'none' }
  return newRow
}

/**
 * Stores each of the server's `values` whose `updatedAt` is at least that of the account's row, and removes the outbox
 * operation that it supersedes. An invalid value is skipped, because it would otherwise block every later pull.
 * @param {{ accountId: string, now: number, generateId: () => string }} context
 */
export async function applyServerRecords(session, entity, values, context) {
  const { accountId } = context
  const records = values.map(value => parseSyncedRecord(entity, value)).filter(record => record !== null)
  if (records.length === 0) return
  const recordIds = records.map(record => record.id)
  const rows = await getRecordsById(session, entity, recordIds)
  const winningUpdates = records
    .map(record => ({ record, row: rows.get(record.id) }))
    .filter(({ record, row }) => row?.ownerId !== accountId || record.updatedAt >= row.updatedAt)
  const allowedUpdates = await excludeDeviceOnlyUpdates(session, entity, winningUpdates, accountId)
  const updates = allowedUpdates.filter(update => !isAlreadyApplied(update, accountId))

  if (entity === 'tags') await preserveDeviceOnlyTags(session, updates, context)
  const newRows = updates.map(update => buildRow(entity, update, accountId))
  await storeRecords(session, { [entity]: newRows })
  await dequeueRecords(session, entity, newRows)
  if (entity === 'media') await preserveDraftFiles(session)
}
