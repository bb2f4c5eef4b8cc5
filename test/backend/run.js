// Runs the tests of this directory against functions/index.js on the emulators, with SeaweedFS and an SMTP server.
// Arguments are passed on to Jest.
const { spawn } = require('node:child_process')
const { once } = require('node:events')
const fs = require('node:fs')
const path = require('node:path')

const { ROOT_DIRECTORY } = require('../../dev/backend/directories')
const { canRunCommand, findMissingProgram, startEmulators } = require('../../dev/backend/emulators')
const functionsPackage = require('../../functions/package.json')
const { startS3Server } = require('./servers/s3Server')
const { startSmtpServer } = require('./servers/smtpServer')
const settings = require('./settings')

function formatDotenv(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('')
}

/**
 * The emulator reads settings only from files beside package.json. This package has the production entry point and the
 * tests' settings, so a developer's own files in functions/ are neither read nor overwritten.
 */
function createFunctionsPackage() {
  const directory = path.join(settings.WORKING_DIRECTORY, 'functions')
  const main = path.relative(directory, path.join(ROOT_DIRECTORY, 'functions', functionsPackage.main))
  const files = {
    'package.json': JSON.stringify({ main, dependencies: functionsPackage.dependencies }),
    '.env.local': formatDotenv(settings.FUNCTION_PARAMETERS),
    '.secret.local': formatDotenv(settings.FUNCTION_SECRETS),
  }
  fs.mkdirSync(directory, { recursive: true })
  for (const [name, content] of Object.entries(files)) fs.writeFileSync(path.join(directory, name), content)
  return directory
}

async function runJest(jestArguments) {
  const { EMULATOR_PORTS, FUNCTION_PARAMETERS, FUNCTION_SECRETS, HOST, PROJECT_ID } = settings
  const env = {
    ...process.env,
    ...FUNCTION_PARAMETERS,
    ...FUNCTION_SECRETS,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${EMULATOR_PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    // Each test file would repeat the warning that this process has already printed.
    AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true',
  }
  const nodeArguments = [require.resolve('jest/bin/jest'), '--config', require.resolve('./jest.config')]
  const jestProcess = spawn(process.execPath, [...nodeArguments, ...jestArguments], { env, stdio: 'inherit' })
  const [exitCode] = await once(jestProcess, 'exit')
  return exitCode ?? 1
}

async function runBackendTests() {
  const missingProgram = canRunCommand('weed', ['version']) ? findMissingProgram() : 'SeaweedFS (weed)'
  if (missingProgram) throw new Error(`The backend tests need ${missingProgram} on PATH; see docs/deployment.md`)

  fs.rmSync(settings.WORKING_DIRECTORY, { recursive: true, force: true })
  console.log(`Starting the servers. Their logs are in ${settings.WORKING_DIRECTORY}`)
  const stopSmtpServer = await startSmtpServer()
  const s3Server = startS3Server()
  const emulators = startEmulators({
    projectId: settings.PROJECT_ID,
    functionsDirectory: createFunctionsPackage(),
    workingDirectory: settings.WORKING_DIRECTORY,
    portOffset: settings.PORT_OFFSET,
  })
  const stopServers = () => Promise.all([stopSmtpServer(), s3Server.stop(), emulators.stop()])
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopServers().then(() => process.exit(1)))

  try {
    await Promise.all([s3Server.ready, emulators.ready])
    process.exitCode = await runJest(process.argv.slice(2))
  } finally {
    await stopServers()
  }
}

runBackendTests().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
