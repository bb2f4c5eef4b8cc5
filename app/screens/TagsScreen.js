import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ConfirmSheet } from '../components/core/ConfirmSheet'
import { EmptyState } from '../components/core/EmptyState'
import { LoadFailedState, LoadingState } from '../components/core/LoadStates'
import { Screen } from '../components/core/Screen'
import { RenameTagSheet } from '../components/tags/RenameTagSheet'
import { TagRow } from '../components/tags/TagRow'
import { useStores, useTranslator } from '../context/AppContext'
import { useDishNavigation } from '../hooks/useDishNavigation'
import { SPACING } from '../style/tokens'

const TagList = observer(function TagList({ onRename, onDelete }) {
  const { tagsQuery } = useStores().tagStore
  const { t } = useTranslator()
  const { openJournalWithTag } = useDishNavigation()
  const insets = useSafeAreaInsets()
  if (tagsQuery.status === 'loading') return <LoadingState />
  if (tagsQuery.status === 'failed') return <LoadFailedState onRetry={tagsQuery.reload} />
  if (tagsQuery.value.length === 0)
    return <EmptyState icon='tag-outline' title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />

  return (
    <FlashList
      data={tagsQuery.value}
      keyExtractor={tag => tag.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: tag }) => (
        <TagRow
          tag={tag}
          onOpen={() => openJournalWithTag(tag.id)}
          onRename={() => onRename(tag)}
          onDelete={() => onDelete(tag)}
        />
      )}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
    />
  )
})

export function TagsScreen() {
  const { tagStore, toastStore } = useStores()
  const { t } = useTranslator()
  const [tagToRename, setTagToRename] = useState(null)
  const [tagToDelete, setTagToDelete] = useState(null)

  function confirmDeletion() {
    setTagToDelete(null)
    return toastStore.reportFailure(tagStore.deleteTag(tagToDelete.id))
  }

  return (
    <Screen title={t('tags.title')} hasBackButton>
      <TagList onRename={setTagToRename} onDelete={setTagToDelete} />
      {tagToRename && <RenameTagSheet tag={tagToRename} onClose={() => setTagToRename(null)} />}
      {tagToDelete && (
        <ConfirmSheet
          title={t('tags.deleteTitle', { name: tagToDelete.name })}
          message={t('tags.deleteMessage', { count: tagToDelete.dishCount })}
          confirmTitle={t('tags.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setTagToDelete(null)}
        />
      )}
    </Screen>
  )
}
