import { type ReactElement, useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

interface GlowProps {
  color: string
  /** Percentages of the parent's size. */
  centerX: string
  centerY: string
}

/** Fills its parent with a soft radial tint. */
export function Glow({ color, centerX, centerY }: GlowProps): ReactElement {
  const gradientId = useId()
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={centerX}
            cy={centerY}
            fx={centerX}
            fy={centerY}
            r="80%"
          >
            <Stop offset={0} stopColor={color} stopOpacity={0.2} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.06} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
