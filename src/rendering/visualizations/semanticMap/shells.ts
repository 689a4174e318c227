/**
 * A shell is one passage: rings that grow outward as it is heard, turn over as
 * they grow, and take their outline from its timbre.
 */
import { clamp, lerp, TAU, type Vector3 } from '../../math'
import type { Ribbons } from '../../primitives'
import { createRibbonBuilder } from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import { sampleTrack, standardizeTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { MapNode } from './layout'

const POINT_COUNT = 10_400
const RING_ASPECT = 1.7
const MAX_RING_COUNT = 64
const INNER_SCALE = 0.16
const HARMONICS = [2, 3, 4]
const WOBBLE_STRENGTH = 1.15
const SHADE_COUNT = 10
const EXPOSURES = { glow: 1, instrument: 0.6 }

interface Ring {
  /** Orthogonal, with the length of the radius. */
  xAxis: Vector3
  yAxis: Vector3
  timeMs: number
}

/** Returns the ring of a node at `growth` in [0, 1]. */
export type GetRing = (growth: number) => Ring

export function createRingLayouts(
  { sound, seed, getPropertyTrack }: BuildContext,
  nodes: MapNode[]
): GetRing[] {
  const random = createRandom(seed)
  const twist = getPropertyTrack('twist', 0.3 / nodes.length)
  return nodes.map(({ radius, startMs, departureMs }) => {
    const heading = TAU * random()
    const winding = lerp(0.5, 2.6, random()) * (random() < 0.5 ? -1 : 1)
    const finalTilt = lerp(0.35, 0.9, random())
    const totalRotation = lerp(2.2, 3.6, random())
    return (growth) => {
      const timeMs = lerp(startMs, departureMs, growth)
      const amount = sampleTrack(twist, timeMs / sound.durationMs)
      // The last ring nearly faces the home camera, which rounds the outline.
      const tilt =
        totalRotation * lerp(0.2, 1.8, amount) * (1 - growth) - finalTilt
      const angle = heading + winding * growth
      const scale = radius * lerp(INNER_SCALE, 1, growth ** 0.62)
      const cos = scale * Math.cos(angle)
      const sin = scale * Math.sin(angle)
      return {
        xAxis: [cos, sin, 0],
        yAxis: [
          -sin * Math.cos(tilt),
          cos * Math.cos(tilt),
          scale * Math.sin(tilt),
        ],
        timeMs,
      }
    }
  })
}

export function createShellRibbons(
  context: BuildContext,
  nodes: MapNode[],
  ringLayouts: GetRing[]
): Ribbons {
  const { sound, colors, features, style, getPropertyTrack } = context
  const pointsPerNode = (POINT_COUNT * context.budgetShare) / nodes.length
  const meanRingCount = Math.min(
    MAX_RING_COUNT,
    Math.sqrt(pointsPerNode / RING_ASPECT)
  )
  const segmentCount = Math.floor(RING_ASPECT * meanRingCount) - 1
  const meanRadius =
    nodes.reduce((sum, node) => sum + node.radius, 0) / nodes.length
  const angles = Array.from(
    { length: segmentCount + 1 },
    (_, i) => (TAU * i) / segmentCount
  )
  const cosines = angles.map(Math.cos)
  const sines = angles.map(Math.sin)
  const [waveA, waveB, waveC] = HARMONICS.map((order) =>
    angles.map((angle) => Math.cos(order * (angle + order)) / order ** 2)
  )
  const sigma = 0.25 / nodes.length
  const timbres = HARMONICS.map((order) =>
    standardizeTrack(features.getMfccTrack(order, sigma))
  )
  const turbulence = getPropertyTrack('turbulence', sigma)
  const hue = getPropertyTrack('hue', sigma / 4)
  const intensity = getPropertyTrack('intensity', sigma / 10)
  const ribbons = createRibbonBuilder()

  function addRing(
    node: MapNode,
    ring: Ring,
    growth: number,
    stepMs: number
  ): void {
    const { xAxis, yAxis, timeMs } = ring
    const { center, radius } = node
    const progress = timeMs / sound.durationMs
    const wobble =
      WOBBLE_STRENGTH * (0.05 + sampleTrack(turbulence, progress) ** 1.5)
    const [a, b, c] = timbres.map(
      (track) => wobble * Math.tanh(sampleTrack(track, progress))
    )
    const level = sampleTrack(intensity, progress)
    const hueShift =
      node.hueShift +
      lerp(1.7, -0.9, growth ** 1.4) +
      2.5 * (sampleTrack(hue, progress) - 0.5)
    const speakerIndex = colors.getDominantSpeakerIndex(
      Math.min(timeMs, node.endMs - 1)
    )
    const brightness =
      EXPOSURES[style] * (0.08 + 1.4 * level * level) * lerp(0.95, 0.65, growth)
    // From the far side of the shell to the near side.
    const shades = Array.from({ length: SHADE_COUNT + 1 }, (_, i) => {
      const nearness = (2 * i) / SHADE_COUNT - 1
      return colors.getColor(
        speakerIndex,
        hueShift + 0.6 * nearness,
        brightness * Math.exp(2.3 * nearness)
      )
    })
    for (let i = 0; i <= segmentCount; i++) {
      const scale = 1 + a * waveA[i] + b * waveB[i] + c * waveC[i]
      const u = scale * cosines[i]
      const v = scale * sines[i]
      const x = u * xAxis[0] + v * yAxis[0]
      const y = u * xAxis[1] + v * yAxis[1]
      const z = v * yAxis[2]
      const nearness = clamp(0.5 + (0.7 * z + 0.2 * y - 0.1 * x) / radius)
      ribbons.addPoint(
        center[0] + x,
        center[1] + y,
        center[2] + z,
        1.2,
        shades[(nearness * SHADE_COUNT + 0.5) | 0],
        timeMs + (stepMs * (i - segmentCount)) / segmentCount
      )
    }
    ribbons.endPolyline()
  }

  nodes.forEach((node, index) => {
    const ringCount = Math.floor((meanRingCount * node.radius) / meanRadius)
    const stepMs = (node.departureMs - node.startMs) / ringCount
    for (let ring = 1; ring <= ringCount; ring++) {
      const growth = ring / ringCount
      addRing(node, ringLayouts[index](growth), growth, stepMs)
    }
  })
  return ribbons.buildRibbons()
}
