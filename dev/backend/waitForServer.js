const { setTimeout: delay } = require('node:timers/promises')

const STARTUP_TIMEOUT_MS = 240_000
const POLL_INTERVAL_MS = 200

/** Resolves once `isReady` resolves to true. Rejects if `childProcess` exits first, or after the timeout. */
async function waitForServer(childProcess, isReady) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await isReady())) {
    const exitStatus = childProcess.exitCode ?? childProcess.signalCode
    if (exitStatus !== null) {
      throw new Error(`${childProcess.spawnfile} exited during start-up with status ${exitStatus}`)
    }
    if (Date.now() > deadline) throw new Error(`${childProcess.spawnfile} was not ready after ${STARTUP_TIMEOUT_MS} ms`)
    await delay(POLL_INTERVAL_MS)
  }
}

module.exports = { waitForServer }
