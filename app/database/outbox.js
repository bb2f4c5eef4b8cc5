import { splitIntoChunks } from '../domain/collections'
import { ENTITIES } from '../domain/records'

// A restore writes every record of a journal at once.
const OPERATIONS_PER_STATEMENT = 2_000

const UPSERT_OPERATIONS_SQL = `
  INSERT INTO outbox (entity, entityId, ownerId, dishId)
  SELECT value ->> 'entity', value ->> 'id', value ->> 'ownerId', value ->> 'dishId' FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET ownerId = excluded.ownerId, attempts = 0, nextTryAt = 0`

const DELETE_OPERATIONS_SQL = `
  DELETE FROM outbox WHERE rowid IN (
    SELECT outbox.rowid FROM json_each(?) CROSS JOIN outbox ON entity = value ->> 'entity' AND entityId = value ->> 'id'
  )`

/** Runs `sql` with `operations` as its JSON parameter, and adds the affected dishes to `session.change`. */
async function changeOutbox(session, sql, operations) {
  for (const chunk of splitIntoChunks(operations, OPERATIONS_PER_STATEMENT)) {
    const rows = await session.selectRows(`${sql} RETURNING dishId`, [JSON.stringify(chunk)])
    if (rows.length > 0) session.change.tables.add('outbox')
    for (const { dishId } of rows) if (dishId !== null) session.change.dishIds.add(dishId)
  }
}

/** Adds or resets the outbox operation of each record that has an `ownerId`, and removes that of any other. */
export async function enqueueRecords(session, recordsByEntity) {
  // A tag that is written together with one of its `dishTags` counts as part of that record's dish.
  const dishIdsByTagId = new Map(recordsByEntity.dishTags?.map(dishTag => [dishTag.tagId, dishTag.dishId]))
  const getDishId = (entity, record) => {
    if (entity === 'dishes') return record.id
    return entity === 'tags' ? dishIdsByTagId.get(record.id) : record.dishId
  }
  const operations = ENTITIES.flatMap(entity =>
    (recordsByEntity[entity] ?? []).map(record => ({
      entity,
      id: record.id,
      ownerId: record.ownerId,
      dishId: getDishId(entity, record),
    })),
  )
  const ownedOperations = operations.filter(operation => operation.ownerId)
  const unownedOperations = operations.filter(operation => !operation.ownerId)
  await changeOutbox(session, UPSERT_OPERATIONS_SQL, ownedOperations)
  await changeOutbox(session, DELETE_OPERATIONS_SQL, unownedOperations)
}

/** Removes the outbox operations of `records`, where they have one. */
export function dequeueRecords(session, entity, records) {
  const operations = records.map(({ id }) => ({ entity, id }))
  return changeOutbox(session, DELETE_OPERATIONS_SQL, operations)
}
