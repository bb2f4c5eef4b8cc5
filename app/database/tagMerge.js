import { groupByKey, removeDuplicates } from '../domain/collections'
import { getDishTagId, markDeleted, markEdited } from '../domain/records'
import { getRecordsById, selectRecords } from './recordQueries'
import { storeLocalEdits } from './recordWrites'
import { JSON_LIST } from './Session'
import { getAccountId } from './syncState'

/** Returns a Map from the id of each merged tag to the id of the tag at the end of its chain of merges. */
export async function getMergeTargets(session) {
  const mergedTags = await selectRecords(
    session,
    'tags',
    'mergedIntoTagId IS NOT NULL AND deletedAt IS NOT NULL ORDER BY id',
  )
  const targetIds = new Map()
  // A tag merges into a lower id, so the target of its target is already known.
  for (const tag of mergedTags) targetIds.set(tag.id, targetIds.get(tag.mergedIntoTagId) ?? tag.mergedIntoTagId)
  return targetIds
}

async function mergeSameNameTags(session, now) {
  const clashingTags = await selectRecords(
    session,
    'tags',
    `deletedAt IS NULL
     AND nameKey IN (SELECT nameKey FROM tags WHERE deletedAt IS NULL GROUP BY nameKey HAVING count(*) > 1)
     ORDER BY id`,
  )
  const accountId = await getAccountId(session)
  const isSynced = tag => accountId !== null && tag.ownerId === accountId
  const tags = [...groupByKey(clashingTags, tag => tag.nameKey).values()].flatMap(([target, ...duplicates]) => {
    const mergedTags = duplicates.map(tag => ({ ...markDeleted(tag, now), mergedIntoTagId: target.id }))
    const mustJoinAccount = !isSynced(target) && duplicates.some(isSynced)
    return mustJoinAccount ? [{ ...target, ownerId: accountId }, ...mergedTags] : mergedTags
  })
  await storeLocalEdits(session, { tags })
}

async function moveLinksOfMergedTags(session, now) {
  const targetIds = await getMergeTargets(session)
  const staleLinks = await selectRecords(session, 'dishTags', `tagId IN ${JSON_LIST} AND deletedAt IS NULL`, [
    JSON.stringify([...targetIds.keys()]),
  ])
  const movedLinks = staleLinks.map(link => {
    const tagId = targetIds.get(link.tagId)
    return { ...link, id: getDishTagId(link.dishId, tagId), tagId }
  })
  const movedLinkIds = movedLinks.map(link => link.id)
  const storedLinks = await getRecordsById(session, 'dishTags', movedLinkIds)
  const newLinks = removeDuplicates(movedLinks, link => link.id)
    .filter(link => storedLinks.get(link.id)?.deletedAt !== null)
    .map(link => markEdited({ ...link, updatedAt: storedLinks.get(link.id)?.updatedAt }, now))
  await storeLocalEdits(session, { dishTags: [...newLinks, ...staleLinks.map(link => markDeleted(link, now))] })
}

/**
 * Merges live tags that have the same name into the one with the lowest id, and moves the links of every merged tag to
 * its target. A rename, a pull and a restore each end with this.
 */
export async function mergeDuplicateTags(session, now) {
  await mergeSameNameTags(session, now)
  await moveLinksOfMergedTags(session, now)
}
