import { View } from 'react-native'

import { createStylesHook } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** A 34 pt pill in a 44 pt touch target. `title` can be nested text, and then `label` is required. */
export function Chip({ title, label = title, icon, trailingIcon, isSelected, ...touchableProps }) {
  const styles = useStyles()
  const color = isSelected ? 'primary' : 'text'
  return (
    <Touchable label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant='label' color={color} isBold={isSelected} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </Touchable>
  )
}

/** Lays out chips in rows that wrap. */
export function ChipGroup({ style, ...viewProps }) {
  return <View style={[useStyles().group, style]} {...viewProps} />
}

const useStyles = createStylesHook(colors => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryContainer },
  title: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
}))
