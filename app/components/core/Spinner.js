import { ActivityIndicator, View } from 'react-native'

import { useTheme } from '../../hooks/useTheme'

/** Indeterminate progress. `color` is a color token. The wrapper holds `label`, which ActivityIndicator would ignore. */
export function Spinner({ label, color = 'accent', style }) {
  const { colors } = useTheme()
  return (
    <View accessible role='progressbar' aria-label={label} style={style}>
      <ActivityIndicator aria-hidden color={colors[color]} />
    </View>
  )
}
