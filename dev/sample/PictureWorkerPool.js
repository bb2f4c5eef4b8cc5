const MAX_WORKER_COUNT = 4

/** Draws pictures in parallel. The drawing code is in the workers' bundle, so later starts do not load it. */
export class PictureWorkerPool {
  #requestCount = 0
  #workers = Array.from(
    { length: Math.min(navigator.hardwareConcurrency, MAX_WORKER_COUNT) },
    () => new Worker(new URL('./pictures/pictureWorker', window.location.href)),
  )

  /** Resolves to the result of `drawDishPicture(request)`. */
  drawPicture(request) {
    const worker = this.#workers[this.#requestCount++ % this.#workers.length]
    const channel = new MessageChannel()
    return new Promise((resolve, reject) => {
      channel.port1.onmessage = event => resolve(event.data)
      worker.addEventListener('error', event => reject(new Error(`The picture worker failed: ${event.message}`)))
      worker.postMessage(request, [channel.port2])
    })
  }

  terminateWorkers() {
    for (const worker of this.#workers) worker.terminate()
  }
}
