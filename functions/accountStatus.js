// A deleted account's devices have no ID token. They ask about the account with a status token from their sign-in.
const { timingSafeEqual } = require('node:crypto')

const { z } = require('zod')

const { isAccountDeleted } = require('./accounts')
const { computeKeyedHash } = require('./computeKeyedHash')

const requestSchema = z.object({ uid: z.string(), statusToken: z.hash('sha256') })

function createStatusToken({ signInHashKey }, uid) {
  return computeKeyedHash(signInHashKey, 'statusToken', uid)
}

function isValidStatusToken(context, { uid, statusToken }) {
  return timingSafeEqual(Buffer.from(statusToken), Buffer.from(createStatusToken(context, uid)))
}

/** Without the status token of `uid`, the reply is the same for every uid. */
async function getAccountStatus(context, request) {
  const { success, data } = requestSchema.safeParse(request.data)
  if (!success || !isValidStatusToken(context, data)) return { isDeleted: false }
  return { isDeleted: await isAccountDeleted(context, data.uid) }
}

module.exports = { createStatusToken, getAccountStatus }
