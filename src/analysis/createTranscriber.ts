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
    const ranges = segments.map(({ startMs, endMs }) => ({ startMs, endMs }))
    const recognition = await core.recognizeWords({ wavPath, ranges }, options)
    if (!recognition.ok) {
      return recognition
    }
    const words = recognition.value
    if (words.length === 0) {
      return createSuccess({ status: 'no_words', lines: [] })
    }
    if (!isLikelyEnglish(words)) {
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
