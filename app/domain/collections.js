export function splitIntoChunks(items, chunkSize) {
  const chunkCount = Math.ceil(items.length / chunkSize)
  return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize))
}

/** Returns a Map from each key to its items, in their order. Hermes has no `Map.groupBy`. */
export function groupByKey(items, getKey) {
  const groups = new Map()
  for (const item of items) {
    const key = getKey(item)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(item)
  }
  return groups
}

/** Returns a Map from each item's `id` to the item. */
export function indexById(items) {
  return new Map(items.map(item => [item.id, item]))
}

/** Keeps the first item of each key. */
export function removeDuplicates(items, getKey) {
  return [...groupByKey(items, getKey).values()].map(([firstItem]) => firstItem)
}
