import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { Banner } from '../core/Banner'
import { Button } from '../core/Button'
import { RadioOption } from '../core/RadioOption'
import { Sheet } from '../core/Sheet'

/** Asks whether the device-only dishes join the account. Without `onClose`, the user has to answer. */
export const MergeSheet = observer(function MergeSheet({ onClose }) {
  const { accountStore, toastStore } = useStores()
  const { t } = useTranslator()
  const { deviceOnlyDishCount, hasOtherAccountDishes } = accountStore
  const [shouldMerge, setShouldMerge] = useState(!hasOtherAccountDishes)
  const [isSaving, setIsSaving] = useState(false)

  async function saveChoice() {
    setIsSaving(true)
    const hasSucceeded = await toastStore.reportFailure(accountStore.resolveMergeChoice({ shouldMerge }))
    setIsSaving(false)
    if (hasSucceeded) onClose?.()
  }

  return (
    <Sheet
      title={t('account.merge.title')}
      message={t('account.merge.message', { count: deviceOnlyDishCount })}
      onClose={onClose}
    >
      {hasOtherAccountDishes && <Banner icon='account-alert-outline' message={t('account.merge.otherAccount')} />}
      <RadioOption
        title={t('account.merge.accept')}
        description={t('account.merge.acceptDescription')}
        isSelected={shouldMerge}
        onPress={() => setShouldMerge(true)}
      />
      <RadioOption
        title={t('account.merge.decline')}
        description={t('account.merge.declineDescription')}
        isSelected={!shouldMerge}
        onPress={() => setShouldMerge(false)}
      />
      <Button title={t('account.continue')} isLoading={isSaving} onPress={saveChoice} />
      {onClose && <Button variant='plain' title={t('common.cancel')} onPress={onClose} />}
    </Sheet>
  )
})
