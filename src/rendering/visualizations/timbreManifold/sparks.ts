import { lerp } from '../../math'
import type { Sprites } from '../../primitives'
import { createSpriteBuilder, samplePath } from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import { getMean } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

const SPARK_COUNT = 1_600

/** Puffs of sparks along `path`, where the turbulence peaks. */
export function createSparks(
  { sound, colors, seed, budgetShare, getPropertyTrack }: BuildContext,
  path: Float32Array
): Sprites {
  const turbulence = getPropertyTrack('turbulence')
  const weights = turbulence.map((value) => value ** 4)
  const sparksPerWeight =
    (SPARK_COUNT * budgetShare) / (weights.length * (getMean(weights) + 1e-3))
  const random = createRandom(seed)
  const sparks = createSpriteBuilder()
  let pendingCount = 0
  weights.forEach((weight, i) => {
    const progress = i / weights.length
    const birthMs = progress * sound.durationMs
    for (
      pendingCount += weight * sparksPerWeight;
      pendingCount >= 1;
      pendingCount--
    ) {
      const spread = lerp(0.03, 0.2, random() ** 2)
      const [x, y, z] = samplePath(path, progress)
      const brightness = random() ** 3
      sparks.addPoint(
        x + spread * (random() + random() - 1),
        y + spread * (random() + random() - 1),
        z + spread * (random() + random() - 1),
        1.4 + 1.2 * brightness,
        colors.getColor(
          colors.getDominantSpeakerIndex(birthMs),
          0.4,
          0.15 + 2.5 * brightness
        ),
        birthMs
      )
    }
  })
  return sparks.buildSprites()
}
