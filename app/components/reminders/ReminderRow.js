import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { ErrorText } from '../core/Field'
import { Touchable } from '../core/Touchable'
import { ReminderSwitch } from './ReminderSwitch'
import { describeReminder, formatReminderTime } from './reminderText'
import { WeekdaySummary } from './Weekdays'

export function ReminderRow({ reminder, errorText, onEdit, onToggle }) {
  const styles = useStyles()
  const translator = useTranslator()
  const description = describeReminder(reminder, translator)
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable label={translator.t('reminders.editLabel', { description })} onPress={onEdit} style={styles.summary}>
          <AppText variant='display' maxFontSizeMultiplier={1.4}>
            {formatReminderTime(reminder.time, translator)}
          </AppText>
          <WeekdaySummary weekdays={reminder.weekdays} />
        </Touchable>
        <ReminderSwitch label={description} isOn={reminder.enabled} onPress={onToggle} />
      </View>
      {errorText && (
        <View style={styles.error}>
          <ErrorText>{errorText}</ErrorText>
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  card: { borderRadius: RADIUS.surface, backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  summary: { flex: 1, gap: SPACING.sm, paddingLeft: SPACING.lg, paddingVertical: SPACING.lg },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}))
