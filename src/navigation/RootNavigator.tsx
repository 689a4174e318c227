import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'

import { COLOR_SCHEMES } from '@/components/theme'
import { ColorSchemeContext, useColorSchemeName } from '@/components/useColors'
import { CaptureScreen } from '@/screens/capture/CaptureScreen'
import { ExportScreen } from '@/screens/export/ExportScreen'
import { ImportScreen } from '@/screens/import/ImportScreen'
import { LibraryScreen } from '@/screens/library/LibraryScreen'
import { LicensesScreen } from '@/screens/licenses/LicensesScreen'
import { LicenseTextScreen } from '@/screens/licenses/LicenseTextScreen'
import { ProcessingScreen } from '@/screens/processing/ProcessingScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { ViewerScreen } from '@/screens/viewer/ViewerScreen'
import { VoicesScreen } from '@/screens/voices/VoicesScreen'

import type { RouteParameters } from './routes'

const Stack = createNativeStackNavigator<RouteParameters>()

function renderInDarkScheme({
  children,
}: {
  children: ReactElement
}): ReactElement {
  return <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
}

export function RootNavigator(): ReactElement {
  const schemeName = useColorSchemeName()
  return (
    <NavigationContainer
      theme={schemeName === 'dark' ? DarkTheme : DefaultTheme}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: {
            backgroundColor: COLOR_SCHEMES[schemeName].background,
          },
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen
          name="Processing"
          component={ProcessingScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
        <Stack.Group
          screenLayout={renderInDarkScheme}
          screenOptions={{
            contentStyle: { backgroundColor: COLOR_SCHEMES.dark.background },
          }}
        >
          <Stack.Screen
            name="Viewer"
            component={ViewerScreen}
            // A swipe anywhere but at the edge orbits the sculpture.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Voices" component={VoicesScreen} />
          <Stack.Screen
            name="Export"
            component={ExportScreen}
            // A swipe anywhere but at the edge moves a trim handle.
            options={{ fullScreenGestureEnabled: false }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
