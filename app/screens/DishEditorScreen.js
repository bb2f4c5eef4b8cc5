export function DishEditorScreen() {
  return null
}
