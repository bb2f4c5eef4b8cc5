import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import { rejectOnAbort } from '../../app/platform/rejectOnAbort'

/** A source file with this content cannot be decoded. */
export const CORRUPT_CONTENT = 'corrupt'

/** A `MediaProcessor` whose results are unchanged copies of their sources. */
export class FakeMediaProcessor {
  #videoResumption = Promise.resolve()

  constructor(fileStorage) {
    this.fileStorage = fileStorage
  }

  /** Stops each video compression at 50% until the returned function is called. */
  pauseVideoCompression() {
    let resume
    this.#videoResumption = new Promise(resolve => (resume = resolve))
    return resume
  }

  async compressPhoto(uri) {
    return { uri: this.#copyFile(uri), width: 2048, height: 1536 }
  }

  async compressVideo(uri, { onProgress, signal }) {
    onProgress(0.5)
    await rejectOnAbort(signal, () => this.#videoResumption)
    onProgress(1)
    return { uri: this.#copyFile(uri), width: 1280, height: 720 }
  }

  async createThumbnail(uri) {
    return { uri: this.#copyFile(uri), width: 427, height: 320 }
  }

  #copyFile(uri) {
    const content = fs.readFileSync(fileURLToPath(uri))
    if (content.equals(Buffer.from(CORRUPT_CONTENT))) throw new Error(`Cannot decode ${uri}`)
    return this.fileStorage.createTemporaryFile(content)
  }
}
