import { DISH_CHILD_ENTITIES, ENTITIES } from '../../app/domain/records'
import firestoreIndexes from '../../firestore.indexes.json'
import { purgeExpiredData } from '../../functions'
import { DAY_MS, HOUR_MS } from '../../functions/durations'
import { S3Storage } from '../../functions/S3Storage'
import {
  buildPushItem,
  buildRecord,
  buildTombstone,
  pullRecords,
  pushItems,
  uploadContent,
} from '../contracts/cloudHelpers'
import { listObjectNames } from './servers/s3Server'
import {
  adminAuth,
  adminFirestore,
  listDocumentPaths,
  markAccountDeleted,
  readDocument,
  updateDocuments,
} from './support/admin'
import { createSignedInCloud, requestCode } from './support/clients'

const DELETION = { updatedAt: 2_000, deletedAt: 2_000 }
const MEDIA_KEYS = ['media-1.full', 'media-1.thumbnail']

let cloud

beforeEach(async () => {
  cloud = await createSignedInCloud()
  for (const key of MEDIA_KEYS) await uploadContent(cloud, key)
})

function pushEntities(entities, overrides) {
  const items = entities.map(entity => buildPushItem(entity, overrides))
  return pushItems(cloud, items)
}

/** Moves the time of each receipt back by `dayCount` days, then runs the scheduled function. */
async function runPurgeAfterDays(dayCount) {
  for (const entity of ENTITIES) {
    await updateDocuments(adminFirestore.collectionGroup(entity).orderBy('receivedAt'), ({ receivedAt }) => ({
      receivedAt: new Date(receivedAt.toMillis() - dayCount * DAY_MS),
    }))
  }
  await purgeExpiredData.run({})
}

describe('deleted records', () => {
  test('shrink to tombstones and lose their files after 30 days', async () => {
    await pushEntities(ENTITIES, DELETION)

    await runPurgeAfterDays(30)

    for (const entity of ENTITIES) {
      const tombstone = buildTombstone(entity)
      expect(await readDocument(`users/${cloud.uid}/${entity}/${tombstone.id}`)).toEqual({ ...tombstone, revision: 1 })
    }
    expect(await listObjectNames(cloud.uid)).toEqual([])
  })

  test("are kept 29 days after the server's receipt, however old deletedAt is", async () => {
    await pushEntities(ENTITIES, DELETION)

    await runPurgeAfterDays(29)

    expect(await pullRecords(cloud, 'dishes')).toEqual([buildRecord('dishes', DELETION)])
    expect(await listObjectNames(cloud.uid)).toEqual(MEDIA_KEYS)
  })

  test('keep the target of a merged tag', async () => {
    await pushEntities(['tags'], { ...DELETION, mergedIntoTagId: 'tag-0' })

    await runPurgeAfterDays(30)

    expect(await pullRecords(cloud, 'tags')).toEqual([buildTombstone('tags', { mergedIntoTagId: 'tag-0' })])
  })

  test('lose their files also when they arrived as tombstones', async () => {
    await pushItems(cloud, [{ entity: 'media', record: buildTombstone('media') }])

    await runPurgeAfterDays(30)

    expect(await listObjectNames(cloud.uid)).toEqual([])
  })

  test('stay deleted when an edit from before the deletion arrives after the purge', async () => {
    await pushEntities(['dishes'], DELETION)
    await runPurgeAfterDays(31)

    const { results } = await pushEntities(['dishes'], { updatedAt: DELETION.updatedAt - 1 })

    expect(results).toEqual([{ isWritten: false, record: buildTombstone('dishes') }])
  })

  test('are purged across pages and accounts', async () => {
    const clouds = [cloud, await createSignedInCloud()]
    const items = Array.from({ length: 60 }, (_, index) =>
      buildPushItem('dishes', { ...DELETION, id: `dish-${index}` }),
    )
    for (const accountCloud of clouds) await pushItems(accountCloud, items)

    await runPurgeAfterDays(30)

    const tombstones = items.map(() => buildTombstone('dishes', { id: expect.any(String) }))
    for (const accountCloud of clouds) expect(await pullRecords(accountCloud, 'dishes')).toEqual(tombstones)
  })
})

describe('live records', () => {
  test('keep their content, files and revision', async () => {
    await pushEntities(ENTITIES)

    await runPurgeAfterDays(365)

    for (const entity of ENTITIES) expect(await pullRecords(cloud, entity)).toEqual([buildRecord(entity)])
    expect(await listObjectNames(cloud.uid)).toEqual(MEDIA_KEYS)
    expect(await cloud.recordStore.getRevisionCounter(cloud.uid)).toBe(1)
  })

  test('are kept when they replaced a deletion', async () => {
    await pushEntities(ENTITIES, DELETION)
    await runPurgeAfterDays(29)
    await pushEntities(ENTITIES, { updatedAt: 3_000 })

    await runPurgeAfterDays(31)

    expect(await pullRecords(cloud, 'media')).toEqual([buildRecord('media', { updatedAt: 3_000 })])
    expect(await listObjectNames(cloud.uid)).toEqual(MEDIA_KEYS)
  })

  test('are kept while their dish has not arrived', async () => {
    await pushEntities(['media'])

    await runPurgeAfterDays(31)

    expect(await pullRecords(cloud, 'media')).toEqual([buildRecord('media')])
  })
})

describe('live children of a purged dish', () => {
  async function expectChildrenToBePurged() {
    const lastPushRevision = 2
    const range = {
      afterRevision: lastPushRevision,
      upToRevision: await cloud.recordStore.getRevisionCounter(cloud.uid),
    }
    for (const entity of DISH_CHILD_ENTITIES) {
      const { updatedAt } = buildRecord(entity)
      expect(await pullRecords(cloud, entity, range)).toEqual([buildTombstone(entity, { updatedAt })])
    }
    expect(await listObjectNames(cloud.uid)).toEqual([])
  }

  test.each([0, 40])(
    'become tombstones that devices pull, if they came %i days before its deletion',
    async dayCount => {
      await pushEntities(ENTITIES)
      await runPurgeAfterDays(dayCount)
      await pushEntities(['dishes'], DELETION)

      await runPurgeAfterDays(30)

      await expectChildrenToBePurged()
    },
  )

  test.each([10, 40])(
    'become tombstones that devices pull, if they came %i days after its deletion',
    async dayCount => {
      await pushEntities(['dishes'], DELETION)
      await runPurgeAfterDays(dayCount)
      await pushEntities(DISH_CHILD_ENTITIES)

      await runPurgeAfterDays(29)
      expect(await listObjectNames(cloud.uid)).toEqual(MEDIA_KEYS)
      await runPurgeAfterDays(1)

      await expectChildrenToBePurged()
    },
  )
})

describe('account deletions', () => {
  test('are run again after a day, and lose their document', async () => {
    await pushEntities(ENTITIES)
    await markAccountDeleted(cloud.uid, Date.now() - DAY_MS)

    await purgeExpiredData.run({})

    expect(await listDocumentPaths()).toEqual([expect.stringMatching(/^signInCallers\//)])
    expect(await listObjectNames(cloud.uid)).toEqual([])
    await expect(adminAuth.getUser(cloud.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' })
  })

  test('are finished by the first run after an interruption', async () => {
    await markAccountDeleted(cloud.uid)

    await purgeExpiredData.run({})

    expect(await listObjectNames(cloud.uid)).toEqual([])
  })

  test('keep their document during the first day', async () => {
    await markAccountDeleted(cloud.uid, Date.now() - 23 * HOUR_MS)

    await purgeExpiredData.run({})

    expect(await listDocumentPaths()).toContain(`accountDeletions/${cloud.uid}`)
  })
})

describe("when one account's files cannot be deleted", () => {
  let failingCloud
  let otherCloud

  beforeEach(async () => {
    const secondCloud = await createSignedInCloud()
    for (const key of MEDIA_KEYS) await uploadContent(secondCloud, key)
    // Account deletions run in the order of their uids, and the failure has to come first.
    failingCloud = cloud.uid < secondCloud.uid ? cloud : secondCloud
    otherCloud = failingCloud === cloud ? secondCloud : cloud
    const { deleteObject } = S3Storage.prototype
    jest.spyOn(S3Storage.prototype, 'deleteObject').mockImplementation(async function (key) {
      if (key.includes(failingCloud.uid)) throw new Error('AccessDenied')
      await deleteObject.call(this, key)
    })
  })

  afterEach(() => jest.restoreAllMocks())

  test("other accounts' records are purged", async () => {
    for (const accountCloud of [failingCloud, otherCloud])
      await pushItems(accountCloud, [buildPushItem('media', DELETION)])

    await expect(runPurgeAfterDays(30)).rejects.toThrow('AccessDenied')

    expect(await listObjectNames(otherCloud.uid)).toEqual([])
  })

  test('other account deletions are finished', async () => {
    for (const { uid } of [failingCloud, otherCloud]) await markAccountDeleted(uid, Date.now() - DAY_MS)

    await expect(purgeExpiredData.run({})).rejects.toThrow('AccessDenied')

    expect(await listObjectNames(otherCloud.uid)).toEqual([])
  })

  test.each([
    ['a deleted record', () => pushItems(failingCloud, [buildPushItem('media', DELETION)])],
    ['a deleted account', () => markAccountDeleted(failingCloud.uid, Date.now() - DAY_MS)],
  ])('the next run deletes the files of %s', async (_, deleteData) => {
    await deleteData()
    await expect(runPurgeAfterDays(30)).rejects.toThrow('AccessDenied')
    jest.restoreAllMocks()

    await purgeExpiredData.run({})

    expect(await listObjectNames(failingCloud.uid)).toEqual([])
  })
})

describe('sign-in codes', () => {
  test('are removed with their rate limits after a day', async () => {
    for (const name of ['signInCodes', 'signInCallers']) {
      await updateDocuments(adminFirestore.collection(name), ({ expiresAt }) => ({ expiresAt: expiresAt - DAY_MS }))
    }

    await purgeExpiredData.run({})

    expect(await listDocumentPaths()).toEqual([])
  })

  test('are kept while they are valid', async () => {
    const { auth, email, uid } = cloud
    const code = await requestCode(cloud, email)

    await purgeExpiredData.run({})

    expect(await auth.signInWithCode({ email, code })).toEqual({ uid, email })
  })
})

// The emulator needs no indexes, so no other test would notice a missing one.
test.each(ENTITIES)('the purge query of %s has its index', entity => {
  expect(firestoreIndexes.fieldOverrides).toContainEqual({
    collectionGroup: entity,
    fieldPath: 'receivedAt',
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
  })
})
