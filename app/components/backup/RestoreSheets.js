import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { RestoreModeSheet } from './RestoreModeSheet'
import { RestoreSummarySheet } from './RestoreSummarySheet'
import { FailureSheet, RunningSheet } from './TaskSheets'

export const RestoreSheets = observer(function RestoreSheets() {
  const { step, restoreBackup, retryRestore, cancelTask, closeFlow } = useStores().backupStore.restoreFlow
  const { t } = useTranslator()
  if (step === null || step.name === 'picking') return null
  if (step.name === 'running') return <RunningSheet step={step} onCancel={cancelTask} />
  if (step.name === 'choosing') return <RestoreModeSheet step={step} onRestore={restoreBackup} onClose={closeFlow} />
  if (step.name === 'restored') {
    return (
      <RestoreSummarySheet summary={step.summary} onUndelete={() => restoreBackup('undelete')} onClose={closeFlow} />
    )
  }

  return (
    <FailureSheet
      title={t(step.name === 'refused' ? 'backup.unreadableTitle' : 'backup.restoreFailedTitle')}
      note={t('backup.journalUnchanged')}
      step={step}
      onRetry={retryRestore}
      onClose={closeFlow}
    />
  )
})
