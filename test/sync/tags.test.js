import { DAY_MS } from '../../functions/durations'
import { FakeBackend } from '../fakes/FakeBackend'
import { addDish, editDish, toDishInput } from '../support/builders'
import { createSignedInDevice, DEFAULT_EMAIL, shiftClock, syncDevices } from '../support/syncHelpers'

let backend, deviceA, deviceB, deviceC

/** Every id that the device generates starts with `prefix`, which decides the target of a merge. */
function createDevice(prefix) {
  let idCount = 0
  return createSignedInDevice(backend, DEFAULT_EMAIL, { generateId: () => `${prefix}${++idCount}` })
}

beforeEach(async () => {
  backend = new FakeBackend()
  deviceA = await createDevice('a')
  deviceB = await createDevice('b')
  deviceC = await createDevice('c')
})

async function expectTagsAfterSync(expectedTags) {
  const devices = [deviceA, deviceB, deviceC]
  await syncDevices(...devices, ...devices)
  for (const device of devices) expect(await device.tagRepository.listTags()).toMatchObject(expectedTags)
}

test('a name created on two offline devices becomes one tag with the lowest id', async () => {
  await addDish(deviceA, { tagNames: ['Spicy'] })
  await addDish(deviceB, { tagNames: ['spicy'] })

  await syncDevices(deviceB)

  await expectTagsAfterSync([{ id: 'a1', name: 'Spicy', dishCount: 2 }])
})

test('two devices that merge at the same time reach the same tag', async () => {
  await addDish(deviceA, { tagNames: ['Spicy'] })
  await addDish(deviceB, { tagNames: ['Spicy'] })

  await Promise.all([syncDevices(deviceA), syncDevices(deviceB)])

  await expectTagsAfterSync([{ id: 'a1', dishCount: 2 }])
})

test('a late link follows a chain of merges, also after the purge', async () => {
  await addDish(deviceC, { tagNames: ['Spicy'] })
  await syncDevices(deviceC)
  await addDish(deviceB, { tagNames: ['Spicy'] })
  await addDish(deviceA, { tagNames: ['Spicy'] })
  await syncDevices(deviceB, deviceA)
  await backend.clock.advanceTime(31 * DAY_MS)
  backend.purgeDeletedRecords()

  await addDish(deviceC, { tagNames: ['Spicy'] })

  await expectTagsAfterSync([{ id: 'a1', dishCount: 4 }])
})

test('opposite merges of two tags lose no dish', async () => {
  await addDish(deviceA, { tagNames: ['Hot'] })
  await addDish(deviceA, { tagNames: ['Spicy'] })
  await syncDevices(deviceA, deviceB)

  await deviceA.tagRepository.renameTag('a1', 'Spicy')
  await deviceB.tagRepository.renameTag('a2', 'Hot')

  await expectTagsAfterSync([{ id: 'a1', dishCount: 2 }])
})

test('a rename wins over an automatic merge that had not seen it', async () => {
  await addDish(deviceA, { tagNames: ['Spicy'] })
  await addDish(deviceB, { tagNames: ['Spicy'] })
  await syncDevices(deviceB)
  shiftClock(deviceB, DAY_MS)
  await deviceB.tagRepository.renameTag('b1', 'Mild')
  await addDish(deviceB, { tagNames: ['Mild'] })

  shiftClock(deviceA, 2 * DAY_MS)

  await expectTagsAfterSync([
    { id: 'a1', name: 'Spicy', dishCount: 2 },
    { id: 'b1', name: 'Mild', dishCount: 1 },
  ])
})

test('a cycle of merges on the server does not stop a sync', async () => {
  const server = backend.getRecordServer(deviceA.accountStore.accountId)
  server.setRecord('tags', { id: 'x', mergedIntoTagId: 'y', updatedAt: 1, deletedAt: 1 })
  server.setRecord('tags', { id: 'y', mergedIntoTagId: 'x', updatedAt: 1, deletedAt: 1 })

  expect(await deviceA.syncStore.syncNow()).toBe(true)
})

test('a tag removed in an editor stays removed when a pull merged it meanwhile', async () => {
  await addDish(deviceA, { tagNames: ['Spicy'] })
  const shownDish = await addDish(deviceB, { tagNames: ['Spicy'] })
  await syncDevices(deviceA, deviceB)

  await deviceB.dishRepository.saveDish({ ...toDishInput(shownDish), tagNames: [] }, shownDish)

  await expectTagsAfterSync([{ id: 'a1', dishCount: 1 }])
})

describe('a tag that one device deleted', () => {
  beforeEach(async () => {
    await addDish(deviceA, { tagNames: ['Spicy'] })
    await syncDevices(deviceA, deviceB)
    shiftClock(deviceA, DAY_MS)
    await deviceA.tagRepository.deleteTag('a1')
    await syncDevices(deviceA)
  })

  test('stays deleted if another device used it before', async () => {
    await addDish(deviceB, { tagNames: ['Spicy'] })

    await expectTagsAfterSync([])
  })

  test('stays deleted when a dish that no longer shows it is saved', async () => {
    const dish = await addDish(deviceB, { tagNames: ['Spicy'] })
    await syncDevices(deviceB)
    shiftClock(deviceB, 2 * DAY_MS)

    await editDish(deviceB, dish.id, { rating: 5 })

    await expectTagsAfterSync([])
  })

  test.each([2, 40])('returns for a dish that another device saved with it on day %i', async dayCount => {
    await backend.clock.advanceTime(dayCount * DAY_MS)
    backend.purgeDeletedRecords()
    shiftClock(deviceB, dayCount * DAY_MS)

    await addDish(deviceB, { tagNames: ['Spicy'] })

    await expectTagsAfterSync([{ id: 'a1', name: 'Spicy', dishCount: 1 }])
  })
})
