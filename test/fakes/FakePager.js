import { View } from 'react-native'

/** Renders every page. A test swipes by firing `pageSelected` with `{ nativeEvent: { position } }`. */
export function FakePager(props) {
  return <View {...props} />
}
