/** Joins the loops of one voice into a surface that grows outward with time. */
import { lerp, TAU } from '../../math'
import type {
  GridMesh,
  MeshMaterial,
  PackedColor,
  Ribbons,
} from '../../primitives'
import {
  createGridMesh,
  createRibbonBuilder,
  setMeshPoint,
} from '../../toolkit/points'
import type { SpeakerClock } from '../../toolkit/speakerClocks'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { createKnot, findTip, type Form } from './knot'
import type { Harmonic } from './waveform'

const POINT_COUNT = 15_000
const COLUMN_COUNT = 380
const MATERIALS: Record<
  'glow' | 'instrument',
  Omit<MeshMaterial, 'isolinesPerStrip'>
> = {
  glow: {
    lighting: 'fold',
    isolineShare: 0.78,
    sheen: 0.8,
    trailExponent: 3.2,
  },
  instrument: {
    lighting: 'flat',
    isolineShare: 1,
    sheen: 0,
    trailExponent: 1.5,
  },
}
const ISOLINE_COUNTS = { glow: 108, instrument: 50 }
const EXPOSURES = { glow: 0.42, instrument: 0.24 }
/** Scales the hue shift; the Instrument style keeps nearly pure colors. */
const HUE_RANGES = { glow: 1, instrument: 0.25 }
const STRETCHES = { glow: 1.42, instrument: 1 }
const FIRST_SCALE = 0.22
/** Points further out turn further, which curves the petals. */
const SWIRL_STRENGTH = 0.38
const RIPPLES_PER_PETAL = 7
const RIM_HALF_WIDTH = 2
const INNER_SIZE = 0.62
const INNER_HUE_SHIFT = 1.5

export interface Voice {
  clock: SpeakerClock
  harmonics: Harmonic[]
  /** The position among the `shellCount` shells. */
  index: number
  shellCount: number
  /** A smaller, lighter copy that fills the gaps of a single voice. */
  isInner: boolean
}

export interface Shell extends Voice {
  /** Each row is a loop, from the oldest to the newest. */
  mesh: GridMesh
  rim: Ribbons
}

interface LoopPose {
  scale: number
  angle: number
  lift: number
  depth: number
  /** Relative to the radius. */
  ripple: number
}

function createMesh(
  { style, budgetShare }: BuildContext,
  shellCount: number
): GridMesh {
  const share = budgetShare / shellCount
  const columnCount = Math.round(COLUMN_COUNT * share ** 0.3)
  // The rim takes the points of one row.
  const rowCount = Math.floor((POINT_COUNT * share) / columnCount) - 1
  const lineCount = ISOLINE_COUNTS[style] * share ** 0.3
  const isolinesPerStrip = Math.max(1, Math.round(lineCount / rowCount))
  return createGridMesh(rowCount, columnCount, {
    ...MATERIALS[style],
    isolinesPerStrip,
  })
}

/** Returns the pose of the loop at a progress of the voice's clock. */
function createLoopLayout(
  { getPropertyTrack }: BuildContext,
  form: Form,
  { clock, harmonics, index, shellCount, isInner }: Voice
): (progress: number) => LoopPose {
  const sigma = clock.share / 10
  const [height, size, twist, turbulence] = [
    getPropertyTrack('height', sigma),
    getPropertyTrack('size', sigma / 2),
    getPropertyTrack('twist', sigma),
    getPropertyTrack('turbulence', sigma),
  ].map(clock.selectTrack)

  // The newest loops of all shells have one size and evenly spaced petals.
  const tip = findTip(createKnot(form, harmonics, 1, COLUMN_COUNT))
  const finalScale = (isInner ? INNER_SIZE : 1) / tip.radius
  const finalAngle = tip.angle + (TAU * index) / (form.order * shellCount)

  return (progress) => {
    const radiusScale = 0.6 + 0.8 * sampleTrack(size, progress)
    const turn = progress - 1 + 0.9 * (sampleTrack(twist, progress) - 0.5)
    return {
      scale: finalScale * radiusScale * lerp(FIRST_SCALE, 1, progress),
      angle: finalAngle + form.turn * turn,
      lift: 0.8 * (sampleTrack(height, progress) - 0.5),
      depth: 0.35 * (progress - 0.4),
      ripple: 0.14 * sampleTrack(turbulence, progress),
    }
  }
}

/** Returns the color of the loop at a progress of the voice's clock. */
function createLoopShading(
  { colors, style, getPropertyTrack }: BuildContext,
  { clock, shellCount, isInner }: Voice
): (progress: number) => PackedColor {
  const hue = clock.selectTrack(getPropertyTrack('hue', clock.share / 30))
  const intensity = clock.selectTrack(
    getPropertyTrack('intensity', clock.share / 35)
  )
  const exposure = EXPOSURES[style] / Math.sqrt(shellCount)
  return (progress) => {
    const level = sampleTrack(intensity, progress)
    const hueShift =
      (isInner ? INNER_HUE_SHIFT : 0) +
      1.9 * progress +
      4 * sampleTrack(hue, progress) -
      3.6
    return colors.getColor(
      clock.speakerIndex,
      HUE_RANGES[style] * hueShift,
      exposure * (0.11 + 1.9 * level * level)
    )
  }
}

export function createShell(
  context: BuildContext,
  form: Form,
  voice: Voice
): Shell {
  const { clock, harmonics } = voice
  const mesh = createMesh(context, voice.shellCount)
  const { rowCount, columnCount } = mesh
  const getPose = createLoopLayout(context, form, voice)
  const getColor = createLoopShading(context, voice)
  const stretch = STRETCHES[context.style]
  const rippleStep = (TAU * RIPPLES_PER_PETAL * form.order) / (columnCount - 1)
  const rim = createRibbonBuilder()
  const rimColor = context.colors.getColor(
    clock.speakerIndex,
    HUE_RANGES[context.style] * (voice.isInner ? INNER_HUE_SHIFT : 0.3),
    2
  )

  for (let row = 0; row < rowCount; row++) {
    const progress = row / (rowCount - 1)
    const birthMs = clock.getTimeMs(progress)
    const knot = createKnot(form, harmonics, progress, columnCount)
    const { scale, angle, lift, depth, ripple } = getPose(progress)
    const color = getColor(progress)
    for (let column = 0; column < columnCount; column++) {
      const radiusScale = scale * (1 + ripple * Math.sin(rippleStep * column))
      const u = radiusScale * knot[3 * column]
      const v = radiusScale * knot[3 * column + 1]
      const curl = angle + SWIRL_STRENGTH * form.turn * (u * u + v * v - 0.7)
      const cos = Math.cos(curl)
      const sin = Math.sin(curl)
      const x = u * cos - v * sin
      const y = stretch * (u * sin + v * cos) + lift
      const z = scale * knot[3 * column + 2] + depth
      setMeshPoint(mesh, row * columnCount + column, x, y, z, color, birthMs)
      if (row === rowCount - 1)
        rim.addPoint(x, y, z, RIM_HALF_WIDTH, rimColor, birthMs)
    }
  }
  return { ...voice, mesh, rim: rim.buildRibbons() }
}
