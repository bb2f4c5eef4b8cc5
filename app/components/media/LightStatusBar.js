import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'

/** Makes the status bar's text white, except while another screen covers this one. */
export function LightStatusBar() {
  return useIsFocused() && <StatusBar style='light' />
}
