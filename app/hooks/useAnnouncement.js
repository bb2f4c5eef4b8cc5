import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak each new `message`, for text that appears away from its focus. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
