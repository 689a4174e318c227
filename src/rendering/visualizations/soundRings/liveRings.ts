/** Echoes of the newest ring, which fan outward with each syllable or beat. */
import { smoothstep } from '../../math'
import { HIDDEN_POSE, type Plane, type PlanePose } from '../../primitives'
import { createStroke } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import type { Form, Ring } from './layout'
import { createOutline } from './outline'

const ECHO_COUNT = 7
const ECHO_DELAY_MS = 25
/** Between echoes at full loudness, in scene units. */
const ECHO_SPACING = 0.022
const ECHO_DECAY = 0.7
const FADE_OUT_MS = 400

export function createLiveRings(
  { sound, colors, features }: BuildContext,
  form: Form,
  getRing: (progress: number) => Ring
): Plane[] {
  function getPose(
    speakerIndex: number,
    echo: number,
    timeMs: number
  ): PlanePose {
    const fade = smoothstep(0, FADE_OUT_MS, sound.durationMs - timeMs)
    const echoMs = timeMs - echo * ECHO_DELAY_MS
    if (fade === 0 || colors.getSpeakerIndex(echoMs) !== speakerIndex) {
      return HIDDEN_POSE
    }
    const energy = features.getEnvelope(echoMs) ** 2
    const { origin, xAxis, yAxis, radius } = getRing(timeMs / sound.durationMs)
    const scale = radius + (echo + 0.5) * ECHO_SPACING * energy
    return {
      origin,
      xAxis: [scale * xAxis[0], scale * xAxis[1], scale * xAxis[2]],
      yAxis: [scale * yAxis[0], scale * yAxis[1], scale * yAxis[2]],
      gain: fade * ECHO_DECAY ** echo * (0.25 + 0.75 * energy),
    }
  }

  return sound.speakers.flatMap(({ index }) =>
    Array.from({ length: ECHO_COUNT }, (_, echo): Plane => {
      const spread = echo / ECHO_COUNT
      const petalDepth = 0.5 * form.petalDepth + 0.05 * spread
      const outline = {
        points: createOutline(1, [[form.petalCount, petalDepth]]),
        colors: colors.getColor(index, 0.4 - 1.4 * spread, 1.8),
      }
      return {
        ...HIDDEN_POSE,
        shapes: [createStroke([outline], { halfWidth: 1.5, margin: 0.04 })],
        outline: new Float32Array(0),
        getPose: ({ timeMs }) => getPose(index, echo, timeMs),
      }
    })
  )
}
