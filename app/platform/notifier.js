import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

const CHANNEL_ID = 'reminders'
const ANDROID_14_API_LEVEL = 34
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
}

/** Converts an ISO weekday (1 is Monday) to a trigger's weekday (1 is Sunday). */
function toTriggerWeekday(isoWeekday) {
  return (isoWeekday % 7) + 1
}

/** Creates or renames Android's channel. Resolves to `false` if the user has turned it off. */
async function ensureChannel(name) {
  const { HIGH, NONE } = Notifications.AndroidImportance
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance: HIGH })
  // Android 7 has no channels.
  return channel?.importance !== NONE
}

async function resolvePermission({ shouldRequest, channelName }) {
  // Android shows its prompt only once a channel exists.
  if (Platform.OS === 'android' && !(await ensureChannel(channelName))) return 'denied'

  const { status, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === 'granted') return 'granted'
  // Android's `status` is `denied` before the first prompt too.
  if (!canAskAgain) return 'denied'
  if (!shouldRequest) return 'undetermined'

  const response = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
  return response.status === 'granted' ? 'granted' : 'denied'
}

function scheduleWeeklyNotification({ weekday, hour, minute, title, body }) {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      weekday: toTriggerWeekday(weekday),
      hour,
      minute,
    },
  })
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync()
  return requests.map(request => request.identifier)
}

function subscribeToTaps(listener) {
  let lastDeliveryKey = null
  const handleResponse = ({ notification }) => {
    Notifications.clearLastNotificationResponse()
    // The tap that launched the app can arrive both as the last response and as an event.
    const deliveryKey = `${notification.request.identifier}:${notification.date}`
    if (deliveryKey === lastDeliveryKey) return
    lastDeliveryKey = deliveryKey
    listener()
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

function openExactAlarmSettings() {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
}

/** @returns {import('../services/deviceServices').Notifier} */
export function createNotifier() {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR })
  const deniesExactAlarmsByDefault = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL
  return {
    permission: resolvePermission,
    schedule: scheduleWeeklyNotification,
    cancel: Notifications.cancelScheduledNotificationAsync,
    listScheduledIds,
    subscribeToTaps,
    openExactAlarmSettings: deniesExactAlarmsByDefault ? openExactAlarmSettings : null,
  }
}
