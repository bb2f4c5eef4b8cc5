import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth'

function toUser({ uid, email }) {
  return { uid, email }
}

/** The `Auth` service: an emailed code is exchanged for a Firebase custom token. */
export class FirebaseAuth {
  constructor({ auth, client, timeouts }) {
    this.auth = auth
    this.client = client
    this.timeouts = timeouts
  }

  subscribe(listener) {
    return onAuthStateChanged(this.auth, user => listener(user && toUser(user)))
  }

  async requestSignInCode({ email, language }) {
    await this.client.callFunction('requestSignInCode', { email, language })
  }

  async signInWithCode({ email, code }) {
    const { customToken, statusToken } = await this.client.callFunction('verifySignInCode', { email, code })
    await this.client.saveStatusToken(statusToken)
    const { user } = await this.client.runRequest(() => signInWithCustomToken(this.auth, customToken))
    return toUser(user)
  }

  signOut() {
    return signOut(this.auth)
  }

  async deleteAccount() {
    const { uid } = await this.client.getSignedInUser()
    const options = { timeoutMs: this.timeouts.accountDeletionMs }
    try {
      await this.client.runUserRequest(() => this.client.callFunction('deleteAccount', null, options), options)
    } catch (error) {
      // Another device or an earlier call has already deleted the account.
      if (error.code === 'accountDeleted') return
      // The deletion of a large account can exceed the timeout. The server finishes a deletion that has started.
      if (error.code === 'unreachable' && (await this.isAccountDeleted(uid))) return
      throw error
    }
  }

  isAccountDeleted(uid) {
    return this.client.isAccountDeleted(uid)
  }
}
