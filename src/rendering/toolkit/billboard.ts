/** Poses of planes that turn toward the camera, for `Plane.getPose`. */
import { vec3 } from 'gl-matrix'

import type { Vector3 } from '../math'
import type { PlanePose } from '../primitives'

const MIN_FORESHORTENING = 0.55

function getCrossProduct(a: Vector3, b: Vector3, length: number): Vector3 {
  const x = a[1] * b[2] - a[2] * b[1]
  const y = a[2] * b[0] - a[0] * b[2]
  const z = a[0] * b[1] - a[1] * b[0]
  const scale = length / (Math.sqrt(x * x + y * y + z * z) + 1e-9)
  return [x * scale, y * scale, z * scale]
}

/** Faces the camera fully, with y along the projection of `axis`. */
export function getBillboardPose(
  origin: Vector3,
  axis: Vector3,
  towardCamera: Vector3,
  scale: number
): PlanePose {
  const xAxis = getCrossProduct(axis, towardCamera, scale)
  return { origin, xAxis, yAxis: getCrossProduct(towardCamera, xAxis, scale) }
}

/** Foreshortens along the unit vector `axis`, but not to a line. */
export function getAxialBillboardPose(
  origin: Vector3,
  axis: Vector3,
  towardCamera: Vector3,
  scale: number
): PlanePose {
  const cosine = vec3.dot(axis, towardCamera)
  const length = Math.sqrt(1 - (1 - MIN_FORESHORTENING ** 2) * cosine * cosine)
  const xAxis = getCrossProduct(axis, towardCamera, scale)
  return {
    origin,
    xAxis,
    yAxis: getCrossProduct(towardCamera, xAxis, scale * length),
  }
}
