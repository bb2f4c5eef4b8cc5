import { FakeBackend } from '../fakes/FakeBackend'
import { addDish, createMediaItem } from '../support/builders'
import { runCleanups } from '../support/cleanup'
import { createSignedInDevice, DEFAULT_EMAIL, downloadContent, syncDevices } from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'
import { openMemoryConnection } from './memoryDatabase'

/** The device's database fails one call, once `fault.remainingCallCount` further calls have succeeded. */
async function createFaultyDevice(backend, fault) {
  const injectFault =
    method =>
    async (...parameters) => {
      if (fault.remainingCallCount-- === 0) throw new Error('database or disk is full')
      return method(...parameters)
    }
  const methods = Object.entries(await openMemoryConnection())
  const connection = Object.fromEntries(methods.map(([name, method]) => [name, injectFault(method)]))
  return createSignedInDevice(backend, DEFAULT_EMAIL, { openSqlConnection: async () => connection })
}

/** Resolves to whether the sync made enough database calls to reach the failing one. */
async function expectRecoveryFromFailure(callIndex) {
  const backend = new FakeBackend()
  const fault = { remainingCallCount: Infinity }
  const device = await createFaultyDevice(backend, fault)
  const otherDevice = await createSignedInDevice(backend, DEFAULT_EMAIL, { openSqlConnection: openMemoryConnection })
  await addDish(otherDevice, { tagNames: ['Spicy'] })
  await syncDevices(otherDevice)
  const photo = await createMediaItem(device, { content: 'curry photo' })
  await addDish(device, { tagNames: ['Spicy'], media: [photo] })

  fault.remainingCallCount = callIndex
  await device.syncStore.syncNow()
  const hasFailed = fault.remainingCallCount < 0
  fault.remainingCallCount = Infinity
  const restartedDevice = await restartDevice(device)
  await syncDevices(restartedDevice, otherDevice)

  for (const { tagRepository } of [restartedDevice, otherDevice]) {
    expect(await tagRepository.listTags()).toMatchObject([{ dishCount: 2 }])
  }
  expect(await downloadContent(otherDevice, photo)).toBe('curry photo')
  return hasFailed
}

test('whichever database call fails during a sync, the journal is whole after a restart and another sync', async () => {
  let callIndex = 0
  while (await expectRecoveryFromFailure(callIndex)) {
    await runCleanups()
    callIndex += 1
  }

  expect(callIndex).toBeGreaterThan(0)
}, 180_000)
