import { action, computed, makeObservable, observable } from 'mobx'

import { getCalendarMonth } from '../domain/calendarDate'
import { groupByKey } from '../domain/collections'
import { affectsAnyDish, LiveQuery } from './LiveQuery'
import { PagedDishList } from './PagedDishList'

const EMPTY_FILTER = { minRating: 0, tagId: null }

export class JournalStore {
  filter = EMPTY_FILTER
  list = new PagedDishList()
  #unsubscribe = null

  constructor({ database, dishRepository, tagRepository }) {
    this.database = database
    this.dishRepository = dishRepository
    this.tagRepository = tagRepository
    makeObservable(this, { filter: observable.ref, isEmpty: computed, items: computed, setFilter: action })
  }

  get isFiltered() {
    return this.filter.minRating > 0 || this.filter.tagId !== null
  }

  /** Whether the journal has no dish at all. */
  get isEmpty() {
    return !this.isFiltered && this.list.status === 'ready' && this.list.dishes.length === 0
  }

  /** The loaded dishes, with a heading item `{ id, month }` before each month. */
  get items() {
    const dishesByMonth = groupByKey(this.list.dishes, dish => getCalendarMonth(dish.cookedOn))
    return [...dishesByMonth].flatMap(([month, dishes]) => [{ id: month, month }, ...dishes])
  }

  start() {
    this.#unsubscribe = this.database.subscribe(change => this.#applyChange(change))
    return this.clearFilter()
  }

  stop() {
    this.#unsubscribe?.()
  }

  setFilter(changes) {
    const filter = { ...this.filter, ...changes }
    this.filter = filter
    return this.list.setSource(pageRequest => this.dishRepository.listDishes(filter, pageRequest))
  }

  clearFilter() {
    return this.setFilter(EMPTY_FILTER)
  }

  /** Returns a query for the number of dishes in a YYYY-MM `month` that pass `filter`, loaded or not. */
  createMonthCountQuery(filter, month) {
    return new LiveQuery(this.database, () => this.dishRepository.countDishesInMonth(filter, month), affectsAnyDish)
  }

  async #applyChange(change) {
    const { filter } = this
    if (filter.tagId !== null && (change.tables.has('tags') || change.affectsAllDishes)) {
      const tagId = await this.tagRepository.resolveTagId(filter.tagId)
      if (tagId !== filter.tagId && filter === this.filter) return this.setFilter({ tagId })
    }
    return this.list.applyChange(change)
  }
}
