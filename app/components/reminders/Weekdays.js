import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { WEEKDAYS } from '../../domain/reminder'
import { createStylesHook } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Touchable } from '../core/Touchable'
import { formatWeekday } from './reminderText'

function WeekdayInitial({ weekday, ...textProps }) {
  return (
    <AppText maxFontSizeMultiplier={1.4} {...textProps}>
      {formatWeekday(weekday, 'weekdayInitial', useTranslator())}
    </AppText>
  )
}

/** The week's initials, with `weekdays` highlighted. */
export function WeekdaySummary({ weekdays, style }) {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.summary, style]}>
      {WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday)
        return (
          <View key={weekday} style={[styles.circle, styles.summaryCircle, isSelected && styles.highlighted]}>
            <WeekdayInitial
              weekday={weekday}
              variant='caption'
              isBold={isSelected}
              color={isSelected ? 'primary' : 'textMuted'}
            />
          </View>
        )
      })}
    </View>
  )
}

export function WeekdayPicker({ weekdays, onChange }) {
  const styles = useStyles()
  const translator = useTranslator()
  return (
    <View style={styles.picker}>
      {WEEKDAYS.map(weekday => {
        const isSelected = weekdays.includes(weekday)
        return (
          <Touchable
            key={weekday}
            role='checkbox'
            label={formatWeekday(weekday, 'weekday', translator)}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? weekdays.filter(other => other !== weekday) : [...weekdays, weekday])}
            style={styles.pickerTarget}
          >
            <View style={[styles.circle, styles.pickerCircle, isSelected && styles.checked]}>
              <WeekdayInitial weekday={weekday} isBold={isSelected} color={isSelected ? 'onPrimary' : 'textMuted'} />
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  circle: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  summaryCircle: { flex: 1, maxWidth: 30 },
  highlighted: { backgroundColor: colors.primaryContainer },
  picker: { flexDirection: 'row' },
  pickerTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  pickerCircle: { width: '90%', maxWidth: MIN_TOUCH_SIZE, backgroundColor: colors.surface },
  checked: { backgroundColor: colors.primary },
}))
