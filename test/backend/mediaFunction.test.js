import { createUserWithEmailAndPassword } from 'firebase/auth'

import { MAX_STORED_FILE_BYTES } from '../../app/domain/limits'
import { authenticateRequest } from '../../functions/authenticateRequest'
import { downloadBytes, expectCloudError, uploadContent } from '../contracts/cloudHelpers'
import { generateEmail } from '../support/signInInput'
import { adminAuth } from './support/admin'
import { createCloud, createSignedInCloud, FUNCTIONS_URL, revokeSessions } from './support/clients'

const MEDIA_KEY = 'media-1.full'

let cloud
let idToken

beforeEach(async () => {
  cloud = await createSignedInCloud()
  idToken = await cloud.firebaseAuth.currentUser.getIdToken()
})

function sendMediaRequest({
  method,
  mediaPath = MEDIA_KEY,
  token,
  body = method === 'PUT' ? 'new content' : undefined,
}) {
  const headers = { 'Content-Type': 'application/octet-stream', ...(token && { Authorization: `Bearer ${token}` }) }
  return fetch(`${FUNCTIONS_URL}/media/${mediaPath}`, { method, headers, body })
}

async function expectStatusOfEveryMethod(request, expectedStatus) {
  for (const method of ['GET', 'PUT', 'DELETE']) {
    const { status } = await sendMediaRequest({ ...request, method })
    expect({ method, status }).toEqual({ method, status: expectedStatus })
  }
}

test('refuses a missing token', async () => {
  await expectStatusOfEveryMethod({ token: null }, 401)
})

test('refuses a token that it cannot verify, with a status that ends no session', async () => {
  await expectStatusOfEveryMethod({ token: 'not-a-token' }, 403)
})

test('refuses a revoked token, which the client reports as unauthenticated', async () => {
  await revokeSessions(cloud.uid)

  await expectStatusOfEveryMethod({ token: idToken }, 401)
  await expectCloudError(uploadContent(cloud, MEDIA_KEY), 'unauthenticated')
})

test('asks for the revocation check, which only the emulator makes by default', async () => {
  const verifyIdToken = jest.spyOn(adminAuth, 'verifyIdToken')

  await authenticateRequest({ auth: adminAuth }, new Headers({ Authorization: `Bearer ${idToken}` }))

  expect(verifyIdToken).toHaveBeenCalledWith(idToken, true)
})

test('refuses a token that does not come from a sign-in by code', async () => {
  const { user } = await createUserWithEmailAndPassword(createCloud().firebaseAuth, generateEmail(), 'password')

  await expectStatusOfEveryMethod({ token: await user.getIdToken() }, 401)
})

test("refuses another user's key", async () => {
  const otherCloud = await createSignedInCloud()
  await uploadContent(otherCloud, MEDIA_KEY, 'private content')

  for (const mediaPath of [
    `users/${otherCloud.uid}/${MEDIA_KEY}`,
    encodeURIComponent(`../${otherCloud.uid}/${MEDIA_KEY}`),
  ]) {
    await expectStatusOfEveryMethod({ mediaPath, token: idToken }, 400)
  }

  expect(String(await downloadBytes(otherCloud, MEDIA_KEY))).toBe('private content')
})

test('refuses an oversized body, and names the limit', async () => {
  const body = Buffer.alloc(MAX_STORED_FILE_BYTES + 1)

  const response = await sendMediaRequest({ method: 'PUT', token: idToken, body })

  expect(response.status).toBe(413)
  expect(await response.text()).toContain(`at most ${MAX_STORED_FILE_BYTES} bytes`)
})

test('refuses other methods', async () => {
  expect((await sendMediaRequest({ method: 'POST', token: idToken })).status).toBe(405)
})

test('forbids caching a downloaded file', async () => {
  await uploadContent(cloud, MEDIA_KEY)

  const response = await sendMediaRequest({ method: 'GET', token: idToken })

  expect([response.status, response.headers.get('Cache-Control')]).toEqual([200, 'no-store'])
})
