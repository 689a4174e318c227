import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Speaks each new `message` through the screen reader; iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
