import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { ReminderRow } from './ReminderRow'
import { useReminderSave } from './useReminderSave'

export function ReminderList({ reminders, onEdit }) {
  const { saveReminder, errorText, clearError } = useReminderSave()
  const [lastToggledId, setLastToggledId] = useState(null)

  function toggleReminder(reminder) {
    clearError()
    setLastToggledId(reminder.id)
    saveReminder({ ...reminder, enabled: !reminder.enabled })
  }

  function editReminder(reminder) {
    clearError()
    onEdit(reminder)
  }

  return (
    <View style={styles.list}>
      {reminders.map(reminder => (
        <ReminderRow
          key={reminder.id}
          reminder={reminder}
          errorText={reminder.id === lastToggledId ? errorText : null}
          onEdit={() => editReminder(reminder)}
          onToggle={() => toggleReminder(reminder)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
})
