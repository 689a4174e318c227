import { describe, expect, it } from 'vitest'

import {
  createWords,
  ONE_SPEAKER_SEGMENTS,
} from '../../../test/support/transcriptWords'
import { breakLines } from './breakLines'
import { countSpokenWords, findLineIndex } from './lookup'

const LINES = breakLines(
  createWords('1000 good morning 1000 come in'),
  ONE_SPEAKER_SEGMENTS
)

describe('findLineIndex', () => {
  it.each([
    ['before the first line', 999, -1],
    ['at the start of a line', 2_600, 1],
    ['in the pause after a line', 2_599, 0],
    ['after the last line', 9_000, 1],
  ])('%s', (_name, timeMs, expectedIndex) => {
    expect(findLineIndex(LINES, timeMs)).toBe(expectedIndex)
  })
})

describe('countSpokenWords', () => {
  it.each([
    [999, 0],
    [1_000, 1],
    [1_300, 2],
  ])('at %i ms is %i', (timeMs, expectedCount) => {
    expect(countSpokenWords(LINES[0], timeMs)).toBe(expectedCount)
  })
})
