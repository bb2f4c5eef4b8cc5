import { SignOutFlow } from '../../app/store/account/SignOutFlow'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addDish, createMediaItem, listDishNames } from '../support/builders'
import { createSyncedPair, syncDevices } from '../support/syncHelpers'

let backend, device, otherDevice, uid, network, flow

// The device has one dish, whose photo is only in the cloud.
beforeEach(async () => {
  ;({ backend, deviceA: otherDevice, deviceB: device, uid } = await createSyncedPair())
  await addDish(otherDevice, { media: [await createMediaItem(otherDevice)] })
  await syncDevices(otherDevice, device)
  network = device.services.cloud.network
  flow = new SignOutFlow(device)
})

test('a retry keeps the choice to remove the copy', async () => {
  network.failRequests('deleteAccount')
  await flow.startOperation('deleteAccount', { shouldKeepCopy: false })
  network.clearFaults()

  await flow.retryOperation()

  expect(await listDishNames(device)).toEqual([])
})

test('continuing after failed downloads deletes the account and keeps the dishes', async () => {
  network.failRequests('download')
  await flow.startOperation('deleteAccount', { shouldKeepCopy: true })
  expect(flow.state).toEqual({ status: 'downloadsFailed', count: 1 })

  await flow.forceOperation()

  expect(backend.isAccountDeleted(uid)).toBe(true)
  expect(await listDishNames(device)).toEqual(['Curry'])
})

test('a deletion that is cancelled during its downloads keeps the account', async () => {
  const { firstReply, releaseReplies } = network.delayReplies('download')
  const operation = flow.startOperation('deleteAccount', { shouldKeepCopy: true })
  await firstReply

  flow.cancelOperation()
  releaseReplies()
  await operation

  expect(flow.state).toBeNull()
  expect(backend.isAccountDeleted(uid)).toBe(false)
})

test('a deletion cannot be cancelled once its request is sent', async () => {
  const { firstReply, releaseReplies } = network.delayReplies('deleteAccount')

  const operation = flow.startOperation('deleteAccount', { shouldKeepCopy: true })
  await firstReply

  expect(flow.isCancellable).toBe(false)
  releaseReplies()
  await operation
})

test('reports a deletion as failed when the session has ended', async () => {
  network.failRequests(ALL_REQUESTS, 'unauthenticated')

  await flow.startOperation('deleteAccount', { shouldKeepCopy: true })

  expect(device.toastStore.toast.messageKey).toBe('account.deleteAccount.failed')
})
