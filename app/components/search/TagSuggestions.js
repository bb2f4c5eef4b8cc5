import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { useTabBarLayout } from '../../hooks/useTabBarLayout'
import { SPACING } from '../../style/tokens'
import { Chip, ChipGroup } from '../core/Chip'
import { EmptyState } from '../core/EmptyState'
import { Field } from '../core/Field'

function TagChips({ tags }) {
  const { searchStore } = useStores()
  return tags.map(tag => <Chip key={tag.id} title={`#${tag.name}`} onPress={() => searchStore.selectTag(tag)} />)
}

/** Fills the screen until there is something to search for. */
export const MostUsedTags = observer(function MostUsedTags() {
  const { searchStore, tagStore } = useStores()
  const { t } = useTranslator()
  const { clearance } = useTabBarLayout()
  if (tagStore.tagsQuery.status === 'loading') return null
  if (searchStore.mostUsedTags.length === 0)
    return <EmptyState icon='magnify' title={t('search.introTitle')} message={t('search.introMessage')} />

  return (
    <ScrollView
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.mostUsedTags, { paddingBottom: clearance }]}
    >
      <Field label={t('search.mostUsedTags')}>
        <ChipGroup>
          <TagChips tags={searchStore.mostUsedTags} />
        </ChipGroup>
      </Field>
    </ScrollView>
  )
})

/** One row of the tags that complete a partly typed "#tag". */
export const TagCompletions = observer(function TagCompletions() {
  const { tagCompletions } = useStores().searchStore
  if (tagCompletions.length === 0) return null

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.completionBar}
      contentContainerStyle={styles.completions}
    >
      <TagChips tags={tagCompletions} />
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  mostUsedTags: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  completionBar: { flexGrow: 0, flexShrink: 0 },
  completions: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})
