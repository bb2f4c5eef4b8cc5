import { MAX_NOTES_LENGTH } from '../../app/domain/limits'
import { ENTITIES } from '../../app/domain/records'
import { PUSH_BATCH_SIZE } from '../../app/sync/RecordPusher'
import {
  buildPushItem,
  buildRecord,
  buildTombstone,
  expectCloudError,
  pullPage,
  pullRecords,
  pushItems,
} from './cloudHelpers'

function buildDishItems(dishIds) {
  return dishIds.map(id => buildPushItem('dishes', { id }))
}

/** `createSignedInCloud` resolves to the `Cloud` of a new account on one backend, with its `uid` and `fileStorage`. */
export function describeRecordStoreContract(createSignedInCloud) {
  describe('RecordStore', () => {
    let cloud

    beforeEach(async () => {
      cloud = await createSignedInCloud()
    })

    test('has the revision counter 0 for an empty account', async () => {
      expect(await cloud.recordStore.getRevisionCounter(cloud.uid)).toBe(0)
    })

    test.each([
      ['record', buildRecord],
      ['deleted record', entity => buildRecord(entity, { deletedAt: 1_000 })],
      ['tombstone', buildTombstone],
    ])('returns a pushed %s of each entity unchanged', async (_, build) => {
      const items = ENTITIES.map(entity => ({ entity, record: build(entity) }))

      await pushItems(cloud, items)

      for (const { entity, record } of items) expect(await pullRecords(cloud, entity)).toEqual([record])
    })

    test('increments the revision counter once for each push', async () => {
      const firstReply = await pushItems(cloud, [buildPushItem('dishes'), buildPushItem('media')])
      const secondReply = await pushItems(cloud, [buildPushItem('tags')])

      expect([firstReply.revision, secondReply.revision]).toEqual([1, 2])
      expect(await cloud.recordStore.getRevisionCounter(cloud.uid)).toBe(2)
    })

    test('replaces a record with a newer one', async () => {
      await pushItems(cloud, [buildPushItem('dishes')])
      const newerItem = buildPushItem('dishes', { name: 'Curry', updatedAt: 1_001 })

      const { results } = await pushItems(cloud, [newerItem])

      expect(results).toEqual([{ isWritten: true, hasReplacedDeletion: false }])
      expect(await pullRecords(cloud, 'dishes')).toEqual([newerItem.record])
    })

    test.each([
      ['an older', 999],
      ['an equal', 1_000],
    ])("answers %s updatedAt with the server's record and writes nothing", async (_, updatedAt) => {
      await pushItems(cloud, [buildPushItem('dishes')])

      const reply = await pushItems(cloud, [buildPushItem('dishes', { name: 'Curry', updatedAt })])

      expect(reply).toEqual({ revision: null, results: [{ isWritten: false, record: buildRecord('dishes') }] })
      expect(await cloud.recordStore.getRevisionCounter(cloud.uid)).toBe(1)
    })

    test('returns the results of a large push in the order of its items', async () => {
      const dishIds = Array.from({ length: 50 }, (_, index) => `dish-${index}`)
      const storedIds = ['dish-3', 'dish-47']
      await pushItems(cloud, buildDishItems(storedIds))

      const { results } = await pushItems(cloud, buildDishItems(dishIds))

      expect(results.map(result => result.isWritten)).toEqual(dishIds.map(id => !storedIds.includes(id)))
    })

    test.each([
      ['the longest dishes', 'dishes', { notes: 'あ'.repeat(MAX_NOTES_LENGTH) }],
      ['the records with the most fields', 'media', {}],
    ])('accepts a full batch of %s', async (_description, entity, overrides) => {
      const items = Array.from({ length: PUSH_BATCH_SIZE }, (_, index) =>
        buildPushItem(entity, { ...overrides, id: `record-${index}` }),
      )

      await pushItems(cloud, items)

      expect(await pullRecords(cloud, entity)).toHaveLength(PUSH_BATCH_SIZE)
    })

    test.each([
      ['a deleted record', buildRecord('media', { deletedAt: 1_000 })],
      ['a tombstone', buildTombstone('media')],
    ])('reports that a live record replaced %s', async (_, record) => {
      await pushItems(cloud, [{ entity: 'media', record }])

      const { results } = await pushItems(cloud, [buildPushItem('media', { updatedAt: 3_000 })])

      expect(results).toEqual([{ isWritten: true, hasReplacedDeletion: true }])
    })

    test.each([
      ['an invalid value', { rating: 6 }],
      ['a device-only field', { syncState: 'pending' }],
      ['an undefined field', { notes: undefined }],
      ['a path as its id', { id: 'dish/1' }],
    ])('refuses a whole push when one record has %s', async (_, overrides) => {
      await expectCloudError(pushItems(cloud, [buildPushItem('tags'), buildPushItem('dishes', overrides)]), 'refused')

      expect(await pullRecords(cloud, 'tags')).toEqual([])
    })

    test('gives concurrent pushes different revisions', async () => {
      const replies = await Promise.all(buildDishItems(['a', 'b', 'c']).map(item => pushItems(cloud, [item])))

      expect(replies.map(reply => reply.revision).sort()).toEqual([1, 2, 3])
    })

    test('keeps the newest of concurrent versions of one record', async () => {
      const items = [3_000, 1_000, 2_000].map(updatedAt => buildPushItem('dishes', { updatedAt }))

      await Promise.all(items.map(item => pushItems(cloud, [item])))

      expect(await pullRecords(cloud, 'dishes')).toMatchObject([{ updatedAt: 3_000 }])
    })

    test('lists only the revisions after afterRevision and up to upToRevision', async () => {
      for (const item of buildDishItems(['a', 'b', 'c'])) await pushItems(cloud, [item])

      expect(await pullRecords(cloud, 'dishes', { afterRevision: 1, upToRevision: 2 })).toMatchObject([{ id: 'b' }])
    })

    test('pages by revision and then id, also within one revision', async () => {
      await pushItems(cloud, buildDishItems(['e', 'd']))
      await pushItems(cloud, buildDishItems(['c', 'a', 'b']))

      const firstPage = await pullPage(cloud, 'dishes', { pageSize: 3 })
      const lastPage = await pullPage(cloud, 'dishes', { pageSize: 3, pageToken: firstPage.nextPageToken })

      expect(firstPage.records).toMatchObject([{ id: 'd' }, { id: 'e' }, { id: 'a' }])
      expect(lastPage).toMatchObject({ records: [{ id: 'b' }, { id: 'c' }], nextPageToken: null })
    })

    test("refuses another account's uid", async () => {
      const otherCloud = { ...(await createSignedInCloud()), uid: cloud.uid }

      await expectCloudError(pushItems(otherCloud, [buildPushItem('dishes')]), 'refused')
      await expectCloudError(pullPage(otherCloud, 'dishes'), 'refused')
    })
  })
}
