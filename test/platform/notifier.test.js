import { sendIntent } from 'expo-linking'
import { Platform } from 'react-native'

import { createNotifier } from '../../app/platform/notifier'
import * as Notifications from './mocks/notifications'

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }))
jest.mock('expo-notifications', () => require('./mocks/notifications'))

const { notificationCenter } = Notifications
const REQUEST = { weekday: 1, hour: 19, minute: 5, title: 'Okawari', body: 'What did you cook?' }

function resolvePermission(shouldRequest) {
  return createNotifier().permission({ shouldRequest, channelName: 'Reminders' })
}

function subscribeToTaps() {
  const listener = jest.fn()
  return { listener, unsubscribe: createNotifier().subscribeToTaps(listener) }
}

beforeEach(() => {
  jest.clearAllMocks()
  notificationCenter.reset()
})

describe('scheduling', () => {
  test.each([
    ['Monday', 1, 2],
    ['Wednesday', 3, 4],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ])('converts %s from ISO weekday %d to trigger weekday %d', async (_, isoWeekday, triggerWeekday) => {
    await createNotifier().schedule({ ...REQUEST, weekday: isoWeekday })

    expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
      {
        content: { title: 'Okawari', body: 'What did you cook?' },
        trigger: { type: 'weekly', channelId: 'reminders', weekday: triggerWeekday, hour: 19, minute: 5 },
      },
    ])
  })

  test('lists the notifications that are not cancelled', async () => {
    const notifier = createNotifier()
    const firstId = await notifier.schedule(REQUEST)
    const secondId = await notifier.schedule(REQUEST)

    await notifier.cancel(firstId)

    expect(await notifier.listScheduledIds()).toEqual([secondId])
  })

  test('shows a notification that is due while the app is open', async () => {
    createNotifier()

    const [handler] = Notifications.setNotificationHandler.mock.lastCall
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true })
  })
})

describe('permission', () => {
  test.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
  ])('reads %j as %s without a prompt', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response)

    expect(await resolvePermission(false)).toBe(expectedPermission)
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
  })

  test.each(['granted', 'denied'])('resolves to %s when that is the answer to the prompt', async status => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain: true })

    expect(await resolvePermission(true)).toBe(status)
  })

  test('creates the channel before the prompt, on Android only', async () => {
    let channelNames
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelNames = Notifications.setNotificationChannelAsync.mock.calls.map(([, channel]) => channel.name)
      return { status: 'granted' }
    })

    await resolvePermission(true)

    expect(channelNames).toEqual(Platform.select({ ios: [], android: ['Reminders'] }))
  })

  test("is denied when Android's channel is turned off", async () => {
    const platformProperty = jest.replaceProperty(Platform, 'OS', 'android')
    Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    })

    const permission = await resolvePermission(true)

    platformProperty.restore()
    expect(permission).toBe('denied')
  })
})

describe('exact alarms', () => {
  function createNotifierOn(platform, version) {
    const platformProperty = jest.replaceProperty(Platform, 'OS', platform)
    const versionGetter = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
    const notifier = createNotifier()
    versionGetter.mockRestore()
    platformProperty.restore()
    return notifier
  }

  test('opens the system setting on Android 14', async () => {
    await createNotifierOn('android', 34).openExactAlarmSettings()

    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
  })

  test.each([
    ['android', 33],
    ['ios', '26.0'],
  ])('offers no setting on %s version %s', (platform, version) => {
    expect(createNotifierOn(platform, version).openExactAlarmSettings).toBeNull()
  })
})

describe('taps', () => {
  test('reports the tap that launched the app to the first subscriber only', () => {
    notificationCenter.tapNotification({ identifier: 'a', date: 1 })

    expect(subscribeToTaps().listener).toHaveBeenCalledTimes(1)
    expect(subscribeToTaps().listener).not.toHaveBeenCalled()
  })

  test('reports the tap that launched the app once when it also arrives as an event', () => {
    notificationCenter.tapNotification({ identifier: 'a', date: 1 })
    const { listener } = subscribeToTaps()

    notificationCenter.tapNotification({ identifier: 'a', date: 1 })

    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('reports a tap on each delivery of a repeating notification until unsubscribed', () => {
    const { listener, unsubscribe } = subscribeToTaps()

    notificationCenter.tapNotification({ identifier: 'a', date: 1 })
    notificationCenter.tapNotification({ identifier: 'a', date: 2 })
    unsubscribe()
    notificationCenter.tapNotification({ identifier: 'a', date: 3 })

    expect(listener).toHaveBeenCalledTimes(2)
  })
})
