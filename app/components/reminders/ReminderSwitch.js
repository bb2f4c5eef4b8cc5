import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { Touchable } from '../core/Touchable'

const TRACK_WIDTH = 52
const TRACK_PADDING = 3
const THUMB_SIZE = 26
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING
const SLIDE_ANIMATION = { duration: 150 }

/** Its touch target takes the full height of the row; the system switch's is under 44 pt. */
export function ReminderSwitch({ label, isOn, onPress }) {
  const styles = useStyles()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, SLIDE_ANIMATION) }],
  }))
  return (
    <Touchable role='switch' label={label} aria-checked={isOn} onPress={onPress} style={styles.target}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  )
}

const useStyles = createStylesHook(colors => ({
  target: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary },
}))
