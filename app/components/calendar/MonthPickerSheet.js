import { observer } from 'mobx-react-lite'
import { useMemo, useState } from 'react'
import { View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { addCalendarMonths, getCalendarYear, listMonthsOfYear, MONTHS_PER_YEAR } from '../../domain/calendarMonth'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { Touchable } from '../core/Touchable'
import { PeriodStepper } from './PeriodStepper'

function MonthOption({ month, dishCount, isSelected, onPress }) {
  const styles = useStyles()
  const { t, formatDate } = useTranslator()
  const countText = dishCount > 0 ? t('dish.count', { count: dishCount }) : null
  return (
    <Touchable
      role='radio'
      label={[formatDate(month, 'yearMonth'), countText].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppText isBold={isSelected} color={isSelected ? 'primary' : 'text'}>
        {formatDate(month, 'month')}
      </AppText>
      {countText && (
        <AppText variant='caption' color={isSelected ? 'primary' : 'textMuted'} style={styles.count}>
          {countText}
        </AppText>
      )}
    </Touchable>
  )
}

export const MonthPickerSheet = observer(function MonthPickerSheet({ selectedMonth, onSelect, onClose }) {
  const styles = useStyles()
  const { calendarStore } = useStores()
  const { t, formatDate } = useTranslator()
  const [year, setYear] = useState(getCalendarYear(selectedMonth))
  const countsQuery = useMemo(() => calendarStore.createMonthlyCountsQuery(year), [calendarStore, year])
  const months = listMonthsOfYear(year)

  function selectMonth(month) {
    onClose()
    onSelect(month)
  }

  return (
    <Sheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <PeriodStepper
        previousLabel={t('calendar.previousYear')}
        nextLabel={t('calendar.nextYear')}
        onStep={step => setYear(getCalendarYear(addCalendarMonths(months[0], step * MONTHS_PER_YEAR)))}
      >
        <AppText variant='heading'>{formatDate(months[0], 'year')}</AppText>
      </PeriodStepper>
      <View style={styles.options}>
        {months.map(month => (
          <MonthOption
            key={month}
            month={month}
            dishCount={countsQuery.value?.[month] ?? 0}
            isSelected={month === selectedMonth}
            onPress={() => selectMonth(month)}
          />
        ))}
      </View>
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
})

const useStyles = createStylesHook(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
  count: { textAlign: 'center' },
}))
