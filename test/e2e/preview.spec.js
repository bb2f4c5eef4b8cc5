import { expect, test } from './fixtures'

test('keeps the sample journal and its photos across a reload', async ({ page }) => {
  const firstRow = page.getByTestId('dish-row').first()
  await page.goto('/')
  await firstRow.waitFor()

  await page.reload()

  await expect(firstRow.locator('img')).not.toHaveJSProperty('naturalWidth', 0)
})

test('loads the sample journal at the first start only', async ({ page }) => {
  await page.goto('/?journal=empty')
  await expect(page.getByText('No dishes yet')).toBeVisible()

  await page.goto('/')

  await expect(page.getByText('No dishes yet')).toBeVisible()
})

test('shows the app at the size of a phone in a desktop window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })

  await page.goto('/?journal=empty')

  await expect(page.frameLocator('iframe').getByText('No dishes yet')).toBeVisible()
  expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 })
})

test('turns a page of the carousel on a mouse drag', async ({ page }) => {
  await page.goto('/')
  await page.getByTestId('dish-row').first().click()
  const pager = page.getByTestId('media-pager')

  await pager.dragTo(pager, { sourcePosition: { x: 300, y: 200 }, targetPosition: { x: 100, y: 200 } })

  await expect(pager.getByLabel(/^Photo 2 of/)).toBeInViewport({ ratio: 1 })
})
