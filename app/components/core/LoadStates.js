import { ActivityIndicator, StyleSheet } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { useTheme } from '../../hooks/useTheme'
import { SPACING } from '../../style/tokens'
import { EmptyState } from './EmptyState'

export function LoadingState() {
  const { colors } = useTheme()
  const { t } = useTranslator()
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.indicator} />
}

export function LoadFailedState({ onRetry }) {
  const { t } = useTranslator()
  return (
    <EmptyState
      icon='book-alert-outline'
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
      action={{ title: t('common.retry'), onPress: onRetry }}
    />
  )
}

const styles = StyleSheet.create({
  indicator: { flex: 1, padding: SPACING.xxl },
})
