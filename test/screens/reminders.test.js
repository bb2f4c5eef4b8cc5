import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native'

import { FakeNotifier } from '../fakes/FakeNotifier'
import { listDishNames } from '../support/builders'
import { addNineDailyReminders, addReminder } from '../support/reminderHelpers'
import { enterText, pressControl, relaunchApp, renderApp } from '../support/renderApp'

const MINUTE_MS = 60_000
const DENIED_MESSAGE = 'Notifications are off for Okawari, so reminders can’t appear.'

async function openReminders(options) {
  const device = await renderApp(options)
  await pressControl(/^(Settings|設定)$/, 'tab')
  await pressControl(/^(Reminders|リマインダー)/)
  return device
}

/** Opens the time picker, types over the two values that it shows, and confirms. */
async function replaceTime(shownTime, newTime) {
  await pressControl(/^(Time|時刻)/)
  await pressControl('toggle keyboard')
  const inputs = shownTime.split(':').map(value => screen.getByDisplayValue(value))
  for (const [index, value] of newTime.split(':').entries()) await fireEventAsync.changeText(inputs[index], value)
  await pressControl(/^(OK|決定)$/)
}

async function toggleWeekdays(...names) {
  for (const name of names) await pressControl(name, 'checkbox')
}

function expectScheduledRequests(device, expectedRequests) {
  return waitFor(() => expect(device.services.notifier.scheduledRequests).toMatchObject(expectedRequests))
}

test('acceptance: reminder appears in two minutes, and a tap opens a new dish', async () => {
  const notifier = new FakeNotifier({ permissionStatus: 'undetermined' })
  const device = await openReminders({ notifier })

  // The clock shows 19:24 on a Friday.
  await pressControl('Add a reminder')
  await replaceTime('07:30', '7:26')
  await toggleWeekdays('Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Saturday')
  await pressControl('Save')

  await expectScheduledRequests(device, [{ title: 'What did you cook today?' }])
  expect(notifier.listDueRequests(device.services.clock.now() + 2 * MINUTE_MS)).toHaveLength(1)

  await act(() => notifier.tapNotification())

  expect(await screen.findByLabelText('Dish name')).toHaveDisplayValue('')
})

test('acceptance: reminder shows the banner instead when permission is denied', async () => {
  const notifier = new FakeNotifier({ permissionStatus: 'undetermined', promptAnswer: 'denied' })
  await openReminders({ notifier })

  await pressControl('Add a reminder')
  await pressControl('Save')

  expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen()
  expect(notifier.scheduledRequests).toEqual([])
})

describe('the banner', () => {
  test('opens the system settings', async () => {
    const device = await openReminders({ notifier: new FakeNotifier({ permissionStatus: 'denied' }) })

    await pressControl('Open settings')

    expect(device.services.linking.openSettingsCallCount).toBe(1)
  })

  test('goes, and reminders are scheduled, once permission is granted in the system settings', async () => {
    const notifier = new FakeNotifier({ permissionStatus: 'denied' })
    const device = await openReminders({ notifier, seed: addReminder })
    await screen.findByText(DENIED_MESSAGE)

    notifier.permissionStatus = 'granted'
    await act(() => device.services.appLifecycle.emit('foreground'))

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull()
    expect(notifier.scheduledRequests).toHaveLength(2)
  })

  test('asks again after a dismissed prompt', async () => {
    const notifier = new FakeNotifier({ permissionStatus: 'undetermined', promptAnswer: 'undetermined' })
    const device = await openReminders({ notifier, seed: addReminder })
    notifier.promptAnswer = 'granted'

    await pressControl('Allow notifications')

    await expectScheduledRequests(device, [{ weekday: 1 }, { weekday: 3 }])
  })
})

describe('a reminder', () => {
  test('can be switched off', async () => {
    const device = await openReminders({ seed: addReminder })

    await pressControl(/^7:00\sPM, Monday, Wednesday$/, 'switch')

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen()
    await expectScheduledRequests(device, [])
  })

  test('can be deleted', async () => {
    await openReminders({ seed: addReminder })

    await pressControl(/^Edit reminder/)
    await pressControl('Delete reminder')

    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen()
  })

  test.each([
    ['21:05', '21:05'],
    ['24:00', '0:00'],
  ])('takes the 24-hour time %s in Japanese', async (typedTime, expectedTime) => {
    await openReminders({ language: 'ja', seed: addReminder })

    await pressControl(/^リマインダーを編集/)
    await replaceTime('19:00', typedTime)
    await pressControl('保存')

    expect(await screen.findByRole('switch', { name: `${expectedTime}, 月曜日, 水曜日` })).toBeChecked()
  })

  test('takes a typed 12 followed by PM as noon', async () => {
    const device = await openReminders({
      seed: seedDevice => addReminder(seedDevice, { time: '08:30', weekdays: [1] }),
    })
    for (const name of [/^Edit reminder/, /^Time/, 'toggle keyboard']) await pressControl(name)

    await fireEventAsync.changeText(screen.getByDisplayValue('08'), '12')
    for (const name of ['PM', 'OK', 'Save']) await pressControl(name)

    await expectScheduledRequests(device, [{ hour: 12, minute: 30 }])
  })

  test('needs a weekday', async () => {
    await openReminders({ seed: addReminder })
    await pressControl(/^Edit reminder/)

    await toggleWeekdays('Monday', 'Wednesday')
    await pressControl('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one day.')
  })

  test('cannot be added beyond 64 slots', async () => {
    await openReminders({ seed: addNineDailyReminders })

    await pressControl('Add a reminder')
    await pressControl('Save')

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 64 times a week/)
  })

  test('cannot be switched on beyond 64 slots', async () => {
    const device = await openReminders({ seed: addNineDailyReminders })
    await act(() => addReminder(device, { enabled: false }))

    await pressControl(/Monday, Wednesday$/, 'switch')

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 64 times a week/)
  })
})

describe('a tap on a notification', () => {
  async function launchByTap() {
    const notifier = new FakeNotifier()
    await notifier.tapNotification()
    return renderApp({ notifier })
  }

  test('opens one editor when the app is closed', async () => {
    await launchByTap()

    expect(await screen.findAllByLabelText('Dish name', { includeHiddenElements: true })).toHaveLength(1)
  })

  test('does not affect the launch after', async () => {
    const device = await launchByTap()
    await screen.findByLabelText('Dish name')

    await relaunchApp(device)

    expect(screen.getByText('No dishes yet')).toBeVisible()
  })

  test('keeps the text of an open editor', async () => {
    const device = await renderApp()
    await pressControl('Add a dish')
    await enterText('Dish name', 'Curry')

    await act(() => device.services.notifier.tapNotification())
    await pressControl('Save')

    await waitFor(async () => expect(await listDishNames(device)).toEqual(['Curry']))
  })
})

test.each([
  ['granted', 'Reminders, 1 on'],
  ['denied', 'Reminders, Notifications off'],
])('with permission %s, the Settings row reads "%s"', async (permissionStatus, expectedLabel) => {
  await renderApp({ notifier: new FakeNotifier({ permissionStatus }), seed: addReminder })

  await pressControl('Settings', 'tab')

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen()
})
