import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth'

import { HOUR_MS, MINUTE_MS } from '../../functions/durations'
import { expectCloudError, pullPage } from '../contracts/cloudHelpers'
import { generateEmail, toFullWidth } from '../support/signInInput'
import { readMailText, REJECTED_EMAIL } from './servers/smtpServer'
import { adminAuth, adminFirestore, listDocumentPaths, readDocument, updateDocuments } from './support/admin'
import {
  createCloud,
  createSignedInCloud,
  FUNCTIONS_URL,
  getLastSignInCode,
  requestCode,
  restartCloud,
  waitForStoredUser,
} from './support/clients'

let cloud
let email

beforeEach(() => {
  cloud = createCloud()
  email = generateEmail()
})

function submitCode(code) {
  return cloud.auth.signInWithCode({ email, code })
}

async function submitWrongCodes(correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000'
  for (let index = 0; index < attemptCount; index++) await expectCloudError(submitCode(wrongCode), 'invalidCode')
}

async function requestCodes(requestCount) {
  const codes = []
  while (codes.length < requestCount) codes.push(await requestCode(cloud, email))
  return codes
}

/** Moves the stored times of every code and request back by `durationMs`. */
function backdateCodes(durationMs) {
  return updateDocuments(adminFirestore.collection('signInCodes'), ({ codeExpiresAt, requestTimes }) => ({
    codeExpiresAt: codeExpiresAt - durationMs,
    requestTimes: requestTimes.map(time => time - durationMs),
  }))
}

/** `forwardedFor` is the header that Google's front end completes in production. */
async function postCodeRequest(requestedEmail, forwardedFor = '192.0.2.1') {
  const response = await fetch(`${FUNCTIONS_URL}/requestSignInCode`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify({ data: { email: requestedEmail, language: 'en' } }),
  })
  return { status: response.status, body: await response.text() }
}

describe('accounts', () => {
  test('the first sign-in creates a verified account', async () => {
    const user = await submitCode(await requestCode(cloud, email))

    expect(await adminAuth.getUserByEmail(email)).toMatchObject({ ...user, emailVerified: true })
  })

  test('requesting a code creates no account', async () => {
    await requestCode(cloud, email)

    await expect(adminAuth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' })
  })

  test('a padded, full-width, upper-case address signs in to the same account', async () => {
    const { uid } = await createSignedInCloud(email)
    const typedEmail = ` ${toFullWidth(email.toUpperCase())}　`

    await cloud.auth.requestSignInCode({ email: typedEmail, language: 'en' })
    const user = await cloud.auth.signInWithCode({ email: typedEmail, code: getLastSignInCode(email) })

    expect(user).toEqual({ uid, email })
  })

  test('the reply is the same with and without an account', async () => {
    await createSignedInCloud(email)

    const reply = await postCodeRequest(email)

    expect(await postCodeRequest(generateEmail())).toEqual({ status: 200, body: reply.body })
  })

  test('the earlier holder of an unverified address gets no access to the journal', async () => {
    await createUserWithEmailAndPassword(cloud.firebaseAuth, email, 'earlier password')

    const { uid } = await createSignedInCloud(email)

    await expectCloudError(pullPage({ ...cloud, uid }, 'dishes'), 'refused')
    await expect(signInWithEmailAndPassword(cloud.firebaseAuth, email, 'earlier password')).rejects.toMatchObject({
      code: 'auth/wrong-password',
    })
  })

  test('the user stays signed in after a restart', async () => {
    const user = await submitCode(await requestCode(cloud, email))

    expect(await waitForStoredUser(await restartCloud(cloud))).toEqual(user)
  })
})

describe('mail', () => {
  test.each([
    ['en', 'It works once, for 10 minutes.'],
    ['ja', 'このコードは10分間、1回だけ使えます。'],
  ])("is written in the app's language, %s", async (language, expectedText) => {
    await cloud.auth.requestSignInCode({ email, language })

    expect(readMailText(email)).toContain(expectedText)
    expect(readMailText(email)).toMatch(/^\d{6}$/m)
  })

  test.each(['', 'cook', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', null, REJECTED_EMAIL])(
    'is refused for the address %j',
    async invalidEmail => {
      await expectCloudError(cloud.auth.requestSignInCode({ email: invalidEmail, language: 'en' }), 'invalidEmail')
    },
  )
})

describe('a code', () => {
  test('differs between requests', async () => {
    expect(new Set(await requestCodes(3)).size).toBeGreaterThan(1)
  })

  test('is stored only as a hash, like its address', async () => {
    const code = await requestCode(cloud, email)

    const paths = await listDocumentPaths()
    const storedText = JSON.stringify([paths, await Promise.all(paths.map(readDocument))])
    expect(storedText).toContain('codeHash')
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`))
    expect(storedText).not.toContain(email)
  })

  test.each([
    ['in full width', toFullWidth],
    ['as pasted', code => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
  ])('is accepted %s', async (_, formatCode) => {
    expect(await submitCode(formatCode(await requestCode(cloud, email)))).toMatchObject({ email })
  })

  test('is valid after 9 minutes', async () => {
    const code = await requestCode(cloud, email)
    await backdateCodes(9 * MINUTE_MS)

    expect(await submitCode(code)).toMatchObject({ email })
  })

  test('expires after 10 minutes', async () => {
    const code = await requestCode(cloud, email)
    await backdateCodes(10 * MINUTE_MS)

    await expectCloudError(submitCode(code), 'expiredCode')
  })

  test('is valid only for the address that received it', async () => {
    await expectCloudError(submitCode(await requestCode(cloud, generateEmail())), 'expiredCode')
  })

  test('is accepted once under concurrent requests', async () => {
    const code = await requestCode(cloud, email)

    const outcomes = await Promise.allSettled([submitCode(code), submitCode(code), submitCode(code)])

    const results = outcomes.map(outcome => outcome.reason?.code ?? 'signedIn')
    expect(results.sort()).toEqual(['expiredCode', 'expiredCode', 'signedIn'])
  })

  test('is valid after four wrong attempts', async () => {
    const code = await requestCode(cloud, email)
    await submitWrongCodes(code, 4)

    expect(await submitCode(code)).toMatchObject({ email })
  })

  test('is void after five wrong attempts', async () => {
    const code = await requestCode(cloud, email)
    await submitWrongCodes(code, 5)

    await expectCloudError(submitCode(code), 'expiredCode')
  })

  test('that is void can be replaced by a new one', async () => {
    await submitWrongCodes(await requestCode(cloud, email), 5)

    expect(await submitCode(await requestCode(cloud, email))).toMatchObject({ email })
  })
})

describe('rate limits', () => {
  test('refuse the sixth request for an address in an hour, and leave its code valid', async () => {
    const codes = await requestCodes(5)

    await expectCloudError(requestCode(cloud, email), 'rateLimited')

    expect(await submitCode(codes.at(-1))).toMatchObject({ email })
  })

  test('refuse the eleventh request for an address in a day', async () => {
    await requestCodes(5)
    await backdateCodes(HOUR_MS)
    await requestCodes(5)
    await backdateCodes(HOUR_MS)

    await expectCloudError(requestCode(cloud, email), 'rateLimited')
  })

  test.each([
    { caller: '192.0.2.1', nextCaller: '192.0.2.1', status: 429 },
    { caller: '192.0.2.1', nextCaller: '198.51.100.7, 192.0.2.1', status: 429 },
    { caller: '2001:db8:1:2::1', nextCaller: '2001:db8:1:2::2', status: 429 },
    { caller: '2001:db8::1:0:0:1', nextCaller: '2001:db8::2', status: 429 },
    { caller: '2001:db8::1', nextCaller: '2001:db8:0:1::1', status: 200 },
    { caller: '192.0.2.1', nextCaller: '192.0.2.2', status: 200 },
  ])('answer $nextCaller with $status after 60 requests from $caller', async ({ caller, nextCaller, status }) => {
    await postCodeRequest(generateEmail(), caller)
    await updateDocuments(adminFirestore.collection('signInCallers'), ({ requestTimes }) => ({
      requestTimes: Array(60).fill(requestTimes[0]),
    }))

    expect(await postCodeRequest(generateEmail(), nextCaller)).toMatchObject({ status })
  })
})
