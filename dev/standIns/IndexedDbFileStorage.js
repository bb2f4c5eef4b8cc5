import { createStore, del, entries, set } from 'idb-keyval'

import { readBlob } from './readBlob'

/** A `FileStorage` that keeps one Blob a path in IndexedDB. */
export class IndexedDbFileStorage {
  #store
  // `getUri` is synchronous, so every Blob's handle is loaded at open. The content stays on disk.
  #blobs
  #uris = new Map()

  static async open() {
    const store = createStore('okawari-files', 'files')
    return new IndexedDbFileStorage(store, new Map(await entries(store)))
  }

  constructor(store, blobs) {
    this.#store = store
    this.#blobs = blobs
  }

  getUri(path) {
    if (!this.#blobs.has(path)) return `blob:missing#${path}`
    if (!this.#uris.has(path)) this.#uris.set(path, URL.createObjectURL(this.#blobs.get(path)))
    // Browsers ignore the fragment. It gives a download its file name.
    return `${this.#uris.get(path)}#/${path}`
  }

  async getFileSize(path) {
    return this.#blobs.get(path)?.size ?? null
  }

  async importFile(temporaryUri, path) {
    await this.#writeBlob(path, await readBlob(temporaryUri))
    await this.deleteTemporaryFile(temporaryUri)
  }

  async moveFile(sourcePath, destinationPath) {
    if (!this.#blobs.has(sourcePath)) throw new Error(`sourcePath does not exist: ${sourcePath}`)
    await this.#writeBlob(destinationPath, await readBlob(this.getUri(sourcePath)))
    await this.deleteFile(sourcePath)
  }

  async deleteFile(path) {
    await del(path, this.#store)
    this.#blobs.delete(path)
    this.#uris.delete(path)
  }

  async deleteDirectory(path) {
    for (const filePath of this.#listPathsUnder(path)) await this.deleteFile(filePath)
  }

  async deleteTemporaryFile(temporaryUri) {
    URL.revokeObjectURL(temporaryUri)
  }

  async listFileNames(path) {
    const relativePaths = this.#listPathsUnder(path).map(filePath => filePath.slice(path.length + 1))
    return relativePaths.filter(relativePath => !relativePath.includes('/'))
  }

  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate()
    return quota - usage
  }

  async openReader(uri) {
    const blob = await readBlob(uri)
    return {
      size: blob.size,
      read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: async () => {},
    }
  }

  async openWriter(path) {
    const chunks = []
    return {
      write: async bytes => void chunks.push(new Blob([bytes])),
      close: () => this.#writeBlob(path, new Blob(chunks)),
    }
  }

  #listPathsUnder(directory) {
    return [...this.#blobs.keys()].filter(path => path.startsWith(`${directory}/`))
  }

  async #writeBlob(path, blob) {
    await set(path, blob, this.#store)
    this.#blobs.set(path, blob)
    this.#uris.delete(path)
  }
}
