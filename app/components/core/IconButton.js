import { createStylesHook } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS } from '../../style/tokens'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** `isFilled` gives it a round background, for use over a photo. */
export function IconButton({ icon, size = 24, color = 'text', isFilled, style, ...touchableProps }) {
  const styles = useStyles()
  return (
    <Touchable style={[styles.button, isFilled && styles.filled, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}

const useStyles = createStylesHook(colors => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  filled: { borderRadius: RADIUS.pill, backgroundColor: colors.background },
}))
