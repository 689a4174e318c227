/**
 * A phase portrait: one period of a voice's waveform, plotted against delayed
 * copies of itself, is a knot. The knots of successive moments nest from the
 * center outward, and several voices interleave their petals.
 */
import { HARMONIC_COUNT } from '@/domain/frames'

import { lerp, type Vector3 } from '../../math'
import type { HomeView, Sculpture } from '../../scene'
import { createPath, samplePath } from '../../toolkit/points'
import {
  createReadoutStage,
  READOUT_VIEW,
  type Readout,
} from '../../toolkit/readoutStage'
import {
  createSpeakerClocks,
  findActiveVoice,
} from '../../toolkit/speakerClocks'
import type { BuildContext, Visualization } from '../../visualization'
import { getForm, type Form } from './knot'
import { createLiveTrace } from './liveTrace'
import { createShell, type Shell } from './shell'
import { measureHarmonics } from './waveform'

/** The playhead's time from one petal to the next. */
const PETAL_PERIOD_MS = 3_000
const PLAYHEAD_POINT_COUNT = 4_000
const GLOW_VIEW: HomeView = {
  yaw: 0,
  pitch: 0,
  roll: 0,
  landscapeRoll: Math.PI / 2,
  distance: 7,
  startZoom: 2.6,
}

/** The point at `phase`, in [0, 1], of the loop that grows at `timeMs`. */
function getLoopPosition(
  { mesh, clock }: Shell,
  timeMs: number,
  phase: number
): Vector3 {
  const { positions, rowCount, columnCount } = mesh
  const position = clock.getProgress(timeMs) * (rowCount - 1)
  const row = Math.min(Math.floor(position), rowCount - 2)
  const column = row * columnCount + phase * (columnCount - 1)
  const lastIndex = rowCount * columnCount - 1
  const inner = samplePath(positions, column / lastIndex)
  const outer = samplePath(positions, (column + columnCount) / lastIndex)
  const weight = position - row
  return [
    lerp(inner[0], outer[0], weight),
    lerp(inner[1], outer[1], weight),
    lerp(inner[2], outer[2], weight),
  ]
}

/** Each harmonic's share of the amplitude: a bar a voice, and their mean. */
function createReadout({ texts }: BuildContext, shells: Shell[]): Readout {
  const voiced = shells.filter(
    ({ harmonics, isInner }) => !isInner && harmonics[0].voicedShare > 0
  )
  const rows = Array.from({ length: HARMONIC_COUNT }, (_, index) => {
    const bars = voiced.map(({ harmonics, clock }) => ({
      start: 0,
      end: harmonics[index].voicedShare,
      speakerIndex: clock.speakerIndex,
    }))
    const mean = bars.reduce((sum, bar) => sum + bar.end, 0) / bars.length
    const values = { number: index + 1, percent: Math.round(100 * mean) }
    return { text: texts('phaseAttractor.harmonic', values), bars }
  })
  return {
    title: texts('phaseAttractor.readout'),
    rows:
      voiced.length > 0
        ? rows
        : [{ text: texts('phaseAttractor.unvoiced'), bars: [] }],
  }
}

function createShells(context: BuildContext, form: Form): Shell[] {
  const voices = createSpeakerClocks(context).map((clock) => ({
    clock,
    harmonics: measureHarmonics(context.sound.frames, clock),
    isInner: false,
  }))
  if (voices.length === 1) voices.push({ ...voices[0], isInner: true })
  return voices.map((voice, index) =>
    createShell(context, form, { ...voice, index, shellCount: voices.length })
  )
}

function buildSculpture(context: BuildContext): Sculpture {
  const { sound, style, texts } = context
  const form = getForm(context)
  const shells = createShells(context, form)
  const meshes = shells.map((shell) => shell.mesh)
  return {
    meshes,
    ribbons: shells.map((shell) => shell.rim),
    planes: shells.flatMap((shell) => createLiveTrace(context, shell)),
    createStage:
      style === 'instrument'
        ? (shape) =>
            createReadoutStage(
              context,
              meshes,
              createReadout(context, shells),
              shape
            )
        : undefined,
    view: style === 'glow' ? GLOW_VIEW : READOUT_VIEW,
    playheadPath: createPath(PLAYHEAD_POINT_COUNT, (progress) => {
      const timeMs = progress * sound.durationMs
      const phase = (timeMs / (PETAL_PERIOD_MS * form.order)) % 1
      return getLoopPosition(
        findActiveVoice(shells, context, timeMs),
        timeMs,
        phase
      )
    }),
    focusPath: createPath(2, () => [0, 0, 0]),
    fog: style === 'glow' ? 0.55 : 0,
    previewGain: 0.016,
    summary: texts('phaseAttractor.summary', { order: form.order }),
  }
}

export const phaseAttractor: Visualization = {
  id: 'phase-attractor',
  defaultMappings: [{ feature: 'rmsDb', property: 'intensity' }],
  buildSculpture,
}
