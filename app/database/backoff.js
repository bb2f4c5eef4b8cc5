import { ERROR_ATTEMPT_COUNT, MAX_RETRY_DELAY_MS, RETRY_DELAYS_MS } from '../domain/retry'
import { IS_UPLOAD_UNFINISHED_SQL } from './syncState'

// The two queues share one retry schedule. `conditionSql` selects the entries of the account given as its parameter.
export const PUSH_QUEUE = {
  table: 'outbox',
  conditionSql: 'ownerId = ?',
  attemptsColumn: 'attempts',
  nextTryColumn: 'nextTryAt',
}
export const UPLOAD_QUEUE = {
  table: 'media',
  conditionSql: `ownerId = ? AND ${IS_UPLOAD_UNFINISHED_SQL}`,
  attemptsColumn: 'uploadAttempts',
  nextTryColumn: 'uploadNextTryAt',
}
const QUEUES = [PUSH_QUEUE, UPLOAD_QUEUE]

/**
 * Counts a failure for the entries of `queue` that `selection` selects, and sets their next try. `shouldRestartCount`
 * makes it their first failure.
 * @param {{ sql: string, parameters: unknown[] }} selection
 */
export async function postponeEntries(session, queue, selection, { now, shouldRestartCount = false }) {
  const { table, attemptsColumn, nextTryColumn } = queue
  const { maxAttempts } = await session.selectRow(
    `SELECT max(${attemptsColumn}) AS maxAttempts FROM ${table} WHERE ${selection.sql}`,
    selection.parameters,
  )
  const previousAttemptsSql = shouldRestartCount ? '0' : attemptsColumn
  await session.runStatement(
    `UPDATE ${table}
     SET ${attemptsColumn} = ${previousAttemptsSql} + 1, ${nextTryColumn} = ? + coalesce(? ->> ${previousAttemptsSql}, ?)
     WHERE ${selection.sql}`,
    [now, JSON.stringify(RETRY_DELAYS_MS), MAX_RETRY_DELAY_MS, ...selection.parameters],
  )
  // `syncState` can enter or leave `error` for any number of dishes.
  if (maxAttempts + 1 >= ERROR_ATTEMPT_COUNT) session.change.affectsAllDishes = true
}

/** Makes due each entry whose delay is over. A next try beyond the longest delay means that the clock was set back. */
export async function releaseEntries(session, accountId, { now, shouldSkipBackoff }) {
  const latestTryAt = shouldSkipBackoff ? now : now + MAX_RETRY_DELAY_MS
  for (const { table, conditionSql, nextTryColumn } of QUEUES) {
    await session.runStatement(
      `UPDATE ${table} SET ${nextTryColumn} = 0
       WHERE ${conditionSql} AND ${nextTryColumn} > 0 AND (${nextTryColumn} <= ? OR ${nextTryColumn} > ?)`,
      [accountId, now, latestTryAt],
    )
  }
}

/** Returns the earliest next try of a postponed entry, or `Infinity` if there is none. */
export async function getEarliestTryAt(session, accountId) {
  let earliestTryAt = Infinity
  for (const { table, conditionSql, nextTryColumn } of QUEUES) {
    const { tryAt } = await session.selectRow(
      `SELECT min(${nextTryColumn}) AS tryAt FROM ${table} WHERE ${conditionSql} AND ${nextTryColumn} > 0`,
      [accountId],
    )
    earliestTryAt = Math.min(earliestTryAt, tryAt ?? Infinity)
  }
  return earliestTryAt
}
