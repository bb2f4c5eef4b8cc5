import fs from 'node:fs'
import path from 'node:path'

import fc from 'fast-check'

import { createBackupFile, readJournal, restoreBackupFile, unzipEntries, zipEntries } from '../support/backupHelpers'
import { addDish, createMediaItem } from '../support/builders'
import { runCleanups } from '../support/cleanup'
import { listDeviceFiles } from '../support/deviceFiles'
import { addReminder } from '../support/reminderHelpers'
import { createTestDevice } from '../support/testDevice'

const SEED = 20270108

const dishArbitrary = fc.record({
  name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 10 }).filter(name => name.trim() !== ''),
  cookedOn: fc.constantFrom('1999-12-31', '2024-02-29', '2027-01-08'),
  rating: fc.integer({ min: 0, max: 5 }),
  notes: fc.string({
    unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 3 }), fc.constantFrom('\r\n', '"', '\\', '\ufeff')),
  }),
  tagNames: fc.shuffledSubarray(['Weeknight', 'weeknight', '和食', 'ﾊﾟﾝ', 'パン', '100%']),
  linkUrls: fc.shuffledSubarray(['https://example.com/?a=1&b=%20', 'https://example.jp/レシピ']),
  files: fc.array(fc.record({ kind: fc.constantFrom('photo', 'video'), content: fc.uint8Array() }), { maxLength: 3 }),
  isDeleted: fc.integer({ min: 0, max: 3 }).map(value => value === 0),
})

const journalArbitrary = fc.record({
  dishes: fc.array(dishArbitrary, { maxLength: 5 }),
  reminders: fc.array(
    fc.record({ weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), enabled: fc.boolean() }),
    { maxLength: 2 },
  ),
})

/** Dishes and reminders get their index as their id, so two journals have records in common. */
async function createDeviceWithJournal({ dishes, reminders }) {
  const device = await createTestDevice()
  for (const [index, { files, isDeleted, ...fields }] of dishes.entries()) {
    const media = await Promise.all(files.map(file => createMediaItem(device, file)))
    const dish = await addDish(device, { ...fields, id: `dish-${index}`, media })
    if (isDeleted) await device.dishRepository.deleteDish(dish.id)
  }
  for (const [index, reminder] of reminders.entries()) {
    await addReminder(device, { ...reminder, id: `reminder-${index}`, time: `0${index}:30` })
  }
  return device
}

test('a backup and a replace turn any journal into an equal of any other', async () => {
  const property = fc.asyncProperty(journalArbitrary, journalArbitrary, async (sourceJournal, targetJournal) => {
    const sourceDevice = await createDeviceWithJournal(sourceJournal)
    const targetDevice = await createDeviceWithJournal(targetJournal)

    await restoreBackupFile(targetDevice, await createBackupFile(sourceDevice), 'replace')

    expect(await readJournal(targetDevice)).toEqual(await readJournal(sourceDevice))
  })

  await fc.assert(property.afterEach(runCleanups), { seed: SEED, numRuns: 30 })
})

test.each([
  ['stored', content => content],
  ['deflated', async content => zipEntries(await unzipEntries(content))],
])(
  'a damaged %s archive either restores an equal journal or is refused and changes nothing',
  async (_, convertFile) => {
    // A new backup has random ids, which would move the damage to other bytes in each run.
    const backupFile = await convertFile(fs.readFileSync(path.join(__dirname, '../fixtures/format-1.zip')))
    const referenceDevice = await createTestDevice()
    const refusedState = { stepName: 'refused', journal: await readJournal(referenceDevice), fileCount: 0 }
    await restoreBackupFile(referenceDevice, backupFile, 'replace')
    const journal = await readJournal(referenceDevice)
    const restoredState = { stepName: 'restored', journal, fileCount: journal.media.length }
    const damageArbitrary = fc.record({
      offset: fc.noBias(fc.nat(backupFile.length - 1)),
      removedByteCount: fc.constantFrom(0, 1, 1, 1, 1, 16, Infinity),
      insertedByte: fc.nat(255),
    })

    const property = fc.asyncProperty(damageArbitrary, async ({ offset, removedByteCount, insertedByte }) => {
      const device = await createTestDevice()
      const damagedFile = Buffer.from([...backupFile].toSpliced(offset, removedByteCount, insertedByte))

      const step = await restoreBackupFile(device, damagedFile, 'replace')

      const state = {
        stepName: step.name,
        journal: await readJournal(device),
        fileCount: listDeviceFiles(device).length,
      }
      expect([restoredState, refusedState]).toContainEqual(state)
    })

    await fc.assert(property.afterEach(runCleanups), { seed: SEED, numRuns: 60 })
  },
)
