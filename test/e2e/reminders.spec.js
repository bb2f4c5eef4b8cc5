import { expect, expectNoAxeViolations, test } from './fixtures'
import { getButton, getInput, openSettingsRow } from './support/pageHelpers'

async function openReminders(page, path) {
  await page.goto(path)
  await openSettingsRow(page, 'Reminders')
}

test('a due reminder opens a new dish', async ({ page }) => {
  await page.clock.install()
  await openReminders(page, '/?journal=empty')
  await getButton(page, 'Add a reminder').click()
  await getButton(page, 'Save').click()
  await expect(page.getByRole('switch')).toBeChecked()

  await page.clock.fastForward('24:00:00')
  await page.getByTestId('system-banner').click()

  await expect(getInput(page, 'Dish name')).toBeVisible()
})

test('the empty state, sheet, list and permission banner pass axe-core', async ({ page }) => {
  await openReminders(page, '/?journal=empty&permissions=denied')
  await expect(page.getByText('No reminders yet')).toBeVisible()
  await expectNoAxeViolations(page)

  await getButton(page, 'Add a reminder').click()
  await page.getByRole('checkbox', { name: 'Sunday' }).click()
  await expectNoAxeViolations(page)

  await getButton(page, 'Save').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expectNoAxeViolations(page)
})

test('the time picker passes axe-core', async ({ page }) => {
  await openReminders(page, '/?journal=empty')
  await getButton(page, 'Add a reminder').click()
  await getButton(page, /^Time/).click()

  await page.getByRole('radio', { name: 'AM' }).click()

  await expectNoAxeViolations(page)
})
