import { createContext, use } from 'react'
import { useColorScheme } from 'react-native'

import { COLOR_SCHEMES, type Colors, type ColorSchemeName } from './theme'

/** Overrides the system's scheme for a subtree. */
export const ColorSchemeContext = createContext<ColorSchemeName | null>(null)

export function useColorSchemeName(): ColorSchemeName {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  return use(ColorSchemeContext) ?? systemScheme
}

export function useColors(): Colors {
  return COLOR_SCHEMES[useColorSchemeName()]
}
