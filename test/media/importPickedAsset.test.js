import fs from 'node:fs'

import { importPickedAsset } from '../../app/media/importPickedAsset'
import { CORRUPT_CONTENT } from '../fakes/FakeMediaProcessor'
import { listStoredMediaFiles } from '../support/deviceFiles'
import { createTestServices } from '../support/testServices'

function importAsset(services, assetOptions, options) {
  return importPickedAsset(services, services.mediaPicker.createAsset(assetOptions), { id: 'media-1', ...options })
}

test('stores a photo with its thumbnail', async () => {
  const services = createTestServices()

  const item = await importAsset(services, { content: '12345' })

  expect(item).toEqual({ id: 'media-1', kind: 'photo', width: 2048, height: 1536, durationSec: null, bytes: 5 })
  expect(await listStoredMediaFiles(services)).toEqual(['media/media-1.jpg', 'thumbnails/media-1.jpg'])
})

test('reports the progress of a video', async () => {
  const onProgress = jest.fn()

  await importAsset(createTestServices(), { kind: 'video' }, { onProgress })

  expect(onProgress.mock.calls).toEqual([[0.5], [1]])
})

test('accepts a video that the camera stopped just after 60 s', async () => {
  const item = await importAsset(createTestServices(), { kind: 'video', durationSec: 60.4, bytes: 200_000_000 })

  expect(item).toMatchObject({ kind: 'video', durationSec: 60.4 })
})

test.each([
  ['videoTooLong', { durationSec: 61 }],
  ['videoTooLarge', { bytes: 201_000_000 }],
  ['compressedFileTooLarge', { content: Buffer.alloc(30_000_001) }],
])('refuses a video with %s and stores nothing', async (code, assetOptions) => {
  const services = createTestServices()

  await expect(importAsset(services, { kind: 'video', ...assetOptions })).rejects.toMatchObject({ code })

  expect(await listStoredMediaFiles(services)).toEqual([])
})

test.each([
  ['succeeds', {}],
  ['is refused', { kind: 'video', durationSec: 61 }],
  ['fails', { content: CORRUPT_CONTENT }],
])('leaves no temporary file when the import %s', async (_, assetOptions) => {
  const services = createTestServices()

  await Promise.allSettled([importAsset(services, assetOptions)])

  expect(fs.readdirSync(services.fileStorage.cacheDirectory)).toEqual([])
})
