import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from '../core/AppText'

/** A heading above dish rows or tiles. */
export function DishSection({ title, children }) {
  return (
    <View>
      <AppText role='heading' variant='heading' style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm },
})
