import { describe, expect, test } from 'vitest'

import { createLevelFrames } from '../../test/support/levelFrames'
import { findPhrases, splitPhrasesBySpeaker } from './phrases'

describe('findPhrases', () => {
  test('splits at a pause', () => {
    const frames = createLevelFrames(4_000, [
      [500, 1_500, -20],
      [2_000, 3_000, -20],
    ])

    expect(findPhrases(frames)).toEqual([
      { startMs: 500, endMs: 1_500 },
      { startMs: 2_000, endMs: 3_000 },
    ])
  })

  test('bridges the gap between two words', () => {
    const frames = createLevelFrames(4_000, [
      [500, 1_500, -20],
      [1_650, 3_000, -20],
    ])

    expect(findPhrases(frames)).toEqual([{ startMs: 500, endMs: 3_000 }])
  })

  test('finds pauses above steady background noise', () => {
    const frames = createLevelFrames(4_000, [
      [0, 4_000, -40],
      [500, 1_500, -20],
    ])

    expect(findPhrases(frames)).toEqual([{ startMs: 500, endMs: 1_500 }])
  })

  test('ignores a click', () => {
    expect(findPhrases(createLevelFrames(2_000, [[500, 530, -5]]))).toEqual([])
  })

  test('divides a long run at its quietest moment', () => {
    const frames = createLevelFrames(12_000, [
      [0, 12_000, -20],
      [4_950, 5_050, -28],
    ])

    expect(findPhrases(frames).map((phrase) => phrase.startMs)).toEqual([
      0, 5_000,
    ])
  })
})

describe('splitPhrasesBySpeaker', () => {
  const segments = [
    { speakerIndex: 0, startMs: 0, endMs: 2_000 },
    { speakerIndex: 1, startMs: 2_000, endMs: 4_000 },
  ]

  test('splits a phrase at a change of speaker', () => {
    expect(
      splitPhrasesBySpeaker([{ startMs: 1_000, endMs: 3_000 }], segments)
    ).toEqual([
      { speakerIndex: 0, startMs: 1_000, endMs: 2_000 },
      { speakerIndex: 1, startMs: 2_000, endMs: 3_000 },
    ])
  })

  test('drops a remainder that is too short to be a phrase', () => {
    expect(
      splitPhrasesBySpeaker([{ startMs: 1_000, endMs: 2_050 }], segments)
    ).toEqual([{ speakerIndex: 0, startMs: 1_000, endMs: 2_000 }])
  })

  test('drops sound outside every turn', () => {
    expect(
      splitPhrasesBySpeaker([{ startMs: 5_000, endMs: 6_000 }], segments)
    ).toEqual([])
  })
})
