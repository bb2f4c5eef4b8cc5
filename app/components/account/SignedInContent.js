import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { SignOutFlow } from '../../store/account/SignOutFlow'
import { Banner } from '../core/Banner'
import { ListGroup, ListRow } from '../core/ListGroup'
import { ScrollContent } from '../core/ScrollContent'
import { DeleteAccountSheet } from './DeleteAccountSheet'
import { MergeSheet } from './MergeSheet'
import { SignOutFlowSheet } from './SignOutFlowSheet'
import { SignOutSheet } from './SignOutSheet'
import { SyncStatusCard } from './SyncStatusCard'

export const SignedInContent = observer(function SignedInContent() {
  const stores = useStores()
  const { t } = useTranslator()
  const [flow] = useState(() => new SignOutFlow(stores))
  const [openSheetName, setOpenSheetName] = useState(null)
  const { deviceOnlyDishCount, isMergeChoicePending } = stores.accountStore
  const closeSheet = () => setOpenSheetName(null)

  useEffect(() => () => flow.cancelOperation(), [flow])

  function startOperation(operation, options) {
    closeSheet()
    flow.startOperation(operation, options)
  }

  return (
    <>
      <ScrollContent>
        <SyncStatusCard />
        {deviceOnlyDishCount > 0 && !isMergeChoicePending && (
          <Banner
            icon='cellphone'
            message={t('account.deviceOnly.message', { count: deviceOnlyDishCount })}
            action={{ title: t('account.deviceOnly.action'), onPress: () => setOpenSheetName('merge') }}
          />
        )}
        <ListGroup>
          <ListRow icon='logout' title={t('account.signOut.action')} onPress={() => setOpenSheetName('signOut')} />
          <ListRow
            isDestructive
            icon='delete-forever-outline'
            title={t('account.deleteAccount.action')}
            onPress={() => setOpenSheetName('deleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
      {openSheetName === 'merge' && <MergeSheet onClose={closeSheet} />}
      {openSheetName === 'signOut' && (
        <SignOutSheet onConfirm={options => startOperation('signOut', options)} onClose={closeSheet} />
      )}
      {openSheetName === 'deleteAccount' && (
        <DeleteAccountSheet onConfirm={options => startOperation('deleteAccount', options)} onClose={closeSheet} />
      )}
      <SignOutFlowSheet flow={flow} />
    </>
  )
})
