import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { IconButton } from '../core/IconButton'

/** Puts its children between a previous and a next button. `onStep` receives -1 or 1. */
export function PeriodStepper({ previousLabel, nextLabel, onStep, children }) {
  return (
    <View style={styles.row}>
      <IconButton icon='chevron-left' color='textMuted' label={previousLabel} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon='chevron-right' color='textMuted' label={nextLabel} onPress={() => onStep(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginHorizontal: -SPACING.sm },
})
