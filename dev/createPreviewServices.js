import { openDatabaseAsync } from 'expo-sqlite'
import { browserLocalPersistence } from 'firebase/auth'

import { createFirebaseCloud } from '../app/api/createFirebaseCloud'
import { systemServices } from '../app/platform/systemServices'
import { DEV_BACKEND_SETTINGS } from './backend/settings'
import { BannerNotifier } from './standIns/BannerNotifier'
import { connectivity } from './standIns/connectivity'
import { documentGateway } from './standIns/documentGateway'
import { fileTransfer } from './standIns/fileTransfer'
import { IndexedDbFileStorage } from './standIns/IndexedDbFileStorage'
import { createMediaPicker } from './standIns/mediaPicker'
import { mediaProcessor } from './standIns/mediaProcessor'
import { Pager } from './standIns/Pager'
import { SystemSettings } from './standIns/SystemSettings'

async function openSqlConnection() {
  const connection = await openDatabaseAsync('journal.db')
  // A browser has no WAL, and each of its page writes is slow, so a transaction's pages stay in memory until it commits.
  await connection.execAsync('PRAGMA cache_size = -256000; PRAGMA temp_store = MEMORY')
  return connection
}

/** Resolves to the `Services` of the browser preview: the real ones that work in a browser, and stand-ins. */
export async function createPreviewServices({ arePermissionsDenied }) {
  const systemSettings = new SystemSettings({ arePermissionsDenied })
  return {
    ...systemServices,
    openSqlConnection,
    fileStorage: await IndexedDbFileStorage.open(),
    mediaPicker: createMediaPicker(systemSettings),
    mediaProcessor,
    notifier: new BannerNotifier(systemSettings),
    documentGateway,
    connectivity,
    linking: {
      openUrl: async url => void window.open(url, '_blank', 'noopener'),
      openSettings: async () => systemSettings.open(),
    },
    Pager,
    cloud: createFirebaseCloud({
      settings: DEV_BACKEND_SETTINGS,
      persistence: browserLocalPersistence,
      settingsStorage: systemServices.settingsStorage,
      fileTransfer,
    }),
  }
}
