import { useTranslator } from '../../context/AppContext'
import { Button } from './Button'
import { Sheet } from './Sheet'

/** Asks before a destructive action. */
export function ConfirmSheet({ title, message, confirmTitle, cancelTitle, onConfirm, onClose }) {
  const { t } = useTranslator()
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <Button variant='destructive' title={confirmTitle} onPress={onConfirm} />
      <Button variant='plain' title={cancelTitle ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}
