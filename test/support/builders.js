import { randomUUID } from 'node:crypto'

import { getMediaPath, MEDIA_VARIANTS } from '../../app/domain/mediaPaths'

/** Returns a valid `DishInput`. */
export function buildDish(overrides) {
  return {
    id: randomUUID(),
    name: 'Curry',
    cookedOn: '2027-01-08',
    rating: 0,
    notes: '',
    tagNames: [],
    linkUrls: [],
    media: [],
    ...overrides,
  }
}

export function createTagNames(count) {
  return Array.from({ length: count }, (_, index) => `Tag ${index}`)
}

export function createLinkUrls(count) {
  return Array.from({ length: count }, (_, index) => `https://example.com/${index}`)
}

/** Saves `buildDish(overrides)` on `device`, and resolves to the stored `Dish`. */
export async function addDish(device, overrides) {
  return device.dishRepository.getDish(await device.dishRepository.saveDish(buildDish(overrides)))
}

export function addDishes(device, dishCount) {
  return Promise.all(Array.from({ length: dishCount }, () => addDish(device)))
}

/** Saves a stored dish again with `changes` to its `DishInput`, as the editor would, and resolves to the result. */
export async function editDish(device, dishId, changes) {
  const dish = await device.dishRepository.getDish(dishId)
  await device.dishRepository.saveDish({ ...toDishInput(dish), ...changes }, dish)
  return device.dishRepository.getDish(dishId)
}

export function toDishInput(dish) {
  return { ...dish, tagNames: dish.tags.map(tag => tag.name), linkUrls: dish.links.map(link => link.url) }
}

/** Puts a full file and a thumbnail with `content` in storage, and resolves to the item for `DishInput.media`. */
export async function createMediaItem(
  device,
  { id = randomUUID(), kind = 'photo', content = `content of ${id}` } = {},
) {
  const { fileStorage } = device.services
  const item = { id, kind, width: 1280, height: 720, durationSec: kind === 'video' ? 12 : null, bytes: content.length }
  for (const variant of MEDIA_VARIANTS) {
    await fileStorage.importFile(fileStorage.createTemporaryFile(content), getMediaPath(item, variant))
  }
  return item
}

export function createPhotos(device, photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => createMediaItem(device)))
}

/** Resolves to the names of the dishes that pass `filter`, in journal order. */
export async function listDishNames(device, filter = {}) {
  const dishes = await device.dishRepository.listDishes(filter, { limit: Number.MAX_SAFE_INTEGER })
  return dishes.map(dish => dish.name)
}
