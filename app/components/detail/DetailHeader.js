import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { IconButton } from '../core/IconButton'
import { BackButton } from '../core/Screen'
import { LightStatusBar } from '../media/LightStatusBar'

const ROW_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm
const FADE_IN = FadeIn.duration(150)

export function useDetailHeaderHeight() {
  return useSafeAreaInsets().top + ROW_HEIGHT
}

/** The buttons that overlay a dish's media. `isOpaque` puts a bar behind them, for when text scrolls underneath. */
export function DetailHeader({ title, hasMedia, isOpaque, onEdit, onDelete }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { t } = useTranslator()
  const isOverMedia = hasMedia && !isOpaque
  return (
    <View style={styles.header}>
      {isOverMedia && <LightStatusBar />}
      {isOpaque && <Animated.View entering={FADE_IN} style={[StyleSheet.absoluteFill, styles.bar]} />}
      <View style={[{ height: insets.top }, isOverMedia && styles.statusBarScrim]} />
      <View style={styles.row}>
        <BackButton isFilled />
        <AppText variant='heading' numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        <IconButton isFilled icon='pencil-outline' label={t('detail.edit')} onPress={onEdit} />
        <IconButton isFilled icon='trash-can-outline' label={t('detail.delete')} onPress={onDelete} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  bar: { backgroundColor: colors.surface },
  statusBarScrim: { backgroundColor: colors.backdrop },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
}))
