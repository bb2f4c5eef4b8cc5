export function DishDetailScreen() {
  return null
}
