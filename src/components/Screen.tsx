import type { ReactElement, ReactNode } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useColors, useColorSchemeName } from './useColors'
import { useIsScreenFocused } from './useIsScreenFocused'

interface ScreenProps {
  children: ReactNode
  /** Drawn behind `children`, under the status bar too. */
  background?: ReactNode
}

/**
 * Paints the background, styles the status bar and insets the top. The bottom
 * inset belongs to the last child, so that lists scroll under the home bar.
 */
export function Screen({ children, background }: ScreenProps): ReactElement {
  const colors = useColors()
  const isDark = useColorSchemeName() === 'dark'
  const insets = useSafeAreaInsets()
  const isFocused = useIsScreenFocused()
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {/* The last StatusBar to mount wins, even on a covered screen. */}
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {background}
      <View style={[styles.content, { paddingTop: insets.top }]}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
})
