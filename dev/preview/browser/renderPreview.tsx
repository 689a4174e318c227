import { AccessibilityInfo, AppRegistry } from 'react-native'

import { App } from '@/App'
import { createAppInstance } from '@/features/launch/appInstance'

import { TEMPORARY_LIBRARY_PREFIX } from '../protocol'
import { applyScenarios } from './applyScenarios'
import { createBrowserServices } from './browserServices'

/** Reads the `scenario`, `library` and `screen-reader` parameters of `query`. */
export async function renderPreview(query: URLSearchParams): Promise<void> {
  const scenarioNames = query.get('scenario')?.split(',') ?? []
  const libraryName =
    query.get('library') ??
    (scenarioNames.length > 0
      ? TEMPORARY_LIBRARY_PREFIX + crypto.randomUUID()
      : 'default')
  const services = await applyScenarios(
    await createBrowserServices(libraryName),
    scenarioNames
  )

  // react-native-web always reports a screen reader, which keeps the Viewer's controls from fading.
  AccessibilityInfo.isScreenReaderEnabled = async () =>
    query.has('screen-reader')

  const app = createAppInstance(services)
  AppRegistry.registerComponent('Phonolith', () => () => <App app={app} />)
  AppRegistry.runApplication('Phonolith', {
    rootTag: document.getElementById('root'),
  })
}
