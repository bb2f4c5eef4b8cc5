// The preview runs app/platform/photoProcessing.js itself, so these tests check it with real codecs.
import { chooseFiles, createJpegFile, createPngFile, expect, test } from './fixtures'

/** Runs in the page. Describes the one file in the preview's media directory, or resolves to `null` before it exists. */
async function inspectStoredPhoto() {
  const getResult = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)))
  const database = await getResult(indexedDB.open('okawari-files'))
  const mediaPaths = IDBKeyRange.bound('media/', 'media/\uffff')
  const blob = await getResult(database.transaction('files').objectStore('files').get(mediaPaths))
  if (!blob) return null
  const { width, height } = await createImageBitmap(blob)
  return { type: blob.type, width, height, hasExif: (await blob.text()).includes('Exif\0\0') }
}

async function addPhoto(page, file) {
  await page.goto('/?journal=empty')
  await page.getByRole('button', { name: 'Add a dish' }).first().click()
  await page.getByRole('button', { name: 'Add a photo or video' }).click()
  await chooseFiles(page.getByText('Choose from library'), [file])
}

test('stores a 4032×3024 photo with orientation 6 upright, at 1536×2048, without its EXIF data', async ({ page }) => {
  await addPhoto(page, await createJpegFile(page, { width: 4032, height: 3024, exif: { orientation: 6 } }))

  await expect
    .poll(() => page.evaluate(inspectStoredPhoto))
    .toEqual({ type: 'image/jpeg', width: 1536, height: 2048, hasExif: false })
})

test('stores an 800×600 PNG as a JPEG of the same size', async ({ page }) => {
  await addPhoto(page, await createPngFile(page, { width: 800, height: 600 }))

  await expect
    .poll(() => page.evaluate(inspectStoredPhoto))
    .toMatchObject({ type: 'image/jpeg', width: 800, height: 600 })
})
