import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { NavigationContext, useIsFocused } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight'
import { createStylesHook } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../style/tokens'
import { AppText } from './AppText'
import { useSheetRegistration } from './SheetHost'

const SLIDE_ANIMATION = { duration: 220 }
const FADE_IN = FadeIn.duration(150)

// The library's own handle and background announce themselves in English.
function SheetHandle() {
  return <View style={useStyles().handle} />
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />
}

/** Subscribes once, because the latest subscriber gets the press and that must be the topmost sheet. */
function useAndroidBackButton(onPress) {
  const handlePress = useEffectEvent(() => onPress?.())
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}

function OpenSheet({ title, message, initialFocusRef, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  const { isCovered } = useSheetRegistration()
  const paddingBottom = Math.max(insets.bottom, keyboardHeight, SPACING.sm) + SPACING.sm
  useAndroidBackButton(onClose)
  useEffect(() => {
    Keyboard.dismiss()
  }, [])

  return (
    <Portal>
      <View
        role='dialog'
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View entering={FADE_IN} style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        </Animated.View>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + SPACING.xl}
          animationConfigs={SLIDE_ANIMATION}
          enablePanDownToClose={Boolean(onClose)}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onChange={index => index >= 0 && initialFocusRef?.current?.focus()}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
            <View style={[styles.content, { paddingBottom }]}>
              <View style={styles.heading}>
                <AppText role='heading' variant='title'>
                  {title}
                </AppText>
                {message ? <AppText color='textMuted'>{message}</AppText> : null}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  )
}

/** A screen's sheet steps aside while another screen, such as an editor opened by a reminder, covers that screen. */
function ScreenSheet(props) {
  return useIsFocused() && <OpenSheet {...props} />
}

/**
 * A bottom sheet with `title`, `message` and children; it is open while it is mounted. A swipe, the backdrop and the back
 * button call `onClose`; without `onClose` the user cannot dismiss it. The children render in a portal, outside the
 * navigator's context. The input of `initialFocusRef` takes focus once the sheet is on screen; `autoFocus` is too early.
 */
export function Sheet(props) {
  return useContext(NavigationContext) ? <ScreenSheet {...props} /> : <OpenSheet {...props} />
}

const useStyles = createStylesHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADIUS.surface,
    borderTopRightRadius: RADIUS.surface,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  heading: { gap: SPACING.xs, marginBottom: SPACING.sm },
}))
