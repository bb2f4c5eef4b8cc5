import { act, screen, waitFor } from '@testing-library/react-native'

import { MINUTE_MS } from '../../functions/durations'
import { FakeNotifier } from '../fakes/FakeNotifier'
import { listDishNames } from '../support/builders'
import { addNineDailyReminders, addReminder } from '../support/reminderHelpers'
import { enterText, pressControl, relaunchApp, renderApp } from '../support/renderApp'

const DENIED_MESSAGE = 'Notifications are off for Okawari, so reminders can’t appear.'

async function openReminders(options) {
  const device = await renderApp(options)
  await pressControl(/^(Settings|設定)$/, 'tab')
  await pressControl(/^(Reminders|リマインダー)/)
  return device
}

/** Opens the time picker, selects each of `optionNames`, presses each of `stepNames`, and confirms. */
async function chooseTime(optionNames, stepNames = []) {
  await pressControl(/^(Time|時刻)/)
  for (const name of optionNames) await pressControl(name, 'radio')
  for (const name of stepNames) await pressControl(name)
  await pressControl(/^(Done|完了)$/)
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
  await chooseTime(['25 minutes'], ['1 minute later'])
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

describe('the note on exact alarms', () => {
  test('opens their setting, and reminders are scheduled again on return', async () => {
    const notifier = Object.assign(new FakeNotifier(), { openExactAlarmSettings: jest.fn(async () => {}) })
    const device = await openReminders({ notifier, seed: addReminder })
    const scheduleCallCount = notifier.countCalls('schedule')

    await pressControl('Open settings')
    await act(() => device.services.appLifecycle.emit('foreground'))

    expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1)
    expect(notifier.countCalls('schedule')).toBe(scheduleCallCount + 2)
  })

  test('is absent on a phone without that setting', async () => {
    await openReminders({ seed: addReminder })

    await screen.findByRole('switch')

    expect(screen.queryByText(/Alarms & reminders/)).toBeNull()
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
    [['AM', '12 o’clock'], 0],
    [['12 o’clock', 'AM'], 0],
    [['AM', '12 o’clock', 'PM'], 12],
    [['AM'], 7],
    [['11 o’clock'], 23],
  ])('at 7 PM takes the options %j as hour %i', async (optionNames, hour) => {
    const device = await openReminders({ seed: addReminder })
    await pressControl(/^Edit reminder/)

    await chooseTime(optionNames)
    await pressControl('Save')

    await expectScheduledRequests(device, [{ hour }, { hour }])
  })

  test.each([
    ['21:05', ['21時', '05分'], []],
    ['23:59', ['0時'], ['1分早める']],
    ['0:00', ['0時'], ['1分早める', '1分遅らせる']],
  ])('takes the 24-hour time %s in Japanese', async (expectedTime, optionNames, stepNames) => {
    await openReminders({ language: 'ja', seed: addReminder })
    await pressControl(/^リマインダーを編集/)

    await chooseTime(optionNames, stepNames)
    await pressControl('保存')

    expect(await screen.findByRole('switch', { name: `${expectedTime}, 月曜日, 水曜日` })).toBeChecked()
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
