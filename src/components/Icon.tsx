import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import type { ReactElement } from 'react'

import type { ColorName } from './theme'
import { useColors } from './useColors'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** A color outside the theme; it overrides `color`. */
  tint?: string
}

/** A decorative glyph; the control around it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'text',
  tint,
}: IconProps): ReactElement {
  const colors = useColors()
  return (
    <Lucide name={name} size={size} color={tint ?? colors[color]} aria-hidden />
  )
}
