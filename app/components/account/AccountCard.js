import { View } from 'react-native'

import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Icon } from '../core/Icon'

const ZERO_WIDTH_SPACE = '\u200b'

export function CardText(textProps) {
  return <AppText color='textMuted' style={useStyles().text} {...textProps} />
}

/** The card at the top of Account. `action` holds the props of its `Button`. */
export function AccountCard({ icon, iconColor = 'accent', title, action, children }) {
  const styles = useStyles()
  return (
    <View style={styles.card}>
      <Icon name={icon} size={44} color={iconColor} style={styles.icon} />
      <CardText role='heading' variant='heading' color='text' aria-label={title}>
        {/* A long email address wraps before its domain, not inside it. */}
        {title?.replace('@', `${ZERO_WIDTH_SPACE}@`)}
      </CardText>
      {children}
      <Button {...action} style={styles.action} />
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  icon: { alignSelf: 'center' },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.md },
}))
