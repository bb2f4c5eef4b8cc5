// Every push sets `receivedAt`. The purge examines a document once that is 30 days old, and removes the field, so each
// version of a record is examined once and an interrupted run loses nothing.
const { FieldValue } = require('firebase-admin/firestore')

const { DAY_MS } = require('./durations')
const { forEachIndependently, waitForAll } = require('./independentTasks')
const { getMediaObjectKeys } = require('./objectKeys')

const RETENTION_MS = 30 * DAY_MS
const PAGE_SIZE = 100
const DISH_CHILD_ENTITIES = ['dishTags', 'dishLinks', 'media']
const ENTITIES = ['reminders', 'tags', 'dishes', ...DISH_CHILD_ENTITIES]

const getEntity = snapshot => snapshot.ref.parent.id
const getUid = snapshot => snapshot.ref.parent.parent.id
const isDeleted = snapshot => snapshot.exists && snapshot.get('deletedAt') !== null
const isExamined = snapshot => snapshot.get('receivedAt') === undefined

function toTombstone(snapshot) {
  const { id, updatedAt, deletedAt, revision, mergedIntoTagId } = snapshot.data()
  return { id, updatedAt, deletedAt, revision, ...(getEntity(snapshot) === 'tags' && { mergedIntoTagId }) }
}

/** Resolves to the live children of `dish`, except those whose own retention period is still running. */
async function findChildrenOfDish(transaction, account, dish) {
  const replies = await Promise.all(
    DISH_CHILD_ENTITIES.map(entity => transaction.get(account.collection(entity).where('dishId', '==', dish.id))),
  )
  return replies.flatMap(reply => reply.docs).filter(child => !isDeleted(child) && isExamined(child))
}

/**
 * Resolves to the orphans, as `{ child, dish }`, that examining `snapshot` reveals. An orphan is a live child of a
 * purged dish: one device added it before it learned that another had deleted the dish.
 */
async function findOrphans(transaction, account, snapshot) {
  if (getEntity(snapshot) === 'dishes' && isDeleted(snapshot)) {
    const children = await findChildrenOfDish(transaction, account, snapshot)
    return children.map(child => ({ child, dish: snapshot }))
  }
  if (DISH_CHILD_ENTITIES.includes(getEntity(snapshot)) && !isDeleted(snapshot)) {
    const dish = await transaction.get(account.collection('dishes').doc(snapshot.get('dishId')))
    if (isDeleted(dish) && isExamined(dish)) return [{ child: snapshot, dish }]
  }
  return []
}

/** The new revision makes devices pull the tombstones. `updatedAt` stays, so that any edit of an orphan still wins. */
async function writeOrphanTombstones(transaction, account, orphans) {
  const counter = await transaction.get(account.collection('sync').doc('state'))
  const revision = (counter.get('revisionCounter') ?? 0) + 1
  transaction.set(counter.ref, { revisionCounter: revision })
  for (const { child, dish } of orphans) {
    transaction.set(child.ref, { ...toTombstone(child), deletedAt: dish.get('deletedAt'), revision })
  }
}

function purgeAccountDocuments({ firestore, storage }, { uid, references, cutoffDate }) {
  const account = firestore.collection('users').doc(uid)
  return firestore.runTransaction(async transaction => {
    // A push may have replaced a document since the query.
    const snapshots = await transaction.getAll(...references)
    const dueSnapshots = snapshots.filter(snapshot => snapshot.get('receivedAt')?.toDate() <= cutoffDate)
    const orphanLists = await Promise.all(dueSnapshots.map(snapshot => findOrphans(transaction, account, snapshot)))
    const orphans = orphanLists.flat()

    if (orphans.length > 0) await writeOrphanTombstones(transaction, account, orphans)
    for (const snapshot of dueSnapshots) {
      if (isDeleted(snapshot)) transaction.set(snapshot.ref, toTombstone(snapshot))
      else transaction.update(snapshot.ref, { receivedAt: FieldValue.delete() })
    }

    // The transaction still locks these records, so a push that undeletes one uploads its files after this deletion.
    const purgedSnapshots = [...dueSnapshots.filter(isDeleted), ...orphans.map(orphan => orphan.child)]
    const purgedMedia = purgedSnapshots.filter(snapshot => getEntity(snapshot) === 'media')
    const objectKeys = purgedMedia.flatMap(media => getMediaObjectKeys(uid, media.id))
    await Promise.all(objectKeys.map(objectKey => storage.deleteObject(objectKey)))
  })
}

/** Yields the due documents page by page. The cursor skips those whose purge failed, which stay due. */
async function* listDuePages(firestore, cutoffDate) {
  for (const entity of ENTITIES) {
    const dueQuery = firestore.collectionGroup(entity).where('receivedAt', '<=', cutoffDate)
    const pageQuery = dueQuery.orderBy('receivedAt').select('receivedAt').limit(PAGE_SIZE)
    let page = await pageQuery.get()
    while (!page.empty) {
      yield page.docs
      page = await pageQuery.startAfter(page.docs.at(-1)).get()
    }
  }
}

function purgePage(context, snapshots, cutoffDate) {
  const uids = [...new Set(snapshots.map(getUid))]
  return waitForAll(
    uids.map(uid => {
      const references = snapshots.filter(snapshot => getUid(snapshot) === uid).map(snapshot => snapshot.ref)
      return purgeAccountDocuments(context, { uid, references, cutoffDate })
    }),
  )
}

/** Replaces deleted records and orphans with tombstones, and deletes their files, 30 days after `receivedAt`. */
function purgeRecords(context) {
  const cutoffDate = new Date(Date.now() - RETENTION_MS)
  const pages = listDuePages(context.firestore, cutoffDate)
  return forEachIndependently(pages, snapshots => purgePage(context, snapshots, cutoffDate))
}

module.exports = { purgeRecords }
