import { comparer, createAtom, makeObservable, observable, runInAction } from 'mobx'

export function affectsAnyDish(change) {
  return change.dishIds.size > 0
}

/** An observable query result. It loads while a component observes it, and again after each relevant write. */
export class LiveQuery {
  result = { status: 'loading', value: undefined }
  #requestCount = 0
  #observationAtom

  /**
   * @param {import('../database/Database').Database} database
   * @param {() => Promise<unknown>} loadValue
   * @param {(change: import('../database/Session').Change) => boolean} isAffectedBy
   */
  constructor(database, loadValue, isAffectedBy) {
    this.loadValue = loadValue
    makeObservable(this, { result: observable.ref })
    let unsubscribe
    const subscribe = () => {
      unsubscribe = database.subscribe(change => {
        if (change.affectsAllDishes || isAffectedBy(change)) this.reload()
      })
      this.reload()
    }
    this.#observationAtom = createAtom('LiveQuery', subscribe, () => unsubscribe())
  }

  /** @returns {'loading' | 'ready' | 'failed'} */
  get status() {
    this.#observationAtom.reportObserved()
    return this.result.status
  }

  /** `undefined` until the first load. It keeps its identity while a reload returns equal data. */
  get value() {
    this.#observationAtom.reportObserved()
    return this.result.value
  }

  reload = async () => {
    const requestNumber = ++this.#requestCount
    const result = await this.loadValue().then(
      value => ({ status: 'ready', value }),
      () => ({ status: 'failed', value: this.result.value }),
    )
    if (requestNumber !== this.#requestCount || comparer.structural(result, this.result)) return
    runInAction(() => {
      this.result = result
    })
  }
}
