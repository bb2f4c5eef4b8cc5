import { splitIntoChunks } from '../domain/collections'
import { DISH_CHILD_ENTITIES, ENTITIES, isLive, RECORD_SCHEMAS } from '../domain/records'
import { foldDishName } from '../domain/search'
import { getTagKey } from '../domain/tag'
import { refreshDishIndexes } from './dishIndexes'
import { enqueueRecords } from './outbox'
import { getRecordsById } from './recordQueries'
import { JSON_LIST_SQL } from './Session'

const ROWS_PER_STATEMENT = 500

/** The entities from which the search and tag indexes are derived. */
const INDEXED_ENTITIES = ['tags', 'dishes', 'dishTags']

/** The columns that are written with a record but never synced, besides `ownerId`. */
const DEVICE_COLUMNS = {
  dishes: { foldedName: dish => dish.name && foldDishName(dish.name) },
  tags: { nameKey: tag => tag.name && getTagKey(tag.name) },
  media: {
    localUri: media => (isLive(media) ? media.localUri : null),
    uploadState: media => (isLive(media) ? media.uploadState : 'none'),
  },
}

async function upsertRows(session, entity, records) {
  const fields = [...Object.keys(RECORD_SCHEMAS[entity].shape), 'ownerId']
  const deviceColumns = DEVICE_COLUMNS[entity] ?? {}
  const columns = [...fields, ...Object.keys(deviceColumns)]
  const toValues = record => [
    ...fields.map(field => record[field]),
    ...Object.values(deviceColumns).map(getValue => getValue(record)),
  ]
  // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
  const sql = `
    INSERT INTO ${entity} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .filter(column => column !== 'id')
      .map(column => `${column} = excluded.${column}`)
      .join(', ')}`
  for (const chunk of splitIntoChunks(records, ROWS_PER_STATEMENT)) {
    await session.runStatement(sql, [JSON.stringify(chunk.map(toValues))])
  }
}

/** Returns the stored live rows that `records` delete. A tombstone names neither its dish nor its kind. */
async function selectRowsBeingDeleted(session, entity, records) {
  const deletedIds = records.filter(record => !isLive(record)).map(record => record.id)
  const storedRows = await getRecordsById(session, entity, deletedIds)
  return [...storedRows.values()].filter(isLive)
}

async function selectDishIdsOfChangedTags(session, tags) {
  const tagIds = tags.map(tag => tag.id)
  const storedTags = await getRecordsById(session, 'tags', tagIds)
  const changedTagIds = tags
    .filter(tag => storedTags.get(tag.id)?.name !== tag.name || storedTags.get(tag.id)?.deletedAt !== tag.deletedAt)
    .map(tag => tag.id)
  const rows = await session.selectRows(
    `SELECT dishId FROM dishTags WHERE tagId IN ${JSON_LIST_SQL} AND deletedAt IS NULL`,
    [JSON.stringify(changedTagIds)],
  )
  return rows.map(row => row.dishId)
}

async function selectAffectedDishIds(session, entity, records) {
  if (entity === 'dishes') return records.map(dish => dish.id)
  if (entity === 'tags') return selectDishIdsOfChangedTags(session, records)
  if (!DISH_CHILD_ENTITIES.includes(entity)) return []
  const liveRecords = records.filter(isLive)
  return [...liveRecords, ...(await selectRowsBeingDeleted(session, entity, records))].map(record => record.dishId)
}

/**
 * Writes records or tombstones as given, refreshes what is derived from them and adds them to `session.change`.
 * Each record carries its `ownerId`, and a live media record also its `localUri` and `uploadState`.
 * @param {Record<string, object[]>} recordsByEntity
 */
export async function storeRecords(session, recordsByEntity) {
  const staleDishIds = new Set()
  for (const entity of ENTITIES) {
    const records = recordsByEntity[entity] ?? []
    if (records.length === 0) continue
    for (const dishId of await selectAffectedDishIds(session, entity, records)) {
      session.change.dishIds.add(dishId)
      if (INDEXED_ENTITIES.includes(entity)) staleDishIds.add(dishId)
    }
    if (entity === 'media') {
      const deletedMedia = await selectRowsBeingDeleted(session, entity, records)
      session.change.deletedMedia = session.change.deletedMedia.concat(deletedMedia)
    }
    await upsertRows(session, entity, records)
    session.change.tables.add(entity)
  }
  for (const chunk of splitIntoChunks([...staleDishIds], ROWS_PER_STATEMENT)) await refreshDishIndexes(session, chunk)
}

/** Stores changes made on this device, and adds an outbox operation for each record that belongs to an account. */
export async function storeLocalEdits(session, recordsByEntity) {
  await storeRecords(session, recordsByEntity)
  await enqueueRecords(session, recordsByEntity)
}
