import { affectsAnyDish, LiveQuery } from './LiveQuery'

export const LIMIT_INCREMENT = 12

/** A `LiveQuery` for the start of a list that is usually short. Its value is `{ dishes, totalCount }`. */
export class DishListQuery extends LiveQuery {
  #limit = LIMIT_INCREMENT

  /** @param {(limit: number) => Promise<{ dishes: object[], totalCount: number }>} loadDishes */
  constructor(database, loadDishes) {
    super(database, () => loadDishes(this.#limit), affectsAnyDish)
  }

  get hasMore() {
    return this.value !== undefined && this.value.dishes.length < this.value.totalCount
  }

  loadMore = async () => {
    if (!this.hasMore) return
    this.#limit = this.value.dishes.length + LIMIT_INCREMENT
    await this.reload()
  }
}
