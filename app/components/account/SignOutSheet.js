import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { DeviceOnlyNote } from './DeviceOnlyNote'

export const SignOutSheet = observer(function SignOutSheet({ onConfirm, onClose }) {
  const { pendingCount } = useStores().syncStore
  const { t } = useTranslator()
  return (
    <Sheet title={t('account.signOut.title')} message={t('account.signOut.message')} onClose={onClose}>
      {pendingCount > 0 && (
        <Banner icon='cloud-upload-outline' message={t('account.signOut.pendingNote', { count: pendingCount })} />
      )}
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
})
