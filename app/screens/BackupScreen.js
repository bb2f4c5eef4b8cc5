import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { ActionTile } from '../components/backup/ActionTile'
import { CreateBackupSheets } from '../components/backup/CreateBackupSheets'
import { RestoreSheets } from '../components/backup/RestoreSheets'
import { AppText } from '../components/core/AppText'
import { LoadFailedState, LoadingState } from '../components/core/LoadStates'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { StatisticsRow } from '../components/core/StatisticsRow'
import { useStores, useTranslator } from '../context/AppContext'
import { SPACING } from '../style/tokens'

const BackupOverview = observer(function BackupOverview() {
  const { sizeQuery, lastBackupAt, createFlow, restoreFlow } = useStores().backupStore
  const { t, formatNumber, formatBytes, formatTimestamp } = useTranslator()
  if (sizeQuery.status === 'loading') return <LoadingState />
  if (sizeQuery.status === 'failed') return <LoadFailedState onRetry={sizeQuery.reload} />

  const { dishCount, mediaCount, byteCount } = sizeQuery.value
  const isPicking = restoreFlow.step?.name === 'picking'
  return (
    <ScrollContent>
      <StatisticsRow
        statistics={[
          { value: formatNumber(dishCount), label: t('backup.dishesLabel', { count: dishCount }) },
          { value: formatNumber(mediaCount), label: t('backup.mediaLabel', { count: mediaCount }) },
          { value: formatBytes(byteCount), label: t('backup.sizeLabel') },
        ]}
      />
      <View style={styles.tiles}>
        <ActionTile
          icon='archive-arrow-up-outline'
          title={t('backup.create')}
          description={t('backup.createDescription')}
          isDisabled={isPicking}
          onPress={() => createFlow.createBackup()}
        />
        <ActionTile
          icon='backup-restore'
          title={t('backup.restore')}
          description={t(isPicking ? 'backup.picking' : 'backup.restoreDescription')}
          isBusy={isPicking}
          onPress={restoreFlow.pickBackup}
        />
      </View>
      <AppText variant='label' style={styles.note}>
        {lastBackupAt
          ? t('backup.lastCreated', { date: formatTimestamp(lastBackupAt, 'long') })
          : t('backup.neverCreated')}
      </AppText>
      <AppText variant='caption' color='textMuted' style={styles.note}>
        {t('backup.advice')}
      </AppText>
    </ScrollContent>
  )
})

export function BackupScreen() {
  const { t } = useTranslator()
  return (
    <Screen title={t('backup.title')} hasBackButton>
      <BackupOverview />
      <CreateBackupSheets />
      <RestoreSheets />
    </Screen>
  )
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg, marginTop: SPACING.sm },
  note: { textAlign: 'center' },
})
