import { ENTITIES } from '../domain/records'

/** Adds or resets the outbox operation of each record that has an `ownerId`. */
export async function enqueueRecords(session, recordsByEntity) {
  const operations = ENTITIES.flatMap(entity =>
    (recordsByEntity[entity] ?? [])
      .filter(record => record.ownerId)
      .map(record => [entity, record.id, record.ownerId, entity === 'dishes' ? record.id : record.dishId]),
  )
  if (operations.length === 0) return
  await session.runStatement(
    `INSERT INTO outbox (entity, entityId, ownerId, dishId)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ownerId = excluded.ownerId, attempts = 0, nextTryAt = 0`,
    [JSON.stringify(operations)],
  )
  session.change.tables.add('outbox')
}
