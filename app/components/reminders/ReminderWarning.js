import { observer } from 'mobx-react-lite'

import { useServices, useStores, useTranslator } from '../../context/AppContext'
import { MAX_SLOT_COUNT } from '../../domain/reminder'
import { Banner } from '../core/Banner'

/** Says why a reminder would not appear, and offers the remedy. */
export const ReminderWarning = observer(function ReminderWarning({ style }) {
  const { reminderStore, toastStore } = useStores()
  const { linking } = useServices()
  const { t } = useTranslator()
  const { warning } = reminderStore
  if (!warning) return null

  const actions = {
    denied: { title: t('common.openSettings'), onPress: () => toastStore.reportFailure(linking.openSettings()) },
    undetermined: { title: t('reminders.allow'), onPress: () => reminderStore.requestPermission() },
    failed: { title: t('common.retry'), onPress: () => reminderStore.rescheduleNotifications() },
  }
  return (
    <Banner
      icon='bell-off-outline'
      message={t(`reminders.warnings.${warning}`, { count: MAX_SLOT_COUNT })}
      action={actions[warning]}
      style={style}
    />
  )
})
