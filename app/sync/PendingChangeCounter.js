import { selectPendingDishes, summarizeStandaloneOperations } from '../database/pendingChanges'
import { ERROR_ATTEMPT_COUNT } from '../domain/retry'

/** Counts what one account has yet to send. It rechecks only changed dishes, so that a long sync stays linear. */
export class PendingChangeCounter {
  #pendingDishIds = new Set()
  #failedDishIds = new Set()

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
      const dishes = await selectPendingDishes(session, this.accountId, changedDishIds)
      const standaloneOperations = await summarizeStandaloneOperations(session, this.accountId)
      for (const dishId of changedDishIds ?? [...this.#pendingDishIds]) {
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
