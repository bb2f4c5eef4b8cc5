import { httpsCallableFromURL } from 'firebase/functions'

import { CloudError } from '../domain/cloudError'
import { toCloudError } from './errorMapping'

const STATUS_TOKEN_KEY = 'accountStatusToken'

/** Gives every request its timeout, its session check and its `CloudError`. */
export class BackendClient {
  constructor({ auth, functions, functionsUrl, settingsStorage, timeouts }) {
    this.auth = auth
    this.functions = functions
    this.functionsUrl = functionsUrl
    this.settingsStorage = settingsStorage
    this.timeouts = timeouts
  }

  /**
   * Calls `sendRequest` with a signal that aborts after `timeoutMs` or with `signal`. The result rejects at that moment
   * even if `sendRequest` ignores its signal, as Firebase SDK calls do.
   */
  async runRequest(sendRequest, { timeoutMs = this.timeouts.requestMs, signal } = {}) {
    if (signal?.aborted) throw new CloudError('unreachable', 'Request aborted before it was sent')
    const controller = new AbortController()
    const abortRequest = () => controller.abort()
    const abortRejection = new Promise((_, reject) => {
      controller.signal.addEventListener('abort', () => {
        const message = signal?.aborted ? 'Request aborted' : `Request timed out after ${timeoutMs} ms`
        reject(new CloudError('unreachable', message))
      })
    })
    const timer = setTimeout(abortRequest, timeoutMs)
    signal?.addEventListener('abort', abortRequest)
    try {
      return await Promise.race([sendRequest(controller.signal), abortRejection])
    } catch (error) {
      throw toCloudError(error)
    } finally {
      clearTimeout(timer)
      signal?.removeEventListener('abort', abortRequest)
    }
  }

  /** Like `runRequest`, but calls `sendRequest({ idToken, signal })`, and only while a user is signed in. */
  async runUserRequest(sendRequest, options) {
    const user = await this.getSignedInUser(options?.signal)
    try {
      return await this.#runWithIdToken(user, sendRequest, options)
    } catch (error) {
      // The rules and the token refresh answer for a deleted account as for an invalid record or a revoked session.
      const isDenied = error.code === 'refused' || error.code === 'unauthenticated'
      if (isDenied && (await this.isAccountDeleted(user.uid))) {
        throw new CloudError('accountDeleted', `Account ${user.uid} was deleted`, { cause: error })
      }
      throw error
    }
  }

  /** Waits until the stored session is loaded. */
  async getSignedInUser(signal) {
    await this.runRequest(() => this.auth.authStateReady(), { signal })
    if (!this.auth.currentUser) throw new CloudError('unauthenticated', 'No user is signed in')
    return this.auth.currentUser
  }

  /** Resolves to the reply of the callable function `name`. */
  async callFunction(name, data, { timeoutMs = this.timeouts.requestMs } = {}) {
    const callable = httpsCallableFromURL(this.functions, `${this.functionsUrl}/${name}`, { timeout: timeoutMs })
    // The SDK's own timeout starts only after its token refresh.
    const reply = await this.runRequest(() => callable(data), { timeoutMs })
    return reply.data
  }

  /** The status token proves a past sign-in to `getAccountStatus`, and grants nothing else. It outlives the session. */
  saveStatusToken(statusToken) {
    return this.settingsStorage.setItem(STATUS_TOKEN_KEY, statusToken)
  }

  async isAccountDeleted(uid) {
    const statusToken = await this.settingsStorage.getItem(STATUS_TOKEN_KEY)
    const { isDeleted } = await this.callFunction('getAccountStatus', { uid, statusToken })
    return isDeleted
  }

  async #runWithIdToken(user, sendRequest, options) {
    const runAttempt = ({ forceRefresh }) =>
      this.runRequest(async signal => sendRequest({ idToken: await user.getIdToken(forceRefresh), signal }), options)
    try {
      return await runAttempt({ forceRefresh: false })
    } catch (error) {
      if (error.code !== 'unauthenticated' || this.auth.currentUser !== user) throw error
      // An ID token can expire during a long upload or after a clock change, which does not end the session.
      return runAttempt({ forceRefresh: true })
    }
  }
}
