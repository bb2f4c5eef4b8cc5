import { comparer } from 'mobx'

import { removeDuplicates } from './collections'
import { normalizeDishName, normalizeNotes } from './dishInput'
import { MAX_LINK_COUNT, MAX_TAG_COUNT } from './limits'
import { getTagKey } from './tag'

/**
 * Everything that an editor holds. It is stored as JSON, so that it survives the app being killed.
 * @typedef {object} Draft
 * @property {string} id
 * @property {string} dishId
 * @property {object | null} baseDish The `Dish` as the editor loaded it, or `null` for a new dish.
 * @property {{ id, cookedOn, notes, tagNames, linkUrls } | null} sourceDish The entry that a new dish repeats, with
 *   the tags and links that only it contributed.
 * @property {DraftValues} initialValues
 * @property {DraftValues} values
 * @property {DraftMediaItem[]} media
 *
 * @typedef {{ name, cookedOn, rating, notes, tagNames, linkUrls, tagText, linkText }} DraftValues Text is as typed.
 *   `tagText` and `linkText` have not been added to their lists yet.
 *
 * @typedef {object} DraftMediaItem An item of `DishInput.media` with an optional `takenOn`. Until its import has
 *   finished, it has `asset` (a `PickedAsset`) in place of the size fields.
 */

const SCALAR_FIELDS = ['name', 'cookedOn', 'rating', 'notes']
const BLANK_VALUES = { name: '', rating: 0, notes: '', tagNames: [], linkUrls: [], tagText: '', linkText: '' }

function getDishValues({ name, cookedOn, rating, notes, tags, links }) {
  const lists = { tagNames: tags.map(tag => tag.name), linkUrls: [...new Set(links.map(link => link.url))] }
  return { ...BLANK_VALUES, name, cookedOn, rating, notes, ...lists }
}

export function createBlankDraft({ id, cookedOn }) {
  const values = { ...BLANK_VALUES, cookedOn }
  return { id, dishId: id, baseDish: null, sourceDish: null, initialValues: values, values, media: [] }
}

export function createEditDraft(dish, { id }) {
  const values = getDishValues(dish)
  return { id, dishId: dish.id, baseDish: dish, sourceDish: null, initialValues: values, values, media: dish.media }
}

function excludeItems(items, excludedItems = []) {
  return items.filter(item => !excludedItems.includes(item))
}

/**
 * Returns the `values` and `sourceDish` of a draft after it takes the name, tags and links of `dish`. They replace those
 * of its previous source; the user's own tags and links stay.
 */
export function mergeSourceDish({ values, sourceDish }, dish) {
  const { name, cookedOn, notes, ...source } = getDishValues(dish)
  const ownTagNames = excludeItems(values.tagNames, sourceDish?.tagNames)
  const ownLinkUrls = excludeItems(values.linkUrls, sourceDish?.linkUrls)
  const tagNames = removeDuplicates([...ownTagNames, ...source.tagNames], getTagKey).slice(0, MAX_TAG_COUNT)
  const linkUrls = [...new Set([...ownLinkUrls, ...source.linkUrls])].slice(0, MAX_LINK_COUNT)
  const addedLists = { tagNames: excludeItems(tagNames, ownTagNames), linkUrls: excludeItems(linkUrls, ownLinkUrls) }
  return {
    sourceDish: { id: dish.id, cookedOn, notes, ...addedLists },
    values: { ...values, name, tagNames, linkUrls },
  }
}

/** Returns the draft of a new entry that repeats `dish`. */
export function createDraftFromDish(dish, { id, cookedOn }) {
  const draft = createBlankDraft({ id, cookedOn })
  const { values, sourceDish } = mergeSourceDish(draft, dish)
  return { ...draft, sourceDish, initialValues: values, values }
}

export function createPendingMediaItem(id, asset) {
  return { id, kind: asset.kind, takenOn: asset.takenOn, asset }
}

export function hasUnsavedChanges({ baseDish, initialValues, values, media }) {
  const getIds = (items = []) => items.map(item => item.id)
  return !comparer.structural(values, initialValues) || !comparer.structural(getIds(media), getIds(baseDish?.media))
}

/**
 * Returns the `DishInput` that saves a valid `draft`. `storedDish` is the dish as it is now, or `null`. If it has
 * changed since the editor loaded it, the fields that the user left alone keep their newer values.
 */
export function buildDishInput({ dishId, baseDish, values, media }, storedDish) {
  const { tagText, linkText, ...fields } = values
  const input = {
    ...fields,
    id: dishId,
    name: normalizeDishName(values.name),
    notes: normalizeNotes(values.notes),
    media,
  }
  if (!baseDish || !storedDish) return input

  for (const field of SCALAR_FIELDS) {
    if (values[field] === baseDish[field]) input[field] = storedDish[field]
  }
  // An item that is in `baseDish` and no longer in `storedDish` stays removed.
  const hasItem = (dish, { id }) => dish.media.some(item => item.id === id)
  return { ...input, media: media.filter(item => hasItem(storedDish, item) || !hasItem(baseDish, item)) }
}
