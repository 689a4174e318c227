/** Draws one voice's orbit as a feathered band of fine lines. */
import { smoothstep } from '../../math'
import type { GridMesh, MeshMaterial } from '../../primitives'
import {
  createGridMesh,
  MAX_MESH_COLUMN_COUNT,
  setMeshPoint,
} from '../../toolkit/points'
import type { SpeakerClock } from '../../toolkit/speakerClocks'
import { getMean, sampleTrackAt, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { OrbitSamples } from './orbit'
import type { Placement } from './placement'

const MATERIALS: Record<'glow' | 'instrument', MeshMaterial> = {
  glow: {
    lighting: 'flat',
    isolinesPerStrip: 8,
    isolineShare: 0.8,
    sheen: 0.95,
    spine: 6,
  },
  instrument: {
    lighting: 'flat',
    isolinesPerStrip: 1,
    isolineShare: 1,
    sheen: 0,
    spine: 8,
  },
}
const HALF_WIDTHS = { glow: 0.038, instrument: 0.018 }
const EXPOSURES = { glow: 0.032, instrument: 0.024 }
const REFERENCE_POINT_COUNT = 7_500
/** Scales the hue shift; the Instrument style keeps nearly pure colors. */
const HUE_RANGES = { glow: 1, instrument: 0.3 }
/** Each end of a strand fades over this many points. */
const TAPER_POINT_COUNT = 30
const MAX_TAPER = 0.2
const RIPPLE_AMPLITUDE = 0.05
const RIPPLE_FREQUENCY = 17

export interface Voice {
  clock: SpeakerClock
  samples: OrbitSamples
  /** The orbit is cut into this many strands, which all grow at once. */
  strandCount: number
  placement: Placement
}

export interface Band {
  meshes: GridMesh[]
  /** The center line, three values a point. */
  positions: Float32Array
  /** The clock progress of each point; it restarts with each strand. */
  progress: Float32Array
}

/** A fraction of the duration that is long enough to bend loops without kinks. */
function getBendSigma({ strandCount, clock }: Voice): number {
  return Math.max(0.012 * strandCount * clock.share, 0.004)
}

/**
 * Applies the sound's height, size, twist and turbulence, then the placement.
 * `crossings` point across the band.
 */
function bendOrbit(
  { getPropertyTrack }: BuildContext,
  voice: Voice,
  progress: Track
): { positions: Float32Array; crossings: Float32Array } {
  const { scale, stretch, center, yaw, roll, swirl } = voice.placement
  const sigma = getBendSigma(voice)
  const [heights, sizes, twists, turbulences] = [
    getPropertyTrack('height', 2 * sigma),
    getPropertyTrack('size', sigma),
    getPropertyTrack('twist', sigma),
    getPropertyTrack('turbulence', sigma),
  ].map((track) => sampleTrackAt(voice.clock.selectTrack(track), progress))
  const source = voice.samples.positions
  const { divergences } = voice.samples
  const positions = new Float32Array(source.length)
  const crossings = new Float32Array(source.length)
  const pointCount = progress.length
  const [centerX, centerY, centerZ] = center
  const { sin, cos } = Math

  for (let point = 0, i = 0; point < pointCount; point++, i += 3) {
    const sourceX = source[i]
    const sourceY = source[i + 1]
    const sourceZ = source[i + 2]
    const ripple = RIPPLE_AMPLITUDE * turbulences[point]
    const u = sourceX + ripple * sin(RIPPLE_FREQUENCY * sourceY)
    const y = sourceY + ripple * sin(RIPPLE_FREQUENCY * sourceX)
    const twisting = twists[point] - 0.5
    const turn = yaw + 1.6 * y * twisting
    const turnCos = cos(turn)
    const turnSin = sin(turn)
    const x = u * turnCos + sourceZ * turnSin
    const z = sourceZ * turnCos - u * turnSin
    const curl =
      roll + (swirl + 1.4 * twisting) * (Math.tanh(x * x + y * y) - 0.45)
    const radiusScale = scale * (0.68 + 0.5 * sizes[point])
    const rise = stretch * (0.88 + 0.24 * heights[point])
    const curlCos = radiusScale * cos(curl)
    const curlSin = radiusScale * sin(curl)
    positions[i] = centerX + x * curlCos - y * curlSin
    positions[i + 1] = centerY + rise * (x * curlSin + y * curlCos)
    positions[i + 2] = centerZ + radiusScale * z

    const dx = divergences[i] * turnCos + divergences[i + 2] * turnSin
    const dy = divergences[i + 1]
    crossings[i] = dx * curlCos - dy * curlSin
    crossings[i + 1] = rise * (dx * curlSin + dy * curlCos)
    crossings[i + 2] =
      radiusScale * (divergences[i + 2] * turnCos - divergences[i] * turnSin)
  }
  return { positions, crossings }
}

/** Loud passages are wide and bright; fast ones shift toward the light hue. */
function shadeOrbit(
  { colors, style, getPropertyTrack }: BuildContext,
  voice: Voice,
  progress: Track
): { pointColors: Uint32Array; halfWidths: Float32Array } {
  const { clock, samples, strandCount } = voice
  const sigma = getBendSigma(voice)
  const hue = clock.selectTrack(getPropertyTrack('hue', sigma))
  const intensity = clock.selectTrack(getPropertyTrack('intensity', sigma / 5))
  const pointCount = progress.length
  // Equalizes long and short orbits, and sounds with many and few peaks.
  const exposure =
    (EXPOSURES[style] * (REFERENCE_POINT_COUNT / pointCount) ** 0.5) /
    (0.25 + getMean(intensity.map((level) => level ** 3)))

  const taper = Math.min(
    MAX_TAPER,
    (TAPER_POINT_COUNT * strandCount) / pointCount
  )

  const levels = sampleTrackAt(intensity, progress)
  const hues = sampleTrackAt(hue, progress)
  const pointColors = new Uint32Array(pointCount)
  const halfWidths = new Float32Array(pointCount)
  for (let point = 0; point < pointCount; point++) {
    const position = progress[point]
    const level = levels[point]
    const speed = Math.min(samples.speeds[point], 1.8)
    const fade = smoothstep(
      0.1 * taper,
      taper,
      Math.min(position, 1 - position)
    )
    const hueShift =
      1.15 * Math.tanh(2 * (speed - 1)) + 2.2 * hues[point] - 2.15
    pointColors[point] = colors.getColor(
      clock.speakerIndex,
      HUE_RANGES[style] * hueShift,
      fade *
        exposure *
        (0.07 + 1.8 * level * level * level) *
        (0.3 + 0.7 * speed)
    )
    halfWidths[point] = HALF_WIDTHS[style] * (0.3 + level)
  }
  return { pointColors, halfWidths }
}

export function createBand(context: BuildContext, voice: Voice): Band {
  const { clock, samples, strandCount } = voice
  const progress = samples.progress.map((value) => (value * strandCount) % 1)
  const { positions, crossings } = bendOrbit(context, voice, progress)
  const { pointColors, halfWidths } = shadeOrbit(context, voice, progress)
  const meshCount = Math.ceil(progress.length / MAX_MESH_COLUMN_COUNT)
  const columnCount = Math.floor(progress.length / meshCount)

  const meshes = Array.from({ length: meshCount }, (_, meshIndex) => {
    const mesh = createGridMesh(2, columnCount, MATERIALS[context.style])
    for (let column = 0; column < columnCount; column++) {
      // Consecutive meshes share a point.
      const point = meshIndex * (columnCount - 1) + column
      const i = 3 * point
      const birthMs = clock.getTimeMs(progress[point])
      for (let row = 0; row < 2; row++) {
        const offset = (2 * row - 1) * halfWidths[point]
        setMeshPoint(
          mesh,
          row * columnCount + column,
          positions[i] + offset * crossings[i],
          positions[i + 1] + offset * crossings[i + 1],
          positions[i + 2] + offset * crossings[i + 2],
          pointColors[point],
          birthMs
        )
      }
    }
    return mesh
  })
  return { meshes, positions, progress }
}
