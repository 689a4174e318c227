import { FRAME_HOP_MS, type FrameFeatures } from '@/domain/frames'

import { computeMovingAverage } from './statistics'

/** An onset is the strongest frame within this many frames on each side. */
const PEAK_RADIUS = 5
/** How far it must exceed the mean strength of those frames. */
const MIN_PROMINENCE = 0.08

/** Steady noise has random peaks of up to this multiple of its mean strength. */
const MIN_BACKGROUND_RATIO = 4
const BACKGROUND_AVERAGE_RADIUS = 10
const BACKGROUND_SEARCH_RADIUS = 50

/** Returns the sorted times at which notes, hits and syllables begin. */
export function pickOnsets({ onsetStrength }: FrameFeatures): number[] {
  const average = computeMovingAverage(onsetStrength, PEAK_RADIUS)
  const background = computeMovingAverage(
    onsetStrength,
    BACKGROUND_AVERAGE_RADIUS
  )

  const onsetsMs: number[] = []
  for (let index = 0; index < onsetStrength.length; index++) {
    const strength = onsetStrength[index]
    if (strength <= average[index] + MIN_PROMINENCE) continue

    const isPeak = !hasNeighbor(
      onsetStrength,
      index,
      PEAK_RADIUS,
      (value) => value > strength
    )
    if (!isPeak) continue

    const exceedsBackground = hasNeighbor(
      background,
      index,
      BACKGROUND_SEARCH_RADIUS,
      (value) => value * MIN_BACKGROUND_RATIO < strength
    )
    if (!exceedsBackground) continue

    onsetsMs.push(index * FRAME_HOP_MS)
    index += PEAK_RADIUS
  }
  return onsetsMs
}

function hasNeighbor(
  values: Float32Array,
  index: number,
  radius: number,
  matches: (value: number) => boolean
): boolean {
  const end = Math.min(values.length - 1, index + radius)
  for (let other = Math.max(0, index - radius); other <= end; other++) {
    if (matches(values[other])) return true
  }
  return false
}
