/**
 * The loop that is being drawn, as an oscilloscope would show it. Its size
 * follows the level of each 10 ms frame, also in a long sound.
 */

import { smoothstep } from '../../math'
import { HIDDEN_POSE, type Plane, type PlanePose } from '../../primitives'
import { createStroke } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import type { Shell } from './shell'

/** The trace and its echoes, each delayed by `ECHO_DELAY_MS`. */
const ECHO_GAINS = [1, 0.45, 0.2]
const ECHO_DELAY_MS = 40
const MAX_KEYFRAME_COUNT = 36
const FADE_OUT_MS = 300

function createOutline({ mesh }: Shell, row: number): Float32Array {
  const start = row * mesh.columnCount
  return new Float32Array(2 * mesh.columnCount).map(
    (_, i) => mesh.positions[3 * (start + (i >> 1)) + (i % 2)]
  )
}

export function createLiveTrace(
  { sound, colors, features, budgetShare }: BuildContext,
  shell: Shell
): Plane[] {
  const { clock, mesh, shellCount } = shell

  const keyframeCount = Math.floor(
    (MAX_KEYFRAME_COUNT * budgetShare) / shellCount
  )
  const color = colors.getColor(clock.speakerIndex, 0.3, 2)

  function getPose(keyframe: number, echo: number, timeMs: number): PlanePose {
    const position = clock.getProgress(timeMs) * keyframeCount
    if (Math.floor(position) !== keyframe) return HIDDEN_POSE
    const echoMs = timeMs - echo * ECHO_DELAY_MS
    if (colors.getSpeakerIndex(echoMs) !== clock.speakerIndex)
      return HIDDEN_POSE
    const loudness = features.getEnvelope(echoMs)
    const scale = 0.88 + 0.3 * loudness * loudness
    return {
      origin: [0, 0, 0],
      xAxis: [scale, 0, 0],
      yAxis: [0, scale, 0],
      gain:
        ECHO_GAINS[echo] *
        (0.25 + 0.75 * loudness) *
        smoothstep(0, FADE_OUT_MS, sound.durationMs - timeMs),
    }
  }

  return Array.from({ length: keyframeCount }, (_, keyframe) => {
    const row = Math.round(
      ((keyframe + 0.5) / keyframeCount) * (mesh.rowCount - 1)
    )
    const shapes = [
      createStroke([{ points: createOutline(shell, row), colors: color }], {
        halfWidth: 1.5,
      }),
    ]
    return ECHO_GAINS.map((_, echo): Plane => ({
      ...HIDDEN_POSE,
      shapes,
      getPose: ({ timeMs }) => getPose(keyframe, echo, timeMs),
    }))
  }).flat()
}
