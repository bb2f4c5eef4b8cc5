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

const WEEKDAYS_HEIGHT = 32

export function ReminderRow({ reminder, errorText, onEdit, onToggle }) {
  const styles = useStyles()
  const translator = useTranslator()
  const description = describeReminder(reminder, translator)
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <Touchable
            label={translator.t('reminders.editLabel', { description })}
            onPress={onEdit}
            style={styles.editButton}
          >
            <AppText variant='display' maxFontSizeMultiplier={1.4}>
              {formatReminderTime(reminder.time, translator)}
            </AppText>
          </Touchable>
          <WeekdaySummary weekdays={reminder.weekdays} style={styles.weekdays} />
        </View>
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
  summary: { flex: 1 },
  editButton: { padding: SPACING.lg, paddingBottom: SPACING.xs + WEEKDAYS_HEIGHT + SPACING.lg },
  // The initials lie over the button, not in it, because a button's label must repeat all of its text.
  weekdays: {
    position: 'absolute',
    left: SPACING.lg,
    right: 0,
    bottom: SPACING.lg,
    height: WEEKDAYS_HEIGHT,
    pointerEvents: 'none',
  },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}))
