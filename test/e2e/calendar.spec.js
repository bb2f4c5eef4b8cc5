import { expect, expectNoAxeViolations, test } from './fixtures'
import { getButton, getInput, openTab, saveDish } from './support/pageHelpers'

test.beforeEach(async ({ page }) => {
  await page.goto('/')
  await openTab(page, 'Look back')
  await expect(page.getByRole('heading', { name: 'Time to make again?' })).toBeVisible()
})

test('a day of the calendar shows its photo and opens its dish, whose history opens an earlier entry', async ({
  page,
}) => {
  const today = getButton(page, /\d{4}, Chicken curry$/).last()
  await expect(today.locator('img')).toBeVisible()
  await expectNoAxeViolations(page)

  await today.click()
  await expect(page.getByRole('heading', { name: 'Cooked 4 times' })).toBeVisible()
  await expectNoAxeViolations(page)

  await getButton(page, /\d{4}, 4 stars$/).click()
  await expect(getButton(page, /\d{4}, 5 stars$/)).toBeVisible()
})

test('an empty day of a chosen month takes a new entry', async ({ page }) => {
  await getButton(page, /^\w+ \d{4}$/).click()
  await getButton(page, 'Previous year').click({ clickCount: 3 })
  await expectNoAxeViolations(page)
  await page.getByRole('radio', { name: /^March/ }).click()

  await getButton(page, /March 15, \d{4}, Add a dish/).click()
  await getInput(page, 'Dish name').fill('Pie')
  await saveDish(page)
  await getButton(page, 'Back').click()

  await expect(getButton(page, /March 15, \d{4}, Pie/)).toBeVisible()
  await expect(page.getByRole('group', { name: '1 new to you' })).toBeVisible()
})
