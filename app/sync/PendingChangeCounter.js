import { selectPendingDishes, summarizeStandaloneOperations } from '../database/pendingChanges'
import { ERROR_ATTEMPT_COUNT } from '../domain/retry'

/** Counts what one account has yet to send. It rechecks only changed dishes, so that a long sync stays linear. */
export class PendingChangeCounter {
  #pendingDishIds = new Set()
  #failedDishIds = new Set()
  /** Stays true after a count that failed, so that the next one rechecks every dish. */
  #isStale = false

  constructor({ database, accountId }) {
    this.database = database
    this.accountId = accountId
  }

  /**
   * @param {string[] | null} changedDishIds The dishes that changed since the last call, or `null` for all.
   * @returns {Promise<{ pendingCount: number, hasFailedRecords: boolean }>}
   */
  countChanges(changedDishIds) {
    return this.database.read(async session => {
      const dishIds = this.#isStale ? null : changedDishIds
      this.#isStale = true
      const dishes = await selectPendingDishes(session, this.accountId, dishIds)
      const standaloneOperations = await summarizeStandaloneOperations(session, this.accountId)
      this.#isStale = false
      for (const dishId of dishIds ?? [...this.#pendingDishIds]) {
        this.#pendingDishIds.delete(dishId)
        this.#failedDishIds.delete(dishId)
      }
      for (const { dishId, maxAttempts } of dishes) {
        this.#pendingDishIds.add(dishId)
        if (maxAttempts >= ERROR_ATTEMPT_COUNT) this.#failedDishIds.add(dishId)
      }
      return {
        pendingCount: this.#pendingDishIds.size + standaloneOperations.operationCount,
        hasFailedRecords: this.#failedDishIds.size > 0 || standaloneOperations.maxAttempts >= ERROR_ATTEMPT_COUNT,
      }
    })
  }
}
