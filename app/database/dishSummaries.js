import { JSON_LIST_SQL } from './Session'
import { SYNC_STATE_SQL } from './syncState'

/**
 * What a list shows of a dish.
 * @typedef {object} DishSummary
 * @property {string} id
 * @property {string} name
 * @property {string} cookedOn
 * @property {number} rating
 * @property {number} createdAt
 * @property {{ id: string, name: string }[]} tags
 * @property {{ id: string, kind: string, localUri: string | null } | null} cover The first media item.
 * @property {'local' | 'deviceOnly' | 'pending' | 'synced' | 'error'} syncState
 */

/** The FROM and WHERE clauses that select the live tags of the `dishes` row in scope. */
export const LIVE_DISH_TAGS_SQL = `
  FROM dishTags CROSS JOIN tags ON tags.id = dishTags.tagId AND tags.deletedAt IS NULL
  WHERE dishTags.dishId = dishes.id AND dishTags.deletedAt IS NULL`

export const JOURNAL_ORDER_SQL = 'ORDER BY cookedOn DESC, createdAt DESC, id DESC'

const SUMMARY_COLUMNS_SQL = `
  id, name, cookedOn, rating, createdAt,
  (SELECT json_group_array(json_object('id', tags.id, 'name', tags.name) ORDER BY dishTags.position, dishTags.id)
   ${LIVE_DISH_TAGS_SQL}) AS tags,
  (SELECT json_object('id', id, 'kind', kind, 'localUri', localUri) FROM media
   WHERE dishId = dishes.id AND deletedAt IS NULL ORDER BY position, id LIMIT 1) AS cover,
  ${SYNC_STATE_SQL} AS syncState`

/**
 * Returns, in one query and in journal order, the `DishSummary` of each live dish whose id `idQuerySql` selects.
 * `extraColumns` adds columns of `dishes`, such as `notes`.
 */
export async function selectDishSummaries(session, idQuerySql, parameters, extraColumns = []) {
  // The unary plus keeps the planner from scanning the whole partial index to avoid sorting one page.
  const rows = await session.selectRows(
    `SELECT ${[SUMMARY_COLUMNS_SQL, ...extraColumns].join(', ')}
     FROM dishes WHERE id IN (${idQuerySql}) AND +deletedAt IS NULL ${JOURNAL_ORDER_SQL}`,
    parameters,
  )
  return rows.map(row => ({ ...row, tags: JSON.parse(row.tags), cover: JSON.parse(row.cover) }))
}

/**
 * @typedef {object} PageRequest
 * @property {number} limit
 * @property {DishSummary} [after] The last dish of the previous page.
 * @property {string[]} [dishIds] Restricts the page to these dishes.
 */

/**
 * Returns one page of summaries. `source.sql` selects the `id`, `cookedOn` and `createdAt` of every matching dish.
 * @param {{ sql: string, parameters: unknown[] }} source
 * @param {PageRequest} pageRequest
 */
export function selectDishPage(session, source, { limit, after, dishIds }, extraColumns) {
  const conditions = ['true']
  const parameters = [...source.parameters]
  if (after) {
    conditions.push('(cookedOn, createdAt, id) < (?, ?, ?)')
    parameters.push(after.cookedOn, after.createdAt, after.id)
  }
  if (dishIds) {
    conditions.push(`id IN ${JSON_LIST_SQL}`)
    parameters.push(JSON.stringify(dishIds))
  }
  // Without the unary plus, SQLite compiles the statement a second time once the limit is bound.
  const idQuerySql = `SELECT id FROM (${source.sql}) WHERE ${conditions.join(' AND ')} ${JOURNAL_ORDER_SQL} LIMIT +?`
  return selectDishSummaries(session, idQuerySql, [...parameters, limit], extraColumns)
}
