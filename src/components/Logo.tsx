import type { ReactElement } from 'react'
import Svg, { Ellipse, Rect } from 'react-native-svg'

const RINGS = [
  { cy: 73.5, rx: 18.5, ry: 5.5, stroke: '#5B8CFF' },
  { cy: 57, rx: 31, ry: 9, stroke: '#A67BFF' },
  { cy: 39.5, rx: 23.5, ry: 6.5, stroke: '#F0719B' },
  { cy: 25, rx: 14, ry: 4.5, stroke: '#FF8A4C' },
]

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill="#12122B" />
      {RINGS.map((ring) => (
        <Ellipse
          key={ring.cy}
          cx={50}
          fill="none"
          strokeWidth={4.5}
          {...ring}
        />
      ))}
    </Svg>
  )
}
