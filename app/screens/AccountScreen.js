import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { SignedInContent } from '../components/account/SignedInContent'
import { SignedOutContent } from '../components/account/SignedOutContent'
import { EmptyState } from '../components/core/EmptyState'
import { Screen } from '../components/core/Screen'
import { useStores, useTranslator } from '../context/AppContext'
import { ROUTES } from '../routes'

function UnavailableState() {
  const navigation = useNavigation()
  const { t } = useTranslator()
  return (
    <EmptyState
      icon='cloud-off-outline'
      title={t('account.unavailable.title')}
      message={t('account.unavailable.message')}
      action={{ title: t('account.unavailable.action'), onPress: () => navigation.navigate(ROUTES.backup) }}
    />
  )
}

export const AccountScreen = observer(function AccountScreen() {
  const { isAvailable, isSignedIn } = useStores().accountStore
  const { t } = useTranslator()
  const content = isSignedIn ? <SignedInContent /> : <SignedOutContent />
  return (
    <Screen title={t('account.title')} hasBackButton>
      {isAvailable ? content : <UnavailableState />}
    </Screen>
  )
})
