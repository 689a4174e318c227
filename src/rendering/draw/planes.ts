import type {
  SkPaint,
  SkRuntimeEffect,
  SkVertices,
} from '@shopify/react-native-skia'

import type { Plane, PlanePose, PlaneShape } from '../primitives'
import { getRevealGain } from '../reveal'
import type { DrawContext, DrawFunction, RetainContext } from './context'
import { computeDotProduct } from './projection'
import { PLANE_PREAMBLE } from './shaders'
import {
  BLEND_DESTINATION,
  BLEND_MODULATE,
  BLEND_SCREEN,
  TRIANGLE_STRIP,
  TRIANGLES,
} from './skia'

/** The number of floats that `PLANE_PREAMBLE` declares. */
const PREAMBLE_UNIFORM_COUNT = 16
const MAX_GAIN = 1.5

interface RetainedShape {
  vertices: SkVertices
  effect: SkRuntimeEffect | null
  paint: SkPaint
  uniforms: number[]
  birthMs: number
}

interface PosedPlane {
  pose: PlanePose
  shapes: RetainedShape[]
  depth: number
}

function drawPlanes(context: DrawContext, planes: PosedPlane[]): void {
  const { canvas, projection, object, timeMs, completion, previewGain, waves } =
    context
  const [xx, xy, xz, x0] = projection.x
  const [yx, yy, yz, y0] = projection.y
  const [wx, wy, wz, w0] = projection.w
  const fog = object.fog * projection.distance
  const { lineScale, lineGain } = projection
  const [firstDistanceMs, firstStrength, secondDistanceMs, secondStrength] =
    waves
  const matrix = [0, 0, 0, 0, 0, 0, 0, 0, 0]

  for (let index = 0; index < planes.length; index++) {
    const { pose, shapes } = planes[index]
    const { gain = 1, signals } = pose
    for (let column = 0; column < 3; column++) {
      const vector =
        column === 0 ? pose.xAxis : column === 1 ? pose.yAxis : pose.origin
      const x = vector[0]
      const y = vector[1]
      const z = vector[2]
      matrix[column] = xx * x + xy * y + xz * z
      matrix[column + 3] = yx * x + yy * y + yz * z
      matrix[column + 6] = wx * x + wy * y + wz * z
    }
    const w = (matrix[8] += w0)
    const screenX = (matrix[2] += x0) / w
    const screenY = (matrix[5] += y0) / w
    const jacobianXx = (matrix[0] - screenX * matrix[6]) / w
    const jacobianXy = (matrix[3] - screenY * matrix[6]) / w
    const jacobianYx = (matrix[1] - screenX * matrix[7]) / w
    const jacobianYy = (matrix[4] - screenY * matrix[7]) / w
    const planeGain = gain * Math.exp(fog * (1 - w))

    canvas.save()
    canvas.concat(matrix)
    for (let i = 0; i < shapes.length; i++) {
      const { vertices, effect, paint, uniforms, birthMs } = shapes[i]
      if (!effect) {
        if (birthMs <= timeMs) {
          canvas.drawVertices(vertices, BLEND_DESTINATION, paint)
        }
        continue
      }
      const shapeGain = planeGain * getRevealGain(context, birthMs)
      if (shapeGain === 0) continue
      uniforms[0] = timeMs
      uniforms[1] = completion
      uniforms[2] = previewGain
      uniforms[3] = firstDistanceMs
      uniforms[4] = firstStrength
      uniforms[5] = secondDistanceMs
      uniforms[6] = secondStrength
      uniforms[7] = shapeGain < MAX_GAIN ? shapeGain : MAX_GAIN
      uniforms[8] = jacobianXx
      uniforms[9] = jacobianXy
      uniforms[10] = jacobianYx
      uniforms[11] = jacobianYy
      uniforms[12] = lineScale
      uniforms[13] = lineGain
      uniforms[14] = signals ? signals[0] : 0
      uniforms[15] = signals ? signals[1] : 0
      const shader = effect.makeShader(uniforms)
      paint.setShader(shader)
      canvas.drawVertices(vertices, BLEND_MODULATE, paint)
      shader.dispose()
    }
    canvas.restore()
  }
}

export function retainPlanes(
  { skia, getEffect, retain }: RetainContext,
  planes: Plane[]
): DrawFunction {
  const paints = new Map<string, SkPaint>()
  const effects = new Map<string, SkRuntimeEffect>()

  function getPaint({ isOpaque, shader }: PlaneShape): SkPaint {
    const key = `${isOpaque}:${shader === null}`
    const paint = paints.get(key) ?? retain(skia.Paint())
    if (!isOpaque) paint.setBlendMode(BLEND_SCREEN)
    paints.set(key, paint)
    return paint
  }

  function getPlaneEffect(shader: string): SkRuntimeEffect {
    const effect = effects.get(shader) ?? getEffect(PLANE_PREAMBLE + shader)
    effects.set(shader, effect)
    return effect
  }

  function retainShape(shape: PlaneShape): RetainedShape {
    const { positions, textureCoordinates, colors, shader } = shape
    const mode = shape.topology === 'strip' ? TRIANGLE_STRIP : TRIANGLES
    return {
      vertices: retain(
        skia.MakeVertices(mode, positions, textureCoordinates, colors)
      ),
      effect: shader === null ? null : getPlaneEffect(shader),
      paint: getPaint(shape),
      uniforms: new Array<number>(PREAMBLE_UNIFORM_COUNT)
        .fill(0)
        .concat(shape.uniforms),
      birthMs: shape.birthMs,
    }
  }

  const posedPlanes = planes.map((plane): PosedPlane => ({
    pose: plane,
    shapes: plane.shapes
      .filter((shape) => shape.colors.length > 0)
      .map(retainShape),
    depth: 0,
  }))
  // `Screen` is commutative, so only opaque shapes need an order.
  const needsSorting = planes.some((plane) =>
    plane.shapes.some((shape) => shape.isOpaque)
  )

  return (context) => {
    const { right, up, towardCamera } = context.projection
    const frame = { timeMs: context.timeMs, right, up, towardCamera }
    const visiblePlanes: PosedPlane[] = []
    for (let i = 0; i < planes.length; i++) {
      const posed = posedPlanes[i]
      const { getPose } = planes[i]
      if (getPose) posed.pose = getPose(frame)
      const { gain, sortDepth, origin } = posed.pose
      if (gain === 0) continue
      if (needsSorting)
        posed.depth = sortDepth ?? computeDotProduct(towardCamera, origin)
      visiblePlanes.push(posed)
    }
    if (needsSorting) visiblePlanes.sort((a, b) => a.depth - b.depth)
    drawPlanes(context, visiblePlanes)
  }
}
