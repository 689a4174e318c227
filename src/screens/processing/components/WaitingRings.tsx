import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { css, useReducedMotion } from 'react-native-reanimated'

import { PALETTES } from '@/rendering/palettes'

const RING_COUNT = 14
const MAX_DIAMETER = 300
const CYCLE_MS = 2400
const RING_DELAY_MS = 110

const [OUTER_COLOR, INNER_COLOR] = PALETTES[0].speakerColors

const pulse = css.keyframes({
  '0%': { opacity: 0.35 },
  '20%': { opacity: 1 },
  '70%': { opacity: 0.35 },
  '100%': { opacity: 0.35 },
})

/** A wave through tilted rings, shown until there is a sculpture to draw. */
export function WaitingRings(): ReactElement {
  const isMotionReduced = useReducedMotion()
  return (
    <View style={styles.container}>
      {Array.from({ length: RING_COUNT }, (_, index) => {
        const fraction = (index + 1) / RING_COUNT
        const diameter = MAX_DIAMETER * fraction
        return (
          <Animated.View
            key={index}
            style={[
              styles.ring,
              {
                width: diameter,
                height: diameter,
                borderRadius: diameter / 2,
                borderColor: fraction > 0.45 ? OUTER_COLOR : INNER_COLOR,
                transform: [
                  { rotate: `${-85 + 60 * fraction}deg` },
                  { scaleY: 0.56 },
                ],
              },
              !isMotionReduced && {
                animationName: pulse,
                animationDuration: CYCLE_MS,
                animationDelay: index * RING_DELAY_MS,
                animationIterationCount: 'infinite',
              },
            ]}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderWidth: 2, opacity: 0.35 },
})
