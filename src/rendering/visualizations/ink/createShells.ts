/** Maps the features at each accent to the parameters of its shell. */
import { VISUAL_PROPERTIES } from '@/domain/viewState'

import { clamp, lerp } from '../../math'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { createPetalShell } from './petal'
import { createPigment } from './pigment'
import type { Shell } from './shell'
import { findAccents, type InkSource } from './sources'
import { createRingShell } from './vortexRing'

const HEIGHT_JITTER = 0.3
const MAX_SHELL_COUNTS = { light: 32, heavy: 22 }
const MIN_SHELL_COUNT = 20
const SHELLS_PER_SECOND = 2
const PROPERTY_SIGMA = 1 / 600
/** Between the plates the form is taller, and its light is in the folds. */
const STYLE_PARAMETERS = {
  glow: { stretch: 1, extraFoldContrast: 0 },
  instrument: { stretch: 1.5, extraFoldContrast: 0.8 },
}

/** Spreads `values` evenly over [0, 1]; equal values stay equal. */
function getRanks(values: number[]): number[] {
  return values.map((value) => {
    const lowerCount = values.filter((other) => other < value).length
    const equalCount = values.filter((other) => other === value).length
    return (lowerCount + equalCount / 2) / values.length
  })
}

export function createShells(
  context: BuildContext,
  source: InkSource,
  random: () => number
): Shell[] {
  const { sound, style, budgetShare, getPropertyTrack } = context
  const count = clamp(
    (SHELLS_PER_SECOND * sound.durationMs) / 1000,
    MIN_SHELL_COUNT,
    MAX_SHELL_COUNTS[source.weight]
  )
  const accents = findAccents(
    context,
    source,
    Math.floor(count * source.scale * budgetShare)
  )
  const [heights, sizes, intensities, hues, turbulences, twists] =
    VISUAL_PROPERTIES.map((property) => {
      const track = getPropertyTrack(property, PROPERTY_SIGMA)
      return accents.map(({ progress }) => sampleTrack(track, progress))
    })
  // Accents are all loud, so only their ranks tell them apart.
  const [heightRanks, sizeRanks, intensityRanks] = [
    heights,
    sizes,
    intensities,
  ].map(getRanks)
  const createShell =
    source.weight === 'light' ? createPetalShell : createRingShell

  return accents.map((accent, i) => {
    // Jitter separates neighboring ranks, and leaves the extremes.
    const jitter = HEIGHT_JITTER * (1 - Math.abs(2 * heightRanks[i] - 1))
    return createShell({
      ...accent,
      ...STYLE_PARAMETERS[style],
      source,
      random,
      height: heightRanks[i] + jitter * (random() - 0.5),
      size: sizeRanks[i],
      density:
        lerp(0.25, 2.2, intensityRanks[i] ** 1.6) / Math.sqrt(budgetShare),
      turbulence: turbulences[i],
      twist: twists[i],
      pigment: createPigment(context, source, hues[i]),
    })
  })
}
