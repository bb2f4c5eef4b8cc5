const { initializeApp } = require('firebase-admin/app')
const { getAuth } = require('firebase-admin/auth')
const { getFirestore } = require('firebase-admin/firestore')
const { onCall, onRequest } = require('firebase-functions/https')
const { onSchedule } = require('firebase-functions/scheduler')

const { deleteAccount } = require('./accounts')
const { getAccountStatus } = require('./accountStatus')
const { handleMediaRequest } = require('./media')
const { purgeExpiredData } = require('./purge')
const { requestSignInCode, verifySignInCode } = require('./signIn')
const { SignInCodeStore } = require('./SignInCodeStore')

// app/api/createFirebaseCloud.js calls the functions in this region.
const REGION = 'asia-northeast1'

/**
 * @typedef {{ sendMail: (mail: { to: string, subject: string, text: string }) => Promise<unknown> }} Mailer
 *
 * @typedef {object} ObjectStorage
 * @property {(key: string, body: Buffer) => Promise<void>} putObject
 * @property {(key: string) => Promise<Buffer | null>} getObject Resolves to `null` for a missing key.
 * @property {(key: string) => Promise<void>} deleteObject Accepts a missing key.
 * @property {(prefix: string) => Promise<void>} deletePrefix Deletes every object under `prefix`, which ends with "/".
 */

/**
 * Returns the Cloud Functions that an entry point exports.
 * @param {object} options
 * @param {() => { mailer: Mailer, storage: ObjectStorage, signInHashKey: string }} options.createServices Called at the
 *   first request, because secrets have no value while the CLI loads the entry point to deploy it.
 * @param {object[]} [options.secrets] The secrets that `createServices` reads.
 */
function createFunctions({ createServices, secrets = [] }) {
  const app = initializeApp()
  let context = null

  function createContext() {
    const { mailer, storage, signInHashKey } = createServices()
    const firestore = getFirestore(app)
    const signInCodeStore = new SignInCodeStore(firestore, signInHashKey)
    return { auth: getAuth(app), firestore, mailer, storage, signInCodeStore, signInHashKey }
  }

  function bindContext(handler) {
    return (request, response) => {
      context ??= createContext()
      return handler(context, request, response)
    }
  }

  const options = { region: REGION, secrets, memory: '512MiB', maxInstances: 20 }
  return {
    requestSignInCode: onCall(options, bindContext(requestSignInCode)),
    verifySignInCode: onCall(options, bindContext(verifySignInCode)),
    getAccountStatus: onCall(options, bindContext(getAccountStatus)),
    deleteAccount: onCall({ ...options, timeoutSeconds: 540 }, bindContext(deleteAccount)),
    // Each concurrent request holds a whole file in memory.
    media: onRequest(
      { ...options, memory: '1GiB', concurrency: 8, timeoutSeconds: 540 },
      bindContext(handleMediaRequest),
    ),
    purgeExpiredData: onSchedule(
      { ...options, schedule: 'every day 03:00', timeZone: 'Asia/Tokyo', timeoutSeconds: 1800, retryCount: 3 },
      bindContext(purgeExpiredData),
    ),
  }
}

module.exports = { createFunctions }
