import fs from 'node:fs'

import { when } from 'mobx'

import { CORRUPT_CONTENT } from '../fakes/FakeMediaProcessor'
import { addDish, createPhotos, listDishNames } from '../support/builders'
import { listStoredMediaFiles } from '../support/deviceFiles'
import { openNewDish, pickAssets, saveSession } from '../support/editorHelpers'
import { createTestDevice } from '../support/testDevice'

const FILES_PER_ITEM = 2

async function openDishWithPhotos(photoCount) {
  const device = await createTestDevice()
  const media = await createPhotos(device, photoCount)
  const dish = await addDish(device, { media })
  return { device, dish, session: await device.editorStore.openSession({ dishId: dish.id }) }
}

/** Resolves once a picked video is half compressed. `importCompletion` resolves when its import has ended. */
async function openDishWithCompressingVideo(assetOptions) {
  const { device, session } = await openNewDish()
  const resumeCompression = device.services.mediaProcessor.pauseVideoCompression()
  const importCompletion = pickAssets(device, session, [{ kind: 'video', ...assetOptions }])
  await when(() => session.mediaList.progressById.size > 0)
  return { device, session, resumeCompression, importCompletion }
}

describe('picking', () => {
  test.each([
    ['videoTooLong', { kind: 'video', durationSec: 61 }],
    ['videoTooLarge', { kind: 'video', bytes: 201_000_000 }],
    ['videoUnreadable', { kind: 'video', content: CORRUPT_CONTENT }],
    ['photoUnreadable', { content: CORRUPT_CONTENT }],
  ])('refuses one of five items with %s, and adds the other four', async (expectedError, assetOptions) => {
    const { device, session } = await openNewDish()

    await pickAssets(device, session, [{}, { kind: 'video' }, assetOptions, {}, {}])

    expect(session.mediaList.errors).toEqual([expectedError])
    const { media } = await saveSession(device, session)
    expect(media.map(item => item.kind)).toEqual(['photo', 'video', 'photo', 'photo'])
  })

  test('asks the library for no more items than fit', async () => {
    const { device, session } = await openDishWithPhotos(3)

    await session.pickMedia('library')

    expect(device.services.mediaPicker.requests).toEqual([{ source: 'library', selectionLimit: 17 }])
  })

  test('refuses the 21st photo from a picker that ignores its limit', async () => {
    const { device, session } = await openDishWithPhotos(19)

    await pickAssets(device, session, [{}, {}])

    expect(session.mediaList.items).toHaveLength(20)
    expect(session.mediaList.errors).toEqual(['tooManyMedia'])
    expect(fs.readdirSync(device.services.fileStorage.cacheDirectory)).toEqual([])
  })

  test('reports a picker that fails', async () => {
    const { device, session } = await openNewDish()
    jest.spyOn(device.services.mediaPicker, 'captureWithCamera').mockRejectedValue(new Error('No camera'))

    await session.pickMedia('photo')

    expect(session.mediaList).toMatchObject({ errors: ['pickerFailed'], isPicking: false })
  })

  test('reports full storage during an import', async () => {
    const { device, session } = await openNewDish()
    jest.spyOn(device.services.mediaProcessor, 'compressPhoto').mockRejectedValue(new Error('ENOSPC'))

    await pickAssets(device, session, [{}, {}])

    expect(session.mediaList).toMatchObject({ errors: ['mediaStorageFull'], items: [] })
  })
})

describe('saving', () => {
  test('twice at once writes one dish and one copy of its photo', async () => {
    const { device, session } = await openNewDish()
    await pickAssets(device, session, [{}])

    await Promise.all([session.saveDish(), session.saveDish()])

    expect(await listDishNames(device)).toEqual(['Curry'])
    expect(await listStoredMediaFiles(device.services)).toHaveLength(FILES_PER_ITEM)
  })

  test('waits for a video that is still compressing', async () => {
    const { device, session, resumeCompression } = await openDishWithCompressingVideo()

    const savedDish = saveSession(device, session)
    resumeCompression()

    expect(await savedDish).toMatchObject({ media: [{ kind: 'video', durationSec: 12 }] })
  })

  test('stops with the reason when the awaited video fails', async () => {
    const { device, session, resumeCompression } = await openDishWithCompressingVideo({ content: CORRUPT_CONTENT })

    const savedDish = saveSession(device, session)
    resumeCompression()

    expect(await savedDish).toBeNull()
    expect(session).toMatchObject({ status: 'editing', mediaList: { errors: ['videoUnreadable'] } })
  })

  test('writes nothing when the editor is discarded while it waits', async () => {
    const { device, session } = await openDishWithCompressingVideo()

    const savedDish = saveSession(device, session)
    await session.discardDraft()

    expect(await savedDish).toBeNull()
  })

  test('stores the new order', async () => {
    const { device, dish, session } = await openDishWithPhotos(3)
    const [firstId, secondId, thirdId] = dish.media.map(item => item.id)

    session.mediaList.moveItem(thirdId, 0)

    const { media } = await saveSession(device, session)
    expect(media.map(item => item.id)).toEqual([thirdId, firstId, secondId])
  })

  test('deletes the files of a removed photo', async () => {
    const { device, dish, session } = await openDishWithPhotos(1)
    await session.mediaList.removeItem(dish.media[0])

    await session.saveDish()

    expect(await listStoredMediaFiles(device.services)).toEqual([])
  })
})

describe('discarding', () => {
  test('keeps a photo that was removed in the editor', async () => {
    const { device, dish, session } = await openDishWithPhotos(1)
    await session.mediaList.removeItem(dish.media[0])

    await session.discardDraft()

    expect(await device.dishRepository.getDish(dish.id)).toEqual(dish)
    expect(await listStoredMediaFiles(device.services)).toHaveLength(FILES_PER_ITEM)
  })

  test('leaves no file of a photo that was added', async () => {
    const { device, session } = await openNewDish()
    await pickAssets(device, session, [{}])

    await session.discardDraft()

    expect(await listStoredMediaFiles(device.services)).toEqual([])
  })

  test.each([
    ['picked', mediaList => mediaList.isPicking],
    ['imported', mediaList => mediaList.items.length > 0],
  ])('leaves no file of a photo that is still being %s', async (_, hasReachedStep) => {
    const { device, session } = await openNewDish()
    const importCompletion = pickAssets(device, session, [{}])
    await when(() => hasReachedStep(session.mediaList))

    await Promise.all([session.discardDraft(), importCompletion])

    expect(await listStoredMediaFiles(device.services)).toEqual([])
  })
})

test('removing a video cancels its compression without an error', async () => {
  const { session, importCompletion } = await openDishWithCompressingVideo()

  await session.mediaList.removeItem(session.mediaList.items[0])
  await importCompletion

  expect(session.mediaList).toMatchObject({ items: [], errors: [] })
})

describe('the date from a photo', () => {
  test.each([
    [
      'is that of the first photo',
      [{ kind: 'video' }, { takenOn: '2027-01-02' }, { takenOn: '2026-05-05' }],
      '2027-01-02',
    ],
    ['is absent when it equals the dish’s date', [{ takenOn: '2027-01-08' }, { takenOn: '2026-05-05' }], null],
    ['is absent when the photo has none', [{}], null],
  ])('%s', async (_, assetOptions, expectedDate) => {
    const { device, session } = await openNewDish()

    await pickAssets(device, session, assetOptions)

    expect(session.photoDate).toBe(expectedDate)
  })

  test('is not offered for an existing entry', async () => {
    const { device, session } = await openDishWithPhotos(0)

    await pickAssets(device, session, [{ takenOn: '2027-01-02' }])

    expect(session.photoDate).toBeNull()
  })
})
