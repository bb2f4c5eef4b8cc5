import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { Button } from '../core/Button'
import { Sheet } from '../core/Sheet'
import { MergeSheet } from './MergeSheet'

function SignOutReasonSheet({ reason }) {
  const navigation = useNavigation()
  const { accountStore, toastStore } = useStores()
  const { t } = useTranslator()
  const dismissReason = () => toastStore.reportFailure(accountStore.dismissSignOutReason())

  function openSignIn() {
    dismissReason()
    navigation.navigate(ROUTES.signIn)
  }

  return (
    <Sheet title={t(`account.${reason}.title`)} message={t(`account.${reason}.message`)} onClose={dismissReason}>
      {reason === 'sessionExpired' && <Button title={t('account.signIn')} onPress={openSignIn} />}
      <Button variant='plain' title={t('common.close')} onPress={dismissReason} />
    </Sheet>
  )
}

/** The account's sheets that can appear over any screen. */
export const AccountPrompts = observer(function AccountPrompts() {
  const { isMergeChoicePending, signOutReason } = useStores().accountStore
  if (isMergeChoicePending) return <MergeSheet />
  return signOutReason && <SignOutReasonSheet reason={signOutReason} />
})
