import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { Button } from '../core/Button'
import { LoadingState } from '../core/LoadStates'
import { ProgressBar } from '../core/ProgressBar'
import { ProgressSheet } from '../core/ProgressSheet'
import { Sheet } from '../core/Sheet'
import { formatSyncProgress } from './syncIndicator'

const RunningSheet = observer(function RunningSheet({ flow }) {
  const syncProgress = useStores().syncStore.progress
  const translator = useTranslator()
  const { t, formatNumber } = translator
  const { operation, isCancellable, cancelOperation } = flow
  const downloadProgress = flow.state?.progress
  const title = t(`account.${operation}.running`)

  if (downloadProgress && isCancellable) {
    const { completedCount, totalCount } = downloadProgress
    return (
      <ProgressSheet
        title={t('account.download.title')}
        message={t('account.download.message', { count: completedCount, total: formatNumber(totalCount) })}
        fraction={completedCount / totalCount}
        onCancel={cancelOperation}
      />
    )
  }
  return (
    <Sheet title={title} message={syncProgress && formatSyncProgress(syncProgress, translator)}>
      {syncProgress?.totalCount > 0 ? (
        <ProgressBar label={title} fraction={syncProgress.completedCount / syncProgress.totalCount} />
      ) : (
        <LoadingState />
      )}
      <Button variant='plain' title={t('common.cancel')} isDisabled={!isCancellable} onPress={cancelOperation} />
    </Sheet>
  )
})

/** Shows the state of `flow`, a `SignOutFlow`. */
export const SignOutFlowSheet = observer(function SignOutFlowSheet({ flow }) {
  const { t } = useTranslator()
  if (!flow.state) return null
  const { operation, cancelOperation } = flow
  const { status, count, errorMessageKey } = flow.state

  if (status === 'running') return <RunningSheet flow={flow} />

  const hasFailed = status === 'failed'
  return (
    <Sheet
      key={status}
      title={hasFailed ? t(`account.${operation}.failed`) : t(`account.${status}.title`, { count })}
      message={t(hasFailed ? errorMessageKey : `account.${operation}.${status}`)}
      onClose={cancelOperation}
    >
      <Button title={t('common.retry')} onPress={flow.retryOperation} />
      {!hasFailed && (
        <Button variant='destructive' title={t(`account.${operation}.force`)} onPress={flow.forceOperation} />
      )}
      <Button variant='plain' title={t('common.cancel')} onPress={cancelOperation} />
    </Sheet>
  )
})
