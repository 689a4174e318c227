import type { FrameFeatures } from '@/domain/frames'
import type { AcousticFeature } from '@/domain/viewState'
import { getFeatures } from '@/rendering/toolkit/features'
import { sampleTrack } from '@/rendering/toolkit/tracks'

const MIN_RANGE = 0.1

/** Returns `count` values in [0, 1] that outline `feature` over the sound. */
export function createSparklineLevels(
  frames: FrameFeatures,
  feature: AcousticFeature,
  count: number
): number[] {
  const track = getFeatures(frames).getTrack(feature, 0.3 / count)
  const values = Array.from({ length: count }, (_, index) =>
    sampleTrack(track, (index + 0.5) / count)
  )
  const minimum = Math.min(...values)
  const range = Math.max(Math.max(...values) - minimum, MIN_RANGE)
  return values.map((value) => (value - minimum) / range)
}
