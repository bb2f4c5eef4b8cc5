import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { Button } from '../core/Button'
import { ConfirmSheet } from '../core/ConfirmSheet'
import { RadioOption } from '../core/RadioOption'
import { Sheet } from '../core/Sheet'

export const RestoreModeSheet = observer(function RestoreModeSheet({ step, onRestore, onClose }) {
  const { backupStore, accountStore } = useStores()
  const { t, formatTimestamp } = useTranslator()
  const [mode, setMode] = useState('merge')
  const [isConfirming, setIsConfirming] = useState(false)
  const { isSignedIn } = accountStore
  const storedDishCount = backupStore.sizeQuery.value.dishCount
  const mustConfirm = mode === 'replace' && (isSignedIn || storedDishCount > 0)

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('backup.confirmTitle')}
        message={t(isSignedIn ? 'backup.confirmAccountMessage' : 'backup.confirmMessage')}
        confirmTitle={t('backup.confirmReplace')}
        onConfirm={() => onRestore(mode)}
        onClose={() => setIsConfirming(false)}
      />
    )
  }
  return (
    <Sheet
      title={t('backup.chooseTitle', { count: step.dishCount })}
      message={t('backup.chooseMessage', { date: formatTimestamp(step.exportedAt, 'long') })}
      onClose={onClose}
    >
      <RadioOption
        title={t('backup.merge')}
        description={t('backup.mergeDescription')}
        isSelected={mode === 'merge'}
        onPress={() => setMode('merge')}
      />
      <RadioOption
        title={t('backup.replace')}
        description={
          isSignedIn
            ? t('backup.replaceAccountDescription')
            : t('backup.replaceDescription', { count: storedDishCount })
        }
        isSelected={mode === 'replace'}
        onPress={() => setMode('replace')}
      />
      <Button
        title={t('backup.startRestore')}
        onPress={() => (mustConfirm ? setIsConfirming(true) : onRestore(mode))}
      />
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
})
