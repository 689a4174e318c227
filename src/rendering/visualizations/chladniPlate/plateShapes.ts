import { lerp, smoothstep, type Vector3 } from '../../math'
import type { PlanePose, PlaneShape } from '../../primitives'
import {
  packOpaqueColor,
  parseLinearColor,
  type LinearColor,
} from '../../toolkit/colors'
import { INSTRUMENT_COLORS } from '../../toolkit/instrumentStyle'
import { createRectangle } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import type { Figure } from './figures'
import { METAL_SHADER, SAND_SHADER } from './shaders'

const SETTLING_MS = 900
const MIN_TINT = 0.06
const UNIT_SQUARE: [number, number, number, number] = [-1, -1, 1, 1]
const GRAY_METAL = packOpaqueColor(parseLinearColor(INSTRUMENT_COLORS.tick))

/** Where a horizontal plate lies. */
export interface Placement {
  center: Vector3
  halfSize: number
  /** Radians around the vertical axis. */
  turn: number
}

export function getHueShift({ properties }: Figure): number {
  return 3 * (properties.hue - 0.5)
}

/** Scales `color` to a peak of 1; the shader divides by each channel. */
function getTint(color: LinearColor): LinearColor {
  const peak = Math.max(...color)
  const [red, green, blue] = color.map((value) =>
    Math.max(value / peak, MIN_TINT)
  )
  return [red, green, blue]
}

export function createPlateShapes(
  { colors, style }: BuildContext,
  figure: Figure
): PlaneShape[] {
  const { speakerIndex, properties, m, n, symmetry, blend } = figure
  const isGlow = style === 'glow'
  const hueShift = getHueShift(figure)
  const tint = getTint(colors.getLinearColor(speakerIndex, hueShift - 0.6))
  const grainScatter = lerp(0.3, 2.5, properties.turbulence)
  const exposure = (isGlow ? 1 : 0.5) * lerp(1.4, 11, properties.intensity)
  return [
    createRectangle(UNIT_SQUARE, isGlow ? packOpaqueColor(tint) : GRAY_METAL, {
      isOpaque: true,
      shader: METAL_SHADER,
      uniforms: isGlow ? [0.007, 0] : [0.05, 0.06],
    }),
    createRectangle(UNIT_SQUARE, packOpaqueColor(tint), {
      shader: SAND_SHADER,
      uniforms: [m, n, symmetry, blend, grainScatter, exposure, ...tint],
    }),
  ]
}

/** The `signals` of `SAND_SHADER`. */
export function getSandSignals(
  { sound, features }: BuildContext,
  { startMs, endMs }: Figure,
  timeMs: number
): [settling: number, vibration: number] {
  // Nothing moves the sand of a silent sound.
  if (sound.phrases.length === 0) return [0, 0]
  const settlingMs = Math.min(SETTLING_MS, 0.6 * (endMs - startMs))
  const isSounding = timeMs >= startMs && timeMs < endMs
  return [
    smoothstep(-settlingMs, settlingMs, timeMs - startMs),
    isSounding ? features.getEnvelope(timeMs) ** 3 : 0,
  ]
}

export function getPlatePose({ center, halfSize, turn }: Placement): PlanePose {
  const cos = halfSize * Math.cos(turn)
  const sin = halfSize * Math.sin(turn)
  return { origin: center, xAxis: [cos, 0, -sin], yAxis: [sin, 0, cos] }
}

/** Horizontal planes hide each other by height, whatever their centers' depth. */
export function getSortDepth(y: number, towardCamera: Vector3): number {
  return towardCamera[1] < 0 ? -y : y
}
