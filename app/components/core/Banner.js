import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Touchable } from './Touchable'

/** @param {{ icon: string, message: string, action?: { title: string, onPress: Function }, onDismiss?: Function }} props */
export function Banner({ icon, message, action, onDismiss, style }) {
  const styles = useStyles()
  const { t } = useTranslator()
  return (
    <View style={[styles.banner, style]}>
      <Icon name={icon} size={24} color='primary' />
      <View style={styles.text}>
        <AppText role='alert'>{message}</AppText>
        {action && (
          <Touchable label={action.title} onPress={action.onPress} style={styles.action}>
            <AppText isBold color='primary'>
              {action.title}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon='close' size={20} label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: -SPACING.md },
  dismiss: { margin: -SPACING.md },
}))
