/**
 * Nested rings that appear from the center outward, one per time step. Each
 * leans about an axis that turns from ring to ring, which folds the disc into a
 * spiral.
 */
import { lerp, smoothstep, TAU, type Vector3 } from '../../math'
import type { Plane } from '../../primitives'
import type { HomeView, Sculpture } from '../../scene'
import { createInstrumentStage } from '../../toolkit/instrument'
import { createPath, samplePath } from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import { createDots, createStroke, type Dot } from '../../toolkit/shapes'
import {
  getMean,
  sampleTrack,
  scaleTrack,
  standardizeTrack,
} from '../../toolkit/tracks'
import type { BuildContext, Visualization } from '../../visualization'
import {
  createRingLayout,
  getForm,
  STACK_HEIGHT,
  type Form,
  type Ring,
} from './layout'
import { createLiveRings } from './liveRings'
import {
  COSINES,
  createOutline,
  RIPPLE_ORDER,
  SEGMENT_COUNT,
  SINES,
  type Lobe,
} from './outline'

const RING_COUNTS = { glow: 160, instrument: 110 }
const STROKE_MARGINS = { glow: 0.024, instrument: 0.05 }
/** Colors are computed for every this many points of a ring. */
const COLOR_STRIDE = 3
const LOBE_ORDERS = [2, 3, 4, 5]
const MAX_SPARK_COUNT = 130
const STAGE_LAYOUT = { bottom: 0, top: STACK_HEIGHT, radius: 1.02 }
const PLAYHEAD_PERIOD_MS = 8_000
const PLAYHEAD_STEP_MS = 160

const VIEWS: Record<'glow' | 'instrument', HomeView> = {
  glow: {
    yaw: 0,
    pitch: 0.72,
    roll: 1,
    landscapeRoll: 0.2,
    distance: 3.5,
    startZoom: 4,
  },
  instrument: { yaw: 0, pitch: 0.36, roll: 0, distance: 20 },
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
  const smoothedLoudness = scaleTrack(features.getTrack('rmsDb', 1 / 20))
  // Equalizes sounds that are loud throughout and sounds with rare peaks.
  const exposure =
    0.85 / (0.14 + 0.6 * getMean(intensity.map((value) => value ** 4)))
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
        ((0.003 + 0.02 * ripple) * sampleTrack(track, progress)) /
          (1 + 0.7 * j),
      ]),
      [
        form.petalCount,
        form.petalDepth * sampleTrack(smoothedLoudness, progress),
      ],
      [RIPPLE_ORDER, 0.008 * ripple ** 3],
    ])

    const speakerIndex = colors.getDominantSpeakerIndex(birthMs)
    const hueShift = 0.7 * level + 2.1 * sampleTrack(hue, progress) - 1.85
    const brightness = isGlow
      ? exposure *
        (0.1 + 0.6 * level ** 4 + 1.5 * strike) *
        (0.55 + 0.45 * ring.radius)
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
      origin[0] + x * xAxis[0] + y * yAxis[0],
      origin[1] + y * yAxis[1],
      origin[2] + x * xAxis[2] + y * yAxis[2],
    ]
  })

  // A close-up centers the rings, then follows the playhead once they outgrow it.
  const focusPath = createPath(pathLength, (progress): Vector3 => {
    const { origin } = getRing(progress)
    const [x, y, z] = samplePath(playheadPath, progress)
    const weight = smoothstep(0.05, 0.5, progress)
    return [
      lerp(origin[0], x, weight),
      lerp(origin[1], y, weight),
      lerp(origin[2], z, weight),
    ]
  })

  return {
    planes:
      style === 'glow'
        ? [...planes, ...createLiveRings(context, form, getRing)]
        : planes,
    createStage:
      style === 'instrument'
        ? (shape) => createInstrumentStage(context, STAGE_LAYOUT, shape)
        : undefined,
    view: VIEWS[style],
    playheadPath,
    focusPath,
    previewGain: 0.04,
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
