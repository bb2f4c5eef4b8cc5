import { isLive, markDeleted, markEdited, RECORD_SCHEMAS } from '../domain/records'
import { getReminderError } from '../domain/reminder'
import { getRecord, selectRecords } from './recordQueries'
import { storeLocalEdits } from './recordWrites'
import { getAccountId } from './syncState'

function selectLiveReminders(session) {
  return selectRecords(session, 'reminders', 'deletedAt IS NULL ORDER BY time, id')
}

export class ReminderRepository {
  constructor({ database, clock }) {
    this.database = database
    this.clock = clock
  }

  /** @returns {Promise<import('../domain/reminder').Reminder[]>} The earliest in the day first. */
  listReminders() {
    return this.database.read(selectLiveReminders)
  }

  /** Creates or updates `reminder` and resolves to `null`, or resolves to the result of `getReminderError`. */
  saveReminder(reminder) {
    return this.database.write(async session => {
      const errorCode = getReminderError(reminder, await selectLiveReminders(session))
      if (errorCode) return errorCode
      const storedReminder = await getRecord(session, 'reminders', reminder.id)
      const fields = { ...reminder, weekdays: [...reminder.weekdays].sort(), updatedAt: storedReminder?.updatedAt }
      const record = RECORD_SCHEMAS.reminders.parse(markEdited(fields, this.clock.now()))
      const ownerId = storedReminder ? storedReminder.ownerId : await getAccountId(session)
      await storeLocalEdits(session, { reminders: [{ ...record, ownerId }] })
      return null
    })
  }

  deleteReminder(reminderId) {
    return this.database.write(async session => {
      const reminder = await getRecord(session, 'reminders', reminderId)
      if (!isLive(reminder)) return
      await storeLocalEdits(session, { reminders: [markDeleted(reminder, this.clock.now())] })
    })
  }
}
