import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

export function BackButton(iconButtonProps) {
  const navigation = useNavigation()
  const { t } = useTranslator()
  return (
    <IconButton icon='arrow-left' label={t('common.back')} onPress={() => navigation.goBack()} {...iconButtonProps} />
  )
}

/** The bar under the status bar. Its children form a row. */
export function HeaderBar({ children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.headerRow}>{children}</View>
    </View>
  )
}

/** The bar above the home indicator that holds a screen's main action. */
export function FooterBar({ children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>{children}</View>
}

export function Screen({ title, hasBackButton, headerRight, children }) {
  const styles = useStyles()
  return (
    <View style={styles.screen}>
      <HeaderBar>
        {hasBackButton && <BackButton style={styles.backButton} />}
        <AppText role='heading' variant='title' numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </AppText>
        {headerRight}
      </HeaderBar>
      {children}
    </View>
  )
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.surface },
  headerRow: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  backButton: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
  title: { flex: 1 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
    backgroundColor: colors.background,
  },
}))
