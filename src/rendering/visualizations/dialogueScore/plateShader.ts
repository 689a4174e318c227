/** The time axis spans y in [-AXIS_EXTENT, AXIS_EXTENT], between the plates. */
export const AXIS_EXTENT = 0.05
export const PLATE_HEIGHT = 0.25
export const PLATE_EXTENT = AXIS_EXTENT + PLATE_HEIGHT
export const TICK_LENGTH = 0.03
export const BARS_PER_FACET = 4

/**
 * Draws one facet of both plates, with x in [-0.5, 0.5] and y in scene units.
 * `levels` are fractions of the plate height, for the upper lane and then the
 * lower. `pitches` are y values at the bar edges, and 0 if unvoiced.
 */
export const PLATE_SHADER = `
uniform float chordLength;
uniform float centerMs;
uniform float spanMs;
uniform float minorStepMs;
uniform float majorStepMs;
uniform float barLineX;
uniform float barWidth;
uniform float3 upperColor;
uniform float3 lowerColor;
uniform float levels[${2 * BARS_PER_FACET}];
uniform float pitches[${BARS_PER_FACET + 1}];

const float AXIS = ${AXIS_EXTENT};
const float HEIGHT = ${PLATE_HEIGHT};
const float BAR_COUNT = ${BARS_PER_FACET}.0;
const float3 GRAY = float3(0.9, 0.97, 1.1);

float getLine(float pixels, float halfWidth) {
  return getLineGain() * getLineProfile(pixels / (halfWidth * getLineScale()));
}

float getGridDistance(float value, float interval) {
  return abs(fract(value / interval + 0.5) - 0.5) * interval;
}

float getBars(float2 point, float2 pixels) {
  float position = clamp(point.x + 0.5, 0.0, 0.999) * BAR_COUNT;
  float level = 0.0;
  for (int i = 0; i < ${BARS_PER_FACET}; i++) {
    if (position >= float(i)) level = point.y > 0.0 ? levels[i] : levels[i + ${BARS_PER_FACET}];
  }
  float spacing = pixels.x / BAR_COUNT;
  float across = saturate((0.5 * barWidth - abs(fract(position) - 0.5)) * spacing + 0.5);
  float along = saturate((AXIS + level * HEIGHT - abs(point.y)) * pixels.y);
  // Bars less than two pixels apart would alias, so they merge.
  return along * mix(barWidth, across, smoothstep(1.4, 2.6, spacing));
}

float getPitchLine(float2 point) {
  float nearest = 1e3;
  for (int i = 0; i < ${BARS_PER_FACET}; i++) {
    if (pitches[i] * pitches[i + 1] <= 0.0) continue;
    float2 start = float2(float(i) / BAR_COUNT - 0.5, pitches[i]);
    float2 segment = jacobian * float2(1.0 / BAR_COUNT, pitches[i + 1] - pitches[i]);
    float2 offset = jacobian * (point - start);
    float weight = saturate(dot(offset, segment) / (dot(segment, segment) + 1e-6));
    nearest = min(nearest, length(offset - weight * segment));
  }
  return getLine(nearest, 1.8);
}

half4 main(float2 point) {
  float area = jacobian[1].x * jacobian[0].y - jacobian[0].x * jacobian[1].y;
  float2 pixels = abs(area) / (float2(length(jacobian[1]), length(jacobian[0])) + 1e-4);
  float pointMs = centerMs + point.x * spanMs;
  float y = abs(point.y) - AXIS;
  float onPlate = saturate(y * pixels.y + 0.5);
  float coverage = saturate((HEIGHT - y) * pixels.y + 0.5);
  float majorLine = getLine(getGridDistance(pointMs, majorStepMs) / spanMs * pixels.x, 1.1);
  float minorLine = getLine(getGridDistance(pointMs, minorStepMs) / spanMs * pixels.x, 1.1);
  float isMajorTick = step(-${TICK_LENGTH} * 0.7, y) * (1.0 - onPlate * coverage) * step(y, HEIGHT + ${TICK_LENGTH});
  float lines = 0.24 * getLine(min(abs(y), abs(y - HEIGHT)) * pixels.y, 1.2)
    + 0.3 * majorLine * isMajorTick
    + 0.22 * minorLine * step(-${TICK_LENGTH} * 0.4, y) * (1.0 - onPlate) * smoothstep(2.0, 5.0, minorStepMs / spanMs * pixels.x)
    + 0.035 * onPlate * coverage * (1.6 * majorLine + getLine(getGridDistance(y, HEIGHT / 4.0) * pixels.y, 1.1))
    + 0.4 * coverage * getLine((point.x - barLineX) * pixels.x, 1.2);

  float3 tint = point.y > 0.0 ? upperColor : lowerColor;
  float3 data = 0.36 * onPlate * getBars(point, pixels) * tint + getPitchLine(point) * mix(tint, float3(0.9), 0.55);
  float reveal = getRevealGain(pointMs);
  // The outer face is lit from the camera, and the inner face is in shade.
  float facing = saturate(area / (chordLength * dot(jacobian[1], jacobian[1]) + 1e-4));
  float shade = 0.0035 + 0.013 * facing * facing * facing;
  float3 color = GRAY * (coverage * mix(0.0015, shade, onPlate) + 0.8 * lines) + data * reveal;
  return half4(saturate(color * min(gain * gain, 1.15)), coverage);
}`
