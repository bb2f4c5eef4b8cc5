import { DefaultTheme } from '@react-navigation/native'
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

export function createNavigationTheme({ isDark, colors }) {
  const { primary, background, surface, text } = colors
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, card: surface, border: surface, notification: primary },
  }
}

/** The toast's Snackbar is the only visible Paper component, and `inverseSurface` is its background. */
export function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  return { ...baseTheme, colors: { ...baseTheme.colors, inverseSurface: colors.text } }
}
