import { Children, useEffect, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

const MIN_SWIPE_PX = 40

/** Makes a mouse drag turn the page, as touch and wheel already do. Returns the function that removes the listeners. */
function enableMouseSwipe(element) {
  const subscription = new AbortController()
  const addListener = (type, listener) =>
    element.addEventListener(type, listener, { capture: true, signal: subscription.signal })
  let startX = null
  addListener('dragstart', event => event.preventDefault())
  addListener('mousedown', event => (startX = event.clientX))
  addListener('click', event => {
    const distance = startX === null ? 0 : startX - event.clientX
    startX = null
    if (Math.abs(distance) < MIN_SWIPE_PX) return
    event.stopPropagation()
    element.scrollBy({ left: Math.sign(distance) * element.clientWidth, behavior: 'smooth' })
  })
  return () => subscription.abort()
}

/** The `Pager` service as a scroll view that snaps to its pages. */
export function Pager({ children, style, testID, scrollEnabled, onPageSelected }) {
  const scrollViewRef = useRef(null)
  const pageIndexRef = useRef(0)

  const restoreScrollOffset = ({ nativeEvent: { layout } }) => {
    scrollViewRef.current?.scrollTo({ x: pageIndexRef.current * layout.width, animated: false })
  }

  const handleScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    // A screen that another screen covers has no width.
    if (layoutMeasurement.width === 0) return
    const position = Math.round(contentOffset.x / layoutMeasurement.width)
    if (position === pageIndexRef.current) return
    pageIndexRef.current = position
    onPageSelected({ nativeEvent: { position } })
  }

  useEffect(() => {
    if (scrollEnabled) return enableMouseSwipe(scrollViewRef.current.getScrollableNode())
  }, [scrollEnabled])

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      scrollEnabled={scrollEnabled}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      style={[styles.pager, style]}
      contentContainerStyle={styles.content}
      testID={testID}
      onLayout={restoreScrollOffset}
      onScroll={handleScroll}
    >
      {Children.map(children, child => (
        <View style={styles.page}>{child}</View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  pager: { scrollSnapType: 'x mandatory' },
  content: { width: '100%' },
  // The native pager stretches each child over its page, as a grid cell does.
  page: {
    display: 'grid',
    gridTemplateColumns: '100%',
    gridTemplateRows: '100%',
    width: '100%',
    scrollSnapAlign: 'start',
    scrollSnapStop: 'always',
  },
})
