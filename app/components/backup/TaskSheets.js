import { useTranslator } from '../../context/AppContext'
import { Button } from '../core/Button'
import { ProgressSheet } from '../core/ProgressSheet'
import { Sheet } from '../core/Sheet'

/** Shows the `running` step of a `BackupFlow`. */
export function RunningSheet({ step, onCancel }) {
  const { t } = useTranslator()
  return (
    <ProgressSheet
      title={t(`backup.phases.${step.phase}`)}
      message={t('backup.keepOpen')}
      fraction={step.fraction}
      onCancel={step.phase === 'committing' ? undefined : onCancel}
    />
  )
}

/** Shows the `failed` or `refused` step of a `BackupFlow`. */
export function FailureSheet({ title, note, step, onRetry, onClose }) {
  const { t, formatBytes } = useTranslator()
  const { cause, location, missingBytes = 0 } = step
  const message = t(`backup.causes.${cause}`, { location, size: formatBytes(missingBytes) })
  return (
    <Sheet title={title} message={note ? `${message}\n${note}` : message} onClose={onClose}>
      {onRetry && (
        <Button title={t(step.name === 'refused' ? 'backup.pickAnother' : 'common.retry')} onPress={() => onRetry()} />
      )}
      <Button variant='plain' title={t('common.close')} onPress={onClose} />
    </Sheet>
  )
}
