import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'

import { EmptyState } from '../components/core/EmptyState'
import { LoadFailedState, LoadingState } from '../components/core/LoadStates'
import { Screen } from '../components/core/Screen'
import { DishDetail } from '../components/detail/DishDetail'
import { useStores, useTranslator } from '../context/AppContext'

export const DishDetailScreen = observer(function DishDetailScreen({ navigation, route }) {
  const { dishId } = route.params
  const { dishStore } = useStores()
  const { t } = useTranslator()
  const query = useMemo(() => dishStore.createDishQuery(dishId), [dishStore, dishId])
  if (query.status === 'loading') return <LoadingState />
  if (query.status === 'ready' && query.value) return <DishDetail key={dishId} dish={query.value} />

  return (
    <Screen title={t('common.appName')} hasBackButton>
      {query.status === 'failed' ? (
        <LoadFailedState onRetry={query.reload} />
      ) : (
        <EmptyState
          icon='book-remove-outline'
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
          action={{ variant: 'secondary', title: t('common.close'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  )
})
