/**
 * Nested rings that appear from the center outward, one per time step. Each
 * leans about an axis that turns from ring to ring, which folds the disc into a
 * spiral.
 */
import { estimatePercentiles } from '@/analysis/statistics'

import { clamp, lerp, smoothstep, TAU, type Vector3 } from '../math'
import type { Plane, PlanePose } from '../primitives'
import type { HomeView, Sculpture } from '../scene'
import { mergeGeometry } from '../toolkit/geometry'
import { createInstrumentStage } from '../toolkit/instrument'
import { createPath } from '../toolkit/points'
import { createRandom } from '../toolkit/random'
import { createDots, createStroke, type Dot } from '../toolkit/shapes'
import {
  getMean,
  integrateTrack,
  sampleTrack,
  scaleTrack,
  standardizeTrack,
} from '../toolkit/tracks'
import type { BuildContext, Visualization } from '../visualization'

const RING_COUNTS = { glow: 160, instrument: 110 }
const STROKE_MARGINS = { glow: 0.024, instrument: 0.05 }
const SEGMENT_COUNT = 150
/** Colors are computed for every this many points of a ring. */
const COLOR_STRIDE = 3
const LOBE_ORDERS = [2, 3, 4, 5]
const RIPPLE_ORDER = 17
const MAX_SPARK_COUNT = 130
const STACK_HEIGHT = 5
const PLAYHEAD_PERIOD_MS = 8_000
const PLAYHEAD_STEP_MS = 160

const VIEWS: Record<'glow' | 'instrument', HomeView> = {
  glow: {
    yaw: 0,
    pitch: 0.66,
    roll: 1,
    landscapeRoll: 0.2,
    distance: 3.5,
    startZoom: 3.2,
  },
  instrument: { yaw: 0, pitch: 0.36, roll: 0, distance: 20 },
}

const ANGLES = Array.from(
  { length: SEGMENT_COUNT + 1 },
  (_, i) => (TAU * i) / SEGMENT_COUNT
)
const COSINES = ANGLES.map(Math.cos)
const SINES = ANGLES.map(Math.sin)
/** Indexed by order; the phases differ so that lobes do not align. */
const WAVES = Array.from({ length: RIPPLE_ORDER + 1 }, (_, order) =>
  ANGLES.map((angle) => Math.cos(order * (angle + order)))
)

interface Ring extends PlanePose {
  radius: number
}

/** Properties of the whole sound, which make its sculpture recognizable. */
interface Form {
  /** Radians that the leaning axis turns; higher voices wind tighter. */
  winding: number
  /** The lean of the innermost ring; melodic sounds lean more. */
  lean: number
  /** Lobes around a ring; one more for each onset per second. */
  petalCount: number
  /** Relative to the radius; sustained sounds have deeper petals. */
  petalDepth: number
}

function getForm({ sound, features }: BuildContext): Form {
  const [low, median, high] = estimatePercentiles(
    features.getLogPitchTrack(),
    [0.1, 0.5, 0.9]
  )
  const onsetsPerSecond = (1000 * sound.onsetsMs.length) / sound.durationMs
  const sustain = getMean(features.getTrack('rmsDb'))
  return {
    winding: lerp(2.2, 7.5, smoothstep(6.5, 8.6, median)),
    lean: lerp(0.7, 1.3, smoothstep(0.2, 1.2, high - low)),
    petalCount: clamp(Math.round(2 + onsetsPerSecond), 3, 9),
    petalDepth: lerp(0.01, 0.12, smoothstep(0.45, 0.8, sustain)),
  }
}

/** Returns the pose and radius of the ring at a progress in [0, 1]. */
function createRingLayout(
  { getPropertyTrack, style }: BuildContext,
  form: Form
): (progress: number) => Ring {
  const height = getPropertyTrack('height', 1 / 18)
  const size = getPropertyTrack('size', 1 / 120)
  const twist = getPropertyTrack('twist', 1 / 24)
  const growth = integrateTrack(size.map((value) => 0.25 + value))
  const turn = integrateTrack(twist.map((value) => 0.4 + value))
  const totalGrowth = sampleTrack(growth, 1)
  // In the Instrument style, time also rises along the plates.
  const isStacked = style === 'instrument'

  return (progress) => {
    const extent = sampleTrack(growth, progress) / totalGrowth
    const lean =
      form.lean * (1 - progress) ** 0.8 +
      0.3 * (sampleTrack(twist, progress) - 0.5)
    const tilt = isStacked ? 0.3 * lean : lean
    const axisAngle = form.winding * sampleTrack(turn, progress)
    const cos = Math.cos(axisAngle)
    const sin = Math.sin(axisAngle)
    const lift = (sampleTrack(height, progress) - 0.5) * (0.05 + 0.13 * extent)
    return {
      radius: 0.06 + 0.94 * extent ** (isStacked ? 0.6 : 1.1),
      origin: [0, lift + (isStacked ? STACK_HEIGHT * progress : 0), 0],
      xAxis: [cos, 0, sin],
      yAxis: [-sin * Math.cos(tilt), -Math.sin(tilt), cos * Math.cos(tilt)],
    }
  }
}

/** A cosine around a ring; `amplitude` is relative to the radius. */
type Lobe = [order: number, amplitude: number]

function createOutline(radius: number, lobes: Lobe[]): number[] {
  const pointCount = SEGMENT_COUNT + 1
  const radii = new Array<number>(pointCount).fill(1)
  for (const [order, amplitude] of lobes) {
    const wave = WAVES[order]
    for (let i = 0; i < pointCount; i++) radii[i] += amplitude * wave[i]
  }
  const points = new Array<number>(2 * pointCount).fill(0)
  for (let i = 0; i < pointCount; i++) {
    points[2 * i] = radius * radii[i] * COSINES[i]
    points[2 * i + 1] = radius * radii[i] * SINES[i]
  }
  return points
}

function createRingPlanes(
  context: BuildContext,
  form: Form,
  getRing: (progress: number) => Ring
): Plane[] {
  const { sound, colors, features, style, getPropertyTrack } = context
  const isGlow = style === 'glow'
  const ringCount = Math.round(RING_COUNTS[style] * context.budgetShare ** 0.8)
  const intensity = getPropertyTrack('intensity', 0.25 / ringCount)
  const hue = getPropertyTrack('hue', 1 / ringCount)
  const turbulence = getPropertyTrack('turbulence', 1 / 40)
  const swell = scaleTrack(features.getTrack('rmsDb', 1 / 20))
  // Equalizes sounds that are loud throughout and sounds with rare peaks.
  const exposure =
    0.62 / (0.14 + 0.6 * getMean(intensity.map((value) => value ** 4)))
  const onsets = features.getTrack('onsetStrength')
  const lobeTracks = LOBE_ORDERS.map((_, j) =>
    standardizeTrack(features.getMfccTrack(j + 1, 1 / 25))
  )
  const random = createRandom(context.seed)

  return Array.from({ length: ringCount }, (_, index) => {
    const progress = index / (ringCount - 1)
    const birthMs = (index / ringCount) * sound.durationMs
    const ring = getRing(progress)
    const level = sampleTrack(intensity, progress)
    const ripple = sampleTrack(turbulence, progress)
    const strike = smoothstep(0.6, 1, sampleTrack(onsets, progress))
    const points = createOutline(ring.radius, [
      ...lobeTracks.map((track, j): Lobe => [
        LOBE_ORDERS[j],
        ((0.005 + 0.016 * ripple) * sampleTrack(track, progress)) /
          (1 + 0.7 * j),
      ]),
      [form.petalCount, form.petalDepth * sampleTrack(swell, progress)],
      [RIPPLE_ORDER, 0.006 * ripple ** 3],
    ])

    const speakerIndex = colors.getDominantSpeakerIndex(birthMs)
    const hueShift = 0.7 * level + 2.1 * sampleTrack(hue, progress) - 1.85
    const brightness = isGlow
      ? exposure *
        (0.07 + 0.6 * level ** 4 + 1.5 * strike) *
        (0.4 + 0.6 * ring.radius)
      : 0.16 + 0.7 * level ** 2
    const pointColors = new Uint32Array(SEGMENT_COUNT + 1)
    for (let i = 0; i <= SEGMENT_COUNT; i += COLOR_STRIDE) {
      const z =
        ring.radius * (COSINES[i] * ring.xAxis[2] + SINES[i] * ring.yAxis[2])
      const highlight = isGlow ? 0.22 + 1.7 * ((1 + COSINES[i]) / 2) ** 4 : 1
      const color = colors.getColor(
        speakerIndex,
        isGlow ? hueShift + 0.45 * COSINES[i] : 0.5 * hueShift,
        brightness * highlight * Math.exp(0.8 * z)
      )
      pointColors.fill(color, i, i + COLOR_STRIDE)
    }

    const shapes = [
      createStroke([{ points, colors: pointColors }], {
        birthMs,
        margin: STROKE_MARGINS[style],
      }),
    ]
    const sparkCount = isGlow ? MAX_SPARK_COUNT * strike * ring.radius : 0
    const sparks = Array.from({ length: sparkCount }, (): Dot => {
      const i = 2 * Math.floor(SEGMENT_COUNT * random())
      const spread = 1 + 0.07 * random() ** 3
      return {
        x: points[i] * spread + 0.02 * (random() - 0.5),
        y: points[i + 1] * spread + 0.02 * (random() - 0.5),
        radius: (0.002 + 0.005 * ring.radius) * (0.8 + random()),
        color: colors.getColor(speakerIndex, 0.4, 0.3 + 3 * random() ** 3),
      }
    })
    if (sparks.length > 0) shapes.push(createDots(sparks, birthMs))
    return { ...ring, shapes }
  })
}

function buildSculpture(context: BuildContext): Sculpture {
  const { sound, style, texts } = context
  const form = getForm(context)
  const getRing = createRingLayout(context, form)
  const planes = createRingPlanes(context, form, getRing)
  const stage =
    style === 'instrument'
      ? createInstrumentStage(context, {
          bottom: 0,
          top: STACK_HEIGHT,
          radius: 1.02,
        })
      : {}

  const pathLength = Math.max(
    100,
    Math.round(sound.durationMs / PLAYHEAD_STEP_MS)
  )
  const playheadPath = createPath(pathLength, (progress): Vector3 => {
    const { origin, xAxis, yAxis, radius } = getRing(progress)
    const angle = (TAU * progress * sound.durationMs) / PLAYHEAD_PERIOD_MS
    const x = radius * Math.cos(angle)
    const y = radius * Math.sin(angle)
    return [
      x * xAxis[0] + y * yAxis[0],
      origin[1] + y * yAxis[1],
      x * xAxis[2] + y * yAxis[2],
    ]
  })

  return {
    ...mergeGeometry({ planes }, stage),
    view: VIEWS[style],
    playheadPath,
    previewGain: 0.018,
    summary: texts('soundRings.summary', { ringCount: planes.length }),
  }
}

export const soundRings: Visualization = {
  id: 'sound-rings',
  defaultMappings: [
    { feature: 'rmsDb', property: 'height' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'spectralCentroid', property: 'hue' },
    { feature: 'mfcc', property: 'turbulence' },
    { feature: 'pitchHz', property: 'twist' },
  ],
  buildSculpture,
}
