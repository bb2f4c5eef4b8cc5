import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { addCalendarDays, toCalendarDate } from '../../domain/calendarDate'
import { createStylesHook } from '../../hooks/useTheme'
import { getAccountErrorMessageKey } from '../../store/account/errorMessages'
import { RADIUS, SPACING } from '../../style/tokens'
import { ProgressBar } from '../core/ProgressBar'
import { AccountCard, CardText } from './AccountCard'
import { formatSyncProgress, getSyncIndicator } from './syncIndicator'

function formatLastSync(lastSyncAt, today, { t, formatTimestamp }) {
  const syncedOn = toCalendarDate(lastSyncAt)
  const time = formatTimestamp(lastSyncAt, 'time')
  if (syncedOn === today) return t('sync.lastSync.today', { time })
  if (syncedOn === addCalendarDays(today, -1)) return t('sync.lastSync.yesterday', { time })
  return t('sync.lastSync.date', { date: formatTimestamp(lastSyncAt, 'medium'), time })
}

/** Returns the key of the message that says why sync is not finishing, or `null` if nothing prevents it. */
function getCauseMessageKey({ status, isOffline, lastError }) {
  if (isOffline) return 'sync.offlineCause'
  if (lastError) return getAccountErrorMessageKey(lastError)
  return status === 'error' ? 'sync.failedRecordsCause' : null
}

function SyncProgress({ progress }) {
  const styles = useStyles()
  const translator = useTranslator()
  const { completedCount, totalCount } = progress
  const label = formatSyncProgress(progress, translator)
  return (
    <View style={styles.progress}>
      <CardText variant='label' color='text'>
        {label}
      </CardText>
      {totalCount > 0 && <ProgressBar label={label} fraction={completedCount / totalCount} />}
      <CardText variant='caption'>{translator.t('sync.progress.hint')}</CardText>
    </View>
  )
}

export const SyncStatusCard = observer(function SyncStatusCard() {
  const { accountStore, dateStore, syncStore, toastStore } = useStores()
  const translator = useTranslator()
  const { t } = translator
  const { status, icon } = getSyncIndicator(syncStore)
  const hasError = status === 'error'
  const causeMessageKey = getCauseMessageKey(syncStore)

  async function runSync() {
    const hasSucceeded = await syncStore.syncNow()
    if (syncStore.isEnabled) toastStore.showToast(hasSucceeded ? 'sync.succeeded' : 'sync.failed')
  }

  return (
    <AccountCard
      icon={icon}
      iconColor={hasError ? 'error' : 'accent'}
      title={accountStore.email}
      action={{ title: t('sync.syncNow'), isLoading: syncStore.isSyncing, onPress: runSync }}
    >
      <CardText color={hasError ? 'error' : 'textMuted'}>
        {t(`sync.summary.${status}`, { count: syncStore.pendingCount })}
      </CardText>
      {causeMessageKey && <CardText variant='label'>{t(causeMessageKey)}</CardText>}
      {syncStore.lastSyncAt !== null && (
        <CardText variant='caption'>{formatLastSync(syncStore.lastSyncAt, dateStore.today, translator)}</CardText>
      )}
      {syncStore.progress && <SyncProgress progress={syncStore.progress} />}
    </AccountCard>
  )
})

const useStyles = createStylesHook(colors => ({
  progress: {
    gap: SPACING.sm,
    marginTop: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.background,
  },
}))
