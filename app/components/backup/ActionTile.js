import { ActivityIndicator } from 'react-native'

import { createStylesHook, useTheme } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'

const ICON_SIZE = 32

export function ActionTile({ icon, title, description, isBusy, isDisabled, onPress }) {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <Touchable
      label={`${title}, ${description}`}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.indicator} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color='accent' />
      )}
      <AppText variant='heading' style={styles.text}>
        {title}
      </AppText>
      <AppText variant='caption' color='textMuted' style={styles.text}>
        {description}
      </AppText>
    </Touchable>
  )
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  indicator: { height: ICON_SIZE },
  text: { textAlign: 'center' },
}))
