import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback } from 'react'
import { StyleSheet } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useDishNavigation } from '../../hooks/useDishNavigation'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { EmptyState } from '../core/EmptyState'
import { LoadFailedState, LoadingState } from '../core/LoadStates'
import { DishList } from '../dish/DishList'
import { SearchResultRow } from './SearchResultRow'

function NoMatches() {
  const { searchStore } = useStores()
  const { t } = useTranslator()
  useAnnouncement(useIsFocused() && t('search.noMatchTitle'))
  return (
    <EmptyState
      icon='magnify'
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage')}
      action={{ variant: 'secondary', title: t('search.clear'), onPress: () => searchStore.replaceInputText('') }}
    />
  )
}

/** Counts the loaded pages only, because an exact total would need a full scan. */
const ResultCount = observer(function ResultCount() {
  const { list } = useStores().searchStore
  const { t } = useTranslator()
  const countText = t(list.hasMore ? 'search.partialCount' : 'dish.count', { count: list.dishes.length })
  useAnnouncement(useIsFocused() && countText)
  return (
    <AppText variant='caption' color='textMuted' style={styles.count}>
      {countText}
    </AppText>
  )
})

export const SearchResults = observer(function SearchResults() {
  const { list, criteria } = useStores().searchStore
  const { openDish } = useDishNavigation()
  const renderItem = useCallback(({ item }) => <SearchResultRow dish={item} onPress={openDish} />, [openDish])
  if (list.status === 'failed') return <LoadFailedState onRetry={list.reload} />
  if (list.dishes.length === 0) return list.status === 'loading' ? <LoadingState /> : <NoMatches />

  return (
    <DishList
      testID='search-results'
      data={list.dishes}
      renderItem={renderItem}
      scrollResetKey={criteria}
      ListHeaderComponent={<ResultCount />}
      onEndReached={list.loadNextPage}
    />
  )
})

const styles = StyleSheet.create({
  count: { paddingVertical: SPACING.sm },
})
