import { action, makeObservable, observable } from 'mobx'

import { isValidEmail, isValidSignInCode, normalizeEmail, normalizeSignInCode } from '../../domain/signIn'
import { getAccountErrorMessageKey } from './errorMessages'

export const RESEND_COOLDOWN_MS = 30_000

/** The two steps of a sign-in: an address, then the code that was mailed to it. */
export class SignInForm {
  /** @type {'email' | 'code'} */
  step = 'email'
  emailText = ''
  /** @type {{ email: string, sentAt: number } | null} */
  lastMail = null
  /** @type {'sendCode' | 'verifyCode' | null} */
  activeRequest = null
  errorMessageKey = null
  remainingCooldownSec = 0
  #codeText = ''
  #cancelCooldownTimer = null

  constructor({ accountStore, toastStore, clock }) {
    this.accountStore = accountStore
    this.toastStore = toastStore
    this.clock = clock
    makeObservable(this, {
      step: observable,
      lastMail: observable.ref,
      activeRequest: observable,
      errorMessageKey: observable,
      remainingCooldownSec: observable,
      setState: action,
    })
  }

  setEmailText = emailText => this.setState({ emailText, errorMessageKey: null })

  submitEmail = async () => {
    const email = normalizeEmail(this.emailText)
    if (!isValidEmail(email)) this.setState({ errorMessageKey: 'account.errors.invalidEmail' })
    else if (email === this.lastMail?.email && this.remainingCooldownSec > 0) this.#showCodeStep()
    else await this.#sendCode(email)
  }

  showEmailStep = () => this.setState({ step: 'email', errorMessageKey: null })

  /** Submits the code once it is complete, because the number pad on iOS has no return key. */
  setCodeText = async codeText => {
    this.#codeText = codeText
    this.setState({ errorMessageKey: null })
    if (isValidSignInCode(codeText)) await this.submitCode()
  }

  submitCode = async () => {
    const code = normalizeSignInCode(this.#codeText)
    if (!isValidSignInCode(code)) this.setState({ errorMessageKey: 'account.errors.malformedCode' })
    else await this.#runRequest('verifyCode', () => this.accountStore.signInWithCode(this.lastMail.email, code))
  }

  resendCode = async () => {
    if (await this.#sendCode(this.lastMail.email)) this.toastStore.showToast('account.code.resent')
  }

  setState(state) {
    Object.assign(this, state)
  }

  #sendCode(email) {
    return this.#runRequest('sendCode', async () => {
      await this.accountStore.requestSignInCode(email)
      this.setState({ lastMail: { email, sentAt: this.clock.now() } })
      this.#updateCooldown()
      this.#showCodeStep()
    })
  }

  #showCodeStep() {
    this.#codeText = ''
    this.setState({ step: 'code', errorMessageKey: null })
  }

  /** Resolves to whether `sendRequest` ran and succeeded. It does not run while another request is active. */
  async #runRequest(requestName, sendRequest) {
    if (this.activeRequest) return false
    this.setState({ activeRequest: requestName, errorMessageKey: null })
    try {
      await sendRequest()
      return true
    } catch (error) {
      this.setState({ errorMessageKey: getAccountErrorMessageKey(error) })
      return false
    } finally {
      this.setState({ activeRequest: null })
    }
  }

  /** Reads the clock on each tick, because timers are suspended while the user is in the mail app. */
  #updateCooldown = () => {
    const remainingMs = Math.max(this.lastMail.sentAt + RESEND_COOLDOWN_MS - this.clock.now(), 0)
    this.setState({ remainingCooldownSec: Math.ceil(remainingMs / 1000) })
    this.#cancelCooldownTimer?.()
    if (remainingMs > 0) this.#cancelCooldownTimer = this.clock.startTimer(this.#updateCooldown, 1000)
  }
}
