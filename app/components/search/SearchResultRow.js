import { isSameYear } from 'date-fns/isSameYear'
import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/AppContext'
import { parseCalendarDate } from '../../domain/calendarDate'
import { createStylesHook } from '../../hooks/useTheme'
import { containsJapanese } from '../../style/typography'
import { AppText } from '../core/AppText'
import { DishRow } from '../dish/DishRow'

const MATCH_ALPHA_HEX = '4d'

/** A `DishRow` with the matching line of the notes. Results have no month headings, so other years' dates show theirs. */
export const SearchResultRow = observer(function SearchResultRow({ dish, onPress }) {
  const styles = useStyles()
  const { today } = useStores().dateStore
  const isThisYear = isSameYear(parseCalendarDate(dish.cookedOn), parseCalendarDate(today))
  const excerptText = dish.excerpt.map(segment => segment.text).join('')
  const textProps = { variant: 'caption', isJapanese: containsJapanese(excerptText) }

  return (
    <DishRow
      dish={dish}
      dateFormat={isThisYear ? 'weekdayMonthDay' : 'medium'}
      childrenText={excerptText}
      onPress={onPress}
    >
      {excerptText !== '' && (
        <AppText numberOfLines={2} {...textProps}>
          {dish.excerpt.map(({ text, isMatch }, index) =>
            isMatch ? (
              <AppText key={index} testID='search-match' isBold style={styles.match} {...textProps}>
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      )}
    </DishRow>
  )
})

const useStyles = createStylesHook(colors => ({
  match: { backgroundColor: colors.accent + MATCH_ALPHA_HEX },
}))
