import { when } from 'mobx'

import { getRetryDelayMs } from '../../app/domain/retry'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addDish, createMediaItem, listDishNames } from '../support/builders'
import { createSyncedPair, signInDevice, syncDevices, waitUntilIdle } from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'

let backend, deviceA, deviceB, uid, accountStore, cloud

beforeEach(async () => {
  ;({ backend, deviceA, deviceB, uid } = await createSyncedPair())
  accountStore = deviceB.accountStore
  cloud = deviceB.services.cloud
  await addDish(deviceA, { media: [await createMediaItem(deviceA, { id: 'photo' })] })
  await syncDevices(deviceA, deviceB)
})

test.each([
  [true, ['Curry']],
  [false, []],
])('deleting the account with shouldKeepCopy %s signs out and leaves the dishes %j', async (shouldKeepCopy, names) => {
  await accountStore.deleteAccount({ shouldKeepCopy })

  expect(backend.isAccountDeleted(uid)).toBe(true)
  expect(accountStore.isSignedIn).toBe(false)
  expect(accountStore.signOutReason).toBeNull()
  expect(await listDishNames(deviceB)).toEqual(names)
})

test('a kept copy can be merged, with its files, into a new account of the same address', async () => {
  await accountStore.deleteAccount({ shouldKeepCopy: true })

  await signInDevice(deviceB, backend)

  expect(backend.listMediaKeys(accountStore.accountId)).toEqual(['photo.full', 'photo.thumbnail'])
})

test('the account is not deleted while a file of the kept copy cannot be downloaded', async () => {
  cloud.network.failRequests('download')

  expect(await accountStore.deleteAccount({ shouldKeepCopy: true })).toEqual({ status: 'downloadsFailed', count: 1 })
  expect(backend.isAccountDeleted(uid)).toBe(false)
})

test('the account is not deleted while the records of the kept copy cannot be pulled', async () => {
  cloud.network.failRequests('getRevisionCounter')

  await expect(accountStore.deleteAccount({ shouldKeepCopy: true })).rejects.toMatchObject({ code: 'unreachable' })
  expect(backend.isAccountDeleted(uid)).toBe(false)
})

test('after a failed deletion the journal is intact and still syncs', async () => {
  cloud.network.failRequests('deleteAccount')

  await expect(accountStore.deleteAccount({ shouldKeepCopy: false })).rejects.toMatchObject({ code: 'unreachable' })

  expect(await listDishNames(deviceB)).toEqual(['Curry'])
  expect(await deviceB.syncStore.syncNow()).toBe(true)
})

test('a deletion whose reply was lost ends in a sign-out that says why', async () => {
  cloud.network.dropReplies('deleteAccount')

  await expect(accountStore.deleteAccount({ shouldKeepCopy: true })).rejects.toMatchObject({ code: 'unreachable' })
  await when(() => !accountStore.isSignedIn)

  expect(accountStore.signOutReason).toBe('accountDeleted')
})

test('a reason that a kill left without its sign-out is not shown', async () => {
  jest.spyOn(accountStore.accountRepository, 'removeAccount').mockRejectedValue(new Error('Injected kill'))
  cloud.network.failRequests(ALL_REQUESTS, 'unauthenticated')
  await deviceB.syncStore.syncNow()
  cloud.network.clearFaults()

  const restartedDevice = await restartDevice(deviceB)

  expect(restartedDevice.accountStore).toMatchObject({ isSignedIn: true, signOutReason: null })
})

test('a deletion is not reported as done when the session ended before it', async () => {
  cloud.network.failRequests(ALL_REQUESTS, 'unauthenticated')

  await expect(accountStore.deleteAccount({ shouldKeepCopy: true })).rejects.toMatchObject({ code: 'unauthenticated' })
})

describe('an account deleted on another device', () => {
  beforeEach(() => deviceA.accountStore.deleteAccount({ shouldKeepCopy: true }))

  test('signs this device out at its next sync, says why and keeps its journal', async () => {
    await deviceB.syncStore.syncNow()

    expect(accountStore).toMatchObject({ isSignedIn: false, signOutReason: 'accountDeleted' })
    expect(await listDishNames(deviceB)).toEqual(['Curry'])
  })

  test('is recognized when auth drops the session without a reason', async () => {
    await cloud.auth.signOut()

    await when(() => accountStore.signOutReason === 'accountDeleted' && !accountStore.isSignedIn)

    expect(await listDishNames(deviceB)).toEqual(['Curry'])
  })

  describe('while the sign-out cannot be stored', () => {
    beforeEach(async () => {
      jest.spyOn(deviceB.services.settingsStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC in setItem'))
      cloud.network.requestNames = []
      await deviceB.syncStore.syncNow()
      await waitUntilIdle(deviceB)
    })

    test('is not requested again before the backoff', () => {
      expect(cloud.network.countRequests()).toBe(1)
      expect(deviceB.syncStore.status).toBe('error')
    })

    test('signs this device out at the retry', async () => {
      await deviceB.services.clock.advanceTime(getRetryDelayMs(1))

      expect(accountStore).toMatchObject({ isSignedIn: false, signOutReason: 'accountDeleted' })
    })
  })

  test('is still the reason after a restart', async () => {
    await deviceB.syncStore.syncNow()

    expect((await restartDevice(deviceB)).accountStore.signOutReason).toBe('accountDeleted')
  })
})

describe('a revoked session', () => {
  beforeEach(async () => {
    await addDish(deviceB)
    cloud.network.failRequests('pushRecords', 'unauthenticated')
    await deviceB.syncStore.syncNow()
    cloud.network.clearFaults()
  })

  test('signs out and says why', () => {
    expect(accountStore).toMatchObject({ isSignedIn: false, signOutReason: 'sessionExpired' })
  })

  test('keeps the pending changes for the next sign-in', async () => {
    await signInDevice(deviceB, backend)

    expect(backend.listRecords(uid, 'dishes')).toHaveLength(2)
  })

  test('is no longer reported after the next sign-in', async () => {
    await signInDevice(deviceB, backend)

    expect(accountStore.signOutReason).toBeNull()
  })
})
