import { useImperativeHandle } from 'react'
import { View } from 'react-native'

/** Renders every page. A test swipes by firing `pageSelected` with `{ nativeEvent: { position } }`. */
export function FakePager({ ref, ...props }) {
  useImperativeHandle(ref, () => {
    const setPage = position => props.onPageSelected?.({ nativeEvent: { position } })
    return { setPage, setPageWithoutAnimation: setPage }
  })
  return <View {...props} />
}
