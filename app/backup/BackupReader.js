import { ByteProgress } from './ByteProgress'
import { DataParser } from './DataParser'
import { BackupFormatError, FileAccessError } from './errors'
import { DATA_ENTRY_NAME, MANIFEST_ENTRY_NAME, MEDIA_ENTRY_PREFIX, parseManifest } from './format'
import { assertWithinLimit, MAX_ENTRY_COUNT, MAX_JSON_BYTES, MAX_MEDIA_ENTRY_BYTES, MAX_TOTAL_BYTES } from './limits'
import { createZipReader, readFromFile, Uint8ArrayWriter, writeToFile } from './zipFiles'

const ZIP_SIGNATURE = 'PK'
const COMPRESSION_METHODS = { store: 0, deflate: 8 }

/**
 * A file whose records are valid. Its media entries have not been read yet.
 * @typedef {object} Backup
 * @property {string} uri
 * @property {number} exportedAt
 * @property {string} [language]
 * @property {Record<string, object[]>} records The live records by entity.
 * @property {Map<string, { name: string, size: number }>} mediaEntries By media id. A missing file has no entry.
 * @property {number} dataBytes The inflated size of data.json.
 * @property {number} fileBytes The inflated size of the entries that `extractFiles` reads.
 */

/** Some Windows tools separate directories with a backslash. */
function getEntryName(entry) {
  return entry.filename.replaceAll('\\', '/')
}

function hasBaseName(entryName, baseName) {
  return entryName.split('/').at(-1) === baseName
}

function isJsonEntry(entryName) {
  return hasBaseName(entryName, MANIFEST_ENTRY_NAME) || hasBaseName(entryName, DATA_ENTRY_NAME)
}

function assertSupportedEntry({ filename, encrypted, compressionMethod }) {
  if (encrypted) throw new BackupFormatError('encrypted', `${filename} is encrypted`)
  if (!Object.values(COMPRESSION_METHODS).includes(compressionMethod)) {
    throw new BackupFormatError('unsupportedCompression', `${filename} has compressionMethod ${compressionMethod}`)
  }
}

/** A zip.js entry takes several kilobytes, so only the JSON ones are kept. `files` has the name and size of the rest. */
async function listEntries(zipReader) {
  const jsonEntries = new Map()
  const files = []
  let entryCount = 0
  const onprogress = (_, totalCount) => {
    entryCount = totalCount
  }
  for await (const entry of zipReader.getEntriesGenerator({ onprogress })) {
    assertWithinLimit('entry count', entryCount, MAX_ENTRY_COUNT)
    assertSupportedEntry(entry)
    const name = getEntryName(entry)
    if (isJsonEntry(name)) jsonEntries.set(name, entry)
    else files.push({ name, size: entry.uncompressedSize })
  }
  return { jsonEntries, files }
}

/** Returns the prefix of the backup's entry names. An archive that was zipped again has an enclosing directory. */
function findRootPrefix(entryNames) {
  const [manifestName] = entryNames
    .filter(name => hasBaseName(name, MANIFEST_ENTRY_NAME))
    .sort((first, second) => first.length - second.length)
  if (!manifestName) throw new BackupFormatError('notBackup', `The archive has no ${MANIFEST_ENTRY_NAME}`)
  return manifestName.slice(0, -MANIFEST_ENTRY_NAME.length)
}

function getJsonEntry(jsonEntries, name) {
  const entry = jsonEntries.get(name)
  if (!entry) throw new BackupFormatError('damaged', `The archive has no ${name}`)
  // zip.js fails as soon as an entry inflates past its declared size.
  assertWithinLimit(`size of ${name}`, entry.uncompressedSize, MAX_JSON_BYTES)
  return entry
}

async function readData(entry, exportedAt, onProgress) {
  const dataParser = new DataParser()
  const onprogress = (processedBytes, inputBytes) => onProgress(processedBytes / inputBytes)
  await entry.getData(new WritableStream({ write: bytes => dataParser.writeBytes(bytes) }), { onprogress })
  return dataParser.finishParsing(exportedAt)
}

/** Matches by id, whatever the extension. An entry's name is never used as a path. */
function matchMediaEntries(mediaRecords, files, rootPrefix) {
  const filesByStem = new Map(files.map(file => [file.name.replace(/\.[^./]*$/, ''), file]))
  const pairs = mediaRecords.map(({ id }) => [id, filesByStem.get(`${rootPrefix}${MEDIA_ENTRY_PREFIX}${id}`)])
  return new Map(pairs.filter(([, file]) => file))
}

/** Each method rejects with a `BackupFormatError` if the file is at fault. */
export class BackupReader {
  constructor({ fileStorage }) {
    this.fileStorage = fileStorage
  }

  /** @returns {Promise<Backup>} */
  readBackup(uri, { onProgress, signal }) {
    return this.#readArchive(uri, signal, async zipReader => {
      const { jsonEntries, files } = await listEntries(zipReader)
      const rootPrefix = findRootPrefix([...jsonEntries.keys()])
      const manifestEntry = getJsonEntry(jsonEntries, rootPrefix + MANIFEST_ENTRY_NAME)
      const { exportedAt } = parseManifest(await manifestEntry.getData(new Uint8ArrayWriter()))
      const fileBytes = files.reduce((sum, file) => sum + file.size, 0)
      for (const { name, size } of files) assertWithinLimit(`size of ${name}`, size, MAX_MEDIA_ENTRY_BYTES)
      assertWithinLimit('inflated size', fileBytes, MAX_TOTAL_BYTES)

      const dataEntry = getJsonEntry(jsonEntries, rootPrefix + DATA_ENTRY_NAME)
      const { records, language } = await readData(dataEntry, exportedAt, onProgress)
      const mediaEntries = matchMediaEntries(records.media, files, rootPrefix)
      return { uri, exportedAt, language, records, mediaEntries, dataBytes: dataEntry.uncompressedSize, fileBytes }
    })
  }

  /**
   * Writes the entries named in `pathsByEntryName` to their paths. The others are read and discarded, so that damage is
   * found wherever it is: an entry with a damaged name would otherwise pass for a missing file.
   */
  extractFiles(backup, pathsByEntryName, { onProgress, signal }) {
    const progress = new ByteProgress(backup.fileBytes, onProgress)
    return this.#readArchive(backup.uri, signal, async zipReader => {
      for await (const entry of zipReader.getEntriesGenerator()) {
        const name = getEntryName(entry)
        if (isJsonEntry(name)) continue
        const onprogress = progress.trackEntry(entry.uncompressedSize)
        const copyEntry = writable => entry.getData(writable, { onprogress })
        const path = pathsByEntryName.get(name)
        await (path ? writeToFile(this.fileStorage, path, copyEntry) : copyEntry(new WritableStream()))
      }
    })
  }

  #readArchive(uri, signal, callback) {
    return readFromFile(this.fileStorage, uri, async source => {
      const signature = String.fromCharCode(...(await source.readUint8Array(0, ZIP_SIGNATURE.length)))
      if (signature !== ZIP_SIGNATURE) throw new BackupFormatError('notBackup', 'The file is not a zip archive')
      try {
        return await callback(createZipReader(source, signal))
      } catch (error) {
        if (signal.aborted || error instanceof BackupFormatError || error instanceof FileAccessError) throw error
        throw new BackupFormatError('damaged', `Invalid zip archive: ${error.message}`, { cause: error })
      }
    })
  }
}
