/** Stems sample the sound at equal steps; a syllable becomes one plume. */
import { smoothstep, type Vector3 } from '../../math'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { Helix } from './helix'
import { createLaneSelector, type Lane } from './lanes'
import { STAFF_GAP } from './staff'

/** Candidates below `MIN_LOUDNESS` are dropped. */
const CANDIDATE_COUNT = 2_000
const MAX_STEM_COUNT = 1_150
const MIN_LOUDNESS = 0.08
const MAX_LENGTH = 0.5
const DETAIL_SIGMA = 1 / 1300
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
  const radius = NOTE_RADIUS
  stems.forEach((stem, index) => {
    const last = Math.min(stems.length - 1, index + radius)
    let isLongest = stem.length > 0.3 * MAX_LENGTH
    for (let i = Math.max(0, index - radius); isLongest && i <= last; i++) {
      isLongest = i === index || stems[i].length < stem.length
    }
    stem.isNote = isLongest
  })
}

export function createStems(context: BuildContext, helix: Helix): Stem[] {
  const { sound, features, budgetShare, getPropertyTrack } = context
  const selectLane = createLaneSelector(context)
  const loudness = features.getTrack('rmsDb', DETAIL_SIGMA)
  const height = getPropertyTrack('height', DETAIL_SIGMA)
  const size = getPropertyTrack('size', DETAIL_SIGMA)
  const intensity = getPropertyTrack('intensity', DETAIL_SIGMA)
  const hue = getPropertyTrack('hue', 1 / 300)
  const turbulence = getPropertyTrack('turbulence', 1 / 300)
  const twist = getPropertyTrack('twist', 1 / 220)

  function isAudible(progress: number): boolean {
    return sampleTrack(loudness, progress) > MIN_LOUDNESS
  }

  function createStem(progress: number, lane: Lane): Stem {
    const angle = helix.getAngle(progress)
    const bend = sampleTrack(twist, progress) - 0.5
    const gate = smoothstep(0, 0.3, sampleTrack(loudness, progress))
    return {
      lane,
      timeMs: progress * sound.durationMs,
      root: helix.getPosition(progress),
      sin: Math.sin(angle),
      cos: Math.cos(angle),
      length:
        MAX_LENGTH *
        gate *
        (0.12 + 0.88 * sampleTrack(height, progress) ** 1.4),
      flare: 0.26 + 0.25 * bend,
      sweep: 0.34 + 0.75 * bend,
      wave: 0.2 * sampleTrack(turbulence, progress),
      size: sampleTrack(size, progress),
      intensity: sampleTrack(intensity, progress),
      hueShift: lane.hueShift + 0.9 * (sampleTrack(hue, progress) - 0.4),
      isNote: false,
    }
  }

  const audibleShare =
    loudness.filter((value) => value > MIN_LOUDNESS).length / loudness.length
  const count = Math.floor(
    budgetShare ** 1.15 *
      Math.min(CANDIDATE_COUNT, MAX_STEM_COUNT / audibleShare)
  )
  const stems: Stem[] = []
  for (let i = 0; i < count; i++) {
    const progress = (i + 0.5) / count
    const lane = selectLane(progress)
    if (lane && isAudible(progress)) stems.push(createStem(progress, lane))
  }
  markNotes(stems)
  return stems
}
