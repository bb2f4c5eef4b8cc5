import { Children, useImperativeHandle, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

/** The `Pager` service as a scroll view that snaps to its pages. */
export function Pager({ ref, children, style, testID, initialPage = 0, scrollEnabled = true, onPageSelected }) {
  const scrollViewRef = useRef(null)
  const pageIndexRef = useRef(initialPage)

  const scrollToPage = (pageIndex, animated) => {
    const pageWidth = scrollViewRef.current.getScrollableNode().clientWidth
    scrollViewRef.current.scrollTo({ x: pageIndex * pageWidth, animated })
  }

  const handleScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    // A screen that another screen covers has no width.
    if (layoutMeasurement.width === 0) return
    const position = Math.round(contentOffset.x / layoutMeasurement.width)
    if (position === pageIndexRef.current) return
    pageIndexRef.current = position
    onPageSelected?.({ nativeEvent: { position } })
  }

  useImperativeHandle(ref, () => ({
    setPage: pageIndex => scrollToPage(pageIndex, true),
    setPageWithoutAnimation: pageIndex => scrollToPage(pageIndex, false),
  }))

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
      onLayout={() => scrollViewRef.current && scrollToPage(pageIndexRef.current, false)}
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
