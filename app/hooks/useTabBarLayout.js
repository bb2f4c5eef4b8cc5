import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING, TAB_BAR_HEIGHT } from '../style/tokens'

/** `bottom` is the floating tab bar's offset. `clearance` is the padding that keeps content above it and its button. */
export function useTabBarLayout() {
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.md)
  return { bottom, clearance: bottom + TAB_BAR_HEIGHT + SPACING.xxl }
}
