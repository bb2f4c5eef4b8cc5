import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { useDishNavigation } from '../../hooks/useDishNavigation'
import { ROUTES } from '../../routes'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { StatisticsRow } from '../core/StatisticsRow'
import { DayCell } from './DayCell'
import { DaySheet } from './DaySheet'
import { MonthGrid } from './MonthGrid'
import { MonthSelector } from './MonthSelector'

function MonthStatistics({ calendarMonth: { days, dishCount, newDishCount } }) {
  const { t, formatNumber } = useTranslator()
  if (dishCount === 0) {
    return (
      <AppText variant='label' color='textMuted' style={styles.emptyMessage}>
        {t('calendar.emptyMonth')}
      </AppText>
    )
  }
  const statistics = [
    { value: formatNumber(dishCount), label: t('calendar.dishCountLabel', { count: dishCount }) },
    { value: formatNumber(days.length), label: t('calendar.dayCountLabel', { count: days.length }) },
    { value: formatNumber(newDishCount), label: t('calendar.newDishCountLabel') },
  ]
  return <StatisticsRow statistics={statistics} />
}

export const MonthSection = observer(function MonthSection({ calendarMonth }) {
  const navigation = useNavigation()
  const { calendarStore, dateStore } = useStores()
  const { openDish } = useDishNavigation()
  const [sheetDate, setSheetDate] = useState(null)
  const { today } = dateStore

  function showDish(dishId) {
    setSheetDate(null)
    openDish(dishId)
  }

  function addDish(cookedOn) {
    setSheetDate(null)
    navigation.navigate(ROUTES.dishEditor, { cookedOn })
  }

  function selectDay(date, day) {
    if (!day) addDish(date)
    else if (day.dishCount === 1) showDish(day.coverDish.id)
    else setSheetDate(date)
  }

  function renderDay(date) {
    const day = calendarMonth.days.find(({ coverDish }) => coverDish.cookedOn === date)
    return <DayCell date={date} day={day} isToday={date === today} onPress={() => selectDay(date, day)} />
  }

  return (
    <View>
      <MonthSelector month={calendarStore.month} onSelect={calendarStore.selectMonth} />
      <MonthGrid month={calendarMonth.month} renderDay={renderDay} />
      <View style={styles.statistics}>
        <MonthStatistics calendarMonth={calendarMonth} />
      </View>
      {sheetDate && (
        <DaySheet
          date={sheetDate}
          onOpenDish={showDish}
          onAddDish={() => addDish(sheetDate)}
          onClose={() => setSheetDate(null)}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  statistics: { minHeight: 50, justifyContent: 'center', marginTop: SPACING.md },
  emptyMessage: { textAlign: 'center' },
})
