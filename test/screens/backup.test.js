import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import { act, screen, waitFor } from '@testing-library/react-native'

import { getMediaPath } from '../../app/domain/mediaPaths'
import { NOTICE_DISH_COUNT } from '../../app/store/BackupStore'
import { FakeBackend } from '../fakes/FakeBackend'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addSampleJournal, createBackupFile, readJournal } from '../support/backupHelpers'
import { addDish, addDishes, createPhotos, listDishNames } from '../support/builders'
import { readMediaContent } from '../support/deviceFiles'
import { expectVisibleDishes, pressControl, renderApp } from '../support/renderApp'
import { createSignedInDevice, signInDevice, syncDevices } from '../support/syncHelpers'

const SAMPLE_NAMES = ['Curry', '鶏の照り焼き', 'Toast']

async function openBackupScreen() {
  await pressControl('Settings', 'tab')
  await pressControl(/^Backup/)
}

/** Creates and shares a backup, and makes it the file that the user picks next. */
async function shareBackup({ services: { documentGateway } }) {
  await pressControl(/^Create backup,/)
  await pressControl('Send to another app')
  await pressControl('Done')
  documentGateway.fileToPick = fs.readFileSync(fileURLToPath(documentGateway.sharedUris[0]))
}

async function deleteAllDishes(device) {
  const { dishes } = await readJournal(device)
  await act(() => Promise.all(dishes.map(dish => device.dishRepository.deleteDish(dish.id))))
}

async function requestReplace() {
  await pressControl(/^Restore,/)
  await pressControl('Replace', 'radio')
  await pressControl('Restore')
}

function addNoticeDishes(device) {
  return addDishes(device, NOTICE_DISH_COUNT)
}

test('acceptance: backup round trip brings back the dishes with their tags and media', async () => {
  const device = await renderApp({ seed: addSampleJournal })
  const expectedJournal = await readJournal(device)
  await openBackupScreen()
  await shareBackup(device)
  await deleteAllDishes(device)

  await requestReplace()

  expect(await screen.findByLabelText('3 added')).toBeOnTheScreen()
  expect(await readJournal(device)).toEqual(expectedJournal)
  await pressControl('Done')
  await pressControl('Back')
  await pressControl('Journal', 'tab')
  await expectVisibleDishes(SAMPLE_NAMES)
})

test('acceptance: backup round trip while signed in reaches the other device', async () => {
  const backend = new FakeBackend()
  const device = await renderApp({
    createCloud: backend.createCloud,
    seed: async seedDevice => {
      await addSampleJournal(seedDevice)
      await signInDevice(seedDevice, backend)
    },
  })
  const otherDevice = await createSignedInDevice(backend)
  await openBackupScreen()
  await shareBackup(device)
  await deleteAllDishes(device)
  await act(() => syncDevices(device, otherDevice))

  await requestReplace()
  expect(screen.getByText(/This applies to every phone/)).toBeOnTheScreen()
  await pressControl('Replace journal')
  await pressControl('Done')
  await act(() => syncDevices(device, otherDevice))

  await otherDevice.syncStore.downloadMissingMedia()
  const journal = await readJournal(otherDevice)
  expect(journal).toEqual(await readJournal(device))
  expect(await listDishNames(otherDevice)).toEqual(SAMPLE_NAMES)
  expect(journal.dishTags).toHaveLength(4)
  expect(journal.media.filter(media => readMediaContent(otherDevice, media))).toHaveLength(3)
})

test('acceptance: bad backup file shows the error and changes nothing', async () => {
  const device = await renderApp({ seed: addSampleJournal })
  const expectedJournal = await readJournal(device)
  device.services.documentGateway.fileToPick = 'Shopping list: onions'
  await openBackupScreen()

  await pressControl(/^Restore,/)

  expect(await screen.findByText('This backup can’t be read')).toBeOnTheScreen()
  expect(screen.getByText(/isn’t an Okawari backup/)).toBeOnTheScreen()
  expect(await readJournal(device)).toEqual(expectedJournal)
})

test('shows the dish count and date of a picked backup, in Japanese', async () => {
  const seed = async device => {
    await addSampleJournal(device)
    device.services.documentGateway.fileToPick = await createBackupFile(device)
  }
  await renderApp({ language: 'ja', seed })
  await pressControl('設定', 'tab')
  await pressControl(/^バックアップ/)

  await pressControl(/^復元,/)

  expect(await screen.findByText('3品を復元')).toBeOnTheScreen()
  expect(screen.getByText('2027年1月8日のバックアップ')).toBeOnTheScreen()
})

test('asks before a replace removes dishes', async () => {
  const device = await renderApp({ seed: addDish })
  await openBackupScreen()
  await shareBackup(device)

  await requestReplace()

  expect(screen.getByText('Replace your journal?')).toBeOnTheScreen()
})

test('offers to bring back the deleted dishes that a merge skipped', async () => {
  const device = await renderApp({ seed: addSampleJournal })
  await openBackupScreen()
  await shareBackup(device)
  await deleteAllDishes(device)
  await pressControl(/^Restore,/)
  await pressControl('Merge', 'radio')
  await pressControl('Restore')
  expect(await screen.findByText('3 dishes were skipped because you had deleted them.')).toBeOnTheScreen()

  await pressControl('Bring them back')

  expect(await screen.findByLabelText('3 added')).toBeOnTheScreen()
})

test('shows the date of the last backup in Backup and in Settings', async () => {
  const device = await renderApp({ seed: addDish })
  await openBackupScreen()

  await shareBackup(device)

  expect(await screen.findByText('Last backup created January 8, 2027')).toBeOnTheScreen()
  await pressControl('Back')
  expect(screen.getByRole('button', { name: 'Backup, Jan 8' })).toBeOnTheScreen()
})

test('says how much more space a backup needs', async () => {
  const { services } = await renderApp({ seed: addDish })
  services.fileStorage.getFreeBytes = async () => 5_000_000
  await openBackupScreen()

  await pressControl(/^Create backup,/)

  expect(await screen.findByText(/needs 15 MB more free space/)).toBeOnTheScreen()
})

describe('when a photo’s file is missing', () => {
  async function openBackupWithMissingFile() {
    const seed = async seedDevice => {
      const { media } = await addDish(seedDevice, { media: await createPhotos(seedDevice, 2) })
      await seedDevice.services.fileStorage.deleteFile(getMediaPath(media[0], 'full'))
    }
    const device = await renderApp({ seed })
    await openBackupScreen()
    return device
  }

  test('the backup gives the count', async () => {
    await openBackupWithMissingFile()

    await pressControl(/^Create backup,/)

    expect(await screen.findByText(/^1 photo or video isn’t on this phone/)).toBeOnTheScreen()
  })

  test('the restore of that backup gives the count', async () => {
    await shareBackup(await openBackupWithMissingFile())

    await requestReplace()
    await pressControl('Replace journal')

    expect(await screen.findByText('1 photo or video wasn’t in the backup.')).toBeOnTheScreen()
  })
})

test('says that a backup was created without a sync', async () => {
  const backend = new FakeBackend()
  const { services } = await renderApp({
    createCloud: backend.createCloud,
    seed: device => signInDevice(device, backend),
  })
  await openBackupScreen()
  services.cloud.network.failRequests(ALL_REQUESTS)

  await pressControl(/^Create backup,/)

  expect(await screen.findByText(/couldn’t sync first/)).toBeOnTheScreen()
})

test('the Journal’s notice opens Backup', async () => {
  await renderApp({ seed: addNoticeDishes })

  await pressControl(/Back up$/)

  expect(await screen.findByText('No backup created yet')).toBeOnTheScreen()
})

test('the Journal’s notice can be dismissed', async () => {
  await renderApp({ seed: addNoticeDishes })

  await pressControl('Dismiss')

  await waitFor(() => expect(screen.queryByText('Back up')).toBeNull())
})
