import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import { ZenKakuGothicNew_400Regular } from '@expo-google-fonts/zen-kaku-gothic-new/400Regular'
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold'
import { ZenOldMincho_500Medium } from '@expo-google-fonts/zen-old-mincho/500Medium'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

export const FONT_FILES = {
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  EBGaramond_500Medium,
  ZenKakuGothicNew_400Regular,
  ZenKakuGothicNew_700Bold,
  ZenOldMincho_500Medium,
  ...MaterialCommunityIcons.font,
}

const LATIN_FONTS = {
  serif: 'EBGaramond_500Medium',
  regular: 'AtkinsonHyperlegible_400Regular',
  bold: 'AtkinsonHyperlegible_700Bold',
}
const JAPANESE_FONTS = {
  serif: 'ZenOldMincho_500Medium',
  regular: 'ZenKakuGothicNew_400Regular',
  bold: 'ZenKakuGothicNew_700Bold',
}
const JAPANESE_SERIF_SCALE = 0.9
const JAPANESE_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]/

const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 38, isSerif: true },
  title: { fontSize: 25, lineHeight: 32, isSerif: true },
  heading: { fontSize: 20, lineHeight: 26, isSerif: true },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
}

export function containsJapanese(text) {
  return JAPANESE_PATTERN.test(text)
}

/** React Native has no font stacks and the Latin faces have no Japanese glyphs, so each text takes one or the other. */
export function getTextStyle({ variant = 'body', isBold = false, isJapanese }) {
  const { fontSize, lineHeight, isSerif } = TEXT_VARIANTS[variant]
  const fonts = isJapanese ? JAPANESE_FONTS : LATIN_FONTS
  if (!isSerif) return { fontFamily: isBold ? fonts.bold : fonts.regular, fontSize, lineHeight }
  return { fontFamily: fonts.serif, fontSize: isJapanese ? fontSize * JAPANESE_SERIF_SCALE : fontSize, lineHeight }
}
