import { RESEND_COOLDOWN_MS, SignInForm } from '../../app/store/account/SignInForm'
import { FakeBackend } from '../fakes/FakeBackend'
import { toFullWidth } from '../support/signInInput'
import { createSignedOutDevice, DEFAULT_EMAIL } from '../support/syncHelpers'

let backend, device, clock, network, form

beforeEach(async () => {
  backend = new FakeBackend()
  device = await createSignedOutDevice(backend)
  clock = device.services.clock
  network = device.services.cloud.network
  form = new SignInForm({ ...device, clock })
})

function submitEmail(emailText = DEFAULT_EMAIL) {
  form.setEmailText(emailText)
  return form.submitEmail()
}

test('shows the address in its normalized form', async () => {
  await submitEmail('　Ｃｏｏｋ＠Example.com ')

  expect(form).toMatchObject({ step: 'code', lastMail: { email: DEFAULT_EMAIL } })
})

test.each(['', 'cook', 'cook@example'])('refuses the address "%s" without a request', async emailText => {
  await submitEmail(emailText)

  expect(form.errorMessageKey).toBe('account.errors.invalidEmail')
  expect(network.countRequests()).toBe(0)
})

test.each([
  ['invalidEmail', 'account.errors.invalidEmail'],
  ['rateLimited', 'account.errors.rateLimited'],
  ['unreachable', 'account.errors.unreachable'],
  ['refused', 'common.actionFailed'],
])('stays on the address when the request fails with %s', async (errorCode, errorMessageKey) => {
  network.failRequests('requestSignInCode', errorCode)

  await submitEmail()

  expect(form).toMatchObject({ step: 'email', activeRequest: null, errorMessageKey })
})

test('a double submit sends one mail', async () => {
  await Promise.all([submitEmail(), submitEmail()])

  expect(backend.sentMails).toHaveLength(1)
})

test.each([
  ['typed', code => code],
  ['full-width', toFullWidth],
  ['pasted', code => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
])('signs in as soon as a %s code is complete', async (_, formatCode) => {
  await submitEmail()

  await form.setCodeText(formatCode(backend.getLastSignInCode(DEFAULT_EMAIL)))

  expect(device.accountStore.email).toBe(DEFAULT_EMAIL)
})

test.each(['12345', '1234567'])('refuses the code %s without using up an attempt', async codeText => {
  await submitEmail()
  await form.setCodeText(codeText)

  await form.submitCode()

  expect(form.errorMessageKey).toBe('account.errors.malformedCode')
  expect(network.countRequests('signInWithCode')).toBe(0)
})

test.each([
  [1_000, 29],
  [20_500, 10],
  [RESEND_COOLDOWN_MS * 2, 0],
])('%i ms after a mail, the cooldown has %i s left', async (elapsedMs, expectedSec) => {
  await submitEmail()

  await clock.advanceTime(elapsedMs)

  expect(form.remainingCooldownSec).toBe(expectedSec)
})

test('submitting the same address during the cooldown keeps the first code', async () => {
  await submitEmail()
  form.showEmailStep()

  await form.submitEmail()

  expect(form.step).toBe('code')
  expect(backend.sentMails).toHaveLength(1)
})

test('the first code still works after a failed resend', async () => {
  await submitEmail()
  network.failRequests('requestSignInCode', 'rateLimited')
  await form.resendCode()

  await form.setCodeText(backend.getLastSignInCode(DEFAULT_EMAIL))

  expect(device.accountStore.isSignedIn).toBe(true)
})
