import { autorun, when } from 'mobx'

import { DAY_MS } from '../../functions/durations'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import {
  addSampleJournal,
  createBackupFile,
  readJournal,
  restoreBackupFile,
  unzipEntries,
} from '../support/backupHelpers'
import { addDish, editDish, listDishNames } from '../support/builders'
import { registerCleanup } from '../support/cleanup'
import {
  createSignedInDevice,
  createSignedOutDevice,
  createSyncedPair,
  signInDevice,
  syncDevices,
} from '../support/syncHelpers'

const SAMPLE_NAMES = ['Curry', '鶏の照り焼き', 'Toast']
const OTHER_EMAIL = 'other@example.com'

let backend, deviceA, deviceB, curry, backupFile

beforeEach(async () => {
  ;({ backend, deviceA, deviceB } = await createSyncedPair())
  ;[curry] = await addSampleJournal(deviceA)
  await syncDevices(deviceA, deviceB)
  backupFile = await createBackupFile(deviceA)
})

async function expectEqualJournals(restoredDevice, otherDevice) {
  await syncDevices(restoredDevice, otherDevice, restoredDevice)
  await otherDevice.syncStore.downloadMissingMedia()
  expect(await readJournal(otherDevice)).toEqual(await readJournal(restoredDevice))
}

describe('a backup while signed in', () => {
  beforeEach(async () => {
    await addDish(deviceB, { name: 'Soup' })
    await syncDevices(deviceB)
  })

  test('contains the records that this device had not pulled', async () => {
    const flow = deviceA.backupStore.createFlow

    await flow.createBackup()

    expect(flow.step).toMatchObject({ name: 'ready', dishCount: 4, hasSyncFailed: false })
  })

  test('is created with a warning when the sync fails', async () => {
    const flow = deviceA.backupStore.createFlow
    deviceA.services.cloud.network.failRequests(ALL_REQUESTS, 'unreachable')

    await flow.createBackup()

    expect(flow.step).toMatchObject({ name: 'ready', dishCount: 3, hasSyncFailed: true })
  })
})

describe('a backup while media are only in the cloud', () => {
  test('contains those files', async () => {
    const entries = await unzipEntries(await createBackupFile(deviceB))

    expect(String(entries[`media/${curry.media[0].id}.jpg`])).toBe(`content of ${curry.media[0].id}`)
  })

  test('shows the progress of the downloads', async () => {
    const flow = deviceB.backupStore.createFlow
    const fractions = []
    registerCleanup(autorun(() => flow.step?.phase === 'downloading' && fractions.push(flow.step.fraction)))

    await flow.createBackup()

    expect(fractions).toEqual([0, 0.33, 0.66, 1])
  })

  describe('when the downloads fail', () => {
    let flow

    beforeEach(async () => {
      flow = deviceB.backupStore.createFlow
      deviceB.services.cloud.network.failRequests('download', 'unreachable')
      await flow.createBackup()
    })

    test('gives their count', () => {
      expect(flow.step).toEqual({ name: 'downloadsFailed', failedCount: 3 })
    })

    test('can be retried', async () => {
      deviceB.services.cloud.network.clearFaults()

      await flow.createBackup()

      expect(flow.step).toMatchObject({ name: 'ready', missingFileCount: 0 })
    })

    test('can continue without them', async () => {
      await flow.createBackup({ shouldSkipDownloads: true })

      expect(flow.step).toMatchObject({ name: 'ready', dishCount: 3, missingFileCount: 3 })
    })
  })
})

describe('a replace while signed in', () => {
  test('undoes on every device the changes that this one had not pulled', async () => {
    await addDish(deviceB, { name: 'Soup', tagNames: ['Winter'] })
    await editDish(deviceB, curry.id, { name: 'Plain curry', media: [] })
    await deviceB.tagRepository.renameTag(curry.tags[1].id, 'Weeknight')
    await syncDevices(deviceB)

    await restoreBackupFile(deviceA, backupFile, 'replace')

    await expectEqualJournals(deviceA, deviceB)
    expect(await listDishNames(deviceB)).toEqual(SAMPLE_NAMES)
    expect(await deviceB.dishRepository.getDish(curry.id)).toMatchObject({ tags: curry.tags, media: [{}, {}] })
  })

  test('uploads media again that the server has purged', async () => {
    await deviceA.dishRepository.deleteDish(curry.id)
    await syncDevices(deviceA, deviceB)
    await backend.clock.advanceTime(31 * DAY_MS)
    await backend.purgeDeletedRecords()
    expect(backend.listMediaKeys(deviceA.accountStore.accountId)).toHaveLength(2)

    await restoreBackupFile(deviceA, backupFile, 'replace')

    await expectEqualJournals(deviceA, deviceB)
    expect(backend.listMediaKeys(deviceA.accountStore.accountId)).toHaveLength(6)
  })

  test('changes nothing when it cannot sync first', async () => {
    await addDish(deviceA, { name: 'Soup' })
    deviceA.services.cloud.network.failRequests(ALL_REQUESTS, 'unreachable')

    const step = await restoreBackupFile(deviceA, backupFile, 'replace')

    expect(step).toEqual({ name: 'failed', cause: 'syncFailed' })
    expect(await listDishNames(deviceA)).toContain('Soup')
  })

  test('can be cancelled while it waits for the sync', async () => {
    const flow = deviceA.backupStore.restoreFlow
    await addDish(deviceA, { name: 'Soup' })
    when(() => flow.step?.phase === 'syncing').then(flow.cancelTask)

    expect(await restoreBackupFile(deviceA, backupFile, 'replace')).toBeNull()

    expect(await listDishNames(deviceA)).toContain('Soup')
  })
})

describe.each(['merge', 'replace'])('a %s while signed in', mode => {
  test('adds new dishes to the account, with their tags and media', async () => {
    const device = await createSignedInDevice(backend, OTHER_EMAIL)
    const otherDevice = await createSignedInDevice(backend, OTHER_EMAIL)

    await restoreBackupFile(device, backupFile, mode)

    await expectEqualJournals(device, otherDevice)
    expect(await listDishNames(otherDevice)).toEqual(SAMPLE_NAMES)
  })

  test('uploads nothing of the dishes that are only on this phone', async () => {
    const device = await createSignedOutDevice(backend)
    await restoreBackupFile(device, backupFile, 'merge')
    await signInDevice(device, backend, { email: OTHER_EMAIL, shouldMerge: false })
    await editDish(deviceA, curry.id, { name: 'Green curry', tagNames: ['Thai'] })

    await restoreBackupFile(device, await createBackupFile(deviceA), mode)
    await syncDevices(device)

    const { accountId } = device.accountStore
    expect(await device.dishRepository.getDish(curry.id)).toMatchObject({
      name: 'Green curry',
      syncState: 'deviceOnly',
    })
    expect(['dishes', 'tags', 'media'].flatMap(entity => backend.listRecords(accountId, entity))).toEqual([])
  })
})

test('a deleted dish that a merge restores on request returns on every device', async () => {
  await deviceB.dishRepository.deleteDish(curry.id)
  await syncDevices(deviceB, deviceA)

  await restoreBackupFile(deviceA, backupFile, 'undelete')

  await expectEqualJournals(deviceA, deviceB)
  expect(await listDishNames(deviceB)).toEqual(SAMPLE_NAMES)
})

describe('a replace of the copy that a sign-out kept', () => {
  async function replaceWhileSignedOut() {
    await deviceA.accountStore.signOut({ shouldKeepCopy: true })
    await restoreBackupFile(deviceA, backupFile, 'replace')
    await signInDevice(deviceA, backend)
  }

  test('removes and overwrites nothing in the account at the next sign-in', async () => {
    await addDish(deviceA, { name: 'Soup', cookedOn: '2026-01-01', tagNames: ['Winter'] })
    await editDish(deviceA, curry.id, { name: 'Green curry', linkUrls: ['https://example.com'] })

    await replaceWhileSignedOut()

    await expectEqualJournals(deviceA, deviceB)
    expect(await listDishNames(deviceA)).toEqual(['Green curry', '鶏の照り焼き', 'Toast', 'Soup'])
  })

  test('keeps a restored dish that the account had deleted', async () => {
    await deviceA.dishRepository.deleteDish(curry.id)

    await replaceWhileSignedOut()

    await expectEqualJournals(deviceA, deviceB)
    expect(await listDishNames(deviceA)).toEqual(SAMPLE_NAMES)
  })
})
