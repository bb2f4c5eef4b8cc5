import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { useDishNavigation } from '../../hooks/useDishNavigation'
import { AppText } from '../core/AppText'
import { Banner } from '../core/Banner'
import { DishSection } from '../dish/DishSection'
import { DishTileRow } from '../dish/DishTileRow'
import { Stars } from '../dish/Stars'

const TILE_SIZE = 110

/** The other entries that have the name of entry `dishId`. It renders nothing for a dish that was cooked once. */
export const DishHistory = observer(function DishHistory({ dishId }) {
  const { dishStore } = useStores()
  const { t, formatDate } = useTranslator()
  const { openDish } = useDishNavigation()
  const query = useMemo(() => dishStore.createHistoryQuery(dishId), [dishStore, dishId])
  if (query.status === 'failed') {
    const action = { title: t('common.retry'), onPress: query.reload }
    return <Banner icon='history' message={t('detail.historyFailed')} action={action} />
  }
  if (!query.value?.totalCount) return null

  const renderCaption = entry => (
    <>
      <AppText variant='caption' color='textMuted'>
        {formatDate(entry.cookedOn, 'medium')}
      </AppText>
      <Stars rating={entry.rating} />
    </>
  )

  return (
    <DishSection title={t('detail.entryCount', { count: query.value.totalCount + 1 })}>
      <DishTileRow
        dishes={query.value.dishes}
        tileWidth={TILE_SIZE}
        tileHeight={TILE_SIZE}
        renderCaption={renderCaption}
        getLabel={entry => `${formatDate(entry.cookedOn, 'medium')}, ${t('dish.rating', { count: entry.rating })}`}
        onPress={openDish}
        onEndReached={query.loadMore}
      />
    </DishSection>
  )
})
