import {
  convertLrgbToOklab,
  convertOklabToLrgb,
  convertRgbToLrgb,
  parseHex,
} from 'culori/fn'

import type { SoundAnalysis } from '@/domain/sound'
import { countUntil } from '@/domain/time'

import { clamp } from '../math'
import type { PackedColor } from '../primitives'

/** Red, green and blue in linear light. */
export type LinearColor = [red: number, green: number, blue: number]

const MAX_HUE_SHIFT = 2
const RAMP_STEPS_PER_UNIT = 24
/** OKLab hue angles in radians. */
const COOL_HUES = [2.2, 5.0]
const YELLOW_HUE = 1.3
/** Turns shorter than the duration divided by this take a neighbor's color. */
const MAX_COLOR_BAND_COUNT = 40

export interface SceneColors {
  /** The palette's sRGB hex color of a speaker, for labels. */
  getHexColor(speakerIndex: number): string
  /** On paper this is the absorbance of the ink. */
  getLinearColor(speakerIndex: number, hueShift?: number): LinearColor
  /** `hueShift` is in [-2, 2]; negative leads toward crimson or indigo. */
  getColor(
    speakerIndex: number,
    hueShift: number,
    intensity: number
  ): PackedColor
  /** The speaker of the latest turn that has started. */
  getSpeakerIndex(timeMs: number): number
  /** The main speaker around `timeMs`; avoids mixing short turns to gray. */
  getDominantSpeakerIndex(timeMs: number): number
}

export function parseLinearColor(hexColor: string): LinearColor {
  const color = parseHex(hexColor)
  if (!color) throw new Error(`hexColor is not a hex color: ${hexColor}`)
  const { r, g, b } = convertRgbToLrgb(color)
  return [r, g, b]
}

/**
 * Applies the tone curve to `color * intensity`, so any intensity is valid and
 * values above 2 whiten. RGB and alpha each hold a square root of the level,
 * which keeps faint colors precise in 8 bits.
 */
export function packColor(color: LinearColor, intensity: number): PackedColor {
  const red = color[0]
  const green = color[1]
  const blue = color[2]
  const peak =
    red > green ? (red > blue ? red : blue) : green > blue ? green : blue
  if (!(peak * intensity > 0)) return 0
  const level = 1 - Math.exp(-peak * intensity)
  const root = 255 * Math.sqrt(level)
  const white = 0.3 * root * level * level * level * level * level
  const scale = (root - white) / peak
  return (
    ((root << 24) |
      ((red * scale + white + 0.5) << 16) |
      ((green * scale + white + 0.5) << 8) |
      (blue * scale + white + 0.5)) >>>
    0
  )
}

/** An opaque color for plates; `brightness` scales it in linear light. */
export function packOpaqueColor(
  color: LinearColor,
  brightness = 1
): PackedColor {
  const [red, green, blue] = color.map((value) =>
    Math.round(255 * clamp(value * brightness))
  )
  return (0xff000000 | (red << 16) | (green << 8) | blue) >>> 0
}

/** Rotates the OKLab hue; a positive `shift` also lightens and desaturates. */
function shiftHue([r, g, b]: LinearColor, shift: number): LinearColor {
  const lab = convertLrgbToOklab({ r, g, b })
  const hue = (Math.atan2(lab.b, lab.a) + 2 * Math.PI) % (2 * Math.PI)
  const isCool = hue > COOL_HUES[0] && hue < COOL_HUES[1]
  let shiftedHue = hue + (isCool ? -0.42 : 0.42) * shift
  // Past yellow, a dim warm color reads as olive.
  if (hue < COOL_HUES[0]) {
    shiftedHue = Math.min(shiftedHue, Math.max(hue, YELLOW_HUE))
  }
  const chroma =
    Math.hypot(lab.a, lab.b) * (shift > 0 ? 1 - 0.14 * shift : 1 - 0.25 * shift)
  const rgb = convertOklabToLrgb({
    l: lab.l + 0.05 * shift,
    a: chroma * Math.cos(shiftedHue),
    b: chroma * Math.sin(shiftedHue),
  })
  return [clamp(rgb.r), clamp(rgb.g), clamp(rgb.b)]
}

/** The density per channel of an ink that tints white paper toward `color`. */
function getAbsorbance(color: LinearColor): LinearColor {
  const [red, green, blue] = color.map(
    (value) => -0.45 * Math.log(0.02 + 0.7 * value)
  )
  return [red, green, blue]
}

function findDominantSpeakers(sound: SoundAnalysis): number[] {
  const bandMs = sound.durationMs / MAX_COLOR_BAND_COUNT
  let previous = sound.segments[0]?.speakerIndex ?? 0
  return Array.from({ length: MAX_COLOR_BAND_COUNT }, (_, band) => {
    const totalsMs = sound.speakers.map(() => 0)
    for (const { startMs, endMs, speakerIndex } of sound.segments) {
      const overlapMs =
        Math.min(endMs, (band + 1) * bandMs) - Math.max(startMs, band * bandMs)
      if (overlapMs > 0) totalsMs[speakerIndex] += overlapMs
    }
    const longestMs = Math.max(...totalsMs)
    if (longestMs > 0) previous = totalsMs.indexOf(longestMs)
    return previous
  })
}

export function createSceneColors(
  sound: SoundAnalysis,
  hexColors: readonly string[],
  hasPaperBackground: boolean
): SceneColors {
  const { segments, speakers, durationMs } = sound
  const speakerHexColors = speakers.map(
    ({ colorIndex }) => hexColors[colorIndex % hexColors.length]
  )
  const centerIndex = MAX_HUE_SHIFT * RAMP_STEPS_PER_UNIT
  const lastIndex = 2 * centerIndex
  const ramps = speakerHexColors.map(parseLinearColor).map((base) =>
    Array.from({ length: lastIndex + 1 }, (_, i) => {
      const color = shiftHue(base, (i - centerIndex) / RAMP_STEPS_PER_UNIT)
      return hasPaperBackground ? getAbsorbance(color) : color
    })
  )
  const dominantSpeakers = findDominantSpeakers(sound)
  const hasShortTurns = segments.length > MAX_COLOR_BAND_COUNT

  function getLinearColor(speakerIndex: number, hueShift = 0): LinearColor {
    const index = (centerIndex + hueShift * RAMP_STEPS_PER_UNIT + 0.5) | 0
    return ramps[speakerIndex][
      index < 0 ? 0 : index > lastIndex ? lastIndex : index
    ]
  }

  function getSpeakerIndex(timeMs: number): number {
    const count = countUntil(segments, timeMs, (segment) => segment.startMs)
    return segments[Math.max(0, count - 1)]?.speakerIndex ?? 0
  }

  return {
    getHexColor: (speakerIndex) => speakerHexColors[speakerIndex],
    getLinearColor,
    getColor: (speakerIndex, hueShift, intensity) =>
      packColor(getLinearColor(speakerIndex, hueShift), intensity),
    getSpeakerIndex,
    getDominantSpeakerIndex(timeMs) {
      if (!hasShortTurns) return getSpeakerIndex(timeMs)
      const band = Math.floor((timeMs / durationMs) * MAX_COLOR_BAND_COUNT)
      return dominantSpeakers[clamp(band, 0, MAX_COLOR_BAND_COUNT - 1)]
    },
  }
}
