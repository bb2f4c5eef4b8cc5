import { autorun, when } from 'mobx'

import { DAY_MS } from '../../functions/durations'
import { FakeBackend } from '../fakes/FakeBackend'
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
import { createSignedInDevice, createSignedOutDevice, signInDevice, syncDevices } from '../support/syncHelpers'

const SAMPLE_NAMES = ['Curry', '鶏の照り焼き', 'Toast']
const OTHER_EMAIL = 'other@example.com'

let backend, firstDevice, secondDevice, curry, backupFile

beforeEach(async () => {
  backend = new FakeBackend()
  firstDevice = await createSignedInDevice(backend)
  secondDevice = await createSignedInDevice(backend)
  ;[curry] = await addSampleJournal(firstDevice)
  await syncDevices(firstDevice, secondDevice)
  backupFile = await createBackupFile(firstDevice)
})

async function expectEqualJournals(restoredDevice, otherDevice) {
  await syncDevices(restoredDevice, otherDevice, restoredDevice)
  await otherDevice.syncStore.downloadMissingMedia()
  expect(await readJournal(otherDevice)).toEqual(await readJournal(restoredDevice))
}

describe('a backup while signed in', () => {
  beforeEach(async () => {
    await addDish(secondDevice, { name: 'Soup' })
    await syncDevices(secondDevice)
  })

  test('contains the records that this device had not pulled', async () => {
    const flow = firstDevice.backupStore.createFlow

    await flow.createBackup()

    expect(flow.step).toMatchObject({ name: 'ready', dishCount: 4, hasSyncFailed: false })
  })

  test('is created with a warning when the sync fails', async () => {
    const flow = firstDevice.backupStore.createFlow
    firstDevice.services.cloud.network.failRequests(ALL_REQUESTS, 'unreachable')

    await flow.createBackup()

    expect(flow.step).toMatchObject({ name: 'ready', dishCount: 3, hasSyncFailed: true })
  })
})

describe('a backup while media are only in the cloud', () => {
  test('contains those files', async () => {
    const entries = await unzipEntries(await createBackupFile(secondDevice))

    expect(String(entries[`media/${curry.media[0].id}.jpg`])).toBe(`content of ${curry.media[0].id}`)
  })

  test('shows the progress of the downloads', async () => {
    const flow = secondDevice.backupStore.createFlow
    const fractions = []
    registerCleanup(autorun(() => flow.step?.phase === 'downloading' && fractions.push(flow.step.fraction)))

    await flow.createBackup()

    expect(fractions).toEqual([0, 0.33, 0.66, 1])
  })

  describe('when the downloads fail', () => {
    let flow

    beforeEach(async () => {
      flow = secondDevice.backupStore.createFlow
      secondDevice.services.cloud.network.failRequests('download', 'unreachable')
      await flow.createBackup()
    })

    test('gives their count', () => {
      expect(flow.step).toEqual({ name: 'downloadsFailed', failedCount: 3 })
    })

    test('can be retried', async () => {
      secondDevice.services.cloud.network.clearFaults()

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
    await addDish(secondDevice, { name: 'Soup', tagNames: ['Winter'] })
    await editDish(secondDevice, curry.id, { name: 'Plain curry', media: [] })
    await secondDevice.tagRepository.renameTag(curry.tags[1].id, 'Weeknight')
    await syncDevices(secondDevice)

    await restoreBackupFile(firstDevice, backupFile, 'replace')

    await expectEqualJournals(firstDevice, secondDevice)
    expect(await listDishNames(secondDevice)).toEqual(SAMPLE_NAMES)
    expect(await secondDevice.dishRepository.getDish(curry.id)).toMatchObject({ tags: curry.tags, media: [{}, {}] })
  })

  test('uploads media again that the server has purged', async () => {
    await firstDevice.dishRepository.deleteDish(curry.id)
    await syncDevices(firstDevice, secondDevice)
    await backend.clock.advanceTime(31 * DAY_MS)
    await backend.purgeDeletedRecords()
    expect(backend.listMediaKeys(firstDevice.accountStore.accountId)).toHaveLength(2)

    await restoreBackupFile(firstDevice, backupFile, 'replace')

    await expectEqualJournals(firstDevice, secondDevice)
    expect(backend.listMediaKeys(firstDevice.accountStore.accountId)).toHaveLength(6)
  })

  test('changes nothing when it cannot sync first', async () => {
    await addDish(firstDevice, { name: 'Soup' })
    firstDevice.services.cloud.network.failRequests(ALL_REQUESTS, 'unreachable')

    const step = await restoreBackupFile(firstDevice, backupFile, 'replace')

    expect(step).toEqual({ name: 'failed', cause: 'syncFailed' })
    expect(await listDishNames(firstDevice)).toContain('Soup')
  })

  test('can be cancelled while it waits for the sync', async () => {
    const flow = firstDevice.backupStore.restoreFlow
    await addDish(firstDevice, { name: 'Soup' })
    when(() => flow.step?.phase === 'syncing').then(flow.cancelTask)

    expect(await restoreBackupFile(firstDevice, backupFile, 'replace')).toBeNull()

    expect(await listDishNames(firstDevice)).toContain('Soup')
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
    await editDish(firstDevice, curry.id, { name: 'Green curry', tagNames: ['Thai'] })

    await restoreBackupFile(device, await createBackupFile(firstDevice), mode)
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
  await secondDevice.dishRepository.deleteDish(curry.id)
  await syncDevices(secondDevice, firstDevice)

  await restoreBackupFile(firstDevice, backupFile, 'undelete')

  await expectEqualJournals(firstDevice, secondDevice)
  expect(await listDishNames(secondDevice)).toEqual(SAMPLE_NAMES)
})

describe('a replace of the copy that a sign-out kept', () => {
  async function replaceWhileSignedOut() {
    await firstDevice.accountStore.signOut({ shouldKeepCopy: true })
    await restoreBackupFile(firstDevice, backupFile, 'replace')
    await signInDevice(firstDevice, backend)
  }

  test('removes and overwrites nothing in the account at the next sign-in', async () => {
    await addDish(firstDevice, { name: 'Soup', cookedOn: '2026-01-01', tagNames: ['Winter'] })
    await editDish(firstDevice, curry.id, { name: 'Green curry', linkUrls: ['https://example.com'] })

    await replaceWhileSignedOut()

    await expectEqualJournals(firstDevice, secondDevice)
    expect(await listDishNames(firstDevice)).toEqual(['Green curry', '鶏の照り焼き', 'Toast', 'Soup'])
  })

  test('keeps a restored dish that the account had deleted', async () => {
    await firstDevice.dishRepository.deleteDish(curry.id)

    await replaceWhileSignedOut()

    await expectEqualJournals(firstDevice, secondDevice)
    expect(await listDishNames(firstDevice)).toEqual(SAMPLE_NAMES)
  })
})
