import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { parseCalendarDate } from '../../domain/calendarDate'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Icon } from '../core/Icon'
import { Touchable } from '../core/Touchable'
import { Thumbnail } from '../dish/Thumbnail'

/** The space between tiles is padding inside each cell, so that it counts toward the touch target. */
export const CELL_PADDING = 2
const TILE_RADIUS = 8
const MAX_DOT_COUNT = 3

/** Dots leave more of the photo visible than a second number would. */
function DishCountDots({ dishCount, isOverPhoto }) {
  const styles = useStyles()
  return (
    <View style={[styles.dots, styles.bottomRight, isOverPhoto && styles.scrim]}>
      {Array.from({ length: Math.min(dishCount, MAX_DOT_COUNT) }, (_, index) => (
        <View key={index} style={[styles.dot, isOverPhoto && styles.dotOverPhoto]} />
      ))}
    </View>
  )
}

function getContentLabel(day, t) {
  if (!day) return t('calendar.addToDay')
  return day.dishCount === 1 ? day.coverDish.name : t('dish.count', { count: day.dishCount })
}

/** `day` is an item of `CalendarMonth.days`, or `undefined` for a date without dishes. */
export function DayCell({ date, day, isToday, onPress }) {
  const styles = useStyles()
  const { t, formatDate } = useTranslator()
  const cover = day?.coverDish.cover
  const numberColor = day || isToday ? 'primary' : 'textMuted'
  return (
    <Touchable label={`${formatDate(date, 'full')}, ${getContentLabel(day, t)}`} onPress={onPress} style={styles.cell}>
      <View style={[styles.tile, day && styles.filledTile]}>
        {cover && <Thumbnail media={cover} iconSize={18} style={[StyleSheet.absoluteFill, styles.thumbnail]} />}
        {day?.dishCount === 1 && !cover && <Icon name='rice' size={20} color='accent' style={styles.bottomRight} />}
        {day?.dishCount > 1 && <DishCountDots dishCount={day.dishCount} isOverPhoto={Boolean(cover)} />}
        <View style={[styles.number, cover && styles.scrim]}>
          <AppText variant='small' color={cover ? 'onScrim' : numberColor} isBold={isToday} maxFontSizeMultiplier={1.2}>
            {parseCalendarDate(date).getDate()}
          </AppText>
        </View>
        {isToday && <View style={[StyleSheet.absoluteFill, styles.todayOutline]} />}
      </View>
    </Touchable>
  )
}

const useStyles = createStylesHook(colors => ({
  cell: { padding: CELL_PADDING },
  tile: { aspectRatio: 1, borderRadius: TILE_RADIUS, backgroundColor: colors.surface },
  filledTile: { backgroundColor: colors.primaryContainer },
  thumbnail: { borderRadius: TILE_RADIUS },
  todayOutline: { borderWidth: 2, borderRadius: TILE_RADIUS, borderColor: colors.primary },
  number: { position: 'absolute', top: 3, left: 3, paddingHorizontal: 3, borderRadius: RADIUS.button },
  bottomRight: { position: 'absolute', bottom: 3, right: 3 },
  scrim: { backgroundColor: colors.scrim },
  dots: { flexDirection: 'row', gap: 2, padding: 3, borderRadius: RADIUS.pill },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  dotOverPhoto: { backgroundColor: colors.onScrim },
}))
