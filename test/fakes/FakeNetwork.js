import { CloudError } from '../../app/domain/cloudError'

/** Selects every request in the methods of `FakeNetwork`. */
export const ALL_REQUESTS = '*'
export const REQUEST_TIMEOUT_MS = 20_000

/** One device's connection to a `FakeBackend`. A request is named after its method, such as `pushRecords`. */
export class FakeNetwork {
  /** The name of every request that the device attempted, in order. */
  requestNames = []
  #interceptors = new Map()

  constructor({ connectivity, clock }) {
    this.connectivity = connectivity
    this.clock = clock
  }

  countRequests(requestName = ALL_REQUESTS) {
    return this.requestNames.filter(name => requestName === ALL_REQUESTS || name === requestName).length
  }

  /** Calls `interceptor` in place of each such request, with the function that makes the server handle it. */
  interceptRequests(requestName, interceptor) {
    this.#interceptors.set(requestName, interceptor)
  }

  clearFaults() {
    this.#interceptors.clear()
  }

  /** The requests never reach the server. */
  failRequests(requestName, code = 'unreachable') {
    this.interceptRequests(requestName, async () => {
      throw new CloudError(code, `Injected failure of ${requestName}`)
    })
  }

  /** The first `successCount` requests succeed, and the others never reach the server. */
  failRequestsAfter(requestName, successCount) {
    let requestCount = 0
    this.interceptRequests(requestName, async handleRequest => {
      if (requestCount++ < successCount) return handleRequest()
      throw new CloudError('unreachable', `Injected failure of ${requestName} after ${successCount} requests`)
    })
  }

  /** The server handles the requests, but the device sees them fail. */
  dropReplies(requestName) {
    this.interceptRequests(requestName, async handleRequest => {
      await handleRequest()
      throw new CloudError('unreachable', `Injected loss of the reply to ${requestName}`)
    })
  }

  /** The requests fail once the device's clock has advanced by `REQUEST_TIMEOUT_MS`. */
  timeOutRequests(requestName) {
    this.interceptRequests(requestName, async () => {
      await new Promise(resolve => this.clock.startTimer(resolve, REQUEST_TIMEOUT_MS))
      throw new CloudError('unreachable', `Injected timeout of ${requestName}`)
    })
  }

  /**
   * The server handles the requests, but their replies wait for `releaseReplies`. `firstReply` resolves once one waits.
   * @returns {{ firstReply: Promise<void>, releaseReplies: () => void }}
   */
  delayReplies(requestName) {
    let reportFirstReply, releaseReplies
    const firstReply = new Promise(resolve => (reportFirstReply = resolve))
    const release = new Promise(resolve => (releaseReplies = resolve))
    this.interceptRequests(requestName, async handleRequest => {
      const reply = await handleRequest()
      reportFirstReply()
      await release
      return reply
    })
    return { firstReply, releaseReplies }
  }

  async sendRequest(requestName, handler, signal) {
    this.requestNames.push(requestName)
    if (!this.connectivity.isOnline) throw new CloudError('unreachable', `${requestName} was sent while offline`)
    const handleRequest = async () => handler()
    const interceptor = this.#interceptors.get(requestName) ?? this.#interceptors.get(ALL_REQUESTS)
    const reply = await (interceptor ? interceptor(handleRequest) : handleRequest())
    if (signal?.aborted) throw new CloudError('unreachable', `${requestName} was aborted`)
    return reply
  }
}
