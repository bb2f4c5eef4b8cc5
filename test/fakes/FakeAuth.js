import { CloudError } from '../../app/domain/cloudError'
import { FakeEventSource } from './FakeEventSource'

/** One device's `Auth` on a `FakeBackend`. Its session outlasts a restart of the app. */
export class FakeAuth extends FakeEventSource {
  user = null

  constructor(backend, network) {
    super()
    this.backend = backend
    this.network = network
  }

  subscribe(listener) {
    // Firebase also reports the stored session asynchronously.
    Promise.resolve().then(() => this.listeners.has(listener) && listener(this.user))
    return super.subscribe(listener)
  }

  requestSignInCode(request) {
    return this.network.sendRequest('requestSignInCode', () => this.backend.sendSignInCode(request))
  }

  async signInWithCode(request) {
    const user = await this.network.sendRequest('signInWithCode', () => this.backend.verifySignInCode(request))
    this.#setUser(user)
    return user
  }

  async signOut() {
    this.#setUser(null)
  }

  deleteAccount() {
    return this.network.sendRequest('deleteAccount', () => {
      if (!this.user) throw new CloudError('unauthenticated', 'No user is signed in')
      this.backend.deleteAccount(this.user.uid)
    })
  }

  isAccountDeleted(uid) {
    return this.network.sendRequest('isAccountDeleted', () => this.backend.isAccountDeleted(uid))
  }

  #setUser(user) {
    this.user = user
    this.emit(user)
  }
}
