import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { addCalendarDays } from '../../domain/calendarDate'
import { useDishNavigation } from '../../hooks/useDishNavigation'
import { AppText } from '../core/AppText'
import { DishSection } from '../dish/DishSection'
import { DishTileRow } from '../dish/DishTileRow'

/** An older date is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 364

export const RepeatSection = observer(function RepeatSection({ dishes }) {
  const { dateStore } = useStores()
  const { t, formatDate } = useTranslator()
  const { openDish } = useDishNavigation()
  const earliestDateWithoutYear = addCalendarDays(dateStore.today, -MAX_DAYS_WITHOUT_YEAR)

  function formatLastCooked({ cookedOn }) {
    return cookedOn < earliestDateWithoutYear
      ? t('calendar.lastCookedIn', { year: formatDate(cookedOn, 'year') })
      : t('calendar.lastCookedOn', { date: formatDate(cookedOn, 'monthDay') })
  }

  const renderCaption = dish => (
    <>
      <AppText variant='label' numberOfLines={2}>
        {dish.name}
      </AppText>
      <AppText variant='caption' color='textMuted'>
        {formatLastCooked(dish)}
      </AppText>
    </>
  )

  return (
    <DishSection title={t('calendar.repeatTitle')}>
      <DishTileRow
        dishes={dishes}
        tileWidth={140}
        tileHeight={96}
        renderCaption={renderCaption}
        getLabel={dish => `${dish.name}, ${formatLastCooked(dish)}`}
        onPress={openDish}
      />
    </DishSection>
  )
})
