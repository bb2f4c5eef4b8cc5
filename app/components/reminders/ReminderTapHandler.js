import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useServices } from '../../context/AppContext'
import { ROUTES } from '../../routes'

/** Opens a new dish when a reminder is tapped. An editor that is already open keeps what it holds. */
export function ReminderTapHandler() {
  const navigation = useNavigation()
  const { notifier } = useServices()

  useEffect(
    () =>
      notifier.subscribeToTaps(() => {
        const isEditorOpen = navigation.getRootState().routes.some(route => route.name === ROUTES.dishEditor)
        if (!isEditorOpen) navigation.navigate(ROUTES.dishEditor)
      }),
    [navigation, notifier],
  )
  return null
}
