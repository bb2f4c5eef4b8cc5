import { StyleSheet, View } from 'react-native'

import { SPACING } from '../../style/tokens'
import { AppText } from './AppText'

/** @param {{ statistics: { value: string, label: string }[] }} props */
export function StatisticsRow({ statistics }) {
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label }) => (
        <View key={label} accessible role='group' aria-label={`${value} ${label}`} style={styles.statistic}>
          <AppText variant='title' style={styles.text}>
            {value}
          </AppText>
          <AppText variant='caption' color='textMuted' style={styles.text}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  statistic: { flex: 1 },
  text: { textAlign: 'center' },
})
