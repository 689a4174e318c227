import { createHeadphoneObserver } from 'phonolith-media'
import { Platform } from 'react-native'
import { AudioManager } from 'react-native-audio-api'

import type { Unsubscribe } from '../task'

export function subscribeToUnpluggedHeadphones(
  listener: () => void
): Unsubscribe {
  if (Platform.OS === 'android') {
    const observer = createHeadphoneObserver()
    observer.startObserving(listener)
    return () => observer.stopObserving()
  }
  const subscription = AudioManager.addSystemEventListener(
    'routeChange',
    ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener()
    }
  )
  return () => subscription.remove()
}
