/**
 * One chaotic attractor a voice. The voice's archetype chooses the system, its
 * pitch moves the system's parameter, and the orbit grows while it speaks.
 */
import { estimatePercentiles } from '@/analysis/statistics'
import { countUntil } from '@/domain/time'

import { clamp, lerp, type Vector3 } from '../../math'
import type { HomeView, Sculpture } from '../../scene'
import { createPlayheadRings } from '../../toolkit/playheadRings'
import { createPath, samplePath } from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import {
  createReadoutStage,
  READOUT_VIEW,
  type Readout,
} from '../../toolkit/readoutStage'
import {
  createSpeakerClocks,
  findActiveVoice,
  type SpeakerClock,
} from '../../toolkit/speakerClocks'
import { sampleTrack, type Track } from '../../toolkit/tracks'
import type { BuildContext, Visualization } from '../../visualization'
import { createBand, type Band } from './band'
import { integrateOrbit, sampleOrbit, STEP_COUNT } from './orbit'
import { getPlacement } from './placement'
import { selectSystem, type ChaoticSystem } from './systems'

const SAMPLE_COUNT = 7_500
/** A faster playhead could not be followed by eye. */
const MAX_LOOPS_PER_SECOND = 0.55
const SLOW_PLAYHEAD_DURATION_MS = 120_000
const POSE_TRAITS = ['range', 'rhythm', 'contour'] as const
const MAX_READOUT_ROW_COUNT = 4
const PLAYHEAD_POINT_COUNT = 3_000
const GLOW_VIEW: HomeView = {
  yaw: 0,
  pitch: 0,
  roll: 0,
  landscapeRoll: -1.35,
  distance: 5,
  startZoom: 1.15,
}

interface Attractor extends Band {
  clock: SpeakerClock
  system: ChaoticSystem
  stepCount: number
  /** The position in `system.parameterRange` over the clock's progress. */
  pitch: Track
  /** The `progress` of the first strand. */
  leadProgress: number[]
}

function createAttractor(
  context: BuildContext,
  clock: SpeakerClock,
  index: number,
  clocks: SpeakerClock[]
): Attractor {
  const { sound, budgetShare, seed, getPropertyTrack } = context
  const speaker = sound.speakers[clock.speakerIndex]
  const system = selectSystem(speaker)
  const share = budgetShare / clocks.length
  // Smaller attractors need fewer points a loop.
  const orbitShare = budgetShare / clocks.length ** 0.65
  const stepCount = Math.round(STEP_COUNT * orbitShare)
  const loopCount = system.loopCount * orbitShare
  const seconds = (clock.share * sound.durationMs) / 1000
  const strandCount = Math.ceil(
    Math.min(loopCount / 2, loopCount / (MAX_LOOPS_PER_SECOND * seconds))
  )
  const pitch = clock.selectTrack(getPropertyTrack('height', 1 / 60))
  const orbit = integrateOrbit(
    system,
    stepCount,
    (progress) => sampleTrack(pitch, (progress * strandCount) % 1),
    createRandom(seed + index)
  )
  const samples = sampleOrbit(system, orbit, Math.floor(SAMPLE_COUNT * share))
  const band = createBand(context, {
    clock,
    strandCount,
    samples,
    placement: getPlacement(context, speaker, index, clocks.length),
  })
  const leadPointCount = samples.progress.filter(
    (value) => value * strandCount < 1
  ).length
  const leadProgress = Array.from(band.progress.subarray(0, leadPointCount))
  return { ...band, clock, system, stepCount, pitch, leadProgress }
}

/** The growing end of the first strand, which the playhead follows. */
function getLeadPosition(
  { clock, positions, leadProgress }: Attractor,
  timeMs: number
): Vector3 {
  const progress = clock.getProgress(timeMs)
  const lastIndex = leadProgress.length - 1
  const next = clamp(countUntil(leadProgress, progress, Number), 1, lastIndex)
  const weight =
    (progress - leadProgress[next - 1]) /
    (leadProgress[next] - leadProgress[next - 1])
  return samplePath(positions, (next - 1 + weight) / (positions.length / 3 - 1))
}

/**
 * Each system with its median parameter and a bar across the values that pitch
 * selects, then the traits that pose it if they fit.
 */
function createReadout(
  { sound, texts }: BuildContext,
  attractors: Attractor[]
): Readout {
  const rows = attractors.map(({ system, pitch, clock }) => {
    const [start, median, end] = estimatePercentiles(pitch, [0, 0.5, 1])
    return {
      text: texts('strangeAttractor.parameter', {
        system: system.name,
        symbol: system.parameterSymbol,
        value: lerp(...system.parameterRange, median).toPrecision(3),
      }),
      bars: [{ start, end, speakerIndex: clock.speakerIndex }],
    }
  })
  const traitRows = POSE_TRAITS.map((trait) => ({
    text: texts(`traits.${trait}`, { ns: 'voices' }),
    bars: attractors.map(({ clock: { speakerIndex } }) => ({
      start: 0,
      end: sound.speakers[speakerIndex][trait],
      speakerIndex,
    })),
  }))
  const allRows = [...rows, ...traitRows]
  return {
    title: texts('strangeAttractor.readout'),
    rows: allRows.length > MAX_READOUT_ROW_COUNT ? rows : allRows,
  }
}

function buildSculpture(context: BuildContext): Sculpture {
  const { sound, style, features, texts } = context
  // The orbit surges with each syllable, and nearly rests in a pause.
  const rates = features.getTrack('rmsDb').map((loudness) => 0.25 + loudness)
  const attractors = createSpeakerClocks(context, rates).map(
    (clock, index, clocks) => createAttractor(context, clock, index, clocks)
  )
  const meshes = attractors.flatMap((attractor) => attractor.meshes)

  const playheadPath = createPath(PLAYHEAD_POINT_COUNT, (progress) => {
    const timeMs = progress * sound.durationMs
    return getLeadPosition(findActiveVoice(attractors, context, timeMs), timeMs)
  })
  // A playhead that crosses the frame in a second needs no further mark.
  const isSlow = sound.durationMs > SLOW_PLAYHEAD_DURATION_MS
  const planes = isSlow ? createPlayheadRings(context, playheadPath) : []

  return {
    meshes,
    planes,
    createStage:
      style === 'instrument'
        ? (shape) =>
            createReadoutStage(
              context,
              meshes,
              createReadout(context, attractors),
              shape
            )
        : undefined,
    view: style === 'glow' ? GLOW_VIEW : READOUT_VIEW,
    playheadPath,
    fog: style === 'glow' ? 1.3 : 0,
    previewGain: 0.06,
    summary: texts('strangeAttractor.summary', {
      stepCount: attractors.reduce((sum, { stepCount }) => sum + stepCount, 0),
    }),
  }
}

export const strangeAttractor: Visualization = {
  id: 'strange-attractor',
  defaultMappings: [
    { feature: 'pitchHz', property: 'height' },
    { feature: 'rmsDb', property: 'size' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'spectralCentroid', property: 'hue' },
    { feature: 'pitchHz', property: 'twist' },
  ],
  buildSculpture,
}
