import { FakeBackend } from '../fakes/FakeBackend'
import { addDish, createMediaItem } from '../support/builders'
import { failEachOperation } from '../support/failureInjection'
import { createSignedInDevice, DEFAULT_EMAIL, downloadContent, syncDevices } from '../support/syncHelpers'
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
