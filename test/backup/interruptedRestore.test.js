import { when } from 'mobx'

import { CLEANUP_DELAY_MS } from '../../app/media/MediaLibrary'
import { addSampleJournal, createBackupFile, readJournal, restoreBackupFile } from '../support/backupHelpers'
import { addDish, createMediaItem } from '../support/builders'
import { listDeviceFiles } from '../support/deviceFiles'
import { failEachOperation, interceptOperations, snapshotBeforeEachOperation } from '../support/failureInjection'
import { createTestDevice, launchDevice, restartDevice } from '../support/testDevice'

let device, flow, backupFile, backupJournal, originalJournal, originalFiles

async function createTargetDevice() {
  device = await createTestDevice()
  flow = device.backupStore.restoreFlow
  await addDish(device, { name: 'Soup', tagNames: ['Winter'], media: [await createMediaItem(device)] })
  originalJournal = await readJournal(device)
  originalFiles = listDeviceFiles(device)
}

beforeEach(async () => {
  const sourceDevice = await createTestDevice()
  await addSampleJournal(sourceDevice)
  backupFile = await createBackupFile(sourceDevice)
  backupJournal = await readJournal(sourceDevice)
  await createTargetDevice()
})

const replaceJournal = () => restoreBackupFile(device, backupFile, 'replace')

async function expectNoChange() {
  await flow.closeFlow()
  expect(await readJournal(device)).toEqual(originalJournal)
  expect(listDeviceFiles(device)).toEqual(originalFiles)
}

test('restores everything, or changes nothing and names the cause, whichever operation fails', async () => {
  const restoredJournals = []

  const operationCount = await failEachOperation(async runWithFailure => {
    await createTargetDevice()
    const step = await runWithFailure(device, replaceJournal)
    if (step.name === 'restored') return restoredJournals.push(await readJournal(device))
    expect(step).toEqual({ name: 'failed', cause: 'storageFull' })
    await expectNoChange()
  })

  expect(operationCount - restoredJournals.length).toBeGreaterThan(30)
  expect(restoredJournals).not.toHaveLength(0)
  for (const journal of restoredJournals) expect(journal).toEqual(backupJournal)
}, 180_000)

test('leaves the old or the new journal and no other file, whichever operation the app is killed before', async () => {
  const snapshots = await snapshotBeforeEachOperation(device, replaceJournal)

  expect(snapshots.length).toBeGreaterThan(15)
  for (const services of snapshots) {
    const relaunchedDevice = await launchDevice(services)
    await services.clock.advanceTime(CLEANUP_DELAY_MS)
    const journal = await readJournal(relaunchedDevice)
    expect([originalJournal, backupJournal]).toContainEqual(journal)
    const isOrphan = path => !journal.media.some(media => path.includes(media.id))
    expect(listDeviceFiles(relaunchedDevice).filter(isOrphan)).toEqual([])
  }
})

test('deletes the picked copy at the launch after a kill', async () => {
  device.services.documentGateway.fileToPick = backupFile
  await flow.pickBackup()

  await restartDevice(device)

  expect(listDeviceFiles(device)).toEqual(originalFiles)
})

test.each(['write', 'moveFile'])(
  'changes nothing when the user cancels during the first %s',
  async cancellingMethod => {
    const cancelAtMethod = methodName => methodName === cancellingMethod && flow.cancelTask()

    expect(await interceptOperations(device, replaceJournal, cancelAtMethod)).toBeNull()

    await expectNoChange()
  },
)

test('completes when the user cancels during the commit', async () => {
  when(() => flow.step?.phase === 'committing', flow.cancelTask)

  expect(await restoreBackupFile(device, backupFile, 'replace')).toMatchObject({ name: 'restored' })
})

test('refuses before extracting when there is too little free space', async () => {
  device.services.fileStorage.getFreeBytes = async () => 1_000

  expect(await restoreBackupFile(device, backupFile, 'replace')).toMatchObject({ cause: 'insufficientSpace' })

  await expectNoChange()
})

test('retries a failed restore without picking the file again', async () => {
  jest.spyOn(device.services.fileStorage, 'getFreeBytes').mockResolvedValueOnce(1_000)
  await restoreBackupFile(device, backupFile, 'replace')
  device.services.documentGateway.fileToPick = null

  flow.retryRestore()
  await flow.restoreBackup('replace')

  expect(await readJournal(device)).toEqual(backupJournal)
})

test('keeps extracted files from a clean-up that runs before the commit', async () => {
  const { fileStorage } = device.services
  const moveFile = fileStorage.moveFile.bind(fileStorage)
  fileStorage.moveFile = async (sourcePath, destinationPath) => {
    await moveFile(sourcePath, destinationPath)
    await device.mediaLibrary.deleteOrphanedFiles()
  }

  await restoreBackupFile(device, backupFile, 'replace')

  expect(await readJournal(device)).toEqual(backupJournal)
})

describe('when a file that it did not need to extract is deleted midway', () => {
  beforeEach(async () => {
    await replaceJournal()
    jest.spyOn(device.services.fileStorage, 'getFreeBytes').mockImplementationOnce(async () => {
      await device.dishRepository.deleteDish(backupJournal.media[0].dishId)
      return Infinity
    })
    await replaceJournal()
  })

  test('fails', () => {
    expect(flow.step).toEqual({ name: 'failed', cause: 'unknown' })
  })

  test('restores that file on retry', async () => {
    flow.retryRestore()
    await flow.restoreBackup('replace')

    expect(await readJournal(device)).toEqual(backupJournal)
  })
})
