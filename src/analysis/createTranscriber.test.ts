import { describe, expect, it, vi } from 'vitest'

import { createFailure, createSuccess } from '@/domain/result'

import { readAsset } from '../../dev/node/bundledAssets'
import { createSegments, createWords } from '../../test/support/transcriptWords'
import { createTranscriber } from './createTranscriber'

const REQUEST = { wavPath: '/audio.wav', segments: createSegments([0, 15_000]) }

function createCore(text, confidence = 1) {
  const words = createWords(text).map((word) => ({ ...word, confidence }))
  return { recognizeWords: async () => createSuccess(words) }
}

function repeatWord(count) {
  return new Array(count).fill('word').join(' ')
}

async function getStatus(core, request = REQUEST) {
  const result = await createTranscriber(core, { readAsset }).transcribeAudio(
    request
  )
  return result.value.status
}

describe('createTranscriber', () => {
  it('returns lines with embeddings', async () => {
    const transcriber = createTranscriber(createCore('rain 900 piano'), {
      readAsset,
    })
    const { value } = await transcriber.transcribeAudio(REQUEST)
    expect(
      value.lines.map((line) => [line.text, line.embedding.length])
    ).toEqual([
      ['Rain', 100],
      ['Piano', 100],
    ])
  })

  it('reports no speech for no segments', async () => {
    expect(
      await getStatus(createCore('rain'), { ...REQUEST, segments: [] })
    ).toBe('no_speech')
  })

  it('reports no words for an empty recognition', async () => {
    expect(
      await getStatus({ recognizeWords: async () => createSuccess([]) })
    ).toBe('no_words')
  })

  it('reports continuous words of low confidence as not English', async () => {
    expect(await getStatus(createCore(repeatWord(45), 0.76))).toBe(
      'not_english'
    )
  })

  it('accepts the confidence of an English meeting', async () => {
    expect(await getStatus(createCore(repeatWord(45), 0.84))).toBe('ready')
  })

  it('accepts sparse words of low confidence, as in heavy noise', async () => {
    expect(await getStatus(createCore(repeatWord(18), 0.7))).toBe('ready')
  })

  it('does not judge the language from a few words', async () => {
    const request = { ...REQUEST, segments: createSegments([0, 1_500]) }
    expect(await getStatus(createCore(repeatWord(5), 0.5), request)).toBe(
      'ready'
    )
  })

  it('passes on a failure of the core', async () => {
    const failure = createFailure('speech_model_unavailable')
    const transcriber = createTranscriber(
      { recognizeWords: async () => failure },
      { readAsset }
    )
    expect(await transcriber.transcribeAudio(REQUEST)).toEqual(failure)
  })

  it('reads the word vectors again after a failed read', async () => {
    const assets = {
      readAsset: vi.fn(readAsset).mockRejectedValueOnce(new Error('EIO')),
    }
    const transcriber = createTranscriber(createCore('rain'), assets)
    expect((await transcriber.transcribeAudio(REQUEST)).errorCode).toBe(
      'transcription_failed'
    )
    expect((await transcriber.transcribeAudio(REQUEST)).ok).toBe(true)
  })
})
