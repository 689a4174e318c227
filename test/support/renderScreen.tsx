import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render } from '@testing-library/react-native'
import type { ComponentType, ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import {
  type AppInstance,
  AppInstanceContext,
  createAppInstance,
} from '@/features/launch/appInstance'
import { launchApp } from '@/features/launch/launchApp'
import { i18n } from '@/i18n'
import type { RouteParameters, ScreenProps } from '@/navigation/routes'
import type { Services } from '@/services/Services'
import { ServicesContext } from '@/services/ServicesContext'

const ROUTE_NAMES: (keyof RouteParameters)[] = [
  'Library',
  'Capture',
  'Import',
  'Processing',
  'Viewer',
  'Voices',
  'Export',
  'Settings',
  'Licenses',
  'LicenseText',
]

const Stack = createNativeStackNavigator<RouteParameters>()

function EmptyScreen(): null {
  return null
}

/** Launches an app on `services` and renders `element` inside its providers. */
async function renderWithServices(
  services: Services,
  element: ReactElement
): Promise<AppInstance> {
  const app = createAppInstance(services)
  await launchApp(app)
  render(
    <ServicesContext value={services}>
      <AppInstanceContext value={app}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>{element}</SafeAreaProvider>
        </I18nextProvider>
      </AppInstanceContext>
    </ServicesContext>
  )
  await act(async () => {})
  return app
}

/** Renders one screen above the Library in a real navigator whose other screens are empty. */
export async function renderScreen<Name extends keyof RouteParameters>(
  services: Services,
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  params?: RouteParameters[Name]
): Promise<{
  app: AppInstance
  navigation: NavigationContainerRef<RouteParameters>
}> {
  const navigation = createNavigationContainerRef<RouteParameters>()
  const routes =
    name === 'Library' ? [{ name }] : [{ name: 'Library' }, { name, params }]
  const app = await renderWithServices(
    services,
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {ROUTE_NAMES.map((routeName) => (
          <Stack.Screen
            key={routeName}
            name={routeName}
            component={
              routeName === name ? (component as ComponentType) : EmptyScreen
            }
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
  return { app, navigation }
}
