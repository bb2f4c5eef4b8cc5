import { getMediaPath } from '../../app/domain/mediaPaths'
import {
  addSampleJournal,
  createBackupFile,
  editArchiveJson,
  readJournal,
  restoreBackupFile,
} from '../support/backupHelpers'
import { addDish, createMediaItem, editDish, listDishNames } from '../support/builders'
import { readMediaContent } from '../support/deviceFiles'
import { addReminder } from '../support/reminderHelpers'
import { createTestDevice } from '../support/testDevice'

let device, clock, curry, backupFile

beforeEach(async () => {
  device = await createTestDevice()
  clock = device.services.clock
  ;[curry] = await addSampleJournal(device)
  backupFile = await createBackupFile(device)
  await clock.advanceTime(1_000)
})

/** Resolves to a backup of the same journal from another phone, on which `editJournal` ran later. */
async function createNewerBackupFile(editJournal) {
  await clock.advanceTime(1_000)
  const otherDevice = await createTestDevice({ clock })
  await restoreBackupFile(otherDevice, backupFile, 'replace')
  await editJournal(otherDevice)
  return createBackupFile(otherDevice)
}

test('adds the dishes of the backup to those on the phone', async () => {
  const otherDevice = await createTestDevice()
  await addDish(otherDevice, { name: 'Soup', cookedOn: '2026-01-01' })

  const { summary } = await restoreBackupFile(otherDevice, backupFile, 'merge')

  expect(summary).toMatchObject({ addedCount: 3, updatedCount: 0, unchangedCount: 0, removedCount: 0 })
  expect(await listDishNames(otherDevice)).toEqual(['Curry', '鶏の照り焼き', 'Toast', 'Soup'])
})

test('duplicates nothing when the same backup is merged twice', async () => {
  const otherDevice = await createTestDevice()
  await addDish(otherDevice, { tagNames: ['weeknight', 'SPICY'] })
  await restoreBackupFile(otherDevice, backupFile, 'merge')
  const expectedJournal = await readJournal(otherDevice)

  const { summary } = await restoreBackupFile(otherDevice, backupFile, 'merge')

  expect(summary).toMatchObject({ addedCount: 0, updatedCount: 0, unchangedCount: 3 })
  expect(await readJournal(otherDevice)).toEqual(expectedJournal)
})

test('joins tags of the same name', async () => {
  const otherDevice = await createTestDevice()
  await addDish(otherDevice, { tagNames: ['weeknight'] })

  await restoreBackupFile(otherDevice, backupFile, 'merge')

  expect((await otherDevice.tagRepository.listTags()).map(tag => tag.dishCount)).toEqual([3, 1, 1])
})

test('gives a newer dish on the phone none of the children that were removed from it', async () => {
  const editedDish = await editDish(device, curry.id, { name: 'Plain curry', tagNames: [], linkUrls: [], media: [] })

  await restoreBackupFile(device, backupFile, 'merge')

  expect(await device.dishRepository.getDish(curry.id)).toEqual(editedDish)
  expect(readMediaContent(device, curry.media[0])).toBeNull()
})

test('adds the children that the phone lacks to the same version of a dish', async () => {
  const otherDevice = await createTestDevice()
  const removeChildren = data => Object.assign(data, { dishTags: [], dishLinks: [], media: [] })
  await restoreBackupFile(otherDevice, await editArchiveJson(backupFile, 'data.json', removeChildren), 'merge')

  const { summary } = await restoreBackupFile(otherDevice, backupFile, 'merge')

  expect(summary).toMatchObject({ updatedCount: 2, unchangedCount: 1 })
  expect(await readJournal(otherDevice)).toEqual(await readJournal(device))
})

test('takes the fields, tags and links of a dish that is newer in the backup', async () => {
  const newerFile = await createNewerBackupFile(otherDevice =>
    editDish(otherDevice, curry.id, { name: 'Green curry', tagNames: ['Thai'], linkUrls: [] }),
  )

  const { summary } = await restoreBackupFile(device, newerFile, 'merge')

  expect(summary).toMatchObject({ updatedCount: 1, unchangedCount: 2 })
  expect(await device.dishRepository.getDish(curry.id)).toMatchObject({
    name: 'Green curry',
    tags: [{ name: 'Thai' }],
    links: [],
  })
})

test('keeps a photo that only the older version on the phone has, after the others', async () => {
  const localPhoto = await createMediaItem(device)
  await editDish(device, curry.id, { media: [localPhoto, ...curry.media] })
  const newerFile = await createNewerBackupFile(otherDevice => editDish(otherDevice, curry.id, { rating: 1 }))

  await restoreBackupFile(device, newerFile, 'merge')

  const { media } = await device.dishRepository.getDish(curry.id)
  expect(media.map(item => item.id)).toEqual([...curry.media, localPhoto].map(item => item.id))
})

test('skips and counts a dish that was deleted after the backup', async () => {
  await device.dishRepository.deleteDish(curry.id)

  const { summary } = await restoreBackupFile(device, backupFile, 'merge')

  expect(summary).toMatchObject({ addedCount: 0, deletedCount: 1 })
  expect(await listDishNames(device)).not.toContain('Curry')
})

test('restores a skipped dish on request, with its files and a tag that was deleted too', async () => {
  await device.dishRepository.deleteDish(curry.id)
  await device.tagRepository.deleteTag(curry.tags[1].id)
  await restoreBackupFile(device, backupFile, 'merge')

  await device.backupStore.restoreFlow.restoreBackup('undelete')

  expect(await device.dishRepository.getDish(curry.id)).toMatchObject({ name: 'Curry', tags: curry.tags })
  expect(readMediaContent(device, curry.media[0])).toBe(`content of ${curry.media[0].id}`)
})

test.each([
  ['rename', tagId => device.tagRepository.renameTag(tagId, 'Hot')],
  ['merge', tagId => device.tagRepository.renameTag(tagId, '和食')],
  ['deletion', tagId => device.tagRepository.deleteTag(tagId)],
])('keeps a later tag %s', async (_, changeTag) => {
  await changeTag(curry.tags[1].id)
  const expectedJournal = await readJournal(device)

  await restoreBackupFile(device, backupFile, 'merge')

  expect(await readJournal(device)).toEqual(expectedJournal)
})

test('takes the newer version of a reminder, whichever backup is merged last', async () => {
  const newerFile = await createNewerBackupFile(otherDevice =>
    addReminder(otherDevice, { id: 'reminder-1', time: '08:00' }),
  )

  await restoreBackupFile(device, newerFile, 'merge')
  await restoreBackupFile(device, backupFile, 'merge')

  expect((await readJournal(device)).reminders).toMatchObject([{ time: '08:00' }])
})

test.each([
  ['missing', (fileStorage, path) => fileStorage.deleteFile(path)],
  ['truncated', (fileStorage, path) => fileStorage.importFile(fileStorage.createTemporaryFile(''), path)],
])('recovers a %s file of a dish that is newer on the phone', async (_, damageFile) => {
  const [photo] = curry.media
  await editDish(device, curry.id, { rating: 1 })
  await damageFile(device.services.fileStorage, getMediaPath(photo, 'full'))

  const { summary } = await restoreBackupFile(device, backupFile, 'merge')

  expect(summary.recoveredFileCount).toBe(1)
  expect(readMediaContent(device, photo)).toBe(`content of ${photo.id}`)
})

test('keeps the language of the phone', async () => {
  await device.settingsStore.setLanguageSetting('ja')

  await restoreBackupFile(device, backupFile, 'merge')

  expect(device.settingsStore.languageSetting).toBe('ja')
})
