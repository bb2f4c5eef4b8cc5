import { autorun, when } from 'mobx'

import { ARCHIVE_DIRECTORY } from '../../app/backup/BackupWriter'
import { getMediaPath } from '../../app/domain/mediaPaths'
import { addSampleJournal, createBackupFile, restoreBackupFile, unzipEntries } from '../support/backupHelpers'
import { registerCleanup } from '../support/cleanup'
import { readMediaContent } from '../support/deviceFiles'
import { createTestDevice, restartDevice } from '../support/testDevice'

let device, flow, curry, fileStorage

beforeEach(async () => {
  device = await createTestDevice()
  flow = device.backupStore.createFlow
  fileStorage = device.services.fileStorage
  ;[curry] = await addSampleJournal(device)
})

const listArchives = () => fileStorage.listFileNames(ARCHIVE_DIRECTORY)

async function getLastBackupAt() {
  await device.backupStore.stateQuery.reload()
  return device.backupStore.lastBackupAt
}

describe('the archive, as read by jszip', () => {
  test('has a manifest with the format, date, version and counts', async () => {
    const entries = await unzipEntries(await createBackupFile(device))

    expect(JSON.parse(entries['manifest.json'])).toEqual({
      format: 1,
      exportedAt: new Date(device.services.clock.now()).toISOString(),
      appVersion: '1.0.0',
      counts: { dishes: 3, dishLinks: 1, media: 3, tags: 3, dishTags: 4, reminders: 1, settings: 1 },
    })
  })

  test('has records with ISO datetimes and without device fields', async () => {
    const entries = await unzipEntries(await createBackupFile(device))

    const datetime = new Date(curry.updatedAt).toISOString()
    expect(JSON.parse(entries['data.json']).dishes).toContainEqual({
      id: curry.id,
      name: 'Curry',
      cookedOn: '2027-01-08',
      rating: 5,
      notes: 'Next time: less salt.',
      createdAt: datetime,
      updatedAt: datetime,
      deletedAt: null,
    })
  })

  test('has each media file under its id', async () => {
    const [photo, video] = curry.media

    const entries = await unzipEntries(await createBackupFile(device))

    expect(String(entries[`media/${photo.id}.jpg`])).toBe(readMediaContent(device, photo))
    expect(String(entries[`media/${video.id}.mp4`])).toBe(readMediaContent(device, video))
  })

  test('has nothing of a deleted dish', async () => {
    await device.dishRepository.deleteDish(curry.id)

    const entries = await unzipEntries(await createBackupFile(device))

    expect(String(entries['data.json'])).not.toMatch(new RegExp(`${curry.id}|Curry|less salt|example.jp`))
  })
})

test('counts a missing media file and backs up the rest', async () => {
  await fileStorage.deleteFile(getMediaPath(curry.media[0], 'full'))

  await flow.createBackup()

  expect(flow.step).toMatchObject({ name: 'ready', dishCount: 3, missingFileCount: 1 })
})

describe('a file that is deleted during the backup', () => {
  beforeEach(async () => {
    const openReader = fileStorage.openReader.bind(fileStorage)
    jest.spyOn(fileStorage, 'openReader').mockImplementationOnce(async uri => {
      await device.dishRepository.deleteDish(curry.id)
      return openReader(uri)
    })
    await flow.createBackup()
    await flow.saveArchive()
  })

  test('is counted as missing', () => {
    expect(flow.step).toMatchObject({ name: 'ready', missingFileCount: 2 })
  })

  test('does not prevent a restore of the rest', async () => {
    const [{ content }] = device.services.documentGateway.savedFiles

    const { summary } = await restoreBackupFile(await createTestDevice(), content, 'replace')

    expect(summary).toMatchObject({ addedCount: 3, missingFileCount: 2 })
  })
})

test('fails when a file exists and cannot be opened', async () => {
  jest.spyOn(fileStorage, 'openReader').mockRejectedValueOnce(new Error('EMFILE'))

  await flow.createBackup()

  expect(flow.step).toEqual({ name: 'failed', cause: 'unknown' })
})

test('reports progress that rises from 0 to 1', async () => {
  const fractions = []
  registerCleanup(autorun(() => flow.step?.name === 'running' && fractions.push(flow.step.fraction)))

  await flow.createBackup()

  expect(fractions).toEqual([0, ...fractions.slice(1, -1).sort(), 1])
})

test('refuses before writing when there is too little free space', async () => {
  fileStorage.getFreeBytes = async () => 1_000

  await flow.createBackup()

  expect(flow.step).toMatchObject({ name: 'failed', cause: 'insufficientSpace' })
  expect(await listArchives()).toEqual([])
})

test.each([1, 4, 9])('offers no file when write number %i fails', async failingWriteNumber => {
  const openWriter = fileStorage.openWriter.bind(fileStorage)
  let writeCount = 0
  fileStorage.openWriter = async path => {
    const writer = await openWriter(path)
    const write = bytes =>
      ++writeCount === failingWriteNumber ? Promise.reject(new Error('ENOSPC')) : writer.write(bytes)
    return { ...writer, write }
  }

  await flow.createBackup()

  expect(flow.step).toEqual({ name: 'failed', cause: 'storageFull' })
  expect(await listArchives()).toEqual([])
})

test('offers no file when the user cancels midway', async () => {
  when(() => flow.step?.fraction > 0, flow.cancelTask)

  await flow.createBackup()

  expect(flow.step).toBeNull()
  expect(await listArchives()).toEqual([])
})

test('deletes the partial file at the launch after a kill', async () => {
  await new Promise(resolve => {
    fileStorage.openReader = () => new Promise(() => resolve())
    flow.createBackup()
  })
  expect(await listArchives()).toHaveLength(1)

  await restartDevice(device)

  expect(await listArchives()).toEqual([])
})

test('keeps a shared archive until the next launch', async () => {
  await flow.createBackup()
  await flow.shareArchive()
  await flow.closeFlow()
  expect(await listArchives()).toEqual(['okawari-2027-01-08-192400.zip'])

  await restartDevice(device)

  expect(await listArchives()).toEqual([])
})

test('deletes its own copy of a saved archive', async () => {
  await createBackupFile(device)

  expect(await listArchives()).toEqual([])
})

test('records the time of a backup that was shared', async () => {
  await flow.createBackup()

  await flow.shareArchive()

  expect(await getLastBackupAt()).toBe(device.services.clock.now())
})

test('records no backup when the user cancels the choice of a directory', async () => {
  device.services.documentGateway.shouldCancelSave = true
  await flow.createBackup()

  await flow.saveArchive()

  expect(await getLastBackupAt()).toBeNull()
})

test('still offers the archive after a failed save', async () => {
  device.services.documentGateway.saveToDirectory = () => Promise.reject(new Error('No space left on device'))
  await flow.createBackup()

  await flow.saveArchive()

  expect(flow.step).toMatchObject({ name: 'ready', cause: 'storageFull', completedActions: [] })
})
