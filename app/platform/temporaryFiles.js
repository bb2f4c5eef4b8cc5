import { Directory, File, Paths } from 'expo-file-system'

function isTemporaryUri(uri) {
  // On iOS the video compressor and the document picker write to tmp/, and /var is a symbolic link to /private/var.
  const temporaryDirectories = [Paths.cache, new Directory(Paths.document.parentDirectory, 'tmp')]
  const resolveLink = fileUri => fileUri.replace('file:///private/', 'file:///')
  return temporaryDirectories.some(directory => resolveLink(uri).startsWith(resolveLink(directory.uri)))
}

/** Accepts a missing file, and ignores a `uri` outside the app's temporary directories. */
export async function deleteTemporaryFile(uri) {
  if (!isTemporaryUri(uri)) return
  const file = new File(uri)
  if (file.exists) file.delete()
}
