import { HOUR_MS } from '../../functions/durations'
import { addDish, createMediaItem, createPhotos, editDish, listDishNames, toDishInput } from '../support/builders'
import { createSyncedPair, downloadContent, shiftClock, syncDevices } from '../support/syncHelpers'

let backend, deviceA, deviceB, uid

beforeEach(async () => {
  ;({ backend, deviceA, deviceB, uid } = await createSyncedPair())
})

async function addSyncedDish(overrides) {
  const dish = await addDish(deviceA, overrides)
  await syncDevices(deviceA, deviceB)
  return dish
}

async function expectDishOnBothDevices(dishId, expectedFields) {
  expect(await deviceA.dishRepository.getDish(dishId)).toMatchObject(expectedFields)
  expect(await deviceB.dishRepository.getDish(dishId)).toMatchObject(expectedFields)
}

test('acceptance: cross-device sync brings a dish to the other device, and its photo on open', async () => {
  const photo = await createMediaItem(deviceA, { content: 'curry photo' })

  const dish = await addSyncedDish({ tagNames: ['Spicy'], linkUrls: ['https://example.com/curry'], media: [photo] })

  expect(await deviceB.dishRepository.getDish(dish.id)).toMatchObject({
    name: 'Curry',
    syncState: 'synced',
    tags: [{ name: 'Spicy' }],
    links: [{ url: 'https://example.com/curry' }],
    media: [{ id: photo.id, localUri: null }],
  })
  expect(await downloadContent(deviceB, photo)).toBe('curry photo')
})

test.each(['A', 'B'])('acceptance: conflict resolution keeps the later edit when %s syncs first', async firstName => {
  const dish = await addSyncedDish()
  shiftClock(deviceA, HOUR_MS)
  shiftClock(deviceB, 2 * HOUR_MS)
  await editDish(deviceA, dish.id, { name: 'From A', rating: 5 })
  await editDish(deviceB, dish.id, { name: 'From B' })

  const [firstDevice, secondDevice] = firstName === 'A' ? [deviceA, deviceB] : [deviceB, deviceA]
  await syncDevices(firstDevice, secondDevice, firstDevice)

  await expectDishOnBothDevices(dish.id, { name: 'From B', rating: 0, syncState: 'synced' })
})

test('the first push wins between two edits with the same updatedAt', async () => {
  const dish = await addSyncedDish()
  await editDish(deviceA, dish.id, { name: 'From A' })
  await editDish(deviceB, dish.id, { name: 'From B' })

  await syncDevices(deviceA, deviceB, deviceA)

  await expectDishOnBothDevices(dish.id, { name: 'From A' })
})

test('an edit on a device whose clock is behind replaces the version that it edited', async () => {
  const dish = await addSyncedDish()
  shiftClock(deviceB, -1000 * HOUR_MS)

  await editDish(deviceB, dish.id, { name: 'From B' })
  await syncDevices(deviceB, deviceA)

  await expectDishOnBothDevices(dish.id, { name: 'From B' })
})

test('an old edit that is pushed late is still pulled', async () => {
  await addDish(deviceA, { name: 'Saved offline' })
  shiftClock(deviceB, 1000 * HOUR_MS)

  await syncDevices(deviceB, deviceA, deviceB)

  expect(await listDishNames(deviceB)).toEqual(['Saved offline'])
})

test('a child that arrives before its dish shows once the dish is there', async () => {
  const server = backend.getRecordServer(uid)
  const version = { updatedAt: 1, deletedAt: null }
  server.setRecord('dishLinks', { id: 'link', dishId: 'dish', url: 'https://example.com/', position: 0, ...version })
  await syncDevices(deviceB)

  const dishFields = { name: 'Curry', cookedOn: '2027-01-08', rating: 0, notes: '', createdAt: 1 }
  server.setRecord('dishes', { id: 'dish', ...dishFields, ...version })
  await syncDevices(deviceB)

  expect(await deviceB.dishRepository.getDish('dish')).toMatchObject({ links: [{ id: 'link' }] })
})

test('an invalid server record does not block the pull', async () => {
  backend.getRecordServer(uid).setRecord('dishes', { id: 'invalid', name: '', updatedAt: 1, deletedAt: null })

  await addSyncedDish()

  expect(await listDishNames(deviceB)).toEqual(['Curry'])
})

test('a deletion reaches the other device', async () => {
  const dish = await addSyncedDish()

  await deviceA.dishRepository.deleteDish(dish.id)
  await syncDevices(deviceA, deviceB)

  expect(await listDishNames(deviceB)).toEqual([])
})

test('an edit after a deletion brings the dish back with its photo', async () => {
  const photo = await createMediaItem(deviceA, { content: 'curry photo' })
  const dish = await addSyncedDish({ media: [photo], tagNames: ['Spicy'] })
  await deviceA.dishRepository.deleteDish(dish.id)
  shiftClock(deviceB, HOUR_MS)
  await editDish(deviceB, dish.id, { rating: 4 })

  await syncDevices(deviceA, deviceB, deviceA)

  await expectDishOnBothDevices(dish.id, { rating: 4, media: [{ id: photo.id }], tags: [{ name: 'Spicy' }] })
  expect(await downloadContent(deviceA, photo)).toBe('curry photo')
})

test('an edit that wins over a deletion keeps its photo when both clocks are behind the dish', async () => {
  shiftClock(deviceA, 10 * HOUR_MS)
  const dish = await addDish(deviceA)
  shiftClock(deviceA, -10 * HOUR_MS)
  const { media } = await editDish(deviceA, dish.id, { media: [await createMediaItem(deviceA)] })
  await syncDevices(deviceA, deviceB)
  shiftClock(deviceA, HOUR_MS)
  await deviceA.dishRepository.deleteDish(dish.id)
  await editDish(deviceB, dish.id, { rating: 3 })
  await editDish(deviceB, dish.id, { rating: 4 })

  await syncDevices(deviceA, deviceB, deviceA)

  await expectDishOnBothDevices(dish.id, { rating: 4, media: [{ id: media[0].id }] })
})

test('photos added on both devices are all kept', async () => {
  const dish = await addSyncedDish()
  await editDish(deviceA, dish.id, { media: [await createMediaItem(deviceA, { id: 'photo-a' })] })
  await editDish(deviceB, dish.id, { media: [await createMediaItem(deviceB, { id: 'photo-b' })] })

  await syncDevices(deviceA, deviceB, deviceA)

  await expectDishOnBothDevices(dish.id, { media: [{ id: 'photo-a' }, { id: 'photo-b' }] })
})

test('merged edits that exceed the limits are all kept, and the dish can still be saved', async () => {
  const dish = await addSyncedDish()
  for (const [prefix, device] of Object.entries({ a: deviceA, b: deviceB })) {
    await editDish(device, dish.id, {
      media: await createPhotos(device, 20),
      tagNames: Array.from({ length: 15 }, (_, index) => `${prefix}${index}`),
      linkUrls: Array.from({ length: 10 }, (_, index) => `https://example.com/${prefix}${index}`),
    })
  }
  await syncDevices(deviceA, deviceB, deviceA)

  const { media, tags, links } = await editDish(deviceA, dish.id, { rating: 5 })

  expect(media).toHaveLength(40)
  expect(tags).toHaveLength(30)
  expect(links).toHaveLength(20)
})

describe('a save from an editor that was open during a pull', () => {
  test('keeps the typed text and the photo that the pull added', async () => {
    const shownDish = await addSyncedDish()
    shiftClock(deviceB, HOUR_MS)
    const photo = await createMediaItem(deviceB)
    await editDish(deviceB, shownDish.id, { notes: 'From B', media: [photo] })
    await syncDevices(deviceB, deviceA)

    await deviceA.dishRepository.saveDish({ ...toDishInput(shownDish), notes: 'Typed on A' }, shownDish)
    await syncDevices(deviceA, deviceB)

    await expectDishOnBothDevices(shownDish.id, { notes: 'Typed on A', media: [{ id: photo.id }] })
  })

  test('brings back a dish that the pull deleted', async () => {
    const shownDish = await addSyncedDish()
    await deviceB.dishRepository.deleteDish(shownDish.id)
    await syncDevices(deviceB, deviceA)

    await deviceA.dishRepository.saveDish({ ...toDishInput(shownDish), notes: 'Typed on A' }, shownDish)
    await syncDevices(deviceA, deviceB)

    await expectDishOnBothDevices(shownDish.id, { notes: 'Typed on A' })
  })
})

test('an edit made while its dish is being pushed is pushed too', async () => {
  const dish = await addDish(deviceA)
  const { firstReply, releaseReplies } = deviceA.services.cloud.network.delayReplies('pushRecords')
  const sync = deviceA.syncStore.syncNow()
  await firstReply

  await editDish(deviceA, dish.id, { name: 'Edited in flight' })
  releaseReplies()
  await sync

  expect(backend.listRecords(uid, 'dishes')).toMatchObject([{ name: 'Edited in flight' }])
})

test('a pulled record does not replace a newer edit made while the pull was in flight', async () => {
  const dish = await addSyncedDish()
  await editDish(deviceA, dish.id, { name: 'From A' })
  await syncDevices(deviceA)
  const { firstReply, releaseReplies } = deviceB.services.cloud.network.delayReplies('listChangedRecords')
  const sync = deviceB.syncStore.syncNow()
  await firstReply

  shiftClock(deviceB, HOUR_MS)
  await editDish(deviceB, dish.id, { name: 'From B' })
  releaseReplies()
  await sync

  expect(await listDishNames(deviceB)).toEqual(['From B'])
})
