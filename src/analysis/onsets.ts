import { FRAME_HOP_MS, type FrameFeatures } from '@/domain/frames'

import { computeMovingAverage } from './statistics'

const PEAK_RADIUS = 3
const AVERAGE_RADIUS = 10
/** How far a peak must exceed the average strength around it. */
const MIN_PROMINENCE = 0.25

/** Returns the sorted times at which notes, hits and syllables begin. */
export function pickOnsets({ onsetStrength }: FrameFeatures): number[] {
  const average = computeMovingAverage(onsetStrength, AVERAGE_RADIUS)
  const onsetsMs: number[] = []
  for (let index = 0; index < onsetStrength.length; index++) {
    if (
      onsetStrength[index] > average[index] + MIN_PROMINENCE &&
      isLocalMaximum(onsetStrength, index)
    ) {
      onsetsMs.push(index * FRAME_HOP_MS)
      index += PEAK_RADIUS
    }
  }
  return onsetsMs
}

function isLocalMaximum(values: Float32Array, index: number): boolean {
  const end = Math.min(values.length - 1, index + PEAK_RADIUS)
  for (let other = Math.max(0, index - PEAK_RADIUS); other <= end; other++) {
    if (values[other] > values[index]) return false
  }
  return true
}
