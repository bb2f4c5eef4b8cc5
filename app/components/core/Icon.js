import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { useTheme } from '../../hooks/useTheme'

/** A decorative icon, hidden from screen readers. `color` is a color token. */
export function Icon({ name, size = 22, color = 'textMuted', style }) {
  const { colors } = useTheme()
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
}
