import type { Mapping, VisualProperty } from '@/domain/viewState'

import { clamp, lerp } from './math'
import type { Features } from './toolkit/features'
import { scaleTrack, TRACK_LENGTH, type Track } from './toolkit/tracks'

/** Limits how far smoothing may amplify a nearly constant feature. */
const MIN_PROPERTY_RANGE = 0.2
const MIN_TREND_RANGE = 0.02
/** A fraction of the duration. */
const TREND_SIGMA = 1 / 24
const TREND_WEIGHT = 1.6
const DETAIL_WEIGHT = 0.4
/** The values of a mapping that is not a default; a default spans [0, 1]. */
const AMPLIFIED_RANGES: Record<VisualProperty, [low: number, high: number]> = {
  height: [0, 1],
  size: [0, 1.2],
  intensity: [0, 1.3],
  hue: [-0.7, 1.5],
  turbulence: [0.3, 2],
  twist: [-0.15, 1.15],
}

/**
 * The values of `property` over time, smoothed by `sigma`. Most
 * features change with each syllable, which averages out in a small picture. A
 * scene is tuned for its default mappings; any other mapping has its slow trend
 * and its range amplified, so that choosing it changes whole regions.
 */
export function createPropertyTrack(
  features: Features,
  {
    mappings,
    defaultMappings,
  }: Record<'mappings' | 'defaultMappings', Mapping[]>,
  property: VisualProperty,
  sigma: number
): Track {
  const [feature, defaultFeature] = [mappings, defaultMappings].map(
    (list) => list.find((mapping) => mapping.property === property)?.feature
  )
  if (!feature) {
    const neutralValue = property === 'turbulence' ? 0 : 0.5
    return new Float32Array(TRACK_LENGTH).fill(neutralValue)
  }
  const track = features.getTrack(feature, sigma)
  // A track of zeros, such as the loudness of silence, stays at 0.
  if (track.every((value) => value === 0)) return track

  const detail = sigma > 0 ? scaleTrack(track, MIN_PROPERTY_RANGE) : track
  if (feature === defaultFeature) return detail

  const trend = scaleTrack(
    features.getTrack(feature, Math.max(sigma, TREND_SIGMA)),
    MIN_TREND_RANGE
  )
  const [low, high] = AMPLIFIED_RANGES[property]
  return detail.map((value, i) => {
    const deviation =
      TREND_WEIGHT * (trend[i] - 0.5) + DETAIL_WEIGHT * (value - 0.5)
    return lerp(low, high, clamp(0.5 + deviation))
  })
}
