import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, useState } from 'react'

import { AccountPrompts } from '../components/account/AccountPrompts'
import { DraftRecoveryPrompt } from '../components/editor/DraftRecoveryPrompt'
import { ReminderTapHandler } from '../components/reminders/ReminderTapHandler'
import { useTheme } from '../hooks/useTheme'
import { ROUTES } from '../routes'
import { AccountScreen } from '../screens/AccountScreen'
import { BackupScreen } from '../screens/BackupScreen'
import { CalendarScreen } from '../screens/CalendarScreen'
import { DishDetailScreen } from '../screens/DishDetailScreen'
import { DishEditorScreen } from '../screens/DishEditorScreen'
import { JournalScreen } from '../screens/JournalScreen'
import { MediaViewerScreen } from '../screens/MediaViewerScreen'
import { PrivacyScreen } from '../screens/PrivacyScreen'
import { RemindersScreen } from '../screens/RemindersScreen'
import { SearchScreen } from '../screens/SearchScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SignInScreen } from '../screens/SignInScreen'
import { TagsScreen } from '../screens/TagsScreen'
import { createNavigationTheme } from '../style/libraryThemes'
import { TabBar } from './TabBar'

const Stack = createNativeStackNavigator()
const Tabs = createBottomTabNavigator()

const SCREEN_OPTIONS = { headerShown: false }
// These are ordinary stack screens, because on iOS a native modal would cover the sheets that they open.
const EDITOR_OPTIONS = { animation: 'slide_from_bottom', fullScreenGestureEnabled: false }
const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false }

function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name={ROUTES.journal} component={JournalScreen} />
      <Tabs.Screen name={ROUTES.search} component={SearchScreen} />
      <Tabs.Screen name={ROUTES.calendar} component={CalendarScreen} />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tabs.Navigator>
  )
}

export function RootNavigator() {
  const theme = useTheme()
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
  const [isReady, setIsReady] = useState(false)

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        <Stack.Screen name={ROUTES.dishDetail} component={DishDetailScreen} />
        <Stack.Screen name={ROUTES.dishEditor} component={DishEditorScreen} options={EDITOR_OPTIONS} />
        <Stack.Screen name={ROUTES.mediaViewer} component={MediaViewerScreen} options={VIEWER_OPTIONS} />
        <Stack.Screen name={ROUTES.tags} component={TagsScreen} />
        <Stack.Screen name={ROUTES.reminders} component={RemindersScreen} />
        <Stack.Screen name={ROUTES.account} component={AccountScreen} />
        <Stack.Screen name={ROUTES.signIn} component={SignInScreen} />
        <Stack.Screen name={ROUTES.backup} component={BackupScreen} />
        <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
      </Stack.Navigator>
      {isReady && (
        <>
          <AccountPrompts />
          <DraftRecoveryPrompt />
          <ReminderTapHandler />
        </>
      )}
    </NavigationContainer>
  )
}
