import { indexById } from '../domain/collections'
import { JSON_LIST_SQL } from './Session'

function decodeReminder(row) {
  return row.time === null ? row : { ...row, weekdays: JSON.parse(row.weekdays), enabled: row.enabled === 1 }
}

/**
 * Returns the rows of `entity` that satisfy `conditionSql`: the synced fields plus the device's own, such as `ownerId`.
 * The content fields of a tombstone are `null`.
 */
export async function selectRecords(session, entity, conditionSql, parameters) {
  const rows = await session.selectRows(`SELECT * FROM ${entity} WHERE ${conditionSql}`, parameters)
  return entity === 'reminders' ? rows.map(decodeReminder) : rows
}

/** Returns a Map from id to row, deleted rows included. */
export async function getRecordsById(session, entity, ids) {
  if (ids.length === 0) return new Map()
  const records = await selectRecords(session, entity, `id IN ${JSON_LIST_SQL}`, [JSON.stringify(ids)])
  return indexById(records)
}

export async function getRecord(session, entity, id) {
  const [record] = await selectRecords(session, entity, 'id = ?', [id])
  return record ?? null
}

/** Returns the live rows of one of `DISH_CHILD_ENTITIES`, in display order. */
export function selectDishChildren(session, entity, dishId) {
  return selectRecords(session, entity, 'dishId = ? AND deletedAt IS NULL ORDER BY position, id', [dishId])
}
