import { computeDotProduct } from '../../draw/projection'
import { lerp, smoothstep, type Vector3 } from '../../math'
import {
  HIDDEN_POSE,
  type FrameContext,
  type Plane,
  type PlanePose,
} from '../../primitives'
import { createRectangle } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import type { Cascade } from './cascade'
import type { Figure } from './figures'
import {
  createPlateShapes,
  getHueShift,
  getPlatePose,
  getSandSignals,
  getSortDepth,
} from './plateShapes'
import { SPILL_SHADER } from './shaders'

/** The gain of the oldest plates. */
const MIN_GAIN = 0.53

/** Sand that falls from the nearer of the two edges along `axis` of `plate`. */
function getSpillPose(
  plate: PlanePose,
  axis: 'xAxis' | 'yAxis',
  spillLength: number,
  towardCamera: Vector3
): PlanePose {
  const outward = axis === 'xAxis' ? plate.yAxis : plate.xAxis
  const side = computeDotProduct(towardCamera, outward) < 0 ? -1 : 1
  const [x, y, z] = plate.origin
  return {
    origin: [x + side * outward[0], y, z + side * outward[2]],
    xAxis: plate[axis],
    yAxis: [0, -spillLength * Math.hypot(outward[0], outward[2]), 0],
    gain: plate.gain,
    sortDepth: getSortDepth(y - 0.01, towardCamera),
  }
}

/** The plate of `figures[index]`, and the sand that spills over its edges. */
export function createGlowPlanes(
  context: BuildContext,
  { stairCount, getTopIndex, getPlacement }: Cascade,
  figures: Figure[],
  index: number
): Plane[] {
  const figure = figures[index]
  const finalPose = getPlatePose(getPlacement(index, figures.length - 1))
  // A plate on the disc no longer moves, so frames reuse its pose.
  const tilePose = { ...finalPose }
  const spillLength = 0.7 + 0.45 * figure.properties.intensity
  const brightness = lerp(0.55, 1.3, figure.properties.intensity)

  function getPose({ timeMs, towardCamera }: FrameContext): PlanePose {
    const topIndex = getTopIndex(timeMs)
    const age = topIndex - index
    if (age <= -1) return HIDDEN_POSE
    const pose =
      age >= stairCount ? tilePose : getPlatePose(getPlacement(index, topIndex))
    pose.gain =
      brightness * (age < 0 ? 1 + age : MIN_GAIN + (1 - MIN_GAIN) * 0.22 ** age)
    pose.signals = getSandSignals(context, figure, timeMs)
    pose.sortDepth = getSortDepth(pose.origin[1], towardCamera)
    return pose
  }

  function createSpill(axis: 'xAxis' | 'yAxis', seed: number): Plane {
    const color = context.colors.getColor(
      figure.speakerIndex,
      getHueShift(figure) - 0.4,
      1.2
    )
    return {
      ...getSpillPose(finalPose, axis, 0.6 * spillLength, [0, 0, 1]),
      shapes: [
        createRectangle([-1, 0, 1, 1], color, {
          shader: SPILL_SHADER,
          uniforms: [seed],
        }),
      ],
      getPose(frame) {
        const age = getTopIndex(frame.timeMs) - index
        if (age <= -1 || age >= stairCount) return HIDDEN_POSE
        const plate = getPose(frame)
        const vibration = plate.signals?.[1] ?? 0
        const length =
          spillLength *
          (1 + 0.5 * vibration) *
          smoothstep(stairCount, stairCount - 1, age)
        return getSpillPose(plate, axis, length, frame.towardCamera)
      },
    }
  }

  return [
    { ...finalPose, shapes: createPlateShapes(context, figure), getPose },
    createSpill('xAxis', 1 + (index % 3)),
    createSpill('yAxis', 2 + (index % 2)),
  ]
}
