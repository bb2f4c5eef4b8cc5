import { JSON_LIST_SQL } from './Session'

/** Changes columns that are never synced, so `updatedAt` stays as it is and nothing enters the outbox. */
export async function updateMedia(session, assignmentsSql, conditionSql, parameters) {
  const rows = await session.selectRows(
    `UPDATE media SET ${assignmentsSql} WHERE ${conditionSql} AND +deletedAt IS NULL RETURNING id, kind, dishId`,
    parameters,
  )
  for (const { dishId } of rows) session.change.dishIds.add(dishId)
  return rows
}

export function enqueueUploads(session, mediaIds) {
  return updateMedia(
    session,
    "uploadState = 'queued', uploadAttempts = 0, uploadNextTryAt = 0",
    `id IN ${JSON_LIST_SQL}`,
    [JSON.stringify(mediaIds)],
  )
}
