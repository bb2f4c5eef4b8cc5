import { useIsFocused, useNavigation, useScrollToTop } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { AnniversarySection } from '../components/calendar/AnniversarySection'
import { MonthSection } from '../components/calendar/MonthSection'
import { RepeatSection } from '../components/calendar/RepeatSection'
import { Button } from '../components/core/Button'
import { EmptyState } from '../components/core/EmptyState'
import { LoadFailedState, LoadingState } from '../components/core/LoadStates'
import { Screen } from '../components/core/Screen'
import { useStores, useTranslator } from '../context/AppContext'
import { useTabBarLayout } from '../hooks/useTabBarLayout'
import { ROUTES } from '../routes'
import { SPACING } from '../style/tokens'

/** Observes `query` only while the tab has focus, so that a save or a pull behind another screen does not run it. */
function useResultWhileFocused(query) {
  return useIsFocused() ? { status: query.status, value: query.value } : query.result
}

function CalendarSections({ calendarMonth, overview: { dishesToRepeat, anniversaryDishes } }) {
  const scrollViewRef = useRef(null)
  const { clearance } = useTabBarLayout()
  useScrollToTop(scrollViewRef)
  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingBottom: clearance }]}>
      <MonthSection calendarMonth={calendarMonth} />
      {dishesToRepeat.length > 0 && <RepeatSection dishes={dishesToRepeat} />}
      {anniversaryDishes.length > 0 && <AnniversarySection dishes={anniversaryDishes} />}
    </ScrollView>
  )
}

const CalendarContent = observer(function CalendarContent() {
  const navigation = useNavigation()
  const { monthQuery, overviewQuery } = useStores().calendarStore
  const { t } = useTranslator()
  const month = useResultWhileFocused(monthQuery)
  const overview = useResultWhileFocused(overviewQuery)
  const statuses = [month.status, overview.status]
  if (statuses.includes('failed')) {
    return <LoadFailedState onRetry={() => Promise.all([monthQuery.reload(), overviewQuery.reload()])} />
  }
  if (statuses.includes('loading')) return <LoadingState />

  return overview.value.hasDishes ? (
    <CalendarSections calendarMonth={month.value} overview={overview.value} />
  ) : (
    <EmptyState
      icon='calendar-heart'
      title={t('calendar.emptyTitle')}
      message={t('calendar.emptyMessage')}
      action={{ icon: 'plus', title: t('dish.add'), onPress: () => navigation.navigate(ROUTES.dishEditor) }}
    />
  )
})

const CurrentMonthButton = observer(function CurrentMonthButton() {
  const { month, currentMonth, selectMonth } = useStores().calendarStore
  const { t } = useTranslator()
  if (month === currentMonth) return null
  return (
    <Button
      variant='link'
      isCompact
      title={t('calendar.currentMonth')}
      onPress={() => selectMonth(currentMonth)}
      style={styles.headerButton}
    />
  )
})

export function CalendarScreen() {
  const { t } = useTranslator()
  return (
    <Screen title={t('common.tabs.calendar')} headerRight={<CurrentMonthButton />}>
      <CalendarContent />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  headerButton: { marginRight: -SPACING.lg },
})
