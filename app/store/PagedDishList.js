import { Mutex } from 'async-mutex'
import { action, comparer, makeObservable, observable } from 'mobx'

import { indexById } from '../domain/collections'

export const PAGE_SIZE = 30
const MAX_PATCHED_DISH_COUNT = 200

/** Sorts newest first, as JOURNAL_ORDER_SQL does. */
function compareDishes(first, second) {
  const differingKey = ['cookedOn', 'createdAt', 'id'].find(key => first[key] !== second[key])
  if (!differingKey) return 0
  return first[differingKey] > second[differingKey] ? -1 : 1
}

/**
 * The loaded pages of a list of dishes in journal order. A dish keeps its identity until it changes, so that one changed
 * dish re-renders one row.
 */
export class PagedDishList {
  /** @type {'loading' | 'ready' | 'failed'} While a new source loads, `dishes` still holds the previous one's. */
  status = 'loading'
  dishes = []
  hasMore = false
  #loadPage = null
  #mutex = new Mutex()

  constructor() {
    makeObservable(this, { status: observable, dishes: observable.ref, hasMore: observable, setState: action })
  }

  /** @param {(pageRequest: import('../database/dishSummaries').PageRequest) => Promise<object[]>} loadPage */
  setSource(loadPage) {
    this.#loadPage = loadPage
    this.setState({ status: 'loading' })
    return this.#runUpdate(() => this.#loadFirstDishes(PAGE_SIZE))
  }

  reload = () => this.#runUpdate(() => this.#loadFirstDishes(Math.max(this.dishes.length, PAGE_SIZE)))

  loadNextPage = () =>
    this.#runUpdate(async () => {
      if (!this.hasMore || this.status === 'failed') return {}
      const page = await this.#loadPage({ limit: PAGE_SIZE + 1, after: this.dishes.at(-1) })
      return { dishes: [...this.dishes, ...page.slice(0, PAGE_SIZE)], hasMore: page.length > PAGE_SIZE }
    })

  /** @param {import('../database/Session').Change} change */
  async applyChange({ dishIds, affectsAllDishes }) {
    if (affectsAllDishes || dishIds.size > MAX_PATCHED_DISH_COUNT) await this.reload()
    else if (dishIds.size > 0) await this.#runUpdate(() => this.#patchDishes(dishIds))
  }

  setState(state) {
    Object.assign(this, state)
  }

  /** Runs updates one at a time, and drops those of a source that has since been replaced. */
  #runUpdate(loadState) {
    const loadPage = this.#loadPage
    return this.#mutex.runExclusive(async () => {
      if (loadPage === null || loadPage !== this.#loadPage) return
      const state = await loadState().catch(() => ({ status: 'failed' }))
      if (loadPage === this.#loadPage) this.setState(state)
    })
  }

  async #loadFirstDishes(dishCount) {
    const dishes = await this.#loadPage({ limit: dishCount + 1 })
    return {
      status: 'ready',
      dishes: this.#reuseUnchanged(dishes.slice(0, dishCount)),
      hasMore: dishes.length > dishCount,
    }
  }

  async #patchDishes(dishIds) {
    const matchingDishes = await this.#loadPage({ limit: dishIds.size, dishIds: [...dishIds] })
    const isInLoadedRange = dish => !this.hasMore || compareDishes(dish, this.dishes.at(-1)) <= 0
    const dishes = [
      ...this.dishes.filter(dish => !dishIds.has(dish.id)),
      ...this.#reuseUnchanged(matchingDishes.filter(isInLoadedRange)),
    ]
    if (this.hasMore && dishes.length < PAGE_SIZE) return this.#loadFirstDishes(PAGE_SIZE)
    return { dishes: dishes.sort(compareDishes) }
  }

  #reuseUnchanged(dishes) {
    const loadedDishes = indexById(this.dishes)
    return dishes.map(dish => (comparer.structural(dish, loadedDishes.get(dish.id)) ? loadedDishes.get(dish.id) : dish))
  }
}
