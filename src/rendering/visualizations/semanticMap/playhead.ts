import { countUntil } from '@/domain/time'

import { clamp, smoothstep, TAU, type Vector3 } from '../../math'
import { createPath, samplePath } from '../../toolkit/points'
import type { MapNode } from './layout'
import type { Route } from './routes'
import type { GetRing } from './shells'

const STEP_MS = 200
const MIN_POINT_COUNT = 600
const ORBIT_PERIOD_MS = 3_200
const RETURN_MS = 450

/** Circles the growing ring of each shell, then follows the route to the next. */
export function createPlayheadPath(
  durationMs: number,
  nodes: MapNode[],
  ringLayouts: GetRing[],
  routes: Route[]
): Float32Array {
  function getPosition(progress: number): Vector3 {
    const timeMs = progress * durationMs
    const count = countUntil(nodes, timeMs, (node) => node.startMs)
    const index = Math.max(0, count - 1)
    const { center, startMs, departureMs } = nodes[index]
    if (timeMs > departureMs && index < routes.length) {
      const { path, to } = routes[index]
      return samplePath(
        path,
        (timeMs - departureMs) / (to.startMs - departureMs)
      )
    }
    const growth = clamp((timeMs - startMs) / (departureMs - startMs || 1))
    const { xAxis, yAxis } = ringLayouts[index](growth)
    const angle = (TAU * timeMs) / ORBIT_PERIOD_MS
    const orbitWeight = smoothstep(
      0,
      RETURN_MS,
      Math.min(timeMs - startMs, departureMs - timeMs)
    )
    const u = orbitWeight * Math.cos(angle)
    const v = orbitWeight * Math.sin(angle)
    return [
      center[0] + u * xAxis[0] + v * yAxis[0],
      center[1] + u * xAxis[1] + v * yAxis[1],
      center[2] + u * xAxis[2] + v * yAxis[2],
    ]
  }

  const pointCount = Math.max(MIN_POINT_COUNT, Math.round(durationMs / STEP_MS))
  return createPath(pointCount, getPosition)
}
