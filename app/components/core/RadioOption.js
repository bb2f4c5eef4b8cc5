import { View } from 'react-native'

import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export function RadioOption({ title, description, trailing, isSelected, onPress }) {
  const styles = useStyles()
  return (
    <Touchable
      role='radio'
      label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <View style={styles.text}>
        <AppText isBold={isSelected || Boolean(description)}>{title}</AppText>
        {description && (
          <AppText variant='caption' color='textMuted'>
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  )
}

const useStyles = createStylesHook(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}))
