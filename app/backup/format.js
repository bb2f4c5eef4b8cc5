import { z } from 'zod'

import { DISH_CHILD_ENTITIES, ENTITIES, getDishTagId, RECORD_SCHEMAS } from '../domain/records'
import { normalizeTagName } from '../domain/tag'
import { LANGUAGES } from '../i18n/createTranslator'
import { BackupFormatError } from './errors'

const BACKUP_FORMAT = 1
export const MANIFEST_ENTRY_NAME = 'manifest.json'
export const DATA_ENTRY_NAME = 'data.json'
export const MEDIA_ENTRY_PREFIX = 'media/'

// Scripts often write a space for the T, or an offset without its colon.
const datetime = z
  .string()
  .transform(text => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(Date.parse)
  .pipe(RECORD_SCHEMAS.dishes.shape.updatedAt)
const deletedAtSchema = datetime.nullable().default(null)
const formatSchema = z.object({ format: z.int().min(BACKUP_FORMAT) })
const manifestSchema = z.object({ exportedAt: datetime })
const dataSchema = z.object({
  ...Object.fromEntries(ENTITIES.map(entity => [entity, z.array(z.unknown())])),
  // A language that this version lacks is no reason to refuse the journal.
  settings: z
    .object({ language: z.enum([...LANGUAGES, 'system']) })
    .optional()
    .catch(undefined),
})

/** Where a record in a backup differs from a stored one. `linkRecords` fills in the optional fields. */
const FIELD_OVERRIDES = {
  tags: {
    name: z.string().transform(normalizeTagName).pipe(RECORD_SCHEMAS.tags.shape.name),
    createdAt: datetime,
    updatedAt: datetime,
  },
  dishes: { createdAt: datetime, updatedAt: datetime },
  dishTags: { id: z.string().optional(), updatedAt: datetime },
  dishLinks: { updatedAt: datetime.optional() },
  media: { createdAt: datetime, updatedAt: datetime.optional() },
  reminders: { updatedAt: datetime.optional() },
}

function createInvalidRecordError(path, reason) {
  const location = z.core.toDotPath(path) || DATA_ENTRY_NAME
  return new BackupFormatError('invalidRecord', `Invalid ${location}: ${reason}`, { location })
}

function parseValue(schema, value, path = []) {
  const { data, error } = schema.safeParse(value)
  if (error) throw createInvalidRecordError([...path, ...error.issues[0].path], error.issues[0].message)
  return data
}

function parseLiveRecords(entity, values) {
  const schema = RECORD_SCHEMAS[entity].omit({ deletedAt: true }).extend(FIELD_OVERRIDES[entity])
  const recordsById = new Map()
  values.forEach((value, index) => {
    const deletedAt = parseValue(deletedAtSchema, value?.deletedAt, [entity, index, 'deletedAt'])
    if (deletedAt !== null) return
    const record = parseValue(schema, value, [entity, index])
    const id = entity === 'dishTags' ? getDishTagId(record.dishId, record.tagId) : record.id
    if (recordsById.has(id)) throw createInvalidRecordError([entity, index, 'id'], `duplicate id ${id}`)
    recordsById.set(id, { ...record, id, deletedAt })
  })
  return [...recordsById.values()]
}

/** Drops the children of dishes and tags that are not in `records`, and gives every record an `updatedAt`. */
function linkRecords(records, exportedAt) {
  const dishesById = new Map(records.dishes.map(dish => [dish.id, dish]))
  const tagIds = new Set(records.tags.map(tag => tag.id))
  const linkedRecords = {
    ...records,
    dishTags: records.dishTags.filter(dishTag => tagIds.has(dishTag.tagId)),
    reminders: records.reminders.map(reminder => ({ updatedAt: exportedAt, ...reminder })),
  }
  for (const entity of DISH_CHILD_ENTITIES) {
    linkedRecords[entity] = linkedRecords[entity]
      .filter(child => dishesById.has(child.dishId))
      .map(child => ({ updatedAt: dishesById.get(child.dishId).updatedAt, ...child }))
  }
  return linkedRecords
}

function decodeJson(entryName, bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch (cause) {
    throw new BackupFormatError('invalidJson', `${entryName} is not UTF-8 JSON`, { location: entryName, cause })
  }
}

/** @returns {{ exportedAt: number }} */
export function parseManifest(bytes) {
  const manifest = decodeJson(MANIFEST_ENTRY_NAME, bytes)
  if (manifest?.format !== BACKUP_FORMAT) {
    throw new BackupFormatError(
      formatSchema.safeParse(manifest).success ? 'newerFormat' : 'notBackup',
      `Unsupported manifest.format: expected ${BACKUP_FORMAT}, received ${manifest?.format}`,
    )
  }
  return parseValue(manifestSchema, manifest, ['manifest'])
}

/** @returns {{ records: Record<string, object[]>, language?: string }} The live records by entity. */
export function parseData(bytes, exportedAt) {
  const data = parseValue(dataSchema, decodeJson(DATA_ENTRY_NAME, bytes))
  const records = Object.fromEntries(ENTITIES.map(entity => [entity, parseLiveRecords(entity, data[entity])]))
  return { records: linkRecords(records, exportedAt), language: data.settings?.language }
}

function serializeRows(entity, rows) {
  const fields = Object.keys(RECORD_SCHEMAS[entity].shape).filter(field => field !== 'mergedIntoTagId')
  return rows.map(row => {
    const record = {}
    for (const field of fields) {
      record[field] = field === 'createdAt' || field === 'updatedAt' ? new Date(row[field]).toISOString() : row[field]
    }
    return record
  })
}

function encodeJson(value) {
  return new TextEncoder().encode(JSON.stringify(value))
}

/** Returns the bytes of manifest.json and data.json. What belongs to one device or account is left out. */
export function serializeBackup(rowsByEntity, { exportedAt, appVersion, language }) {
  const records = Object.fromEntries(ENTITIES.map(entity => [entity, serializeRows(entity, rowsByEntity[entity])]))
  const counts = { ...Object.fromEntries(ENTITIES.map(entity => [entity, records[entity].length])), settings: 1 }
  const manifest = { format: BACKUP_FORMAT, exportedAt: new Date(exportedAt).toISOString(), appVersion, counts }
  return { manifestBytes: encodeJson(manifest), dataBytes: encodeJson({ ...records, settings: { language } }) }
}
