import type { ReactElement } from 'react'
import Svg, { Ellipse, Rect } from 'react-native-svg'

import {
  LOGO_BACKGROUND_COLOR,
  LOGO_RINGS,
  LOGO_STROKE_WIDTH,
} from './logoMark'

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={LOGO_BACKGROUND_COLOR} />
      {LOGO_RINGS.map((ring) => (
        <Ellipse
          key={ring.cy}
          cx={50}
          fill="none"
          strokeWidth={LOGO_STROKE_WIDTH}
          {...ring}
        />
      ))}
    </Svg>
  )
}
