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
import { parseSyncedRecord } from '../domain/tombstones'
import { fetchRecordVersions } from './fetchRecordVersions'

function readRevisionCounter(snapshot) {
  return snapshot.get('revisionCounter') ?? 0
}

async function getPushResult(transaction, { entity, record, reference }, storedVersion) {
  if (!storedVersion) return { isWritten: true, hasReplacedDeletion: false }
  if (record.updatedAt > storedVersion.updatedAt) {
    return { isWritten: true, hasReplacedDeletion: record.deletedAt === null && storedVersion.deletedAt !== null }
  }
  const storedRecord = parseSyncedRecord(entity, (await transaction.get(reference)).data())
  if (!storedRecord) throw new CloudError('refused', `The server's newer version of ${entity}/${record.id} is invalid`)
  return { isWritten: false, record: storedRecord }
}

/** The `RecordStore` service, over the collections under `users/{uid}`. */
export class FirestoreRecordStore {
  constructor({ firestore, restApi, client }) {
    this.firestore = firestore
    this.restApi = restApi
    this.client = client
  }

  pushRecords(uid, items) {
    return this.client.runUserRequest(async request => {
      try {
        return await this.#runPushTransaction(uid, items, request)
      } catch (error) {
        if (error.code !== 'permission-denied') throw error
        // The rules deny a record that another device replaced after it was read, and the SDK does not retry a denial.
        return this.#runPushTransaction(uid, items, request)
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

  #runPushTransaction(uid, items, request) {
    return runTransaction(this.firestore, async transaction => {
      if (request.signal.aborted) throw new CloudError('unreachable', 'Transaction not retried after its timeout')
      return this.#writeNewerRecords(transaction, uid, items, request)
    })
  }

  async #writeNewerRecords(transaction, uid, items, request) {
    const candidates = items.map(item => ({
      ...item,
      reference: doc(this.#getCollection(uid, item.entity), item.record.id),
    }))
    const counterReference = this.#getCounterReference(uid)
    const revision = readRevisionCounter(await transaction.get(counterReference)) + 1
    // Reading outside the transaction is safe from here on: any other push increments the counter, and fails the commit.
    const documentPaths = candidates.map(({ reference }) => reference.path)
    const storedVersions = await fetchRecordVersions(this.restApi, documentPaths, request)
    const results = await Promise.all(
      candidates.map((candidate, index) => getPushResult(transaction, candidate, storedVersions[index])),
    )

    const newerCandidates = candidates.filter((_, index) => results[index].isWritten)
    if (newerCandidates.length === 0) return { revision: null, results }
    for (const { record, reference } of newerCandidates) {
      transaction.set(reference, { ...record, revision, receivedAt: serverTimestamp() })
    }
    transaction.set(counterReference, { revisionCounter: revision })
    return { revision, results }
  }

  #getCollection(uid, entity) {
    return collection(this.firestore, 'users', uid, entity)
  }

  #getCounterReference(uid) {
    return doc(this.firestore, 'users', uid, 'sync', 'state')
  }
}
