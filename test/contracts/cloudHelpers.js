import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

const CREATED_AT = Date.UTC(2027, 0, 8)

const RECORD_FIELDS = {
  tags: { id: 'tag-1', name: 'Birthday', mergedIntoTagId: null, createdAt: CREATED_AT },
  dishes: {
    id: 'dish-1',
    name: '肉じゃが',
    cookedOn: '2027-01-08',
    rating: 4,
    notes: 'Less salt\n🥔',
    createdAt: CREATED_AT,
  },
  dishTags: { id: 'dish-1_tag-1', dishId: 'dish-1', tagId: 'tag-1', position: 0 },
  dishLinks: { id: 'link-1', dishId: 'dish-1', url: 'https://example.jp/レシピ', position: 0 },
  media: {
    id: 'media-1',
    dishId: 'dish-1',
    kind: 'video',
    width: 1280,
    height: 720,
    durationSec: 12.5,
    bytes: 4_000_000,
    position: 0,
    createdAt: CREATED_AT,
  },
  reminders: { id: 'reminder-1', time: '19:00', weekdays: [1, 3], enabled: true },
}

/** Returns a valid live record. The children belong to the dish that this returns. */
export function buildRecord(entity, overrides) {
  return { ...RECORD_FIELDS[entity], updatedAt: 1_000, deletedAt: null, ...overrides }
}

/** Returns a tombstone that is newer than `buildRecord(entity)`. */
export function buildTombstone(entity, overrides) {
  const tagFields = entity === 'tags' ? { mergedIntoTagId: null } : {}
  return { id: RECORD_FIELDS[entity].id, updatedAt: 2_000, deletedAt: 2_000, ...tagFields, ...overrides }
}

/** Returns an item for `pushRecords`. */
export function buildPushItem(entity, overrides) {
  return { entity, record: buildRecord(entity, overrides) }
}

/** Resolves to the first page of the records of `cloud.uid`. `range` overrides a range that selects them all. */
export function pullPage({ recordStore, uid }, entity, range) {
  const fullRange = { afterRevision: 0, upToRevision: Number.MAX_SAFE_INTEGER, pageSize: 500, pageToken: null }
  return recordStore.listChangedRecords(uid, entity, { ...fullRange, ...range })
}

export async function pullRecords(cloud, entity, range) {
  return (await pullPage(cloud, entity, range)).records
}

export function pushItems({ recordStore, uid }, items) {
  return recordStore.pushRecords(uid, items)
}

export function uploadContent({ mediaStore, fileStorage }, key, content = 'content') {
  return mediaStore.upload(fileStorage.createTemporaryFile(content), key)
}

/** Resolves to the content of the file, as a Buffer. */
export async function downloadBytes({ mediaStore }, key) {
  return fs.readFileSync(fileURLToPath(await mediaStore.download(key)))
}

export async function expectCloudError(promise, code) {
  await expect(promise).rejects.toMatchObject({ name: 'CloudError', code })
}

/** Calls each method of `RecordStore` and `MediaStore` with valid arguments. */
export async function expectEveryRequestToFail(cloud, code) {
  await expectCloudError(pushItems(cloud, [buildPushItem('dishes')]), code)
  await expectCloudError(cloud.recordStore.getRevisionCounter(cloud.uid), code)
  await expectCloudError(pullPage(cloud, 'dishes'), code)
  await expectCloudError(uploadContent(cloud, 'media-1.full'), code)
  await expectCloudError(cloud.mediaStore.download('media-1.full'), code)
  await expectCloudError(cloud.mediaStore.remove('media-1.full'), code)
}
