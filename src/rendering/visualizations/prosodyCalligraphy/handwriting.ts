import { estimatePercentiles } from '@/analysis/statistics'

import { lerp, smoothstep } from '../../math'
import {
  getMean,
  smoothTrack,
  standardizeTrack,
  type Track,
} from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

/** Properties of the whole sound, which make its script recognizable. */
export interface Handwriting {
  /** A stroke's rise per unit of travel to the right; steeper for high voices. */
  slant: number
  /** A loop's height relative to its width; sustained sounds are rounder. */
  roundness: number
  /** Multiplies the loop count; higher for more onsets per second. */
  density: number
  /** 1 raises the right column, for an early climax; -1 raises the left. */
  stagger: number
  /** The standardized pitch trend, which bends all columns from top to bottom. */
  sway: Track
}

export function getHandwriting({ sound, features }: BuildContext): Handwriting {
  const logPitch = features.getLogPitchTrack()
  const [median] = estimatePercentiles(logPitch, [0.5])
  const onsetsPerSecond = (1000 * sound.onsetsMs.length) / sound.durationMs
  const sustain = getMean(features.getTrack('rmsDb'))
  return {
    slant: lerp(0.12, 0.62, smoothstep(6.5, 8.1, median)),
    roundness: lerp(0.65, 1, smoothstep(0.35, 0.8, sustain)),
    density: lerp(0.7, 1.15, smoothstep(1, 6, onsetsPerSecond)),
    stagger: sound.climaxMs < sound.durationMs / 2 ? 1 : -1,
    sway: standardizeTrack(
      smoothTrack(smoothTrack(logPitch, 1 / 14), 1 / 14),
      0.01
    ),
  }
}
