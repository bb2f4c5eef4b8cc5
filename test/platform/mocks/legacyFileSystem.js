// The presets only stub expo-file-system/legacy. This mock connects it to their in-memory file system.
import { Directory, File, Paths } from 'expo-file-system'

export const getFreeDiskStorageAsync = jest.fn()

export async function getInfoAsync(uri) {
  const file = new File(uri)
  return file.exists ? { exists: true, size: file.size } : { exists: false }
}

export async function readDirectoryAsync(uri) {
  return new Directory(uri).list().map(entry => entry.name)
}

export async function deleteAsync(uri, { idempotent }) {
  const { exists, isDirectory } = Paths.info(uri)
  const entry = isDirectory ? new Directory(uri) : new File(uri)
  if (exists || !idempotent) entry.delete()
}
