// Decides which rows a restore writes. docs/backup.md states the rules.
import { groupByKey, indexById } from '../domain/collections'
import { getMediaFileName } from '../domain/mediaPaths'
import { DISH_CHILD_ENTITIES, ENTITIES, getNextUpdatedAt, isLive, markDeleted, markEdited } from '../domain/records'

/**
 * @typedef {'merge' | 'undelete' | 'replace'} RestoreMode `undelete` is a merge that also restores deleted dishes.
 *
 * @typedef {object} RestoreContext
 * @property {RestoreMode} mode
 * @property {Record<string, object[]>} records The backup's records by entity.
 * @property {Record<string, Map<string, object>>} storedRows The device's rows by entity and id, deleted ones included.
 * @property {Set<string>} availableMediaIds The backup's media whose file is in storage.
 * @property {Set<string>} extractedMediaIds Those of them whose file came from the archive.
 * @property {string | null} accountId
 * @property {number} now
 *
 * @typedef {object} RestoreSummary The first five count dishes.
 * @property {number} addedCount
 * @property {number} updatedCount
 * @property {number} unchangedCount The device has the same version or, in a merge, a newer one.
 * @property {number} deletedCount Skipped, because they were deleted after the backup's version.
 * @property {number} removedCount
 * @property {number} recoveredFileCount Files that a live row lacked and now has.
 * @property {number} missingFileCount Restored media rows that have no file.
 */

function isNewer(record, storedRow) {
  return !storedRow || record.updatedAt > storedRow.updatedAt
}

function getIds(records) {
  return new Set(records.map(record => record.id))
}

/** Returns the owner of a restored dish, tag or reminder, and whether it is stamped as a new edit. */
function getWriteOptions({ mode, accountId }, record, storedRow) {
  const ownerId = storedRow ? storedRow.ownerId : accountId
  if (mode !== 'replace') return { ownerId, isNewEdit: !isNewer(record, storedRow) }
  // A signed-out account keeps its later edits. Its tombstone must lose, or the next sign-in would delete the row again.
  return { ownerId, isNewEdit: ownerId !== null && (ownerId === accountId || !isLive(storedRow)) }
}

function buildRow(context, entity, record, dishOptions) {
  const storedRow = context.storedRows[entity].get(record.id)
  const { ownerId, isNewEdit } = dishOptions ?? getWriteOptions(context, record, storedRow)
  if (context.mode === 'replace' && !isNewEdit) return { ownerId, ...record }
  return { ownerId, ...record, updatedAt: getNextUpdatedAt(isNewEdit ? context.now : record.updatedAt, storedRow) }
}

function addFileState({ availableMediaIds, storedRows }, media) {
  if (availableMediaIds.has(media.id)) {
    return { ...media, localUri: getMediaFileName(media), uploadState: media.ownerId ? 'queued' : 'none' }
  }
  return { ...media, localUri: null, uploadState: storedRows.media.get(media.id)?.uploadState ?? 'none' }
}

function getDishOutcome({ mode, storedRows }, dish) {
  const storedDish = storedRows.dishes.get(dish.id)
  if (!isLive(storedDish)) return mode !== 'merge' || isNewer(dish, storedDish) ? 'added' : 'deleted'
  const isUpdated = mode === 'replace' ? dish.updatedAt !== storedDish.updatedAt : isNewer(dish, storedDish)
  return isUpdated ? 'updated' : 'unchanged'
}

/** Two copies of one version of a dish can differ in their children, if either comes from an unfinished pull. */
function isMissingChild({ storedRows }, entity, child, dish) {
  const storedDish = storedRows.dishes.get(dish.id)
  const isSameVersion = isLive(storedDish) && storedDish.updatedAt === dish.updatedAt
  return isSameVersion && isNewer(child, storedRows[entity].get(child.id))
}

/** Returns the rows of `dishes` with all their children, of missing children, and of the tags and reminders that win. */
function buildRestoredRows(context, dishes) {
  const { mode, records, storedRows } = context
  const dishesById = indexById(records.dishes)
  const restoredDishIds = getIds(dishes)
  const buildChildRows = entity =>
    records[entity].flatMap(child => {
      const dish = dishesById.get(child.dishId)
      const options = getWriteOptions(context, dish, storedRows.dishes.get(dish.id))
      if (restoredDishIds.has(dish.id)) return buildRow(context, entity, child, options)
      if (!isMissingChild(context, entity, child, dish)) return []
      return buildRow(context, entity, child, { ...options, isNewEdit: false })
    })
  const shouldRestore = (entity, record) => mode === 'replace' || isNewer(record, storedRows[entity].get(record.id))

  const dishTags = buildChildRows('dishTags')
  const usedTagIds = new Set(dishTags.map(dishTag => dishTag.tagId))
  const mustUndelete = tag => usedTagIds.has(tag.id) && !isLive(tag) && tag.mergedIntoTagId === null
  return {
    dishes: dishes.map(dish => buildRow(context, 'dishes', dish)),
    dishTags,
    dishLinks: buildChildRows('dishLinks'),
    media: buildChildRows('media').map(media => addFileState(context, media)),
    // A new tag has no owner. `mergeDuplicateTags` adds it to the account if a dish of the account uses it.
    tags: records.tags
      .filter(tag => shouldRestore('tags', tag) || mustUndelete(storedRows.tags.get(tag.id)))
      .map(tag => ({ ...buildRow(context, 'tags', tag), ownerId: storedRows.tags.get(tag.id)?.ownerId ?? null })),
    reminders: records.reminders
      .filter(reminder => shouldRestore('reminders', reminder))
      .map(reminder => buildRow(context, 'reminders', reminder)),
  }
}

function listRowsOutsideBackup({ records, storedRows }, entity) {
  const backupIds = getIds(records[entity])
  return [...storedRows[entity].values()].filter(row => isLive(row) && !backupIds.has(row.id))
}

/** Only the signed-in account learns of a removal. Any other is local, and loses to a later pull or merge. */
function buildReplaceRemovals(context, entity) {
  const { accountId, now } = context
  return listRowsOutsideBackup(context, entity).map(row =>
    accountId !== null && row.ownerId === accountId
      ? markDeleted(row, now)
      : { ...row, ownerId: null, updatedAt: 0, deletedAt: now },
  )
}

/** A merged dish loses the tags and links that the backup's version lacks. Its other media move to the end. */
function buildMergeAdjustments(context, entity, restoredRows) {
  if (!DISH_CHILD_ENTITIES.includes(entity)) return []
  const dishIds = getIds(restoredRows.dishes)
  const rows = listRowsOutsideBackup(context, entity).filter(row => dishIds.has(row.dishId))
  if (entity !== 'media') return rows.map(row => markDeleted(row, context.now))

  const restoredMediaByDishId = groupByKey(restoredRows.media, media => media.dishId)
  return rows.map(row => {
    const endPositions = (restoredMediaByDishId.get(row.dishId) ?? []).map(media => media.position + 1)
    return markEdited({ ...row, position: Math.max(0, ...endPositions) + row.position }, context.now)
  })
}

function countDishesWithRestoredChildren(dishes, restoredRows) {
  const dishIds = new Set(DISH_CHILD_ENTITIES.flatMap(entity => restoredRows[entity].map(child => child.dishId)))
  return dishes.filter(dish => dishIds.has(dish.id)).length
}

/**
 * @param {RestoreContext} context
 * @returns {{ edits: Record<string, object[]>, summary: RestoreSummary }} `edits` is for `storeLocalEdits`.
 */
export function planRestore(context) {
  const { mode, records, storedRows, extractedMediaIds } = context
  const isReplace = mode === 'replace'
  const outcomes = Object.fromEntries(groupByKey(records.dishes, dish => getDishOutcome(context, dish)))
  const { added = [], updated = [], unchanged = [], deleted = [] } = outcomes
  const restoredRows = buildRestoredRows(context, isReplace ? records.dishes : [...added, ...updated])

  const edits = {}
  for (const entity of ENTITIES) {
    const rows = isReplace
      ? buildReplaceRemovals(context, entity)
      : buildMergeAdjustments(context, entity, restoredRows)
    edits[entity] = restoredRows[entity].concat(rows)
  }
  const recoveredMedia = [...extractedMediaIds].map(id => storedRows.media.get(id)).filter(isLive)
  const restoredMediaIds = getIds(restoredRows.media)
  edits.media = edits.media.concat(
    recoveredMedia.filter(media => !restoredMediaIds.has(media.id)).map(media => addFileState(context, media)),
  )

  const childrenOnlyUpdateCount = isReplace ? 0 : countDishesWithRestoredChildren(unchanged, restoredRows)
  const summary = {
    addedCount: added.length,
    updatedCount: updated.length + childrenOnlyUpdateCount,
    unchangedCount: unchanged.length - childrenOnlyUpdateCount,
    deletedCount: deleted.length,
    removedCount: edits.dishes.filter(dish => !isLive(dish)).length,
    recoveredFileCount: recoveredMedia.length,
    missingFileCount: restoredRows.media.filter(media => media.localUri === null).length,
  }
  return { edits, summary }
}
