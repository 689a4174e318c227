import { fileURLToPath } from 'node:url'

import { execa } from 'execa'

import { FRAME_HOP_MS, UNVOICED_PITCH_HZ } from '@/domain/frames'

import { analyzeWav, decodeReader } from './analyzeSamples'
import { decodeAudio, runWithWavFile } from './audio'
import { getCorpusPath, listReaders, readTable } from './corpus'
import { formatPercent, type ReportRow } from './report'

const PRAAT_SCRIPT_PATH = fileURLToPath(new URL('pitch.praat', import.meta.url))
const TOLERANCE_CENTS = 50

interface PitchPoint {
  timeMs: number
  pitchHz: number
}

interface Comparison {
  expectedHz: number
  actualHz: number
}

/** Requires `praat` on the PATH. */
export async function evaluatePitch(): Promise<ReportRow[]> {
  const singing = await trackPitch(
    await decodeAudio(getCorpusPath('music/vocadito_1.flac'))
  )
  const labels = parseTrack(
    await readTable(getCorpusPath('music/vocadito_1.f0.csv'), ',')
  )

  const speech: Comparison[] = []
  for (const reader of await listReaders()) {
    const { phonolith, praat } = await trackPitch(await decodeReader(reader))
    speech.push(...compareTracks(phonolith, praat))
  }

  return [
    scoreComparisons('singing', compareTracks(singing.phonolith, labels)),
    scoreComparisons('singing, by Praat', compareTracks(singing.praat, labels)),
    scoreComparisons('speech, against Praat', speech),
  ]
}

function trackPitch(
  samples: Float32Array
): Promise<Record<'phonolith' | 'praat', PitchPoint[]>> {
  return runWithWavFile(samples, async (wavPath) => {
    const { frames } = await analyzeWav(wavPath)
    const { stdout } = await execa({
      lines: true,
    })`praat --run ${PRAAT_SCRIPT_PATH} ${wavPath}`
    return {
      phonolith: Array.from(frames.pitchHz, (pitchHz, index) => ({
        timeMs: index * FRAME_HOP_MS,
        pitchHz,
      })),
      praat: parseTrack(stdout.map((line) => line.split(','))),
    }
  })
}

function parseTrack(rows: string[][]): PitchPoint[] {
  return rows.map(([seconds, hertz]) => ({
    timeMs: Number(seconds) * 1000,
    pitchHz: Number(hertz),
  }))
}

function compareTracks(
  actual: PitchPoint[],
  expected: PitchPoint[]
): Comparison[] {
  return expected.map(({ timeMs, pitchHz }) => ({
    expectedHz: pitchHz,
    actualHz: interpolatePitch(actual, timeMs),
  }))
}

/** Linear between two voiced frames; otherwise the nearer frame. */
function interpolatePitch(track: PitchPoint[], timeMs: number): number {
  const position = (timeMs - track[0].timeMs) / FRAME_HOP_MS
  const index = Math.floor(position)
  const fraction = position - index
  const before = track[index]?.pitchHz ?? UNVOICED_PITCH_HZ
  const after = track[index + 1]?.pitchHz ?? UNVOICED_PITCH_HZ
  if (isVoiced(before) && isVoiced(after)) {
    return before + fraction * (after - before)
  }
  return fraction < 0.5 ? before : after
}

function isVoiced(pitchHz: number): boolean {
  return pitchHz !== UNVOICED_PITCH_HZ
}

function scoreComparisons(set: string, comparisons: Comparison[]): ReportRow {
  const voiced = comparisons.filter(({ expectedHz }) => isVoiced(expectedHz))
  const unvoiced = comparisons.filter(({ expectedHz }) => !isVoiced(expectedHz))
  const correct = voiced.filter(
    ({ actualHz, expectedHz }) =>
      Math.abs(1200 * Math.log2(actualHz / expectedHz)) <= TOLERANCE_CENTS
  )
  const falsePositives = unvoiced.filter(({ actualHz }) => isVoiced(actualHz))
  const allVoiced = comparisons.filter(({ actualHz }) => isVoiced(actualHz))
  return {
    set,
    'within 50 cents': formatPercent(correct.length / voiced.length),
    'false voicing': formatPercent(falsePositives.length / unvoiced.length),
    'voiced frames / reference': formatPercent(
      allVoiced.length / voiced.length
    ),
  }
}
