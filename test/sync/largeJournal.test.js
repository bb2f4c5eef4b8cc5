import { reaction } from 'mobx'

import { storeLocalEdits } from '../../app/database/recordWrites'
import { CloudError } from '../../app/domain/cloudError'
import { ERROR_ATTEMPT_COUNT } from '../../app/domain/retry'
import { PULL_PAGE_SIZE } from '../../app/sync/RecordPuller'
import { PUSH_BATCH_SIZE } from '../../app/sync/RecordPusher'
import { addDish, listDishNames } from '../support/builders'
import { createSyncedPair, syncDevices } from '../support/syncHelpers'

const DISH_COUNT = 3_000

let deviceA, deviceB

beforeEach(async () => {
  ;({ deviceA, deviceB } = await createSyncedPair())
  const fields = { name: 'Curry', cookedOn: '2027-01-08', rating: 0, notes: '', createdAt: 1, updatedAt: 1 }
  const ownerId = deviceA.accountStore.accountId
  const dishes = Array.from({ length: DISH_COUNT }, (_, index) => ({
    ...fields,
    id: `dish-${index}`,
    deletedAt: null,
    ownerId,
  }))
  await deviceA.database.write(session => storeLocalEdits(session, { dishes }))
})

async function listSyncRequests(device) {
  const { network } = device.services.cloud
  network.requestNames = []
  await syncDevices(device)
  return network.requestNames
}

function failEverySecondRequest(device, requestName) {
  let requestCount = 0
  device.services.cloud.network.interceptRequests(requestName, handleRequest => {
    if (++requestCount % 2 === 1) return handleRequest()
    throw new CloudError('unreachable', `Injected failure of request ${requestCount}`)
  })
}

function recordValues(getValue) {
  const values = []
  reaction(getValue, value => values.push(value))
  return values
}

test('an idle sync is one read', async () => {
  await syncDevices(deviceA)

  expect(await listSyncRequests(deviceA)).toEqual(['getRevisionCounter'])
})

test('a device does not pull back its own push', async () => {
  expect(await listSyncRequests(deviceA)).not.toContain('listChangedRecords')
})

test("a push into an account with other devices' records pulls only those", async () => {
  await addDish(deviceB)
  await syncDevices(deviceB)
  const listChangedRecords = jest.spyOn(deviceA.services.cloud.recordStore, 'listChangedRecords')

  await syncDevices(deviceA)

  const pages = await Promise.all(listChangedRecords.mock.results.map(result => result.value))
  expect(pages.flatMap(page => page.records)).toHaveLength(1)
})

test('a first pull takes at most one request for every 200 records', async () => {
  await syncDevices(deviceA)

  expect((await listSyncRequests(deviceB)).length).toBeLessThanOrEqual(DISH_COUNT / 200)
  expect(await listDishNames(deviceB)).toHaveLength(DISH_COUNT)
})

test('an interrupted pull continues at the page that failed', async () => {
  await syncDevices(deviceA)
  failEverySecondRequest(deviceB, 'listChangedRecords')

  for (let index = 0; index < 3; index++) await deviceB.syncStore.syncNow()

  expect(await listDishNames(deviceB)).toHaveLength(2 * PULL_PAGE_SIZE)
})

test('a push that advances between failures puts no record in the error state', async () => {
  failEverySecondRequest(deviceA, 'pushRecords')

  for (let index = 0; index < ERROR_ATTEMPT_COUNT; index++) await deviceA.syncStore.syncNow()

  expect(deviceA.syncStore.hasFailedRecords).toBe(false)
})

test('a long push reports its progress', async () => {
  const values = recordValues(() => deviceA.syncStore.progress)

  await syncDevices(deviceA)

  expect(values.slice(-2)).toEqual([
    { phase: 'push', completedCount: DISH_COUNT - PUSH_BATCH_SIZE, totalCount: DISH_COUNT },
    null,
  ])
})

test('a long pull reports its progress', async () => {
  const values = recordValues(() => deviceB.syncStore.progress)

  await syncDevices(deviceA, deviceB)

  expect(values.slice(-2)).toEqual([{ phase: 'pull', completedCount: DISH_COUNT, totalCount: null }, null])
})
