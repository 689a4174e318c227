import type { TranscriptLine } from '@/domain/transcript'
import type { Transcriber } from '@/services/engines'

import { splitIntoTokens } from './vocabulary'
import { EMBEDDING_DIMENSION_COUNT, type FindWordVector } from './wordVectors'

export type TextEmbedder = Pick<Transcriber, 'embedTexts'>

/** Words with a probability well above this contribute little. */
const WEIGHT_SMOOTHING = 0.001
/** Stored embeddings keep four decimals. */
const ROUNDING_FACTOR = 10_000

/** Sums the word vectors of `text` with smooth inverse frequency weights. */
export function embedText(
  text: string,
  findWordVector: FindWordVector
): number[] {
  const embedding = new Float64Array(EMBEDDING_DIMENSION_COUNT)
  for (const token of splitIntoTokens(text)) {
    const vector = findWordVector(token)
    if (vector === null) {
      continue
    }
    const probability = estimateZipfProbability(vector.rank)
    const weight = WEIGHT_SMOOTHING / (WEIGHT_SMOOTHING + probability)
    const { values } = vector
    for (let index = 0; index < EMBEDDING_DIMENSION_COUNT; index++) {
      embedding[index] += weight * values[index]
    }
  }
  return Array.from(embedding)
}

/** Recomputes every embedding, because each is centered over all of `lines`. */
export async function embedLines(
  lines: TranscriptLine[],
  embedder: TextEmbedder
): Promise<TranscriptLine[]> {
  const embeddings = centerEmbeddings(
    await embedder.embedTexts(lines.map((line) => line.text))
  )
  return lines.map((line, index) => ({ ...line, embedding: embeddings[index] }))
}

function estimateZipfProbability(rank: number): number {
  return 1 / (12 * (rank + 3))
}

/** A zero embedding stays zero and does not count towards the mean. */
function centerEmbeddings(embeddings: number[][]): number[][] {
  const nonZeroEmbeddings = embeddings.filter(isNonZero)
  if (nonZeroEmbeddings.length === 0) {
    return embeddings
  }
  const mean = nonZeroEmbeddings[0].map(
    (_, index) =>
      nonZeroEmbeddings.reduce((sum, embedding) => sum + embedding[index], 0) /
      nonZeroEmbeddings.length
  )
  return embeddings.map((embedding) =>
    isNonZero(embedding)
      ? embedding.map((value, index) => roundValue(value - mean[index]))
      : embedding
  )
}

function isNonZero(embedding: number[]): boolean {
  return embedding.some((value) => value !== 0)
}

function roundValue(value: number): number {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR
}
