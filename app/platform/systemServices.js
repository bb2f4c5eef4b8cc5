import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import * as Haptics from 'expo-haptics'
import { getLocales } from 'expo-localization'
import { AppState } from 'react-native'

const appLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS also reports `inactive`, for example behind a permission prompt. The app keeps running in that state.
      if (state === 'active') listener('foreground')
      if (state === 'background') listener('background')
    })
    return () => subscription.remove()
  },
}

// Haptic feedback is optional, so a rejection from a device without a vibrator is discarded.
const haptics = {
  playSelection: () => void Promise.allSettled([Haptics.selectionAsync()]),
  playSuccess: () => void Promise.allSettled([Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)]),
}

const clock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs)
    return () => clearTimeout(timerId)
  },
}

/** The members of `Services` that need no set-up. */
export const systemServices = {
  appLifecycle,
  settingsStorage: AsyncStorage,
  localization: { getLocales },
  haptics,
  clock,
  generateId: randomUUID,
  appVersion: Constants.expoConfig.version,
}
