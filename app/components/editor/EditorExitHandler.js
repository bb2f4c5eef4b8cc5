import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import { useServices, useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { ConfirmSheet } from '../core/ConfirmSheet'

/** Goes back if the editor was opened from the detail screen of `dishId`, and otherwise replaces the editor with it. */
function showDishDetail(navigation, dishId) {
  const previousRoute = navigation.getState().routes.at(-2)
  if (previousRoute.name === ROUTES.dishDetail && previousRoute.params.dishId === dishId) navigation.goBack()
  else navigation.replace(ROUTES.dishDetail, { dishId })
}

/** Asks before any navigation discards unsaved changes, and leaves the editor once the dish is saved. */
export const EditorExitHandler = observer(function EditorExitHandler({ session }) {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const { t } = useTranslator()
  const [blockedAction, setBlockedAction] = useState(null)
  const isSaved = session.status === 'saved'

  usePreventRemove(session.hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))

  // This is an effect, so that it runs after the render that lifts the guard.
  useEffect(() => {
    if (!isSaved) return
    haptics.playSuccess()
    showDishDetail(navigation, session.dishId)
  }, [isSaved, session, navigation, haptics])

  function discardChanges() {
    session.discardDraft()
    navigation.dispatch(blockedAction)
  }

  if (!blockedAction || !session.hasUnsavedChanges) return null
  return (
    <ConfirmSheet
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmTitle={t('editor.discard.confirm')}
      cancelTitle={t('editor.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  )
})
