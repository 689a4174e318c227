/** Routes join the shells in order of time, as twisted bands of strands. */
import { vec3 } from 'gl-matrix'

import { lerp, smoothstep, TAU, type Vector3 } from '../../math'
import type { Geometry } from '../../primitives'
import { packColor } from '../../toolkit/colors'
import {
  createPath,
  createRibbonBuilder,
  createSpriteBuilder,
  samplePath,
} from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import type { BuildContext } from '../../visualization'
import type { MapNode } from './layout'

const SEGMENT_COUNT = 32
const STRAND_COUNT = 9
const BAND_WIDTH = 0.2
const BAND_TWIST = 4.2
const TANGENT_SCALE = 1.1
const DUST_PER_ROUTE = 150
const DUST_SPREAD = 0.2
const STYLE_GAINS = { glow: 1, instrument: 0.55 }

export interface Route {
  from: MapNode
  to: MapNode
  /** See `samplePath`. */
  path: Float32Array
}

/** Unit tangents at the nodes; a reversal turns into a loop, not a cusp. */
function getTangents(nodes: MapNode[]): Vector3[] {
  return nodes.map(({ center }, i) => {
    const tangent: Vector3 = [0.15, 0, 0.05]
    const segmentDirection: Vector3 = [0, 0, 0]
    if (i > 0) {
      vec3.normalize(
        segmentDirection,
        vec3.subtract(segmentDirection, center, nodes[i - 1].center)
      )
      vec3.add(tangent, tangent, segmentDirection)
    }
    if (i + 1 < nodes.length) {
      vec3.normalize(
        segmentDirection,
        vec3.subtract(segmentDirection, nodes[i + 1].center, center)
      )
      vec3.add(tangent, tangent, segmentDirection)
    }
    vec3.normalize(tangent, tangent)
    return tangent
  })
}

export function createRoutes(nodes: MapNode[]): Route[] {
  const tangents = getTangents(nodes)
  return nodes.slice(1).map((to, i) => {
    const from = nodes[i]
    const scale = TANGENT_SCALE * vec3.distance(from.center, to.center) ** 0.8
    const [start, end] = [tangents[i], tangents[i + 1]].map((tangent) =>
      vec3.scale([0, 0, 0], tangent, scale)
    )
    const path = createPath(SEGMENT_COUNT + 1, (along) => {
      const point: Vector3 = [0, 0, 0]
      vec3.hermite(point, from.center, start, end, to.center, along)
      return point
    })
    return { from, to, path }
  })
}

/** The offset of the band's outer strand from the route, at each point. */
function getBandOffsets(path: Float32Array, phase: number): Float32Array {
  return createPath(SEGMENT_COUNT + 1, (along) => {
    const before = samplePath(path, along - 0.1)
    const after = samplePath(path, along + 0.1)
    const heading = Math.atan2(after[1] - before[1], after[0] - before[0])
    const width = BAND_WIDTH * Math.sin(Math.PI * along)
    const angle = phase + BAND_TWIST * along
    const sideways = width * Math.cos(angle)
    return [
      -sideways * Math.sin(heading),
      sideways * Math.cos(heading),
      width * Math.sin(angle),
    ]
  })
}

export function createRouteGeometry(
  { colors, style, seed }: BuildContext,
  routes: Route[]
): Geometry {
  const random = createRandom(seed)
  const ribbons = createRibbonBuilder()
  const dust = createSpriteBuilder()

  /** Passes from the color of `from` to the color of `to`. */
  function getColor(
    { from, to }: Route,
    along: number,
    hueShift: number,
    intensity: number
  ): number {
    const weight = smoothstep(0.35, 0.65, along)
    const start = colors.getLinearColor(
      from.speakerIndex,
      from.hueShift + hueShift
    )
    const end = colors.getLinearColor(to.speakerIndex, to.hueShift + hueShift)
    return packColor(
      [
        lerp(start[0], end[0], weight),
        lerp(start[1], end[1], weight),
        lerp(start[2], end[2], weight),
      ],
      STYLE_GAINS[style] * intensity
    )
  }

  function addStrands(route: Route): void {
    const { from, to, path } = route
    const offsets = getBandOffsets(path, TAU * random())
    for (let strand = 0; strand < STRAND_COUNT; strand++) {
      const across = strand / (STRAND_COUNT - 1)
      const isSpine = strand === 0
      for (let i = 0; i <= SEGMENT_COUNT; i++) {
        const along = i / SEGMENT_COUNT
        // The strands converge at both ends, where they would add up to white.
        const fade = 0.1 + 3.6 * along * (1 - along)
        ribbons.addPoint(
          path[3 * i] + across * offsets[3 * i],
          path[3 * i + 1] + across * offsets[3 * i + 1],
          path[3 * i + 2] + across * offsets[3 * i + 2],
          isSpine ? 1.7 : 1.2,
          isSpine
            ? getColor(route, along, 1.4, 1)
            : getColor(
                route,
                along,
                0.3 - 1.6 * across,
                fade * lerp(0.26, 0.1, across)
              ),
          lerp(from.departureMs, to.startMs, along)
        )
      }
      ribbons.endPolyline()
    }
  }

  function addDust(route: Route): void {
    for (let i = 0; i < DUST_PER_ROUTE; i++) {
      const along = random()
      const point = samplePath(route.path, along)
      dust.addPoint(
        point[0] + DUST_SPREAD * (random() - random()),
        point[1] + DUST_SPREAD * (random() - random()),
        point[2] + DUST_SPREAD * (random() - random()),
        1.4 + random() ** 3,
        getColor(route, along, 0.6, 0.1 + 1.3 * random() ** 3),
        lerp(route.from.departureMs, route.to.startMs, along)
      )
    }
  }

  routes.forEach(addStrands)
  if (style === 'glow') routes.forEach(addDust)
  return { ribbons: [ribbons.buildRibbons()], sprites: [dust.buildSprites()] }
}
