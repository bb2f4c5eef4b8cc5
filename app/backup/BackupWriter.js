import { lightFormat } from 'date-fns/lightFormat'

import { getMediaFileName, getMediaPath } from '../domain/mediaPaths'
import { BackupSerializer } from './BackupSerializer'
import { ByteProgress } from './ByteProgress'
import { DATA_ENTRY_NAME, MANIFEST_ENTRY_NAME, MEDIA_ENTRY_PREFIX } from './format'
import { assertFreeSpace, assertWithinLimit, MAX_ENTRY_COUNT, MAX_JSON_BYTES } from './limits'
import { createZipWriter, readFromFile, writeToFile } from './zipFiles'

export const ARCHIVE_DIRECTORY = 'backups'
const JSON_ENTRY_COUNT = 2

/**
 * @typedef {{ path: string, size: number, exportedAt: number, dishIds: string[], missingFileCount: number }} Archive
 */

function addEntry(zipWriter, entryName, source, progress) {
  return zipWriter.add(entryName, source, { onprogress: progress.trackEntry(source.size) })
}

export class BackupWriter {
  constructor({ backupRepository, fileStorage, clock, appVersion }) {
    this.backupRepository = backupRepository
    this.fileStorage = fileStorage
    this.clock = clock
    this.appVersion = appVersion
  }

  /**
   * Writes the journal to a new file in `ARCHIVE_DIRECTORY`. After a failure or an abort there is no file.
   * @returns {Promise<Archive>}
   */
  async writeArchive({ language, onProgress, signal }) {
    const exportedAt = this.clock.now()
    const { serializer, dishIds, mediaItems } = await this.#readJournal()
    const manifestSource = serializer.createManifestSource({ exportedAt, appVersion: this.appVersion })
    const dataSource = serializer.createDataSource({ language })
    const mediaFiles = await this.#findMediaFiles(mediaItems)
    const totalBytes = mediaFiles.reduce((sum, file) => sum + file.size, manifestSource.size + dataSource.size)
    // A restore would refuse an archive over these limits.
    assertWithinLimit(`size of ${DATA_ENTRY_NAME}`, dataSource.size, MAX_JSON_BYTES)
    assertWithinLimit('entry count', mediaFiles.length + JSON_ENTRY_COUNT, MAX_ENTRY_COUNT)
    await assertFreeSpace(this.fileStorage, totalBytes)

    const path = `${ARCHIVE_DIRECTORY}/okawari-${lightFormat(exportedAt, 'yyyy-MM-dd-HHmmss')}.zip`
    const progress = new ByteProgress(totalBytes, onProgress)
    let writtenFileCount = 0
    try {
      await writeToFile(this.fileStorage, path, async writable => {
        const zipWriter = createZipWriter(writable, { lastModDate: new Date(exportedAt), signal })
        await addEntry(zipWriter, MANIFEST_ENTRY_NAME, manifestSource, progress)
        await addEntry(zipWriter, DATA_ENTRY_NAME, dataSource, progress)
        for (const { media } of mediaFiles) {
          if (await this.#addMediaFile(zipWriter, media, progress)) writtenFileCount += 1
        }
        await zipWriter.close()
      })
      return {
        path,
        size: await this.fileStorage.getFileSize(path),
        exportedAt,
        dishIds,
        missingFileCount: mediaItems.length - writtenFileCount,
      }
    } catch (error) {
      // A failed deletion must not hide `error`. The next launch repeats it.
      await Promise.allSettled([this.fileStorage.deleteFile(path)])
      throw error
    }
  }

  async #readJournal() {
    const serializer = new BackupSerializer()
    const dishIds = []
    const mediaItems = []
    await this.backupRepository.readLiveRows((entity, rows) => {
      serializer.addRows(entity, rows)
      if (entity === 'dishes') dishIds.push(...rows.map(dish => dish.id))
      if (entity === 'media') mediaItems.push(...rows.map(({ id, kind }) => ({ id, kind })))
    })
    return { serializer, dishIds, mediaItems }
  }

  async #findMediaFiles(mediaItems) {
    const files = []
    for (const media of mediaItems) {
      const size = await this.fileStorage.getFileSize(getMediaPath(media, 'full'))
      if (size !== null) files.push({ media, size })
    }
    return files
  }

  /** Resolves to `false` if an edit or a pull has deleted the file since `#findMediaFiles`. */
  async #addMediaFile(zipWriter, media, progress) {
    const path = getMediaPath(media, 'full')
    let isOpened = false
    try {
      await readFromFile(this.fileStorage, this.fileStorage.getUri(path), source => {
        isOpened = true
        return addEntry(zipWriter, `${MEDIA_ENTRY_PREFIX}${getMediaFileName(media)}`, source, progress)
      })
    } catch (error) {
      if (isOpened || (await this.fileStorage.getFileSize(path)) !== null) throw error
    }
    return isOpened
  }
}
