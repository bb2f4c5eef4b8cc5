import { SYNC_AFTER_WRITE_DELAY_MS } from '../../app/sync/SyncEngine'
import { HOUR_MS } from '../../functions/durations'
import { FakeBackend } from '../fakes/FakeBackend'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addDish, createMediaItem, listDishNames } from '../support/builders'
import { createSignedOutDevice, createSyncedPair, syncDevices, waitUntilIdle } from '../support/syncHelpers'
import { createTestDevice, restartDevice } from '../support/testDevice'

/** Saves a dish and fires every trigger. */
async function exerciseApp(device) {
  const { clock, appLifecycle, connectivity } = device.services
  await addDish(device, { media: [await createMediaItem(device)] })
  await clock.advanceTime(HOUR_MS)
  await appLifecycle.emit('background')
  await appLifecycle.emit('foreground')
  await connectivity.setOnline(true)
  await device.syncStore.syncNow()
  await device.syncStore.downloadMediaFile({ id: 'missing', kind: 'photo' }, 'full')
  await waitUntilIdle(await restartDevice(device))
}

test('an app that never signed in sends no request', async () => {
  const device = await createSignedOutDevice(new FakeBackend())

  await exerciseApp(device)

  expect(device.services.cloud.network.requestNames).toEqual([])
})

test('a build without a backend offers no account', async () => {
  const { accountStore, syncStore } = await createTestDevice()

  expect(accountStore.isAvailable).toBe(false)
  expect(accountStore.isSignedIn).toBe(false)
  expect(syncStore.status).toBe('off')
})

describe('signed in', () => {
  let backend, deviceA, deviceB, uid

  beforeEach(async () => {
    ;({ backend, deviceA, deviceB, uid } = await createSyncedPair())
  })

  test('acceptance: offline creation shows pending 1, and syncs with its photo on reconnecting', async () => {
    const { syncStore, dishRepository, services } = deviceA
    await services.connectivity.setOnline(false)
    const dish = await addDish(deviceA, { media: [await createMediaItem(deviceA)] })
    await services.clock.advanceTime(SYNC_AFTER_WRITE_DELAY_MS)
    expect(syncStore).toMatchObject({ status: 'pending', pendingCount: 1 })
    expect(await dishRepository.getDish(dish.id)).toMatchObject({ media: [{ uploadState: 'queued' }] })

    await services.connectivity.setOnline(true)

    expect(syncStore.status).toBe('synced')
    expect(await dishRepository.getDish(dish.id)).toMatchObject({ media: [{ uploadState: 'uploaded' }] })
  })

  test.each([
    ['returning to the foreground', services => services.appLifecycle.emit('foreground')],
    ['reconnecting', services => services.connectivity.setOnline(true)],
  ])('%s pulls', async (_, fireTrigger) => {
    await addDish(deviceA)
    await syncDevices(deviceA)

    await fireTrigger(deviceB.services)

    expect(await listDishNames(deviceB)).toEqual(['Curry'])
  })

  test('a launch pulls', async () => {
    await addDish(deviceA)
    await syncDevices(deviceA)

    deviceB = await restartDevice(deviceB)
    await waitUntilIdle(deviceB)

    expect(await listDishNames(deviceB)).toEqual(['Curry'])
  })

  test.each([
    ['after a short delay', services => services.clock.advanceTime(SYNC_AFTER_WRITE_DELAY_MS)],
    ['when the app goes to the background', services => services.appLifecycle.emit('background')],
  ])('a write is pushed %s', async (_, fireTrigger) => {
    await addDish(deviceA)

    await fireTrigger(deviceA.services)

    expect(backend.listRecords(uid, 'dishes')).toHaveLength(1)
  })

  test('a finished sync starts no other', async () => {
    const { clock, cloud } = deviceA.services
    await addDish(deviceA)
    await syncDevices(deviceA)
    cloud.network.requestNames = []

    await clock.advanceTime(HOUR_MS)

    expect(cloud.network.requestNames).toEqual([])
  })

  test('triggers during a sync share one further sync', async () => {
    const { network } = deviceA.services.cloud
    network.requestNames = []
    const { firstReply, releaseReplies } = network.delayReplies('getRevisionCounter')
    const firstSync = deviceA.syncStore.syncNow()
    await firstReply

    const laterSyncs = [1, 2, 3].map(() => deviceA.syncStore.syncNow())
    releaseReplies()
    await Promise.all([firstSync, ...laterSyncs])

    expect(network.countRequests()).toBe(2)
  })

  test.each([
    ['the server', cloud => cloud.network.timeOutRequests(ALL_REQUESTS)],
    ['auth', cloud => jest.spyOn(cloud.auth, 'subscribe').mockReturnValue(() => {})],
  ])('a launch does not wait for %s', async (_, silenceService) => {
    silenceService(deviceA.services.cloud)

    const device = await restartDevice(deviceA)

    expect(device.status).toBe('ready')
    expect(device.accountStore.accountId).toBe(uid)
  })

  test('no request is sent after signing out', async () => {
    const { network } = deviceA.services.cloud
    await deviceA.accountStore.signOut({ shouldKeepCopy: true })
    network.requestNames = []

    await exerciseApp(deviceA)

    expect(network.requestNames).toEqual([])
  })
})
