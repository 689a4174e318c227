import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

const ACCESSIBILITY_SETTINGS = {
  screenReader: {
    readValue: () => AccessibilityInfo.isScreenReaderEnabled(),
    eventName: 'screenReaderChanged',
  },
  reduceMotion: {
    readValue: () => AccessibilityInfo.isReduceMotionEnabled(),
    eventName: 'reduceMotionChanged',
  },
} as const

/** Follows a system setting; false until its value has been read. */
export function useAccessibilitySetting(
  name: keyof typeof ACCESSIBILITY_SETTINGS
): boolean {
  const [isEnabled, setIsEnabled] = useState(false)
  useEffect(() => {
    const { readValue, eventName } = ACCESSIBILITY_SETTINGS[name]
    void readValue().then(setIsEnabled)
    const subscription = AccessibilityInfo.addEventListener(
      eventName,
      setIsEnabled
    )
    return () => subscription?.remove()
  }, [name])
  return isEnabled
}
