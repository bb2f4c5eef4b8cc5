import { foldDishName } from '../domain/search'
import { JOURNAL_ORDER_SQL, selectDishPage, selectDishSummaries } from './dishSummaries'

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

  /** Resolves to the `{ id, cookedOn, notes }` of the latest entry of dish `name` that has notes, or to `null`. */
  getLatestEntryWithNotes(name) {
    return this.database.read(session =>
      session.selectRow(
        `SELECT id, cookedOn, notes FROM dishes WHERE foldedName = ? AND deletedAt IS NULL AND notes <> ''
         ${JOURNAL_ORDER_SQL} LIMIT 1`,
        [foldDishName(name)],
      ),
    )
  }

  /** Resolves to the latest `limit` of the other entries that have the name of entry `dishId`, and their total count. */
  listOtherEntries(dishId, limit) {
    return this.database.read(async session => {
      const indexRow = await session.selectRow(
        `SELECT foldedName, entryCount FROM dishes CROSS JOIN dishNameIndex USING (foldedName)
         WHERE id = ? AND deletedAt IS NULL`,
        [dishId],
      )
      if (!indexRow) return { dishes: [], totalCount: 0 }
      const source = {
        sql: 'SELECT id, cookedOn, createdAt FROM dishes WHERE foldedName = ? AND deletedAt IS NULL AND id <> ?',
        parameters: [indexRow.foldedName, dishId],
      }
      return { dishes: await selectDishPage(session, source, { limit }), totalCount: indexRow.entryCount - 1 }
    })
  }
}
