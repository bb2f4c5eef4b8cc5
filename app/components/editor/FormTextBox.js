import { reaction } from 'mobx'
import { useEffect, useRef, useState } from 'react'

import { TextBox } from '../core/TextField'

/**
 * An uncontrolled input for `form.values[field]`. It is not an observer, so a keystroke does not re-render it. It
 * follows the form only when the form empties the text; give it a new `key` to show other text.
 */
export function FormTextBox({ form, field, ...textBoxProps }) {
  const inputRef = useRef(null)
  const [initialText] = useState(() => form.values[field])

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
      defaultValue={initialText}
      onChangeText={text => form.setValue(field, text)}
      {...textBoxProps}
    />
  )
}
