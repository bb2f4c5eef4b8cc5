import { lightFormat } from 'date-fns/lightFormat'

import { getMediaFileName, getMediaPath } from '../domain/mediaPaths'
import { ByteProgress } from './ByteProgress'
import { DATA_ENTRY_NAME, MANIFEST_ENTRY_NAME, MEDIA_ENTRY_PREFIX, serializeBackup } from './format'
import { assertFreeSpace, assertWithinLimit, MAX_ENTRY_COUNT, MAX_JSON_BYTES } from './limits'
import { createZipWriter, readFromFile, Uint8ArrayReader, writeToFile } from './zipFiles'

export const ARCHIVE_DIRECTORY = 'backups'

/**
 * @typedef {{ path: string, size: number, exportedAt: number, dishIds: string[], missingFileCount: number }} Archive
 */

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
    const rows = await this.backupRepository.listLiveRows()
    const { manifestBytes, dataBytes } = serializeBackup(rows, { exportedAt, appVersion: this.appVersion, language })
    const mediaFiles = await this.#findMediaFiles(rows.media)
    const totalBytes = mediaFiles.reduce((sum, file) => sum + file.size, manifestBytes.length + dataBytes.length)
    // A restore would refuse an archive over these limits.
    assertWithinLimit(`size of ${DATA_ENTRY_NAME}`, dataBytes.length, MAX_JSON_BYTES)
    assertWithinLimit('entry count', mediaFiles.length + 2, MAX_ENTRY_COUNT)
    await assertFreeSpace(this.fileStorage, totalBytes)

    const path = `${ARCHIVE_DIRECTORY}/okawari-${lightFormat(exportedAt, 'yyyy-MM-dd-HHmmss')}.zip`
    const progress = new ByteProgress(totalBytes, onProgress)
    try {
      await writeToFile(this.fileStorage, path, async writable => {
        const zipWriter = createZipWriter(writable, { lastModDate: new Date(exportedAt), signal })
        await this.#addJson(zipWriter, MANIFEST_ENTRY_NAME, manifestBytes, progress)
        await this.#addJson(zipWriter, DATA_ENTRY_NAME, dataBytes, progress)
        for (const file of mediaFiles) await this.#addMediaFile(zipWriter, file, progress)
        await zipWriter.close()
      })
      return {
        path,
        size: await this.fileStorage.getFileSize(path),
        exportedAt,
        dishIds: rows.dishes.map(dish => dish.id),
        missingFileCount: rows.media.length - mediaFiles.length,
      }
    } catch (error) {
      await this.fileStorage.deleteFile(path)
      throw error
    }
  }

  async #findMediaFiles(mediaRows) {
    const files = []
    for (const media of mediaRows) {
      const size = await this.fileStorage.getFileSize(getMediaPath(media, 'full'))
      if (size !== null) files.push({ media, size })
    }
    return files
  }

  #addJson(zipWriter, entryName, bytes, progress) {
    const options = { onprogress: progress.trackEntry(bytes.length) }
    return zipWriter.add(entryName, new Uint8ArrayReader(bytes), options)
  }

  #addMediaFile(zipWriter, { media, size }, progress) {
    const options = { onprogress: progress.trackEntry(size) }
    return readFromFile(this.fileStorage, this.fileStorage.getUri(getMediaPath(media, 'full')), source =>
      zipWriter.add(`${MEDIA_ENTRY_PREFIX}${getMediaFileName(media)}`, source, options),
    )
  }
}
