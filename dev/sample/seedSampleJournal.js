import { Database } from '../../app/database/Database'
import { DishRepository } from '../../app/database/DishRepository'
import { addCalendarDays, toCalendarDate } from '../../app/domain/calendarDate'
import { getMediaPath } from '../../app/domain/mediaPaths'
import { SettingsStore } from '../../app/store/SettingsStore'
import { ENGLISH_TEXT } from './englishText'
import { SAMPLE_DISHES } from './entries'
import { JAPANESE_TEXT } from './japaneseText'
import { drawDishPicture } from './pictures/drawDishPicture'

const TEXT_BY_LANGUAGE = { en: ENGLISH_TEXT, ja: JAPANESE_TEXT }

function importPictures(services, dishKey, { daysAgo, pictureCount = 1 }) {
  const imports = Array.from({ length: pictureCount }, async (_, pictureIndex) => {
    const sourceUri = drawDishPicture({ dishKey, seed: daysAgo, pictureIndex })
    const { uri, width, height } = await services.mediaProcessor.compressPhoto(sourceUri)
    const media = { id: services.generateId(), kind: 'photo', width, height, durationSec: null }
    await services.fileStorage.importFile(uri, getMediaPath(media, 'full'))
    return { ...media, bytes: await services.fileStorage.getFileSize(getMediaPath(media, 'full')) }
  })
  return Promise.all(imports)
}

/** Saves the sample journal in the system language, with dates relative to today. */
export async function seedSampleJournal(services) {
  const text = TEXT_BY_LANGUAGE[new SettingsStore(services).language]
  const today = toCalendarDate(services.clock.now())
  const database = new Database(services.openSqlConnection)
  const dishRepository = new DishRepository({ database, ...services })

  await database.open()
  try {
    const saves = Object.entries(SAMPLE_DISHES).flatMap(([dishKey, { entries, linkUrls = [] }]) =>
      entries.map(async (entry, entryIndex) =>
        dishRepository.saveDish({
          id: services.generateId(),
          name: text.dishes[dishKey].name,
          cookedOn: addCalendarDays(today, -entry.daysAgo),
          rating: entry.rating,
          notes: text.dishes[dishKey].notes[entryIndex],
          tagNames: entry.tags.map(tagKey => text.tags[tagKey]),
          linkUrls,
          media: await importPictures(services, dishKey, entry),
        }),
      ),
    )
    await Promise.all(saves)
  } finally {
    await database.close()
  }
}
