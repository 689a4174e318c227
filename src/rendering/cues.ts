/** The events of a sound that the director reacts to. */
import { estimatePercentiles } from '@/analysis/statistics'
import { FRAME_HOP_MS } from '@/domain/frames'
import type { SoundAnalysis } from '@/domain/sound'
import { countUntil, type TimeRange } from '@/domain/time'

import { clamp } from './math'
import type { Strike } from './scene'

/** Keeps flashes at three or fewer in any second (WCAG 2.3.1). */
export const MIN_STRIKE_INTERVAL_MS = 340
const MIN_STRIKE_STRENGTH = 0.3
const STRIKE_ATTACK_MS = 30
const STRIKE_DECAY_MS = 150
/** An onset's strength is the maximum within this many frames of it. */
const ONSET_RADIUS_FRAMES = 2

const PAUSE_LEVEL_DB = -45
export const MIN_PAUSE_MS = 700

function getStrongOnsets({ frames, onsetsMs }: SoundAnalysis): Strike[] {
  const { onsetStrength, frameCount } = frames
  const [threshold] = estimatePercentiles(onsetStrength, [0.9])
  const peaks = onsetsMs.map((timeMs) => {
    const center = Math.round(timeMs / FRAME_HOP_MS)
    const end = Math.min(frameCount - 1, center + ONSET_RADIUS_FRAMES)
    let peak = 0
    for (let i = Math.max(0, center - ONSET_RADIUS_FRAMES); i <= end; i++) {
      if (onsetStrength[i] > peak) peak = onsetStrength[i]
    }
    return peak
  })
  const [ceiling] = estimatePercentiles(new Float32Array(peaks), [0.95])
  const range = Math.max(ceiling - threshold, Number.EPSILON)
  return onsetsMs
    .map((timeMs, i) => ({ timeMs, strength: (peaks[i] - threshold) / range }))
    .filter(({ strength }) => strength > 0)
}

/** Merges two sorted lists; Hermes is slow to sort their concatenation. */
function mergeStrikes(first: Strike[], second: Strike[]): Strike[] {
  let i = 0
  let j = 0
  return Array.from({ length: first.length + second.length }, () =>
    (first[i]?.timeMs ?? Infinity) <= (second[j]?.timeMs ?? Infinity)
      ? first[i++]
      : second[j++]
  )
}

/** Onsets above the 90th percentile of `onsetStrength`, rate-limited. */
export function findStrikes(sounds: SoundAnalysis[]): Strike[] {
  const candidates = sounds.map(getStrongOnsets).reduce(mergeStrikes)
  const strikes: Strike[] = []
  let previousMs = -Infinity
  for (const { timeMs, strength } of candidates) {
    if (timeMs - previousMs < MIN_STRIKE_INTERVAL_MS) continue
    strikes.push({ timeMs, strength: clamp(strength, MIN_STRIKE_STRENGTH) })
    previousMs = timeMs
  }
  return strikes
}

/** A continuous impulse in [0, 1] with one peak after each strike. */
export function getStrikeEnvelope(strikes: Strike[], timeMs: number): number {
  const count = countUntil(strikes, timeMs, (strike) => strike.timeMs)
  let envelope = 0
  for (let i = Math.max(0, count - 3); i < count; i++) {
    const ageMs = timeMs - strikes[i].timeMs
    const shape =
      ageMs < STRIKE_ATTACK_MS
        ? ageMs / STRIKE_ATTACK_MS
        : Math.exp((STRIKE_ATTACK_MS - ageMs) / STRIKE_DECAY_MS)
    envelope = Math.max(envelope, strikes[i].strength * shape)
  }
  return envelope
}

/** Ranges longer than `MIN_PAUSE_MS` in which every sound is quiet. */
export function findPauses(sounds: SoundAnalysis[]): TimeRange[] {
  const first = sounds[0].frames.rmsDb
  const last = sounds[sounds.length - 1].frames.rmsDb
  const frameCount = Math.max(first.length, last.length)
  const pauses: TimeRange[] = []
  let startIndex = 0
  for (let i = 0; i <= frameCount; i++) {
    // An index past the end of the shorter sound compares as quiet.
    const isAudible = first[i] >= PAUSE_LEVEL_DB || last[i] >= PAUSE_LEVEL_DB
    if (!isAudible && i < frameCount) continue
    if ((i - startIndex) * FRAME_HOP_MS > MIN_PAUSE_MS) {
      pauses.push({
        startMs: startIndex * FRAME_HOP_MS,
        endMs: i * FRAME_HOP_MS,
      })
    }
    startIndex = i + 1
  }
  return pauses
}

export function findSpeakerChanges({ segments }: SoundAnalysis): number[] {
  return segments
    .filter(
      (segment, i) =>
        i > 0 && segment.speakerIndex !== segments[i - 1].speakerIndex
    )
    .map((segment) => segment.startMs)
}
