import { Pressable, StyleSheet } from 'react-native'

/** The base of every control: a role, a required screen reader `label`, and pressed and disabled states. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...pressableProps }) {
  if (!label) throw new Error(`Touchable requires a label, received ${label}`)
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
})
