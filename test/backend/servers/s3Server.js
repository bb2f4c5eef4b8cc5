const { spawn } = require('node:child_process')
const { once } = require('node:events')
const fs = require('node:fs')
const path = require('node:path')

const { S3 } = require('@aws-sdk/client-s3')

const { waitForServer } = require('../../../dev/backend/waitForServer')
const { FUNCTION_PARAMETERS, FUNCTION_SECRETS, HOST, SEAWEEDFS_PORTS, WORKING_DIRECTORY } = require('../settings')

const { S3_BUCKET, S3_ENDPOINT, S3_REGION } = FUNCTION_PARAMETERS
const { S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = FUNCTION_SECRETS

const client = new S3({
  endpoint: S3_ENDPOINT,
  region: S3_REGION,
  credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
  forcePathStyle: true,
})

async function tryCreateBucket() {
  const [outcome] = await Promise.allSettled([client.createBucket({ Bucket: S3_BUCKET })])
  return outcome.status === 'fulfilled'
}

/** Starts SeaweedFS with an empty bucket, and returns `{ ready, stop }`. */
function startS3Server() {
  const dataDirectory = path.join(WORKING_DIRECTORY, 'seaweedfs')
  fs.mkdirSync(dataDirectory, { recursive: true })
  const logDescriptor = fs.openSync(path.join(WORKING_DIRECTORY, 'seaweedfs.log'), 'w')
  const serverProcess = spawn(
    'weed',
    [
      'server',
      '-s3',
      `-dir=${dataDirectory}`,
      `-ip=${HOST}`,
      `-ip.bind=${HOST}`,
      ...Object.entries(SEAWEEDFS_PORTS).map(([component, port]) => `-${component}.port=${port}`),
      '-s3.port.iceberg=0',
      '-master.telemetry=false',
      '-volume.max=32',
      '-volume.minFreeSpace=0',
    ],
    {
      env: { ...process.env, AWS_ACCESS_KEY_ID: S3_ACCESS_KEY_ID, AWS_SECRET_ACCESS_KEY: S3_SECRET_ACCESS_KEY },
      stdio: ['ignore', logDescriptor, logDescriptor],
    },
  )
  const exited = once(serverProcess, 'exit')

  async function stop() {
    // Its data is disposable, and a graceful shutdown takes more than 10 seconds.
    serverProcess.kill('SIGKILL')
    await exited
  }

  return { ready: waitForServer(serverProcess, tryCreateBucket), stop }
}

/** Resolves to the names of the objects whose key contains `uid`, sorted. */
async function listObjectNames(uid) {
  const { Contents = [] } = await client.listObjectsV2({ Bucket: S3_BUCKET })
  return Contents.filter(({ Key }) => Key.includes(uid)).map(({ Key }) => path.posix.basename(Key))
}

async function putObject(key, content) {
  await client.putObject({ Bucket: S3_BUCKET, Key: key, Body: content })
}

module.exports = { listObjectNames, putObject, startS3Server }
