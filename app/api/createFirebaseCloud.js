import { initializeApp } from 'firebase/app'
import { connectAuthEmulator, initializeAuth } from 'firebase/auth'
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite'
import { getFunctions } from 'firebase/functions'

import { BackendClient } from './BackendClient'
import { FirebaseAuth } from './FirebaseAuth'
import { FirestoreRecordStore } from './FirestoreRecordStore'
import { HttpMediaStore } from './HttpMediaStore'

// The region of functions/createFunctions.js, and the ports of firebase.json.
const FUNCTIONS_REGION = 'asia-northeast1'
const DEFAULT_EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 }

const DEFAULT_TIMEOUTS = { requestMs: 30_000, accountDeletionMs: 120_000, transferMs: 480_000 }

/**
 * @param {object} options
 * @param {{ projectId: string, apiKey: string, emulatorHost?: string, emulatorPorts?: object }} options.settings With
 *   `emulatorHost`, every request goes to the emulators on that host.
 * @param {import('firebase/auth').Persistence} options.persistence Where the session is stored.
 * @param {import('../services/deviceServices').SettingsStorage} options.settingsStorage
 * @param {import('../services/cloudServices').FileTransfer} options.fileTransfer
 * @param {string} [options.appName] Distinguishes instances in one process. It is part of the stored session's key.
 * @param {typeof DEFAULT_TIMEOUTS} [options.timeouts]
 * @returns {import('../services/cloudServices').Cloud}
 */
export function createFirebaseCloud({
  settings,
  persistence,
  settingsStorage,
  fileTransfer,
  appName,
  timeouts = DEFAULT_TIMEOUTS,
}) {
  const { projectId, apiKey, emulatorHost, emulatorPorts = DEFAULT_EMULATOR_PORTS } = settings
  const app = initializeApp({ projectId, apiKey }, appName)
  const auth = initializeAuth(app, { persistence })
  const firestore = getFirestore(app)
  // Firestore would log each failed request with its content. Failures reach the caller as a CloudError.
  setLogLevel('silent')

  if (emulatorHost) {
    connectAuthEmulator(auth, `http://${emulatorHost}:${emulatorPorts.auth}`, { disableWarnings: true })
    connectFirestoreEmulator(firestore, emulatorHost, emulatorPorts.firestore)
  }
  const firestoreUrl = emulatorHost
    ? `http://${emulatorHost}:${emulatorPorts.firestore}`
    : 'https://firestore.googleapis.com'
  const functionsUrl = emulatorHost
    ? `http://${emulatorHost}:${emulatorPorts.functions}/${projectId}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`

  const client = new BackendClient({ auth, functions: getFunctions(app), functionsUrl, settingsStorage, timeouts })
  return {
    auth: new FirebaseAuth({ auth, client, timeouts }),
    recordStore: new FirestoreRecordStore({ firestore, restApi: { firestoreUrl, projectId }, client }),
    mediaStore: new HttpMediaStore({ mediaUrl: `${functionsUrl}/media`, client, fileTransfer, timeouts }),
  }
}
