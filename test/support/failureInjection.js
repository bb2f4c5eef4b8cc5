import fs from 'node:fs'

import { runCleanups } from './cleanup'
import { createTestServices } from './testServices'

const SQL_METHOD_NAMES = ['execAsync', 'runAsync', 'getAllAsync']
const FILE_METHOD_NAMES = [
  'getFileSize',
  'getFreeBytes',
  'listFileNames',
  'importFile',
  'moveFile',
  'deleteFile',
  'deleteDirectory',
  'deleteTemporaryFile',
  'openReader',
  'openWriter',
]
const FILE_HANDLE_METHOD_NAMES = { openReader: ['read'], openWriter: ['write'] }
const SQLITE_DEFAULT_MAX_PAGE_COUNT = 0xfffffffe

/** Runs `action`, and calls `beforeOperation(methodName)` before each of the device's database and file operations. */
export async function interceptOperations(device, action, beforeOperation) {
  const spies = []

  function interceptMethods(target, methodNames = []) {
    for (const methodName of methodNames) {
      const method = target[methodName].bind(target)
      const spy = jest.spyOn(target, methodName).mockImplementation(async (...parameters) => {
        beforeOperation(methodName)
        return interceptMethods(await method(...parameters), FILE_HANDLE_METHOD_NAMES[methodName])
      })
      spies.push(spy)
    }
    return target
  }

  await device.database.read(session => interceptMethods(session.connection, SQL_METHOD_NAMES))
  interceptMethods(device.services.fileStorage, FILE_METHOD_NAMES)
  try {
    return await action()
  } finally {
    for (const spy of spies) spy.mockRestore()
  }
}

/**
 * Runs `testCase` once for each database and file operation of an action, and once more with no failure. `testCase`
 * creates its devices and calls its parameter, `runWithFailure(device, action)`, in which that one operation fails as
 * on a full disk. Resolves to the number of operations.
 */
export async function failEachOperation(testCase) {
  for (let failingIndex = 0; ; failingIndex += 1) {
    let operationCount = 0
    await testCase((device, action) =>
      interceptOperations(device, action, methodName => {
        if (operationCount++ === failingIndex) throw new Error(`ENOSPC in ${methodName}, operation ${failingIndex}`)
      }),
    )
    await runCleanups()
    if (operationCount <= failingIndex) return operationCount
  }
}

/** Runs `action`, and resolves to one `Services` for each operation, with the storage that a kill before it leaves. */
export async function snapshotBeforeEachOperation(device, action) {
  const { rootDirectory, cacheDirectory } = device.services.fileStorage
  const snapshots = []
  await interceptOperations(device, action, methodName => {
    if (methodName === 'read' || methodName === 'getAllAsync') return
    const services = createTestServices()
    const copyOptions = { recursive: true, filter: path => path !== cacheDirectory }
    fs.cpSync(rootDirectory, services.fileStorage.rootDirectory, copyOptions)
    snapshots.push(services)
  })
  return snapshots
}

/** Makes every write that would grow the database fail with SQLITE_FULL. Resolves to the function that undoes this. */
export async function fillDatabaseStorage({ database }) {
  const setMaxPageCount = count => database.read(session => session.selectRows(`PRAGMA max_page_count = ${count}`))
  // SQLite raises this limit to the current page count.
  await setMaxPageCount(1)
  return () => setMaxPageCount(SQLITE_DEFAULT_MAX_PAGE_COUNT)
}
