import { useRef, useState } from 'react'

import { useTranslator } from '../../context/AppContext'
import { DELETION_KEYWORD, isDeletionKeyword } from '../../domain/accountDeletion'
import { Button } from '../core/Button'
import { RadioOption } from '../core/RadioOption'
import { Sheet } from '../core/Sheet'
import { TextField } from '../core/TextField'
import { DeviceOnlyNote } from './DeviceOnlyNote'

function KeywordSheet({ message, onConfirm, onClose }) {
  const { t } = useTranslator()
  const inputRef = useRef(null)
  const [keywordText, setKeywordText] = useState('')
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const isConfirmed = isDeletionKeyword(keywordText)

  function submitKeyword() {
    setHasSubmitted(true)
    if (isConfirmed) onConfirm()
  }

  return (
    <Sheet
      title={t('account.deleteAccount.keywordTitle')}
      message={message}
      initialFocusRef={inputRef}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        label={t('account.deleteAccount.keywordLabel', { keyword: DELETION_KEYWORD })}
        error={hasSubmitted && !isConfirmed && t('account.deleteAccount.keywordError', { keyword: DELETION_KEYWORD })}
        keyboardType='ascii-capable'
        autoCapitalize='characters'
        autoComplete='off'
        autoCorrect={false}
        returnKeyType='done'
        onChangeText={setKeywordText}
      />
      <Button variant='destructive' title={t('account.deleteAccount.confirm')} onPress={submitKeyword} />
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}

/** Asks about the local copy, then for the keyword. One sheet with both would not fit above a small phone's keyboard. */
export function DeleteAccountSheet({ onConfirm, onClose }) {
  const { t } = useTranslator()
  const [shouldKeepCopy, setShouldKeepCopy] = useState(true)
  const [hasChosen, setHasChosen] = useState(false)

  return hasChosen ? (
    <KeywordSheet
      message={t(shouldKeepCopy ? 'account.deleteAccount.keepCopySummary' : 'account.deleteAccount.removeCopySummary')}
      onConfirm={() => onConfirm({ shouldKeepCopy })}
      onClose={onClose}
    />
  ) : (
    <Sheet title={t('account.deleteAccount.title')} message={t('account.deleteAccount.message')} onClose={onClose}>
      <RadioOption
        title={t('account.deleteAccount.keepCopy')}
        isSelected={shouldKeepCopy}
        onPress={() => setShouldKeepCopy(true)}
      />
      <RadioOption
        title={t('account.deleteAccount.removeCopy')}
        isSelected={!shouldKeepCopy}
        onPress={() => setShouldKeepCopy(false)}
      />
      <DeviceOnlyNote />
      <Button variant='destructive' title={t('account.continue')} onPress={() => setHasChosen(true)} />
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
}
