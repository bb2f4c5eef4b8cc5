/**
 * Resolves to the `Dish` that a new entry repeats, or to `null` if it is deleted. A repeat is often saved without notes;
 * `id`, `cookedOn` and `notes` are then those of the latest entry of that name that has some.
 */
export async function loadSourceDish({ dishRepository, historyRepository }, dishId) {
  const dish = await dishRepository.getDish(dishId)
  if (dish === null || dish.notes !== '') return dish
  return { ...dish, ...(await historyRepository.getLatestEntryWithNotes(dish.name)) }
}
