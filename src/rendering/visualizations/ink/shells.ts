/** One shell for each accent, released from the pond where it is spoken. */
import { VISUAL_PROPERTIES } from '@/domain/viewState'

import { clamp, lerp, smoothstep, TAU, type Vector3 } from '../../math'
import type { PlanePose, PlaneShape } from '../../primitives'
import {
  getAxialBillboardPose,
  getBillboardPose,
} from '../../toolkit/billboard'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { createPetal, createVortexRing } from './motifs'
import { createPigment, type Pigment } from './pigment'
import { getPondPoint, POND_PITCH } from './pond'
import { findAccents, type Accent, type InkSource } from './sources'
import { applyFlow, flattenSurface } from './surface'

const MAX_SHELL_COUNTS = { light: 32, heavy: 22 }
const MIN_SHELL_COUNT = 14
const SHELLS_PER_SECOND = 2
const PROPERTY_SIGMA = 1 / 600
/** Between the plates the form is taller, and its light is in the folds. */
const STYLES = {
  glow: { stretch: 1, foldBoost: 0 },
  instrument: { stretch: 1.5, foldBoost: 1.1 },
}

export interface Shell {
  shape: PlaneShape
  outline?: Float32Array
  birthMs: number
  pigment: Pigment
  /** The point of release on the pond. */
  root: Vector3
  /** The tip of a petal, or the center of a vortex ring. */
  tip: Vector3
  radius: number
  /** `growth` runs from 0 at the release to 1. */
  getPose(root: Vector3, growth: number, towardCamera: Vector3): PlanePose
}

/** The mapped properties at an accent, each in [0, 1]. */
interface ShellProperties extends Accent {
  height: number
  size: number
  density: number
  turbulence: number
  twist: number
  pigment: Pigment
  /** Multiplies the distance from the pond. */
  stretch: number
  /** Added to the fold contrast of the motif. */
  foldBoost: number
}

function createPetalShell(
  { direction, scale }: InkSource,
  properties: ShellProperties,
  random: () => number
): Shell {
  const { progress, height, size, density, turbulence, twist, pigment } =
    properties
  const { stretch, foldBoost } = properties
  const root = getPondPoint(progress, lerp(0.12, 0.42, random()))
  const outward = getPondPoint(progress, 1)
  const lean = (lerp(0.34, 0.07, height) + 0.08 * random()) / stretch
  const axis: Vector3 = [
    Math.sin(lean) * outward[0],
    Math.cos(lean) * direction,
    Math.sin(lean) * outward[2],
  ]
  const length = stretch * scale * lerp(0.7, 2, height)
  const width = Math.sqrt(scale) * lerp(0.12, 0.3, size)
  const surface = createPetal({
    length,
    width,
    bend: direction * (0.24 * outward[0] + 0.22 * (random() - 0.5)),
    twist: lerp(0.5, 6, twist),
    phase: TAU * random(),
  })
  applyFlow(surface.points, {
    amplitude: lerp(0.045, 0.105, turbulence),
    frequency: 4.8,
    offsetX: direction * root[0] + 0.5 * root[2],
    offsetY: 0.3 * random(),
  })
  const shape = flattenSurface(
    surface,
    500 * random(),
    1.65 + foldBoost,
    (along) =>
      pigment(
        density *
          smoothstep(0, 0.2, along) *
          (0.3 + 0.45 * along + 0.5 * smoothstep(0.93, 1, along))
      )
  )
  return {
    shape,
    // The last strip is the edge of the tip.
    outline: shape.positions.subarray(-4 * surface.columnCount),
    birthMs: properties.birthMs,
    pigment,
    root,
    tip: [
      root[0] + length * axis[0],
      length * axis[1],
      root[2] + length * axis[2],
    ],
    radius: width,
    getPose: (origin, growth, towardCamera) =>
      getAxialBillboardPose(origin, axis, towardCamera, growth),
  }
}

function createRingShell(
  { direction, scale }: InkSource,
  properties: ShellProperties,
  random: () => number
): Shell {
  const { progress, height, size, density, turbulence, twist, pigment } =
    properties
  const { stretch, foldBoost } = properties
  const root = getPondPoint(progress, lerp(0.3, 0.72, random()))
  const depth = scale * (0.32 + 1.75 * height ** 1.55)
  const radius = (0.14 + 0.075 * depth) * lerp(0.8, 1.35, size)
  // Deep rings drift toward the axis, so the cloud ends in a point.
  const drift = 0.22 - 0.25 * depth * depth
  const [offsetX, offsetZ] = [root[0], root[2]].map(
    (value) => drift * value + 1.1 * radius * (random() - 0.5)
  )
  const offset: Vector3 = [offsetX, direction * stretch * depth, offsetZ]
  const axis: Vector3 = [0, direction, 0]
  const surface = createVortexRing({
    radius,
    tilt: direction * POND_PITCH + 0.5 * (random() - 0.5),
    roll: 1.3 * (twist - 0.5),
    lobeCount: 3 + Math.floor(3 * random()),
    phase: TAU * random(),
  })
  applyFlow(surface.points, {
    amplitude: radius * lerp(0.09, 0.19, turbulence),
    frequency: 3.1 / radius,
    offsetX: 9 * random(),
    offsetY: 9 * random(),
  })

  function getCenter(origin: Vector3, growth: number): Vector3 {
    return [
      origin[0] + growth * offset[0],
      growth * offset[1],
      origin[2] + growth * offset[2],
    ]
  }

  return {
    shape: flattenSurface(surface, 500 * random(), 1.15 + foldBoost, (along) =>
      pigment(
        0.42 * density * smoothstep(0, 0.12, along) * smoothstep(1, 0.85, along)
      )
    ),
    birthMs: properties.birthMs,
    pigment,
    root,
    tip: getCenter(root, 1),
    radius,
    getPose: (origin, growth, towardCamera) =>
      getBillboardPose(
        getCenter(origin, growth),
        axis,
        towardCamera,
        growth ** 0.7
      ),
  }
}

/** Spreads `values` evenly over [0, 1]; equal values stay equal. */
function getRanks(values: number[]): number[] {
  return values.map((value) => {
    const lowerCount = values.filter((other) => other < value).length
    const equalCount = values.filter((other) => other === value).length
    return (lowerCount + equalCount / 2) / values.length
  })
}

export function createShells(
  context: BuildContext,
  source: InkSource,
  random: () => number
): Shell[] {
  const { sound, style, budgetShare, getPropertyTrack } = context
  const count = clamp(
    (SHELLS_PER_SECOND * sound.durationMs) / 1000,
    MIN_SHELL_COUNT,
    MAX_SHELL_COUNTS[source.weight] * source.scale
  )
  const accents = findAccents(context, source, Math.floor(count * budgetShare))
  const [heights, sizes, intensities, hues, turbulences, twists] =
    VISUAL_PROPERTIES.map((property) => {
      const track = getPropertyTrack(property, PROPERTY_SIGMA)
      return accents.map(({ progress }) => sampleTrack(track, progress))
    })
  // Accents are all loud, so only their ranks tell them apart.
  const [heightRanks, sizeRanks, intensityRanks] = [
    heights,
    sizes,
    intensities,
  ].map(getRanks)
  const createShell =
    source.weight === 'light' ? createPetalShell : createRingShell

  return accents.map((accent, i) =>
    createShell(
      source,
      {
        ...accent,
        height: clamp(
          heightRanks[i] +
            0.3 * (random() - 0.5) * (1 - Math.abs(2 * heightRanks[i] - 1))
        ),
        size: sizeRanks[i],
        density: lerp(0.6, 1.3, intensityRanks[i]) / Math.sqrt(budgetShare),
        stretch: STYLES[style].stretch,
        turbulence: turbulences[i],
        twist: twists[i],
        foldBoost: STYLES[style].foldBoost,
        pigment: createPigment(context, source, hues[i]),
      },
      random
    )
  )
}
