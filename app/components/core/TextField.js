import { useImperativeHandle, useRef, useState } from 'react'
import { TextInput, useWindowDimensions, View } from 'react-native'

import { useTranslator } from '../../context/AppContext'
import { createStylesHook, useTheme } from '../../hooks/useTheme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../style/tokens'
import { containsJapanese, getTextStyle } from '../../style/typography'
import { MAX_FONT_SCALE } from './AppText'
import { Field } from './Field'

/**
 * Returns a copy of `text` for `defaultValue`, and the function that refreshes it. A native input reverts to its
 * `defaultValue` when its text style changes, so the copy is also refreshed whenever that is about to happen.
 */
function useTextSnapshot(text) {
  const styleKey = [useTheme().isDark, useTranslator().language, useWindowDimensions().fontScale].join()
  const [snapshot, setSnapshot] = useState({ styleKey, text })
  if (snapshot.styleKey !== styleKey) setSnapshot({ styleKey, text })
  return [snapshot.text, () => setSnapshot({ styleKey, text })]
}

/**
 * A text input in a rounded box, between optional `leading` and `trailing` elements. Use it with `defaultValue`: on iOS,
 * `value` and `maxLength` break Japanese composition. For the same reason its font changes only when it loses focus.
 */
export function TextBox({
  ref,
  label,
  variant,
  hasError,
  leading,
  trailing,
  defaultValue = '',
  onChangeText,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { language } = useTranslator()
  const inputRef = useRef(null)
  const [latestText, setLatestText] = useState(defaultValue)
  const [snapshotText, refreshSnapshot] = useTextSnapshot(latestText)
  const [isFocused, setIsFocused] = useState(false)
  const { lineHeight, ...font } = getTextStyle({
    variant,
    isJapanese: language === 'ja' || containsJapanese(snapshotText),
  })

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    clear() {
      inputRef.current.clear()
      setLatestText('')
    },
  }))

  function handleChangeText(text) {
    setLatestText(text)
    onChangeText?.(text)
  }

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    refreshSnapshot()
    onBlur?.(event)
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        defaultValue={snapshotText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionColor={colors.accent}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        // On iOS a line height moves single-line text off center.
        style={[styles.input, font, inputProps.multiline && [styles.multiline, { lineHeight }], inputStyle]}
        {...inputProps}
      />
      {trailing}
    </View>
  )
}

/** A `TextBox` with a visible caption and an inline error. */
export function TextField({ label, error, ...textBoxProps }) {
  return (
    <Field label={label} error={error}>
      <TextBox label={label} hasError={Boolean(error)} {...textBoxProps} />
    </Field>
  )
}

const BORDER_WIDTH = 2

const useStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADIUS.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md - BORDER_WIDTH,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
}))
