import { getMonthBounds } from '../domain/calendarDate'
import { DISH_CHILD_ENTITIES, isLive, markDeleted } from '../domain/records'
import { buildDishEdits } from './dishEdits'
import { selectDishPage, selectDishSummaries } from './dishSummaries'
import { deleteDraftRow, removeDishesFromDrafts } from './draftWrites'
import { getRecord, selectDishChildren } from './recordQueries'
import { storeLocalEdits } from './recordWrites'

/**
 * @typedef {object} DishInput
 * @property {string} id Chosen by the caller, so that saving twice writes one dish.
 * @property {string} name
 * @property {string} cookedOn
 * @property {number} rating
 * @property {string} notes
 * @property {string[]} tagNames
 * @property {string[]} linkUrls
 * @property {{ id, kind, width, height, durationSec, bytes }[]} media The files of a new item are already in storage.
 *
 * @typedef {import('./dishSummaries').DishSummary & { notes, updatedAt, links: object[], media: object[] }} Dish
 *
 * @typedef {{ minRating?: number, tagId?: string | null }} JournalFilter
 */

function getJournalSource({ minRating = 0, tagId = null }) {
  return tagId === null
    ? {
        sql: 'SELECT id, cookedOn, createdAt FROM dishes WHERE deletedAt IS NULL AND rating >= ?',
        parameters: [minRating],
      }
    : {
        sql: 'SELECT dishId AS id, cookedOn, createdAt FROM dishTagIndex WHERE tagId = ? AND rating >= ?',
        parameters: [tagId, minRating],
      }
}

export class DishRepository {
  constructor({ database, clock, generateId }) {
    this.database = database
    this.clock = clock
    this.generateId = generateId
  }

  /**
   * Creates or updates a dish with its tags, links and media in one transaction, and resolves to its id.
   * @param {DishInput} input
   * @param {Dish} [baseDish] The dish as the editor loaded it. Children that were added since then are kept.
   * @param {string} [draftId] The draft to delete. If it outlived the save, resuming it would undo later edits.
   */
  saveDish(input, baseDish = null, draftId = null) {
    return this.database.write(async session => {
      const options = { baseDish, now: this.clock.now(), generateId: this.generateId }
      await storeLocalEdits(session, await buildDishEdits(session, input, options))
      if (draftId !== null) await deleteDraftRow(session, draftId)
      return input.id
    })
  }

  deleteDish(dishId) {
    return this.database.write(async session => {
      const dish = await getRecord(session, 'dishes', dishId)
      if (!isLive(dish)) return
      const now = this.clock.now()
      const edits = { dishes: [markDeleted(dish, now)] }
      for (const entity of DISH_CHILD_ENTITIES) {
        const children = await selectDishChildren(session, entity, dishId)
        edits[entity] = children.map(child => markDeleted(child, now))
      }
      await storeLocalEdits(session, edits)
      await removeDishesFromDrafts(session, '?', [dishId])
    })
  }

  /** @returns {Promise<Dish | null>} `null` if the dish is unknown or deleted. */
  getDish(dishId) {
    return this.database.read(async session => {
      const [dish] = await selectDishSummaries(session, '?', [dishId], ['notes', 'updatedAt'])
      if (!dish) return null
      return {
        ...dish,
        links: await selectDishChildren(session, 'dishLinks', dishId),
        media: await selectDishChildren(session, 'media', dishId),
      }
    })
  }

  /**
   * @param {JournalFilter} filter
   * @param {import('./dishSummaries').PageRequest} pageRequest
   */
  listDishes(filter, pageRequest) {
    return this.database.read(session => selectDishPage(session, getJournalSource(filter), pageRequest))
  }

  /** Resolves to the number of dishes in a YYYY-MM `month` that pass `filter`. */
  async countDishesInMonth(filter, month) {
    const source = getJournalSource(filter)
    const { dishCount } = await this.database.read(session =>
      session.selectRow(`SELECT count(*) AS dishCount FROM (${source.sql}) WHERE cookedOn BETWEEN ? AND ?`, [
        ...source.parameters,
        ...getMonthBounds(month),
      ]),
    )
    return dishCount
  }
}
