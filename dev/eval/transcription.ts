import path from 'node:path'

import { createTranscriber } from '@/analysis/createTranscriber'
import type { Transcript } from '@/domain/transcript'

import { getValue } from '../support/resultValue'
import { createAnalysisCore } from '../node/analysisCore'
import { readAsset } from '../node/bundledAssets'
import { runStockVosk } from '../node/stockVosk'
import { decodeAudio, runWithWavFile } from './audio'
import { listCorpusFiles, readTable } from './corpus'
import { formatPercent, type ReportRow } from './report'
import { countWordErrors, normalizeWords } from './wordErrors'

const TEXT_COLUMN_INDEX = 3

const core = createAnalysisCore()
const transcriber = createTranscriber(core, { readAsset })

interface Recording {
  audioPath: string
  samples: Float32Array
  transcript: Transcript
}

async function transcribeWav(wavPath: string): Promise<Transcript> {
  const { hasSpeech, segments } = getValue(
    await core.diarizeAudio({ wavPath, speakerCount: null })
  )
  return getValue(
    await transcriber.transcribeAudio({
      wavPath,
      segments: hasSpeech ? segments : [],
    })
  )
}

async function transcribeFiles(
  directory: string,
  pattern: RegExp
): Promise<Recording[]> {
  const recordings: Recording[] = []
  for (const audioPath of await listCorpusFiles(directory, pattern)) {
    const samples = await decodeAudio(audioPath)
    recordings.push({
      audioPath,
      samples,
      transcript: await runWithWavFile(samples, transcribeWav),
    })
  }
  return recordings
}

async function readReferenceWords(audioPath: string): Promise<string[]> {
  const [, ...rows] = await readTable(audioPath.replace(/\.\w+$/, '.turns.tsv'))
  return normalizeWords(rows.map((row) => row[TEXT_COLUMN_INDEX]).join(' '))
}

async function measureWordErrors(recordings: Recording[]): Promise<ReportRow> {
  let wordCount = 0
  let errorCount = 0
  let stockErrorCount = 0
  for (const { audioPath, samples, transcript } of recordings) {
    const reference = await readReferenceWords(audioPath)
    const text = transcript.lines.map((line) => line.text).join(' ')
    const stockText = await runWithWavFile(samples, runStockVosk)
    wordCount += reference.length
    errorCount += countWordErrors(reference, normalizeWords(text))
    stockErrorCount += countWordErrors(reference, normalizeWords(stockText))
  }
  return {
    words: wordCount,
    WER: formatPercent(errorCount / wordCount),
    'stock Vosk WER': formatPercent(stockErrorCount / wordCount),
  }
}

function createRow(name: string, recordings: Recording[]): ReportRow {
  const flagged = recordings.filter(
    ({ transcript }) => transcript.status === 'not_english'
  )
  return {
    set: name,
    'flagged not English': `${flagged.length} of ${recordings.length}`,
  }
}

/** $NON_ENGLISH_DIRECTORY optionally names a directory of WAV files. */
export async function evaluateTranscription(): Promise<ReportRow[]> {
  const readSpeech = await transcribeFiles('long', /\.flac$/)
  const calls = await transcribeFiles('conversation', /^harper_.*\.flac$/)
  const rows = [
    {
      ...createRow('read speech', readSpeech),
      ...(await measureWordErrors(readSpeech)),
    },
    { ...createRow('telephone', calls), ...(await measureWordErrors(calls)) },
    createRow(
      'meetings',
      await transcribeFiles('conversation', /^ami_.*\.flac$/)
    ),
  ]
  const nonEnglishDirectory = process.env.NON_ENGLISH_DIRECTORY
  if (nonEnglishDirectory) {
    rows.push(
      createRow(
        'other languages',
        await transcribeFiles(path.resolve(nonEnglishDirectory), /\.wav$/)
      )
    )
  }
  return rows
}
