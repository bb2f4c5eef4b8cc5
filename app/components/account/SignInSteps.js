import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'
import { Button } from '../core/Button'
import { TextField } from '../core/TextField'

function StepHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <AppText role='heading' variant='display' style={styles.headingText}>
        {title}
      </AppText>
      <AppText color='textMuted' style={styles.headingText}>
        {message}
      </AppText>
    </View>
  )
}

/** `form` is a `SignInForm`. */
export const EmailStep = observer(function EmailStep({ form }) {
  const { t } = useTranslator()
  return (
    <>
      <StepHeading title={t('account.email.title')} message={t('account.email.message')} />
      <TextField
        autoFocus
        label={t('account.email.label')}
        error={form.errorMessageKey && t(form.errorMessageKey)}
        defaultValue={form.lastMail?.email}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        returnKeyType='send'
        submitBehavior='submit'
        onChangeText={form.setEmailText}
        onSubmitEditing={form.submitEmail}
      />
      <Button title={t('account.email.submit')} isLoading={form.activeRequest !== null} onPress={form.submitEmail} />
    </>
  )
})

/** `form` is a `SignInForm`. */
export const CodeStep = observer(function CodeStep({ form }) {
  const { t } = useTranslator()
  const { lastMail, activeRequest, remainingCooldownSec } = form
  return (
    <>
      <StepHeading title={t('account.code.title')} message={t('account.code.message', { email: lastMail.email })} />
      <TextField
        // A new mail voids the typed code, so it clears the field.
        key={lastMail.sentAt}
        autoFocus
        label={t('account.code.label')}
        error={form.errorMessageKey && t(form.errorMessageKey)}
        inputMode='numeric'
        autoComplete='one-time-code'
        inputStyle={styles.code}
        onChangeText={form.setCodeText}
        onSubmitEditing={form.submitCode}
      />
      <Button title={t('account.signIn')} isLoading={activeRequest === 'verifyCode'} onPress={form.submitCode} />
      <View>
        <Button
          variant='link'
          title={t('account.code.resend', { count: remainingCooldownSec })}
          isLoading={activeRequest === 'sendCode'}
          isDisabled={remainingCooldownSec > 0}
          onPress={form.resendCode}
        />
        <Button
          variant='link'
          title={t('account.code.changeEmail')}
          isDisabled={activeRequest !== null}
          onPress={form.showEmailStep}
        />
      </View>
    </>
  )
})

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  headingText: { textAlign: 'center' },
  code: { fontSize: 25, letterSpacing: SPACING.sm, textAlign: 'center' },
})
