import { type ReactElement, useId } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

/** Offsets from the covered edge and opacities of an ease-out curve. */
const GRADIENT_STOPS = [
  [0, 1],
  [0.45, 0.9],
  [0.68, 0.68],
  [0.87, 0.22],
  [1, 0],
]

interface EdgeFadeProps {
  /** The edge of the parent at which `color` is opaque. */
  edge: 'top' | 'bottom'
  color: string
  /** Sets the height, or the opposite edge. */
  style: StyleProp<ViewStyle>
}

/** A vertical gradient from `color` to transparent that ignores touches. */
export function EdgeFade({ edge, color, style }: EdgeFadeProps): ReactElement {
  const gradientId = useId()
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0]
  return (
    <View style={[styles.fade, { [edge]: 0 }, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            {GRADIENT_STOPS.map(([offset, opacity]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
})
