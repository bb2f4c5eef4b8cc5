import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { AppText } from '../core/AppText'

/** Says that removing the account's copy leaves the device-only dishes. It renders nothing if there are none. */
export const DeviceOnlyNote = observer(function DeviceOnlyNote() {
  const { deviceOnlyDishCount } = useStores().accountStore
  const { t } = useTranslator()
  if (deviceOnlyDishCount === 0) return null
  return (
    <AppText variant='caption' color='textMuted'>
      {t('account.deviceOnly.retained', { count: deviceOnlyDishCount })}
    </AppText>
  )
})
