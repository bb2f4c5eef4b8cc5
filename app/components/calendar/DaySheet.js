import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { View } from 'react-native'

import { useStores, useTranslator } from '../../context/AppContext'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { DishRow } from '../dish/DishRow'

/** Lists the dishes of `date`. `onOpenDish` receives a dish's id. */
export const DaySheet = observer(function DaySheet({ date, onOpenDish, onAddDish, onClose }) {
  const { calendarStore } = useStores()
  const { t, formatDate } = useTranslator()
  const query = useMemo(() => calendarStore.createDayQuery(date), [calendarStore, date])
  // The sheet opens once, at its final height.
  if (query.status === 'loading') return null
  const hasFailed = query.status === 'failed'

  return (
    <Sheet
      title={formatDate(date, 'long')}
      message={hasFailed ? t('common.loadFailedMessage') : null}
      onClose={onClose}
    >
      <View>
        {query.value?.dishes.map(dish => (
          <DishRow key={dish.id} dish={dish} onPress={onOpenDish} />
        ))}
      </View>
      {hasFailed && <Button title={t('common.retry')} onPress={query.reload} />}
      {query.hasMore && <Button variant='link' title={t('calendar.showMore')} onPress={query.loadMore} />}
      <Button variant='secondary' icon='plus' title={t('calendar.addToDay')} onPress={onAddDish} />
      <Button variant='plain' title={t('common.close')} onPress={onClose} />
    </Sheet>
  )
})
