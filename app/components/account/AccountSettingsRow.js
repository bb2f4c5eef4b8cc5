import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useStores, useTranslator } from '../../context/AppContext'
import { ROUTES } from '../../routes'
import { ListRow } from '../core/ListGroup'

export const AccountSettingsRow = observer(function AccountSettingsRow() {
  const navigation = useNavigation()
  const { email } = useStores().accountStore
  const { t } = useTranslator()
  return (
    <ListRow
      icon='account-outline'
      title={t('account.title')}
      value={email ?? t('account.signedOut')}
      onPress={() => navigation.navigate(ROUTES.account)}
    />
  )
})
