// The jest-expo presets mock expo-file-system with an in-memory file system.
import { randomUUID } from 'node:crypto'

import { File, Paths } from 'expo-file-system'

export function writeFile(uri, content) {
  const file = new File(uri)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  return file.uri
}

export function writeCacheFile(content) {
  return writeFile(Paths.join(Paths.cache, randomUUID()), content)
}

/** The mocked codecs store a photo or a video as the JSON of its properties. */
export function writeMediaFile(properties) {
  return writeCacheFile(JSON.stringify(properties))
}

export function readMediaFile(uri) {
  return JSON.parse(new File(uri).textSync())
}

export function listCacheUris() {
  return Paths.cache.list().map(entry => entry.uri)
}

export function deleteAllFiles() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete()
}
