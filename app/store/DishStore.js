import { DishHistoryRepository } from '../database/DishHistoryRepository'
import { DishListQuery } from './DishListQuery'
import { LiveQuery } from './LiveQuery'

export class DishStore {
  constructor({ database, dishRepository }) {
    this.database = database
    this.dishRepository = dishRepository
    this.historyRepository = new DishHistoryRepository({ database })
  }

  /** Returns a query for one `Dish`. Its value is `null` if the dish is unknown or deleted. */
  createDishQuery(dishId) {
    return new LiveQuery(
      this.database,
      () => this.dishRepository.getDish(dishId),
      change => change.dishIds.has(dishId),
    )
  }

  /** Returns a query for the other entries that have the name of entry `dishId`. */
  createHistoryQuery(dishId) {
    return new DishListQuery(this.database, limit => this.historyRepository.listOtherEntries(dishId, limit))
  }

  deleteDish(dishId) {
    return this.dishRepository.deleteDish(dishId)
  }
}
