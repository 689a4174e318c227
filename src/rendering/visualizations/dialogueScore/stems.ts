/** Stems sample the sound at equal steps; a syllable becomes one plume. */
import { lerp, smoothstep, TAU, type Vector3 } from '../../math'
import { createRandom } from '../../toolkit/random'
import { getMean, sampleTrack, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { Helix } from './helix'
import { getLanes, getLaneShares, type Lane } from './lanes'
import { STAFF_GAP } from './staff'

/** Times the squared turn count: a short helix is drawn larger, with fewer stems. */
const STEP_DENSITY = 370
const MAX_STEM_COUNT = 1_260
const MIN_ENVELOPE = 0.1
const MAX_LENGTH = 0.54
/** A note is the longest stem among this many neighbors on each side. */
const NOTE_RADIUS = 7

export interface Stem {
  lane: Lane
  timeMs: number
  root: Vector3
  /** The sine and cosine of the helix angle at the root. */
  sin: number
  cos: number
  length: number
  /** The tip's displacement away from the helix axis, relative to `length`. */
  flare: number
  /** The tip's displacement along the staff, relative to `length`. */
  sweep: number
  /** The amplitude of a wave along the stem, relative to `length`. */
  wave: number
  /** In [0, 1], like `intensity`. */
  size: number
  intensity: number
  hueShift: number
  isNote: boolean
}

/** `fraction` is 0 at the root and 1 at the tip; a note extends beyond 1. */
export function getStemPoint(stem: Stem, fraction: number): Vector3 {
  const { root, sin, cos, length } = stem
  const bend = length * fraction * fraction
  const wave = stem.wave * length * fraction * Math.sin(7 * fraction)
  const outward = bend * stem.flare + 0.5 * wave
  const forward = bend * stem.sweep + wave
  return [
    root[0] + outward * sin + forward * cos,
    root[1] + stem.lane.direction * (STAFF_GAP + length * fraction),
    root[2] + outward * cos - forward * sin,
  ]
}

function markNotes(stems: Stem[]): void {
  stems.forEach((stem, index) => {
    const last = Math.min(stems.length - 1, index + NOTE_RADIUS)
    let isLongest = stem.length > 0.3 * MAX_LENGTH
    for (
      let i = Math.max(0, index - NOTE_RADIUS);
      isLongest && i <= last;
      i++
    ) {
      isLongest = i === index || stems[i].length < stem.length
    }
    stem.isNote = isLongest
  })
}

/** In [0, 1]: how much of a stem's length the lane has at each time. */
function getEnvelope(context: BuildContext, laneShare: Track): Track {
  const loudness = context.features.getTrack('rmsDb', getDetailSigma(context))
  return laneShare.map(
    (share, i) =>
      smoothstep(0.3, 0.58, share) * smoothstep(0.03, 0.3, loudness[i])
  )
}

/** Long sounds are smoothed more, because their syllables are unresolved. */
function getDetailSigma({ sound }: BuildContext): number {
  return lerp(1 / 1300, 1 / 380, smoothstep(40_000, 200_000, sound.durationMs))
}

function createLaneStems(
  context: BuildContext,
  helix: Helix,
  lane: Lane,
  envelope: Track,
  stepCount: number
): Stem[] {
  const { sound, getPropertyTrack } = context
  const sigma = getDetailSigma(context)
  const height = getPropertyTrack('height', sigma)
  const size = getPropertyTrack('size', sigma)
  const intensity = getPropertyTrack('intensity', sigma)
  const hue = getPropertyTrack('hue', 8 * sigma)
  const turbulence = getPropertyTrack('turbulence', 4 * sigma)
  const twist = getPropertyTrack('twist', 8 * sigma)
  const random = createRandom(context.seed)
  // Uneven lengths keep the stems of a short or sustained sound apart.
  const unevenness = lerp(0.4, 0.1, smoothstep(0, 12_000, sound.durationMs))

  // The plumes of a sound that is loud throughout would fill the next turn.
  const maxLength =
    MAX_LENGTH * lerp(1, 0.76, smoothstep(0.45, 0.7, getMean(height)))

  const stems: Stem[] = []
  for (let step = 0; step < stepCount; step++) {
    const progress = (step + 0.5) / stepCount
    const share = sampleTrack(envelope, progress)
    if (share < MIN_ENVELOPE) continue
    const angle = helix.getAngle(progress)
    const bend = sampleTrack(twist, progress) - 0.5
    const rise = 0.2 + 0.8 * sampleTrack(height, progress) ** 1.4
    stems.push({
      lane,
      timeMs: progress * sound.durationMs,
      root: helix.getPosition(progress),
      sin: Math.sin(angle),
      cos: Math.cos(angle),
      length:
        maxLength *
        share *
        rise *
        (0.6 + 0.5 * sampleTrack(size, progress)) *
        (1 - unevenness * random() ** 2),
      flare: 0.24 + 0.4 * bend,
      sweep: 0.48 + 1.3 * bend,
      wave: 0.3 * sampleTrack(turbulence, progress),
      size: sampleTrack(size, progress),
      intensity: sampleTrack(intensity, progress),
      hueShift: lane.hueShift + 2.5 * (sampleTrack(hue, progress) - 0.55),
      isNote: false,
    })
  }
  markNotes(stems)
  return stems
}

export function createStems(context: BuildContext, helix: Helix): Stem[] {
  const lanes = getLanes(context)
  const envelopes = getLaneShares(context).map((share) =>
    getEnvelope(context, share)
  )
  const stemsPerStep = envelopes.reduce(
    (sum, envelope) =>
      sum + getMean(envelope.map((value) => Number(value >= MIN_ENVELOPE))),
    0
  )
  const turnCount = (helix.getAngle(1) - helix.getAngle(0)) / TAU
  // With a layer, the staff keeps more than half of its points.
  const stepCount = Math.floor(
    context.budgetShare ** 1.2 *
      Math.min(STEP_DENSITY * turnCount ** 2, MAX_STEM_COUNT / stemsPerStep)
  )
  return lanes.flatMap((lane, i) =>
    createLaneStems(context, helix, lane, envelopes[i], stepCount)
  )
}
