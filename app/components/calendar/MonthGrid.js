import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { listWeeksOfMonth } from '../../domain/calendarMonth'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { CELL_PADDING } from './DayCell'

/** The weeks of a YYYY-MM `month`. `renderDay` receives each YYYY-MM-DD date. */
export function MonthGrid({ month, renderDay }) {
  const { formatDate } = useTranslator()
  const weeks = listWeeksOfMonth(month)
  const completeWeek = weeks.find(week => !week.includes(null))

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
              {date && renderDay(date)}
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
