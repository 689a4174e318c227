/** The general flash threshold of WCAG 2.3.1. */
import { wcagLuminance } from 'culori'

const MIN_LUMINANCE_CHANGE = 0.1
const MAX_DARKER_LUMINANCE = 0.8
/** Three flashes, each a pair of opposing changes. */
const MAX_TRANSITION_COUNT = 6

function getLuminance(pixels: ArrayLike<number>, index: number): number {
  const [r, g, b] = [0, 1, 2].map(
    (channel) => pixels[4 * index + channel] / 255
  )
  return wcagLuminance({ mode: 'rgb', r, g, b })
}

/** Counts the changes of luminance that each oppose the previous one. */
function countTransitions(luminances: number[]): number {
  let count = 0
  let direction = 0
  let min = luminances[0]
  let max = luminances[0]
  for (const luminance of luminances) {
    min = Math.min(min, luminance)
    max = Math.max(max, luminance)
    const isRise =
      direction <= 0 &&
      luminance - min >= MIN_LUMINANCE_CHANGE &&
      min < MAX_DARKER_LUMINANCE
    const isFall =
      direction >= 0 &&
      max - luminance >= MIN_LUMINANCE_CHANGE &&
      luminance < MAX_DARKER_LUMINANCE
    if (isRise || isFall) {
      count++
      direction = isRise ? 1 : -1
      min = max = luminance
    }
  }
  return count
}

/** The fraction of pixels that flash over three times in `frames`, one second of RGBA images. */
export function getFlashingFraction(frames: ArrayLike<number>[]): number {
  const pixelCount = frames[0].length / 4
  let flashingCount = 0
  for (let index = 0; index < pixelCount; index++) {
    const luminances = frames.map((pixels) => getLuminance(pixels, index))
    if (countTransitions(luminances) > MAX_TRANSITION_COUNT) flashingCount++
  }
  return flashingCount / pixelCount
}
