import fs from 'node:fs'

import { when } from 'mobx'

import { FakeBackend } from '../fakes/FakeBackend'
import { createTestDevice } from './testDevice'

export const DEFAULT_EMAIL = 'cook@example.com'

/** Resolves to a fresh install that is connected to `backend`, a `FakeBackend`, and signed out. */
export function createSignedOutDevice(backend, options) {
  return createTestDevice({ ...options, createCloud: backend.createCloud })
}

export async function submitSignInCode({ accountStore }, backend, email = DEFAULT_EMAIL) {
  await accountStore.requestSignInCode(email)
  await accountStore.signInWithCode(email, await backend.getLastSignInCode(email))
}

/** Signs in with the mailed code, answers the merge choice if it is offered, and waits for the first sync. */
export async function signInDevice(device, backend, { email = DEFAULT_EMAIL, shouldMerge = true } = {}) {
  const { accountStore, syncStore } = device
  await submitSignInCode(device, backend, email)
  if (accountStore.isMergeChoicePending) await accountStore.resolveMergeChoice({ shouldMerge })
  await syncStore.syncNow()
}

/** Resolves to a fresh install that has signed in to `backend` and synced. */
export async function createSignedInDevice(backend, email = DEFAULT_EMAIL, options = {}) {
  const device = await createSignedOutDevice(backend, options)
  await signInDevice(device, backend, { email })
  return device
}

/** Syncs `devices` one after another, and throws if a sync fails. */
export async function syncDevices(...devices) {
  for (const { syncStore } of devices) {
    if (!(await syncStore.syncNow())) throw new Error('syncNow resolved to false', { cause: syncStore.lastError })
  }
}

/** Resolves to a new `FakeBackend` and two devices that are signed in to one account on it. */
export async function createSyncedPair() {
  const backend = new FakeBackend()
  const deviceA = await createSignedInDevice(backend)
  const deviceB = await createSignedInDevice(backend)
  return { backend, deviceA, deviceB, uid: deviceA.accountStore.accountId }
}

/** Moves the clock of `device` without running its timers, so that no sync starts. */
export function shiftClock(device, durationMs) {
  device.services.clock.time += durationMs
}

/** Resolves once the sync that a launch or a sign-in started has ended. */
export function waitUntilIdle(device) {
  return when(() => !device.syncStore.isSyncing)
}

/** Resolves to the content of the full file of `media`, as `device` downloads it. */
export async function downloadContent(device, media) {
  return fs.readFileSync(new URL(await device.syncStore.downloadMediaFile(media, 'full')), 'utf8')
}
