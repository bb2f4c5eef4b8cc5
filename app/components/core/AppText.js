import { Children, isValidElement } from 'react'
import { Text } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { containsJapanese, getTextStyle } from '../../style/typography'

export const MAX_FONT_SCALE = 2

function getPlainText(children) {
  return Children.toArray(children)
    .map(child => (isValidElement(child) ? getPlainText(child.props.children) : child))
    .join('')
}

/** Text in the face that its characters need. `color` is a color token. Nested text can pass its parent's `isJapanese`. */
export function AppText({ variant, color = 'text', isBold, isJapanese, style, children, ...textProps }) {
  const { colors } = useTheme()
  const textStyle = getTextStyle({
    variant,
    isBold,
    isJapanese: isJapanese ?? containsJapanese(getPlainText(children)),
  })
  return (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, { color: colors[color] }, style]} {...textProps}>
      {children}
    </Text>
  )
}
