import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import BootSplash from 'react-native-bootsplash'

import type { Display } from '../system'

let wakeLockCount = 0

export const display: Display = {
  acquireWakeLock() {
    // The screen stays on until every tag is deactivated.
    const tag = `wake-lock-${wakeLockCount++}`
    // Both calls reject on Android while the app has no activity.
    activateKeepAwakeAsync(tag).catch(console.warn)
    return () => void deactivateKeepAwake(tag).catch(console.warn)
  },
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
}
