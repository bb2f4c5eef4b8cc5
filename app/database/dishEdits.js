import { removeDuplicates } from '../domain/collections'
import { getMediaFileName } from '../domain/mediaPaths'
import { getDishTagId, isLive, markDeleted, markEdited, RECORD_SCHEMAS } from '../domain/records'
import { getTagKey, normalizeTagName } from '../domain/tag'
import { getRecord, getRecordsById, selectDishChildren, selectRecords } from './recordQueries'
import { JSON_LIST_SQL } from './Session'
import { getAccountId } from './syncState'
import { getMergeTargets } from './tagMerge'

/** Throws a `ZodError` unless `record` is valid. The device's own fields are kept. */
function validateRecord(entity, record) {
  return { ...record, ...RECORD_SCHEMAS[entity].parse(record) }
}

/**
 * Returns the records that make `requestedChildren` the dish's children, in that order. A live child that the editor
 * never showed, because a pull added it during the edit, is kept after them. Each child's `updatedAt` is at least the
 * dish's, so that the save that wins the dish also wins its children when the clock is behind.
 */
async function buildChildEdits(context, entity, { liveChildren, requestedChildren, wasShown }) {
  const { session, dish, now } = context
  const requestedIds = requestedChildren.map(child => child.id)
  const storedChildren = await getRecordsById(session, entity, requestedIds)
  const otherChildren = liveChildren.filter(child => !requestedIds.includes(child.id))
  const isRemoved = child => !context.baseDish || wasShown(child)

  const keptChildren = [
    ...requestedChildren.map(child => ({ ...child, updatedAt: storedChildren.get(child.id)?.updatedAt })),
    ...otherChildren.filter(child => !isRemoved(child)),
  ].map((child, position) => markEdited({ ...child, dishId: dish.id, ownerId: dish.ownerId, position }, dish.updatedAt))
  return [
    ...keptChildren.map(child => validateRecord(entity, child)),
    ...otherChildren.filter(isRemoved).map(child => ({ ...markDeleted(child, dish.updatedAt), deletedAt: now })),
  ]
}

/** Returns a Map from each tag name that the editor showed to that tag now, after any rename or merge by a pull. */
async function getShownTags({ session, baseDish }) {
  if (!baseDish?.tags.length) return new Map()
  const targetIds = await getMergeTargets(session)
  const getCurrentId = tag => targetIds.get(tag.id) ?? tag.id
  const storedTags = await getRecordsById(session, 'tags', baseDish.tags.map(getCurrentId))
  return new Map(baseDish.tags.map(tag => [tag.name, storedTags.get(getCurrentId(tag)) ?? tag]))
}

/** Returns the tag of each name, and the edits that create missing tags or add existing ones to the dish's account. */
async function resolveTags(context, tagNames) {
  const { session, dish, accountId, now, generateId } = context
  const names = removeDuplicates(tagNames.map(normalizeTagName), getTagKey)
  const liveTags = await selectRecords(session, 'tags', `nameKey IN ${JSON_LIST_SQL} AND deletedAt IS NULL`, [
    JSON.stringify(names.map(getTagKey)),
  ])
  const isDishSynced = accountId !== null && dish.ownerId === accountId

  const tags = names.map(name => {
    const liveTag = liveTags.find(tag => tag.nameKey === getTagKey(name))
    if (!liveTag) {
      return validateRecord('tags', markEdited({ id: generateId(), name, createdAt: now, ownerId: dish.ownerId }, now))
    }
    return isDishSynced && liveTag.ownerId !== accountId ? { ...liveTag, ownerId: accountId } : liveTag
  })
  return { tags, tagEdits: tags.filter(tag => !liveTags.includes(tag)) }
}

async function buildDishTagEdits(context, tags, shownTags) {
  const { session, dish, baseDish } = context
  const liveDishTags = await selectDishChildren(session, 'dishTags', dish.id)
  const assignedTagIds = liveDishTags.map(dishTag => dishTag.tagId)
  const assignedTags = await getRecordsById(session, 'tags', assignedTagIds)
  // Keeping a dishTag that predates its tag's deletion would count as a new use of the tag, which undeletes it.
  const isAssignedBeforeDeletion = tag =>
    liveDishTags.some(dishTag => dishTag.tagId === tag.id && dishTag.updatedAt <= tag.updatedAt)
  const deletedTags = [...assignedTags.values()].filter(
    tag => !isLive(tag) && tag.mergedIntoTagId === null && isAssignedBeforeDeletion(tag),
  )
  return buildChildEdits(context, 'dishTags', {
    liveChildren: liveDishTags,
    requestedChildren: tags.map(tag => ({ id: getDishTagId(dish.id, tag.id), tagId: tag.id })),
    wasShown: ({ tagId }) => [...baseDish.tags, ...shownTags.values(), ...deletedTags].some(tag => tag.id === tagId),
  })
}

async function buildLinkEdits(context, linkUrls) {
  const liveLinks = await selectDishChildren(context.session, 'dishLinks', context.dish.id)
  const getLink = url => liveLinks.find(link => link.url === url) ?? { id: context.generateId(), url }
  return buildChildEdits(context, 'dishLinks', {
    liveChildren: liveLinks,
    requestedChildren: [...new Set(linkUrls)].map(getLink),
    wasShown: ({ url }) => context.baseDish.links.some(link => link.url === url),
  })
}

async function buildMediaEdits(context, mediaItems) {
  const { session, dish, now } = context
  const mediaIds = mediaItems.map(item => item.id)
  const storedMedia = await getRecordsById(session, 'media', mediaIds)
  const getMediaRecord = ({ id, kind, width, height, durationSec, bytes }) => {
    const importedFile = { localUri: getMediaFileName({ id, kind }), uploadState: dish.ownerId ? 'queued' : 'none' }
    const { localUri, uploadState, createdAt } = storedMedia.get(id) ?? importedFile
    return { id, kind, width, height, durationSec, bytes, localUri, uploadState, createdAt: createdAt ?? now }
  }
  return buildChildEdits(context, 'media', {
    liveChildren: await selectDishChildren(session, 'media', dish.id),
    requestedChildren: mediaItems.map(getMediaRecord),
    wasShown: ({ id }) => context.baseDish.media.some(item => item.id === id),
  })
}

/** Returns, by entity, every record that saving `input` writes. See `DishRepository.saveDish`. */
export async function buildDishEdits(session, input, { baseDish, now, generateId }) {
  const { id, name, cookedOn, rating, notes } = input
  const storedDish = await getRecord(session, 'dishes', id)
  const accountId = await getAccountId(session)
  const storedFields = {
    createdAt: storedDish?.createdAt ?? now,
    updatedAt: storedDish?.updatedAt,
    ownerId: storedDish ? storedDish.ownerId : accountId,
  }
  const dish = validateRecord('dishes', markEdited({ id, name, cookedOn, rating, notes, ...storedFields }, now))

  const context = { session, dish, baseDish, accountId, now, generateId }
  const shownTags = await getShownTags(context)
  const tagNames = input.tagNames.map(tagName => shownTags.get(tagName)?.name ?? tagName)
  const { tags, tagEdits } = await resolveTags(context, tagNames)
  return {
    tags: tagEdits,
    dishes: [dish],
    dishTags: await buildDishTagEdits(context, tags, shownTags),
    dishLinks: await buildLinkEdits(context, input.linkUrls),
    media: await buildMediaEdits(context, input.media),
  }
}
