import { ScrollView, View } from 'react-native'

import { useTabBarLayout } from '../../hooks/useTabBarLayout'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'

/** Fills a screen that has nothing to list, and says what to do next. `action` holds the props of its `Button`. */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles()
  const { clearance } = useTabBarLayout()
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
    >
      <View style={styles.circle}>
        <Icon name={icon} size={68} color='accent' />
      </View>
      <AppText role='heading' variant='title' style={styles.text}>
        {title}
      </AppText>
      <AppText color='textMuted' style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  )
}

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  circle: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { minWidth: 200, marginTop: SPACING.lg },
}))
