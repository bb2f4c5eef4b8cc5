const { authenticateRequest } = require('./authenticateRequest')
const { DAY_MS } = require('./durations')
const { forEachIndependently } = require('./independentTasks')
const { getAccountPrefix } = require('./objectKeys')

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

async function isAccountDeleted(context, uid) {
  const user = await context.auth.getUser(uid).catch(ignoreMissingUser)
  return user === null || hasDeletionStarted(context, uid)
}

/** From here on the rules and functions refuse `uid`, and the purge finishes the deletion if nothing else does. */
async function startDeletion(context, uid) {
  await getDeletionCollection(context).doc(uid).set({ requestedAt: Date.now() })
}

/** Idempotent, so a run that timed out is continued by the next one. */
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
  // The old uid's data is left to the purge, because deleting it can exceed the timeout of a sign-in.
  if (user) {
    await startDeletion(context, user.uid)
    await context.auth.deleteUser(user.uid).catch(ignoreMissingUser)
  }
  return context.auth.createUser({ email, emailVerified: true })
}

async function deleteAccount(context, request) {
  // `request.auth` is not checked for revocation.
  const uid = await authenticateRequest(context, request.rawRequest)
  await startDeletion(context, uid)
  await deleteAccountData(context, uid)
}

/** Repeats each deletion, which may have been interrupted or raced by an upload, and removes its day-old document. */
async function finishAccountDeletions(context) {
  const { docs } = await getDeletionCollection(context).get()
  await forEachIndependently(docs, async snapshot => {
    const isExpired = snapshot.get('requestedAt') <= Date.now() - DAY_MS
    await deleteAccountData(context, snapshot.id)
    if (isExpired) await snapshot.ref.delete()
  })
}

module.exports = { deleteAccount, findOrCreateUser, finishAccountDeletions, hasDeletionStarted, isAccountDeleted }
