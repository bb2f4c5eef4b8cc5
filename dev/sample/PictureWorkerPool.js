import { Semaphore } from 'async-mutex'

const WORKER_COUNT = 4

/** Draws pictures in parallel. The drawing code is in the workers' bundle, so later starts do not load it. */
export class PictureWorkerPool {
  #workers = Array.from(
    { length: WORKER_COUNT },
    () => new Worker(new URL('./pictures/pictureWorker', window.location.href)),
  )
  #idleWorkers = [...this.#workers]
  #semaphore = new Semaphore(WORKER_COUNT)

  /** Resolves to the result of `drawDishPicture(request)`. */
  drawPicture(request) {
    return this.#semaphore.runExclusive(() => {
      const worker = this.#idleWorkers.pop()
      const response = new Promise((resolve, reject) => {
        worker.onmessage = event => resolve(event.data)
        worker.onerror = event => reject(new Error(`Cannot draw ${request.dishKey}: ${event.message}`))
        worker.postMessage(request)
      })
      return response.finally(() => this.#idleWorkers.push(worker))
    })
  }

  terminateWorkers() {
    for (const worker of this.#workers) worker.terminate()
  }
}
