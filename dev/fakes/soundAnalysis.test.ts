import { expect, test } from 'vitest'

import { createSoundAnalysis } from './soundAnalysis'

test('the same seed gives the same analysis', () => {
  expect(createSoundAnalysis({ durationMs: 2000, seed: 7 })).toEqual(
    createSoundAnalysis({ durationMs: 2000, seed: 7 })
  )
})

test.each([1000, 60_000])(
  'each of four speakers has a turn in %i ms',
  (durationMs) => {
    const { segments } = createSoundAnalysis({ durationMs, speakerCount: 4 })
    expect(segments.slice(0, 4).map((segment) => segment.speakerIndex)).toEqual(
      [0, 1, 2, 3]
    )
  }
)

test('music has one speaker and no lines', () => {
  const { speakers, transcript } = createSoundAnalysis({
    content: 'music',
    speakerCount: 3,
  })
  expect(speakers).toHaveLength(1)
  expect(transcript).toEqual({ status: 'no_speech', lines: [] })
})
