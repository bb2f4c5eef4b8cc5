import { StackActions, useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'

import { useStores } from '../context/AppContext'
import { ROUTES } from '../routes'

/** Returns navigation functions that keep their identity, so that memoized rows can take them. */
export function useDishNavigation() {
  const navigation = useNavigation()
  const { journalStore } = useStores()
  return useMemo(
    () => ({
      openDish(dishId) {
        // The second tap of a double tap arrives after this screen has lost focus.
        if (navigation.isFocused()) navigation.dispatch(StackActions.push(ROUTES.dishDetail, { dishId }))
      },
      openJournalWithTag(tagId) {
        journalStore.setFilter({ minRating: 0, tagId })
        navigation.dispatch(StackActions.popTo(ROUTES.tabs, { screen: ROUTES.journal }))
      },
    }),
    [navigation, journalStore],
  )
}
