import { getMediaFileName, getMediaPath } from '../domain/mediaPaths'
import { assertFreeSpace } from './limits'
import { planRestore } from './restorePlan'

export const STAGING_DIRECTORY = 'restore'

/** Rows, indexes and search text take about twice the size of data.json, in the write-ahead log and in the database. */
const DATABASE_BYTES_PER_JSON_BYTE = 4
/** The part of the progress that extraction takes. Moving the files into the media directory takes the rest. */
const EXTRACTION_FRACTION = 0.95

function getStagingPath(media) {
  return `${STAGING_DIRECTORY}/${getMediaFileName(media)}`
}

export class BackupRestorer {
  constructor({ backupReader, backupRepository, database, mediaLibrary, fileStorage }) {
    this.backupReader = backupReader
    this.backupRepository = backupRepository
    this.database = database
    this.mediaLibrary = mediaLibrary
    this.fileStorage = fileStorage
  }

  /**
   * Restores all of `backup` or nothing. Files are in place before the one transaction that writes the rows, so a kill
   * leaves at most files that no row refers to. `signal` has no effect once `onCommit` has been called.
   * @param {import('./BackupReader').Backup} backup
   * @param {import('./restorePlan').RestoreMode} mode
   * @returns {Promise<import('./restorePlan').RestoreSummary>}
   */
  async restoreBackup(backup, mode, options) {
    const deletedMediaIds = new Set()
    const unsubscribe = this.database.subscribe(change =>
      change.deletedMedia.forEach(({ id }) => deletedMediaIds.add(id)),
    )
    this.mediaLibrary.protectFiles(backup.records.media.map(media => media.id))
    try {
      return await this.#extractAndCommit(backup, mode, { ...options, deletedMediaIds })
    } finally {
      unsubscribe()
    }
  }

  async #extractAndCommit(backup, mode, { onProgress, onCommit, signal, deletedMediaIds }) {
    const { records } = backup
    const { availableMediaIds, mediaToExtract } = await this.#compareFiles(backup)
    const mediaBytes = mediaToExtract.reduce((sum, media) => sum + backup.mediaEntries.get(media.id).size, 0)
    await assertFreeSpace(this.fileStorage, mediaBytes + backup.dataBytes * DATABASE_BYTES_PER_JSON_BYTE)

    const extractedMediaIds = new Set(mediaToExtract.map(media => media.id))
    const createPlan = journal => {
      // A pull or an edit during the extraction deletes files. A retry extracts them.
      const lostMediaId = [...deletedMediaIds].find(id => availableMediaIds.has(id))
      if (lostMediaId) throw new Error(`The file of media ${lostMediaId} was deleted during the restore`)
      return planRestore({ ...journal, mode, records, availableMediaIds, extractedMediaIds })
    }
    try {
      await this.#extractMedia(backup, mediaToExtract, { onProgress, signal })
      if (signal.aborted) throw new Error('The restore was aborted before its commit')
      onCommit()
      return await this.backupRepository.commitRestore(
        records.dishes.map(dish => dish.id),
        createPlan,
      )
    } finally {
      // A failed clean-up must not change the outcome. The next launch repeats it.
      await Promise.allSettled([
        this.fileStorage.deleteDirectory(STAGING_DIRECTORY),
        this.mediaLibrary.deleteUnusedFiles(mediaToExtract),
      ])
    }
  }

  /** The file of a media id never changes, so the device's copy is kept unless it is missing or truncated. */
  async #compareFiles({ records, mediaEntries }) {
    const availableMediaIds = new Set()
    const mediaToExtract = []
    for (const media of records.media) {
      const entry = mediaEntries.get(media.id)
      const storedSize = await this.fileStorage.getFileSize(getMediaPath(media, 'full'))
      if (entry || storedSize !== null) availableMediaIds.add(media.id)
      if (entry && (storedSize === null || storedSize < entry.size)) mediaToExtract.push(media)
    }
    return { availableMediaIds, mediaToExtract }
  }

  async #extractMedia(backup, mediaItems, { onProgress, signal }) {
    const paths = new Map(mediaItems.map(media => [backup.mediaEntries.get(media.id).name, getStagingPath(media)]))
    await this.backupReader.extractFiles(backup, paths, {
      onProgress: fraction => onProgress(fraction * EXTRACTION_FRACTION),
      signal,
    })
    for (const [index, media] of mediaItems.entries()) {
      if (signal.aborted) return
      await this.fileStorage.moveFile(getStagingPath(media), getMediaPath(media, 'full'))
      onProgress(EXTRACTION_FRACTION + ((1 - EXTRACTION_FRACTION) * index) / mediaItems.length)
    }
  }
}
