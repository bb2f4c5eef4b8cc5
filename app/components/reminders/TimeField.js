import { useState } from 'react'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Field } from '../core/Field'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'
import { formatReminderTime } from './reminderText'
import { TimePickerSheet } from './TimePickerSheet'

/** Shows an HH:mm `time`, and opens the time picker. */
export function TimeField({ time, onChange }) {
  const styles = useStyles()
  const translator = useTranslator()
  const { t } = translator
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const timeText = formatReminderTime(time, translator)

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
      {isPickerOpen && <TimePickerSheet time={time} onChange={onChange} onClose={() => setIsPickerOpen(false)} />}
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
