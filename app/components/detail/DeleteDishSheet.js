import { useNavigation } from '@react-navigation/native'

import { useStores, useTranslator } from '../../context/AppContext'
import { ConfirmSheet } from '../core/ConfirmSheet'

export function DeleteDishSheet({ dish, onClose }) {
  const navigation = useNavigation()
  const { dishStore, toastStore } = useStores()
  const { t, formatDate } = useTranslator()

  async function deleteDish() {
    // Leaving first keeps the screen from showing its state for a dish that was deleted elsewhere.
    navigation.goBack()
    if (await toastStore.reportFailure(dishStore.deleteDish(dish.id))) toastStore.showToast('detail.deleted')
  }

  return (
    <ConfirmSheet
      title={t('detail.deleteTitle')}
      message={t('detail.deleteMessage', { name: dish.name, date: formatDate(dish.cookedOn, 'long') })}
      confirmTitle={t('detail.confirmDelete')}
      onConfirm={deleteDish}
      onClose={onClose}
    />
  )
}
