import { StyleSheet, useColorScheme } from 'react-native'

import { COLORS } from '../style/tokens'

const LIGHT_THEME = { isDark: false, colors: COLORS.light }
const DARK_THEME = { isDark: true, colors: COLORS.dark }

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME
}

/** Returns a hook that gives the style sheet of the current color scheme. `createStyles` receives its colors. */
export function createStylesHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(COLORS.light))
  const darkStyles = StyleSheet.create(createStyles(COLORS.dark))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
