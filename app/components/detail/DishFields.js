import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { useDishNavigation } from '../../hooks/useDishNavigation'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { Chip, ChipGroup } from '../core/Chip'
import { NotesText } from '../dish/NotesText'
import { Stars } from '../dish/Stars'
import { SyncNotice } from '../dish/SyncNotice'
import { LinkRow } from './LinkRow'

/** A longer name is set one size smaller. */
const MAX_DISPLAY_NAME_LENGTH = 40

export function DishFields({ dish, onAddNotes }) {
  const { t, formatDate } = useTranslator()
  const { openJournalWithTag } = useDishNavigation()
  return (
    <>
      <View style={styles.heading}>
        <AppText role='heading' variant={dish.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'} selectable>
          {dish.name}
        </AppText>
        <View style={styles.dateLine}>
          <AppText color='textMuted'>{formatDate(dish.cookedOn, 'full')}</AppText>
          <Stars rating={dish.rating} size={20} />
        </View>
        <SyncNotice syncState={dish.syncState} />
      </View>
      {dish.tags.length > 0 && (
        <ChipGroup style={styles.tags}>
          {dish.tags.map(tag => (
            <Chip key={tag.id} title={`#${tag.name}`} onPress={() => openJournalWithTag(tag.id)} />
          ))}
        </ChipGroup>
      )}
      {dish.notes.trim() === '' ? (
        <Button variant='secondary' icon='note-edit-outline' title={t('detail.addNotes')} onPress={onAddNotes} />
      ) : (
        <NotesText notes={dish.notes} />
      )}
      {dish.links.map(link => (
        <LinkRow key={link.id} url={link.url} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  dateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  tags: { marginVertical: -SPACING.xs },
})
