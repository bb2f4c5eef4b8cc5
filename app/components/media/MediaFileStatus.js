import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Icon } from '../core/Icon'
import { Spinner } from '../core/Spinner'

// A local file loads within the delay, so the indicator shows only for a download.
const DELAYED_FADE_IN = FadeIn.delay(300)
const STATUS_ICONS = { missing: 'image-off-outline', failed: 'cloud-off-outline' }

function LoadingIndicator() {
  const styles = useStyles()
  const { t } = useTranslator()
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={styles.indicator}>
      <Spinner label={t('common.loading')} color='onScrim' />
    </Animated.View>
  )
}

function UnavailableNotice({ kind, file }) {
  const styles = useStyles()
  const { t } = useTranslator()
  return (
    <View style={styles.notice}>
      <Icon name={STATUS_ICONS[file.status]} size={32} color='accent' />
      <AppText variant='label' maxFontSizeMultiplier={1.4} style={styles.message}>
        {t(`media.${file.status}.${kind}`)}
      </AppText>
      {file.status === 'failed' && <Button isCompact title={t('common.retry')} onPress={file.retry} />}
    </View>
  )
}

/** Overlays its parent with the reason why `file`, a result of `useMediaFile`, is not shown yet. */
export function MediaFileStatus({ kind, file }) {
  const styles = useStyles()
  if (file.status === 'ready') return null
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {file.status === 'loading' ? <LoadingIndicator /> : <UnavailableNotice kind={kind} file={file} />}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg, pointerEvents: 'box-none' },
  indicator: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
  notice: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.background,
  },
  message: { textAlign: 'center' },
}))
