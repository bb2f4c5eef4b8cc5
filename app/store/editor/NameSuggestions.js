import { makeObservable, observable, runInAction } from 'mobx'

const MAX_SUGGESTION_COUNT = 5

/** The earlier dishes that match the name being typed. */
export class NameSuggestions {
  /** @type {import('../../database/dishSummaries').DishSummary[]} */
  dishes = []
  #requestCount = 0

  constructor({ historyRepository }) {
    this.historyRepository = historyRepository
    makeObservable(this, { dishes: observable.struct })
  }

  async loadDishes(text) {
    const requestNumber = ++this.#requestCount
    // Suggestions are optional, so a failed query shows none and does not interrupt typing.
    const dishes = await this.historyRepository.suggestDishes(text, MAX_SUGGESTION_COUNT).catch(() => [])
    if (requestNumber === this.#requestCount) runInAction(() => (this.dishes = dishes))
  }

  clearDishes() {
    return this.loadDishes('')
  }
}
