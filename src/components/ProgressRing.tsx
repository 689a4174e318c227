import type { ReactElement } from 'react'
import Svg, { Circle } from 'react-native-svg'

import { useColors } from './useColors'

const STROKE_WIDTH_RATIO = 0.09
/** A shorter arc would not read as progress that has begun. */
const MIN_ARC_FRACTION = 0.06

interface ProgressRingProps {
  /** In [0, 1]. */
  fraction: number
  size: number
}

/** Decorative; the text beside it carries the value. */
export function ProgressRing({
  fraction,
  size,
}: ProgressRingProps): ReactElement {
  const colors = useColors()
  const strokeWidth = size * STROKE_WIDTH_RATIO
  const center = size / 2
  const radius = center - strokeWidth
  const circumference = 2 * Math.PI * radius
  const circle = { cx: center, cy: center, r: radius, strokeWidth }
  return (
    <Svg width={size} height={size} fill="none" aria-hidden>
      <Circle {...circle} stroke={colors.border} />
      <Circle
        {...circle}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[
          circumference * Math.max(fraction, MIN_ARC_FRACTION),
          circumference,
        ]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  )
}
