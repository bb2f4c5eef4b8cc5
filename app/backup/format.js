import { z } from 'zod'

import { indexById } from '../domain/collections'
import { DISH_CHILD_ENTITIES, getDishTagId, mapEntities, RECORD_SCHEMAS } from '../domain/records'
import { normalizeTagName } from '../domain/tag'
import { LANGUAGES } from '../i18n/createTranslator'
import { BackupFormatError } from './errors'

export const BACKUP_FORMAT = 1
export const MANIFEST_ENTRY_NAME = 'manifest.json'
export const DATA_ENTRY_NAME = 'data.json'
export const MEDIA_ENTRY_PREFIX = 'media/'

// Scripts often write a space for the T, or an offset without its colon.
const datetimeSchema = z
  .string()
  .transform(text => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(Date.parse)
  .pipe(RECORD_SCHEMAS.dishes.shape.updatedAt)
const deletedAtSchema = datetimeSchema.nullable().default(null)
const formatSchema = z.object({ format: z.int().min(BACKUP_FORMAT) })
const manifestSchema = z.object({ exportedAt: datetimeSchema })
const dataSchema = z.object({
  ...mapEntities(() => z.array(z.unknown())),
  // A language that this version lacks is no reason to refuse the journal.
  settings: z
    .object({ language: z.enum([...LANGUAGES, 'system']) })
    .optional()
    .catch(undefined),
})

/** Where a record in a backup differs from a stored one. `resolveReferences` fills in the optional fields. */
const FIELD_OVERRIDES = {
  tags: {
    name: z.string().transform(normalizeTagName).pipe(RECORD_SCHEMAS.tags.shape.name),
    createdAt: datetimeSchema,
    updatedAt: datetimeSchema,
  },
  dishes: { createdAt: datetimeSchema, updatedAt: datetimeSchema },
  dishTags: { id: z.string().optional(), updatedAt: datetimeSchema },
  dishLinks: { updatedAt: datetimeSchema.optional() },
  media: { createdAt: datetimeSchema, updatedAt: datetimeSchema.optional() },
  reminders: { updatedAt: datetimeSchema.optional() },
}

const BACKUP_RECORD_SCHEMAS = mapEntities(entity =>
  RECORD_SCHEMAS[entity].extend({ ...FIELD_OVERRIDES[entity], deletedAt: deletedAtSchema }),
)

export function createInvalidJsonError(entryName, cause) {
  return new BackupFormatError('invalidJson', `${entryName} is not UTF-8 JSON`, { location: entryName, cause })
}

export function createInvalidRecordError(path, reason) {
  const location = z.core.toDotPath(path) || DATA_ENTRY_NAME
  return new BackupFormatError('invalidRecord', `Invalid ${location}: ${reason}`, { location })
}

function parseValue(schema, value, path = []) {
  const { data, error } = schema.safeParse(value)
  if (error) throw createInvalidRecordError([...path, ...error.issues[0].path], error.issues[0].message)
  return data
}

/** Returns the record at `index` of an entity's array in data.json, or `null` if it is a deleted one. */
export function parseLiveRecord(entity, value, index) {
  if (parseValue(deletedAtSchema, value?.deletedAt, [entity, index, 'deletedAt']) !== null) return null
  const record = parseValue(BACKUP_RECORD_SCHEMAS[entity], value, [entity, index])
  return entity === 'dishTags' ? { ...record, id: getDishTagId(record.dishId, record.tagId) } : record
}

function addDefaultUpdatedAt(record, updatedAt) {
  return record.updatedAt === undefined ? { ...record, updatedAt } : record
}

/** Drops the children of dishes and tags that are not in `records`, and gives every record an `updatedAt`. */
export function resolveReferences(records, exportedAt) {
  const dishesById = indexById(records.dishes)
  const tagIds = new Set(records.tags.map(tag => tag.id))
  const resolvedRecords = {
    ...records,
    dishTags: records.dishTags.filter(dishTag => tagIds.has(dishTag.tagId)),
    reminders: records.reminders.map(reminder => addDefaultUpdatedAt(reminder, exportedAt)),
  }
  for (const entity of DISH_CHILD_ENTITIES) {
    resolvedRecords[entity] = resolvedRecords[entity]
      .filter(child => dishesById.has(child.dishId))
      .map(child => addDefaultUpdatedAt(child, dishesById.get(child.dishId).updatedAt))
  }
  return resolvedRecords
}

function decodeManifest(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch (error) {
    throw createInvalidJsonError(MANIFEST_ENTRY_NAME, error)
  }
}

/** @returns {{ exportedAt: number }} */
export function parseManifest(bytes) {
  const manifest = decodeManifest(bytes)
  if (manifest?.format !== BACKUP_FORMAT) {
    throw new BackupFormatError(
      formatSchema.safeParse(manifest).success ? 'newerFormat' : 'notBackup',
      `Unsupported manifest.format: expected ${BACKUP_FORMAT}, received ${manifest?.format}`,
    )
  }
  return parseValue(manifestSchema, manifest, ['manifest'])
}

/** Checks that `data` has an array for each entity, and returns its `settings` if they are valid. */
export function parseSettings(data) {
  return parseValue(dataSchema, data).settings
}
