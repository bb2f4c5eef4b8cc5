const SHARED_COLORS = {
  accent: '#d97757',
  outline: '#8a846e',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  // Labels drawn over a photo are the same in both schemes.
  scrim: 'rgba(27, 25, 22, 0.75)',
  onScrim: '#ffffff',
}

export const COLORS = {
  light: {
    ...SHARED_COLORS,
    background: '#fafaf7',
    surface: '#efede3',
    surfaceRaised: '#ffffff',
    text: '#292521',
    textMuted: '#706b57',
    primary: '#a84a2b',
    onPrimary: '#ffffff',
    primaryContainer: '#f8e6dc',
    star: '#c4623f',
    error: '#b3261e',
  },
  dark: {
    ...SHARED_COLORS,
    backdrop: 'rgba(0, 0, 0, 0.65)',
    background: '#1b1916',
    surface: '#292521',
    surfaceRaised: '#35302a',
    text: '#f1eee4',
    textMuted: '#b5af9a',
    primary: '#e8926f',
    onPrimary: '#292521',
    primaryContainer: '#4a2f23',
    star: '#e8926f',
    error: '#f2b8b5',
  },
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { surface: 12, button: 5, pill: 999 }
export const MIN_TOUCH_SIZE = 44
export const TAB_BAR_HEIGHT = 64
