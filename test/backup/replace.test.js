import { getMediaPath } from '../../app/domain/mediaPaths'
import { addSampleJournal, createBackupFile, readJournal, restoreBackupFile } from '../support/backupHelpers'
import { addDish, createMediaItem, editDish, listDishNames } from '../support/builders'
import { listDeviceFiles, readMediaContent } from '../support/deviceFiles'
import { saveSession } from '../support/editorHelpers'
import { addReminder } from '../support/reminderHelpers'
import { createTestDevice } from '../support/testDevice'

let device, curry, backupFile

beforeEach(async () => {
  device = await createTestDevice()
  ;[curry] = await addSampleJournal(device)
  backupFile = await createBackupFile(device)
  await device.services.clock.advanceTime(1_000)
})

async function createBackupFileWithout(media) {
  const otherDevice = await createTestDevice()
  await restoreBackupFile(otherDevice, backupFile, 'replace')
  await otherDevice.services.fileStorage.deleteFile(getMediaPath(media, 'full'))
  return createBackupFile(otherDevice)
}

test('undoes every change since the backup', async () => {
  const expectedJournal = await readJournal(device)
  await addDish(device, { name: 'Soup', tagNames: ['Winter'] })
  await editDish(device, curry.id, { name: 'Plain curry', linkUrls: ['https://example.com'], media: [] })
  await device.tagRepository.renameTag(curry.tags[1].id, 'Weeknight')
  await addReminder(device, { time: '08:00' })

  const { summary } = await restoreBackupFile(device, backupFile, 'replace')

  expect(summary).toMatchObject({ addedCount: 0, updatedCount: 1, unchangedCount: 2, removedCount: 1 })
  expect(await readJournal(device)).toEqual(expectedJournal)
})

test('leaves no file of a removed dish, no staging file and no copy of the archive', async () => {
  const expectedFiles = listDeviceFiles(device)
  await addDish(device, { media: [await createMediaItem(device)] })

  await restoreBackupFile(device, backupFile, 'replace')

  expect(listDeviceFiles(device)).toEqual(expectedFiles)
})

test('keeps the photo of a removed dish for the draft that edits it', async () => {
  const dish = await addDish(device, { name: 'Soup', media: [await createMediaItem(device, { content: 'soup' })] })
  const session = await device.editorStore.openSession({ dishId: dish.id })
  session.form.setValue('notes', 'Less salt')
  await session.autosave.writeDraft()

  await restoreBackupFile(device, backupFile, 'replace')

  const { media } = await saveSession(device, session)
  expect(readMediaContent(device, media[0])).toBe('soup')
})

test('keeps a file that the backup lacks and the phone still has', async () => {
  const [photo] = curry.media

  const { summary } = await restoreBackupFile(device, await createBackupFileWithout(photo), 'replace')

  expect(summary.missingFileCount).toBe(0)
  expect(readMediaContent(device, photo)).toBe(`content of ${photo.id}`)
})

test('counts a file that neither has, and restores the rest', async () => {
  const newDevice = await createTestDevice()

  const { summary } = await restoreBackupFile(newDevice, await createBackupFileWithout(curry.media[0]), 'replace')

  expect(summary).toMatchObject({ addedCount: 3, missingFileCount: 1 })
})

test('is undone by a merge of a backup made just before it', async () => {
  await addDish(device, { name: 'Soup', cookedOn: '2026-01-01' })
  await editDish(device, curry.id, { name: 'Green curry' })
  const laterFile = await createBackupFile(device)
  await restoreBackupFile(device, backupFile, 'replace')

  await restoreBackupFile(device, laterFile, 'merge')

  expect(await listDishNames(device)).toEqual(['Green curry', '鶏の照り焼き', 'Toast', 'Soup'])
})

test('schedules the notifications of the restored reminders only', async () => {
  const otherDevice = await createTestDevice()
  await addReminder(otherDevice, { time: '08:00' })

  await restoreBackupFile(otherDevice, backupFile, 'replace')

  expect(otherDevice.services.notifier.scheduledRequests).toMatchObject([
    { weekday: 1, hour: 19 },
    { weekday: 3, hour: 19 },
  ])
})

test('restores the language', async () => {
  await device.settingsStore.setLanguageSetting('ja')
  const newDevice = await createTestDevice()

  await restoreBackupFile(newDevice, await createBackupFile(device), 'replace')

  expect(newDevice.settingsStore.language).toBe('ja')
})

test('gives a restored photo a thumbnail on demand', async () => {
  const newDevice = await createTestDevice()

  await restoreBackupFile(newDevice, backupFile, 'replace')

  expect(await newDevice.mediaLibrary.findLocalUri(curry.media[0], 'thumbnail')).not.toBeNull()
})
