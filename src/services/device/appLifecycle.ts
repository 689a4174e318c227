import { AppState } from 'react-native'

import type { AppLifecycle } from '../system'

/** An `inactive` iOS app is still visible, such as under a permission prompt. */
export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(listener) {
    let wasInForeground = appLifecycle.isInForeground()
    const subscription = AppState.addEventListener('change', (state) => {
      const isInForeground = state !== 'background'
      if (isInForeground === wasInForeground) return
      wasInForeground = isInForeground
      listener(isInForeground)
    })
    return () => subscription.remove()
  },
}
