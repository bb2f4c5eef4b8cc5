import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback } from 'react'

import { SyncStatusButton } from '../components/account/SyncStatusButton'
import { BackupNotice } from '../components/backup/BackupNotice'
import { EmptyState } from '../components/core/EmptyState'
import { LoadFailedState, LoadingState } from '../components/core/LoadStates'
import { Screen } from '../components/core/Screen'
import { DishList } from '../components/dish/DishList'
import { DishRow } from '../components/dish/DishRow'
import { FilterBar } from '../components/journal/FilterBar'
import { MonthHeading } from '../components/journal/MonthHeading'
import { useStores, useTranslator } from '../context/AppContext'
import { useDishNavigation } from '../hooks/useDishNavigation'
import { ROUTES } from '../routes'

const getItemType = item => (item.month ? 'month' : 'dish')

const JournalEmptyState = observer(function JournalEmptyState() {
  const navigation = useNavigation()
  const { journalStore } = useStores()
  const { t } = useTranslator()
  if (journalStore.list.status === 'loading') return <LoadingState />

  return journalStore.isFiltered ? (
    <EmptyState
      icon='filter-variant'
      title={t('journal.noMatchTitle')}
      message={t('journal.noMatchMessage')}
      action={{ variant: 'secondary', title: t('journal.clearFilters'), onPress: () => journalStore.clearFilter() }}
    />
  ) : (
    <EmptyState
      icon='rice'
      title={t('journal.emptyTitle')}
      message={t('journal.emptyMessage')}
      action={{ icon: 'plus', title: t('dish.add'), onPress: () => navigation.navigate(ROUTES.dishEditor) }}
    />
  )
})

const JournalList = observer(function JournalList() {
  const { journalStore } = useStores()
  const { openDish } = useDishNavigation()
  const renderItem = useCallback(
    ({ item }) => (item.month ? <MonthHeading month={item.month} /> : <DishRow dish={item} onPress={openDish} />),
    [openDish],
  )
  const { list } = journalStore
  if (list.status === 'failed') return <LoadFailedState onRetry={list.reload} />
  if (list.dishes.length === 0) return <JournalEmptyState />

  return (
    <DishList
      testID='journal-list'
      data={journalStore.items}
      renderItem={renderItem}
      getItemType={getItemType}
      scrollResetKey={journalStore.filter}
      ListHeaderComponent={<BackupNotice />}
      onEndReached={list.loadNextPage}
    />
  )
})

export const JournalScreen = observer(function JournalScreen() {
  const { journalStore } = useStores()
  const { t } = useTranslator()
  return (
    <Screen title={t('common.appName')} headerRight={<SyncStatusButton />}>
      {!journalStore.isEmpty && <FilterBar />}
      <JournalList />
    </Screen>
  )
})
