import { Mutex } from 'async-mutex'
import { action, makeObservable, observable, reaction } from 'mobx'

import { ReminderRepository } from '../database/ReminderRepository'
import { createDefaultReminder, listDistinctSlots, MAX_SLOT_COUNT } from '../domain/reminder'
import { LiveQuery } from './LiveQuery'

/**
 * Keeps the phone's notifications equal to the enabled reminders. The app schedules no other notification, so the
 * system's own list is the only record of notification ids.
 */
export class ReminderStore {
  /** @type {'granted' | 'denied' | 'undetermined' | null} `null` until it has been read. */
  permission = null
  hasSchedulingFailed = false
  /** The number of weekly notifications that the reminders ask for, which can exceed MAX_SLOT_COUNT after a merge. */
  slotCount = 0
  #schedulingMutex = new Mutex()
  /** Identifies what this launch has scheduled. Every launch reschedules, because Android can drop listed alarms. */
  #scheduleKey = null
  #disposers = []

  constructor({ database, clock, generateId, notifier, appLifecycle, settingsStore }) {
    this.database = database
    this.reminderRepository = new ReminderRepository({ database, clock })
    this.clock = clock
    this.generateId = generateId
    this.notifier = notifier
    this.appLifecycle = appLifecycle
    this.settingsStore = settingsStore
    this.remindersQuery = new LiveQuery(
      database,
      () => this.reminderRepository.listReminders(),
      change => change.tables.has('reminders'),
    )
    makeObservable(this, {
      permission: observable,
      hasSchedulingFailed: observable,
      slotCount: observable,
      setState: action,
    })
  }

  get enabledCount() {
    return (this.remindersQuery.value ?? []).filter(reminder => reminder.enabled).length
  }

  /** @returns {'denied' | 'undetermined' | 'failed' | 'tooManySlots' | null} Why a reminder would not appear. */
  get warning() {
    if (this.permission === 'denied') return 'denied'
    if (this.hasSchedulingFailed) return 'failed'
    if (this.permission === 'undetermined' && this.slotCount > 0) return 'undetermined'
    return this.slotCount > MAX_SLOT_COUNT ? 'tooManySlots' : null
  }

  get mayNeedExactAlarms() {
    return Boolean(this.notifier.openExactAlarmSettings) && this.permission === 'granted' && this.slotCount > 0
  }

  start() {
    this.#disposers = [
      this.database.subscribe(change => this.#applyChange(change)),
      this.appLifecycle.subscribe(state => state === 'foreground' && this.rescheduleNotifications()),
      reaction(
        () => this.settingsStore.language,
        () => this.rescheduleNotifications(),
      ),
    ]
    // The launch does not wait for this.
    this.rescheduleNotifications()
  }

  stop() {
    for (const dispose of this.#disposers) dispose()
    return this.#schedulingMutex.waitForUnlock()
  }

  createReminder() {
    return createDefaultReminder(this.generateId())
  }

  /** Resolves to `null`, or to why `reminder` was refused: `noWeekday` or `tooManySlots`. */
  saveReminder(reminder) {
    return this.reminderRepository.saveReminder(reminder)
  }

  deleteReminder(reminderId) {
    return this.reminderRepository.deleteReminder(reminderId)
  }

  /** Shows the system prompt. It runs outside the mutex, so that no write waits for the user's answer. */
  async requestPermission() {
    try {
      await this.#readPermission({ shouldRequest: true })
      await this.rescheduleNotifications()
    } catch {
      this.setState({ hasSchedulingFailed: true })
    }
  }

  /** The setting applies only to notifications scheduled later, so the return to the foreground must replace them. */
  openExactAlarmSettings() {
    this.#scheduleKey = null
    return this.notifier.openExactAlarmSettings()
  }

  /** Never rejects: a failure sets `hasSchedulingFailed`, and the next call starts over. */
  rescheduleNotifications() {
    return this.#schedulingMutex.runExclusive(async () => {
      try {
        const slots = listDistinctSlots(await this.reminderRepository.listReminders())
        const permission = await this.#readPermission({ shouldRequest: false })
        this.setState({ permission, slotCount: slots.length })
        await this.#replaceNotifications(permission === 'granted' ? slots.slice(0, MAX_SLOT_COUNT) : [])
        this.setState({ hasSchedulingFailed: false })
      } catch {
        this.setState({ hasSchedulingFailed: true })
      }
    })
  }

  setState(state) {
    Object.assign(this, state)
  }

  #readPermission({ shouldRequest }) {
    return this.notifier.permission({ shouldRequest, channelName: this.settingsStore.translator.t('reminders.title') })
  }

  async #replaceNotifications(slots) {
    const { t } = this.settingsStore.translator
    const content = { title: t('reminders.notificationTitle'), body: t('reminders.notificationBody') }
    // Android turns a slot into an instant when it is scheduled, so a new time zone needs a new schedule.
    const scheduleKey = JSON.stringify([slots, content, new Date(this.clock.now()).getTimezoneOffset()])
    if (scheduleKey === this.#scheduleKey) return

    this.#scheduleKey = null
    for (const notificationId of await this.notifier.listScheduledIds()) await this.notifier.cancel(notificationId)
    for (const slot of slots) await this.notifier.schedule({ ...slot, ...content })
    this.#scheduleKey = scheduleKey
  }

  async #applyChange({ tables, affectsAllDishes }) {
    if (tables.has('reminders') || affectsAllDishes) await this.rescheduleNotifications()
    // This also asks when a restore or a pull brings the first reminder, which would otherwise never appear.
    if (tables.has('reminders') && this.warning === 'undetermined') this.requestPermission()
  }
}
