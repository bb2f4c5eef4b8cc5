import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { splitIntoChunks } from '../../domain/collections'
import { parseReminderTime, toReminderTime } from '../../domain/reminder'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { createStylesHook } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Field } from '../core/Field'
import { IconButton } from '../core/IconButton'
import { Sheet } from '../core/Sheet'
import { Touchable } from '../core/Touchable'
import { formatReminderTime } from './reminderText'

const COLUMN_COUNT = 6
const NOON_HOUR = 12
const HOURS = Array.from({ length: 24 }, (_, index) => index)
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5)

/** @param {{ options: { value: number, title: string, label: string }[] }} props */
function OptionGrid({ label, options, selectedValue, onSelect }) {
  const styles = useStyles()
  const renderOption = option => {
    const isSelected = option.value === selectedValue
    return (
      <Touchable
        key={option.value}
        role='radio'
        label={option.label}
        aria-checked={isSelected}
        onPress={() => onSelect(option.value)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <AppText color={isSelected ? 'onPrimary' : 'text'} isBold={isSelected} maxFontSizeMultiplier={1.4}>
          {option.title}
        </AppText>
      </Touchable>
    )
  }

  return (
    <View role='radiogroup' aria-label={label} style={styles.grid}>
      {splitIntoChunks(options, COLUMN_COUNT).map(rowOptions => (
        <View key={rowOptions[0].value} style={styles.row}>
          {rowOptions.map(renderOption)}
        </View>
      ))}
    </View>
  )
}

/** `hour` runs from 0 to 23 on either clock. */
function HourField({ hour, onChange }) {
  const { t, has24HourClock } = useTranslator()
  const is24HourClock = has24HourClock()
  const periodStartHour = hour < NOON_HOUR ? 0 : NOON_HOUR
  const visibleHours = is24HourClock ? HOURS : HOURS.slice(periodStartHour, periodStartHour + NOON_HOUR)
  const hourOptions = visibleHours.map(value => {
    const title = String(is24HourClock ? value : value % NOON_HOUR || NOON_HOUR)
    return { value, title, label: t('reminders.hourLabel', { hour: title }) }
  })
  const periodOptions = [
    { value: 0, title: t('reminders.am'), label: t('reminders.am') },
    { value: NOON_HOUR, title: t('reminders.pm'), label: t('reminders.pm') },
  ]

  return (
    <Field label={t('reminders.hour')}>
      {!is24HourClock && (
        <OptionGrid
          label={t('reminders.dayPeriod')}
          options={periodOptions}
          selectedValue={periodStartHour}
          onSelect={startHour => onChange(startHour + (hour % NOON_HOUR))}
        />
      )}
      <OptionGrid label={t('reminders.hour')} options={hourOptions} selectedValue={hour} onSelect={onChange} />
    </Field>
  )
}

function MinuteField({ minute, onChange }) {
  const { t } = useTranslator()
  const options = MINUTES.map(value => {
    const title = String(value).padStart(2, '0')
    return { value, title, label: t('reminders.minuteLabel', { minute: title }) }
  })
  return (
    <Field label={t('reminders.minute')}>
      <OptionGrid label={t('reminders.minute')} options={options} selectedValue={minute} onSelect={onChange} />
    </Field>
  )
}

/** Edits an HH:mm `time`, and calls `onChange` after each tap. */
export function TimePickerSheet({ time, onChange, onClose }) {
  const styles = useStyles()
  const translator = useTranslator()
  const { t } = translator
  const { hour, minute } = parseReminderTime(time)
  const timeText = formatReminderTime(time, translator)
  const changeHour = newHour => onChange(toReminderTime(newHour, minute))
  const changeMinute = newMinute => onChange(toReminderTime(hour, newMinute))
  useAnnouncement(timeText)

  return (
    <Sheet title={t('reminders.chooseTime')} onClose={onClose}>
      <View style={styles.stepper}>
        <IconButton
          icon='minus'
          color='primary'
          label={t('reminders.previousMinute')}
          onPress={() => changeMinute(minute - 1)}
          style={styles.stepButton}
        />
        <AppText variant='display' maxFontSizeMultiplier={1.4}>
          {timeText}
        </AppText>
        <IconButton
          icon='plus'
          color='primary'
          label={t('reminders.nextMinute')}
          onPress={() => changeMinute(minute + 1)}
          style={styles.stepButton}
        />
      </View>
      <HourField hour={hour} onChange={changeHour} />
      <MinuteField minute={minute} onChange={changeMinute} />
      <Button title={t('common.done')} onPress={onClose} style={styles.doneButton} />
    </Sheet>
  )
}

const useStyles = createStylesHook(colors => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stepButton: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  grid: { borderRadius: RADIUS.surface, backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.surface,
  },
  selectedOption: { backgroundColor: colors.primary },
  doneButton: { marginTop: SPACING.sm },
}))
