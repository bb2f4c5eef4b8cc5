import { ENTITIES } from '../../app/domain/records'
import { purgeExpiredData } from '../../functions'
import { HOUR_MS } from '../../functions/durations'
import {
  buildPushItem,
  buildRecord,
  expectCloudError,
  expectEveryRequestToFail,
  pullRecords,
  pushItems,
  uploadContent,
} from '../contracts/cloudHelpers'
import { listObjectNames, putObject } from './servers/s3Server'
import { adminAuth, listDocumentPaths, markAccountDeleted } from './support/admin'
import { createCloud, createSignedInCloud, restartCloud, revokeSessions, waitForStoredUser } from './support/clients'

afterEach(() => jest.restoreAllMocks())

async function createAccountWithData() {
  const cloud = await createSignedInCloud()
  const items = ENTITIES.map(entity => buildPushItem(entity))
  await pushItems(cloud, items)
  await uploadContent(cloud, 'media-1.full')
  return cloud
}

describe('an account deletion', () => {
  test('leaves no document, object or Auth user but the accountDeletions document', async () => {
    const { auth, uid } = await createAccountWithData()

    await auth.deleteAccount()

    // The rate limit of a network address belongs to no account.
    expect(await listDocumentPaths()).toEqual([`accountDeletions/${uid}`, expect.stringMatching(/^signInCallers\//)])
    expect(await listObjectNames(uid)).toEqual([])
    await expect(adminAuth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' })
  })

  test('deletes more objects than one listing returns', async () => {
    const { auth, uid } = await createSignedInCloud()
    await Promise.all(
      Array.from({ length: 120 }, (_, index) => putObject(`users/${uid}/media-${index}.full`, 'content')),
    )

    await auth.deleteAccount()

    expect(await listObjectNames(uid)).toEqual([])
  })

  test('leaves other accounts as they are', async () => {
    const otherCloud = await createAccountWithData()
    const cloud = await createAccountWithData()

    await cloud.auth.deleteAccount()

    expect(await pullRecords(otherCloud, 'dishes')).toEqual([buildRecord('dishes')])
    expect(await listObjectNames(otherCloud.uid)).toEqual(['media-1.full'])
  })

  test('is refused for a revoked session', async () => {
    const { auth, uid } = await createAccountWithData()
    await revokeSessions(uid)

    await expectCloudError(auth.deleteAccount(), 'unauthenticated')

    expect(await listObjectNames(uid)).toEqual(['media-1.full'])
  })

  test('closes the account from its first step on', async () => {
    const cloud = await createAccountWithData()

    await markAccountDeleted(cloud.uid)

    await expectEveryRequestToFail(cloud, 'accountDeleted')
  })

  test('is finished by a retry after an interruption', async () => {
    const { auth, uid } = await createAccountWithData()
    await markAccountDeleted(uid)

    await auth.deleteAccount()

    expect(await listObjectNames(uid)).toEqual([])
  })

  test('lets the address start an empty account after an interruption', async () => {
    const { uid, email } = await createAccountWithData()
    await markAccountDeleted(uid)

    const newCloud = await createSignedInCloud(email)

    expect(await pullRecords(newCloud, 'dishes')).toEqual([])
  })

  test('is finished by the purge after a new sign-in, which keeps its account', async () => {
    const { uid, email } = await createAccountWithData()
    await markAccountDeleted(uid)
    const newCloud = await createSignedInCloud(email)

    await purgeExpiredData.run({})

    expect(await listObjectNames(uid)).toEqual([])
    expect(await adminAuth.getUserByEmail(email)).toMatchObject({ uid: newCloud.uid })
  })

  test('counts as done when its request fails after the deletion has started', async () => {
    const { auth, uid } = await createSignedInCloud()
    await markAccountDeleted(uid)
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'))

    await expect(auth.deleteAccount()).resolves.toBeUndefined()
  })

  test('fails when its request does not reach the server', async () => {
    const { auth } = await createSignedInCloud()
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'))

    await expectCloudError(auth.deleteAccount(), 'unreachable')
  })

  test.each([
    ['never signed in', createCloud],
    ['signed in to another account', createSignedInCloud],
  ])('is not disclosed to a device that %s', async (_, createOtherCloud) => {
    const existingAccount = await createSignedInCloud()
    const deletedAccount = await createSignedInCloud()
    await deletedAccount.auth.deleteAccount()

    const { auth } = await createOtherCloud()

    expect(await auth.isAccountDeleted(deletedAccount.uid)).toBe(false)
    expect(await auth.isAccountDeleted(existingAccount.uid)).toBe(false)
  })

  test('is reported to a device whose token refresh fails', async () => {
    const cloud = await createSignedInCloud()
    await (await createSignedInCloud(cloud.email)).auth.deleteAccount()

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * HOUR_MS)

    await expect(cloud.recordStore.getRevisionCounter(cloud.uid)).rejects.toMatchObject({
      code: 'accountDeleted',
      cause: { code: 'unauthenticated' },
    })
  })

  test('ends the stored session of a device that starts afterwards', async () => {
    const cloud = await createSignedInCloud()
    await (await createSignedInCloud(cloud.email)).auth.deleteAccount()

    expect(await waitForStoredUser(await restartCloud(cloud))).toBeNull()
  })
})
