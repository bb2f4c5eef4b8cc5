import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useSyncExternalStore } from 'react'

import { useStores, useTranslator } from '../../context/AppContext'
import { getDishNameError, normalizeDishName } from '../../domain/dishInput'
import { ROUTES } from '../../routes'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'

/** Returns whether no screen is open above the tabs. `useNavigationState` works only inside a navigator. */
function useIsAtRootScreen() {
  const navigation = useNavigation()
  const subscribe = useCallback(listener => navigation.addListener('state', listener), [navigation])
  return useSyncExternalStore(subscribe, () => navigation.getRootState().index === 0)
}

/** Offers each recovered draft. It waits while another screen, such as a reminder's editor, is open. */
export const DraftRecoveryPrompt = observer(function DraftRecoveryPrompt() {
  const navigation = useNavigation()
  const { editorStore, toastStore } = useStores()
  const { t } = useTranslator()
  const isAtRootScreen = useIsAtRootScreen()
  const [draft] = editorStore.recoveredDrafts
  if (!draft || !isAtRootScreen) return null

  const name = normalizeDishName(draft.values.name)
  const message = getDishNameError(name) ? t('editor.recovery.unnamedMessage') : t('editor.recovery.message', { name })
  const postponeDraft = () => editorStore.dismissRecoveredDraft(draft.id)
  return (
    <Sheet key={draft.id} title={t('editor.recovery.title')} message={message} onClose={postponeDraft}>
      <Button
        title={t('editor.recovery.resume')}
        onPress={() => navigation.navigate(ROUTES.dishEditor, { draftId: draft.id })}
      />
      <Button
        variant='destructive'
        title={t('editor.recovery.discard')}
        onPress={() => toastStore.reportFailure(editorStore.deleteRecoveredDraft(draft))}
      />
      <Button variant='plain' title={t('editor.recovery.postpone')} onPress={postponeDraft} />
    </Sheet>
  )
})
