/** The flat ground ahead of the playhead in the Glow style. */
import { smoothstep } from '../../math'
import {
  BEHIND_ALL_DEPTH,
  HIDDEN_POSE,
  type FrameContext,
  type Plane,
  type PlanePose,
} from '../../primitives'
import { createRectangle } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import { getDepth, getSlide, TERRAIN_LENGTH } from './terrain'

const GRID_HALF_WIDTH = 1.7
const GRID_LENGTH = 2.9
const FADE_DELAYS_MS = Array.from({ length: 12 }, (_, index) => 35 * index)

/** `signals.x` is the distance covered, and `signals.y` ripples the lines. */
const GRID_SHADER = `
uniform float2 size;

float getLines(float position, float spacing, float pixelsPerUnit) {
  float pixels = spacing * pixelsPerUnit;
  float offset = (fract(position / spacing + 0.5) - 0.5) * pixels / getLineScale();
  return exp(-offset * offset / 0.7) * smoothstep(1.5, 4.0, pixels);
}

half4 main(float2 point) {
  float extent = length(point / size);
  float falloff = pow(saturate(1.0 - extent), 2.0) * smoothstep(0.0, 0.12, point.y);
  float ripple = 0.09 * signals.y * falloff * sin(11.0 * length(point) - timeMs / 90.0);
  float rows = getLines(point.y + signals.x + ripple, 0.078, length(jacobian[1]));
  float columns = getLines(point.x, 0.2, length(jacobian[0]));
  return half4(gain * getLineGain() * falloff * (0.015 + rows + 0.3 * columns));
}`

/** Shows while `speakerIndex` has the turn, and fades when it passes. */
export function createGrid(context: BuildContext, speakerIndex: number): Plane {
  const { sound, colors, features } = context
  const color = colors.getColor(speakerIndex, -1.3, 0.45)
  const shape = createRectangle(
    [-GRID_HALF_WIDTH, 0, GRID_HALF_WIDTH, GRID_LENGTH],
    color,
    { shader: GRID_SHADER, uniforms: [GRID_HALF_WIDTH, GRID_LENGTH] }
  )

  function getPose({ timeMs }: FrameContext): PlanePose {
    const progress = timeMs / sound.durationMs
    const turnShare =
      FADE_DELAYS_MS.filter(
        (delayMs) => colors.getSpeakerIndex(timeMs - delayMs) === speakerIndex
      ).length / FADE_DELAYS_MS.length
    return {
      origin: [0, 0, getDepth(progress) + getSlide(context, timeMs)],
      xAxis: [1, 0, 0],
      yAxis: [0, 0, 1],
      gain: turnShare * smoothstep(1, 0.8, progress),
      signals: [TERRAIN_LENGTH * progress, features.getEnvelope(timeMs) ** 3],
      sortDepth: BEHIND_ALL_DEPTH,
    }
  }

  return {
    ...HIDDEN_POSE,
    shapes: [shape],
    outline: new Float32Array(),
    getPose,
  }
}
