import { View } from 'react-native'

import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS } from '../../style/tokens'

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles()
  const percentage = Math.round(fraction * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}))
