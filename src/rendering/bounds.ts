import { GOLDEN_ANGLE, type Vector3 } from './math'
import type { Geometry, Plane } from './primitives'
import type { Bounds } from './scene'

const HULL_DIRECTION_COUNT = 48
const POINT_SAMPLE_COUNT = 700
const PLANE_SAMPLE_COUNT = 900
const MIN_RADIUS = 0.1

function samplePlane(plane: Plane, count: number, samples: number[]): void {
  const { origin, xAxis, yAxis, shapes } = plane
  const positions = plane.outline ?? shapes[0]?.positions ?? []
  const vertexCount = positions.length / 2
  const stride = Math.max(1, vertexCount / count)
  // The phase differs between planes, so similar planes cover an outline.
  const phase = (samples.length * 0.618034) % 1
  for (
    let position = phase * stride;
    position < vertexCount;
    position += stride
  ) {
    const i = 2 * Math.floor(position)
    for (let axis = 0; axis < 3; axis++) {
      samples.push(
        origin[axis] +
          positions[i] * xAxis[axis] +
          positions[i + 1] * yAxis[axis]
      )
    }
  }
}

function samplePositions(geometry: Required<Geometry>): number[] {
  const { ribbons, meshes, sprites, planes, labels } = geometry
  const lists = [...ribbons, ...meshes, ...sprites]
  const pointCount = lists.reduce((sum, list) => sum + list.colors.length, 0)
  const stride = Math.max(1, pointCount / POINT_SAMPLE_COUNT)
  const samples = labels.flatMap((label) => label.position)
  for (const { positions, colors } of lists) {
    for (let position = 0; position < colors.length; position += stride) {
      const i = 3 * Math.floor(position)
      samples.push(positions[i], positions[i + 1], positions[i + 2])
    }
  }
  const samplesPerPlane = Math.max(4, PLANE_SAMPLE_COUNT / planes.length)
  for (const plane of planes) samplePlane(plane, samplesPerPlane, samples)
  return samples.length > 0 ? samples : [0, 0, 0]
}

function findExtremePoint(samples: number[], [x, y, z]: Vector3): number[] {
  let bestIndex = 0
  let bestDistance = -Infinity
  for (let i = 0, length = samples.length; i < length; i += 3) {
    const distance = x * samples[i] + y * samples[i + 1] + z * samples[i + 2]
    if (distance > bestDistance) {
      bestDistance = distance
      bestIndex = i
    }
  }
  return samples.slice(bestIndex, bestIndex + 3)
}

/** Estimates the bounds from a subsample; a plane counts by its first shape. */
export function measureBounds(geometry: Required<Geometry>): Bounds {
  const samples = samplePositions(geometry)
  const hull = Array.from({ length: HULL_DIRECTION_COUNT }, (_, i) => {
    const y = 1 - (2 * i) / (HULL_DIRECTION_COUNT - 1)
    const radius = Math.sqrt(1 - y * y)
    const angle = i * GOLDEN_ANGLE
    return findExtremePoint(samples, [
      radius * Math.cos(angle),
      y,
      radius * Math.sin(angle),
    ])
  })
  const [centerX, centerY, centerZ] = [0, 1, 2].map((axis) => {
    const values = hull.map((point) => point[axis])
    return (Math.min(...values) + Math.max(...values)) / 2
  })
  const distances = hull.map(([x, y, z]) =>
    Math.hypot(x - centerX, y - centerY, z - centerZ)
  )
  return {
    center: [centerX, centerY, centerZ],
    radius: Math.max(MIN_RADIUS, ...distances),
    hull: new Float32Array(hull.flat()),
  }
}
