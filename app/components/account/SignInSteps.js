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

const ResendControl = observer(function ResendControl({ form }) {
  const { t } = useTranslator()
  return form.remainingCooldownSec > 0 ? (
    <AppText color='textMuted' style={styles.cooldown}>
      {t('account.code.cooldown', { count: form.remainingCooldownSec })}
    </AppText>
  ) : (
    <Button
      variant='link'
      title={t('account.code.resend')}
      isLoading={form.activeRequest === 'sendCode'}
      onPress={form.resendCode}
    />
  )
})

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
  const { lastMail, activeRequest } = form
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
        <ResendControl form={form} />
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
  cooldown: { minHeight: 48, paddingVertical: SPACING.md, textAlign: 'center' },
  code: { fontSize: 25, letterSpacing: SPACING.sm, textAlign: 'center' },
})
