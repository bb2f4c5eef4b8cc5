import { StyleSheet } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { EmptyState } from './EmptyState'
import { Spinner } from './Spinner'

export function LoadingState() {
  const { t } = useTranslator()
  return <Spinner label={t('common.loading')} style={styles.spinner} />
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
  spinner: { flex: 1, justifyContent: 'center', padding: SPACING.xxl },
})
