import { observer } from 'mobx-react-lite'
import { Portal, Snackbar } from 'react-native-paper'

import { useStores, useTranslator } from '../../context/AppContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight'
import { useTabBarLayout } from '../../hooks/useTabBarLayout'
import { AppText } from './AppText'

export const ToastHost = observer(function ToastHost() {
  const { toastStore } = useStores()
  const { t } = useTranslator()
  const { clearance } = useTabBarLayout()
  const keyboardHeight = useKeyboardHeight()
  const { toast } = toastStore
  const message = toast && t(toast.messageKey, toast.values)
  useAnnouncement(message)
  if (!toast) return null

  return (
    // A new portal for each toast puts it above any sheet that is open.
    <Portal key={toast.id}>
      <Snackbar
        visible
        duration={Snackbar.DURATION_SHORT}
        onDismiss={toastStore.hideToast}
        wrapperStyle={{ paddingBottom: Math.max(clearance, keyboardHeight) }}
      >
        <AppText color='background'>{message}</AppText>
      </Snackbar>
    </Portal>
  )
})
