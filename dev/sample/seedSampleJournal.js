import { Database } from '../../app/database/Database'
import { DishRepository } from '../../app/database/DishRepository'
import { addCalendarDays, toCalendarDate } from '../../app/domain/calendarDate'
import { importPickedAsset } from '../../app/media/importPickedAsset'
import { SettingsStore } from '../../app/store/SettingsStore'
import { ENGLISH_TEXT } from './englishText'
import { SAMPLE_DISHES } from './entries'
import { JAPANESE_TEXT } from './japaneseText'
import { PictureWorkerPool } from './PictureWorkerPool'

const TEXT_BY_LANGUAGE = { en: ENGLISH_TEXT, ja: JAPANESE_TEXT }

// Drawing time grows with the pixel count, so only the entries at the top of the journal get large pictures.
const RECENT_DAY_COUNT = 10
const RECENT_PICTURE_SIZE = 720
const OLDER_PICTURE_SIZE = 440

const toProcessedFile = ({ blob, size }) => ({ uri: URL.createObjectURL(blob), width: size, height: size })

function importPicture({ fileStorage, generateId }, { full, thumbnail }) {
  // The worker has encoded both files, so the main thread does not decode and encode them again.
  const mediaProcessor = {
    compressPhoto: async () => toProcessedFile(full),
    createThumbnail: async () => toProcessedFile(thumbnail),
  }
  const asset = { uri: URL.createObjectURL(full.blob), kind: 'photo', bytes: full.blob.size, durationSec: null }
  return importPickedAsset({ fileStorage, mediaProcessor }, asset, { id: generateId() })
}

function importPictures(services, workerPool, dishKey, { daysAgo, pictureCount = 1 }) {
  const size = daysAgo < RECENT_DAY_COUNT ? RECENT_PICTURE_SIZE : OLDER_PICTURE_SIZE
  const imports = Array.from({ length: pictureCount }, async (_, pictureIndex) => {
    const picture = await workerPool.drawPicture({ dishKey, seed: daysAgo, pictureIndex, size })
    return importPicture(services, picture)
  })
  return Promise.all(imports)
}

/** Starts every picture's import, and returns one promise of a `DishInput` for each entry. */
function buildDishInputs(services, workerPool) {
  const text = TEXT_BY_LANGUAGE[new SettingsStore(services).language]
  const today = toCalendarDate(services.clock.now())
  return Object.entries(SAMPLE_DISHES).flatMap(([dishKey, { entries, linkUrls = [] }]) =>
    entries.map(async (entry, entryIndex) => ({
      id: services.generateId(),
      name: text.dishes[dishKey].name,
      cookedOn: addCalendarDays(today, -entry.daysAgo),
      rating: entry.rating,
      notes: text.dishes[dishKey].notes[entryIndex],
      tagNames: entry.tags.map(tagKey => text.tags[tagKey]),
      linkUrls,
      media: await importPictures(services, workerPool, dishKey, entry),
    })),
  )
}

/** Saves the sample journal in the system language, with dates relative to today. */
export async function seedSampleJournal(services) {
  const database = new Database(services.openSqlConnection)
  const workerPool = new PictureWorkerPool()
  try {
    const dishInputs = buildDishInputs(services, workerPool)
    await database.open()
    // A commit is slow in a browser, so all saves share one transaction.
    await database.write(async session => {
      const dishRepository = new DishRepository({ ...services, database: { write: callback => callback(session) } })
      for (const dishInput of dishInputs) await dishRepository.saveDish(await dishInput)
    })
  } finally {
    workerPool.terminateWorkers()
    await database.close()
  }
}
