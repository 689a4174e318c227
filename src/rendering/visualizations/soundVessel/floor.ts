import { TAU } from '../../math'
import type { Plane, PlanePose } from '../../primitives'
import { createFill } from '../../toolkit/shapes'
import type { BuildContext } from '../../visualization'
import type { Surface } from './surface'

const FLOOR_RADIUS = 0.76
const CORNER_COUNT = 12
const RIPPLE_SPACING = 0.032

/** Ripples that repeat the ribs of the foot; `signals.x` is the loudness. */
const FLOOR_SHADER = `
uniform float ribCount;
uniform float footRadius;
half4 main(float2 point) {
  float radius = length(point);
  float extent = saturate((radius - footRadius) / (${FLOOR_RADIUS} - footRadius));
  float angle = atan(point.y, point.x + 1e-6);
  float wave = radius * (1.0 - 0.022 * cos(ribCount * (angle + 1.3 * extent)));
  float phase = wave / ${RIPPLE_SPACING} - timeMs / 700.0;
  float2 direction = point / (radius + 1e-4);
  float area = abs(jacobian[0].x * jacobian[1].y - jacobian[0].y * jacobian[1].x);
  float spacing = ${RIPPLE_SPACING} * area / length(jacobian * float2(-direction.y, direction.x));
  float offset = (fract(phase) - 0.5) * spacing / getLineScale();
  float line = mix(0.35, exp(-offset * offset / 0.8), smoothstep(1.8, 3.2, spacing));
  float falloff = pow(max(0.0, 1.0 - extent), 2.6 - 0.6 * signals.x) * smoothstep(0.7, 1.1, radius / footRadius);
  return half4(gain * getLineGain() * falloff * (0.08 + line));
}`

export function createFloor(
  { colors, features }: BuildContext,
  { form, getSection }: Surface
): Plane {
  const color = colors.getColor(colors.getSpeakerIndex(0), -0.6, 0.26)
  const points = Array.from({ length: CORNER_COUNT + 1 }, (_, i) => {
    const angle = (TAU * i) / CORNER_COUNT
    return [FLOOR_RADIUS * Math.cos(angle), FLOOR_RADIUS * Math.sin(angle)]
  }).flat()
  const disc = createFill(
    { points, colors: color },
    { points: points.map(() => 0), colors: color },
    { shader: FLOOR_SHADER, uniforms: [form.ribCount, getSection(0).radius] }
  )
  const pose: PlanePose = {
    origin: [0, 0, 0],
    xAxis: [1, 0, 0],
    yAxis: [0, 0, 1],
  }
  return {
    ...pose,
    shapes: [disc],
    outline: new Float32Array(points),
    getPose: ({ timeMs }) => ({
      ...pose,
      signals: [features.getEnvelope(timeMs) ** 2, 0],
    }),
  }
}
