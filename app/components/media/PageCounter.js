import { View } from 'react-native'

import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'

/** Hidden from screen readers, because each page's label has its position. */
export function PageCounter({ pageIndex, pageCount, style }) {
  return (
    <View aria-hidden style={[useStyles().counter, style]}>
      <AppText variant='caption' color='onScrim'>{`${pageIndex + 1} / ${pageCount}`}</AppText>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  counter: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}))
