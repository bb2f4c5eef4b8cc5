import { StyleSheet, View } from 'react-native'

import { useAnnouncement } from '../../hooks/useAnnouncement'
import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'

export function ErrorText({ children }) {
  useAnnouncement(children)
  return (
    <AppText role='alert' variant='caption' color='error'>
      {children}
    </AppText>
  )
}

/** A control with its caption above and its error below. */
export function Field({ label, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant='caption' color='textMuted'>
        {label}
      </AppText>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
})
