import { estimatePercentiles } from '@/analysis/statistics'

import { clamp, lerp, smoothstep, type Vector3 } from '../../math'
import {
  getMean,
  integrateTrack,
  sampleTrack,
  standardizeTrack,
} from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'

export const VESSEL_HEIGHT = 2.2
/** The plates of the Instrument style need room on both sides. */
const MAX_BELLY_RADII = { glow: 0.64, instrument: 0.41 }
const LOBE_DEPTH = 0.03
const MAX_TILT = 0.5

/** Properties of the whole sound, which make its vessel recognizable. */
interface Form {
  /** The progress of the widest section, which follows the climax. */
  bellyProgress: number
  /** Sustained sounds have a longer belly. */
  bellyLength: number
  /** Sounds with fewer onsets are rounder. */
  bellyRadius: number
  /** Higher sounds have a narrower neck. */
  neckRadius: number
  /** Melodic sounds have a wider lip. */
  lipRadius: number
  /** Brighter sounds have more ribs. */
  ribCount: number
}

/** The horizontal cross-section of the vessel at one time. */
export interface Section {
  y: number
  radius: number
  /** Radians that the ribs have turned since the foot. */
  turn: number
  /** The rise in y per unit of x. */
  tilt: number
  /** Relative to the radius, like `lobes`. */
  ribDepth: number
  /** The amplitudes of an offset, an oval and a trefoil. */
  lobes: [number, number, number]
}

export interface Surface {
  form: Form
  getSection(progress: number): Section
  /** The distance from the axis; `angle` is measured from a rib. */
  getRadius(section: Section, angle: number): number
  getPoint(section: Section, angle: number): Vector3
}

function getForm({ sound, features }: BuildContext): Form {
  const [low, median, high] = estimatePercentiles(
    features.getLogPitchTrack(),
    [0.1, 0.5, 0.9]
  )
  const [centroidHz] = estimatePercentiles(sound.frames.spectralCentroid, [0.5])
  const onsetsPerSecond = (1000 * sound.onsetsMs.length) / sound.durationMs
  const sustain = getMean(features.getTrack('rmsDb'))
  return {
    bellyProgress: lerp(0.25, 0.5, sound.climaxMs / sound.durationMs),
    bellyLength: lerp(0.19, 0.3, smoothstep(0.4, 0.85, sustain)),
    bellyRadius: lerp(0.5, 0.34, smoothstep(1, 6, onsetsPerSecond)),
    neckRadius: lerp(0.2, 0.065, smoothstep(6.3, 8.3, median)),
    lipRadius: lerp(0.14, 0.5, smoothstep(0.1, 1.8, high - low)),
    ribCount: clamp(Math.round(3 * Math.log2(1 + centroidHz / 130)), 6, 14),
  }
}

/** The silhouette before the sound shapes it: foot, belly, neck and lip. */
function getEnvelopeRadius(form: Form, progress: number): number {
  const bellyDistance = (progress - form.bellyProgress) / form.bellyLength
  return (
    form.neckRadius +
    form.bellyRadius *
      Math.exp(-(bellyDistance ** 2)) *
      smoothstep(-0.1, 0.2, progress) +
    form.lipRadius * smoothstep(0.74, 1.1, progress) ** 1.5 +
    0.1 * Math.exp(-26 * progress)
  )
}

export function createSurface(context: BuildContext): Surface {
  const { features, style, getPropertyTrack } = context
  const form = getForm(context)
  const height = getPropertyTrack('height', 1 / 16)
  const size = getPropertyTrack('size', 1 / 19)
  const turbulence = getPropertyTrack('turbulence', 1 / 12)
  const twist = getPropertyTrack('twist', 1 / 16)
  const rise = integrateTrack(height.map((value) => 0.4 + value))
  const turn = integrateTrack(twist.map((value) => 0.8 + 8.5 * value))
  const lobeTracks = [1, 2, 3].map((index) =>
    standardizeTrack(features.getMfccTrack(index, 1 / 14))
  )
  const widthScale = Math.min(
    1,
    MAX_BELLY_RADII[style] / (form.neckRadius + form.bellyRadius)
  )
  const totalRise = sampleTrack(rise, 1)

  function getSection(progress: number): Section {
    const [offset, oval, trefoil] = lobeTracks.map(
      (track) => LOBE_DEPTH * sampleTrack(track, progress)
    )
    // The plates of the Instrument style need a linear time axis.
    const level =
      style === 'glow' ? sampleTrack(rise, progress) / totalRise : progress
    return {
      y: VESSEL_HEIGHT * level,
      radius:
        widthScale *
        getEnvelopeRadius(form, progress) *
        (0.76 + 0.32 * sampleTrack(size, progress)),
      turn: sampleTrack(turn, progress),
      tilt:
        MAX_TILT *
        (sampleTrack(height, progress) - 0.5) *
        smoothstep(0, 0.4, progress),
      ribDepth: 0.01 + 0.075 * sampleTrack(turbulence, progress),
      lobes: [offset, oval, trefoil],
    }
  }

  function getRadius(section: Section, angle: number): number {
    const { radius, ribDepth, lobes } = section
    const cos = Math.cos(angle)
    // Chebyshev polynomials give cos(2 * angle) and cos(3 * angle).
    const lobe =
      lobes[0] * cos +
      lobes[1] * (2 * cos * cos - 1) +
      lobes[2] * (4 * cos * cos - 3) * cos
    return radius * (1 + lobe + ribDepth * Math.cos(form.ribCount * angle))
  }

  function getPoint(section: Section, angle: number): Vector3 {
    const radius = getRadius(section, angle)
    const x = radius * Math.cos(angle - section.turn)
    const z = radius * Math.sin(angle - section.turn)
    return [x, section.y + section.tilt * x, z]
  }

  return { form, getSection, getRadius, getPoint }
}
