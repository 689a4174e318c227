import { smoothstep } from '../../math'
import { packOpaqueColor } from '../../toolkit/colors'
import { getMean, sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { Terrain } from './terrain'

/** The share of a row's width over which each end fades out. */
const EDGE_FADE = 0.16
/** In columns; a shorter span would light each crag as a vertical streak. */
const SLOPE_RADIUS = 4
/** The mean height of typical speech. */
const REFERENCE_HEIGHT = 0.16

/** Values for each point of a `Terrain`. */
export interface Shading {
  colors: Uint32Array
  /** Opaque, and more saturated than the crest. */
  slopeColors: Uint32Array
  /** The brightness of the slope under the point, in [0, 1]. */
  glows: Float32Array
}

/** Lights the terrain from the left; higher points are brighter. */
export function shadeTerrain(
  { sound, colors, style, getPropertyTrack }: BuildContext,
  { rowCount, columnCount, xs, heights }: Terrain
): Shading {
  const isGlow = style === 'glow'
  const intensity = getPropertyTrack('intensity', 1 / 150)
  const hue = getPropertyTrack('hue', 1 / 100)
  const edgeFades = Array.from({ length: columnCount }, (_, column) =>
    smoothstep(0, EDGE_FADE, 0.5 - Math.abs(column / (columnCount - 1) - 0.5))
  )
  // Equalizes a continuous massif and a range of separate peaks.
  const relief = Math.min(1, (REFERENCE_HEIGHT / getMean(heights)) ** 0.6)
  const hueRange = isGlow ? 1 : 0.3
  const pointColors = new Uint32Array(heights.length)
  const slopeColors = new Uint32Array(heights.length)
  const glows = new Float32Array(heights.length)

  for (let row = 0; row < rowCount; row++) {
    const progress = row / (rowCount - 1)
    const speakerIndex = colors.getDominantSpeakerIndex(
      progress * sound.durationMs
    )
    const hueShift = 1.8 * sampleTrack(hue, progress) - 2.4
    const brightness =
      (0.16 + 1.4 * sampleTrack(intensity, progress)) *
      smoothstep(1.01, 0.92, progress)
    slopeColors.fill(
      packOpaqueColor(
        colors.getLinearColor(speakerIndex, hueRange * (hueShift + 0.5)),
        brightness
      ),
      row * columnCount,
      (row + 1) * columnCount
    )
    for (
      let column = SLOPE_RADIUS;
      column < columnCount - SLOPE_RADIUS;
      column++
    ) {
      const i = row * columnCount + column
      const height = relief * heights[i]
      const left = i - SLOPE_RADIUS
      const right = i + SLOPE_RADIUS
      const slope = (heights[right] - heights[left]) / (xs[right] - xs[left])
      const light = 0.55 + (0.45 * slope) / Math.sqrt(0.6 + slope * slope)
      pointColors[i] = colors.getColor(
        speakerIndex,
        hueRange * (hueShift + 2.9 * height),
        brightness *
          edgeFades[column] *
          (0.15 + height * (1.5 + 11 * height * height)) *
          (0.15 + 1.3 * light)
      )
      glows[i] = (isGlow ? 1 : 0.15) * height * (0.15 + light * light)
    }
  }
  return { colors: pointColors, slopeColors, glows }
}
