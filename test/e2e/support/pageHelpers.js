/** `container` is a page, a frame or a locator. A string `name` must match the whole label. */
export function getButton(container, name) {
  return container.getByRole('button', { name, exact: true })
}

export function getInput(page, name) {
  return page.getByRole('textbox', { name, exact: true })
}

/** Clicks `locator`, and answers the file chooser that it opens with `files`. */
export async function chooseFiles(locator, files) {
  const [fileChooser] = await Promise.all([locator.page().waitForEvent('filechooser'), locator.click()])
  await fileChooser.setFiles(files)
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

/** Opens the Settings tab and presses its row with `title`. */
export async function openSettingsRow(page, title) {
  await openTab(page, 'Settings')
  await getButton(page, new RegExp(`^${title}`)).click()
}

export async function openNewDish(page, name) {
  await getButton(page, 'New dish').click()
  await getInput(page, 'Dish name').fill(name)
}

export async function pickFromLibrary(page, files) {
  await getButton(page, 'Add a photo or video').click()
  await chooseFiles(getButton(page, 'Choose from library'), files)
}

/** Presses Save in the editor, and waits for Dish detail. */
export async function saveDish(page) {
  await getButton(page, 'Save').click()
  await getButton(page, 'Cook again').waitFor()
}
