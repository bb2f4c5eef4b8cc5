import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { listWeeksOfMonth } from '../../domain/calendarMonth'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { CELL_PADDING, DayCell } from './DayCell'

/** The days of a `CalendarMonth`. `onSelectDay` receives the date and, if it has dishes, its item of `days`. */
export function MonthGrid({ calendarMonth, today, onSelectDay }) {
  const { formatDate } = useTranslator()
  const weeks = listWeeksOfMonth(calendarMonth.month)
  const completeWeek = weeks.find(week => !week.includes(null))
  const daysByDate = new Map(calendarMonth.days.map(day => [day.coverDish.cookedOn, day]))

  function renderCell(date) {
    const day = daysByDate.get(date)
    return <DayCell date={date} day={day} isToday={date === today} onPress={() => onSelectDay(date, day)} />
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {completeWeek.map(date => (
          <AppText key={date} variant='caption' color='textMuted' style={[styles.column, styles.weekday]}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date && renderCell(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CELL_PADDING },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  weekday: { marginBottom: SPACING.xs, textAlign: 'center' },
})
