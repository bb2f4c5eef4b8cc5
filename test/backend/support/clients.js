import { randomUUID } from 'node:crypto'

import { deleteApp, getApp } from 'firebase/app'
import { getAuth, inMemoryPersistence } from 'firebase/auth'

import { createFirebaseCloud } from '../../../app/api/createFirebaseCloud'
import { findSignInCode } from '../../../dev/backend/mailbox'
import { FakeSettingsStorage } from '../../fakes/FakeSettingsStorage'
import { NodeFileStorage } from '../../fakes/NodeFileStorage'
import { createTemporaryDirectory, registerCleanup } from '../../support/cleanup'
import { generateEmail } from '../../support/signInInput'
import { readMailText } from '../servers/smtpServer'
import { EMULATOR_PORTS, HOST, PROJECT_ID } from '../settings'
import { NodeFileTransfer } from './NodeFileTransfer'

export const FUNCTIONS_URL = `http://${HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/asia-northeast1`

// The emulator starts a process for each concurrent call of a function, which is slow on a loaded machine.
const LONG_TIMEOUTS = { requestMs: 100_000, accountDeletionMs: 100_000, transferMs: 100_000 }

/** Returns the production `Cloud` on the emulators. Tests also get its two storages and the SDK's `firebaseAuth`. */
export function createCloud({
  fileStorage = new NodeFileStorage(createTemporaryDirectory()),
  settingsStorage = new FakeSettingsStorage(),
  emulatorPorts = EMULATOR_PORTS,
  appName = randomUUID(),
  timeouts = LONG_TIMEOUTS,
} = {}) {
  const cloud = createFirebaseCloud({
    settings: { projectId: PROJECT_ID, apiKey: 'test-api-key', emulatorHost: HOST, emulatorPorts },
    persistence: inMemoryPersistence,
    settingsStorage,
    fileTransfer: new NodeFileTransfer(fileStorage),
    appName,
    timeouts,
  })
  const app = getApp(appName)
  registerCleanup(() => app.isDeleted || deleteApp(app))
  return { ...cloud, fileStorage, settingsStorage, firebaseAuth: getAuth(app) }
}

/** Ends `cloud` and resolves to a new one with its stored session, as after a restart of the app. */
export async function restartCloud(cloud, options) {
  const { app } = cloud.firebaseAuth
  const appName = app.name
  await deleteApp(app)
  return createCloud({ ...options, settingsStorage: cloud.settingsStorage, appName })
}

/** Resolves to the first value that `auth.subscribe` reports. */
export function waitForStoredUser(cloud) {
  return new Promise(resolve => cloud.auth.subscribe(resolve))
}

export function getLastSignInCode(email) {
  return findSignInCode(readMailText(email))
}

/** Resolves to the code that the mail contains. */
export async function requestCode(cloud, email) {
  await cloud.auth.requestSignInCode({ email, language: 'en' })
  return getLastSignInCode(email)
}

/** Resolves to `createCloud(options)` signed in as `email`, with the `uid` and `email` of its user. */
export async function createSignedInCloud(email = generateEmail(), options = {}) {
  const cloud = createCloud(options)
  const user = await cloud.auth.signInWithCode({ email, code: await requestCode(cloud, email) })
  return { ...cloud, ...user }
}

/** Revokes every session of `uid`. `revokeRefreshTokens` would spare one that began in the current second. */
export async function revokeSessions(uid) {
  const url = `http://${HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`
  await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: uid, validSince: String(Math.floor(Date.now() / 1000) + 1) }),
  })
}
