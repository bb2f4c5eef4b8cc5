import { useTranslator } from '../../context/AppContext'
import { useDishNavigation } from '../../hooks/useDishNavigation'
import { DishRow } from '../dish/DishRow'
import { DishSection } from '../dish/DishSection'

export function AnniversarySection({ dishes }) {
  const { t } = useTranslator()
  const { openDish } = useDishNavigation()
  return (
    <DishSection title={t('calendar.anniversaryTitle')}>
      {dishes.map(dish => (
        <DishRow key={dish.id} dish={dish} dateFormat='medium' onPress={openDish} />
      ))}
    </DishSection>
  )
}
