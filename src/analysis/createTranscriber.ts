import { createFailure, createSuccess, type Result } from '@/domain/result'
import type { Transcript } from '@/domain/transcript'
import type { AnalysisCore } from '@/services/analysisCore'
import type { Transcriber, TranscriptionRequest } from '@/services/engines'
import type { BundledAssets } from '@/services/storage'
import type { TaskOptions } from '@/services/task'

import { breakLines } from './transcript/breakLines'
import { isLikelyEnglish } from './transcript/detectLanguage'
import { embedLines, embedText } from './transcript/embeddings'
import {
  type FindWordVector,
  openWordVectors,
  WORD_VECTORS_ASSET_PATH,
} from './transcript/wordVectors'

/** Keeps soft word edges, and gives the decoder silence between utterances. */
const SEGMENT_MARGIN_MS = 250
/** Vosk explains steady noise as one word that lasts as long as the noise. */
const MAX_WORD_DURATION_MS = 2_000

export function createTranscriber(
  core: Pick<AnalysisCore, 'recognizeWords'>,
  bundledAssets: Pick<BundledAssets, 'readAsset'>
): Transcriber {
  let cachedFindWordVector: FindWordVector | undefined

  async function embedTexts(texts: string[]): Promise<number[][]> {
    const findWordVector = (cachedFindWordVector ??= openWordVectors(
      await bundledAssets.readAsset(WORD_VECTORS_ASSET_PATH)
    ))
    return texts.map((text) => embedText(text, findWordVector))
  }

  async function transcribeAudio(
    { wavPath, segments }: TranscriptionRequest,
    options?: TaskOptions
  ): Promise<Result<Transcript>> {
    if (segments.length === 0) {
      return createSuccess({ status: 'no_speech', lines: [] })
    }
    const ranges = segments.map(({ startMs, endMs }) => ({
      startMs: Math.max(0, startMs - SEGMENT_MARGIN_MS),
      endMs: endMs + SEGMENT_MARGIN_MS,
    }))
    const recognition = await core.recognizeWords({ wavPath, ranges }, options)
    if (!recognition.ok) {
      return recognition
    }
    const words = recognition.value.filter(
      (word) => word.endMs - word.startMs <= MAX_WORD_DURATION_MS
    )
    if (words.length === 0) {
      return createSuccess({ status: 'no_words', lines: [] })
    }
    if (!isLikelyEnglish(words, segments)) {
      return createSuccess({ status: 'not_english', lines: [] })
    }
    try {
      const lines = await embedLines(breakLines(words, segments), {
        embedTexts,
      })
      return createSuccess({ status: 'ready', lines })
    } catch (error) {
      return createFailure('transcription_failed', String(error))
    }
  }

  return { transcribeAudio, embedTexts }
}
