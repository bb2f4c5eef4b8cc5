import { createJpegFile, expect, test } from './fixtures'
import { getButton, openNewDish, pickFromLibrary } from './support/pageHelpers'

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

test('loads the sample journal after a reload interrupted the first attempt', async ({ page }) => {
  // The pictures cannot be drawn while the request for their worker is pending.
  await page.context().route(/pictureWorker/, () => {})
  await page.goto('/')
  await expect(page.getByText('Preparing the sample journal')).toBeVisible()

  await page.goto('about:blank')
  await page.context().unroute(/pictureWorker/)
  await page.goto('/')

  await page.getByTestId('dish-row').first().waitFor()
  await expect(page.getByText('No dishes yet')).toBeHidden()
})

test('opens the journal in a second tab once the first is closed', async ({ page, context }) => {
  await page.goto('/?journal=empty')
  await expect(page.getByText('No dishes yet')).toBeVisible()
  const secondTab = await context.newPage()
  await secondTab.goto('/')
  await expect(secondTab.getByText('The journal is open in another tab')).toBeVisible()

  await page.close()

  await expect(secondTab.getByText('No dishes yet')).toBeVisible()
})

test('offers the date on which a picked photo was taken', async ({ page }) => {
  await page.goto('/?journal=empty')
  await openNewDish(page, 'Curry')
  const photo = await createJpegFile(page, { exif: { dateTimeOriginal: '2025:03:01 19:30:00' } })

  await pickFromLibrary(page, [photo])

  await expect(getButton(page, /Mar 1, 2025/)).toBeVisible()
})

test('shows the app at the size of a phone in a desktop window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })

  await page.goto('/?journal=empty')

  await expect(page.frameLocator('iframe').getByText('No dishes yet')).toBeVisible()
  expect(await page.locator('iframe').boundingBox()).toMatchObject({ width: 390, height: 844 })
})

test('saves a repeat of a dish in a desktop window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 })
  const frame = page.frameLocator('iframe')
  await page.goto('/')
  await frame.getByTestId('dish-row').first().click()

  await getButton(frame, 'Cook again').click()
  await getButton(frame, 'Save').click()

  await expect(frame.getByText('Cooked 5 times').filter({ visible: true })).toBeVisible()
})

test('turns a page of the carousel on a mouse drag', async ({ page }) => {
  await page.goto('/')
  await page.getByTestId('dish-row').first().click()
  const pager = page.getByTestId('media-pager')

  await pager.dragTo(pager, { sourcePosition: { x: 300, y: 200 }, targetPosition: { x: 100, y: 200 } })

  await expect(pager.getByLabel(/^Photo 2 of/)).toBeInViewport({ ratio: 1 })
})
