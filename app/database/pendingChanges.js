import { JSON_LIST_SQL } from './Session'
import { HAS_LIVE_DISH_SQL, IS_UPLOAD_UNFINISHED_SQL } from './syncState'

/**
 * Returns `{ dishId, maxAttempts }` for each dish of the account that has an outbox operation or an unfinished upload.
 * `dishIds` restricts the search, unless it is `null`.
 */
export function selectPendingDishes(session, accountId, dishIds) {
  // The unary plus makes the planner look up the given dishes, and not read the account's whole queue.
  const [conditionSql, parameters] = dishIds
    ? [`+ownerId = ? AND dishId IN ${JSON_LIST_SQL}`, [accountId, JSON.stringify(dishIds)]]
    : ['ownerId = ? AND +dishId IS NOT NULL', [accountId]]
  return session.selectRows(
    `SELECT dishId, max(attempts) AS maxAttempts FROM (
       SELECT dishId, attempts FROM outbox WHERE ${conditionSql}
       UNION ALL
       SELECT dishId, uploadAttempts FROM media
       WHERE ${conditionSql} AND deletedAt IS NULL AND ${IS_UPLOAD_UNFINISHED_SQL} AND ${HAS_LIVE_DISH_SQL}
     ) GROUP BY dishId`,
    [...parameters, ...parameters],
  )
}

/** Returns `{ operationCount, maxAttempts }` of the operations that belong to no dish, such as a tag's rename. */
export function summarizeStandaloneOperations(session, accountId) {
  return session.selectRow(
    `SELECT count(*) AS operationCount, coalesce(max(attempts), 0) AS maxAttempts
     FROM outbox WHERE dishId IS NULL AND +ownerId = ?`,
    [accountId],
  )
}
