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
/** Dense warm ink turns brown, so it is shifted toward red and darkened less. */
const WARM_HUE_SHIFT = -0.75
const WARM_DARKNESS = 0.72
/** Green carries most of the luminance; with less, ink vanishes on the paper. */
const MIN_GREEN_ABSORBANCE = 0.48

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
  const [red, , blue] = colors.getLinearColor(source.speakerIndex)
  const isWarm = blue > red
  const base = colors.getLinearColor(
    source.speakerIndex,
    hueShift + (isWarm ? WARM_HUE_SHIFT : 0)
  )
  const darkness =
    (source.weight === 'heavy' ? HEAVY_ABSORBANCE : 0) +
    (source.direction < 0 ? SINKING_ABSORBANCE : 0)
  const neutral = Math.max(
    isWarm ? WARM_DARKNESS * darkness : darkness,
    MIN_GREEN_ABSORBANCE - base[1]
  )
  const scale = (PEAK_ABSORBANCE - neutral) / Math.max(...base)
  const absorbance = base.map((value) => neutral + scale * value) as LinearColor
  return (density) => packColor(absorbance, density)
}
