// Runs a backup with the globals of a phone. zip.js subclasses the stream classes as it loads, so the app's modules are
// required after the globals have been replaced.
import { randomBytes } from 'node:crypto'
import fs from 'node:fs'

import { when } from 'mobx'

// React Native has Blob and Response, but neither accepts bytes or a stream.
const MISSING_GLOBALS = [
  'WebAssembly',
  'Worker',
  'CompressionStream',
  'DecompressionStream',
  'crypto',
  'Blob',
  'Response',
]

for (const name of MISSING_GLOBALS) delete globalThis[name]
// Metro prepends this script to the bundle. It defines the stream classes as globals.
new Function(fs.readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8'))()
const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller')
Object.assign(globalThis, {
  AbortController,
  AbortSignal,
})

const {
  addSampleJournal,
  createBackupFile,
  readJournal,
  restoreBackupFile,
  unzipEntries,
  zipEntries,
} = require('../support/backupHelpers')
const { addDish, createMediaItem, listDishNames } = require('../support/builders')
const { createTestDevice } = require('../support/testDevice')

let sourceDevice, device, backupFile

beforeEach(async () => {
  sourceDevice = await createTestDevice()
  await addSampleJournal(sourceDevice)
  const multiChunkPhoto = await createMediaItem(sourceDevice, { content: randomBytes(600_000) })
  await addDish(sourceDevice, { notes: '味噌'.repeat(10_000), media: [multiChunkPhoto] })
  backupFile = await createBackupFile(sourceDevice)
  device = await createTestDevice()
})

test('backs up and restores with the globals of a phone', async () => {
  await restoreBackupFile(device, backupFile, 'replace')

  expect(await readJournal(device)).toEqual(await readJournal(sourceDevice))
})

test('inflates with the globals of a phone', async () => {
  await restoreBackupFile(device, await zipEntries(await unzipEntries(backupFile)), 'replace')

  expect(await readJournal(device)).toEqual(await readJournal(sourceDevice))
})

test('detects damage with the globals of a phone', async () => {
  backupFile[300_000] ^= 1

  expect(await restoreBackupFile(device, backupFile, 'replace')).toMatchObject({ name: 'refused', cause: 'damaged' })
})

test('cancels with React Native’s AbortSignal, which has no reason', async () => {
  const flow = device.backupStore.restoreFlow
  when(() => flow.step?.phase === 'restoring' && flow.step.fraction > 0, flow.cancelTask)

  expect(await restoreBackupFile(device, backupFile, 'replace')).toBeNull()

  expect(await listDishNames(device)).toEqual([])
})

test('fails a restore when the last write of a file fails', async () => {
  const photoDevice = await createTestDevice()
  await addDish(photoDevice, { media: [await createMediaItem(photoDevice)] })
  const { fileStorage } = device.services
  const openWriter = fileStorage.openWriter.bind(fileStorage)
  jest.spyOn(fileStorage, 'openWriter').mockImplementation(async path => ({
    ...(await openWriter(path)),
    write: () => new Promise((_, reject) => setImmediate(reject, new Error('ENOSPC'))),
  }))

  const step = await restoreBackupFile(device, await createBackupFile(photoDevice), 'replace')

  expect(step).toEqual({ name: 'failed', cause: 'storageFull' })
})
