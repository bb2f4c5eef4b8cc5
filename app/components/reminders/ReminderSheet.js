import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Field } from '../core/Field'
import { Sheet } from '../core/Sheet'
import { TimeField } from './TimeField'
import { useReminderSave } from './useReminderSave'
import { WeekdayPicker } from './Weekdays'

export function ReminderSheet({ reminder, isNew, onClose }) {
  const { reminderStore, toastStore } = useStores()
  const { t } = useTranslator()
  const { saveReminder, errorText, clearError } = useReminderSave()
  const [time, setTime] = useState(reminder.time)
  const [weekdays, setWeekdays] = useState(reminder.weekdays)

  function changeWeekdays(newWeekdays) {
    clearError()
    setWeekdays(newWeekdays)
  }

  async function submitReminder() {
    if (await saveReminder({ ...reminder, time, weekdays })) onClose()
  }

  async function deleteReminder() {
    if (await toastStore.reportFailure(reminderStore.deleteReminder(reminder.id))) onClose()
  }

  return (
    <Sheet title={t(isNew ? 'reminders.newTitle' : 'reminders.editTitle')} onClose={onClose}>
      <View style={styles.fields}>
        <TimeField time={time} onChange={setTime} />
        <Field label={t('reminders.weekdays')} error={errorText}>
          <WeekdayPicker weekdays={weekdays} onChange={changeWeekdays} />
        </Field>
      </View>
      <Button title={t('common.save')} onPress={submitReminder} />
      {!isNew && <Button variant='destructive' title={t('reminders.delete')} onPress={deleteReminder} />}
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, marginBottom: SPACING.lg },
})
