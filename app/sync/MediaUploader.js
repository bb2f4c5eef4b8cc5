import { CloudError } from '../domain/cloudError'
import { getRemoteKey } from '../domain/mediaPaths'

/** Uploads the due media items one at a time. */
export class MediaUploader {
  constructor({ cloud, connectivity, mediaLibrary, transferRepository, signal }) {
    this.mediaStore = cloud.mediaStore
    this.connectivity = connectivity
    this.mediaLibrary = mediaLibrary
    this.transferRepository = transferRepository
    this.signal = signal
  }

  /** A refused or unreadable file is postponed alone. An unreachable server postpones every due file, and rejects. */
  async uploadMedia(onProgress) {
    const totalCount = await this.transferRepository.countDueUploads()
    for (let completedCount = 0; completedCount < totalCount; completedCount++) {
      if (totalCount > 1) onProgress({ phase: 'upload', completedCount, totalCount })
      const media = await this.transferRepository.startNextUpload()
      if (!media) return
      try {
        await this.transferRepository.completeUpload(media.id, await this.#uploadFiles(media))
      } catch (error) {
        await this.#handleFailure(media, error, { shouldRestartCount: completedCount > 0 })
      }
    }
  }

  /** Resolves to the item's new `uploadState`, which is `none` if this device does not have the full file. */
  async #uploadFiles(media) {
    const fullUri = await this.mediaLibrary.findLocalUri(media, 'full')
    // A file that no thumbnail can be made from is still worth uploading.
    const thumbnailUri = await this.mediaLibrary.findLocalUri(media, 'thumbnail').catch(() => null)
    if (thumbnailUri) await this.#uploadFile(thumbnailUri, getRemoteKey(media, 'thumbnail'))
    if (fullUri) await this.#uploadFile(fullUri, getRemoteKey(media, 'full'))
    return fullUri ? 'uploaded' : 'none'
  }

  async #uploadFile(uri, key) {
    // MediaStore uses the current user's token, and after a sign-out that can be another account's.
    if (this.signal.aborted) throw new Error(`The upload of ${key} was aborted`)
    await this.mediaStore.upload(uri, key, { signal: this.signal })
  }

  async #handleFailure(media, error, { shouldRestartCount }) {
    const concernsOneFile = !(error instanceof CloudError) || error.code === 'refused'
    // Deleting an item removes its file, which fails the transfer as a lost connection does.
    if (concernsOneFile || !(await this.transferRepository.isAccountMedia(media.id))) {
      await this.transferRepository.postponeUpload(media.id)
      return
    }
    await this.transferRepository.requeueInterruptedUploads()
    if (await this.connectivity.isConnected()) await this.transferRepository.postponeDueUploads({ shouldRestartCount })
    throw error
  }
}
