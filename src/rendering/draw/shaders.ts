/**
 * SkSL sources. A geometry shader returns a gain that multiplies the vertex
 * color. Gains stay near or below 1, because `Screen` inverts above 1. Clamp the
 * base of `pow`: on a phone a negative one gives NaN, which bloom spreads.
 */
import { REVEAL_SHADER } from '../reveal'

/** A triangle around the unit circle. */
export const SPRITE_CORNERS = [0, -2, 1.7321, 1, -1.7321, 1]
/** Texture coordinates hold a sprite's birth time in multiples of this. */
export const SPRITE_CELL_SIZE = 8
/** Log2 of a mesh's row spacing is stored in [-MESH_SPACING_OCTAVES, 0]. */
export const MESH_SPACING_OCTAVES = 12

const PREAMBLE = `${REVEAL_SHADER}
uniform float gain;

float getLineProfile(float offset) {
  float value = max(0.0, 1.0 - offset * offset);
  return value * value;
}

float getDotProfile(float2 offset) {
  float value = max(0.0, 1.0 - dot(offset, offset));
  return value * value * value;
}

float getHash(float2 point) {
  float3 value = fract(point.xyx * 0.1031);
  value += dot(value, value.yzx + 33.33);
  return fract((value.x + value.y) * value.z);
}
`

const DEFAULT_COVERAGE = `
float getCoverage(float birthMs, float offset, float polylineIndex) {
  return getLineProfile(offset);
}`

/** Texture coordinates: birth time, and 4 * polyline index + offset. */
export function getRibbonShader(coverageShader = DEFAULT_COVERAGE): string {
  return `${PREAMBLE}${coverageShader}
half4 main(float2 point) {
  float index = floor(point.y / 4.0 + 0.5);
  float coverage = getCoverage(point.x, point.y - 4.0 * index, index);
  return half4(gain * coverage * getRevealGain(point.x));
}`
}

export const SPRITE_SHADER = `${PREAMBLE}
uniform float birthStepMs;
half4 main(float2 point) {
  float2 cell = floor(point / ${SPRITE_CELL_SIZE}.0 + 0.5);
  float birth = cell.x * 256.0 + cell.y;
  float reveal = getRevealGain(birth < 0.5 ? -1e6 : (birth - 1.0) * birthStepMs);
  return half4(gain * reveal * getDotProfile(point - cell * ${SPRITE_CELL_SIZE}.0));
}`

const MESH_LIGHTING = {
  flat: 'return 1.0;',
  fold: `float facing = abs(normal.z);
  return mix(0.1, 1.0, smoothstep(0.0, 0.25, facing)) / (facing + 0.14);`,
  glass: `float3 front = normal * sign(normal.z);
  float diffuse = dot(front, float3(-0.58, 0.5, 0.64));
  float specular = dot(front, float3(-0.36, 0.3, 0.883));
  float fill = dot(front, float3(0.86, -0.1, 0.5));
  float rim = pow(max(0.0, 1.0 - front.z), 3.0) * smoothstep(0.0, 0.2, front.z);
  float light = 0.09 + 0.45 * pow(saturate(diffuse), 4.0) + 9.0 * pow(saturate(specular), 44.0) + 14.0 * pow(saturate(specular), 220.0) + 3.0 * pow(saturate(fill), 18.0) + 1.3 * rim;
  return light * mix(0.2, 1.0, smoothstep(-0.1, 0.1, normal.z));`,
  ink: 'return 0.55 / pow(abs(normal.z) + 0.2, 1.5);',
}

/** Compresses each channel separately, so that highlights turn white. */
const WHITENING_OUTPUT = `float3 tint = float3(readPage(point, 1.0).a, readPage(point, 2.0).a, readPage(point, 3.0).a);
  float3 color = peak * (tint + 0.01) / (max(tint.r, max(tint.g, tint.b)) + 0.01);
  return half4((1.0 - exp(-color * light)) / color, (1.0 - exp(-peak * light)) / peak);`

/** Texture coordinates: column and row. See `meshAttributes.ts`. */
export function getMeshShader(lighting: keyof typeof MESH_LIGHTING): string {
  return `${PREAMBLE}
uniform shader attributes;
uniform float3x3 rotation;
uniform float pixelsPerUnit;
uniform float lineScale;
uniform float fog;
uniform float rowCount;
uniform float2 birthRangeMs;
uniform float isolinesPerStrip;
uniform float isolineShare;
uniform float sheen;
uniform float spine;
uniform float trailExponent;
uniform float newestRow;

float getLighting(float3 normal) {
  ${MESH_LIGHTING[lighting]}
}

float4 readPage(float2 point, float page) {
  return attributes.eval(point + float2(0.5, 0.5 + page * rowCount));
}

float3 decodeVector(float4 texel) {
  return rotation * (texel.xyz * 2.0 - 1.0);
}

half4 main(float2 point) {
  float4 scalars = readPage(point, 0.0);
  float3 tangent = normalize(decodeVector(readPage(point, 1.0)));
  float3 normal = normalize(decodeVector(readPage(point, 2.0)));
  float depth = decodeVector(readPage(point, 3.0)).z;
  float birthMs = mix(birthRangeMs.x, birthRangeMs.y, (scalars.r * 256.0 + scalars.g) / 257.0);
  float spacing = exp2((scalars.b - 1.0) * ${MESH_SPACING_OCTAVES}.0) * pixelsPerUnit
    * abs(normal.z) / (max(length(tangent.xy), 0.05) * isolinesPerStrip * lineScale);

  float position = point.y * isolinesPerStrip;
  float lineIndex = floor(position + 0.5);
  float lineDistance = (position - lineIndex) * spacing;
  float line = exp(-lineDistance * lineDistance / 0.6) * min(spacing, 5.0) / 1.37;
  float strength = 0.45 + 1.1 * getHash(float2(lineIndex, 7.0));
  line = mix(1.0, line, smoothstep(1.9, 3.2, spacing)) * mix(1.0, strength, smoothstep(0.7, 1.6, spacing));

  float coverage = mix(1.0, line, isolineShare);
  if (spine > 0.0) {
    float offset = 2.0 * point.y / (rowCount - 1.0) - 1.0;
    float halfWidth = 0.5 * (rowCount - 1.0) * isolinesPerStrip * spacing;
    float centerLine = exp(-offset * offset * halfWidth * halfWidth / 0.6);
    float ageMs = timeMs - birthMs;
    centerLine *= 1.0 + 9.0 * (1.0 - completion) * step(0.0, ageMs) * exp(-max(ageMs, 0.0) / 900.0);
    // A band narrower than a pixel would break into dashes.
    coverage = (coverage + spine * centerLine) * (1.0 - offset * offset) * smoothstep(-0.5, 2.0, halfWidth);
  }

  if (trailExponent > 0.0) {
    coverage *= mix(0.05, 1.0, pow(saturate((point.y + 0.01) / (newestRow + 0.01)), trailExponent));
  }

  float alignment = dot(tangent, float3(-0.55, 0.7, 0.455));
  float highlight = 1.0 + sheen * (4.0 * pow(max(0.0, 1.0 - alignment * alignment), 14.0) - 0.7);
  float light = gain * getRevealGain(birthMs) * getLighting(normal) * highlight
    * coverage * exp(fog * depth);
  // Compresses the product with the vertex color, whose peak is stored, to at most 1.
  float peak = scalars.a * scalars.a + 0.002;
  ${lighting === 'glass' ? WHITENING_OUTPUT : 'return half4((1.0 - exp(-peak * light)) / peak);'}
}`
}

/**
 * Declared for every plane shader: `timeMs`, `gain` (the reveal of the shape
 * and the plane's gain), `jacobian` (pixels per plane unit; the
 * columns are the x and y axes), the pose's `signals`, and the functions of `PREAMBLE`.
 */
export const PLANE_PREAMBLE = `${PREAMBLE}
uniform float2x2 jacobian;
uniform float2 lineMetrics;
uniform float2 signals;

// The half-width in pixels of a line of nominal width 1, and its dimming.
float getLineScale() { return lineMetrics.x; }
float getLineGain() { return lineMetrics.y; }
`

/** For shaders of `createStroke`; `point` is the direction angle and the offset. */
export const STROKE_COVERAGE = `
uniform float halfWidth;
uniform float margin;
float getStrokeCoverage(float2 point) {
  float area = abs(jacobian[0].x * jacobian[1].y - jacobian[0].y * jacobian[1].x);
  float tangentLength = length(jacobian * float2(cos(point.x), sin(point.x)));
  float marginPixels = margin * area / max(tangentLength, 1e-3);
  float offset = point.y * max(1.0, marginPixels / (halfWidth * getLineScale()));
  // A strip narrower than a pixel would break into dashes.
  float fade = mix(0.15, 1.0, smoothstep(0.3, 1.1, marginPixels));
  return fade * getLineGain() * getLineProfile(offset);
}`

export const STROKE_SHADER = `${STROKE_COVERAGE}
half4 main(float2 point) { return half4(gain * getStrokeCoverage(point)); }`

export const DOT_SHADER = `
half4 main(float2 point) { return half4(gain * getDotProfile(point)); }`

export const TINT_SHADER = `
half4 main(float2 point) { return half4(gain); }`

/** Texture coordinates: the offset from the center of a dot or a line. */
export const PLAYHEAD_SHADER = `${PREAMBLE}
half4 main(float2 point) { return half4(gain * getDotProfile(point)); }`

export const BACKGROUND_SHADER = `
uniform float3 color;
uniform float2 size;
uniform float vignette;
uniform float grain;
uniform float grainSize;
uniform float seed;

float getNoise(float2 cell) {
  float3 value = fract((cell.xyx + seed) * 0.1031);
  value += dot(value, value.yzx + 33.33);
  return fract((value.x + value.y) * value.z) - fract((value.y + value.z) * value.x);
}

half4 main(float2 point) {
  float2 offset = point / size * 2.0 - 1.0;
  float3 base = color * (1.0 - vignette * 0.5 * dot(offset, offset));
  // One level of dither prevents banding when grain is 0.
  float noise = grain * getNoise(floor(point / grainSize)) + getNoise(floor(point) + 17.0) / 255.0;
  return half4(saturate(base + noise), 1.0);
}`
