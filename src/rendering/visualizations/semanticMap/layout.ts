/** Positions the passages, so that similar ones lie near each other. */
import { vec3 } from 'gl-matrix'

import { clamp, lerp, type Vector3 } from '../../math'
import { getPrincipalComponents } from '../../toolkit/pca'
import { scaleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { getDurationMs, getRangeMean, type Passage } from './passages'

export const MAX_NODE_COUNT = 9
/** The Instrument style's map is shorter, to leave room for the plates. */
const HALF_EXTENTS = {
  glow: { x: 0.74, y: 1.7, z: 0.62 },
  instrument: { x: 0.85, y: 1.3, z: 0.4 },
}
const MEAN_RADIUS = 0.285
const RANK_WEIGHT = 0.75
/** A mapped height outweighs the first component. */
const HEIGHT_WEIGHT = 30
const MIN_GAP = 0.12
const REPULSION_ITERATION_COUNT = 30
const MAX_TRAVEL_MS = 900

export interface MapNode extends Passage {
  center: Vector3
  radius: number
  /** The playhead leaves for the next node, and the shell is complete. */
  departureMs: number
  /** Tells apart the nodes of a single speaker. */
  hueShift: number
}

/** Maps `scores` to [-1, 1], blended toward their ranks to avoid clusters. */
function spreadScores(scores: Float32Array): number[] {
  const lastIndex = scores.length - 1
  if (lastIndex === 0) return [0]
  const scaled = scaleTrack(scores, 1e-6)
  const order = Array.from(scores.keys()).sort(
    (a, b) => scores[a] - scores[b] || a - b
  )
  return Array.from(
    scaled,
    (value, i) => 2 * lerp(value, order.indexOf(i) / lastIndex, RANK_WEIGHT) - 1
  )
}

/** Three coordinates in [-1, 1] for each passage, by principal component. */
function getCoordinates(passages: Passage[], hasWords: boolean): number[][] {
  // The length of a text embedding reflects the word count, not the meaning.
  const lengths = passages.map(({ vector }) =>
    hasWords ? Math.hypot(...vector) || 1 : 1
  )
  const variables = Array.from(
    { length: Math.max(1, passages[0].vector.length) },
    (_, dimension) =>
      new Float32Array(
        passages.map(({ vector }, i) => (vector[dimension] ?? 0) / lengths[i])
      )
  )
  return getPrincipalComponents(variables, 3).map(({ scores }) =>
    spreadScores(scores)
  )
}

/** Moves overlapping nodes apart as seen from the front, that is, in x and y. */
function separateNodes(nodes: MapNode[], halfWidth: number): void {
  for (let iteration = 0; iteration < REPULSION_ITERATION_COUNT; iteration++) {
    nodes.forEach((a, index) => {
      for (const b of nodes.slice(index + 1)) {
        const dx = b.center[0] - a.center[0]
        const dy = b.center[1] - a.center[1] || 1e-3
        const distance = Math.hypot(dx, dy)
        const overlap = a.radius + b.radius + MIN_GAP - distance
        if (overlap <= 0) continue
        const push: Vector3 = [dx, dy, 0]
        vec3.scaleAndAdd(a.center, a.center, push, (-0.4 * overlap) / distance)
        vec3.scaleAndAdd(b.center, b.center, push, (0.4 * overlap) / distance)
      }
      a.center[0] = clamp(a.center[0], -halfWidth, halfWidth)
    })
  }
}

export function layOutNodes(
  { sound, style, getPropertyTrack }: BuildContext,
  passages: Passage[]
): MapNode[] {
  const { durationMs } = sound
  const [firstComponents, xs, zs] = getCoordinates(
    passages,
    sound.transcript.lines.length > 0
  )
  const height = getPropertyTrack('height')
  const size = getPropertyTrack('size')
  const heights = passages.map((passage) =>
    getRangeMean(height, passage, durationMs)
  )
  const ys = spreadScores(
    new Float32Array(
      firstComponents.map((value, i) => value + HEIGHT_WEIGHT * heights[i])
    )
  )
  const meanDurationMs =
    passages.reduce((sum, passage) => sum + getDurationMs(passage), 0) /
    passages.length
  const { x, y, z } = HALF_EXTENTS[style]
  const extent = (passages.length / MAX_NODE_COUNT) ** 0.75

  const nodes = passages.map((passage, i): MapNode => {
    const share = Math.sqrt(getDurationMs(passage) / (meanDurationMs || 1))
    const nextMs = passages[i + 1]?.startMs
    return {
      ...passage,
      center: [extent * x * xs[i], extent * y * ys[i], extent * z * zs[i]],
      radius:
        MEAN_RADIUS *
        clamp(share, 0.6, 1.3) *
        lerp(0.4, 1.6, getRangeMean(size, passage, durationMs)),
      departureMs:
        nextMs === undefined
          ? passage.endMs
          : nextMs - Math.min(MAX_TRAVEL_MS, 0.35 * (nextMs - passage.startMs)),
      hueShift: sound.speakers.length > 1 ? 0 : 0.85 * ys[i] - 0.4,
    }
  })
  separateNodes(nodes, x)
  return nodes
}
