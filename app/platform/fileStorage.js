import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { deleteAsync, getFreeDiskStorageAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy'

import { deleteTemporaryFile } from './temporaryFiles'

const MAX_BLOCKING_MS = 50

export function getStorageDirectory() {
  return new Directory(Paths.document, 'journal')
}

function getUri(path) {
  return Paths.join(getStorageDirectory(), path)
}

async function moveIntoStorage(sourceUri, path) {
  const source = new File(sourceUri)
  // `move` deletes the destination before it reads the source.
  if (!source.exists) throw new Error(`sourceUri does not exist: ${sourceUri}`)
  const destination = new File(getUri(path))
  destination.parentDirectory.create({ intermediates: true, idempotent: true })
  await source.move(destination, { overwrite: true })
}

/** A `FileHandle` is synchronous. The returned function lets touches and rendering run every `MAX_BLOCKING_MS`. */
function createPeriodicYield() {
  let lastYieldTime = performance.now()
  return async () => {
    if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) return
    await new Promise(resolve => setTimeout(resolve, 0))
    lastYieldTime = performance.now()
  }
}

/** @type {import('../services/deviceServices').FileStorage} */
export const fileStorage = {
  getUri,
  importFile: moveIntoStorage,
  moveFile: (sourcePath, destinationPath) => moveIntoStorage(getUri(sourcePath), destinationPath),
  deleteTemporaryFile,
  // On iOS, `Paths.availableDiskSpace` leaves out the gigabytes of caches that the system purges on demand.
  getFreeBytes: getFreeDiskStorageAsync,

  // The next four use the legacy API, which works on a native thread. `size`, `delete` and `list` of the current API are
  // synchronous, and would block the JavaScript thread for a journal with thousands of files.
  async getFileSize(path) {
    const { exists, size } = await getInfoAsync(getUri(path))
    return exists ? size : null
  },

  deleteFile: path => deleteAsync(getUri(path), { idempotent: true }),
  deleteDirectory: path => deleteAsync(getUri(path), { idempotent: true }),

  async listFileNames(path) {
    const directory = new Directory(getUri(path))
    return directory.exists ? readDirectoryAsync(directory.uri) : []
  },

  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly)
    const yieldPeriodically = createPeriodicYield()
    return {
      size: handle.size,
      async read(offset, length) {
        handle.offset = offset
        const bytes = handle.readBytes(length)
        await yieldPeriodically()
        return bytes
      },
      close: async () => handle.close(),
    }
  },

  async openWriter(path) {
    const file = new File(getUri(path))
    file.create({ intermediates: true, overwrite: true })
    const handle = file.open(FileMode.WriteOnly)
    const yieldPeriodically = createPeriodicYield()
    return {
      async write(bytes) {
        handle.writeBytes(bytes)
        await yieldPeriodically()
      },
      close: async () => handle.close(),
    }
  },
}
