/** Without a transcript, a passage is named by how it differs from the others. */
import { standardizeTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { getRangeMean, type Passage } from './passages'

const QUALITIES = [
  ['rmsDb', 'softer', 'louder'],
  ['spectralCentroid', 'darker', 'brighter'],
  ['pitchHz', 'lower', 'higher'],
  ['roughness', 'smoother', 'rougher'],
  ['onsetStrength', 'calmer', 'busier'],
] as const
const MAX_QUALITY_COUNT = 3
/** In standard deviations. */
const MIN_DEVIATION = 0.5
/** Keeps the noise of a constant feature from counting as a difference. */
const MIN_FEATURE_SPREAD = 0.02

/** The qualities of each passage, strongest first. */
export function findQualities(
  { sound, features, texts }: BuildContext,
  passages: Passage[]
): string[][] {
  const deviations = QUALITIES.map(([feature]) => {
    const track = features.getTrack(feature)
    const means = passages.map((passage) =>
      getRangeMean(track, passage, sound.durationMs)
    )
    return standardizeTrack(new Float32Array(means), MIN_FEATURE_SPREAD)
  })
  return passages.map((_, index) =>
    QUALITIES.map(([, lowName, highName], i) => ({
      name: deviations[i][index] < 0 ? lowName : highName,
      strength: Math.abs(deviations[i][index]),
    }))
      .filter(({ strength }) => strength > MIN_DEVIATION)
      .sort((a, b) => b.strength - a.strength)
      .slice(0, MAX_QUALITY_COUNT)
      .map(({ name }) => texts(`semanticMap.qualities.${name}`))
  )
}
