import {
  addSampleJournal,
  createBackupFile,
  editArchiveJson,
  readJournal,
  restoreBackupFile,
  unzipEntries,
  zipEntries,
} from '../support/backupHelpers'
import { listDishNames } from '../support/builders'
import { listDeviceFiles, readMediaContent } from '../support/deviceFiles'
import { createTestDevice } from '../support/testDevice'

let device, backupFile, entries, expectedJournal

beforeEach(async () => {
  const sourceDevice = await createTestDevice()
  await addSampleJournal(sourceDevice)
  backupFile = await createBackupFile(sourceDevice)
  entries = await unzipEntries(backupFile)
  expectedJournal = await readJournal(sourceDevice)
  device = await createTestDevice()
})

function mapEntries(mapEntry) {
  return Object.fromEntries(Object.entries(entries).flatMap(([name, content]) => mapEntry(name, content)))
}

test.each([
  ['deflated entries', (name, content) => [[name, content]]],
  [
    'an enclosing directory and __MACOSX',
    (name, content) => [
      [`__MACOSX/おかわり 2027/${name.replace(/[^/]+$/, '._$&')}`, 'resource fork'],
      ['おかわり 2027/.DS_Store', 'view settings'],
      [`おかわり 2027/${name}`, content],
    ],
  ],
  ['backslashes in entry names', (name, content) => [[`okawari/${name}`.replaceAll('/', '\\'), content]]],
])('restores a backup that was zipped again with %s', async (_, mapEntry) => {
  await restoreBackupFile(device, await zipEntries(mapEntries(mapEntry), { streamFiles: true }), 'replace')

  expect(await readJournal(device)).toEqual(expectedJournal)
})

test('restores an archive that is padded to a whole block', async () => {
  await restoreBackupFile(device, Buffer.concat([backupFile], 10_240), 'replace')

  expect(await readJournal(device)).toEqual(expectedJournal)
})

function stringifyWith(data, mapObject) {
  return JSON.stringify(data, (_, value) => (value?.constructor === Object ? mapObject(value) : value))
}

test.each([
  ['a byte order mark', data => `\ufeff${JSON.stringify(data)}`],
  ['indentation and CRLF', data => `${JSON.stringify(data, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ['another key order', data => stringifyWith(data, object => Object.fromEntries(Object.entries(object).reverse()))],
  ['datetimes with a space and a short offset', data => JSON.stringify(data).replace(/T([\d:.]{12})Z/g, ' $1+0000')],
  ['an unknown language', data => JSON.stringify({ ...data, settings: { language: 'fr' } })],
  ['an unknown array', data => JSON.stringify({ ...data, constructor: [{ id: 1 }, null] })],
  ['unknown keys', data => stringifyWith(data, object => ({ ...object, comment: 'checked' }))],
  [
    'no null values',
    data =>
      stringifyWith(data, object => Object.fromEntries(Object.entries(object).filter(([, value]) => value !== null))),
  ],
])('restores a data.json that was saved with %s', async (_, formatData) => {
  const dataText = formatData(JSON.parse(entries['data.json']))

  await restoreBackupFile(device, await zipEntries({ ...entries, 'data.json': dataText }), 'replace')

  expect(await readJournal(device)).toEqual(expectedJournal)
})

test('leaves out the children of a dish that was cut from data.json', async () => {
  const content = await editArchiveJson(backupFile, 'data.json', data => {
    data.dishes = data.dishes.filter(dish => dish.name === 'Toast')
  })

  await restoreBackupFile(device, content, 'replace')

  expect(await readJournal(device)).toMatchObject({
    dishes: [{ name: 'Toast' }],
    dishTags: [],
    dishLinks: [],
    media: [],
  })
})

test('writes no file for an entry whose name contains ../', async () => {
  await restoreBackupFile(device, await zipEntries({ ...entries, 'media/../outside.jpg': 'outside' }), 'replace')

  const mediaPath = expect.stringMatching(/\/documents\/media\/[\da-f-]{36}\.(jpg|mp4)$/)
  expect(listDeviceFiles(device)).toEqual([mediaPath, mediaPath, mediaPath])
})

describe('an archive that jszip wrote with only the required fields and those of another device', () => {
  const createdAt = '2026-12-01T19:00:00+09:00'
  const version = { createdAt, updatedAt: '2026-12-02T10:00:00.000Z' }
  const dish = { cookedOn: '2026-12-01', rating: 4, notes: '', ...version, syncState: 'synced', ownerId: 'other-uid' }
  const file = { dishId: 'dish-1', width: 800, height: 600, bytes: 5, createdAt, uploadState: 'uploaded' }
  const data = {
    dishes: [
      { ...dish, id: 'dish-1', name: '肉じゃが' },
      { ...dish, id: 'dish-2', name: 'Deleted', deletedAt: '2026-12-03T10:00:00Z' },
    ],
    dishLinks: [{ id: 'link-1', dishId: 'dish-1', url: 'https://example.com', position: 0 }],
    media: [
      { ...file, id: 'photo-1', kind: 'photo', position: 0, localUri: 'file:///other/a.png', remoteKey: 'key' },
      { ...file, id: 'video-1', kind: 'video', position: 1, localUri: 'file:///other/b.MOV', durationSec: 3.5 },
    ],
    tags: [{ id: 'tag-1', name: '和食', ...version }],
    dishTags: [{ dishId: 'dish-1', tagId: 'tag-1', updatedAt: version.updatedAt }],
    reminders: [{ id: 'reminder-1', time: '19:00', weekdays: [1, 7], enabled: true, notificationIds: ['other-id'] }],
    settings: { language: 'ja', lastSyncAt: createdAt, accountId: 'other-uid', syncEnabled: true },
  }
  const manifest = { format: 1, exportedAt: '2026-12-28T00:00:00Z', appVersion: '1.0.0', counts: { dishes: 2 } }

  beforeEach(async () => {
    const content = await zipEntries({
      'manifest.json': JSON.stringify(manifest),
      'data.json': JSON.stringify(data),
      'media/photo-1.png': 'photo',
      'media/video-1.MOV': 'video',
    })
    await restoreBackupFile(device, content, 'merge')
  })

  test('restores every entity', async () => {
    expect(await readJournal(device)).toMatchObject({
      dishes: [{ name: '肉じゃが', createdAt: Date.UTC(2026, 11, 1, 10) }],
      dishLinks: [{ url: 'https://example.com' }],
      media: [{ durationSec: null }, { durationSec: 3.5 }],
      tagCounts: [{ id: 'tag-1', dishCount: 1 }],
      reminders: [{ time: '19:00', weekdays: [1, 7], enabled: true }],
    })
  })

  test('restores media files whatever their extension', () => {
    expect(data.media.map(media => readMediaContent(device, media))).toEqual(['photo', 'video'])
  })

  test('ignores deleted dishes', async () => {
    expect(await listDishNames(device)).toEqual(['肉じゃが'])
  })

  test('ignores what belongs to the other device and account', async () => {
    const { media } = await device.dishRepository.getDish('dish-1')

    expect(media[0]).toMatchObject({ ownerId: null, localUri: 'photo-1.jpg', uploadState: 'none' })
  })
})
