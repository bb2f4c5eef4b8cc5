import { foldDishName } from '../domain/search'
import { selectDishPage, selectDishSummaries } from './dishSummaries'

const FOLDED_NAME_OF_DISH_SQL = '(SELECT foldedName FROM dishes WHERE id = ?)'

/** Queries over entries that share a folded name, which count as one dish. */
export class DishHistoryRepository {
  constructor({ database }) {
    this.database = database
  }

  /**
   * Resolves to the latest entry of each dish whose folded name contains `text`: an equal name first, then prefix
   * matches, then the rest, each group in journal order. Blank `text` matches nothing.
   * @returns {Promise<import('./dishSummaries').DishSummary[]>}
   */
  async suggestDishes(text, limit) {
    const foldedText = foldDishName(text)
    if (foldedText === '') return []
    const dishes = await this.database.read(session =>
      selectDishSummaries(
        session,
        `SELECT dishId FROM dishNameIndex WHERE instr(foldedName, ?) > 0
         ORDER BY foldedName = ? DESC, instr(foldedName, ?) = 1 DESC, cookedOn DESC, createdAt DESC, dishId DESC LIMIT ?`,
        [foldedText, foldedText, foldedText, limit],
      ),
    )
    const getMatchScore = dish => {
      const foldedName = foldDishName(dish.name)
      return Number(foldedName === foldedText) + Number(foldedName.startsWith(foldedText))
    }
    return dishes.sort((first, second) => getMatchScore(second) - getMatchScore(first))
  }

  /** Resolves to the number of live entries that have the name of entry `dishId`, including that entry. */
  async countEntries(dishId) {
    const row = await this.database.read(session =>
      session.selectRow(`SELECT entryCount FROM dishNameIndex WHERE foldedName = ${FOLDED_NAME_OF_DISH_SQL}`, [dishId]),
    )
    return row?.entryCount ?? 0
  }

  /**
   * Resolves to a page of the other entries that have the name of entry `dishId`.
   * @param {import('./dishSummaries').PageRequest} pageRequest
   */
  listOtherEntries(dishId, pageRequest) {
    const source = {
      sql: `SELECT id, cookedOn, createdAt FROM dishes
            WHERE foldedName = ${FOLDED_NAME_OF_DISH_SQL} AND deletedAt IS NULL AND id <> ?`,
      parameters: [dishId, dishId],
    }
    return this.database.read(session => selectDishPage(session, source, pageRequest))
  }
}
