// expo-notifications with its real constants, and with the system's state in `notificationCenter`.
import { randomUUID } from 'node:crypto'

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types'

const scheduledRequests = new Map()
const responseListeners = new Set()
let lastResponse = null

export const notificationCenter = {
  tapNotification({ identifier, date }) {
    const response = { notification: { date, request: { identifier } } }
    lastResponse = response
    for (const listener of responseListeners) listener(response)
  },

  reset() {
    scheduledRequests.clear()
    responseListeners.clear()
    lastResponse = null
  },
}

export const setNotificationHandler = jest.fn()
export const setNotificationChannelAsync = jest.fn(async (id, channel) => ({ id, ...channel }))
export const getPermissionsAsync = jest.fn(async () => ({ status: 'undetermined', canAskAgain: true }))
export const requestPermissionsAsync = jest.fn(async () => ({ status: 'granted', canAskAgain: true }))

export async function scheduleNotificationAsync(request) {
  const identifier = randomUUID()
  scheduledRequests.set(identifier, { identifier, ...request })
  return identifier
}

export async function cancelScheduledNotificationAsync(identifier) {
  scheduledRequests.delete(identifier)
}

export async function getAllScheduledNotificationsAsync() {
  return [...scheduledRequests.values()]
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener)
  return { remove: () => responseListeners.delete(listener) }
}

export function getLastNotificationResponse() {
  return lastResponse
}

export function clearLastNotificationResponse() {
  lastResponse = null
}
