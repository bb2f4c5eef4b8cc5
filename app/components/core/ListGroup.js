import { View } from 'react-native'

import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Field } from './Field'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function ListRow({ icon, title, value, isDestructive, hasChevron = !isDestructive, onPress }) {
  const styles = useStyles()
  return (
    <Touchable label={value ? `${title}, ${value}` : title} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'error' : 'textMuted'} />
      <AppText color={isDestructive ? 'error' : 'text'} style={styles.title}>
        {title}
      </AppText>
      <AppText color='textMuted' numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      {hasChevron && <Icon name='chevron-right' size={20} />}
    </Touchable>
  )
}

/** A rounded group of `ListRow`s with an optional caption. */
export function ListGroup({ title, children }) {
  const rows = <View style={useStyles().group}>{children}</View>
  return title ? <Field label={title}>{rows}</Field> : rows
}

const useStyles = createStylesHook(colors => ({
  group: { gap: 1, borderRadius: RADIUS.surface, overflow: 'hidden' },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  title: { flexShrink: 1 },
  value: { flex: 1, textAlign: 'right' },
}))
