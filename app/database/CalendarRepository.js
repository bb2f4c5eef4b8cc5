import { addCalendarDays, getMonthBounds } from '../domain/calendarDate'
import { listAnniversaryWeeks } from '../domain/calendarMonth'
import { selectDishPage, selectDishSummaries } from './dishSummaries'

const MIN_REPEAT_RATING = 4
const MIN_REPEAT_INTERVAL_DAYS = 30

/**
 * @typedef {import('./dishSummaries').DishSummary} DishSummary
 *
 * @typedef {object} CalendarMonth
 * @property {string} month
 * @property {{ dishCount: number, coverDish: DishSummary }[]} days The days that have dishes, latest first.
 * @property {number} dishCount
 * @property {number} newDishCount The number of folded names that have no entry before this month.
 */

/** A day's cover is its best rated dish that has media or, if none has, its best rated dish. */
async function selectDays(session, dateRange) {
  const days = await session.selectRows(
    `SELECT count(*) AS dishCount, (
       SELECT id FROM dishes WHERE cookedOn = day.cookedOn AND deletedAt IS NULL
       ORDER BY EXISTS (SELECT 1 FROM media WHERE dishId = dishes.id AND deletedAt IS NULL) DESC,
         rating DESC, createdAt DESC, id DESC
       LIMIT 1
     ) AS coverDishId
     FROM dishes AS day WHERE cookedOn BETWEEN ? AND ? AND deletedAt IS NULL GROUP BY cookedOn`,
    dateRange,
  )
  const dishCounts = new Map(days.map(day => [day.coverDishId, day.dishCount]))
  const coverDishIdsJson = JSON.stringify([...dishCounts.keys()])
  const coverDishes = await selectDishSummaries(session, 'SELECT value FROM json_each(?)', [coverDishIdsJson])
  return coverDishes.map(coverDish => ({ coverDish, dishCount: dishCounts.get(coverDish.id) }))
}

async function countNewDishes(session, [firstDate, lastDate]) {
  const { newDishCount } = await session.selectRow(
    `SELECT count(DISTINCT foldedName) AS newDishCount FROM dishes AS entry
     WHERE cookedOn BETWEEN ? AND ? AND deletedAt IS NULL AND NOT EXISTS (
       SELECT 1 FROM dishes WHERE foldedName = entry.foldedName AND cookedOn < ? AND deletedAt IS NULL
     )`,
    [firstDate, lastDate, firstDate],
  )
  return newDishCount
}

async function selectEarliestDate(session) {
  const row = await session.selectRow('SELECT cookedOn FROM dishes WHERE deletedAt IS NULL ORDER BY cookedOn LIMIT 1')
  return row?.cookedOn ?? null
}

export class CalendarRepository {
  constructor({ database }) {
    this.database = database
  }

  async hasDishes() {
    return (await this.database.read(selectEarliestDate)) !== null
  }

  /** @returns {Promise<CalendarMonth>} */
  getMonth(month) {
    const dateRange = getMonthBounds(month)
    return this.database.read(async session => {
      const days = await selectDays(session, dateRange)
      const dishCount = days.reduce((sum, day) => sum + day.dishCount, 0)
      return { month, days, dishCount, newDishCount: await countNewDishes(session, dateRange) }
    })
  }

  /** Resolves to an object that maps each YYYY-MM month of `year` that has dishes to their number. */
  async countDishesByMonth(year) {
    const rows = await this.database.read(session =>
      session.selectRows(
        `SELECT substr(cookedOn, 1, 7) AS month, count(*) AS dishCount FROM dishes
         WHERE cookedOn BETWEEN ? AND ? AND deletedAt IS NULL GROUP BY month`,
        [`${year}-01-01`, `${year}-12-31`],
      ),
    )
    return Object.fromEntries(rows.map(row => [row.month, row.dishCount]))
  }

  /** Resolves to the latest `limit` dishes of one date, and their total count. */
  listDishesOfDay(cookedOn, limit) {
    const source = {
      sql: 'SELECT id, cookedOn, createdAt FROM dishes WHERE cookedOn = ? AND deletedAt IS NULL',
      parameters: [cookedOn],
    }
    return this.database.read(async session => {
      const { totalCount } = await session.selectRow(`SELECT count(*) AS totalCount FROM (${source.sql})`, [cookedOn])
      return { dishes: await selectDishPage(session, source, { limit }), totalCount }
    })
  }

  /**
   * Resolves to the latest entry of dishes that were last rated 4 or 5 and last cooked 30 or more days before `today`,
   * oldest first. If more than `limit` qualify, those that qualified last are kept, so that the list changes over time.
   */
  async listDishesToRepeat(today, limit) {
    const dishes = await this.database.read(session =>
      selectDishSummaries(
        session,
        `SELECT dishId FROM dishNameIndex WHERE cookedOn <= ? AND latestRating >= ?
         ORDER BY cookedOn DESC, createdAt DESC, dishId DESC LIMIT ?`,
        [addCalendarDays(today, -MIN_REPEAT_INTERVAL_DAYS), MIN_REPEAT_RATING, limit],
      ),
    )
    return dishes.reverse()
  }

  /**
   * Resolves to dishes cooked within three days of an anniversary of `today`. If there are more than `limit`, each year
   * contributes its best rated dish before any year contributes a second.
   */
  listAnniversaryDishes(today, limit) {
    return this.database.read(async session => {
      const weeks = listAnniversaryWeeks(today, (await selectEarliestDate(session)) ?? today)
      return selectDishSummaries(
        session,
        `SELECT dishes.id FROM json_each(?) AS week
         CROSS JOIN dishes ON cookedOn BETWEEN week.value ->> 0 AND week.value ->> 1 AND deletedAt IS NULL
         ORDER BY row_number() OVER (PARTITION BY week.key ORDER BY rating DESC, cookedOn DESC, createdAt DESC), week.key
         LIMIT ?`,
        [JSON.stringify(weeks), limit],
      )
    })
  }
}
