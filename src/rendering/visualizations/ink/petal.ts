/** The motif of a light voice. */
import { lerp, smoothstep, TAU, type Vector3 } from '../../math'
import type { PlanePose } from '../../primitives'
import { getAxialBillboardPose } from '../../toolkit/billboard'
import { getPondPoint } from './pond'
import type { Shell, ShellParameters } from './shell'
import { applyFlow, flattenSurface, type Surface } from './surface'

const ROW_COUNT = 34
const COLUMN_COUNT = 24
const FOLD_CONTRAST = 1.65
/** Scatter the yaw at which petals are mirrored, so that few are at once. */
const MIRROR_SPREAD = 0.5
const MIRROR_ORDER = 997
const MIRROR_FADE = 0.08

interface PetalForm {
  length: number
  /** The half-width at the tip. */
  width: number
  /** The offset of the tip along x. */
  bend: number
  /** Radians from the root to the tip. */
  twist: number
  /** Radians; varies the pleats and the outline. */
  phase: number
}

/** A pleated sheet that opens along +y from a thread at the origin. */
function createPetal(form: PetalForm): Surface {
  const { length, width, bend, twist, phase } = form
  const { sin, cos } = Math
  const lateralPositions = Array.from(
    { length: COLUMN_COUNT },
    (_, column) => (2 * column) / (COLUMN_COUNT - 1) - 1
  )
  const depths = lateralPositions.map(
    (across) => 0.55 * across * across + 0.2 * sin(4.2 * across + 3 * phase)
  )
  const lengthReductions = lateralPositions.map(
    (across) => 0.11 * across ** 4 + 0.03 * sin(5 * across + 2 * phase)
  )
  const points = new Float32Array(3 * ROW_COUNT * COLUMN_COUNT)
  for (let row = 0, i = 0; row < ROW_COUNT; row++) {
    // Rows are denser toward the tip, where the sheet curls.
    const along = (row / (ROW_COUNT - 1)) ** 0.75
    const halfWidth = 0.036 + width * along ** 2.2
    const angle = phase + twist * along
    const cosine = halfWidth * cos(angle)
    const sine = halfWidth * sin(angle)
    const curl = along ** 4
    const centerX = bend * (0.4 * along * along + 0.6 * curl)
    const centerY = length * (1.14 * along - 0.14 * curl * along * along)
    for (let column = 0; column < COLUMN_COUNT; column++, i += 3) {
      const across = lateralPositions[column]
      const depth = depths[column]
      const x = across * cosine - depth * sine
      points[i] = centerX + x
      points[i + 1] =
        centerY - curl * (length * lengthReductions[column] + bend * x)
      points[i + 2] = across * sine + depth * cosine
    }
  }
  return {
    rowCount: ROW_COUNT,
    columnCount: COLUMN_COUNT,
    points,
    streakCount: 17,
    streakDepth: 1.25,
  }
}

/**
 * A petal is flattened as the home camera sees it, so from behind it would curl
 * inward. It fades and is mirrored where cos(yaw) passes `mirrorCosine`.
 */
function mirrorFromBehind(
  pose: PlanePose,
  towardCamera: Vector3,
  mirrorCosine: number
): PlanePose {
  const side =
    Math.cos(Math.atan2(towardCamera[0], towardCamera[2])) - mirrorCosine
  const { xAxis } = pose
  if (side < 0) pose.xAxis = [-xAxis[0], -xAxis[1], -xAxis[2]]
  pose.gain = smoothstep(0, MIRROR_FADE, Math.abs(side))
  return pose
}

export function createPetalShell(parameters: ShellParameters): Shell {
  const { progress, birthMs, height, size, turbulence, twist } = parameters
  const { source, pigment, density, stretch, random } = parameters
  const { direction, scale } = source
  const root = getPondPoint(progress, lerp(0.12, 0.42, random()))
  const outward = getPondPoint(progress, 1)
  const tiltAngle = (lerp(0.34, 0.07, height) + 0.08 * random()) / stretch
  const axis: Vector3 = [
    Math.sin(tiltAngle) * outward[0],
    Math.cos(tiltAngle) * direction,
    Math.sin(tiltAngle) * outward[2],
  ]
  const length = stretch * scale * lerp(0.7, 2, height)
  const width = Math.sqrt(scale) * lerp(0.07, 0.33, size)
  const surface = createPetal({
    length,
    width,
    bend: direction * (0.24 * outward[0] + 0.22 * (random() - 0.5)),
    twist: lerp(0, 7, twist),
    phase: TAU * random(),
  })
  applyFlow(surface.points, {
    amplitude: lerp(0.035, 0.135, turbulence),
    frequency: 4.8,
    offsetX: direction * root[0] + 0.5 * root[2],
    offsetY: 0.3 * random(),
  })
  const shape = flattenSurface(
    surface,
    random(),
    FOLD_CONTRAST + parameters.extraFoldContrast,
    (along) =>
      pigment(
        density *
          smoothstep(0, 0.2, along) *
          (0.3 + 0.45 * along + 0.5 * smoothstep(0.93, 1, along))
      )
  )
  const mirrorCosine = MIRROR_SPREAD * Math.cos(MIRROR_ORDER * progress)
  return {
    shape,
    // The last strip is the edge of the tip.
    outline: shape.positions.subarray(-4 * surface.columnCount),
    birthMs,
    pigment,
    root,
    tip: [
      root[0] + length * axis[0],
      length * axis[1],
      root[2] + length * axis[2],
    ],
    radius: width,
    getPose: (origin, growth, towardCamera) =>
      mirrorFromBehind(
        getAxialBillboardPose(origin, axis, towardCamera, growth),
        towardCamera,
        mirrorCosine
      ),
  }
}
