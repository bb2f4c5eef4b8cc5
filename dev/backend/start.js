// Runs the local backend until it is interrupted. Its accounts, records and media last for one run.
const fs = require('node:fs')

const { DEV_BACKEND_DIRECTORY, DEV_FUNCTIONS_DIRECTORY, MAILBOX_DIRECTORY, MEDIA_DIRECTORY } = require('./directories')
const { findMissingProgram, startEmulators } = require('./emulators')
const { DEV_BACKEND_SETTINGS } = require('./settings')

// The emulators' log scrolls Expo's own message out of view.
const PREVIEW_MESSAGE = 'The journal is at http://localhost:8081 while npm run dev is running.'

async function runDevBackend() {
  const missingProgram = findMissingProgram()
  if (missingProgram) {
    console.log(`Sign-in and sync are unavailable because ${missingProgram} is not on PATH. The journal still works.`)
    console.log(PREVIEW_MESSAGE)
    return
  }

  const emulators = startEmulators({
    projectId: DEV_BACKEND_SETTINGS.projectId,
    functionsDirectory: DEV_FUNCTIONS_DIRECTORY,
    workingDirectory: DEV_BACKEND_DIRECTORY,
    shouldPrintOutput: true,
  })
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, emulators.stop)
  await emulators.ready
  console.log('The local backend is ready. Sign in with any address; its code is printed here.')
  console.log(PREVIEW_MESSAGE)

  const [exitCode] = await emulators.exited
  for (const directory of [MAILBOX_DIRECTORY, MEDIA_DIRECTORY]) fs.rmSync(directory, { recursive: true, force: true })
  process.exitCode = exitCode
}

runDevBackend().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
