import { useKeepAwake } from 'expo-keep-awake'

import { useTranslator } from '../../context/AppContext'
import { Button } from './Button'
import { ProgressBar } from './ProgressBar'
import { Sheet } from './Sheet'

/** Shows long work. Only its Cancel button ends it, and that is disabled while there is no `onCancel`. */
export function ProgressSheet({ title, message, fraction, onCancel }) {
  const { t } = useTranslator()
  // The phone's auto-lock would suspend the work.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return (
    <Sheet title={title} message={message}>
      <ProgressBar label={title} fraction={fraction} />
      <Button variant='plain' title={t('common.cancel')} isDisabled={!onCancel} onPress={onCancel} />
    </Sheet>
  )
}
