// Users have files like these. Never regenerate one after a release; add one for each new format or schema.
import fs from 'node:fs'
import path from 'node:path'

import { createBackupFile, readJournal, restoreBackupFile } from '../support/backupHelpers'
import { addDish, listDishNames } from '../support/builders'
import { createTestDevice, launchDevice } from '../support/testDevice'
import { createTestServices } from '../support/testServices'

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures')
const SAVED_AT = Date.UTC(2026, 11, 28, 10)
const VERSION = { updatedAt: SAVED_AT, deletedAt: null }

const EXPECTED_JOURNAL = {
  dishes: [
    {
      id: 'dish-1',
      name: '鶏の照り焼き',
      cookedOn: '2026-12-28',
      rating: 5,
      notes: 'しょうゆ 大さじ1½\nおかわり🍚',
      createdAt: SAVED_AT,
      ...VERSION,
    },
    {
      id: 'dish-2',
      name: 'Crème brûlée',
      cookedOn: '2024-02-29',
      rating: 0,
      notes: '',
      createdAt: SAVED_AT,
      ...VERSION,
    },
  ],
  tags: [
    { id: 'id-1', name: '和食', ...VERSION },
    { id: 'id-2', name: 'Café', ...VERSION },
  ],
  dishTags: [
    { dishId: 'dish-1', tagId: 'id-1', position: 0, ...VERSION },
    { dishId: 'dish-1', tagId: 'id-2', position: 1, ...VERSION },
    { dishId: 'dish-2', tagId: 'id-2', position: 0, ...VERSION },
  ],
  tagCounts: [{ dishCount: 1 }, { dishCount: 2 }],
  dishLinks: [{ dishId: 'dish-1', url: 'https://example.jp/レシピ', position: 0, ...VERSION }],
  media: [
    { id: 'photo-1', dishId: 'dish-1', kind: 'photo', width: 1280, height: 720, bytes: 5, position: 0, ...VERSION },
    { id: 'video-1', dishId: 'dish-1', kind: 'video', durationSec: 12, position: 1, ...VERSION },
  ],
  reminders: [{ id: 'reminder-1', time: '19:30', weekdays: [1, 3], enabled: true, ...VERSION }],
}

function listFixtures(extension) {
  return fs.readdirSync(FIXTURE_DIRECTORY).filter(name => name.endsWith(extension))
}

test.each(listFixtures('.zip'))('restores the backup %s', async fileName => {
  const device = await createTestDevice()

  await restoreBackupFile(device, fs.readFileSync(path.join(FIXTURE_DIRECTORY, fileName)), 'replace')

  expect(await readJournal(device)).toMatchObject({ ...EXPECTED_JOURNAL, mediaContents: ['photo', 'video'] })
})

describe.each(listFixtures('.db'))('the database %s', fileName => {
  let device

  beforeEach(async () => {
    const services = createTestServices()
    fs.copyFileSync(path.join(FIXTURE_DIRECTORY, fileName), path.join(services.fileStorage.rootDirectory, 'journal.db'))
    device = await launchDevice(services)
  })

  test('opens with every record', async () => {
    expect(await readJournal(device)).toMatchObject(EXPECTED_JOURNAL)
  })

  test('accepts a save and a deletion', async () => {
    await addDish(device, { name: 'Curry', tagNames: ['和食'] })
    await device.dishRepository.deleteDish('dish-1')

    expect(await listDishNames(device, { tagId: 'id-1' })).toEqual(['Curry'])
  })

  test('can be backed up', async () => {
    const newDevice = await createTestDevice()

    await restoreBackupFile(newDevice, await createBackupFile(device), 'replace')

    expect(await readJournal(newDevice)).toEqual(await readJournal(device))
  })
})
