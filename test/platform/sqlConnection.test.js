import { Directory } from 'expo-file-system'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import { openSqlConnection } from '../../app/platform/sqlConnection'

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: async databaseName => ({ databaseName }),
}))
jest.mock('react-native-blob-util', () => ({ __esModule: true, default: { ios: { excludeFromBackupKey: jest.fn() } } }))

test("excludes the database and the media files from iCloud's backup, on iOS only", async () => {
  const excludedPaths = []
  BlobUtil.ios.excludeFromBackupKey.mockImplementation(async path => {
    if (!new Directory(`file://${path}`).exists) throw new Error(`No such directory: ${path}`)
    excludedPaths.push(path)
  })

  await openSqlConnection()

  expect(excludedPaths).toEqual(
    Platform.select({ ios: ['/mock/document/SQLite', '/mock/document/journal'], android: [] }),
  )
})

test('opens the same database at a later launch', async () => {
  await openSqlConnection()

  expect(await openSqlConnection()).toEqual({ databaseName: 'journal.db' })
})
