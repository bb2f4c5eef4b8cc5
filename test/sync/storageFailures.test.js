import { FakeBackend } from '../fakes/FakeBackend'
import { addDish, createMediaItem } from '../support/builders'
import { failEachOperation } from '../support/failureInjection'
import {
  createSignedInDevice,
  DEFAULT_EMAIL,
  downloadContent,
  signInDevice,
  submitSignInCode,
  syncDevices,
} from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'
import { openMemoryConnection } from './memoryDatabase'

function createDevice(backend) {
  let connection
  return createSignedInDevice(backend, DEFAULT_EMAIL, {
    openSqlConnection: () => (connection ??= openMemoryConnection()),
  })
}

test('whichever operation fails during a sync, the journal is whole after a restart and another sync', async () => {
  const operationCount = await failEachOperation(async runWithFailure => {
    const backend = new FakeBackend()
    const device = await createDevice(backend)
    const otherDevice = await createDevice(backend)
    await addDish(otherDevice, { tagNames: ['Spicy'] })
    await syncDevices(otherDevice)
    const photo = await createMediaItem(device, { content: 'curry photo' })
    await addDish(device, { tagNames: ['Spicy'], media: [photo] })

    await runWithFailure(device, () => device.syncStore.syncNow())
    const restartedDevice = await restartDevice(device)
    await syncDevices(restartedDevice, otherDevice)

    for (const { tagRepository } of [restartedDevice, otherDevice]) {
      expect(await tagRepository.listTags()).toMatchObject([{ dishCount: 2 }])
    }
    expect(await downloadContent(otherDevice, photo)).toBe('curry photo')
  })

  expect(operationCount).toBeGreaterThan(0)
}, 180_000)

const signOut = (device, shouldKeepCopy) => device.accountStore.signOut({ shouldKeepCopy, shouldSkipChecks: true })

async function mergeIntoOtherAccount(device, backend) {
  await signOut(device, true)
  await submitSignInCode(device, backend, 'other@example.com')
  await device.accountStore.resolveMergeChoice({ shouldMerge: true })
}

test.each([
  ['a sign-out, a sign-in and a merge', mergeIntoOtherAccount],
  ['a sign-out that removes the copy', device => signOut(device, false)],
  [
    'an account deletion',
    device => device.accountStore.deleteAccount({ shouldKeepCopy: true, shouldSkipChecks: true }),
  ],
])(
  'whichever operation fails during %s, the photo is on two devices after a restart and a sign-in',
  async (_, changeAccount) => {
    const operationCount = await failEachOperation(async runWithFailure => {
      const backend = new FakeBackend()
      const device = await createDevice(backend)
      const photo = await createMediaItem(device, { content: 'curry photo' })
      await addDish(device, { media: [photo] })
      await syncDevices(device)

      await Promise.allSettled([runWithFailure(device, () => changeAccount(device, backend))])
      const restartedDevice = await restartDevice(device)
      await restartedDevice.syncStore.syncNow()
      await signInDevice(restartedDevice, backend)

      expect(await downloadContent(restartedDevice, photo)).toBe('curry photo')
      expect(await downloadContent(await createDevice(backend), photo)).toBe('curry photo')
    })

    expect(operationCount).toBeGreaterThan(0)
  },
  180_000,
)

test('a pending count that could not be read is right after the next sync', async () => {
  const device = await createDevice(new FakeBackend())
  await addDish(device)
  const connection = await device.services.openSqlConnection()
  const getAllAsync = connection.getAllAsync.bind(connection)
  const spy = jest.spyOn(connection, 'getAllAsync').mockImplementation(async (sql, parameters) => {
    if (sql.includes('maxAttempts')) throw new Error('Injected failure of the pending count')
    return getAllAsync(sql, parameters)
  })
  await device.syncStore.syncNow()
  spy.mockRestore()
  expect(device.syncStore.pendingCount).toBe(1)

  await syncDevices(device)

  expect(device.syncStore.status).toBe('synced')
})
