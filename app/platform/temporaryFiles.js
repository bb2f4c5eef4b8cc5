import { File, Paths } from 'expo-file-system'

// On iOS, /var is a symbolic link to /private/var, and native modules return either form.
const normalizeUri = uri => uri.replace('file:///private/', 'file:///')

function isTemporaryFile(file) {
  // On iOS, the video compressor and the document picker write to tmp/ and not to the cache.
  const directoryUris = [Paths.cache.uri, Paths.join(Paths.document, '../tmp/')]
  return directoryUris.some(directoryUri => normalizeUri(file.uri).startsWith(normalizeUri(directoryUri)))
}

/** Accepts a missing file, and ignores a `uri` outside the app's temporary directories. */
export async function deleteTemporaryFile(uri) {
  const file = new File(uri)
  if (isTemporaryFile(file) && file.exists) file.delete()
}
