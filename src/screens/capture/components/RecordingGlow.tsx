import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { useColors } from '@/components/useColors'

/** The red wash that rises from the bottom edge while the microphone is live. */
export function RecordingGlow({
  isVisible,
}: {
  isVisible: boolean
}): ReactElement {
  const { recordingSurface } = useColors()
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: isVisible ? 1 : 0,
          transitionProperty: 'opacity',
          transitionDuration: 300,
        },
      ]}
    >
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id="glow" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.5} stopColor={recordingSurface} stopOpacity={0} />
            <Stop offset={1} stopColor={recordingSurface} stopOpacity={0.9} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
    </Animated.View>
  )
}
