import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { beforeAll, describe, expect, it } from 'vitest'

import { createTranscriber } from '@/analysis/createTranscriber'

import {
  concatenateSamples,
  decodeAudio,
  runWithWavFile,
  SAMPLES_PER_MS,
} from '../../dev/eval/audio'
import { createRandom } from '../../dev/support/random'
import { createAnalysisCore } from '../../dev/node/analysisCore'
import { readAsset } from '../../dev/node/bundledAssets'
import { buildHostExecutable } from '../../dev/node/hostBuild'
import { describeWithSpeechModel } from '../support/speechModel'
import { createTemporaryDirectory } from '../support/temporaryDirectory'

const BUILD_TIMEOUT_MS = 600_000
const ENGLISH_TEXT = 'in the morning the sun was shining on the water'
const english = await decodeAudio(
  join(import.meta.dirname, '../fixtures/speech/english.opus')
)
const spanish = await decodeAudio(
  join(import.meta.dirname, '../fixtures/speech/spanish.opus')
)

function createSilence(durationMs) {
  return new Float32Array(durationMs * SAMPLES_PER_MS)
}

function transcribeSamples(
  samples,
  { startMs = 0, speechModelDirectory, ...options } = {}
) {
  const transcriber = createTranscriber(
    createAnalysisCore({ speechModelDirectory }),
    { readAsset }
  )
  const endMs = Math.floor(samples.length / SAMPLES_PER_MS)
  return runWithWavFile(samples, (wavPath) =>
    transcriber.transcribeAudio(
      { wavPath, segments: [{ speakerIndex: 0, startMs, endMs }] },
      options
    )
  )
}

function getText(result) {
  return result.value.lines.map((line) => line.text.toLowerCase()).join(' ')
}

beforeAll(buildHostExecutable, BUILD_TIMEOUT_MS)

describeWithSpeechModel('transcription with Vosk', () => {
  it('transcribes English', async () => {
    expect(getText(await transcribeSamples(english))).toBe(ENGLISH_TEXT)
  })

  it('transcribes speech at -50 dBFS', async () => {
    const rms = Math.sqrt(
      english.reduce((sum, sample) => sum + sample ** 2, 0) / english.length
    )
    const quietSamples = english.map(
      (sample) => (sample / rms) * 10 ** (-50 / 20)
    )
    expect(getText(await transcribeSamples(quietSamples))).toBe(ENGLISH_TEXT)
  })

  it('decodes only the given segments', async () => {
    const samples = concatenateSamples([english, createSilence(3_000), english])
    expect(getText(await transcribeSamples(samples, { startMs: 5_000 }))).toBe(
      ENGLISH_TEXT
    )
  })

  it('keeps word times across batches', async () => {
    const periodMs = 5_000
    const period = concatenateSamples([english, createSilence(periodMs)]).slice(
      0,
      periodMs * SAMPLES_PER_MS
    )
    const { value } = await transcribeSamples(
      concatenateSamples(new Array(20).fill(period))
    )
    const offsetsMs = value.lines
      .flatMap((line) => line.words)
      .filter((word) => word.text === 'shining')
      .map((word, index) => word.startMs - index * periodMs)
    expect(offsetsMs).toHaveLength(20)
    expect(Math.max(...offsetsMs) - Math.min(...offsetsMs)).toBeLessThan(100)
  })

  it('transcribes with the narrow search of a long sound', async () => {
    const transcriber = createTranscriber(createAnalysisCore(), { readAsset })
    const segments = [{ speakerIndex: 0, startMs: 0, endMs: 600_000 }]
    const result = await runWithWavFile(english, (wavPath) =>
      transcriber.transcribeAudio({ wavPath, segments })
    )
    expect(getText(result)).toBe(ENGLISH_TEXT)
  })

  it('reports Spanish as not English', async () => {
    expect((await transcribeSamples(spanish)).value).toEqual({
      status: 'not_english',
      lines: [],
    })
  })

  it('finds no words in digital silence', async () => {
    expect((await transcribeSamples(createSilence(5_000))).value.status).toBe(
      'no_words'
    )
  })

  it.each([0.002, 0.05])(
    'finds no words in noise of amplitude %f',
    async (amplitude) => {
      const random = createRandom(1)
      const samples = createSilence(5_000).map(() =>
        random(-amplitude, amplitude)
      )
      expect((await transcribeSamples(samples)).value.status).toBe('no_words')
    }
  )

  it('reports increasing progress', async () => {
    const fractions = []
    await transcribeSamples(english, {
      onProgress: (fraction) => fractions.push(fraction),
    })
    expect(fractions).toEqual(
      [...fractions].sort((left, right) => left - right)
    )
    expect(fractions.at(-1)).toBeGreaterThan(0.95)
  })

  it('stops when cancelled', async () => {
    const controller = new AbortController()
    const result = await transcribeSamples(spanish, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })
    expect(result.errorCode).toBe('cancelled')
  })
})

describe('transcription without a usable model', () => {
  it('reports a missing model', async () => {
    const speechModelDirectory = await createTemporaryDirectory()
    expect(
      (await transcribeSamples(english, { speechModelDirectory })).errorCode
    ).toBe('speech_model_unavailable')
  })

  it('reports a damaged model', async () => {
    const speechModelDirectory = await createTemporaryDirectory()
    for (const filePath of [
      'conf/model.conf',
      'conf/mfcc.conf',
      'am/final.mdl',
    ]) {
      await mkdir(join(speechModelDirectory, filePath, '..'), {
        recursive: true,
      })
      await writeFile(join(speechModelDirectory, filePath), '# truncated\n')
    }
    expect(
      (await transcribeSamples(english, { speechModelDirectory })).errorCode
    ).toBe('speech_model_unavailable')
  })
})
