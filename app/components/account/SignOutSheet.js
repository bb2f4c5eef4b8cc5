import { useTranslator } from '../../context/AppContext'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { DeviceOnlyNote } from './DeviceOnlyNote'

export function SignOutSheet({ onConfirm, onClose }) {
  const { t } = useTranslator()
  return (
    <Sheet title={t('account.signOut.title')} message={t('account.signOut.message')} onClose={onClose}>
      <DeviceOnlyNote />
      <Button title={t('account.signOut.keepCopy')} onPress={() => onConfirm({ shouldKeepCopy: true })} />
      <Button
        variant='destructive'
        title={t('account.signOut.removeCopy')}
        onPress={() => onConfirm({ shouldKeepCopy: false })}
      />
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}
