import { foldSearchText } from '../domain/search'
import { LIVE_DISH_TAGS_SQL } from './dishSummaries'
import { JSON_LIST_SQL } from './Session'

async function refreshSearchIndex(session, dishIdsJson) {
  // A search term contains no white space, so it cannot match across the line breaks between fields.
  const dishes = await session.selectRows(
    `SELECT id, concat_ws(char(10), name, notes, (SELECT group_concat(tags.name, char(10)) ${LIVE_DISH_TAGS_SQL})) AS text
     FROM dishes WHERE id IN ${JSON_LIST_SQL} AND deletedAt IS NULL`,
    [dishIdsJson],
  )
  await session.runStatement(`DELETE FROM dishSearchIndex WHERE dishId IN ${JSON_LIST_SQL}`, [dishIdsJson])
  await session.runStatement(
    `INSERT INTO dishSearchIndex (cookedOn, createdAt, dishId, foldedText)
     SELECT cookedOn, createdAt, dishes.id, value ->> 1 FROM json_each(?) CROSS JOIN dishes ON dishes.id = value ->> 0`,
    [JSON.stringify(dishes.map(dish => [dish.id, foldSearchText(dish.text)]))],
  )
}

async function refreshTagIndex(session, dishIdsJson) {
  await session.runStatement(`DELETE FROM dishTagIndex WHERE dishId IN ${JSON_LIST_SQL}`, [dishIdsJson])
  await session.runStatement(
    `INSERT INTO dishTagIndex (tagId, cookedOn, createdAt, dishId, rating)
     SELECT tags.id, dishes.cookedOn, dishes.createdAt, dishes.id, dishes.rating
     FROM dishes
     CROSS JOIN dishTags ON dishTags.dishId = dishes.id AND dishTags.deletedAt IS NULL
     CROSS JOIN tags ON tags.id = dishTags.tagId AND tags.deletedAt IS NULL
     WHERE dishes.id IN ${JSON_LIST_SQL} AND dishes.deletedAt IS NULL
     ON CONFLICT DO NOTHING`,
    [dishIdsJson],
  )
}

/** Rebuilds the derived rows of the given dishes from their current records. */
export async function refreshDishIndexes(session, dishIds) {
  const dishIdsJson = JSON.stringify(dishIds)
  await refreshSearchIndex(session, dishIdsJson)
  await refreshTagIndex(session, dishIdsJson)
}
