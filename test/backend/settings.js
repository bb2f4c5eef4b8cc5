const path = require('node:path')

const { CACHE_DIRECTORY } = require('../../dev/backend/directories')
const { getEmulatorPorts } = require('../../dev/backend/emulators')

const HOST = '127.0.0.1'
const PROJECT_ID = 'demo-okawari-test'
// The offset lets these tests run beside `npm run dev`.
const PORT_OFFSET = 10_000
const EMULATOR_PORTS = getEmulatorPorts(PORT_OFFSET)
const SMTP_PORT = 16025
const SEAWEEDFS_PORTS = { master: 16333, volume: 16334, filer: 16335, s3: 16336 }
const WORKING_DIRECTORY = path.join(CACHE_DIRECTORY, 'test-backend')

const FUNCTION_PARAMETERS = {
  MAIL_FROM: 'Okawari <no-reply@example.com>',
  S3_ENDPOINT: `http://${HOST}:${SEAWEEDFS_PORTS.s3}`,
  S3_REGION: 'us-east-1',
  S3_BUCKET: 'okawari-media',
}

const FUNCTION_SECRETS = {
  SMTP_URL: `smtp://${HOST}:${SMTP_PORT}`,
  S3_ACCESS_KEY_ID: 'test-access-key',
  S3_SECRET_ACCESS_KEY: 'test-secret-key',
  SIGN_IN_HASH_KEY: 'test-hash-key',
}

module.exports = {
  EMULATOR_PORTS,
  FUNCTION_PARAMETERS,
  FUNCTION_SECRETS,
  HOST,
  PORT_OFFSET,
  PROJECT_ID,
  SEAWEEDFS_PORTS,
  SMTP_PORT,
  WORKING_DIRECTORY,
}
