import { DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { getTextStyle } from './typography'

export function createNavigationTheme({ isDark, colors }) {
  const { primary, background, surface, text } = colors
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, card: surface, border: surface, notification: primary },
  }
}

export function createPaperTheme({ isDark, colors }, language) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  const { fontFamily } = getTextStyle({ isJapanese: language === 'ja' })
  return {
    ...baseTheme,
    // Each font file holds one weight, and Android falls back to the system font when asked for another.
    fonts: configureFonts({ config: { fontFamily, fontWeight: '400' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.textMuted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      outlineVariant: colors.surface,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level3: colors.background },
    },
  }
}
