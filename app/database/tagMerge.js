// The edits in this file follow from a user's edit, and get the lowest `updatedAt` that supersedes the stored version.
// Two devices therefore derive the same versions, and none of them overrides a later edit that has not arrived yet.
import { groupByKey, removeDuplicates } from '../domain/collections'
import { getDishTagId, isLive, markEdited } from '../domain/records'
import { markSuperseded } from '../domain/tombstones'
import { getRecordsById, selectRecords } from './recordQueries'
import { storeLocalEdits } from './recordWrites'
import { JSON_LIST_SQL } from './Session'
import { getAccountId } from './syncState'

/** Returns the id at the end of the chain that starts at `tagId`, or `null` if the chain is a cycle. */
function findChainEnd(nextIds, tagId) {
  const visitedIds = new Set()
  let currentId = tagId
  while (nextIds.has(currentId)) {
    if (visitedIds.has(currentId)) return null
    visitedIds.add(currentId)
    currentId = nextIds.get(currentId)
  }
  return currentId
}

/** Returns a Map from the id of each merged tag to the id of the tag at the end of its chain of merges. */
export async function getMergeTargets(session) {
  const mergedTags = await selectRecords(session, 'tags', 'mergedIntoTagId IS NOT NULL AND deletedAt IS NOT NULL')
  const nextIds = new Map(mergedTags.map(tag => [tag.id, tag.mergedIntoTagId]))
  const entries = mergedTags.map(tag => [tag.id, findChainEnd(nextIds, tag.id)])
  return new Map(entries.filter(([, targetId]) => targetId !== null))
}

/** Replaces each of the live `dishTags` by one for the tag that `targetIds` maps its `tagId` to. */
export async function moveDishTags(session, dishTags, targetIds, now) {
  const movedDishTags = dishTags.map(dishTag => {
    const tagId = targetIds.get(dishTag.tagId)
    return { ...dishTag, id: getDishTagId(dishTag.dishId, tagId), tagId }
  })
  const movedIds = movedDishTags.map(dishTag => dishTag.id)
  const storedDishTags = await getRecordsById(session, 'dishTags', movedIds)
  const isAlreadyStored = ({ id, updatedAt }) =>
    isLive(storedDishTags.get(id)) && storedDishTags.get(id).updatedAt >= updatedAt
  const newDishTags = removeDuplicates(movedDishTags, dishTag => dishTag.id)
    .filter(dishTag => !isAlreadyStored(dishTag))
    .map(dishTag => markEdited({ ...dishTag, updatedAt: storedDishTags.get(dishTag.id)?.updatedAt }, dishTag.updatedAt))
  await storeLocalEdits(session, {
    dishTags: [...newDishTags, ...dishTags.map(dishTag => markSuperseded(dishTag, now))],
  })
}

/** `tags` are in id order. An account's tag is preferred, so that a tag from outside never changes the account. */
function chooseMergeTarget(tags, accountId) {
  const ownedTags = tags.filter(tag => tag.ownerId !== null)
  return ownedTags.find(tag => tag.ownerId === accountId) ?? ownedTags[0] ?? tags[0]
}

async function mergeSameNameTags(session, accountId, now) {
  const duplicateTags = await selectRecords(
    session,
    'tags',
    `deletedAt IS NULL
     AND nameKey IN (SELECT nameKey FROM tags WHERE deletedAt IS NULL GROUP BY nameKey HAVING count(*) > 1)
     ORDER BY id`,
  )
  const mergedTags = [...groupByKey(duplicateTags, tag => tag.nameKey).values()].flatMap(tags => {
    const target = chooseMergeTarget(tags, accountId)
    // A merge across owners stays on this device. A synced merge thus always points to a lower id, and forms no cycle.
    const getOwnerId = tag => (tag.ownerId === target.ownerId ? tag.ownerId : null)
    return tags
      .filter(tag => tag !== target)
      .map(tag => ({ ...markSuperseded(tag, now), mergedIntoTagId: target.id, ownerId: getOwnerId(tag) }))
  })
  await storeLocalEdits(session, { tags: mergedTags })
}

async function moveDishTagsOfMergedTags(session, now) {
  const targetIds = await getMergeTargets(session)
  const staleDishTags = await selectRecords(session, 'dishTags', `tagId IN ${JSON_LIST_SQL} AND deletedAt IS NULL`, [
    JSON.stringify([...targetIds.keys()]),
  ])
  await moveDishTags(session, staleDishTags, targetIds, now)
}

/** Adds to the account each tag that one of its dishes uses. */
export async function addUsedTagsToAccount(session, accountId) {
  const tags = await selectRecords(
    session,
    'tags',
    `deletedAt IS NULL AND ownerId IS NOT ?
     AND EXISTS (SELECT 1 FROM dishTags WHERE tagId = tags.id AND ownerId = ? AND deletedAt IS NULL)`,
    [accountId, accountId],
  )
  await storeLocalEdits(session, { tags: tags.map(tag => ({ ...tag, ownerId: accountId })) })
}

/**
 * Merges live tags that have the same name, moves the `dishTags` of every merged tag to its target, and adds the tags
 * of synced dishes to the account. A rename, a pull and a restore each end with this.
 */
export async function mergeDuplicateTags(session, now) {
  const accountId = await getAccountId(session)
  await mergeSameNameTags(session, accountId, now)
  await moveDishTagsOfMergedTags(session, now)
  if (accountId !== null) await addUsedTagsToAccount(session, accountId)
}

/** Undeletes each deleted tag of the account with which another device saved a dish after the deletion. */
export async function undeleteUsedTags(session, accountId, now) {
  const tags = await session.selectRows(
    `SELECT tags.*, max(dishTags.updatedAt) AS lastUsedAt
     FROM tags
     CROSS JOIN dishTags ON tagId = tags.id AND dishTags.ownerId = tags.ownerId AND dishTags.deletedAt IS NULL
     CROSS JOIN dishes ON dishes.id = dishId AND dishes.deletedAt IS NULL
     WHERE tags.deletedAt IS NOT NULL AND tags.name IS NOT NULL AND mergedIntoTagId IS NULL AND tags.ownerId = ?
       AND dishTags.updatedAt > tags.updatedAt
     GROUP BY tags.id`,
    [accountId],
  )
  if (tags.length === 0) return
  await storeLocalEdits(session, { tags: tags.map(tag => markEdited(tag, tag.lastUsedAt)) })
  await mergeDuplicateTags(session, now)
}
