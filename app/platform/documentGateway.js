import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { deleteTemporaryFile } from './temporaryFiles'

// The codes of iOS and Android.
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']

/**
 * An Android document cannot be read in place: expo-file-system 57 keeps no reference to a `FileHandle`'s
 * ParcelFileDescriptor, so the garbage collector closes it mid-read, and a cloud provider's stream cannot seek.
 */
async function copyToCache(contentUri) {
  const file = new File(Paths.cache, 'picked-document')
  try {
    await new File(contentUri).copy(file, { overwrite: true })
    return file.uri
  } catch (error) {
    await deleteTemporaryFile(file.uri)
    throw error
  }
}

/** On Android, the URI of a document cannot be derived from its directory and name. */
async function deleteDirectoryEntry(directory, name) {
  const entry = directory.list().find(candidate => candidate.name === name)
  entry?.delete()
}

async function copyToDirectory(file, directory) {
  try {
    await file.copy(directory, { overwrite: true })
  } catch (error) {
    // A truncated copy could be mistaken for a complete one. A failed clean-up must not hide `error`.
    await Promise.allSettled([deleteDirectoryEntry(directory, file.name)])
    throw error
  }
}

/** @type {import('../services/deviceServices').DocumentGateway} */
export const documentGateway = {
  async pickFile() {
    // Providers disagree on the media type of a zip file. `copyToCacheDirectory` would block Android's main thread,
    // and on iOS it would duplicate the copy that the system has already made.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })
    if (canceled) return null
    const [{ uri }] = assets
    return { uri: uri.startsWith('content://') ? await copyToCache(uri) : uri }
  },

  shareFile: uri => shareAsync(uri),

  async saveToDirectory(uri) {
    try {
      await copyToDirectory(new File(uri), await Directory.pickDirectoryAsync())
      return true
    } catch (error) {
      if (CANCELLATION_CODES.includes(error.code)) return false
      throw error
    }
  },
}
