import { storeRecords } from '../../app/database/recordWrites'
import {
  MAX_LINK_COUNT,
  MAX_MEDIA_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_NAME_LENGTH,
} from '../../app/domain/limits'
import { addSampleJournal, createBackupFile, readJournal, restoreBackupFile } from '../support/backupHelpers'
import { addDish, createLinkUrls, createPhotos, createTagNames } from '../support/builders'
import { createTestDevice } from '../support/testDevice'

let device

beforeEach(async () => {
  device = await createTestDevice()
})

/** Restores a backup of `device` on a new phone, and resolves to that phone's journal. */
async function readRestoredJournal() {
  const newDevice = await createTestDevice()
  await restoreBackupFile(newDevice, await createBackupFile(device), 'replace')
  return readJournal(newDevice)
}

test.each([
  ['a longest name with half an emoji', { name: '\ud83c'.padStart(MAX_NAME_LENGTH, 'a') }],
  ['a longest tag with half an emoji', { tagNames: ['\udf5a'.padEnd(MAX_TAG_NAME_LENGTH, 'a')] }],
  ['longest notes of emoji', { notes: '🍚'.repeat(MAX_NOTES_LENGTH / 2) }],
  ['text that reads as JSON', { name: '1e5', notes: '"}],"dishes":[{\\', tagNames: ['007', 'null'] }],
  ['control characters', { notes: 'a\0b\u2028c\uffff' }],
])('restores a dish with %s', async (_, fields) => {
  await addDish(device, fields)

  expect(await readRestoredJournal()).toEqual(await readJournal(device))
})

test('restores a dish that a sync has merged past its limits', async () => {
  await addDish(device, {
    tagNames: createTagNames(MAX_TAG_COUNT + 1),
    linkUrls: createLinkUrls(MAX_LINK_COUNT + 1),
    media: await createPhotos(device, MAX_MEDIA_COUNT + 1),
  })

  expect(await readRestoredJournal()).toEqual(await readJournal(device))
})

test('restores thousands of dishes with a long run of deleted ones among them', async () => {
  const dish = await addDish(device, { notes: '味噌'.repeat(100) })
  const getDeletedAt = index => (index > 900 && index < 2_100 ? dish.updatedAt : null)
  const dishes = Array.from({ length: 3_200 }, (_, index) => ({
    ...dish,
    id: `dish-${index}`,
    deletedAt: getDeletedAt(index),
  }))
  await device.database.write(session => storeRecords(session, { dishes }))

  expect(await readRestoredJournal()).toEqual(await readJournal(device))
})

test('leaves out the children whose dish or tag a pull has not delivered', async () => {
  await addSampleJournal(device)
  const expectedJournal = await readJournal(device)
  const [dishTag] = expectedJournal.dishTags
  await device.database.write(session =>
    storeRecords(session, {
      dishTags: [{ ...dishTag, id: `${dishTag.dishId}_absent-tag`, tagId: 'absent-tag' }],
      dishLinks: [{ ...expectedJournal.dishLinks[0], id: 'link-1', dishId: 'absent-dish' }],
      media: [{ ...expectedJournal.media[0], id: 'photo-1', dishId: 'absent-dish', uploadState: 'none' }],
    }),
  )

  expect(await readRestoredJournal()).toEqual(expectedJournal)
})
