/** Cross-sections of the vessel, drawn as lines on planes. */
import { STROKE_COVERAGE } from '../../draw/shaders'
import { smoothstep, TAU, type Vector3 } from '../../math'
import {
  HIDDEN_POSE,
  type PackedColor,
  type Plane,
  type PlanePose,
} from '../../primitives'
import { createStroke, type StrokeOptions } from '../../toolkit/shapes'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { Section, Surface } from './surface'

const SEGMENT_COUNT = 120
export const CONTOUR_COUNT = 132
const ONSET_RING_COUNT = 24
const RIM_COUNT = 48
/** How far full loudness widens the growing rim, in scene units. */
const RIM_SWELL = 0.09

/** Dims the far half of a ring, which runs from left to right on the screen. */
const CONTOUR_SHADER = `${STROKE_COVERAGE}
half4 main(float2 point) {
  float2 tangent = jacobian * float2(cos(point.x), sin(point.x));
  float area = jacobian[0].x * jacobian[1].y - jacobian[0].y * jacobian[1].x;
  float size = dot(jacobian[0], jacobian[0]) + dot(jacobian[1], jacobian[1]);
  float fromAbove = smoothstep(0.9, 1.0, 2.0 * abs(area) / size);
  float facing = max(fromAbove, 1.0 - smoothstep(-0.3, 0.6, tangent.x / (length(tangent) + 1e-3)));
  return half4(gain * mix(0.045, 1.0, facing) * getStrokeCoverage(point));
}`

function getSectionPose({ y, turn, tilt }: Section, scale = 1): PlanePose {
  const cos = scale * Math.cos(turn)
  const sin = scale * Math.sin(turn)
  return {
    origin: [0, y, 0],
    xAxis: [cos, tilt * cos, -sin],
    yAxis: [sin, tilt * sin, cos],
  }
}

function createRing(
  { getSection, getRadius }: Surface,
  progress: number,
  color: PackedColor,
  options: StrokeOptions
): Plane {
  const section = getSection(progress)
  const points: number[] = []
  for (let i = 0; i <= SEGMENT_COUNT; i++) {
    const angle = (TAU * i) / SEGMENT_COUNT
    const radius = getRadius(section, angle)
    points.push(radius * Math.cos(angle), radius * Math.sin(angle))
  }
  return {
    ...getSectionPose(section),
    shapes: [
      createStroke([{ points, colors: color }], { margin: 0.026, ...options }),
    ],
  }
}

/** A ring's plane vanishes edge-on, so its diameter is drawn in its place. */
function createDiameter(
  { y, radius }: Section,
  color: PackedColor,
  birthMs: number
): Plane {
  const origin: Vector3 = [0, y, 0]
  const line = { points: [-radius, 0, radius, 0], colors: color }
  return {
    origin,
    xAxis: [1, 0, 0],
    yAxis: [0, 1, 0],
    shapes: [createStroke([line], { birthMs })],
    getPose({ right, up, towardCamera }) {
      const gain = 0.7 * smoothstep(0.24, 0.04, Math.abs(towardCamera[1]))
      if (gain === 0) return HIDDEN_POSE
      return { origin, xAxis: right, yAxis: up, gain }
    },
  }
}

/** The wall of the vessel in the Instrument style. */
export function createContours(
  { sound, colors, budgetShare, getPropertyTrack }: BuildContext,
  surface: Surface
): Plane[] {
  const count = CONTOUR_COUNT * budgetShare
  const intensity = getPropertyTrack('intensity', 1 / count)
  const hue = getPropertyTrack('hue', 1 / 24)
  return Array.from({ length: count }, (_, index) => {
    const progress = index / (count - 1)
    const birthMs = progress * sound.durationMs
    const isEdge = index === 0 || index === count - 1
    const color = colors.getColor(
      colors.getDominantSpeakerIndex(birthMs),
      0.7 * (sampleTrack(hue, progress) - 0.5),
      isEdge ? 2.5 : 0.25 + 1.1 * sampleTrack(intensity, progress)
    )
    const ring = createRing(surface, progress, color, { birthMs })
    if (index < count - 1) ring.shapes[0].shader = CONTOUR_SHADER
    return [ring, createDiameter(surface.getSection(progress), color, birthMs)]
  }).flat()
}

/** The foot, the lip, and a faint ring at a selection of onsets. */
export function createGlassRings(
  { sound, colors }: BuildContext,
  surface: Surface
): Plane[] {
  function createTimedRing(
    birthMs: number,
    intensity: number,
    halfWidth: number
  ): Plane {
    const speakerIndex = colors.getDominantSpeakerIndex(birthMs)
    const color = colors.getColor(speakerIndex, 0, intensity)
    const progress = birthMs / sound.durationMs
    return createRing(surface, progress, color, { birthMs, halfWidth })
  }

  const stride = Math.ceil(sound.onsetsMs.length / ONSET_RING_COUNT)
  return [
    createTimedRing(0, 0.5, 1.3),
    createTimedRing(sound.durationMs, 2.4, 1.7),
    ...sound.onsetsMs
      .filter((_, index) => index % stride === 0)
      .map((onsetMs) => createTimedRing(onsetMs, 0.05, 1.2)),
  ]
}

/** The growing edge, which swells with each syllable. One plane shows at a time. */
export function createRims(
  { sound, colors, features, style, budgetShare }: BuildContext,
  surface: Surface
): Plane[] {
  const { durationMs } = sound
  const count = RIM_COUNT * budgetShare
  return Array.from({ length: count }, (_, index) => {
    const progress = (index + 0.5) / count
    const speakerIndex = colors.getDominantSpeakerIndex(progress * durationMs)
    const color = colors.getColor(speakerIndex, 0.5, 3)
    const { radius } = surface.getSection(progress)
    return {
      ...createRing(surface, progress, color, {
        halfWidth: style === 'glow' ? 2.4 : 1.6,
      }),
      getPose({ timeMs }) {
        if (Math.floor((count * timeMs) / durationMs) !== index) {
          return HIDDEN_POSE
        }
        const section = surface.getSection(timeMs / durationMs)
        const energy = features.getEnvelope(timeMs) ** 3
        const fade = smoothstep(0, 300, durationMs - timeMs)
        const scale = (section.radius + RIM_SWELL * energy * fade) / radius
        return {
          ...getSectionPose(section, scale),
          gain: fade * (0.4 + 0.6 * energy),
        }
      },
    }
  })
}
