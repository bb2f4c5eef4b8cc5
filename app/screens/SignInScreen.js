import { useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import { CodeStep, EmailStep } from '../components/account/SignInSteps'
import { Screen } from '../components/core/Screen'
import { ScrollContent } from '../components/core/ScrollContent'
import { useServices, useStores, useTranslator } from '../context/AppContext'
import { SignInForm } from '../store/account/SignInForm'

/** Keeps the error and the button below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 120

export const SignInScreen = observer(function SignInScreen({ navigation }) {
  const { accountStore, toastStore } = useStores()
  const { clock } = useServices()
  const { t } = useTranslator()
  const [form] = useState(() => new SignInForm({ accountStore, toastStore, clock }))
  const shouldClose = useIsFocused() && accountStore.isSignedIn

  useEffect(() => {
    if (shouldClose) navigation.goBack()
  }, [shouldClose, navigation])

  return (
    <Screen title={t('account.signIn')} hasBackButton>
      <ScrollContent bottomOffset={KEYBOARD_OFFSET}>
        {form.step === 'email' ? <EmailStep form={form} /> : <CodeStep form={form} />}
      </ScrollContent>
    </Screen>
  )
})
