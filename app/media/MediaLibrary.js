import { Mutex } from 'async-mutex'

import { MediaRepository } from '../database/MediaRepository'
import { splitIntoChunks } from '../domain/collections'
import { getMediaPath, MEDIA_DIRECTORY, MEDIA_VARIANTS, THUMBNAIL_DIRECTORY } from '../domain/mediaPaths'

/** The clean-up lists every media file, so it waits until the launch is over. */
export const CLEANUP_DELAY_MS = 10_000
const FILES_PER_QUERY = 500

/** The media files on this device. A file is in storage before its row commits, and until its deletion commits. */
export class MediaLibrary {
  #protectedMediaIds = new Set()
  // Decoding one image at a time bounds memory use while a list scrolls over missing thumbnails.
  #thumbnailMutex = new Mutex()
  #disposers = []

  constructor({ database, fileStorage, mediaProcessor, clock }) {
    this.database = database
    this.mediaRepository = new MediaRepository({ database })
    this.fileStorage = fileStorage
    this.mediaProcessor = mediaProcessor
    this.clock = clock
  }

  start() {
    this.#disposers = [
      this.database.subscribe(change => this.deleteUnusedFiles(change.deletedMedia)),
      // A failed clean-up only wastes space, and the next launch repeats it.
      this.clock.startTimer(() => Promise.allSettled([this.deleteOrphanedFiles()]), CLEANUP_DELAY_MS),
    ]
  }

  stop() {
    for (const dispose of this.#disposers) dispose()
  }

  /** Exempts files without a live row, such as a draft's, from this launch's clean-up. Call it before writing them. */
  protectFiles(mediaIds) {
    for (const mediaId of mediaIds) this.#protectedMediaIds.add(mediaId)
  }

  /** Resolves to the URI of one of `MEDIA_VARIANTS`, or to `null`. A missing thumbnail is made from the full file. */
  async findLocalUri(media, variant) {
    const path = getMediaPath(media, variant)
    const isStored =
      (await this.#hasFile(path)) ||
      (variant === 'thumbnail' && (await this.#thumbnailMutex.runExclusive(() => this.#ensureThumbnail(media))))
    return isStored ? this.fileStorage.getUri(path) : null
  }

  /** Deletes the files of those `mediaItems` that have no live row. */
  async deleteUnusedFiles(mediaItems) {
    for (const chunk of splitIntoChunks(mediaItems, FILES_PER_QUERY)) {
      const liveMediaIds = await this.mediaRepository.findLiveMediaIds(chunk.map(media => media.id))
      for (const media of chunk.filter(({ id }) => !liveMediaIds.has(id))) {
        for (const variant of MEDIA_VARIANTS) await this.fileStorage.deleteFile(getMediaPath(media, variant))
      }
    }
  }

  /** Deletes every unprotected file that has no live row. */
  async deleteOrphanedFiles() {
    const getMediaId = fileName => fileName.split('.')[0]
    for (const directory of [MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY]) {
      for (const fileNames of splitIntoChunks(await this.fileStorage.listFileNames(directory), FILES_PER_QUERY)) {
        const liveMediaIds = await this.mediaRepository.findLiveMediaIds(fileNames.map(getMediaId))
        for (const fileName of fileNames) {
          const mediaId = getMediaId(fileName)
          const isInUse = liveMediaIds.has(mediaId) || this.#protectedMediaIds.has(mediaId)
          if (!isInUse) await this.fileStorage.deleteFile(`${directory}/${fileName}`)
        }
      }
    }
  }

  async #hasFile(path) {
    return (await this.fileStorage.getFileSize(path)) !== null
  }

  /** Resolves to whether the thumbnail exists afterwards. */
  async #ensureThumbnail(media) {
    const thumbnailPath = getMediaPath(media, 'thumbnail')
    const fullPath = getMediaPath(media, 'full')
    if (await this.#hasFile(thumbnailPath)) return true
    if (!(await this.#hasFile(fullPath))) return false
    const thumbnail = await this.mediaProcessor.createThumbnail(this.fileStorage.getUri(fullPath), media.kind)
    await this.fileStorage.importFile(thumbnail.uri, thumbnailPath)
    return true
  }
}
