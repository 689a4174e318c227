import {
  convertLrgbToRgb,
  convertRgbToLrgb,
  convertRgbToXyz65,
  parseHex,
  type Rgb,
  serializeHex,
} from 'culori/fn'

/** WCAG's 4.5, with a margin for rounding to 8 bits. */
const TARGET_CONTRAST = 4.6
/** The constant that WCAG adds to both luminances of a contrast ratio. */
const LUMINANCE_OFFSET = 0.05

/** Darkens the hex `color` just enough to be readable on light `paperColor`. */
export function darkenForPaper(color: string, paperColor: string): string {
  const rgb = parseHex(color) as Rgb
  const paperLuminance = convertRgbToXyz65(parseHex(paperColor) as Rgb).y
  const maxLuminance =
    (paperLuminance + LUMINANCE_OFFSET) / TARGET_CONTRAST - LUMINANCE_OFFSET
  const gain = Math.min(1, maxLuminance / convertRgbToXyz65(rgb).y)
  const { r, g, b } = convertRgbToLrgb(rgb)
  return serializeHex(
    convertLrgbToRgb({ r: r * gain, g: g * gain, b: b * gain })
  )
}
