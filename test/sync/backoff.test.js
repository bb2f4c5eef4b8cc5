import { ERROR_ATTEMPT_COUNT, MAX_RETRY_DELAY_MS } from '../../app/domain/retry'
import { SYNC_AFTER_WRITE_DELAY_MS } from '../../app/sync/SyncEngine'
import { ALL_REQUESTS, REQUEST_TIMEOUT_MS } from '../fakes/FakeNetwork'
import { addDish, listDishNames } from '../support/builders'
import { createSyncedPair, shiftClock, syncDevices, waitUntilIdle } from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'

let backend, device, otherDevice, uid, network, clock, dish

beforeEach(async () => {
  ;({ backend, deviceA: device, deviceB: otherDevice, uid } = await createSyncedPair())
  network = device.services.cloud.network
  clock = device.services.clock
  dish = await addDish(device)
})

async function attemptSyncs(syncCount) {
  for (let index = 0; index < syncCount; index++) await device.syncStore.syncNow()
}

async function getDishSyncState() {
  return (await device.dishRepository.getDish(dish.id)).syncState
}

async function expectNextPushAfter(delayMs) {
  const pushCount = network.countRequests('pushRecords')
  await clock.advanceTime(delayMs - 1)
  expect(network.countRequests('pushRecords')).toBe(pushCount)
  await clock.advanceTime(1)
  expect(network.countRequests('pushRecords')).toBe(pushCount + 1)
}

describe('with the backend down', () => {
  beforeEach(() => network.failRequests(ALL_REQUESTS))

  test('a sync reports an error and keeps the change', async () => {
    expect(await device.syncStore.syncNow()).toBe(false)

    expect(device.syncStore).toMatchObject({ status: 'error', pendingCount: 1 })
  })

  test('a push is retried after 5 s, 30 s, 2 min, 10 min and then every 30 min', async () => {
    await attemptSyncs(1)

    for (const delayMs of [5_000, 30_000, 120_000, 600_000, 1_800_000, 1_800_000]) await expectNextPushAfter(delayMs)
  })

  test('the backoff survives a restart', async () => {
    await attemptSyncs(3)

    device = await restartDevice(device)
    await waitUntilIdle(device)

    await expectNextPushAfter(120_000)
  })

  test.each([
    [ERROR_ATTEMPT_COUNT - 1, 'pending'],
    [ERROR_ATTEMPT_COUNT, 'error'],
  ])('after %i failures the dish is %s', async (failureCount, expectedState) => {
    await attemptSyncs(failureCount)

    expect(await getDishSyncState()).toBe(expectedState)
  })

  test.each([
    ['"Sync now"', () => device.syncStore.syncNow()],
    ['reconnecting', () => device.services.connectivity.setOnline(true)],
  ])('%s skips the backoff and clears the error', async (_, fireTrigger) => {
    await attemptSyncs(ERROR_ATTEMPT_COUNT)
    network.clearFaults()

    await fireTrigger()

    expect(device.syncStore.status).toBe('synced')
    expect(await getDishSyncState()).toBe('synced')
  })

  test('setting the clock back does not extend the backoff', async () => {
    await attemptSyncs(1)
    network.clearFaults()

    shiftClock(device, -100 * MAX_RETRY_DELAY_MS)
    await device.services.appLifecycle.emit('foreground')

    expect(await getDishSyncState()).toBe('synced')
  })
})

test('a silent backend is an error once the request has timed out', async () => {
  network.timeOutRequests(ALL_REQUESTS)
  const syncAfterWrite = clock.advanceTime(SYNC_AFTER_WRITE_DELAY_MS)
  // The fakes do no asynchronous I/O, so the request has been sent by the next turn of the event loop.
  await new Promise(setImmediate)

  await clock.advanceTime(REQUEST_TIMEOUT_MS)
  await syncAfterWrite

  expect(device.syncStore.status).toBe('error')
  expect(await listDishNames(device)).toEqual(['Curry'])
})

test('syncs while offline count as no attempt', async () => {
  await device.services.connectivity.setOnline(false)

  await attemptSyncs(ERROR_ATTEMPT_COUNT)

  expect(device.syncStore.status).toBe('pending')
  expect(await getDishSyncState()).toBe('pending')
})

test('a connection lost during a push counts as no attempt', async () => {
  const { connectivity } = device.services
  network.interceptRequests('pushRecords', async () => {
    await connectivity.setOnline(false)
    return network.sendRequest('pushRecords')
  })

  for (let index = 0; index < ERROR_ATTEMPT_COUNT; index++) await connectivity.setOnline(true)

  expect(device.syncStore.status).toBe('pending')
  expect(await getDishSyncState()).toBe('pending')
})

test('a push whose reply was lost is not written twice', async () => {
  network.dropReplies('pushRecords')
  await attemptSyncs(1)
  network.clearFaults()

  await clock.advanceTime(5_000)

  expect(device.syncStore.status).toBe('synced')
  expect(backend.getRecordServer(uid).revisionCounter).toBe(1)
})

test('a failed pull is retried although the outbox is empty', async () => {
  await syncDevices(device)
  const { cloud, clock: otherClock } = otherDevice.services
  cloud.network.failRequests('listChangedRecords')
  await otherDevice.syncStore.syncNow()
  cloud.network.clearFaults()

  await otherClock.advanceTime(5_000)

  expect(await listDishNames(otherDevice)).toEqual(['Curry'])
})

describe('a record that the server refuses', () => {
  beforeEach(() => device.database.write(session => session.runStatement('UPDATE dishes SET rating = 6')))

  test('blocks no other record of its batch', async () => {
    await addDish(device, { name: 'Valid' })

    await attemptSyncs(1)

    expect(backend.listRecords(uid, 'dishes')).toMatchObject([{ name: 'Valid' }])
  })

  test('is an error after five failures, also after a restart', async () => {
    await attemptSyncs(ERROR_ATTEMPT_COUNT)

    device = await restartDevice(device)

    expect(device.syncStore.status).toBe('error')
    expect(await getDishSyncState()).toBe('error')
  })
})
