import { Directory } from 'expo-file-system'
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite'
import { Platform } from 'react-native'

import { getStorageDirectory } from './fileStorage'

const DATABASE_NAME = 'journal.db'

async function excludeFromICloudBackup(directory) {
  // The library is linked on iOS only (react-native.config.js), so Android must not load it.
  const { ios } = require('react-native-blob-util').default
  directory.create({ idempotent: true })
  // It prepends the scheme itself, and parses the result as a URL, so the path stays percent-encoded.
  await ios.excludeFromBackupKey(directory.uri.replace('file://', ''))
}

/** Opens the database. Nothing is stored before this call, so it first excludes the journal from iCloud's backup. */
export async function openSqlConnection() {
  if (Platform.OS === 'ios') {
    await excludeFromICloudBackup(new Directory(`file://${defaultDatabaseDirectory}`))
    await excludeFromICloudBackup(getStorageDirectory())
  }
  return openDatabaseAsync(DATABASE_NAME)
}
