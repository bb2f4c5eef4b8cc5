import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { observer } from 'mobx-react-lite'
import { useEffect, useMemo, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { LoadFailedState, LoadingState } from './app/components/core/LoadStates'
import { SheetHost } from './app/components/core/SheetHost'
import { ToastHost } from './app/components/core/ToastHost'
import { AppContextProvider, useStores } from './app/context/AppContext'
import { createStylesHook, useTheme } from './app/hooks/useTheme'
import { RootNavigator } from './app/navigation/RootNavigator'
import { RootStore } from './app/store/RootStore'
import { createPaperTheme } from './app/style/libraryThemes'
import { FONT_FILES } from './app/style/typography'

const LaunchGate = observer(function LaunchGate() {
  const rootStore = useStores()
  // If a font fails to load, the journal still opens, in the system font.
  const [hasLoadedFonts, fontError] = useFonts(FONT_FILES)
  const isLoading = rootStore.status === 'loading' || !(hasLoadedFonts || fontError)

  useEffect(() => {
    if (!isLoading) SplashScreen.hideAsync()
  }, [isLoading])

  if (isLoading) return <LoadingState />
  return rootStore.status === 'ready' ? <RootNavigator /> : <LoadFailedState onRetry={() => rootStore.start()} />
})

function InterfaceProviders({ children }) {
  const styles = useStyles()
  const theme = useTheme()
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme])
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <SheetHost>
              {children}
              <ToastHost />
            </SheetHost>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

/** @param {{ services: import('./app/services/deviceServices').Services }} props */
export default function App({ services }) {
  const [rootStore] = useState(() => new RootStore(services))

  useEffect(() => {
    rootStore.start()
    return () => {
      rootStore.stop()
    }
  }, [rootStore])

  return (
    <AppContextProvider rootStore={rootStore}>
      <InterfaceProviders>
        <StatusBar style='auto' />
        <LaunchGate />
      </InterfaceProviders>
    </AppContextProvider>
  )
}

const useStyles = createStylesHook(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}))
