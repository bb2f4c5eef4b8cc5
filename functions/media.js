const { HttpsError } = require('firebase-functions/https')

const { hasDeletionStarted } = require('./accounts')
const { authenticateRequest } = require('./authenticateRequest')
const { getObjectKey, isMediaKey } = require('./objectKeys')

// Equals MAX_STORED_FILE_BYTES in app/domain/limits.js.
const MAX_FILE_BYTES = 30_000_000

function sendError(response, status, message) {
  response.status(status).json({ error: message })
}

async function receiveFile({ storage, objectKey, request, response }) {
  const byteCount = request.rawBody?.length ?? 0
  if (byteCount === 0) return sendError(response, 400, 'Expected a file as the request body')
  if (byteCount > MAX_FILE_BYTES) {
    return sendError(response, 413, `Expected at most ${MAX_FILE_BYTES} bytes, received ${byteCount}`)
  }
  await storage.putObject(objectKey, request.rawBody)
  response.status(204).end()
}

async function sendFile({ storage, objectKey, response }) {
  const body = await storage.getObject(objectKey)
  if (!body) return sendError(response, 404, 'No file has this media key')
  // The body is buffered, because a streamed response is limited to 10 MB.
  response.type('application/octet-stream').send(body)
}

async function deleteFile({ storage, objectKey, response }) {
  await storage.deleteObject(objectKey)
  response.status(204).end()
}

const METHOD_HANDLERS = { PUT: receiveFile, GET: sendFile, DELETE: deleteFile }

async function routeRequest(context, request, response) {
  const uid = await authenticateRequest(context, request)
  if (await hasDeletionStarted(context, uid)) return sendError(response, 401, 'The account was deleted')

  const mediaKey = request.path.slice(1)
  if (!isMediaKey(mediaKey)) return sendError(response, 400, 'Expected the path /<mediaId>.<thumbnail or full>')
  const handleMethod = METHOD_HANDLERS[request.method]
  if (!handleMethod) return sendError(response, 405, `Expected PUT, GET or DELETE, received ${request.method}`)
  await handleMethod({ storage: context.storage, objectKey: getObjectKey(uid, mediaKey), request, response })
}

/** Serves `/<mediaKey>` from the files of the ID token's account. */
async function handleMediaRequest(context, request, response) {
  // A deleted photo must not survive in the phone's HTTP cache.
  response.set('Cache-Control', 'no-store')
  try {
    await routeRequest(context, request, response)
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error
    sendError(response, error.httpErrorCode.status, error.message)
  }
}

module.exports = { handleMediaRequest }
