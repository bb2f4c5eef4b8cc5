import { millisecondsInDay } from 'date-fns/constants'

import { RECORD_SCHEMAS, TOMBSTONE_SCHEMAS } from './records'

/** A deleted record keeps its content for this long, and then becomes a tombstone. */
export const DELETED_CONTENT_RETENTION_MS = 30 * millisecondsInDay

/** By entity, a column that is `null` only in the row of a tombstone. */
export const CONTENT_COLUMNS = {
  tags: 'name',
  dishes: 'name',
  dishTags: 'dishId',
  dishLinks: 'dishId',
  media: 'dishId',
  reminders: 'time',
}

/** Returns the record or tombstone that `row` holds, without the device's own fields. */
export function toSyncedRecord(entity, row) {
  const schemas = row[CONTENT_COLUMNS[entity]] === null ? TOMBSTONE_SCHEMAS : RECORD_SCHEMAS
  return Object.fromEntries(Object.keys(schemas[entity].shape).map(field => [field, row[field]]))
}

/** Returns `value` as a valid record or tombstone, or `null` if it is neither. */
export function parseSyncedRecord(entity, value) {
  return RECORD_SCHEMAS[entity].safeParse(value).data ?? TOMBSTONE_SCHEMAS[entity].safeParse(value).data ?? null
}

/** Like `markDeleted`, for a deletion that no user asked for: any later edit of `record` on another device wins. */
export function markSuperseded(record, now) {
  return { ...record, updatedAt: record.updatedAt + 1, deletedAt: now }
}
