import { expect, expectNoAxeViolations, test } from './fixtures'

test.beforeEach(async ({ page }) => {
  await page.goto('/')
  await page.getByRole('tab', { name: 'Look back' }).click()
  await expect(page.getByRole('heading', { name: 'Time to make again?' })).toBeVisible()
})

test('a day of the calendar shows its photo and opens its dish, whose history opens an earlier entry', async ({
  page,
}) => {
  const today = page.getByRole('button', { name: /\d{4}, Chicken curry$/ }).last()
  await expect(today.locator('img')).toBeVisible()
  await expectNoAxeViolations(page)

  await today.click()
  await expect(page.getByRole('heading', { name: 'Cooked 4 times' })).toBeVisible()
  await expectNoAxeViolations(page)

  await page.getByRole('button', { name: /\d{4}, 4 stars$/ }).click()
  await expect(page.getByRole('button', { name: /\d{4}, 5 stars$/ })).toBeVisible()
})

test('an empty day of a chosen month takes a new entry', async ({ page }) => {
  await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click()
  await page.getByRole('button', { name: 'Previous year' }).click({ clickCount: 3 })
  await expectNoAxeViolations(page)
  await page.getByRole('radio', { name: /^March/ }).click()

  await page.getByRole('button', { name: /March 15, \d{4}, Add a dish/ }).click()
  await page.getByRole('textbox', { name: 'Dish name' }).fill('Pie')
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(page.getByRole('button', { name: /March 15, \d{4}, Pie/ })).toBeVisible()
  await expect(page.getByRole('group', { name: '1 new to you' })).toBeVisible()
})
