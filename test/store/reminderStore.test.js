// SQLite and the fakes settle in microtasks, so one turn of the event loop finishes what the store does not await.
import { setImmediate as flushMicrotasks } from 'node:timers/promises'

import { FakeBackend } from '../fakes/FakeBackend'
import { FakeNotifier } from '../fakes/FakeNotifier'
import { addDish } from '../support/builders'
import { addNineDailyReminders, addReminder, buildReminder } from '../support/reminderHelpers'
import { createSignedInDevice, DEFAULT_EMAIL, syncDevices } from '../support/syncHelpers'
import { createTestDevice, restartDevice } from '../support/testDevice'
import { setTimeZone } from '../support/timeZone'

const MONDAY_AND_WEDNESDAY = [
  { weekday: 1, hour: 19, minute: 0 },
  { weekday: 3, hour: 19, minute: 0 },
]

const getScheduledRequests = device => device.services.notifier.scheduledRequests

describe('scheduling', () => {
  test('leaves one notification a weekday, in the new language, after three launches and a language switch', async () => {
    let device = await createTestDevice()
    await addReminder(device)
    for (let launchCount = 0; launchCount < 3; launchCount++) device = await restartDevice(device)

    await device.settingsStore.setLanguageSetting('ja')
    await flushMicrotasks()

    expect(getScheduledRequests(device)).toMatchObject(
      MONDAY_AND_WEDNESDAY.map(slot => ({ ...slot, title: '今日は何を作りましたか？' })),
    )
  })

  test.each([
    [{ time: '07:05', weekdays: [7] }, [{ weekday: 7, hour: 7, minute: 5 }]],
    [{ enabled: false }, []],
  ])('follows the edit %j', async (changes, expectedRequests) => {
    const device = await createTestDevice()
    const reminder = await addReminder(device)

    await device.reminderStore.saveReminder({ ...reminder, ...changes })

    expect(getScheduledRequests(device)).toMatchObject(expectedRequests)
  })

  test('cancels the notifications of a deleted reminder', async () => {
    const device = await createTestDevice()
    const reminder = await addReminder(device)

    await device.reminderStore.deleteReminder(reminder.id)

    expect(getScheduledRequests(device)).toEqual([])
  })

  test('gives coinciding reminders one notification', async () => {
    const device = await createTestDevice()

    await addReminder(device)
    await addReminder(device)

    expect(getScheduledRequests(device)).toMatchObject(MONDAY_AND_WEDNESDAY)
  })

  test('ends with the last of several overlapping edits', async () => {
    const device = await createTestDevice()
    const reminder = buildReminder()

    await Promise.all(['07:00', '12:00', '19:00'].map(time => device.reminderStore.saveReminder({ ...reminder, time })))

    expect(getScheduledRequests(device)).toMatchObject(MONDAY_AND_WEDNESDAY)
  })

  test('is not repeated by a return to the foreground or a saved dish', async () => {
    const device = await createTestDevice()
    await addReminder(device)

    await device.services.appLifecycle.emit('foreground')
    await addDish(device)

    expect(device.services.notifier.countCalls('schedule')).toBe(2)
  })

  test('is repeated at launch', async () => {
    const device = await createTestDevice()
    await addReminder(device)

    await restartDevice(device)
    await flushMicrotasks()

    expect(device.services.notifier.countCalls('schedule')).toBe(4)
  })

  test('is repeated in a new time zone', async () => {
    setTimeZone('Asia/Tokyo')
    const device = await createTestDevice()
    await addReminder(device)
    setTimeZone('America/Los_Angeles')

    await device.services.appLifecycle.emit('foreground')

    expect(device.services.notifier.countCalls('schedule')).toBe(4)
  })

  test('does not delay the launch', async () => {
    const notifier = new FakeNotifier()
    let resolvePermission
    jest.spyOn(notifier, 'permission').mockReturnValue(new Promise(resolve => (resolvePermission = resolve)))

    const device = await createTestDevice({ notifier })

    expect(device.status).toBe('ready')
    resolvePermission('granted')
  })

  test('does not fail the launch', async () => {
    const notifier = new FakeNotifier()
    jest.spyOn(notifier, 'permission').mockRejectedValue(new Error('Notifications are unavailable'))

    const device = await createTestDevice({ notifier })
    await flushMicrotasks()

    expect(device.status).toBe('ready')
    expect(device.reminderStore.warning).toBe('failed')
  })

  describe('that fails', () => {
    let device

    beforeEach(async () => {
      device = await createTestDevice()
      jest.spyOn(device.services.notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'))
      await addReminder(device)
    })

    test('is reported', () => {
      expect(device.reminderStore.warning).toBe('failed')
    })

    test('is repeated on the next return to the foreground', async () => {
      await device.services.appLifecycle.emit('foreground')

      expect(device.reminderStore.warning).toBeNull()
      expect(getScheduledRequests(device)).toMatchObject(MONDAY_AND_WEDNESDAY)
    })
  })
})

describe('limits', () => {
  test.each([
    [{ weekdays: [] }, 'noWeekday', 63],
    [{ weekdays: [1] }, null, 64],
    [{ weekdays: [1, 2] }, 'tooManySlots', 63],
    [{ weekdays: [1, 2], enabled: false }, null, 63],
  ])('with 63 slots taken, saving %j resolves to %s', async (overrides, expectedErrorCode, expectedRequestCount) => {
    const device = await createTestDevice()
    await addNineDailyReminders(device)

    expect(await device.reminderStore.saveReminder(buildReminder(overrides))).toBe(expectedErrorCode)
    expect(getScheduledRequests(device)).toHaveLength(expectedRequestCount)
  })
})

describe('permission', () => {
  test('is neither requested nor warned about before the first reminder', async () => {
    const notifier = new FakeNotifier({ permissionStatus: 'undetermined' })

    const device = await createTestDevice({ notifier })
    await flushMicrotasks()

    expect(notifier.permissionStatus).toBe('undetermined')
    expect(device.reminderStore.warning).toBeNull()
  })

  test('does not delay the save while its prompt is unanswered', async () => {
    const notifier = new FakeNotifier({ permissionStatus: 'undetermined', promptAnswer: new Promise(() => {}) })
    const device = await createTestDevice({ notifier })

    expect(await device.reminderStore.saveReminder(buildReminder())).toBeNull()
  })
})

describe('with sync', () => {
  async function createDevicePair(secondDeviceOptions) {
    const backend = new FakeBackend()
    const firstDevice = await createSignedInDevice(backend)
    const secondDevice = await createSignedInDevice(backend, DEFAULT_EMAIL, secondDeviceOptions)
    return { backend, firstDevice, secondDevice }
  }

  test('a pulled reminder is scheduled', async () => {
    const { firstDevice, secondDevice } = await createDevicePair()
    await addReminder(firstDevice)

    await syncDevices(firstDevice, secondDevice)

    expect(getScheduledRequests(secondDevice)).toMatchObject(MONDAY_AND_WEDNESDAY)
  })

  test('a pulled deletion cancels the notifications', async () => {
    const { firstDevice, secondDevice } = await createDevicePair()
    const reminder = await addReminder(secondDevice)
    await syncDevices(secondDevice, firstDevice)
    await firstDevice.reminderStore.deleteReminder(reminder.id)

    await syncDevices(firstDevice, secondDevice)

    expect(getScheduledRequests(secondDevice)).toEqual([])
  })

  test('a phone that was never asked for permission asks when a reminder arrives', async () => {
    const notifier = new FakeNotifier({ permissionStatus: 'undetermined' })
    const { firstDevice, secondDevice } = await createDevicePair({ notifier })
    await addReminder(firstDevice)

    await syncDevices(firstDevice, secondDevice)
    await flushMicrotasks()

    expect(notifier.scheduledRequests).toMatchObject(MONDAY_AND_WEDNESDAY)
  })

  test('notification ids stay on the device', async () => {
    const { backend, firstDevice } = await createDevicePair()
    const reminder = await addReminder(firstDevice)

    await syncDevices(firstDevice)

    const records = backend.listRecords(firstDevice.accountStore.accountId, 'reminders')
    expect(records).toMatchObject([reminder])
    expect(JSON.stringify(records)).not.toContain('notification')
  })

  test('removing the local copy cancels the notifications', async () => {
    const device = await createSignedInDevice(new FakeBackend())
    await addReminder(device)

    await device.accountStore.signOut({ shouldKeepCopy: false })

    expect(getScheduledRequests(device)).toEqual([])
  })

  describe('when merged reminders exceed the limit', () => {
    async function createDeviceOverLimit() {
      const { firstDevice, secondDevice } = await createDevicePair()
      await addNineDailyReminders(firstDevice, '10')
      const [reminder] = await addNineDailyReminders(secondDevice, '20')
      await syncDevices(firstDevice, secondDevice)
      return { device: secondDevice, reminder }
    }

    test('the first 64 slots are scheduled, with a warning', async () => {
      const { device } = await createDeviceOverLimit()

      expect(getScheduledRequests(device).map(request => request.hour)).toEqual([...Array(63).fill(10), 20])
      expect(device.reminderStore.warning).toBe('tooManySlots')
    })

    test.each([{ time: '21:00' }, { weekdays: [1] }, { enabled: false }])('the edit %j is accepted', async changes => {
      const { device, reminder } = await createDeviceOverLimit()

      expect(await device.reminderStore.saveReminder({ ...reminder, ...changes })).toBeNull()
    })
  })
})
