import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../../style/tokens'

/** A screen's padded body. It keeps the focused field above the keyboard, and its end above the home indicator. */
export function ScrollContent({ paddingBottom, contentContainerStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[
        styles.content,
        { paddingBottom: paddingBottom ?? insets.bottom + SPACING.xl },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.lg },
})
