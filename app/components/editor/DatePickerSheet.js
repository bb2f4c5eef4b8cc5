import { useState } from 'react'
import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { getCalendarMonth, parseCalendarDate } from '../../domain/calendarDate'
import { createStylesHook } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { MonthGrid } from '../calendar/MonthGrid'
import { MonthSelector } from '../calendar/MonthSelector'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { Touchable } from '../core/Touchable'

const MAX_WEEKS_PER_MONTH = 6

function DayOption({ date, isSelected, isToday, onPress }) {
  const styles = useStyles()
  const { formatDate } = useTranslator()
  return (
    <Touchable
      role='radio'
      label={formatDate(date, 'full')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <AppText color={isSelected ? 'onPrimary' : 'text'} isBold={isSelected || isToday} maxFontSizeMultiplier={1.4}>
        {parseCalendarDate(date).getDate()}
      </AppText>
    </Touchable>
  )
}

/** Picks a YYYY-MM-DD date and closes. */
export function DatePickerSheet({ selectedDate, today, onSelect, onClose }) {
  const styles = useStyles()
  const { t } = useTranslator()
  const [month, setMonth] = useState(getCalendarMonth(selectedDate))

  function selectDate(date) {
    onClose()
    onSelect(date)
  }

  const renderDay = date => (
    <DayOption
      date={date}
      isSelected={date === selectedDate}
      isToday={date === today}
      onPress={() => selectDate(date)}
    />
  )

  return (
    <Sheet title={t('editor.date.pickerTitle')} onClose={onClose}>
      <MonthSelector month={month} onSelect={setMonth} />
      <View style={styles.grid}>
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}

const useStyles = createStylesHook(colors => ({
  // Every month takes the same height, so that the arrows do not move between taps.
  grid: { minHeight: MAX_WEEKS_PER_MONTH * MIN_TOUCH_SIZE + SPACING.xl },
  day: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.surface },
  today: { backgroundColor: colors.primaryContainer },
  selectedDay: { backgroundColor: colors.primary },
}))
