const { HttpsError } = require('firebase-functions/https')
const { z } = require('zod')

const { DAY_MS } = require('./durations')
const { getAccountPrefix } = require('./objectKeys')

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
]
const uidSchema = z.string().regex(/^[A-Za-z0-9]{1,128}$/)

function getDeletionCollection({ firestore }) {
  return firestore.collection('accountDeletions')
}

function ignoreMissingUser(error) {
  if (error.code !== 'auth/user-not-found') throw error
  return null
}

async function hasDeletionStarted(context, uid) {
  const snapshot = await getDeletionCollection(context).doc(uid).get()
  return snapshot.exists
}

/** Resolves to the uid of the request's ID token, or to `null` unless it is a valid token from a sign-in by code. */
async function authenticateRequest({ auth }, httpRequest) {
  const idToken = httpRequest.get('Authorization')?.match(/^Bearer (.+)$/)?.[1]
  if (!idToken) return null
  try {
    const claims = await auth.verifyIdToken(idToken, /* checkRevoked */ true)
    return claims.firebase.sign_in_provider === 'custom' ? claims.uid : null
  } catch (error) {
    if (INVALID_TOKEN_CODES.includes(error.code)) return null
    throw error
  }
}

/** Idempotent. The `accountDeletions` document comes first, so that no device writes behind the deletion. */
async function deleteAccount(context, uid) {
  await getDeletionCollection(context).doc(uid).set({ requestedAt: Date.now() })
  await deleteAccountData(context, uid)
}

async function deleteAccountData({ auth, firestore, storage, signInCodeStore }, uid) {
  await storage.deletePrefix(getAccountPrefix(uid))
  await firestore.recursiveDelete(firestore.collection('users').doc(uid))
  const user = await auth.getUser(uid).catch(ignoreMissingUser)
  if (!user) return
  await signInCodeStore.deleteCode(user.email)
  await auth.deleteUser(uid).catch(ignoreMissingUser)
}

/** Resolves to the Auth user of `email`, which the caller has just proved to own. */
async function findOrCreateUser(context, email) {
  const user = await context.auth.getUserByEmail(email).catch(ignoreMissingUser)
  if (user?.emailVerified && !(await hasDeletionStarted(context, user.uid))) return user
  // Anyone may have registered an unverified address. A new uid leaves their password and tokens without access.
  if (user) await deleteAccount(context, user.uid)
  return context.auth.createUser({ email, emailVerified: true })
}

async function deleteOwnAccount(context, request) {
  // `request.auth` is not checked for revocation.
  const uid = await authenticateRequest(context, request.rawRequest)
  if (!uid) throw new HttpsError('unauthenticated', 'The ID token is missing, expired or revoked')
  await deleteAccount(context, uid)
}

/** Needs no ID token, because a deleted account's devices have none. A uid is random, and only they know it. */
async function getAccountStatus(context, request) {
  const { success, data: uid } = uidSchema.safeParse(request.data?.uid)
  if (!success) throw new HttpsError('invalid-argument', 'Expected uid to be 1 to 128 letters and digits')
  const user = await context.auth.getUser(uid).catch(ignoreMissingUser)
  return { isDeleted: user === null || (await hasDeletionStarted(context, uid)) }
}

/** Repeats each day-old deletion, which may have been interrupted or raced by an upload, then removes its document. */
async function finishAccountDeletions(context) {
  const dueQuery = getDeletionCollection(context).where('requestedAt', '<=', Date.now() - DAY_MS)
  for (const snapshot of (await dueQuery.get()).docs) {
    await deleteAccountData(context, snapshot.id)
    await snapshot.ref.delete()
  }
}

module.exports = {
  authenticateRequest,
  deleteOwnAccount,
  findOrCreateUser,
  finishAccountDeletions,
  getAccountStatus,
  hasDeletionStarted,
}
