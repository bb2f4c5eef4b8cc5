const { randomInt } = require('node:crypto')

const { computeKeyedHash } = require('./computeKeyedHash')
const { DAY_MS, HOUR_MS, MINUTE_MS } = require('./durations')
const { createSignInError } = require('./signInRequests')

const CODE_LIFETIME_MINUTES = 10
const MAX_FAILED_ATTEMPT_COUNT = 5
const EMAIL_RATE_LIMITS = [
  { windowMs: HOUR_MS, maxRequestCount: 5 },
  { windowMs: DAY_MS, maxRequestCount: 10 },
]
// Many subscribers of a mobile network share one IPv4 address.
const CALLER_RATE_LIMITS = [{ windowMs: HOUR_MS, maxRequestCount: 60 }]
const DELETION_PAGE_SIZE = 200

/** Returns the rate limit fields of `snapshot` after one more request, or throws if that exceeds `rateLimits`. */
function countRequest(snapshot, rateLimits, now) {
  const selectRecentTimes = windowMs => (snapshot.get('requestTimes') ?? []).filter(time => time > now - windowMs)
  if (rateLimits.some(limit => selectRecentTimes(limit.windowMs).length >= limit.maxRequestCount)) {
    throw createSignInError('rateLimited')
  }
  const longestWindowMs = Math.max(...rateLimits.map(limit => limit.windowMs))
  return { requestTimes: [...selectRecentTimes(longestWindowMs), now], expiresAt: now + longestWindowMs }
}

/** Keeps each address's latest code and the rate limits. Addresses and codes are stored only as keyed hashes. */
class SignInCodeStore {
  constructor(firestore, hashKey) {
    this.firestore = firestore
    this.hashKey = hashKey
    this.codeCollection = firestore.collection('signInCodes')
    this.callerCollection = firestore.collection('signInCallers')
  }

  /** Resolves to a new code for `email`, which replaces any earlier one. */
  async issueCode(email, callerAddress) {
    const code = String(randomInt(1_000_000)).padStart(6, '0')
    const codeReference = this.#getCodeReference(email)
    const callerReference = this.callerCollection.doc(computeKeyedHash(this.hashKey, callerAddress))
    await this.firestore.runTransaction(async transaction => {
      const [codeSnapshot, callerSnapshot] = await transaction.getAll(codeReference, callerReference)
      const now = Date.now()
      transaction.set(callerReference, countRequest(callerSnapshot, CALLER_RATE_LIMITS, now))
      transaction.set(codeReference, {
        ...countRequest(codeSnapshot, EMAIL_RATE_LIMITS, now),
        codeHash: computeKeyedHash(this.hashKey, email, code),
        codeExpiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
        failedAttemptCount: 0,
      })
    })
    return code
  }

  /** Verifies and invalidates the code of `email`, or rejects with `invalidCode` or `expiredCode`. */
  async consumeCode(email, code) {
    const reference = this.#getCodeReference(email)
    // The reason is returned, because throwing would roll back the count of failed attempts.
    const refusalReason = await this.firestore.runTransaction(async transaction => {
      const { codeHash, codeExpiresAt, failedAttemptCount } = (await transaction.get(reference)).data() ?? {}
      const isUsable = codeHash && Date.now() < codeExpiresAt && failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT
      if (!isUsable) return 'expiredCode'
      if (codeHash !== computeKeyedHash(this.hashKey, email, code)) {
        transaction.update(reference, { failedAttemptCount: failedAttemptCount + 1 })
        return 'invalidCode'
      }
      transaction.update(reference, { codeHash: null })
      return null
    })
    if (refusalReason) throw createSignInError(refusalReason)
  }

  async deleteCode(email) {
    await this.#getCodeReference(email).delete()
  }

  /** Deletes the documents whose code and rate limits have all expired. */
  async deleteExpiredDocuments() {
    for (const collection of [this.codeCollection, this.callerCollection]) {
      const pageQuery = collection.where('expiresAt', '<=', Date.now()).limit(DELETION_PAGE_SIZE)
      let deletedCount
      do {
        deletedCount = await this.#deleteMatches(pageQuery)
      } while (deletedCount === DELETION_PAGE_SIZE)
    }
  }

  #deleteMatches(query) {
    return this.firestore.runTransaction(async transaction => {
      const { docs } = await transaction.get(query)
      for (const snapshot of docs) transaction.delete(snapshot.ref)
      return docs.length
    })
  }

  #getCodeReference(email) {
    return this.codeCollection.doc(computeKeyedHash(this.hashKey, email))
  }
}

module.exports = { CODE_LIFETIME_MINUTES, SignInCodeStore }
