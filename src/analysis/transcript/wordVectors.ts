export const WORD_VECTORS_ASSET_PATH = 'models/word_vectors.bin'
export const EMBEDDING_DIMENSION_COUNT = 100

/*
 * The file is a list of fixed-size records sorted by word, so that a lookup is
 * a binary search and loading parses nothing. A record holds the ASCII word
 * padded with zeros, its frequency rank (uint16 LE) and its vector (int8).
 */
export const MAX_WORD_LENGTH = 18
const RANK_OFFSET = MAX_WORD_LENGTH
const VECTOR_OFFSET = RANK_OFFSET + 2
const RECORD_BYTE_COUNT = VECTOR_OFFSET + EMBEDDING_DIMENSION_COUNT
const QUANTIZATION_STEP = 1 / 40
const MAX_INT8 = 127

export interface WordVector {
  /** 0 for the most frequent word. */
  rank: number
  values: number[]
}

/** Looks up a lower-case word; returns null if it is not in the vocabulary. */
export type FindWordVector = (word: string) => WordVector | null

/** Throws if `bytes` is not a whole number of records. */
export function openWordVectors(bytes: Uint8Array): FindWordVector {
  const recordCount = bytes.length / RECORD_BYTE_COUNT
  if (recordCount === 0 || !Number.isInteger(recordCount)) {
    throw new Error(
      `Word vector file size ${bytes.length} is not a positive multiple of ${RECORD_BYTE_COUNT}`
    )
  }

  function searchRecords(word: string): WordVector | null {
    if (word.length > MAX_WORD_LENGTH) {
      return null
    }
    let low = 0
    let high = recordCount - 1
    while (low <= high) {
      const middle = (low + high) >> 1
      const order = compareWord(word, bytes, middle * RECORD_BYTE_COUNT)
      if (order === 0) {
        return readRecord(bytes, middle * RECORD_BYTE_COUNT)
      }
      if (order < 0) {
        high = middle - 1
      } else {
        low = middle + 1
      }
    }
    return null
  }

  // Words repeat, and each correction embeds the whole transcript again.
  const vectorsByWord = new Map<string, WordVector | null>()
  return (word) => {
    const vector = vectorsByWord.get(word) ?? searchRecords(word)
    vectorsByWord.set(word, vector)
    return vector
  }
}

/** Keys are ASCII words of at most `MAX_WORD_LENGTH` characters. */
export function encodeWordVectors(
  vectors: Map<string, WordVector>
): Uint8Array {
  const bytes = new Uint8Array(vectors.size * RECORD_BYTE_COUNT)
  const view = new DataView(bytes.buffer)
  const entries = [...vectors].sort(([left], [right]) =>
    left < right ? -1 : 1
  )
  entries.forEach(([word, { rank, values }], recordIndex) => {
    const offset = recordIndex * RECORD_BYTE_COUNT
    bytes.set(
      [...word].map((letter) => letter.charCodeAt(0)),
      offset
    )
    view.setUint16(offset + RANK_OFFSET, rank, true)
    bytes.set(values.map(quantizeValue), offset + VECTOR_OFFSET)
  })
  return bytes
}

function quantizeValue(value: number): number {
  const stepCount = Math.round(value / QUANTIZATION_STEP)
  return Math.max(-MAX_INT8, Math.min(MAX_INT8, stepCount))
}

function compareWord(word: string, bytes: Uint8Array, offset: number): number {
  for (let index = 0; index < MAX_WORD_LENGTH; index++) {
    const code = index < word.length ? word.charCodeAt(index) : 0
    if (code !== bytes[offset + index]) {
      return code - bytes[offset + index]
    }
  }
  return 0
}

function readRecord(bytes: Uint8Array, offset: number): WordVector {
  const view = new DataView(bytes.buffer, bytes.byteOffset + offset)
  const values: number[] = []
  for (let index = 0; index < EMBEDDING_DIMENSION_COUNT; index++) {
    values.push(view.getInt8(VECTOR_OFFSET + index) * QUANTIZATION_STEP)
  }
  return { rank: view.getUint16(RANK_OFFSET, true), values }
}
