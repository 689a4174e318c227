/** The motif of a heavy voice. */
import { lerp, smoothstep, TAU, type Vector3 } from '../../math'
import { getBillboardPose } from '../../toolkit/billboard'
import { getPondPoint, POND_PITCH } from './pond'
import type { Shell, ShellParameters } from './shell'
import { applyFlow, flattenSurface, type Surface } from './surface'

const ROW_COUNT = 27
const COLUMN_COUNT = 55
const TURN_COUNT = 1.3
const FOLD_CONTRAST = 1.3
/** The extremes of a ring with radius 1, for framing. */
const OUTLINE = new Float32Array([-1.3, 0, 1.3, 0, 0, -1.1, 0, 1.1])

interface RingForm {
  radius: number
  /** Radians about the x axis; shows the opening of the ring. */
  tilt: number
  /** Radians about the z axis. */
  roll: number
  lobeCount: number
  /** Radians; turns the lobes. */
  phase: number
}

/** A spiral revolved about y: the rolled-up sheet of a drop in water. */
function createVortexRing(form: RingForm): Surface {
  const { radius, tilt, roll, lobeCount, phase } = form
  const { sin, cos } = Math
  const angles = Array.from(
    { length: COLUMN_COUNT },
    (_, column) => TAU * (column / (COLUMN_COUNT - 1) + 0.25)
  )
  const cosines = angles.map(cos)
  const sines = angles.map(sin)
  const lobes = angles.map(
    (angle) => sin(lobeCount * angle + phase) + 0.6 * sin(2 * angle - 3 * phase)
  )
  const [tiltCos, tiltSin] = [radius * cos(tilt), radius * sin(tilt)]
  const [rollCos, rollSin] = [cos(roll), sin(roll)]
  const points = new Float32Array(3 * ROW_COUNT * COLUMN_COUNT)
  for (let row = 0, i = 0; row < ROW_COUNT; row++) {
    const along = row / (ROW_COUNT - 1)
    const angle = TAU * (0.47 - TURN_COUNT * along)
    const tubeRadius = 0.54 * (1 - 0.68 * along)
    const outward = tubeRadius * cos(angle)
    const forward = 1.15 * tubeRadius * sin(angle)
    for (let column = 0; column < COLUMN_COUNT; column++, i += 3) {
      const lobe = lobes[column]
      const radiusScale = 1 + 0.2 * lobe
      const distance = 0.62 + 0.05 * lobe + outward * radiusScale
      const height = forward * radiusScale + 0.13 * lobe * distance
      const x = radius * distance * cosines[column]
      const z = distance * sines[column]
      const y = height * tiltCos - z * tiltSin
      points[i] = x * rollCos - y * rollSin
      points[i + 1] = x * rollSin + y * rollCos
      points[i + 2] = height * tiltSin + z * tiltCos
    }
  }
  return {
    rowCount: ROW_COUNT,
    columnCount: COLUMN_COUNT,
    points,
    streakCount: 24,
    streakDepth: 0.8,
  }
}

export function createRingShell(parameters: ShellParameters): Shell {
  const { progress, birthMs, height, size, turbulence, twist } = parameters
  const { source, pigment, density, stretch, random } = parameters
  const { direction, scale } = source
  const root = getPondPoint(progress, lerp(0.3, 0.72, random()))
  const depth = scale * (0.32 + 1.85 * height ** 1.8)
  const radius = (0.14 + 0.075 * depth) * lerp(0.65, 1.42, size)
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
    roll: 1.8 * (twist - 0.5),
    lobeCount: 3 + Math.floor(3 * random()),
    phase: TAU * random(),
  })
  applyFlow(surface.points, {
    amplitude: radius * lerp(0.06, 0.22, turbulence),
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
    shape: flattenSurface(
      surface,
      random(),
      FOLD_CONTRAST + parameters.extraFoldContrast,
      (along) =>
        pigment(
          density *
            lerp(0.44, 0.2, along) *
            smoothstep(0, 0.12, along) *
            smoothstep(1, 0.85, along)
        )
    ),
    outline: OUTLINE.map((value) => value * radius),
    birthMs,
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
