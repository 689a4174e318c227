import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { useColors } from './useColors'

/** A load that ends sooner shows no spinner, which would only flicker. */
const APPEARANCE_DELAY_MS = 250

/** A spinner centered in the free space; screen readers read `label`. */
export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const colors = useColors()
  return (
    <Animated.View
      accessible
      aria-label={label}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={styles.area}
    >
      <ActivityIndicator color={colors.textMuted} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
})
