import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

const cleanupCallbacks = []

/** Registers `callback` to run after the current test or benchmark. */
export function registerCleanup(callback) {
  cleanupCallbacks.push(callback)
}

/** Runs the registered callbacks, the latest first. */
export async function runCleanups() {
  while (cleanupCallbacks.length > 0) await cleanupCallbacks.pop()()
}

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'okawari-'))
  registerCleanup(() => fs.rmSync(directory, { recursive: true, force: true }))
  return directory
}
