import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.cjs'

import { MAX_ENTRY_COUNT, MAX_JSON_BYTES, MAX_MEDIA_ENTRY_BYTES } from '../../app/backup/limits'
import {
  addSampleJournal,
  createBackupFile,
  editArchiveJson,
  readJournal,
  restoreBackupFile,
  unzipEntries,
  zipEntries,
} from '../support/backupHelpers'
import { addDish, createMediaItem } from '../support/builders'
import { listDeviceFiles } from '../support/deviceFiles'
import { createTestDevice } from '../support/testDevice'

// In a central directory header, these fields start this many bytes before the entry's name.
const METHOD_FIELD_DISTANCE = 36
const SIZE_FIELD_DISTANCE = 22
const ZIP64_END_SIGNATURE = 'PK\x06\x06'
const ZIP64_ENTRY_COUNT_OFFSET = 32

let device, backupFile, entries, mediaId

beforeEach(async () => {
  const sourceDevice = await createTestDevice()
  const [, teriyaki] = await addSampleJournal(sourceDevice)
  mediaId = teriyaki.media[0].id
  backupFile = await createBackupFile(sourceDevice)
  entries = await unzipEntries(backupFile)
  device = await createTestDevice()
  await addDish(device, { name: 'Soup', media: [await createMediaItem(device)] })
})

async function expectRefusal(content, expectedStep) {
  const expectedState = [await readJournal(device), listDeviceFiles(device)]

  const step = await restoreBackupFile(device, content, 'replace')

  expect(step).toMatchObject({ name: 'refused', ...expectedStep })
  expect([await readJournal(device), listDeviceFiles(device)]).toEqual(expectedState)
}

function flipBit(offset) {
  backupFile[offset] ^= 1
  return backupFile
}

function setDeclaredSize(content, entryName, size) {
  content.writeUInt32LE(size, content.lastIndexOf(entryName) - SIZE_FIELD_DISTANCE)
  return content
}

async function zipWithOptions(options) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), options)
  for (const [name, content] of Object.entries(entries)) {
    await zipWriter.add(name, new Uint8ArrayReader(new Uint8Array(content)))
  }
  return Buffer.from(await zipWriter.close())
}

test.each([
  ['an empty file', 'notBackup', () => ''],
  ['a file that is not a zip', 'notBackup', () => 'Curry: onions, carrots, roux'],
  ['a zip without a manifest', 'notBackup', () => zipEntries({ 'recipes/curry.txt': 'onions' })],
  ['another app’s zip with a manifest', 'notBackup', () => zipEntries({ 'manifest.json': '{"name":"Other"}' })],
  ['a truncated file', 'damaged', () => backupFile.subarray(0, -30)],
  ['a flipped bit in data.json', 'damaged', () => flipBit(backupFile.indexOf('data.json') + 100)],
  ['a flipped bit in a photo', 'damaged', () => flipBit(backupFile.indexOf(`content of ${mediaId}`))],
  ['a flipped bit in an entry name', 'damaged', () => flipBit(backupFile.lastIndexOf(mediaId))],
  ['a flipped bit in the entry count', 'damaged', () => flipBit(backupFile.length - 12)],
  ['a zip without data.json', 'damaged', () => zipEntries({ 'manifest.json': entries['manifest.json'] })],
  ['a zip with a password', 'encrypted', () => zipWithOptions({ password: 'secret', zipCrypto: true })],
  ['format 2', 'newerFormat', () => zipEntries({ 'manifest.json': '{"format":2}' })],
  ['an oversized data.json', 'tooLarge', () => setDeclaredSize(backupFile, 'data.json', MAX_JSON_BYTES + 1)],
  ['an oversized photo', 'tooLarge', () => setDeclaredSize(backupFile, `media/${mediaId}`, MAX_MEDIA_ENTRY_BYTES + 1)],
])('refuses %s as %s', async (_, cause, createContent) => {
  await expectRefusal(await createContent(), { cause })
})

test('refuses an entry that inflates past its declared size', async () => {
  const entryName = `media/${mediaId}.jpg`
  const content = await zipEntries({ ...entries, [entryName]: Buffer.alloc(1_000_000) })

  await expectRefusal(setDeclaredSize(content, entryName, 10), { cause: 'damaged' })
})

test('refuses a deflate stream that ends before its entry does', async () => {
  const emptyFinalBlock = [0x03, 0x00]
  const content = await zipEntries(entries)
  content.set(emptyFinalBlock, content.indexOf('data.json') + 'data.json'.length)

  await expectRefusal(content, { cause: 'damaged' })
})

test('refuses Deflate64', async () => {
  const deflate64Method = 9
  backupFile.writeUInt16LE(deflate64Method, backupFile.lastIndexOf('data.json') - METHOD_FIELD_DISTANCE)

  await expectRefusal(backupFile, { cause: 'unsupportedCompression' })
})

test('refuses too many entries without listing them', async () => {
  const content = await zipWithOptions({ zip64: true })
  const countOffset = content.lastIndexOf(ZIP64_END_SIGNATURE) + ZIP64_ENTRY_COUNT_OFFSET
  content.writeUInt32LE(MAX_ENTRY_COUNT + 1, countOffset)

  await expectRefusal(content, { cause: 'tooLarge' })
})

test.each([
  ['a syntax error', '{"dishes": [,]}'],
  ['Shift_JIS text', Buffer.from([0x22, 0x83, 0x4a, 0x83, 0x8c, 0x81, 0x5b, 0x22])],
])('refuses a data.json with %s', async (_, dataContent) => {
  const content = await zipEntries({ ...entries, 'data.json': dataContent })

  await expectRefusal(content, { cause: 'invalidJson', location: 'data.json' })
})

test.each([
  ['dishes[1].rating', data => (data.dishes[1].rating = 6)],
  ['dishes[0].name', data => (data.dishes[0].name = '　')],
  ['dishes[0].cookedOn', data => (data.dishes[0].cookedOn = '2027-02-30')],
  ['dishes[0].updatedAt', data => (data.dishes[0].updatedAt = '2027-01-08 19:24')],
  ['dishes[0].deletedAt', data => (data.dishes[0].deletedAt = '')],
  ['dishes[2].id', data => (data.dishes[2].id = data.dishes[0].id)],
  ['dishes[3]', data => data.dishes.push(null)],
  ['dishes', data => delete data.dishes],
  ['dishLinks[0].url', data => (data.dishLinks[0].url = 'javascript:alert(1)')],
  ['media[0].id', data => (data.media[0].id = '../outside')],
  ['reminders[0].weekdays[0]', data => (data.reminders[0].weekdays = [0])],
])('refuses an invalid %s and names it', async (location, editData) => {
  await expectRefusal(await editArchiveJson(backupFile, 'data.json', editData), { cause: 'invalidRecord', location })
})
