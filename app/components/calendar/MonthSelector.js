import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { addCalendarMonths } from '../../domain/calendarMonth'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'
import { MonthPickerSheet } from './MonthPickerSheet'
import { PeriodStepper } from './PeriodStepper'

export function MonthSelector({ month, onSelect }) {
  const { t, formatDate } = useTranslator()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const title = formatDate(month, 'yearMonth')
  return (
    <>
      <PeriodStepper
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onStep={step => onSelect(addCalendarMonths(month, step))}
      >
        <Touchable
          label={title}
          accessibilityHint={t('calendar.chooseMonth')}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        >
          <AppText variant='heading' maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <Icon name='menu-down' size={20} />
        </Touchable>
      </PeriodStepper>
      {isPickerOpen && (
        <MonthPickerSheet selectedMonth={month} onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
})
