import { removeDuplicates } from '../domain/collections'
import { getMediaFileName } from '../domain/mediaPaths'
import { getDishTagId, markDeleted, markEdited, RECORD_SCHEMAS } from '../domain/records'
import { getTagKey, normalizeTagName } from '../domain/tag'
import { getRecord, getRecordsById, selectDishChildren, selectRecords } from './recordQueries'
import { JSON_LIST } from './Session'
import { getAccountId } from './syncState'

/** Throws a `ZodError` unless `record` is valid. The device's own fields are kept. */
function validateRecord(entity, record) {
  return { ...record, ...RECORD_SCHEMAS[entity].parse(record) }
}

/**
 * Returns the records that make `requestedChildren` the dish's children, in that order. A live child that the editor
 * never showed, because a pull added it during the edit, is kept after them.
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
  ].map((child, position) => markEdited({ ...child, dishId: dish.id, ownerId: dish.ownerId, position }, now))
  return [
    ...keptChildren.map(child => validateRecord(entity, child)),
    ...otherChildren.filter(isRemoved).map(child => markDeleted(child, now)),
  ]
}

/** Replaces each name by its tag's current name, in case a pull renamed the tag during the edit. */
async function followTagRenames({ session, baseDish }, tagNames) {
  const shownTagIds = new Map(baseDish?.tags.map(tag => [tag.name, tag.id]))
  const storedTags = await getRecordsById(session, 'tags', [...shownTagIds.values()])
  return tagNames.map(name => storedTags.get(shownTagIds.get(name))?.name ?? name)
}

/** Returns the tag of each name, and the edits that create missing tags or add existing ones to the dish's account. */
async function resolveTags(context, tagNames) {
  const { session, dish, accountId, now, generateId } = context
  const names = removeDuplicates((await followTagRenames(context, tagNames)).map(normalizeTagName), getTagKey)
  const liveTags = await selectRecords(session, 'tags', `nameKey IN ${JSON_LIST} AND deletedAt IS NULL`, [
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

async function buildDishTagEdits(context, tags) {
  return buildChildEdits(context, 'dishTags', {
    liveChildren: await selectDishChildren(context.session, 'dishTags', context.dish.id),
    requestedChildren: tags.map(tag => ({ id: getDishTagId(context.dish.id, tag.id), tagId: tag.id })),
    wasShown: dishTag => context.baseDish.tags.some(tag => tag.id === dishTag.tagId),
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
  const { tags, tagEdits } = await resolveTags(context, input.tagNames)
  return {
    tags: tagEdits,
    dishes: [dish],
    dishTags: await buildDishTagEdits(context, tags),
    dishLinks: await buildLinkEdits(context, input.linkUrls),
    media: await buildMediaEdits(context, input.media),
  }
}
