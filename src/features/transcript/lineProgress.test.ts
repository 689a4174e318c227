import { describe, expect, it } from 'vitest'

import type { TranscriptLine } from '@/domain/transcript'

import { findCaptionLine, splitLineText } from './lineProgress'

const LINE = {
  startMs: 1000,
  endMs: 2000,
  text: 'Rain, only slower',
  words: [{ text: 'Rain,' }, { text: 'only' }, { text: 'slower' }],
} as TranscriptLine

describe('findCaptionLine', () => {
  it.each([
    ['before the first line', 999, null],
    ['during a line', 1000, LINE],
    ['in a short pause', 3000, LINE],
    ['in a long pause', 4000, null],
  ])('%s', (_, timeMs, expected) => {
    expect(findCaptionLine([LINE], timeMs)).toBe(expected)
  })
})

describe('splitLineText', () => {
  it.each([
    [0, ['', 'Rain, only slower']],
    [2, ['Rain, only', ' slower']],
    [3, ['Rain, only slower', '']],
  ])('splits after %i words', (wordCount, expected) => {
    expect(splitLineText(LINE, wordCount)).toEqual(expected)
  })
})
