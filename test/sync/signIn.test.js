import { ReminderRepository } from '../../app/database/ReminderRepository'
import { ENTITIES } from '../../app/domain/records'
import { FakeBackend } from '../fakes/FakeBackend'
import { addDish, createMediaItem, editDish, listDishNames } from '../support/builders'
import { addReminder } from '../support/reminderHelpers'
import {
  createSignedInDevice,
  createSignedOutDevice,
  DEFAULT_EMAIL,
  downloadContent,
  shiftClock,
  signInDevice,
  submitSignInCode,
  syncDevices,
} from '../support/syncHelpers'
import { restartDevice } from '../support/testDevice'

let backend, device, otherDevice, uid, localDish

beforeEach(async () => {
  backend = new FakeBackend()
  otherDevice = await createSignedInDevice(backend)
  uid = otherDevice.accountStore.accountId
  let idCount = 0
  // These ids are lower than any UUID, so a merge by id alone would choose this device's tags.
  device = await createSignedOutDevice(backend, { generateId: () => `0-${++idCount}` })
  const media = [await createMediaItem(device, { content: 'local photo' })]
  localDish = await addDish(device, { name: 'Local', tagNames: ['Spicy'], linkUrls: ['https://example.com/'], media })
})

function readCloudData() {
  return { records: ENTITIES.flatMap(entity => backend.listRecords(uid, entity)), keys: backend.listMediaKeys(uid) }
}

test('the merge choice survives a restart, and sync waits for it', async () => {
  await submitSignInCode(device, backend)

  const { accountStore, syncStore } = await restartDevice(device)

  expect(accountStore.email).toBe(DEFAULT_EMAIL)
  expect(accountStore.isMergeChoicePending).toBe(true)
  expect(syncStore.status).toBe('off')
})

test('a session that a kill left without an account is ended at launch', async () => {
  const { auth } = device.services.cloud
  auth.user = { uid, email: DEFAULT_EMAIL }

  await restartDevice(device)
  await new Promise(setImmediate)

  expect(auth.user).toBeNull()
})

describe('merge', () => {
  test('adds the local dishes and their files to the account', async () => {
    await signInDevice(device, backend)
    await syncDevices(otherDevice)

    const { name, tags, media } = localDish
    expect(await otherDevice.dishRepository.getDish(localDish.id)).toMatchObject({ name, tags })
    expect(await downloadContent(otherDevice, media[0])).toBe('local photo')
  })

  test("combines the local dishes and tags with the account's", async () => {
    await addDish(otherDevice, { tagNames: ['spicy'] })
    await syncDevices(otherDevice)

    await signInDevice(device, backend)

    expect(await device.tagRepository.listTags()).toMatchObject([{ dishCount: 2 }])
  })

  test('does not send a deletion made before signing in', async () => {
    await addDish(otherDevice, { id: localDish.id, name: 'In the account' })
    await syncDevices(otherDevice)
    await addDish(device, { name: 'Other', cookedOn: '2020-01-01' })
    await device.dishRepository.deleteDish(localDish.id)

    await signInDevice(device, backend)

    expect(await listDishNames(device)).toEqual(['In the account', 'Other'])
  })
})

describe("don't merge", () => {
  beforeEach(() => signInDevice(device, backend, { shouldMerge: false }))

  async function expectLocalDishIntact() {
    const dish = await device.dishRepository.getDish(localDish.id)
    expect(dish).toMatchObject({ name: 'Local', tags: [{ name: 'Spicy' }], links: localDish.links })
    expect(await device.mediaLibrary.findLocalUri(dish.media[0], 'full')).not.toBeNull()
  }

  test('marks the local dishes as only on this device', async () => {
    expect(await device.dishRepository.getDish(localDish.id)).toMatchObject({ syncState: 'deviceOnly' })
    expect(device.accountStore.deviceOnlyDishCount).toBe(1)
  })

  test('uploads nothing of a local dish, also after an edit', async () => {
    await editDish(device, localDish.id, { tagNames: ['Private'], media: [await createMediaItem(device)] })
    await device.tagRepository.renameTag(localDish.tags[0].id, 'Renamed')

    await syncDevices(device)

    expect(readCloudData()).toEqual({ records: [], keys: [] })
  })

  test('syncs a new dish with the local tag that it uses', async () => {
    await addDish(device, { name: 'New', tagNames: ['Spicy'] })

    await syncDevices(device, otherDevice)

    expect(await otherDevice.tagRepository.listTags()).toMatchObject([{ name: 'Spicy', dishCount: 1 }])
  })

  test('can merge later', async () => {
    await device.accountStore.resolveMergeChoice({ shouldMerge: true })
    await syncDevices(device, otherDevice)

    expect(await listDishNames(otherDevice)).toEqual(['Local'])
    expect(device.accountStore.deviceOnlyDishCount).toBe(0)
  })

  describe('when the account has a tag of the same name', () => {
    let tagId, cloudData

    beforeEach(async () => {
      tagId = (await addDish(otherDevice, { tagNames: ['Spicy'] })).tags[0].id
      await syncDevices(otherDevice)
      cloudData = readCloudData()
      await syncDevices(device)
    })

    test('shows one tag', async () => {
      expect(await device.tagRepository.listTags()).toMatchObject([{ id: tagId, dishCount: 2 }])
    })

    test('leaves the account unchanged', () => {
      expect(readCloudData()).toEqual(cloudData)
    })

    test.each([
      ['deletes', () => otherDevice.tagRepository.deleteTag(tagId)],
      ['renames', () => otherDevice.tagRepository.renameTag(tagId, 'Mild')],
    ])('the local dish keeps the tag when another device %s it', async (_, changeTag) => {
      await changeTag()

      await syncDevices(otherDevice, device)

      await expectLocalDishIntact()
    })

    test('the local dish and its tag outlast "remove the copy"', async () => {
      await device.accountStore.signOut({ shouldKeepCopy: false })

      await expectLocalDishIntact()
      expect(await device.tagRepository.listTags()).toMatchObject([{ dishCount: 1 }])
    })
  })

  describe('when the account has a dish of the same id', () => {
    beforeEach(async () => {
      shiftClock(otherDevice, 1_000)
      const media = [await createMediaItem(otherDevice, { id: localDish.media[0].id })]
      await addDish(otherDevice, { id: localDish.id, name: 'In the account', media })
    })

    test('its deletion does not delete the local dish', async () => {
      await otherDevice.dishRepository.deleteDish(localDish.id)

      await syncDevices(otherDevice, device)

      await expectLocalDishIntact()
    })

    test("deleting the local dish brings the account's at the next sync", async () => {
      await syncDevices(otherDevice, device)

      await device.dishRepository.deleteDish(localDish.id)
      await syncDevices(device)

      const { name, media } = await device.dishRepository.getDish(localDish.id)
      expect(name).toBe('In the account')
      expect(media).toHaveLength(1)
    })

    test('deleting the dish after a merge does not pull the account again', async () => {
      await syncDevices(otherDevice, device)
      await device.accountStore.resolveMergeChoice({ shouldMerge: true })
      await syncDevices(device)
      const { network } = device.services.cloud
      const requestCount = network.countRequests('listChangedRecords')

      await device.dishRepository.deleteDish(localDish.id)
      await syncDevices(device)

      expect(network.countRequests('listChangedRecords')).toBe(requestCount)
    })

    test('merging later brings its newer version and its children', async () => {
      await editDish(otherDevice, localDish.id, { linkUrls: ['https://example.com/account'] })
      await syncDevices(otherDevice, device)

      await device.accountStore.resolveMergeChoice({ shouldMerge: true })
      await syncDevices(device)

      const { name, links } = await device.dishRepository.getDish(localDish.id)
      expect(name).toBe('In the account')
      expect(links).toHaveLength(2)
    })
  })
})

test("deleting a device-only reminder brings the account's reminder of the same id", async () => {
  const { id } = await addReminder(device)
  await addReminder(otherDevice, { id, time: '07:00' })
  await syncDevices(otherDevice)
  await signInDevice(device, backend, { shouldMerge: false })
  const reminderRepository = new ReminderRepository({ ...device.services, database: device.database })

  await reminderRepository.deleteReminder(id)
  await syncDevices(device)

  expect(await reminderRepository.listReminders()).toMatchObject([{ id, time: '07:00' }])
})
