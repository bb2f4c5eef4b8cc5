import { expect, expectNoAxeViolations, test } from './fixtures'
import { getButton, getInput, openTab } from './support/pageHelpers'

async function openSettings(page) {
  await openTab(page, 'Settings')
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
}

/** Presses a button, and waits for the screen or sheet with `headingName`. */
async function openView(page, buttonName, headingName) {
  await getButton(page, buttonName).first().click()
  await expect(page.getByRole('heading', { name: headingName })).toBeInViewport()
}

async function expectAccessibleSheet(page, buttonName, title) {
  await openView(page, buttonName, title)
  await expectNoAxeViolations(page)
  await getButton(page, 'Cancel').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} color scheme`, () => {
    test.use({ colorScheme })

    test('the Journal and its filter sheets have no accessibility violations', async ({ page }) => {
      await page.goto('/')
      await page.getByTestId('thumbnail-image').first().waitFor()

      await expectNoAxeViolations(page)
      await expectAccessibleSheet(page, 'Any rating', 'Filter by rating')
      await expectAccessibleSheet(page, 'Any tag', 'Filter by tag')

      await openView(page, 'Any rating', 'Filter by rating')
      await page.getByRole('radio', { name: '4 and up' }).click()
      await expect(page.getByRole('dialog')).toHaveCount(0)
      await expectNoAxeViolations(page)
    })

    test('Tags and its sheets have no accessibility violations', async ({ page }) => {
      await page.goto('/')
      await openSettings(page)
      await openView(page, /^Tags, \d/, 'Tags')

      await expectAccessibleSheet(page, /^Rename/, 'Rename tag')
      await expectAccessibleSheet(page, /^Delete/, /^Delete/)
      await expectNoAxeViolations(page)
    })

    test('the empty Journal, Settings and Privacy have no accessibility violations', async ({ page }) => {
      await page.goto('/?journal=empty')
      await expect(page.getByText('No dishes yet')).toBeVisible()
      await expectNoAxeViolations(page)

      await openSettings(page)
      await expectNoAxeViolations(page)
      await expectAccessibleSheet(page, /^Language/, 'Language')

      await openView(page, 'Privacy', 'Privacy')
      await expectNoAxeViolations(page)
    })
  })
}

test('a sheet focuses its input and shows its last button', async ({ page }) => {
  await page.goto('/')
  await openSettings(page)
  await openView(page, /^Tags, \d/, 'Tags')

  await openView(page, /^Rename/, 'Rename tag')

  await expect(getInput(page, 'Tag name')).toBeFocused()
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 })
})
