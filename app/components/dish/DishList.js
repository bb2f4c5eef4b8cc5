import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import { Keyboard } from 'react-native'

import { useTabBarLayout } from '../../hooks/useTabBarLayout'
import { SPACING } from '../../style/tokens'

// FlashList otherwise holds the first visible row in position, which hides a dish that is added above it.
const POSITION_MAINTENANCE = { disabled: true }

const getItemKey = item => item.id

/** The recycling list of a tab. It scrolls to the top when `scrollResetKey` changes; other props go to FlashList. */
export function DishList({ scrollResetKey, ...listProps }) {
  const listRef = useRef(null)
  const { clearance } = useTabBarLayout()
  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      onEndReachedThreshold={2}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: clearance }}
      {...listProps}
    />
  )
}
