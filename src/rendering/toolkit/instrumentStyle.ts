import type { Vector3 } from '../math'
import type { Label } from '../primitives'
import { packColor, packOpaqueColor, parseLinearColor } from './colors'

/** sRGB hex colors. */
export const INSTRUMENT_COLORS = {
  plate: '#16181B',
  grid: '#2A2D32',
  edge: '#4A4F56',
  tick: '#858B94',
  text: '#A3A9B3',
  title: '#E3E6EB',
}

/** `INSTRUMENT_COLORS` as vertex colors. */
export const INSTRUMENT_PAINTS = {
  plate: packColor(parseLinearColor(INSTRUMENT_COLORS.plate), 1),
  opaquePlate: packOpaqueColor(parseLinearColor(INSTRUMENT_COLORS.plate)),
  grid: packColor(parseLinearColor(INSTRUMENT_COLORS.grid), 1),
  edge: packColor(parseLinearColor(INSTRUMENT_COLORS.edge), 1),
  tick: packColor(parseLinearColor(INSTRUMENT_COLORS.tick), 1),
}

export function createScaleLabel(
  text: string,
  position: Vector3,
  options: Partial<Label> = {}
): Label {
  return {
    text,
    position,
    font: 'monospace',
    size: 14,
    color: INSTRUMENT_COLORS.text,
    align: 'center',
    ...options,
  }
}
