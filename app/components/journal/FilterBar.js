import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { Chip, ChipGroup } from '../core/Chip'
import { getMinRatingText, RatingFilterSheet } from './RatingFilterSheet'
import { TagFilterSheet } from './TagFilterSheet'

/** Opens the choices while the filter is off, and clears the filter while it has an `activeTitle`. */
function FilterChip({ title, activeTitle, activeIcon, onOpen, onClear }) {
  const { t } = useTranslator()
  if (!activeTitle) return <Chip title={title} trailingIcon='chevron-down' onPress={onOpen} />
  return (
    <Chip
      isSelected
      title={activeTitle}
      label={t('journal.removeFilter', { filter: activeTitle })}
      icon={activeIcon}
      trailingIcon='close'
      onPress={onClear}
    />
  )
}

export const FilterBar = observer(function FilterBar() {
  const { journalStore, tagStore } = useStores()
  const { t } = useTranslator()
  const [openSheetName, setOpenSheetName] = useState(null)
  const { filter } = journalStore
  const selectedTag = filter.tagId && tagStore.tags.find(tag => tag.id === filter.tagId)
  const closeSheet = () => setOpenSheetName(null)

  return (
    <ChipGroup style={styles.bar}>
      <FilterChip
        title={t('journal.anyRating')}
        activeTitle={filter.minRating > 0 && getMinRatingText(filter.minRating, t)}
        activeIcon='star'
        onOpen={() => setOpenSheetName('rating')}
        onClear={() => journalStore.setFilter({ minRating: 0 })}
      />
      <FilterChip
        title={t('journal.anyTag')}
        activeTitle={selectedTag && `#${selectedTag.name}`}
        onOpen={() => setOpenSheetName('tag')}
        onClear={() => journalStore.setFilter({ tagId: null })}
      />
      {openSheetName === 'rating' && (
        <RatingFilterSheet
          selectedValue={filter.minRating}
          onSelect={minRating => journalStore.setFilter({ minRating })}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'tag' && (
        <TagFilterSheet
          selectedValue={filter.tagId}
          onSelect={tagId => journalStore.setFilter({ tagId })}
          onClose={closeSheet}
        />
      )}
    </ChipGroup>
  )
})

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
})
