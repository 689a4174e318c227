/** Texture coordinates span [-1, 1] across a plate. */

const PLATE_FUNCTIONS = `
// Pixels per plate unit across a line with the given normal.
float getPixelScale(float2 normal) {
  float area = abs(jacobian[0].x * jacobian[1].y - jacobian[0].y * jacobian[1].x);
  return area / max(length(jacobian * float2(-normal.y, normal.x)), 1e-3);
}

float getEdgePixels(float2 point) {
  float2 inset = 1.0 - abs(point);
  return min(inset.x * getPixelScale(float2(1.0, 0.0)), inset.y * getPixelScale(float2(0.0, 1.0)));
}

float getSpotlight(float2 point) {
  float2 offset = point - float2(0.1, 0.3);
  return 0.3 + 0.7 * exp(-0.7 * dot(offset, offset));
}
`

/** The opaque metal, with a bright rim. */
export const METAL_SHADER = `${PLATE_FUNCTIONS}
uniform float sheen;
uniform float tickStrength;
half4 main(float2 point) {
  float edge = getEdgePixels(point) / getLineScale();
  float opacity = saturate(edge) * smoothstep(0.0, 0.3, gain);
  float spotlight = getSpotlight(point);
  float rim = exp(-(edge - 1.0) * (edge - 1.0) / 0.6) * (0.5 + 0.5 * spotlight);
  float2 cell = abs(fract(point * 4.0 + 0.5) - 0.5) / 4.0;
  float grid = min(cell.x * getPixelScale(float2(1.0, 0.0)), cell.y * getPixelScale(float2(0.0, 1.0)));
  float light = sheen * spotlight * spotlight + 0.85 * rim + tickStrength * exp(-grid * grid / 0.4);
  return half4(half3(gain * light), 0.985) * opacity;
}`

/**
 * Sand that gathers where the plate stands still. `signals.x` runs from 0
 * (scattered) to 1 (settled), and `signals.y` is the vibration.
 */
export const SAND_SHADER = `${PLATE_FUNCTIONS}
uniform float2 mode;
uniform float symmetry;
uniform float blend;
uniform float looseness;
uniform float exposure;
uniform float3 tint;

// The displacement of a free square plate, then its gradient.
float3 getWave(float2 point, float2 order) {
  float2 k = 3.14159265 * order;
  float4 phase = float4(k * point.x, k * point.y);
  float4 c = cos(phase);
  float4 slope = -k.xyxy * sin(phase);
  return float3(c.x * c.w, slope.x * c.w, c.x * slope.w)
    + symmetry * float3(c.y * c.z, slope.y * c.z, c.y * slope.z);
}

float getGrains(float2 position, float density, float seed) {
  float2 cell = floor(position) + seed;
  float chance = getHash(cell);
  float2 center = 0.35 + 0.3 * float2(getHash(cell + 17.0), getHash(cell + 41.0));
  float2 offset = 2.0 * (fract(position) - center);
  return step(chance, density) * getDotProfile(offset * 0.8) * (0.4 + fract(chance * 61.0));
}

half4 main(float2 point) {
  float3 wave = getWave(point, mode) + (blend + 0.14 * signals.y) * getWave(point, mode + float2(1.0, -1.0));
  float slope = length(wave.yz) + 0.6;
  float size = length(jacobian[0]) + length(jacobian[1]);
  float scatter = 1.0 - signals.x;
  float width = max(0.0085, 1.3 / size) * (1.0 + 0.7 * signals.y) + 0.12 * scatter * scatter;
  float offset = wave.x / (slope * width);
  // A wider line holds the same sand, so vibration does not flash.
  float line = exp(-offset * offset) * min(1.0, 0.011 / width);
  float dust = exp(wave.x > 0.0 ? -2.6 * wave.x : 12.0 * wave.x) * 0.2 * looseness;
  float density = line + dust + 0.004;

  // Loose grains jump to a new position 30 times a second while the plate vibrates.
  float jump = step(0.15, signals.y) * mod(floor(timeMs / 33.0), 16.0) * 7.0;
  float grains = getGrains(point * 130.0 + 200.0, density, 0.0)
    + getGrains(float2x2(0.8, 0.6, -0.6, 0.8) * point * 160.0 + 200.0, density, jump)
    + getGrains(float2x2(0.28, 0.96, -0.96, 0.28) * point * 105.0 + 200.0, 0.5 * density, jump);
  // Grains smaller than a pixel would flicker, so they give way to their mean.
  float sand = mix(0.6 * line + 0.1 * dust, grains + 0.35 * line * line, smoothstep(30.0, 200.0, size));
  float light = exposure * gain * gain * getSpotlight(point) * (sand + 0.012 * dust);
  // Each channel saturates separately, so dense sand turns pale.
  float3 response = (1.0 - exp(-light * tint)) / tint;
  return half4(response, 1.0 - exp(-light)) * saturate(getEdgePixels(point));
}`

/** Sand that falls from an edge; y runs from 0 at the edge to 1. */
export const SPILL_SHADER = `
uniform float seed;
half4 main(float2 point) {
  float size = length(jacobian[0]);
  float position = (point.x + 1.0) * 55.0;
  float lane = floor(position);
  float chance = getHash(float2(lane, seed));
  float clump = 0.7 + 0.3 * sin(5.0 * point.x + seed) * sin(11.0 * point.x + 2.0 * seed);
  float reach = clump * (0.4 + 0.6 * chance * chance);
  float across = (fract(position) - 0.5) * size / (55.0 * getLineScale());
  float profile = exp(-across * across / 0.5);
  float fall = max(0.0, 1.0 - point.y / reach);
  float streak = fall * fall * (0.06 + 0.5 * pow(max(0.0, getHash(float2(seed, lane))), 3.0));

  float drop = fract(getHash(float2(lane + 3.0, seed + 9.0)) + timeMs / (1400.0 + 1500.0 * chance));
  float along = (point.y - drop * drop * min(1.0, 1.5 * reach)) * length(jacobian[1]) / getLineScale();
  float grain = exp(-along * along / 1.2) * (1.0 - drop * drop) * step(0.45, fract(chance * 37.0));
  float haze = 0.05 * pow(max(0.0, 1.0 - point.y), 5.0) * (1.0 - smoothstep(0.85, 1.0, abs(point.x)));
  return half4(gain * (haze + getLineGain() * profile * min(1.0, streak + grain)));
}`
