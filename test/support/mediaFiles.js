import { MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY } from '../../app/domain/mediaPaths'

/** Resolves to the storage path of every full file and thumbnail, sorted. */
export async function listStoredMediaFiles({ fileStorage }) {
  const paths = []
  for (const directory of [MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY]) {
    for (const fileName of await fileStorage.listFileNames(directory)) paths.push(`${directory}/${fileName}`)
  }
  return paths.sort()
}
