import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  where,
} from 'firebase/firestore/lite'

import { CloudError } from '../domain/cloudError'
import { groupByKey, splitIntoChunks } from '../domain/collections'
import { parseSyncedRecord } from '../domain/tombstones'

const MAX_IN_FILTER_SIZE = 30

function readRevisionCounter(snapshot) {
  return snapshot.get('revisionCounter') ?? 0
}

function getPushResult({ entity, record }, storedFields) {
  if (!storedFields) return { isWritten: true, hasReplacedDeletion: false }
  if (record.updatedAt > storedFields.updatedAt) {
    return { isWritten: true, hasReplacedDeletion: record.deletedAt === null && storedFields.deletedAt !== null }
  }
  const storedRecord = parseSyncedRecord(entity, storedFields)
  if (!storedRecord) throw new CloudError('refused', `The server's newer version of ${entity}/${record.id} is invalid`)
  return { isWritten: false, record: storedRecord }
}

/** The `RecordStore` service, over the collections under `users/{uid}`. */
export class FirestoreRecordStore {
  constructor({ firestore, client }) {
    this.firestore = firestore
    this.client = client
  }

  pushRecords(uid, items) {
    return this.client.runUserRequest(async ({ signal }) => {
      try {
        return await this.#runPushTransaction(uid, items, signal)
      } catch (error) {
        if (error.code !== 'permission-denied') throw error
        // The rules deny a record that another device replaced after it was read, and the SDK does not retry a denial.
        return this.#runPushTransaction(uid, items, signal)
      }
    })
  }

  async getRevisionCounter(uid) {
    return readRevisionCounter(await this.client.runUserRequest(() => getDoc(this.#getCounterReference(uid))))
  }

  async listChangedRecords(uid, entity, { afterRevision, upToRevision, pageSize, pageToken }) {
    const pageQuery = query(
      this.#getCollection(uid, entity),
      where('revision', '>', afterRevision),
      where('revision', '<=', upToRevision),
      orderBy('revision'),
      orderBy(documentId()),
      ...(pageToken ? [startAfter(pageToken)] : []),
      limit(pageSize),
    )
    const { docs } = await this.client.runUserRequest(() => getDocs(pageQuery))
    return {
      records: docs.map(snapshot => parseSyncedRecord(entity, snapshot.data())).filter(record => record !== null),
      nextPageToken: docs.length === pageSize ? docs.at(-1) : null,
    }
  }

  #runPushTransaction(uid, items, signal) {
    return runTransaction(this.firestore, async transaction => {
      if (signal.aborted) throw new CloudError('unreachable', 'Transaction not retried after its timeout')
      return this.#writeNewerRecords(transaction, uid, items)
    })
  }

  async #writeNewerRecords(transaction, uid, items) {
    const counterReference = this.#getCounterReference(uid)
    const revision = readRevisionCounter(await transaction.get(counterReference)) + 1
    const storedFieldsByPath = await this.#queryStoredFields(uid, items)

    const results = items.map(item => {
      const reference = doc(this.#getCollection(uid, item.entity), item.record.id)
      const result = getPushResult(item, storedFieldsByPath.get(reference.path))
      if (result.isWritten) transaction.set(reference, { ...item.record, revision, receivedAt: serverTimestamp() })
      return result
    })
    if (!results.some(result => result.isWritten)) return { revision: null, results }
    transaction.set(counterReference, { revisionCounter: revision })
    return { revision, results }
  }

  /**
   * `transaction.get` costs one request a document, so the records are read by queries outside the transaction. That is
   * safe once it has read the counter: every new version of a record increments the counter, which fails the commit.
   */
  async #queryStoredFields(uid, items) {
    const queries = [...groupByKey(items, item => item.entity)].flatMap(([entity, entityItems]) => {
      const recordIds = entityItems.map(item => item.record.id)
      return splitIntoChunks(recordIds, MAX_IN_FILTER_SIZE).map(chunk =>
        query(this.#getCollection(uid, entity), where(documentId(), 'in', chunk)),
      )
    })
    const replies = await Promise.all(queries.map(idQuery => getDocs(idQuery)))
    return new Map(replies.flatMap(reply => reply.docs).map(snapshot => [snapshot.ref.path, snapshot.data()]))
  }

  #getCollection(uid, entity) {
    return collection(this.firestore, 'users', uid, entity)
  }

  #getCounterReference(uid) {
    return doc(this.firestore, 'users', uid, 'sync', 'state')
  }
}
