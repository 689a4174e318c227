import { analyzeSamples } from './analyzeSamples'
import { decodeAudio } from './audio'
import { getCorpusPath, readTable } from './corpus'
import type { ReportRow } from './report'

const TOLERANCE_MS = 50

const TEST_SETS = [
  { name: 'drums', audio: 'groove_funk.flac', labels: 'groove_funk.onsets' },
  { name: 'singing', audio: 'vocadito_1.flac', labels: 'vocadito_1.onsets' },
  {
    name: 'singing, second annotator',
    audio: 'vocadito_1.flac',
    labels: 'vocadito_1.notesA2.csv',
  },
]

export async function evaluateOnsets(): Promise<ReportRow[]> {
  const rows: ReportRow[] = []
  for (const { name, audio, labels } of TEST_SETS) {
    const samples = await decodeAudio(getCorpusPath('music', audio))
    const { onsetsMs } = await analyzeSamples(samples)
    const table = await readTable(getCorpusPath('music', labels), ',')
    const expectedMs = table.map(([seconds]) => Number(seconds) * 1000)
    const matchCount = countMatches(onsetsMs, expectedMs)
    rows.push({
      set: name,
      precision: (matchCount / onsetsMs.length).toFixed(3),
      recall: (matchCount / expectedMs.length).toFixed(3),
      F: ((2 * matchCount) / (onsetsMs.length + expectedMs.length)).toFixed(3),
    })
  }
  return rows
}

/** Counts one-to-one matches between two sorted lists. */
function countMatches(actualMs: number[], expectedMs: number[]): number {
  let matchCount = 0
  let index = 0
  for (const timeMs of expectedMs) {
    while (actualMs[index] < timeMs - TOLERANCE_MS) index++
    if (actualMs[index] <= timeMs + TOLERANCE_MS) {
      matchCount++
      index++
    }
  }
  return matchCount
}
