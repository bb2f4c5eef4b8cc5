import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

/** A `MediaProcessor` whose results are unchanged copies of their sources. */
export class FakeMediaProcessor {
  constructor(fileStorage) {
    this.fileStorage = fileStorage
  }

  async compressPhoto(uri) {
    return { uri: this.#copyFile(uri), width: 2048, height: 1536 }
  }

  async compressVideo(uri, { onProgress }) {
    onProgress(1)
    return { uri: this.#copyFile(uri), width: 1280, height: 720 }
  }

  async createThumbnail(uri) {
    return { uri: this.#copyFile(uri), width: 427, height: 320 }
  }

  #copyFile(uri) {
    return this.fileStorage.createTemporaryFile(fs.readFileSync(fileURLToPath(uri)))
  }
}
