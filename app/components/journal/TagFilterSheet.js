import { observer } from 'mobx-react-lite'
import { useState } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { filterTags } from '../../domain/tag'
import { AppText } from '../core/AppText'
import { ChoiceSheet } from '../core/ChoiceSheet'
import { Icon } from '../core/Icon'
import { TextBox } from '../core/TextField'

const MIN_SEARCHABLE_TAG_COUNT = 13
const MAX_LISTED_TAG_COUNT = 50

export const TagFilterSheet = observer(function TagFilterSheet(choiceProps) {
  const { tagStore } = useStores()
  const { t } = useTranslator()
  const [searchText, setSearchText] = useState('')

  const matchingTags = filterTags(tagStore.tags, searchText)
  const tagOptions = matchingTags.slice(0, MAX_LISTED_TAG_COUNT).map(tag => ({
    value: tag.id,
    title: `#${tag.name}`,
    trailing: (
      <AppText variant='caption' color='textMuted'>
        {t('dish.count', { count: tag.dishCount })}
      </AppText>
    ),
  }))

  return (
    <ChoiceSheet
      title={t('journal.filterByTag')}
      options={[{ value: null, title: t('journal.anyTag') }, ...tagOptions]}
      {...choiceProps}
    >
      {tagStore.tagsQuery.value?.length === 0 && <AppText color='textMuted'>{t('tags.emptyMessage')}</AppText>}
      {tagStore.tags.length >= MIN_SEARCHABLE_TAG_COUNT && (
        <TextBox
          label={t('journal.findTag')}
          placeholder={t('journal.findTag')}
          leading={<Icon name='magnify' />}
          autoCapitalize='none'
          onChangeText={setSearchText}
        />
      )}
      {searchText !== '' && matchingTags.length === 0 && (
        <AppText color='textMuted'>{t('journal.noMatchingTag')}</AppText>
      )}
      {matchingTags.length > MAX_LISTED_TAG_COUNT && (
        <AppText variant='caption' color='textMuted'>
          {t('journal.moreTags', { count: MAX_LISTED_TAG_COUNT })}
        </AppText>
      )}
    </ChoiceSheet>
  )
})
