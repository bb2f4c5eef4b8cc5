import { expect, expectNoAxeViolations, test } from './fixtures'
import { getButton, openTab } from './support/pageHelpers'

test.beforeEach(async ({ page }) => {
  await page.goto('/')
  await openTab(page, 'Search')
})

test('narrows an offered tag with a word from the notes', async ({ page }) => {
  const tagChip = getButton(page, '#Weeknight')
  await expect(tagChip).toBeVisible()
  await expectNoAxeViolations(page)

  await tagChip.click()
  await page.getByRole('searchbox').press('End')
  await page.getByRole('searchbox').pressSequentially('salt')

  await expect(page.getByRole('searchbox')).toHaveValue('#Weeknight salt')
  await expect(page.getByTestId('search-match').first()).toHaveText('salt')
  await expectNoAxeViolations(page)
})

test('clears a search that has no matches, and keeps the focus in the input', async ({ page }) => {
  await page.getByRole('searchbox').fill('saffron')
  await expect(page.getByText('No matches')).toBeVisible()
  await expectNoAxeViolations(page)

  await getButton(page, 'Clear text').click()

  await expect(page.getByRole('searchbox')).toHaveValue('')
  await expect(page.getByRole('searchbox')).toBeFocused()
})
