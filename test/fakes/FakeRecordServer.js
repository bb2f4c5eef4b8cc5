import { CloudError } from '../../app/domain/cloudError'
import {
  DISH_CHILD_ENTITIES,
  ENTITIES,
  getDishTagId,
  RECORD_SCHEMAS,
  TOMBSTONE_SCHEMAS,
} from '../../app/domain/records'

function copyRecord(record) {
  return JSON.parse(JSON.stringify(record))
}

function hasExactShape(schema, record) {
  const fieldCount = Object.keys(schema.shape).length
  const hasExactFields =
    Object.keys(record).length === fieldCount && Object.keys(schema.shape).every(field => record[field] !== undefined)
  return hasExactFields && schema.safeParse(record).success
}

/** Accepts what firestore.rules accepts: a whole record or a tombstone, with no other field. */
function isValidRecord({ entity, record }) {
  if (!ENTITIES.includes(entity)) return false
  if (hasExactShape(TOMBSTONE_SCHEMAS[entity], record)) return true
  if (entity === 'dishTags' && record.id !== getDishTagId(record.dishId, record.tagId)) return false
  return hasExactShape(RECORD_SCHEMAS[entity], record)
}

function compareDocuments(first, second) {
  if (first.revision !== second.revision) return first.revision - second.revision
  return Number(first.record.id > second.record.id) - Number(first.record.id < second.record.id)
}

/** One account's records on the server. */
export class FakeRecordServer {
  revisionCounter = 0
  /** By entity, a Map from id to `{ record, revision, receivedAt }`. */
  #documents = Object.fromEntries(ENTITIES.map(entity => [entity, new Map()]))

  constructor(clock) {
    this.clock = clock
  }

  listRecords(entity) {
    return [...this.#documents[entity].values()].map(({ record }) => copyRecord(record))
  }

  pushRecords(items) {
    const invalidItem = items.find(item => !isValidRecord(item))
    if (invalidItem) throw new CloudError('refused', `Invalid record ${invalidItem.entity}/${invalidItem.record.id}`)
    const revision = this.revisionCounter + 1
    const results = items.map(({ entity, record }) => {
      const storedRecord = this.#documents[entity].get(record.id)?.record
      if (storedRecord?.updatedAt >= record.updatedAt) return { isWritten: false, record: copyRecord(storedRecord) }
      this.setRecord(entity, record, revision)
      const wasDeleted = storedRecord !== undefined && storedRecord.deletedAt !== null
      return { isWritten: true, hasReplacedDeletion: wasDeleted && record.deletedAt === null }
    })
    return { revision: results.some(result => result.isWritten) ? revision : null, results }
  }

  /** Writes without validation or comparison, as only the server itself can. */
  setRecord(entity, record, revision = this.revisionCounter + 1) {
    this.#documents[entity].set(record.id, { record: copyRecord(record), revision, receivedAt: this.clock.now() })
    this.revisionCounter = revision
  }

  listChangedRecords(entity, { afterRevision, upToRevision, pageSize, pageToken }) {
    const page = [...this.#documents[entity].values()]
      .filter(({ revision }) => revision > afterRevision && revision <= upToRevision)
      .filter(document => pageToken === null || compareDocuments(document, pageToken) > 0)
      .sort(compareDocuments)
      .slice(0, pageSize)
    return {
      records: page.map(({ record }) => copyRecord(record)),
      nextPageToken: page.length === pageSize ? { ...page.at(-1) } : null,
    }
  }

  /**
   * Shrinks to tombstones the deleted records, and the live children of purged dishes, that were received up to
   * `receivedUntil`. Returns the ids of the purged media.
   */
  purgeDeletedRecords(receivedUntil) {
    const isDue = document => document?.receivedAt <= receivedUntil
    const isExpired = document => isDue(document) && document.record.deletedAt !== null
    const isOrphan = ({ record }) => record.deletedAt === null && isExpired(this.#documents.dishes.get(record.dishId))
    const listDocuments = entity => [...this.#documents[entity].values()]

    for (const orphan of DISH_CHILD_ENTITIES.flatMap(listDocuments).filter(isDue).filter(isOrphan)) {
      orphan.record.deletedAt = this.#documents.dishes.get(orphan.record.dishId).record.deletedAt
      orphan.revision = ++this.revisionCounter
    }
    for (const entity of ENTITIES) {
      for (const document of listDocuments(entity).filter(isExpired)) {
        document.record = TOMBSTONE_SCHEMAS[entity].parse(document.record)
      }
    }
    return listDocuments('media')
      .filter(isExpired)
      .map(({ record }) => record.id)
  }
}
