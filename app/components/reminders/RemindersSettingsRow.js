import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { ListRow } from '../core/ListGroup'

function getStatusText({ remindersQuery, enabledCount, permission }, t) {
  if (remindersQuery.status !== 'ready') return null
  if (enabledCount > 0 && permission !== 'granted') return t('reminders.notificationsOff')
  return t('reminders.enabledCount', { count: enabledCount })
}

export const RemindersSettingsRow = observer(function RemindersSettingsRow() {
  const navigation = useNavigation()
  const { reminderStore } = useStores()
  const { t } = useTranslator()
  return (
    <ListRow
      icon='bell-outline'
      title={t('reminders.title')}
      value={getStatusText(reminderStore, t)}
      onPress={() => navigation.navigate(ROUTES.reminders)}
    />
  )
})
