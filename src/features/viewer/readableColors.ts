import { formatHex, interpolate, wcagContrast } from 'culori'

const MIN_TEXT_CONTRAST = 4.5
const STEP_COUNT = 20

/** Darkens `color` just enough to be readable as text on light `paperColor`. */
export function darkenForPaper(color: string, paperColor: string): string {
  const mixWithBlack = interpolate([color, 'black'], 'oklab')
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const candidate = formatHex(mixWithBlack(step / STEP_COUNT))
    if (wcagContrast(candidate, paperColor) >= MIN_TEXT_CONTRAST) {
      return candidate
    }
  }
  return '#000000'
}
