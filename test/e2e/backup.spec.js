import { createJpegFile, expect, expectNoAxeViolations, test } from './fixtures'
import {
  chooseFiles,
  getButton,
  getInput,
  openNewDish,
  openSettingsRow,
  openTab,
  pickFromLibrary,
  saveDish,
} from './support/pageHelpers'

const DISH_NAMES = ['Curry', '鶏の照り焼き', 'Toast']

function getDishRow(page, name) {
  return page.getByTestId('dish-row').filter({ hasText: name })
}

async function addDishWithPhoto(page, name) {
  await openNewDish(page, name)
  await getInput(page, 'Add a tag').fill('Weeknight')
  await pickFromLibrary(page, [await createJpegFile(page, { width: 640, height: 480 })])
  await saveDish(page)
  await getButton(page, 'Back').click()
}

async function deleteDish(page, name) {
  await getDishRow(page, name).click()
  await getButton(page, 'Delete').click()
  await getButton(page, 'Delete dish').click()
  await expect(getDishRow(page, name)).toHaveCount(0)
}

async function returnToJournal(page) {
  await getButton(page, 'Back').click()
  await openTab(page, 'Journal')
}

test.beforeEach(({ page }) => page.goto('/?journal=empty'))

test('acceptance: backup round trip with a downloaded file', async ({ page }) => {
  for (const name of DISH_NAMES) await addDishWithPhoto(page, name)
  await openSettingsRow(page, 'Backup')
  await getButton(page, /^Create backup,/).click()
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save to a folder').click()])
  await getButton(page, 'Done').click()
  await returnToJournal(page)
  for (const name of DISH_NAMES) await deleteDish(page, name)

  await openSettingsRow(page, 'Backup')
  await chooseFiles(getButton(page, /^Restore,/), [await download.path()])
  await page.getByRole('radio', { name: 'Replace' }).click()
  await expectNoAxeViolations(page)
  await getButton(page.getByRole('dialog', { name: 'Restore 3 dishes' }), 'Restore').click()
  await getButton(page, 'Done').click()
  await returnToJournal(page)

  for (const name of DISH_NAMES) {
    await expect(getDishRow(page, name)).toContainText('#Weeknight')
    const thumbnail = getDishRow(page, name).locator('img')
    await expect.poll(() => thumbnail.evaluate(image => image.naturalWidth)).toBeGreaterThan(0)
  }
})

test('acceptance: bad backup file shows the error and changes nothing', async ({ page }) => {
  await addDishWithPhoto(page, 'Curry')
  await openSettingsRow(page, 'Backup')

  await chooseFiles(getButton(page, /^Restore,/), [await createJpegFile(page, { width: 64, height: 48 })])

  await expect(page.getByRole('heading', { name: 'This backup can’t be read' })).toBeVisible()
  await getButton(page, 'Close').click()
  await returnToJournal(page)
  await expect(page.getByTestId('dish-row')).toContainText(['Curry'])
})

test('the Backup screen has no axe violation', async ({ page }) => {
  await openSettingsRow(page, 'Backup')

  await expect(page.getByText('No backup created yet')).toBeVisible()
  await expectNoAxeViolations(page)
})
