import {
  buildPushItem,
  downloadBytes,
  expectCloudError,
  expectEveryRequestToFail,
  pullPage,
  pullRecords,
  pushItems,
  uploadContent,
} from '../contracts/cloudHelpers'
import { generateEmail } from '../support/signInInput'
import { adminFirestore } from './support/admin'
import { BackendProxy } from './support/BackendProxy'
import { createCloud, createSignedInCloud, restartCloud, waitForStoredUser } from './support/clients'
import { NodeFileTransfer } from './support/NodeFileTransfer'

const SHORT_TIMEOUTS = { requestMs: 100, accountDeletionMs: 100, transferMs: 100 }

describe('a signed-out client', () => {
  test('sends no request on a fresh install', async () => {
    const proxy = await BackendProxy.start()
    const cloud = createCloud({ emulatorPorts: proxy.emulatorPorts })

    expect(await waitForStoredUser(cloud)).toBeNull()
    await expectEveryRequestToFail({ ...cloud, uid: 'uid' }, 'unauthenticated')

    expect(proxy.receivedByteCount).toBe(0)
  })

  test('sends no request from the sign-out on, also after a restart', async () => {
    const proxy = await BackendProxy.start()
    const options = { emulatorPorts: proxy.emulatorPorts }
    const cloud = await createSignedInCloud(generateEmail(), options)
    const signInByteCount = proxy.receivedByteCount

    await cloud.auth.signOut()
    await expectEveryRequestToFail({ ...(await restartCloud(cloud, options)), uid: cloud.uid }, 'unauthenticated')

    expect(signInByteCount).toBeGreaterThan(0)
    expect(proxy.receivedByteCount).toBe(signInByteCount)
  })
})

describe.each(['down', 'unresponsive'])('with the backend %s', mode => {
  let proxy
  let options
  let signedInCloud

  beforeEach(async () => {
    proxy = await BackendProxy.start()
    options = { emulatorPorts: proxy.emulatorPorts, timeouts: SHORT_TIMEOUTS }
    signedInCloud = await createSignedInCloud()
  })

  test('every request fails as unreachable', async () => {
    const { uid, email } = signedInCloud
    const cloud = await restartCloud(signedInCloud, options)
    await waitForStoredUser(cloud)

    proxy.setMode(mode)

    await expectEveryRequestToFail({ ...cloud, uid }, 'unreachable')
    await expectCloudError(cloud.auth.requestSignInCode({ email, language: 'en' }), 'unreachable')
    await expectCloudError(cloud.auth.signInWithCode({ email, code: '123456' }), 'unreachable')
    await expectCloudError(cloud.auth.isAccountDeleted(uid), 'unreachable')
    await expectCloudError(cloud.auth.deleteAccount(), 'unreachable')
  })

  test('a request at launch fails as unreachable, not as unauthenticated', async () => {
    proxy.setMode(mode)

    const cloud = await restartCloud(signedInCloud, options)

    await expectCloudError(cloud.recordStore.getRevisionCounter(signedInCloud.uid), 'unreachable')
  })
})

test('an upload that outlasts its ID token is sent again', async () => {
  const cloud = await createSignedInCloud()
  jest.spyOn(NodeFileTransfer.prototype, 'uploadFile').mockResolvedValueOnce({ status: 401 })

  await uploadContent(cloud, 'media-1.full', 'video')

  expect(String(await downloadBytes(cloud, 'media-1.full'))).toBe('video')
})

describe('an invalid document on the server', () => {
  let cloud

  beforeEach(async () => {
    cloud = await createSignedInCloud()
    await pushItems(cloud, [buildPushItem('dishes', { id: 'a' }), buildPushItem('dishes', { id: 'b' })])
    await adminFirestore.doc(`users/${cloud.uid}/dishes/a`).update({ cookedOn: '2027-02-31' })
  })

  test('is left out of a pull, which continues after it', async () => {
    const { records, nextPageToken } = await pullPage(cloud, 'dishes', { pageSize: 1 })

    expect(records).toEqual([])
    expect(await pullRecords(cloud, 'dishes', { pageSize: 1, pageToken: nextPageToken })).toMatchObject([{ id: 'b' }])
  })

  test('is not returned to an older push', async () => {
    await expectCloudError(pushItems(cloud, [buildPushItem('dishes', { id: 'a', updatedAt: 1 })]), 'refused')
  })

  test('is replaced by a newer push', async () => {
    await pushItems(cloud, [buildPushItem('dishes', { id: 'a', updatedAt: 2_000 })])

    expect(await pullRecords(cloud, 'dishes')).toMatchObject([{ id: 'b' }, { id: 'a' }])
  })
})
