import { StackActions } from '@react-navigation/native'

import type { RootNavigation, RouteParameters } from './routes'

/**
 * Replaces the screen that owns `navigation`. `navigation.replace` replaces the
 * top screen instead, which may be the import of a file shared in the meantime.
 */
export function replaceScreen<Name extends keyof RouteParameters>(
  navigation: Pick<RootNavigation, 'dispatch' | 'getState'>,
  name: Name,
  parameters: RouteParameters[Name]
): void {
  navigation.dispatch({
    ...StackActions.replace(name, parameters),
    target: navigation.getState().key,
  })
}
