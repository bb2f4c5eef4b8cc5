import { memo } from 'react'
import { View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Touchable } from '../core/Touchable'
import { Stars } from './Stars'
import { getSyncNoticeText, SyncNotice } from './SyncNotice'
import { Thumbnail } from './Thumbnail'

const MAX_SHOWN_TAG_COUNT = 3
// Wider than the space inside a tag name.
const TAG_SEPARATOR = '\u00a0 '

/**
 * A `DishSummary` in a list. `onPress` receives the dish's id. The children follow the tags, and a screen reader speaks
 * `childrenText` for them.
 */
export const DishRow = memo(function DishRow({
  dish,
  dateFormat = 'weekdayMonthDay',
  childrenText,
  onPress,
  children,
}) {
  const styles = useStyles()
  const { t, formatDate } = useTranslator()
  const dateText = formatDate(dish.cookedOn, dateFormat)
  const tagText = dish.tags
    .slice(0, MAX_SHOWN_TAG_COUNT)
    .map(tag => `#${tag.name}`)
    .join(TAG_SEPARATOR)
  const labelParts = [
    dish.name,
    dateText,
    tagText,
    childrenText,
    getSyncNoticeText(dish.syncState, t),
    t('dish.rating', { count: dish.rating }),
  ]

  return (
    <Touchable
      testID='dish-row'
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(dish.id)}
      style={styles.row}
    >
      <Thumbnail media={dish.cover} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant='heading' numberOfLines={2}>
          {dish.name}
        </AppText>
        <View style={styles.dateLine}>
          <AppText variant='caption' color='textMuted'>
            {dateText}
          </AppText>
          <Stars rating={dish.rating} />
        </View>
        {tagText !== '' && (
          <AppText variant='caption' color='textMuted' numberOfLines={1}>
            {tagText}
          </AppText>
        )}
        {children}
        <SyncNotice syncState={dish.syncState} />
      </View>
    </Touchable>
  )
})

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 80, height: 80 },
  text: { flex: 1, gap: 2 },
  dateLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}))
