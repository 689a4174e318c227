import { packColor, type LinearColor } from '../../toolkit/colors'
import type { PackedColor } from '../../primitives'
import type { BuildContext } from '../../visualization'
import type { InkSource } from './sources'

/** Neutral absorbances, which darken heavy ink and sinking ink. */
const HEAVY_ABSORBANCE = 0.4
const SINKING_ABSORBANCE = 0.25
/** Equalizes the coverage of pale and saturated palette colors. */
const PEAK_ABSORBANCE = 1.3
/** Light on a dark ground is converted to sRGB, and so needs less density. */
const INSTRUMENT_DENSITY = 0.55
const PAPER_HUE_SHIFT = -0.7

export type Pigment = (density: number) => PackedColor

/** `hue` is the mapped property, in [0, 1]. */
export function createPigment(
  { colors, style }: BuildContext,
  source: InkSource,
  hue: number
): Pigment {
  const hueShift = source.hueShift + 2.6 * (hue - 0.5)
  if (style === 'instrument') {
    return (density) =>
      colors.getColor(
        source.speakerIndex,
        hueShift,
        INSTRUMENT_DENSITY * density
      )
  }
  const isHeavy = source.weight === 'heavy'
  const base = colors.getLinearColor(
    source.speakerIndex,
    hueShift + (isHeavy ? 0 : PAPER_HUE_SHIFT)
  )
  const neutral =
    (isHeavy ? HEAVY_ABSORBANCE : 0) +
    (source.direction < 0 ? SINKING_ABSORBANCE : 0)
  const scale = (PEAK_ABSORBANCE - neutral) / Math.max(...base)
  const absorbance = base.map((value) => neutral + scale * value) as LinearColor
  return (density) => packColor(absorbance, density)
}
