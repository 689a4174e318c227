import { estimatePercentiles } from '@/analysis/statistics'
import { MFCC_COUNT } from '@/domain/frames'

import { clamp, lerp, smoothstep } from '../../math'
import { createNoise } from '../../toolkit/random'
import { getMean, sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const TERRAIN_LENGTH = 5.6
export const TERRAIN_HALF_WIDTH = 1.2
const SUMMIT_HEIGHT = 1
const MAX_HEIGHT = 1.9
/** Keeps the terrain of a nearly silent sound low. */
const MIN_SUMMIT = 0.2
const ROW_COUNT = 200
const COLUMN_COUNT = 128
const SMOOTHING_SIGMA = 1 / 100
/** Removing this share of the mean spectrum lets peaks move between phrases. */
const MEAN_SPECTRUM_SHARE = 0.85
/** The mean range of the log spectrum within a row, after scaling. */
const SPECTRAL_CONTRAST = 2.3
/** The spectrum and the noise are evaluated on every this many rows. */
const KEY_ROW_STRIDE = 4
/** Rounds the creases of the noise, where a crest's strip would fold over. */
const CREASE_RADIUS = 0.09

/** A height field with a row for each time step and a column for each band. */
export interface Terrain {
  rowCount: number
  columnCount: number
  /** Row-major, like `heights`. */
  xs: Float32Array
  heights: Float32Array
}

export function getDepth(progress: number): number {
  return TERRAIN_LENGTH * (progress - 0.5)
}

/**
 * The terrain's offset in z. It starts at the center of the frame and recedes
 * as it grows, except in the Instrument style, where it must match its scales.
 */
export function getSlide(
  { sound, style }: BuildContext,
  timeMs: number
): number {
  if (style === 'instrument') return 0
  return 0.5 * TERRAIN_LENGTH * clamp(1 - timeMs / sound.durationMs)
}

/** Returns the log spectral envelope at each of `progresses`. */
function createSpectra(
  { features }: BuildContext,
  progresses: number[],
  columnCount: number
): Float32Array[] {
  const spectra = progresses.map(() => new Float32Array(columnCount))
  for (let order = 1; order < MFCC_COUNT; order++) {
    const track = features.getMfccTrack(order, 2 * SMOOTHING_SIGMA)
    const offset = MEAN_SPECTRUM_SHARE * getMean(track)
    const wave = spectra[0].map((_, column) =>
      Math.cos((Math.PI * order * column) / (columnCount - 1))
    )
    spectra.forEach((spectrum, index) => {
      const weight = sampleTrack(track, progresses[index]) - offset
      for (let i = 0; i < columnCount; i++) spectrum[i] += weight * wave[i]
    })
  }
  return spectra
}

/** Peaks of about 1 that fall to 0 at both ends of each row. */
function createProfiles(spectra: Float32Array[]): Float32Array[] {
  const ranges = spectra.map((row) => Math.max(...row) - Math.min(...row))
  const scale = SPECTRAL_CONTRAST / (getMean(new Float32Array(ranges)) + 1e-3)
  const window = spectra[0].map(
    (_, i, { length }) => Math.sin((Math.PI * i) / (length - 1)) ** 1.7
  )
  return spectra.map((spectrum) => {
    const profile = spectrum.map(
      (value, i) => window[i] * Math.exp(scale * value)
    )
    const divisor = Math.max(...profile) ** 0.85
    return profile.map((value) => value / divisor)
  })
}

/** Ridged noise in [-1, 1], whose creases run down the slopes. */
function createCrags(
  seed: number,
  progresses: number[],
  columnCount: number
): Float32Array[] {
  const getNoise = createNoise(seed)
  return progresses.map((progress) =>
    new Float32Array(columnCount).map((_, column) => {
      const x = column / columnCount
      const coarse = Math.hypot(
        getNoise(5.5 * x, 9 * progress, 0),
        CREASE_RADIUS
      )
      const fine = Math.hypot(
        getNoise(14 * x, 15 * progress, 5),
        2 * CREASE_RADIUS
      )
      return 1 - 1.9 * coarse - 0.7 * fine
    })
  )
}

/** Scales by a percentile and compresses the rest, so one spike flattens nothing. */
function normalizeHeights(heights: Float32Array): void {
  const [summit] = estimatePercentiles(heights, [0.99])
  const scale = SUMMIT_HEIGHT / Math.max(summit, MIN_SUMMIT)
  for (let i = 0; i < heights.length; i++) {
    const height = scale * heights[i]
    heights[i] = height / Math.sqrt(1 + (height / MAX_HEIGHT) ** 2)
  }
}

export function createTerrain(context: BuildContext): Terrain {
  const { budgetShare, style, getPropertyTrack } = context
  const rowCount = Math.round(ROW_COUNT * (0.2 + 0.8 * budgetShare))
  const columnCount = Math.round(COLUMN_COUNT * (0.5 + 0.5 * budgetShare))
  const height = getPropertyTrack('height', SMOOTHING_SIGMA)
  const size = getPropertyTrack('size', 1 / 40)
  const turbulence = getPropertyTrack('turbulence', 1 / 40)
  const twist = getPropertyTrack('twist', 1 / 25)
  const keyProgresses = Array.from(
    { length: rowCount / KEY_ROW_STRIDE + 1 },
    (_, index) => (index * KEY_ROW_STRIDE) / rowCount
  )
  const profiles = createProfiles(
    createSpectra(context, keyProgresses, columnCount)
  )
  const crags = createCrags(context.seed, keyProgresses, columnCount)

  const xs = new Float32Array(rowCount * columnCount)
  const heights = new Float32Array(rowCount * columnCount)
  for (let row = 0, i = 0; row < rowCount; row++) {
    const progress = row / (rowCount - 1)
    const key = Math.floor(row / KEY_ROW_STRIDE)
    const weight = row / KEY_ROW_STRIDE - key
    const level =
      (0.04 + sampleTrack(height, progress) ** 1.5) *
      smoothstep(1, 0.93, progress)
    const roughness = 0.09 + 0.32 * sampleTrack(turbulence, progress)
    const outline =
      style === 'glow' ? 0.5 + 0.5 * Math.sin(Math.PI * progress) ** 0.6 : 0.8
    const halfWidth =
      TERRAIN_HALF_WIDTH * outline * (0.6 + 0.8 * sampleTrack(size, progress))
    const bend = 1.1 * (sampleTrack(twist, progress) - 0.5)
    for (let column = 0; column < columnCount; column++, i++) {
      const across = (2 * column) / (columnCount - 1) - 1
      const crag = lerp(crags[key][column], crags[key + 1][column], weight)
      heights[i] =
        level *
        lerp(profiles[key][column], profiles[key + 1][column], weight) *
        (1 + roughness * crag)
      xs[i] = halfWidth * (across + bend * (1 - across * across))
    }
  }
  normalizeHeights(heights)
  return { rowCount, columnCount, xs, heights }
}
