import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Makes a screen reader say each new `message`. iOS has no live regions, and the alert role announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
