import { useStores } from '../../context/AppContext'
import { formatLinkUrl } from '../../domain/link'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'

export function LinkRow({ url }) {
  const styles = useStyles()
  const { services, toastStore } = useStores()
  const displayUrl = formatLinkUrl(url)
  const openLink = () => services.linking.openUrl(url).catch(() => toastStore.showToast('detail.linkFailed'))
  return (
    <Touchable role='link' label={displayUrl} onPress={openLink} style={styles.row}>
      <Icon name='link-variant' size={20} />
      <AppText color='primary' numberOfLines={1} style={styles.url}>
        {displayUrl}
      </AppText>
      <Icon name='open-in-new' size={18} />
    </Touchable>
  )
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  url: { flex: 1 },
}))
