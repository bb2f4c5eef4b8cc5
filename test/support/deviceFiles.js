import fs from 'node:fs'

import { getMediaPath, MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY } from '../../app/domain/mediaPaths'

/** Resolves to the storage path of every full file and thumbnail, sorted. */
export async function listStoredMediaFiles({ fileStorage }) {
  const paths = []
  for (const directory of [MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY]) {
    for (const fileName of await fileStorage.listFileNames(directory)) paths.push(`${directory}/${fileName}`)
  }
  return paths.sort()
}

/** Returns the path of every file in the device's storage and cache. */
export function listDeviceFiles(device) {
  const { storageDirectory, cacheDirectory } = device.services.fileStorage
  return [storageDirectory, cacheDirectory]
    .filter(directory => fs.existsSync(directory))
    .flatMap(directory => fs.readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(entry => `${entry.parentPath}/${entry.name}`)
    .sort()
}

/** Returns the content of a media item's full file, or `null`. */
export function readMediaContent(device, media) {
  const filePath = device.services.fileStorage.getAbsolutePath(getMediaPath(media, 'full'))
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'latin1') : null
}
