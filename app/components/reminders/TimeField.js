import { useState } from 'react'
import { en, ja, registerTranslation, TimePickerModal } from 'react-native-paper-dates'

import { useTranslator } from '../../context/AppContext'
import { parseReminderTime, toReminderTime } from '../../domain/reminder'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Field } from '../core/Field'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'
import { formatReminderTime } from './reminderText'

registerTranslation('en', en)
registerTranslation('ja', ja)

/** From typed input the picker can return a fraction, or 24 for both "24:00" and "12 PM". */
function normalizeHours(hours, is24HourClock) {
  if (hours < 24) return Math.trunc(hours)
  return is24HourClock ? 0 : 12
}

/** Shows an HH:mm `time`, and opens the time picker. */
export function TimeField({ time, onChange }) {
  const styles = useStyles()
  const translator = useTranslator()
  const { t, language } = translator
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const is24HourClock = translator.has24HourClock()
  const timeText = formatReminderTime(time, translator)
  const { hour, minute } = parseReminderTime(time)

  function confirmTime({ hours, minutes }) {
    setIsPickerOpen(false)
    onChange(toReminderTime(normalizeHours(hours, is24HourClock), Math.trunc(minutes)))
  }

  return (
    <Field label={t('reminders.time')}>
      <Touchable
        label={t('reminders.timeLabel', { time: timeText })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant='display' maxFontSizeMultiplier={1.4}>
          {timeText}
        </AppText>
        <Icon name='clock-edit-outline' size={24} color='primary' />
      </Touchable>
      {isPickerOpen && (
        <TimePickerModal
          visible
          animationType='fade'
          locale={language}
          use24HourClock={is24HourClock}
          hours={hour}
          minutes={minute}
          label={t('reminders.chooseTime')}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('reminders.confirmTime')}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  )
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
}))
