import { createJpegFile, createVideoFile, expect, expectNoAxeViolations, test } from './fixtures'
import { getButton, openNewDish, pickFromLibrary, saveDish } from './support/pageHelpers'

const SCREEN_WIDTH = 390
const CENTER = { x: 195, y: 422 }
const GESTURE_STEP_COUNT = 15
const GESTURE_STEP_SEC = 0.016

async function saveDishWithMedia(page, createFiles) {
  await page.goto('/?journal=empty')
  await openNewDish(page, 'Curry')
  const files = await Promise.all(createFiles.map(createFile => createFile(page)))
  await pickFromLibrary(page, files)
  await saveDish(page)
}

/** Moves one touch point along each straight path. Coordinates are relative to the center of the screen. */
async function dragTouchPoints(page, paths) {
  const session = await page.context().newCDPSession(page)
  const startSec = Date.now() / 1000
  // A pan takes its direction from its initial velocity, so the points accelerate from rest at fixed intervals.
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const progress = (step / GESTURE_STEP_COUNT) ** 2
    const touchPoints = paths.map(({ startX = 0, endX = 0, endY = 0 }) => ({
      x: CENTER.x + startX + (endX - startX) * progress,
      y: CENTER.y + endY * progress,
    }))
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
      timestamp: startSec + step * GESTURE_STEP_SEC,
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test.describe('the photo viewer', () => {
  const getPhotoBox = (page, name) => page.getByRole('img', { name }).boundingBox()
  const getFirstPhotoWidth = async page => (await getPhotoBox(page, 'Photo 1 of 2')).width

  test.beforeEach(async ({ page }) => {
    await saveDishWithMedia(page, [createJpegFile, createJpegFile])
    await getButton(page, 'Photo 1 of 2').click()
    await expect.poll(() => getFirstPhotoWidth(page)).toBe(SCREEN_WIDTH)
  })

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(CENTER.x, CENTER.y)

    await expect.poll(() => getFirstPhotoWidth(page)).toBeGreaterThan(2 * SCREEN_WIDTH)
  })

  test('zooms on a pinch', async ({ page }) => {
    await dragTouchPoints(page, [
      { startX: -30, endX: -150 },
      { startX: 30, endX: 150 },
    ])

    await expect.poll(() => getFirstPhotoWidth(page)).toBeGreaterThan(1.5 * SCREEN_WIDTH)
  })

  test('shows the next photo after a swipe', async ({ page }) => {
    await dragTouchPoints(page, [{ startX: 170, endX: -170 }])

    await expect.poll(() => getPhotoBox(page, 'Photo 2 of 2')).toMatchObject({ x: 0, width: SCREEN_WIDTH })
  })

  test('closes after a downward drag', async ({ page }) => {
    await dragTouchPoints(page, [{ endY: 300 }])

    await expect(page.getByRole('heading', { name: 'Curry' })).toBeVisible()
  })

  test('can be paged and closed with its buttons', async ({ page }) => {
    await getButton(page, 'Next photo').click()
    await expect.poll(() => getPhotoBox(page, 'Photo 2 of 2')).toMatchObject({ x: 0, width: SCREEN_WIDTH })
    await expectNoAxeViolations(page)

    await getButton(page, 'Close').click()

    await expect(page.getByRole('heading', { name: 'Curry' })).toBeVisible()
  })
})

test('a video plays in the carousel until another page is selected', async ({ page }) => {
  await saveDishWithMedia(page, [createVideoFile, createJpegFile])
  const video = page.locator('video')

  await getButton(page, /^Play video/).click()
  await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0)

  await page.mouse.wheel(SCREEN_WIDTH, 0)
  await expect(page.getByText('2 / 2')).toBeVisible()
  await expect(video).toHaveCount(0)
})
