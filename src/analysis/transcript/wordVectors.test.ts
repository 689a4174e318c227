import { describe, expect, it } from 'vitest'

import {
  EMBEDDING_DIMENSION_COUNT,
  encodeWordVectors,
  openWordVectors,
} from './wordVectors'

function createVector(rank, value) {
  return { rank, values: new Array(EMBEDDING_DIMENSION_COUNT).fill(value) }
}

const BYTES = encodeWordVectors(
  new Map([
    ['seat', createVector(0, 1)],
    ['sea', createVector(29_999, -0.5)],
    ['apple', createVector(2, 10)],
  ])
)

describe('word vectors', () => {
  const findWordVector = openWordVectors(BYTES)

  it('finds a word that is a prefix of another', () => {
    expect(findWordVector('sea')).toEqual(createVector(29_999, -0.5))
  })

  it.each(['', 'se', 'seats', 'zebra', 'seat'.padEnd(40, 's')])(
    'returns null for "%s"',
    (word) => {
      expect(findWordVector(word)).toBeNull()
    }
  )

  it('clamps a value outside the int8 range', () => {
    expect(findWordVector('apple').values[0]).toBeCloseTo(3.175)
  })

  it('rejects a truncated file', () => {
    expect(() => openWordVectors(BYTES.subarray(1))).toThrow('file size 359')
  })
})
