import fs from 'node:fs'

import { when } from 'mobx'

import { CLEANUP_DELAY_MS } from '../../app/media/MediaLibrary'
import {
  addSampleJournal,
  createBackupFile,
  listDeviceFiles,
  readJournal,
  restoreBackupFile,
} from '../support/backupHelpers'
import { addDish, createMediaItem } from '../support/builders'
import { createTestDevice, launchDevice } from '../support/testDevice'
import { createTestServices } from '../support/testServices'

let device, flow, backupFile, backupJournal, originalJournal, originalFiles, beforeOperation

/** Makes the named methods of `target` call `beforeOperation` first. */
function interceptMethods(target, methodNames) {
  for (const methodName of methodNames) {
    const method = target[methodName].bind(target)
    target[methodName] = async (...parameters) => {
      beforeOperation?.(methodName)
      const result = await method(...parameters)
      if (methodName === 'openReader') return interceptMethods(result, ['read'])
      return methodName === 'openWriter' ? interceptMethods(result, ['write']) : result
    }
  }
  return target
}

beforeEach(async () => {
  beforeOperation = null
  const sourceDevice = await createTestDevice()
  await addSampleJournal(sourceDevice)
  backupFile = await createBackupFile(sourceDevice)
  backupJournal = await readJournal(sourceDevice)

  const services = createTestServices()
  interceptMethods(services.fileStorage, ['openReader', 'openWriter', 'moveFile', 'deleteFile'])
  device = await launchDevice({
    ...services,
    openSqlConnection: async () => interceptMethods(await services.openSqlConnection(), ['runAsync', 'execAsync']),
  })
  flow = device.backupStore.restoreFlow
  await addDish(device, { name: 'Soup', tagNames: ['Winter'], media: [await createMediaItem(device)] })
  originalJournal = await readJournal(device)
  originalFiles = listDeviceFiles(device)
})

async function expectNoChange() {
  await flow.closeFlow()
  expect(await readJournal(device)).toEqual(originalJournal)
  expect(listDeviceFiles(device)).toEqual(originalFiles)
}

/** Resolves to the last step of a restore in which the given file or database operation fails. */
async function restoreWithFailure(failingOperationNumber) {
  let operationCount = 0
  beforeOperation = () => {
    if (++operationCount === failingOperationNumber) throw new Error('ENOSPC')
  }
  const step = await restoreBackupFile(device, backupFile, 'replace')
  beforeOperation = null
  return step
}

test('changes nothing and names the cause, whichever operation before the commit fails', async () => {
  let operationNumber = 1
  while ((await restoreWithFailure(operationNumber)).name !== 'restored') {
    expect(flow.step).toEqual({ name: 'failed', cause: 'storageFull' })
    await expectNoChange()
    operationNumber += 1
  }

  expect(operationNumber).toBeGreaterThan(30)
  expect(await readJournal(device)).toEqual(backupJournal)
})

test('leaves the old or the new journal and no other file, whichever operation the app is killed before', async () => {
  const killedPhones = []
  beforeOperation = methodName => {
    if (methodName === 'read') return
    const services = createTestServices()
    const options = { recursive: true, filter: path => path !== device.services.fileStorage.cacheDirectory }
    fs.cpSync(device.services.fileStorage.rootDirectory, services.fileStorage.rootDirectory, options)
    killedPhones.push(services)
  }

  await restoreBackupFile(device, backupFile, 'replace')

  expect(killedPhones.length).toBeGreaterThan(15)
  for (const services of killedPhones) {
    const relaunchedDevice = await launchDevice(services)
    await services.clock.advanceTime(CLEANUP_DELAY_MS)
    const journal = await readJournal(relaunchedDevice)
    expect([originalJournal, backupJournal]).toContainEqual(journal)
    const isOrphan = path => !journal.media.some(media => path.includes(media.id))
    expect(listDeviceFiles(relaunchedDevice).filter(isOrphan)).toEqual([])
  }
})

test.each(['write', 'moveFile'])(
  'changes nothing when the user cancels during the first %s',
  async cancellingMethod => {
    beforeOperation = methodName => methodName === cancellingMethod && flow.cancelTask()

    expect(await restoreBackupFile(device, backupFile, 'replace')).toBeNull()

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
  const moveFile = fileStorage.moveFile
  fileStorage.moveFile = async (sourcePath, destinationPath) => {
    await moveFile(sourcePath, destinationPath)
    await device.mediaLibrary.deleteOrphanedFiles()
  }

  await restoreBackupFile(device, backupFile, 'replace')

  expect(await readJournal(device)).toEqual(backupJournal)
})
