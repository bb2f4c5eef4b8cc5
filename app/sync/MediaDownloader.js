import { Semaphore } from 'async-mutex'

import { CloudError } from '../domain/cloudError'
import { getMediaPath, getRemoteKey } from '../domain/mediaPaths'

export const MAX_CONCURRENT_DOWNLOADS = 4
// One slot stays free for the files that are on screen.
const BULK_WORKER_COUNT = MAX_CONCURRENT_DOWNLOADS - 1
// Without a limit, a silent server would cost one timeout for each remaining file.
const MAX_CONSECUTIVE_FAILURES = 3

/** Downloads one account's media files. See the methods of the same names in `SyncStore`. */
export class MediaDownloader {
  #semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS)
  /** By remote key, `{ promise, controller, callerCount }`. */
  #downloads = new Map()

  constructor({ cloud, connectivity, fileStorage, mediaLibrary, transferRepository, authLoaded, signal }) {
    this.mediaStore = cloud.mediaStore
    this.connectivity = connectivity
    this.fileStorage = fileStorage
    this.mediaLibrary = mediaLibrary
    this.transferRepository = transferRepository
    this.authLoaded = authLoaded
    signal.addEventListener('abort', () => {
      for (const { controller } of this.#downloads.values()) controller.abort()
    })
  }

  /** Callers that ask for the same file share one transfer, which is aborted once all of them have aborted. */
  async downloadMediaFile(media, variant, { signal } = {}) {
    if (signal?.aborted) throw new Error(`The download of ${media.id} was aborted`)
    const download = this.#getOrStartDownload(media, variant)
    const removeCaller = () => {
      download.callerCount -= 1
      if (download.callerCount === 0) download.controller.abort()
    }
    download.callerCount += 1
    signal?.addEventListener('abort', removeCaller)
    try {
      return await download.promise
    } finally {
      signal?.removeEventListener('abort', removeCaller)
    }
  }

  async downloadMissingMedia({ onProgress, signal } = {}) {
    const remainingMedia = await this.#listMissingMedia()
    const totalCount = remainingMedia.length
    let completedCount = 0
    let consecutiveFailureCount = 0
    const runWorker = async () => {
      while (remainingMedia.length > 0 && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES && !signal?.aborted) {
        try {
          await this.downloadMediaFile(remainingMedia.pop(), 'full', { signal })
          consecutiveFailureCount = 0
          completedCount += 1
          onProgress?.({ completedCount, totalCount })
        } catch (error) {
          if (error.code !== 'notFound') consecutiveFailureCount += 1
        }
      }
    }
    if (totalCount > 0) onProgress?.({ completedCount, totalCount })
    await Promise.all(Array.from({ length: BULK_WORKER_COUNT }, runWorker))
    return { failedCount: totalCount - completedCount }
  }

  async #listMissingMedia() {
    const missingMedia = []
    for (const media of await this.transferRepository.listAccountMedia()) {
      if (!(await this.mediaLibrary.findLocalUri(media, 'full'))) missingMedia.push(media)
    }
    return missingMedia
  }

  #getOrStartDownload(media, variant) {
    const key = getRemoteKey(media, variant)
    const runningDownload = this.#downloads.get(key)
    if (runningDownload && !runningDownload.controller.signal.aborted) return runningDownload

    const controller = new AbortController()
    const promise = this.#semaphore
      .runExclusive(() => this.#transferFile(media, variant, controller.signal))
      .finally(() => {
        if (this.#downloads.get(key)?.controller === controller) this.#downloads.delete(key)
      })
    this.#downloads.set(key, { promise, controller, callerCount: 0 })
    return this.#downloads.get(key)
  }

  async #transferFile(media, variant, signal) {
    const key = getRemoteKey(media, variant)
    if (!(await this.transferRepository.isAccountMedia(media.id))) return null
    if (!(await this.connectivity.isConnected())) throw new CloudError('unreachable', `Cannot download ${key} offline`)
    await this.authLoaded
    if (signal.aborted) throw new Error(`The download of ${key} was aborted`)

    const path = getMediaPath(media, variant)
    const temporaryUri = await this.mediaStore.download(key, { signal })
    try {
      await this.fileStorage.importFile(temporaryUri, path)
    } finally {
      await this.fileStorage.deleteTemporaryFile(temporaryUri)
    }
    // The item may have been deleted during the transfer.
    await this.mediaLibrary.deleteUnusedFiles([media])
    if (variant === 'full') await this.transferRepository.saveLocalUri(media)
    return this.mediaLibrary.findLocalUri(media, variant)
  }
}
