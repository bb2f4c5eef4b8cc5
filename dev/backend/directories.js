const path = require('node:path')

const ROOT_DIRECTORY = path.join(__dirname, '../..')
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache')
const DEV_BACKEND_DIRECTORY = path.join(CACHE_DIRECTORY, 'dev-backend')

module.exports = {
  ROOT_DIRECTORY,
  CACHE_DIRECTORY,
  DEV_BACKEND_DIRECTORY,
  DEV_FUNCTIONS_DIRECTORY: path.join(__dirname, 'functions'),
  MAILBOX_DIRECTORY: path.join(DEV_BACKEND_DIRECTORY, 'mailbox'),
  MEDIA_DIRECTORY: path.join(DEV_BACKEND_DIRECTORY, 'media'),
}
