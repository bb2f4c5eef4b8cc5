import { ERROR_ATTEMPT_COUNT } from '../domain/retry'

const ACCOUNT_ID_SQL = '(SELECT accountId FROM syncAccount)'

/** SQLite uses the index mediaByUploadOrder only for a query that contains this exact condition. */
export const IS_UPLOAD_UNFINISHED_SQL = "uploadState IN ('queued', 'uploading', 'failed')"

/** Whether the `media` row in scope belongs to a live dish. */
export const HAS_LIVE_DISH_SQL = 'EXISTS (SELECT 1 FROM dishes WHERE id = media.dishId AND deletedAt IS NULL)'

const UNFINISHED_UPLOADS_SQL = `
  SELECT 1 FROM media WHERE dishId = dishes.id AND deletedAt IS NULL AND ${IS_UPLOAD_UNFINISHED_SQL}`

/**
 * The `syncState` of the `dishes` row in scope. It is derived, so it cannot disagree with the outbox.
 * `local` means signed out; `deviceOnly` means signed in to an account that the dish does not belong to.
 */
export const SYNC_STATE_SQL = `
  CASE
    WHEN ${ACCOUNT_ID_SQL} IS NULL THEN 'local'
    WHEN dishes.ownerId IS NOT ${ACCOUNT_ID_SQL} THEN 'deviceOnly'
    WHEN EXISTS (SELECT 1 FROM outbox WHERE dishId = dishes.id AND attempts >= ${ERROR_ATTEMPT_COUNT})
      OR EXISTS (${UNFINISHED_UPLOADS_SQL} AND uploadAttempts >= ${ERROR_ATTEMPT_COUNT}) THEN 'error'
    WHEN EXISTS (SELECT 1 FROM outbox WHERE dishId = dishes.id) OR EXISTS (${UNFINISHED_UPLOADS_SQL}) THEN 'pending'
    ELSE 'synced'
  END`

/** Returns the uid of the signed-in account, which owns new records, or `null`. */
export async function getAccountId(session) {
  const { accountId } = await session.selectRow(`SELECT ${ACCOUNT_ID_SQL} AS accountId`)
  return accountId
}
