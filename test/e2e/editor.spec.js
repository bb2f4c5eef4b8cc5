import { createJpegFile, createPngFile, createVideoFile, expect, expectNoAxeViolations, test } from './fixtures'
import { getButton, getInput, openNewDish, openTab, pickFromLibrary, saveDish } from './support/pageHelpers'

async function launchEditor(page, name) {
  await page.goto('/?journal=empty')
  await openNewDish(page, name)
}

async function addMedia(page, files) {
  await pickFromLibrary(page, files)
  await expect(page.getByTestId('thumbnail-image')).toHaveCount(files.length)
}

/** Saves a dish with notes, a tag and a link, and presses Cook again on it. */
async function openRepeatedDish(page) {
  await launchEditor(page, 'Curry')
  await getInput(page, 'Notes').fill('Less salt')
  await getInput(page, 'Add a tag').fill('Weeknight')
  await getInput(page, 'Add a link').fill('https://example.com/curry')
  await saveDish(page)
  await getButton(page, 'Cook again').click()
}

/** Decodes the photo on Dish detail. `whiteCorner` is the top corner that the fixture painted white. */
function inspectStoredPhoto(page) {
  return page
    .getByTestId('full-photo')
    .locator('img')
    .evaluate(async image => {
      const blob = await (await fetch(image.src)).blob()
      const content = new TextDecoder('latin1').decode(await blob.arrayBuffer())
      const bitmap = await createImageBitmap(blob)
      const { width, height } = bitmap
      const context = new OffscreenCanvas(width, height).getContext('2d')
      context.drawImage(bitmap, 0, 0)
      const isWhite = x => context.getImageData(x, 0, 1, 1).data.every(channel => channel > 240)
      const whiteCorners = Object.entries({ topLeft: 0, topRight: width - 1 }).filter(([, x]) => isWhite(x))
      return {
        width,
        height,
        isJpeg: content.startsWith('\xff\xd8'),
        hasExif: content.includes('Exif\0\0'),
        whiteCorner: whiteCorners.map(([corner]) => corner).join(),
      }
    })
}

test('adds a dish with photos and a video, then finds, edits and deletes it', async ({ page }) => {
  await launchEditor(page, 'Chicken curry')
  await addMedia(page, [await createJpegFile(page), await createPngFile(page), await createVideoFile(page)])
  await page.getByRole('radio', { name: '4 stars' }).click()
  await getInput(page, 'Notes').fill('Next time: less salt.')
  await getInput(page, 'Add a tag').fill('Weeknight')
  await page.keyboard.press('Enter')
  await expect(getInput(page, 'Add a tag')).toHaveValue('')
  await saveDish(page)
  await expect(getButton(page, 'Photo 1 of 3')).toBeVisible()

  await getButton(page, 'Back').click()
  await openTab(page, 'Search')
  await page.getByLabel('Search dishes').fill('salt')
  await getButton(page, /^Chicken curry, .*#Weeknight.*4 stars/).click()

  await getButton(page, 'Edit').click()
  await getInput(page, 'Dish name').fill('Beef curry')
  await getButton(page, 'Remove Photo 2').click()
  await saveDish(page)

  await page.reload()
  await getButton(page, /^Beef curry/).click()
  await expect(getButton(page, 'Photo 1 of 2')).toBeVisible()

  await getButton(page, 'Delete').click()
  await getButton(page, 'Delete dish').click()
  await expect(page.getByRole('heading', { name: 'No dishes yet' })).toBeVisible()
})

test('stores a 4032×3024 photo with orientation 6 upright at 1536×2048, without EXIF data', async ({ page }) => {
  await launchEditor(page, 'Curry')

  await addMedia(page, [await createJpegFile(page, { width: 4032, height: 3024, exif: { orientation: 6 } })])
  await saveDish(page)

  expect(await inspectStoredPhoto(page)).toMatchObject({
    width: 1536,
    height: 2048,
    whiteCorner: 'topRight',
    hasExif: false,
  })
})

test('stores an 800×600 PNG as a JPEG of the same size', async ({ page }) => {
  await launchEditor(page, 'Curry')

  await addMedia(page, [await createPngFile(page, { width: 800, height: 600 })])
  await saveDish(page)

  expect(await inspectStoredPhoto(page)).toMatchObject({ width: 800, height: 600, isJpeg: true })
})

test('logs a dish again with its tags, links and copied notes', async ({ page }) => {
  await openRepeatedDish(page)

  await expect(getButton(page, 'Remove tag Weeknight')).toBeVisible()
  await expect(getButton(page, 'Remove link example.com/curry')).toBeVisible()
  await getButton(page, 'Copy to notes').click()
  await expect(getInput(page, 'Notes')).toHaveValue('Less salt')
  await saveDish(page)

  await expect(page.getByRole('heading', { name: 'Cooked 2 times' })).toBeVisible()
})

test('moves a tile by dragging it', async ({ page }) => {
  await launchEditor(page, 'Curry')
  await addMedia(page, [await createJpegFile(page), await createVideoFile(page)])
  const videoTile = getButton(page, /^Video \d/)
  await videoTile.hover()
  const coverBox = await getButton(page, 'Photo 1, Cover').boundingBox()

  await page.mouse.down()
  // A tile grows once the long press has picked it up.
  await expect.poll(async () => (await videoTile.boundingBox()).width).toBeGreaterThan(coverBox.width * 1.05)
  await page.mouse.move(coverBox.x, coverBox.y + coverBox.height / 2, { steps: 10 })
  await expect.poll(async () => (await getButton(page, /^Photo \d/).boundingBox()).x).toBeGreaterThan(coverBox.width)
  await page.mouse.up()

  await expect(getButton(page, /^Video 1, Cover/)).toBeVisible()
})

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test('takes the date that is tapped in the calendar', async ({ page }) => {
    await page.clock.setSystemTime('2025-03-20T12:00:00-07:00')
    await launchEditor(page, 'Curry')

    await getButton(page, 'Choose a date, Mar 20, 2025').click()
    await page.getByRole('radio', { name: 'Saturday, March 1, 2025' }).click()

    await expect(getButton(page, 'Choose a date, Mar 1, 2025')).toBeVisible()
  })
})

test('has no accessibility violations in the date picker', async ({ page }) => {
  await launchEditor(page, 'Curry')

  await getButton(page, /^Choose a date/).click()

  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toBeInViewport()
  await expectNoAxeViolations(page)
})

test('takes several tags without another click', async ({ page }) => {
  await launchEditor(page, 'Curry')
  await getInput(page, 'Add a tag').click()

  for (const tagName of ['Spicy', 'Quick']) {
    await page.keyboard.type(`${tagName}\n`)
    await expect(getButton(page, `Remove tag ${tagName}`)).toBeVisible()
  }
})

test('scrolls an error into view on Save', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await launchEditor(page, 'Curry')
  await getInput(page, 'Add a link').fill('curry')
  await getInput(page, 'Dish name').click()
  await expect(getInput(page, 'Add a link')).not.toBeInViewport()

  await getButton(page, 'Save').click()

  await expect(page.getByText('Enter a web address')).toBeInViewport({ ratio: 1 })
})

test('has no accessibility violations in a filled editor', async ({ page }) => {
  await openRepeatedDish(page)
  await addMedia(page, [await createJpegFile(page)])
  await getInput(page, 'Dish name').fill('Cur')
  await getInput(page, 'Add a link').fill('curry')
  await page.keyboard.press('Enter')
  await expect(getButton(page, /^Cook again: Curry/)).toBeVisible()

  await expectNoAxeViolations(page)
})
