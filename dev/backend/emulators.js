const { spawn, spawnSync } = require('node:child_process')
const { once } = require('node:events')
const fs = require('node:fs')
const path = require('node:path')

const firebaseConfig = require('../../firebase.json')
const { ROOT_DIRECTORY } = require('./directories')
const { waitForServer } = require('./waitForServer')

// `emulators:exec` runs this command once the emulators are ready, and shuts them down when it ends. It ends when its
// standard input closes, which also happens if this process is killed, so no emulator process is orphaned.
const READY_FILE_NAME = 'ready'
const KEEP_ALIVE_COMMAND = `node -e "fs.writeFileSync('${READY_FILE_NAME}', ''); process.stdin.resume()"`

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // The CLI would wait up to 10 seconds for `npm show firebase-functions`.
  npm_config_offline: 'true',
  // By default the CLI lists the functions through a server on a random port, and allows it 10 seconds.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
}

function canRunCommand(command, commandArguments) {
  return spawnSync(command, commandArguments).status === 0
}

/** Returns the name of a program that the emulators need and that is not on PATH, or `null`. */
function findMissingProgram() {
  if (!canRunCommand('java', ['-version'])) return 'Java'
  // `firebase --version` would send a request and write firebase-debug.log to the current directory.
  return canRunCommand('sh', ['-c', 'command -v firebase']) ? null : 'the Firebase CLI'
}

/** Returns the `emulators` section of firebase.json with `portOffset` added to every port. */
function getEmulatorConfig(portOffset) {
  const emulators = structuredClone(firebaseConfig.emulators)
  for (const emulator of Object.values(emulators)) {
    if (emulator.port) emulator.port += portOffset
  }
  emulators.firestore.websocketPort += portOffset
  return emulators
}

/** Returns the `emulatorPorts` setting of `createFirebaseCloud`. */
function getEmulatorPorts(portOffset) {
  const { auth, firestore, functions } = getEmulatorConfig(portOffset)
  return { auth: auth.port, firestore: firestore.port, functions: functions.port }
}

/**
 * Starts empty Auth, Firestore and Functions emulators.
 * @param {object} options
 * @param {string} options.projectId Starts with "demo-", so that the CLI contacts no real project.
 * @param {string} options.functionsDirectory The package that exports the functions.
 * @param {string} options.workingDirectory Receives the generated configuration and the logs.
 * @param {number} [options.portOffset] Added to the ports of firebase.json, so that several sets can run at once.
 * @param {boolean} [options.shouldPrintOutput] Otherwise the CLI's output goes to emulators.log.
 * @returns {{ ready: Promise<void>, exited: Promise<unknown>, stop: () => Promise<void> }}
 */
function startEmulators({
  projectId,
  functionsDirectory,
  workingDirectory,
  portOffset = 0,
  shouldPrintOutput = false,
}) {
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: { ...firebaseConfig.functions, source: path.relative(workingDirectory, functionsDirectory) },
    emulators: getEmulatorConfig(portOffset),
  }
  const readyPath = path.join(workingDirectory, READY_FILE_NAME)
  fs.mkdirSync(workingDirectory, { recursive: true })
  fs.rmSync(readyPath, { force: true })
  fs.writeFileSync(path.join(workingDirectory, 'firebase.json'), JSON.stringify(config))
  const logPath = path.join(workingDirectory, 'emulators.log')
  const output = shouldPrintOutput ? 'inherit' : fs.openSync(logPath, 'w')

  const cliProcess = spawn(
    'firebase',
    ['emulators:exec', '--only', 'auth,firestore,functions', '--project', projectId, KEEP_ALIVE_COMMAND],
    {
      cwd: workingDirectory,
      env: { ...process.env, ...CLI_ENVIRONMENT },
      stdio: ['pipe', output, output],
      // A signal to this process's group must not interrupt the CLI's own shutdown.
      detached: true,
    },
  )
  const exited = once(cliProcess, 'exit')
  const ready = waitForServer(cliProcess, () => fs.existsSync(readyPath)).catch(error => {
    throw shouldPrintOutput ? error : new Error(`${error.message}; see ${logPath}`)
  })

  async function stop() {
    cliProcess.stdin.destroy()
    await exited
  }

  return { ready, exited, stop }
}

module.exports = { canRunCommand, findMissingProgram, getEmulatorPorts, startEmulators }
