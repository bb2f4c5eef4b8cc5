import { readSignInCode } from '../../../dev/backend/mailbox'
import { generateEmail } from '../../support/signInInput'
import { createJpegFile, expect, expectNoAxeViolations, test } from '../fixtures'
import { getButton, openNewDish, pickFromLibrary, saveDish } from '../support/pageHelpers'

const PHOTO_WIDTH = 900

// Two devices start, and so does each function on its first call.
test.slow()

async function openAccount(page) {
  await page.goto('/?journal=empty')
  await getButton(page, 'Sync off').click()
}

async function requestCode(page, email) {
  await page.getByLabel('Email address').fill(email)
  await getButton(page, 'Send code').click()
  await page.getByLabel('Six-digit code').waitFor()
}

async function enterCode(page, email) {
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email))
}

async function signIn(page, email) {
  await openAccount(page)
  await getButton(page, 'Sign in').click()
  await requestCode(page, email)
  await enterCode(page, email)
}

function waitUntilSynced(page) {
  return page.getByText('Everything is up to date').waitFor()
}

async function addDishWithPhoto(page) {
  await page.goto('/?journal=empty')
  await openNewDish(page, 'Curry')
  const photo = await createJpegFile(page, { width: PHOTO_WIDTH, height: 600 })
  await pickFromLibrary(page, [photo])
  await saveDish(page)
  await page.getByTestId('full-photo').waitFor()
}

/** Merges a dish on `firstPage` into a new account, then signs `secondPage` in to it. Both end on Account. */
async function syncDishBetween(firstPage, secondPage) {
  const email = generateEmail()
  await addDishWithPhoto(firstPage)
  await signIn(firstPage, email)
  await getButton(firstPage, 'Continue').click()
  await waitUntilSynced(firstPage)
  await signIn(secondPage, email)
  await waitUntilSynced(secondPage)
}

async function expectDishWithPhoto(page) {
  await getButton(page, /^Curry/).click()
  await expect(page.getByTestId('full-photo').locator('img')).toHaveJSProperty('naturalWidth', PHOTO_WIDTH)
}

test('acceptance: cross-device sync brings a dish and its photo to a second browser', async ({ page, secondPage }) => {
  await syncDishBetween(page, secondPage)

  await getButton(secondPage, 'Back').click()

  await expectDishWithPhoto(secondPage)
})

test('the session outlasts a restart', async ({ page }) => {
  await signIn(page, generateEmail())
  await waitUntilSynced(page)

  await page.reload()
  await getButton(page, 'Synced').click()

  // The button ignores presses during the sync at launch.
  await expect(getButton(page, 'Sync now')).toHaveAttribute('aria-busy', 'false')
  await getButton(page, 'Sync now').click()
  await expect(page.getByText('Sync finished')).toBeVisible()
})

test('the account screens have no accessibility violations', async ({ page }) => {
  const email = generateEmail()
  await openAccount(page)
  await expectNoAxeViolations(page)

  await getButton(page, 'Sign in').click()
  await expectNoAxeViolations(page)

  await requestCode(page, email)
  await expectNoAxeViolations(page)

  await enterCode(page, email)
  await waitUntilSynced(page)
  await expectNoAxeViolations(page)

  await getButton(page, 'Delete account and cloud data').click()
  await expectNoAxeViolations(page)

  await getButton(page, 'Continue').click()
  await getButton(page, 'Delete account').click()
  await expectNoAxeViolations(page)
})

test.describe('account deletion', () => {
  // Chromium logs the request with which the other device learns of the deletion.
  test.use({ expectedErrorPattern: /status of 40[013]/ })

  test('keeps the photo on the deleting device, and signs the other one out', async ({ page, secondPage }) => {
    await syncDishBetween(page, secondPage)

    await getButton(secondPage, 'Delete account and cloud data').click()
    await getButton(secondPage, 'Continue').click()
    await secondPage.getByLabel('Type DELETE to confirm').fill('DELETE')
    await getButton(secondPage, 'Delete account').click()
    await getButton(secondPage, 'Sign in').waitFor()

    await secondPage.reload()
    await expectDishWithPhoto(secondPage)
    await getButton(page, 'Sync now').click()
    await expect(page.getByText('Your account was deleted')).toBeVisible()
  })
})
