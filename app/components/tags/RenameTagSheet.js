import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { MAX_TAG_NAME_LENGTH } from '../../domain/limits'
import { getTagKey, getTagNameError } from '../../domain/tag'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { TextField } from '../core/TextField'

export const RenameTagSheet = observer(function RenameTagSheet({ tag, onClose }) {
  const { tagStore, toastStore } = useStores()
  const { t } = useTranslator()
  const inputRef = useRef(null)
  const [name, setName] = useState(tag.name)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const nameError = getTagNameError(name)
  const sameNameTag = tagStore.tags.find(other => other.id !== tag.id && getTagKey(other.name) === getTagKey(name))

  async function submitName() {
    setHasSubmitted(true)
    if (nameError) return
    if (await toastStore.reportFailure(tagStore.renameTag(tag.id, name))) onClose()
  }

  return (
    <Sheet title={t('tags.renameTitle')} initialFocusRef={inputRef} onClose={onClose}>
      <TextField
        ref={inputRef}
        label={t('tags.name')}
        defaultValue={tag.name}
        error={hasSubmitted && nameError && t(`tags.errors.${nameError}`, { count: MAX_TAG_NAME_LENGTH })}
        returnKeyType='done'
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      {sameNameTag && (
        <AppText variant='caption' color='textMuted'>
          {t('tags.mergeNotice', { name: sameNameTag.name })}
        </AppText>
      )}
      <Button title={t(sameNameTag ? 'tags.merge' : 'common.save')} onPress={submitName} />
      <Button variant='plain' title={t('common.cancel')} onPress={onClose} />
    </Sheet>
  )
})
