import { MEDIA_DIRECTORY } from '../../app/domain/mediaPaths'
import { ALL_REQUESTS } from '../fakes/FakeNetwork'
import { addDish, createMediaItem, editDish, listDishNames } from '../support/builders'
import {
  createSignedInDevice,
  createSyncedPair,
  signInDevice,
  submitSignInCode,
  syncDevices,
} from '../support/syncHelpers'

const OTHER_EMAIL = 'other@example.com'

let backend, deviceA, deviceB, uid, accountStore, network, dish

beforeEach(async () => {
  ;({ backend, deviceA, deviceB, uid } = await createSyncedPair())
  accountStore = deviceB.accountStore
  network = deviceB.services.cloud.network
  dish = await addDish(deviceA, { tagNames: ['Spicy'], media: [await createMediaItem(deviceA, { id: 'photo' })] })
  await syncDevices(deviceA, deviceB)
})

describe('keeping the copy', () => {
  test('first downloads the files that are only in the cloud', async () => {
    expect(await accountStore.signOut({ shouldKeepCopy: true })).toEqual({ status: 'done' })

    expect(await deviceB.services.fileStorage.listFileNames(MEDIA_DIRECTORY)).toEqual(['photo.jpg'])
  })

  test('stays signed in and gives the count when downloads fail', async () => {
    network.failRequests('download')

    expect(await accountStore.signOut({ shouldKeepCopy: true })).toEqual({ status: 'downloadsFailed', count: 1 })
    expect(accountStore.isSignedIn).toBe(true)
  })

  test('can continue without the files', async () => {
    await deviceB.services.connectivity.setOnline(false)

    await accountStore.signOut({ shouldKeepCopy: true, shouldSkipChecks: true })

    expect(await deviceB.dishRepository.getDish(dish.id)).toMatchObject({ syncState: 'local' })
  })

  test('can be cancelled while the server is silent', async () => {
    const { firstReply } = network.delayReplies(ALL_REQUESTS)
    const controller = new AbortController()
    const result = accountStore.signOut({ shouldKeepCopy: true, signal: controller.signal })
    await firstReply

    controller.abort()

    expect(await result).toEqual({ status: 'cancelled' })
    expect(accountStore.isSignedIn).toBe(true)
  })

  test('edits and deletions made while signed out sync without a question at the next sign-in', async () => {
    const deletedDish = await addDish(deviceB, { name: 'Deleted' })
    await accountStore.signOut({ shouldKeepCopy: true })
    await editDish(deviceB, dish.id, { name: 'Edited', tagNames: ['Mild'] })
    await deviceB.dishRepository.deleteDish(deletedDish.id)

    await submitSignInCode(deviceB, backend)
    await syncDevices(deviceB, deviceA)

    const dishes = await deviceA.dishRepository.listDishes({}, { limit: 10 })
    expect(dishes).toMatchObject([{ name: 'Edited', tags: [{ name: 'Mild' }] }])
  })
})

describe('signing in to another account with a kept copy', () => {
  beforeEach(() => accountStore.signOut({ shouldKeepCopy: true }))

  test('reports that the dishes came from another account', async () => {
    await submitSignInCode(deviceB, backend, OTHER_EMAIL)

    expect(accountStore).toMatchObject({ isMergeChoicePending: true, hasOtherAccountDishes: true })
  })

  test("pulls from the first revision, whatever the previous account's cursor was", async () => {
    const otherDevice = await createSignedInDevice(backend, OTHER_EMAIL)
    await addDish(otherDevice, { name: 'Soup' })
    await syncDevices(otherDevice)

    await signInDevice(deviceB, backend, { email: OTHER_EMAIL, shouldMerge: false })

    expect(await listDishNames(deviceB)).toContain('Soup')
  })

  test('merging uploads every local file again', async () => {
    await signInDevice(deviceB, backend, { email: OTHER_EMAIL })

    expect(backend.listMediaKeys(accountStore.accountId)).toEqual(['photo.full', 'photo.thumbnail'])
  })

  test("without merging, an edit waits for the dish's own account", async () => {
    await signInDevice(deviceB, backend, { email: OTHER_EMAIL, shouldMerge: false })
    const otherUid = accountStore.accountId
    await addDish(deviceB, { name: 'Second account', tagNames: ['Spicy', 'Mild'] })
    await editDish(deviceB, dish.id, { name: 'First account', tagNames: ['Spicy', 'Mild'] })

    await accountStore.signOut({ shouldKeepCopy: true })
    await signInDevice(deviceB, backend, { shouldMerge: false })
    await syncDevices(deviceA)

    expect(backend.listRecords(otherUid, 'dishes')).toMatchObject([{ name: 'Second account' }])
    expect(await deviceA.dishRepository.listDishes({}, { limit: 10 })).toMatchObject([
      { name: 'First account', tags: [{ name: 'Spicy' }, { name: 'Mild' }] },
    ])
  })
})

test("a reply to the previous account's pull is discarded", async () => {
  await addDish(deviceA, { name: 'Late', tagNames: ['Late'] })
  await syncDevices(deviceA)
  const { firstReply, releaseReplies } = network.delayReplies('listChangedRecords')
  const sync = deviceB.syncStore.syncNow()
  await firstReply
  await accountStore.signOut({ shouldKeepCopy: false, shouldSkipChecks: true })
  await signInDevice(deviceB, backend, { email: OTHER_EMAIL })

  releaseReplies()
  await sync

  expect(await deviceB.tagRepository.listTags()).toEqual([])
  expect(deviceB.syncStore.status).toBe('synced')
})

test("an upload in flight does not continue into the next account's storage", async () => {
  await addDish(deviceB, { media: [await createMediaItem(deviceB)] })
  const { firstReply, releaseReplies } = network.delayReplies('upload')
  const sync = deviceB.syncStore.syncNow()
  await firstReply
  await accountStore.signOut({ shouldKeepCopy: true, shouldSkipChecks: true })
  await signInDevice(deviceB, backend, { email: OTHER_EMAIL, shouldMerge: false })

  releaseReplies()
  await sync

  expect(backend.listMediaKeys(accountStore.accountId)).toEqual([])
})

describe('removing the copy', () => {
  test('leaves no dish, tag or file on the device', async () => {
    await deviceA.accountStore.signOut({ shouldKeepCopy: false })

    expect(await listDishNames(deviceA)).toEqual([])
    expect(await deviceA.tagRepository.listTags()).toEqual([])
    expect(await deviceA.services.fileStorage.listFileNames(MEDIA_DIRECTORY)).toEqual([])
  })

  test('first syncs the pending changes', async () => {
    await editDish(deviceB, dish.id, { name: 'Edited' })

    await accountStore.signOut({ shouldKeepCopy: false })

    expect(backend.listRecords(uid, 'dishes')).toMatchObject([{ name: 'Edited', deletedAt: null }])
  })

  test.each(['pushRecords', 'upload'])('stays signed in and gives the count when %s fails', async requestName => {
    await addDish(deviceB, { media: [await createMediaItem(deviceB)] })
    network.failRequests(requestName)

    expect(await accountStore.signOut({ shouldKeepCopy: false })).toEqual({ status: 'changesPending', count: 1 })
    expect(accountStore.isSignedIn).toBe(true)
  })

  test('gives the count of unsent changes also while the merge choice is pending', async () => {
    await accountStore.signOut({ shouldKeepCopy: true })
    await editDish(deviceB, dish.id, { name: 'Edited' })
    await addDish(deviceB, { name: 'Not in the account' })
    await submitSignInCode(deviceB, backend)

    expect(await accountStore.signOut({ shouldKeepCopy: false })).toEqual({ status: 'changesPending', count: 1 })
  })

  test('the whole journal returns at the next sign-in, without the discarded changes', async () => {
    await deviceB.dishRepository.deleteDish(dish.id)
    await accountStore.signOut({ shouldKeepCopy: false, shouldSkipChecks: true })

    await signInDevice(deviceB, backend)

    expect(await deviceB.dishRepository.getDish(dish.id)).toMatchObject({ tags: dish.tags, media: [{ id: 'photo' }] })
  })
})
