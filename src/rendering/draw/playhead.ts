/**
 * The playhead shows the last second of a sound at the full frame rate,
 * whatever the duration: each feature frame emits sparks by its loudness, so a
 * syllable is a burst, and each onset emits a ripple. Only the small parts
 * follow the frames; the halo follows the rate-limited strikes.
 */
import { FRAME_HOP_MS } from '@/domain/frames'
import { countUntil } from '@/domain/time'

import { clamp, smoothstep, TAU } from '../math'
import type { SceneObject } from '../scene'
import { packColor, type LinearColor } from '../toolkit/colors'
import { samplePath } from '../toolkit/points'
import { createRandom } from '../toolkit/random'
import {
  drawTransientVertices,
  getCommonUniforms,
  type DrawContext,
  type RetainContext,
} from './context'
import { projectPoint } from './projection'
import { PLAYHEAD_SHADER, SPRITE_CORNERS } from './shaders'
import { BLEND_SCREEN, STYLE_STROKE, TRIANGLES } from './skia'

const HISTORY_FRAME_COUNT = 72
/** The path is projected once for this many frames, and interpolated. */
const FRAMES_PER_KNOT = 6
const SPARKS_PER_FRAME = 4
const SPARK_RANGE = 150
const SPARK_DIRECTION_COUNT = 509
const GLOW_COUNT = 5
const TRIANGLE_COUNT = HISTORY_FRAME_COUNT * (SPARKS_PER_FRAME + 1) + GLOW_COUNT
const RIPPLE_MS = 520
const RIPPLE_RADIUS = 95
const MAX_RIPPLE_COUNT = 6
const FADE_OUT_MS = 120

const random = createRandom(1)
/** Velocities within the unit disc, two values each. */
const SPARK_VELOCITIES = Array.from({ length: SPARK_DIRECTION_COUNT }, () => {
  const angle = TAU * random()
  const speed = 0.45 + 0.55 * random()
  return [speed * Math.cos(angle), speed * Math.sin(angle)]
}).flat()

interface PlayheadOptions {
  /** Pixels per nominal pixel. */
  scale: number
  /** From `getStrikeEnvelope`. */
  strike: number
  /** Scales the halo and the flare, which suit only the Glow style. */
  glow: number
}

export type DrawPlayhead = (
  context: DrawContext,
  options: PlayheadOptions
) => void

/** Loudness in [0, 1] of the feature frame at `timeMs`. */
function getLoudness(
  { sound, levelRangeDb }: SceneObject,
  timeMs: number
): number {
  const levelDb = sound.frames.rmsDb[Math.round(timeMs / FRAME_HOP_MS)] ?? -100
  return clamp(
    (levelDb - levelRangeDb[0]) / (levelRangeDb[1] - levelRangeDb[0])
  )
}

function projectPlayhead(
  { object, projection }: DrawContext,
  timeMs: number
): [x: number, y: number] {
  const progress = timeMs / object.sound.durationMs
  return projectPoint(projection, samplePath(object.playheadPath, progress))
}

export function retainPlayhead({
  skia,
  getEffect,
  retain,
}: RetainContext): DrawPlayhead {
  const positions = new Float32Array(6 * TRIANGLE_COUNT)
  const colors = new Uint32Array(3 * TRIANGLE_COUNT)
  const textureCoordinates = positions.map((_, i) => SPRITE_CORNERS[i % 6])
  const effect = getEffect(PLAYHEAD_SHADER)
  const ripplePaint = retain(skia.Paint())
  ripplePaint.setStyle(STYLE_STROKE)
  ripplePaint.setAntiAlias(true)
  ripplePaint.setBlendMode(BLEND_SCREEN)
  let triangleCount = 0

  /** Adds a soft ellipse with the semi-axes (dx, dy) and `radius`. */
  function addEllipse(
    x: number,
    y: number,
    dx: number,
    dy: number,
    radius: number,
    color: number
  ): void {
    const scale = (1.7321 * radius) / Math.sqrt(dx * dx + dy * dy + 1e-9)
    const vertex = 3 * triangleCount++
    const i = 2 * vertex
    positions[i] = x - 2 * dx
    positions[i + 1] = y - 2 * dy
    positions[i + 2] = x + dx + dy * scale
    positions[i + 3] = y + dy - dx * scale
    positions[i + 4] = x + dx - dy * scale
    positions[i + 5] = y + dy + dx * scale
    colors[vertex] = colors[vertex + 1] = colors[vertex + 2] = color
  }

  function addHistory(
    context: DrawContext,
    tint: LinearColor,
    scale: number
  ): void {
    const { object, timeMs } = context
    const lastFrame = Math.floor(timeMs / FRAME_HOP_MS)
    const frameCount = Math.min(HISTORY_FRAME_COUNT, lastFrame + 1)
    let to = projectPlayhead(context, lastFrame * FRAME_HOP_MS)
    let from = to
    for (let i = 0; i < frameCount; i++) {
      const frame = lastFrame - i
      if (i % FRAMES_PER_KNOT === 0) {
        from = to
        to = projectPlayhead(context, (frame - FRAMES_PER_KNOT) * FRAME_HOP_MS)
      }
      const stepX = (to[0] - from[0]) / FRAMES_PER_KNOT
      const stepY = (to[1] - from[1]) / FRAMES_PER_KNOT
      const x = from[0] + stepX * (i % FRAMES_PER_KNOT)
      const y = from[1] + stepY * (i % FRAMES_PER_KNOT)
      const loudness = getLoudness(object, frame * FRAME_HOP_MS)
      const energy = loudness * loudness
      const remainingFraction =
        1 - (timeMs / FRAME_HOP_MS - frame) / HISTORY_FRAME_COUNT
      const color = packColor(
        tint,
        (0.1 + 3.5 * energy) * remainingFraction * remainingFraction
      )

      // A longer step is a jump of the path, which leaves no trail.
      const step = Math.sqrt(stepX * stepX + stepY * stepY)
      if (step > 0.2 * scale && step < 12 * scale) {
        const width = (1.3 + 3.2 * energy * remainingFraction) * scale
        addEllipse(x, y, 2 * stepX, 2 * stepY, width, color)
      }

      const sparkCount = Math.round(SPARKS_PER_FRAME * energy)
      const distance =
        SPARK_RANGE *
        scale *
        energy *
        (1 - remainingFraction * remainingFraction)
      const length =
        (1.8 + 7 * energy * remainingFraction * remainingFraction) * scale
      for (let spark = 0; spark < sparkCount; spark++) {
        const j =
          2 * ((frame * SPARKS_PER_FRAME + spark) % SPARK_DIRECTION_COUNT)
        const vx = SPARK_VELOCITIES[j]
        const vy = SPARK_VELOCITIES[j + 1]
        const sparkX = x + vx * distance
        const sparkY = y + vy * distance
        addEllipse(sparkX, sparkY, vx * length, vy * length, 1.9 * scale, color)
      }
    }
  }

  function addGlow(
    context: DrawContext,
    tint: LinearColor,
    { scale, strike, glow }: PlayheadOptions
  ): void {
    const [x, y] = projectPlayhead(context, context.timeMs)
    const energy = getLoudness(context.object, context.timeMs) ** 2
    const core = (6 + 8 * energy) * scale
    const corona = (18 + 22 * energy) * scale
    const halo = (110 + 40 * strike) * scale
    const flare = (25 + 95 * energy) * scale
    const flareColor = packColor(tint, 1.2 * glow)
    addEllipse(x, y, core, 0, core, packColor(tint, 8))
    addEllipse(x, y, corona, 0, corona, packColor(tint, 0.25 + 0.6 * energy))
    addEllipse(
      x,
      y,
      halo,
      0,
      halo,
      packColor(tint, (0.02 + 0.07 * strike) * glow)
    )
    addEllipse(x, y, flare, -0.2 * flare, 1.6 * scale, flareColor)
    addEllipse(x, y, 0.1 * flare, 0.5 * flare, 1.6 * scale, flareColor)
  }

  function drawRipples(
    context: DrawContext,
    tint: LinearColor,
    scale: number,
    gain: number
  ): void {
    const { canvas, object, timeMs } = context
    const { onsetsMs } = object.sound
    const count = countUntil(onsetsMs, timeMs, Number)
    ripplePaint.setColor(new Float32Array([...tint, 1]))
    ripplePaint.setStrokeWidth(1.3 * scale)
    for (let i = Math.max(0, count - MAX_RIPPLE_COUNT); i < count; i++) {
      const remainingFraction = 1 - (timeMs - onsetsMs[i]) / RIPPLE_MS
      if (remainingFraction <= 0) continue
      const loudness = getLoudness(object, onsetsMs[i] + 3 * FRAME_HOP_MS)
      const [x, y] = projectPlayhead(context, onsetsMs[i])
      const radius =
        RIPPLE_RADIUS * (0.3 + 0.7 * loudness) * (1 - remainingFraction ** 2)
      ripplePaint.setAlphaf(0.7 * gain * remainingFraction ** 3)
      canvas.drawCircle(x, y, radius * scale, ripplePaint)
    }
  }

  return (context, options) => {
    const { object, timeMs } = context
    const gain = smoothstep(0, FADE_OUT_MS, object.sound.durationMs - timeMs)
    if (gain === 0) return
    const speakerIndex = object.colors.getSpeakerIndex(timeMs)
    const tint = object.colors.getLinearColor(speakerIndex, 0.3)

    triangleCount = 0
    addHistory(context, tint, options.scale)
    addGlow(context, tint, options)
    drawTransientVertices(
      context,
      skia.MakeVertices(
        TRIANGLES,
        positions.subarray(0, 6 * triangleCount),
        textureCoordinates.subarray(0, 6 * triangleCount),
        colors.subarray(0, 3 * triangleCount)
      ),
      effect.makeShader(getCommonUniforms(context, gain))
    )
    drawRipples(context, tint, options.scale, gain)
  }
}
