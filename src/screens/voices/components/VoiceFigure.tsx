import { memo, type ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import type { Traits } from '@/domain/speaker'
import { createFigureRings, FIGURE_RADIUS } from '@/features/voices/voiceFigure'

const STROKE_WIDTH = 0.8
const VIEW_BOX_EXTENT = FIGURE_RADIUS + 2

interface VoiceFigureProps {
  traits: Traits
  color: string
  size: number
}

export const VoiceFigure = memo(function VoiceFigure({
  traits,
  color,
  size,
}: VoiceFigureProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-VIEW_BOX_EXTENT} ${-VIEW_BOX_EXTENT} ${2 * VIEW_BOX_EXTENT} ${2 * VIEW_BOX_EXTENT}`}
    >
      {createFigureRings(traits).map(({ path, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={color}
          strokeOpacity={opacity}
          strokeWidth={(STROKE_WIDTH * 2 * VIEW_BOX_EXTENT) / size}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  )
})
