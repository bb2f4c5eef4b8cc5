import { observer } from 'mobx-react-lite'

import { useTranslator } from '../../context/AppContext'
import { Button } from '../core/Button'
import { LoadingState } from '../core/LoadStates'
import { ProgressSheet } from '../core/ProgressSheet'
import { Sheet } from '../core/Sheet'

function DownloadSheet({ completedCount, totalCount, onCancel }) {
  const { t, formatNumber } = useTranslator()
  return (
    <ProgressSheet
      title={t('account.download.title')}
      message={t('account.download.message', { count: completedCount, total: formatNumber(totalCount) })}
      fraction={completedCount / totalCount}
      onCancel={onCancel}
    />
  )
}

/** Shows the state of `flow`, a `SignOutFlow`. */
export const SignOutFlowSheet = observer(function SignOutFlowSheet({ flow }) {
  const { t } = useTranslator()
  if (!flow.state) return null
  const { operation, cancelOperation } = flow
  const { status, progress, count, errorMessageKey } = flow.state

  if (status === 'running') {
    if (progress && flow.isCancellable) return <DownloadSheet {...progress} onCancel={cancelOperation} />
    return (
      <Sheet key={status} title={t(`account.${operation}.running`)}>
        <LoadingState />
        <Button variant='plain' title={t('common.cancel')} isDisabled={!flow.isCancellable} onPress={cancelOperation} />
      </Sheet>
    )
  }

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
