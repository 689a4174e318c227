import { type ReactElement, useEffect, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import {
  type AppInstance,
  AppInstanceContext,
} from '@/features/launch/appInstance'
import { launchAppOnce } from '@/features/launch/launchApp'
import { i18n } from '@/i18n'
import { RootNavigator } from '@/navigation/RootNavigator'
import { CrashScreen } from '@/screens/failure/CrashScreen'
import { LaunchFailureScreen } from '@/screens/failure/LaunchFailureScreen'
import { ServicesContext } from '@/services/ServicesContext'

/** Android mounts this again for each new activity, while `app` keeps running. */
export function App({ app }: { app: AppInstance }): ReactElement {
  return (
    <ServicesContext value={app.services}>
      <AppInstanceContext value={app}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <LaunchGate app={app} />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AppInstanceContext>
    </ServicesContext>
  )
}

/** Keeps the splash screen up until the library has opened or failed to. */
function LaunchGate({ app }: { app: AppInstance }): ReactElement | null {
  const [status, setStatus] = useState<'pending' | 'ready' | 'failed'>(
    'pending'
  )

  useEffect(() => {
    if (status === 'pending') {
      void launchAppOnce(app).then(({ ok }) =>
        setStatus(ok ? 'ready' : 'failed')
      )
    } else {
      app.services.display.hideSplashScreen()
    }
  }, [app, status])

  if (status === 'pending') return null
  if (status === 'failed') {
    return <LaunchFailureScreen onRetry={() => setStatus('pending')} />
  }
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <RootNavigator />
    </ErrorBoundary>
  )
}
