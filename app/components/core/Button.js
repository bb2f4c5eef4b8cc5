import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'primary' },
  destructive: { background: 'surface', foreground: 'error' },
  plain: { foreground: 'textMuted' },
  link: { foreground: 'primary' },
}

/** A text button. `label` replaces `title` for screen readers. It ignores presses while `isLoading`. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  onPress,
  style,
}) {
  const { colors } = useTheme()
  const { background, foreground } = VARIANT_COLORS[variant]
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.surface, isCompact && styles.compact, { backgroundColor: colors[background] }]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
        <AppText isBold color={foreground} style={styles.title}>
          {title}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  surface: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: 36 },
  title: { flexShrink: 1, textAlign: 'center' },
})
