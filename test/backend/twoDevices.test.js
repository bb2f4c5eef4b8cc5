import { when } from 'mobx'

import { MINUTE_MS } from '../../functions/durations'
import { addDish, createMediaItem, editDish, listDishNames } from '../support/builders'
import { generateEmail } from '../support/signInInput'
import { createSignedInDevice, downloadContent, shiftClock, syncDevices } from '../support/syncHelpers'
import { launchDevice } from '../support/testDevice'
import { listObjectNames } from './servers/s3Server'
import { BackendProxy } from './support/BackendProxy'
import { createCloud, getLastSignInCode, restartCloud } from './support/clients'

let email

beforeEach(() => {
  email = generateEmail()
})

/** Resolves to a signed-in app core whose requests pass through `device.services.cloud.proxy`. */
async function createDevice() {
  const proxy = await BackendProxy.start()
  const backend = {
    createCloud: ({ fileStorage }) => ({ ...createCloud({ fileStorage, emulatorPorts: proxy.emulatorPorts }), proxy }),
    getLastSignInCode,
  }
  return createSignedInDevice(backend, email)
}

/** Like `restartDevice`, but the Firebase SDK also starts again from its stored session. */
async function relaunchDevice(device) {
  const { proxy, fileStorage } = device.services.cloud
  await device.stop()
  const cloud = await restartCloud(device.services.cloud, { fileStorage, emulatorPorts: proxy.emulatorPorts })
  return launchDevice({ ...device.services, cloud: { ...cloud, proxy } })
}

/** Resolves once the sync that reconnecting starts has ended. */
function setOnline({ services }, isOnline) {
  services.cloud.proxy.setMode(isOnline ? 'forwarding' : 'down')
  return services.connectivity.setOnline(isOnline)
}

test('acceptance: offline creation shows pending 1, and is synced with its photo uploaded on reconnecting', async () => {
  const device = await createDevice()
  await setOnline(device, false)
  const photo = await createMediaItem(device)
  const dish = await addDish(device, { media: [photo] })
  await when(() => device.syncStore.status === 'pending')
  expect(device.syncStore.pendingCount).toBe(1)

  await Promise.all([setOnline(device, true), when(() => device.syncStore.status === 'synced')])

  expect(await device.dishRepository.getDish(dish.id)).toMatchObject({ media: [{ uploadState: 'uploaded' }] })
  expect(await listObjectNames(device.accountStore.accountId)).toEqual([`${photo.id}.full`, `${photo.id}.thumbnail`])
})

test('acceptance: cross-device sync brings a dish to the other device, which loads its media on open', async () => {
  const deviceA = await createDevice()
  const deviceB = await createDevice()
  const photo = await createMediaItem(deviceA, { content: 'photo of curry' })
  const { id } = await addDish(deviceA, { tagNames: ['和食'], linkUrls: ['https://example.jp/レシピ'], media: [photo] })

  await syncDevices(deviceA, deviceB)

  const dish = await deviceB.dishRepository.getDish(id)
  expect(dish).toMatchObject({ name: 'Curry', tags: [{ name: '和食' }], links: [{ url: 'https://example.jp/レシピ' }] })
  expect(await downloadContent(deviceB, dish.media[0])).toBe('photo of curry')
})

test.each([
  ['A', 'B'],
  ['B', 'A'],
])("acceptance: conflict resolution keeps B's later edit when %s syncs before %s", async (firstName, secondName) => {
  const devices = { A: await createDevice(), B: await createDevice() }
  const { id } = await addDish(devices.A)
  await syncDevices(devices.A, devices.B)
  await setOnline(devices.A, false)
  await setOnline(devices.B, false)
  shiftClock(devices.A, MINUTE_MS)
  await editDish(devices.A, id, { name: 'Version A' })
  shiftClock(devices.B, 2 * MINUTE_MS)
  await editDish(devices.B, id, { name: 'Version B' })

  await setOnline(devices[firstName], true)
  await setOnline(devices[secondName], true)
  await syncDevices(devices[firstName])

  expect(await listDishNames(devices.A)).toEqual(['Version B'])
  expect(await listDishNames(devices.B)).toEqual(['Version B'])
})

test('a deletion reaches the other device', async () => {
  const deviceA = await createDevice()
  const deviceB = await createDevice()
  const media = [await createMediaItem(deviceA)]
  const { id } = await addDish(deviceA, { tagNames: ['Spicy'], linkUrls: ['https://example.com'], media })
  await syncDevices(deviceA, deviceB)

  await deviceB.dishRepository.deleteDish(id)
  await syncDevices(deviceB, deviceA)

  expect(await listDishNames(deviceA)).toEqual([])
})

test('with the backend down, sync reports an error and the change is sent later', async () => {
  const device = await createDevice()
  await addDish(device)
  device.services.cloud.proxy.setMode('down')

  await device.syncStore.syncNow()
  expect(device.syncStore).toMatchObject({ status: 'error', pendingCount: 1 })

  device.services.cloud.proxy.setMode('forwarding')
  await syncDevices(device)
  expect(await listDishNames(await createDevice())).toEqual(['Curry'])
})

test('a launch with the backend down keeps the user signed in', async () => {
  const closedDevice = await createDevice()
  closedDevice.services.cloud.proxy.setMode('down')

  const device = await relaunchDevice(closedDevice)
  await device.syncStore.syncNow()

  expect([device.accountStore.email, device.syncStore.status]).toEqual([email, 'error'])
})

describe('when the account was deleted on another device', () => {
  let device

  beforeEach(async () => {
    device = await createDevice()
    await addDish(device)
    await syncDevices(device)
    await (await createDevice()).accountStore.deleteAccount({ shouldKeepCopy: false })
  })

  async function expectSignOutWithJournal(signedOutDevice) {
    const { accountStore } = signedOutDevice
    await when(() => !accountStore.isSignedIn && accountStore.signOutReason === 'accountDeleted')
    expect(await listDishNames(signedOutDevice)).toEqual(['Curry'])
  }

  test('the next sync signs out, says why and keeps the journal', async () => {
    await device.syncStore.syncNow()

    await expectSignOutWithJournal(device)
  })

  test('the next launch signs out, says why and keeps the journal', async () => {
    await expectSignOutWithJournal(await relaunchDevice(device))
  })
})
