/** How bright geometry is during playback, by its birth time. */
import { countUntil } from '@/domain/time'

import { MIN_STRIKE_INTERVAL_MS } from './cues'
import { getClimaxWeight, getCompletion, getOpening } from './director'
import { lerp, smoothstep } from './math'
import { ALWAYS_VISIBLE_MS } from './primitives'
import type { Scene, SceneObject, Strike } from './scene'

/** After its birth, geometry fades from DIM_GAIN + FRESH_GAIN to DIM_GAIN. */
const DIM_GAIN = 0.7
const BIRTH_GAIN = 0.7
const FADE_MS = 1_200
/** `Screen` inverts a color whose product with the gain exceeds 1. */
const MAX_REVEAL_GAIN = 1.45
/** The wide shots raise `previewGain` to these powers, to show the whole form. */
const OPENING_EXPONENT = 0.08
const CLIMAX_EXPONENT = 0.4

/** With this lifetime, at most two waves exist at once. */
const WAVE_MS = 2 * MIN_STRIKE_INTERVAL_MS
/** How far a wave travels along the birth times, as a share of the duration. */
const WAVE_RANGE = 0.6
/** The distance of a wave's front divided by its half-width. */
const WAVE_SHARPNESS = 3
const WAVE_GAIN = 0.9
/** Ahead of the playhead, a wave adds this multiple of `previewGain`. */
const PREVIEW_WAVE_FACTOR = 7
const MAX_PREVIEW_WAVE_GAIN = 0.4

/** The distance of its front from the playhead, and its strength in [0, 1]. */
type Wave = [distanceMs: number, strength: number]

export interface Reveal {
  timeMs: number
  /** From `getCompletion`, for the object's own duration. */
  completion: number
  /** The gain of geometry before its birth time. */
  previewGain: number
  /** Each strike sends a wave of light both ways from the playhead. */
  waves: [...Wave, ...Wave]
}

function getWave(
  strike: Strike | undefined,
  timeMs: number,
  durationMs: number
): Wave {
  if (!strike) return [1, 0]
  const age = (timeMs - strike.timeMs) / WAVE_MS
  return [
    1 + WAVE_RANGE * durationMs * age * (0.3 + 0.7 * age),
    Math.sqrt(strike.strength) * smoothstep(1, 0.3, age),
  ]
}

export function getReveal(
  { sound: { durationMs }, previewGain }: SceneObject,
  { strikes, climaxMs }: Pick<Scene, 'strikes' | 'climaxMs'>,
  timeMs: number
): Reveal {
  const count = countUntil(strikes, timeMs, (strike) => strike.timeMs)
  const exponent = Math.min(
    lerp(1, OPENING_EXPONENT, getOpening(durationMs, timeMs)),
    lerp(1, CLIMAX_EXPONENT, getClimaxWeight(climaxMs, timeMs))
  )
  return {
    timeMs,
    completion: getCompletion(durationMs, timeMs),
    previewGain: previewGain ** exponent,
    waves: [
      ...getWave(strikes[count - 1], timeMs, durationMs),
      ...getWave(strikes[count - 2], timeMs, durationMs),
    ],
  }
}

/** Faint before `birthMs`, bright after it, then dim until the ending. */
export function getRevealGain(
  { timeMs, completion, previewGain, waves }: Reveal,
  birthMs: number
): number {
  if (birthMs === ALWAYS_VISIBLE_MS || completion === 1) return 1
  const ageMs = timeMs - birthMs
  const distanceMs = ageMs < 0 ? -ageMs : ageMs
  let wave = 0
  for (let i = 0; i < 4; i += 2) {
    const offset = WAVE_SHARPNESS * (distanceMs / waves[i] - 1)
    const profile = 1 - offset * offset
    if (profile > 0) wave += waves[i + 1] * profile * profile
  }
  if (ageMs < 0) {
    const waveGain = PREVIEW_WAVE_FACTOR * previewGain
    return previewGain + wave * Math.min(waveGain, MAX_PREVIEW_WAVE_GAIN)
  }
  const gain =
    DIM_GAIN + BIRTH_GAIN * Math.exp(-ageMs / FADE_MS) + WAVE_GAIN * wave
  return lerp(Math.min(gain, MAX_REVEAL_GAIN), 1, completion)
}

/** The fields of `Reveal` as uniforms, and `getRevealGain`, in SkSL. */
export const REVEAL_SHADER = `
uniform float timeMs;
uniform float completion;
uniform float previewGain;
uniform float4 waves;

float getRevealGain(float birthMs) {
  if (birthMs < -5e5 || completion >= 1.0) return 1.0;
  float ageMs = timeMs - birthMs;
  float2 offsets = ${WAVE_SHARPNESS}.0 * (abs(ageMs) / waves.xz - 1.0);
  float2 profiles = max(1.0 - offsets * offsets, 0.0);
  float wave = dot(waves.yw, profiles * profiles);
  if (ageMs < 0.0) return previewGain + wave * min(${PREVIEW_WAVE_FACTOR}.0 * previewGain, ${MAX_PREVIEW_WAVE_GAIN});
  float light = ${DIM_GAIN} + ${BIRTH_GAIN} * exp(-ageMs / ${FADE_MS}.0) + ${WAVE_GAIN} * wave;
  return mix(min(light, ${MAX_REVEAL_GAIN}), 1.0, completion);
}`
