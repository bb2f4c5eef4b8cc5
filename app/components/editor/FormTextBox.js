import { reaction } from 'mobx'
import { useEffect, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'

import { useTheme } from '../../hooks/useTheme'
import { TextBox } from '../core/TextField'

/**
 * An uncontrolled input for `form.values[field]`. It is not an observer, so a keystroke does not re-render it. It
 * follows the form only when the form empties the text; give it a new `key` to show other text.
 */
export function FormTextBox({ form, field, ...textBoxProps }) {
  const inputRef = useRef(null)

  // A native input reverts to `defaultValue` when its text style changes: with the color scheme, with the system's text
  // size, and on blur, when `TextBox` picks its font. At those moments `defaultValue` must be the current text.
  const styleKey = `${useTheme().isDark}/${useWindowDimensions().fontScale}`
  const createSnapshot = () => ({ styleKey, text: form.values[field] })
  const [snapshot, setSnapshot] = useState(createSnapshot)
  if (snapshot.styleKey !== styleKey) setSnapshot(createSnapshot())

  useEffect(
    () =>
      reaction(
        () => form.values[field] === '',
        isEmpty => isEmpty && inputRef.current.clear(),
      ),
    [form, field],
  )

  return (
    <TextBox
      ref={inputRef}
      defaultValue={snapshot.text}
      onChangeText={text => form.setValue(field, text)}
      onBlur={() => setSnapshot(createSnapshot())}
      {...textBoxProps}
    />
  )
}
