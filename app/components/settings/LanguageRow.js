import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { ChoiceSheet } from '../core/ChoiceSheet'
import { ListRow } from '../core/ListGroup'

// Each language has its own name, so that someone who cannot read the current language can find theirs.
const LANGUAGE_OPTIONS = [
  { value: 'ja', title: '日本語' },
  { value: 'en', title: 'English' },
]

export const LanguageRow = observer(function LanguageRow() {
  const { settingsStore, toastStore } = useStores()
  const { t } = useTranslator()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const options = [...LANGUAGE_OPTIONS, { value: 'system', title: t('settings.followSystem') }]
  const selectedOption = options.find(option => option.value === settingsStore.languageSetting)

  return (
    <>
      <ListRow
        icon='translate'
        title={t('settings.language')}
        value={selectedOption.title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('settings.language')}
          options={options}
          selectedValue={selectedOption.value}
          onSelect={value => toastStore.reportFailure(settingsStore.setLanguageSetting(value))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
})
