import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { FailureSheet, RunningSheet } from './TaskSheets'

function DownloadsFailedSheet({ step, flow }) {
  const { t } = useTranslator()
  return (
    <Sheet
      title={t('backup.downloadsFailedTitle')}
      message={t('backup.downloadsFailedMessage', { count: step.failedCount })}
      onClose={flow.closeFlow}
    >
      <Button title={t('common.retry')} onPress={() => flow.createBackup()} />
      <Button
        variant='secondary'
        title={t('backup.continueAnyway')}
        onPress={() => flow.createBackup({ shouldSkipDownloads: true })}
      />
      <Button variant='plain' title={t('common.cancel')} onPress={flow.closeFlow} />
    </Sheet>
  )
}

function ReadySheet({ step, flow }) {
  const { t, formatBytes } = useTranslator()
  const { dishCount, size, missingFileCount, hasSyncFailed, pendingAction, completedActions, cause } = step
  const isExported = completedActions.length > 0
  // Closing discards the archive, so until it is exported a stray touch outside the sheet does not close it.
  const isDismissible = isExported && !pendingAction
  return (
    <Sheet
      title={t('backup.readyTitle')}
      message={t('backup.readyMessage', { count: dishCount, size: formatBytes(size) })}
      onClose={isDismissible ? flow.closeFlow : undefined}
    >
      {hasSyncFailed && <Banner icon='cloud-off-outline' message={t('backup.notSynced')} />}
      {missingFileCount > 0 && (
        <Banner icon='image-off-outline' message={t('backup.filesLeftOut', { count: missingFileCount })} />
      )}
      {cause && <Banner icon='alert-circle-outline' message={t(`backup.causes.${cause}`)} />}
      {!cause && completedActions.includes('save') && (
        <Banner icon='check-circle-outline' message={t('backup.saved')} />
      )}
      <Button
        icon='export-variant'
        title={t('backup.share')}
        isLoading={pendingAction === 'share'}
        onPress={flow.shareArchive}
      />
      <Button
        variant='secondary'
        icon='folder-outline'
        title={t('backup.saveToDirectory')}
        isLoading={pendingAction === 'save'}
        onPress={flow.saveArchive}
      />
      <Button
        variant='plain'
        title={t(isExported ? 'common.done' : 'backup.discard')}
        isDisabled={Boolean(pendingAction)}
        onPress={flow.closeFlow}
      />
    </Sheet>
  )
}

export const CreateBackupSheets = observer(function CreateBackupSheets() {
  const flow = useStores().backupStore.createFlow
  const { t } = useTranslator()
  const { step } = flow
  if (step === null) return null
  if (step.name === 'running') return <RunningSheet step={step} onCancel={flow.cancelTask} />
  if (step.name === 'downloadsFailed') return <DownloadsFailedSheet step={step} flow={flow} />
  if (step.name === 'ready') return <ReadySheet step={step} flow={flow} />

  return (
    <FailureSheet
      title={t('backup.createFailedTitle')}
      step={step}
      onRetry={step.name === 'failed' ? () => flow.createBackup() : undefined}
      onClose={flow.closeFlow}
    />
  )
})
