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

function importPictures(services, workerPool, dishKey, { daysAgo, pictureCount = 1 }) {
  const size = daysAgo < RECENT_DAY_COUNT ? RECENT_PICTURE_SIZE : OLDER_PICTURE_SIZE
  const imports = Array.from({ length: pictureCount }, async (_, pictureIndex) => {
    const blob = await workerPool.drawPicture({ dishKey, seed: daysAgo, pictureIndex, size })
    const asset = { uri: URL.createObjectURL(blob), kind: 'photo', bytes: blob.size, durationSec: null, takenOn: null }
    return importPickedAsset(services, asset, { id: services.generateId() })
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

/**
 * Saves the sample journal in the system language, with dates relative to today. Pictures and dishes take the same path
 * as those from the editor.
 */
export async function seedSampleJournal(services) {
  const database = new Database(services.openSqlConnection)
  const workerPool = new PictureWorkerPool()
  try {
    const dishInputs = buildDishInputs(services, workerPool)
    await database.open()
    // All saves join one transaction, so a reload leaves no partial journal.
    await database.write(async session => {
      const openTransaction = { write: callback => callback(session) }
      const dishRepository = new DishRepository({ ...services, database: openTransaction })
      for (const dishInput of dishInputs) await dishRepository.saveDish(await dishInput)
    })
  } finally {
    workerPool.terminateWorkers()
    await database.close()
  }
}
