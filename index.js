import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import { getReactNativePersistence } from 'firebase/auth'

import App from './App'
import { createFirebaseCloud } from './app/api/createFirebaseCloud'
import { createDeviceServices } from './app/platform/createDeviceServices'
import { fileTransfer } from './app/platform/fileTransfer'

/** Returns `null` in a build without the settings that .env.example describes. */
function createCloud() {
  const settings = {
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    emulatorHost: process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST,
  }
  if (!settings.projectId || !settings.apiKey) return null
  return createFirebaseCloud({
    settings,
    persistence: getReactNativePersistence(AsyncStorage),
    settingsStorage: AsyncStorage,
    fileTransfer,
  })
}

SplashScreen.preventAutoHideAsync()

const services = { ...createDeviceServices(), cloud: createCloud() }

registerRootComponent(() => <App services={services} />)
