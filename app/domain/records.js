import { z } from 'zod'

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_RATING, MAX_TAG_NAME_LENGTH, MAX_URL_LENGTH } from './limits'
import { isHttpUrl } from './link'

// Ids become file names and storage keys, so the pattern admits no separator or dot.
const id = z.string().regex(/^[A-Za-z0-9-]{1,64}$/)
const dishTagId = z.string().regex(/^[A-Za-z0-9-]{1,64}_[A-Za-z0-9-]{1,64}$/)
const timestamp = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 11, 31))
const nonNegativeInteger = z.int().min(0)
const versionFields = { updatedAt: timestamp, deletedAt: timestamp.nullable() }

const UNPAIRED_SURROGATE_PATTERN = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g

/**
 * zod's own `max` counts code points, and would accept text that firestore.rules refuses. An unpaired surrogate is
 * replaced, because it returns from SQLite as three characters and could take a stored record over `maxLength`.
 */
function limitLength(stringSchema, maxLength) {
  return stringSchema
    .overwrite(text => text.replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd'))
    .refine(text => text.length <= maxLength, `Expected at most ${maxLength} UTF-16 code units`)
}

/** The synced fields of each entity. Timestamps are milliseconds since the epoch. Parents precede their children. */
export const RECORD_SCHEMAS = {
  tags: z.object({
    id,
    name: limitLength(z.string().trim().min(1), MAX_TAG_NAME_LENGTH),
    mergedIntoTagId: id.nullable().default(null),
    createdAt: timestamp,
    ...versionFields,
  }),
  dishes: z.object({
    id,
    name: limitLength(z.string().trim().min(1), MAX_NAME_LENGTH),
    cookedOn: z.iso.date(),
    rating: z.int().min(0).max(MAX_RATING),
    notes: limitLength(z.string(), MAX_NOTES_LENGTH),
    createdAt: timestamp,
    ...versionFields,
  }),
  dishTags: z.object({
    id: dishTagId,
    dishId: id,
    tagId: id,
    position: nonNegativeInteger.default(0),
    ...versionFields,
  }),
  dishLinks: z.object({
    id,
    dishId: id,
    url: limitLength(z.string(), MAX_URL_LENGTH).refine(isHttpUrl, 'Expected an http or https URL'),
    position: nonNegativeInteger,
    ...versionFields,
  }),
  media: z.object({
    id,
    dishId: id,
    kind: z.enum(['photo', 'video']),
    width: nonNegativeInteger,
    height: nonNegativeInteger,
    durationSec: z.number().min(0).max(Number.MAX_SAFE_INTEGER).nullable().default(null),
    bytes: nonNegativeInteger,
    position: nonNegativeInteger,
    createdAt: timestamp,
    ...versionFields,
  }),
  reminders: z.object({
    id,
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
    enabled: z.boolean(),
    ...versionFields,
  }),
}

/** Each entity's name is also its SQLite table, its Firestore collection and its key in a backup. */
export const ENTITIES = Object.keys(RECORD_SCHEMAS)

export const DISH_CHILD_ENTITIES = ['dishTags', 'dishLinks', 'media']

/** Returns an object that maps each of `ENTITIES` to `getValue(entity)`. */
export function mapEntities(getValue) {
  return Object.fromEntries(ENTITIES.map(entity => [entity, getValue(entity)]))
}

function createTombstoneSchema(entity) {
  const { shape } = RECORD_SCHEMAS[entity]
  const tagFields = entity === 'tags' ? { mergedIntoTagId: shape.mergedIntoTagId } : {}
  return z.object({ id: shape.id, updatedAt: timestamp, deletedAt: timestamp, ...tagFields })
}

/** What remains of a deleted record once its content is purged. */
export const TOMBSTONE_SCHEMAS = mapEntities(createTombstoneSchema)

export function getDishTagId(dishId, tagId) {
  return `${dishId}_${tagId}`
}

/** Returns whether `record` exists and is not deleted. */
export function isLive(record) {
  return record?.deletedAt === null
}

/** Returns the `updatedAt` of an edit. It exceeds that of the edited record even when the clock is behind. */
export function getNextUpdatedAt(now, previousRecord) {
  return Math.max(now, (previousRecord?.updatedAt ?? 0) + 1)
}

/** Returns the live version of `record` after an edit at `now`. A new record has no `updatedAt` yet. */
export function markEdited(record, now) {
  return { ...record, updatedAt: getNextUpdatedAt(now, record), deletedAt: null }
}

export function markDeleted(record, now) {
  return { ...record, updatedAt: getNextUpdatedAt(now, record), deletedAt: now }
}
