import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  createSegments,
  createWords,
  ONE_SPEAKER_SEGMENTS,
  segmentsArbitrary,
  wordsArbitrary,
} from '../../../test/support/transcriptWords'
import { breakLines, LINE_PAUSE_MS, MAX_LINE_LENGTH } from './breakLines'
import { findSpeakerIndex } from './findSpeaker'

function getLineTexts(text, segments = ONE_SPEAKER_SEGMENTS) {
  return breakLines(createWords(text), segments).map((line) => line.text)
}

describe('breakLines', () => {
  it('returns no lines for no words', () => {
    expect(breakLines([], ONE_SPEAKER_SEGMENTS)).toEqual([])
  })

  it.each([
    'And Mister John Dashwood had leisure',
    'Then Mrs Bennet spoke',
    "We took Mary's car",
    'Then Mister John and his wife left',
  ])('capitalizes the names in "%s"', (text) => {
    expect(getLineTexts(text.toLowerCase())).toEqual([text])
  })

  it('breaks at a long pause', () => {
    expect(getLineTexts('good morning 500 come in')).toEqual([
      'Good morning',
      'Come in',
    ])
  })

  it('keeps a short sentence whole across a short pause', () => {
    expect(getLineTexts('good morning 120 to you')).toEqual([
      'Good morning to you',
    ])
  })

  it('breaks at a speaker change without a pause', () => {
    expect(
      getLineTexts('good morning come in', createSegments([0, 600], [1, 1200]))
    ).toEqual(['Good morning', 'Come in'])
  })

  it('breaks a long sentence before a conjunction', () => {
    expect(
      getLineTexts('she closed the heavy door and walked down to the river')
    ).toEqual(['She closed the heavy door', 'And walked down to the river'])
  })

  it('breaks a long sentence at its short pause', () => {
    expect(
      getLineTexts('seven ships left port 200 nobody saw them come back home')
    ).toEqual(['Seven ships left port', 'Nobody saw them come back home'])
  })

  it('capitalizes the pronoun I and its contractions', () => {
    expect(getLineTexts("yes i think i'm in it")).toEqual([
      "Yes I think I'm in it",
    ])
  })

  it('capitalizes a weekday', () => {
    expect(getLineTexts('see you on monday')).toEqual(['See you on Monday'])
  })

  it('gives a word between segments to the nearest speaker', () => {
    const segments = [
      { speakerIndex: 0, startMs: 0, endMs: 500 },
      { speakerIndex: 1, startMs: 2_400, endMs: 3_000 },
    ]
    expect(
      breakLines(createWords('2000 hello'), segments)[0].speakerIndex
    ).toBe(1)
  })
})

describe('breakLines for any words and segments', () => {
  function assertProperty(checkLines) {
    fc.assert(
      fc.property(wordsArbitrary, segmentsArbitrary, (words, segments) => {
        checkLines(breakLines(words, segments), words, segments)
      }),
      { seed: 1 }
    )
  }

  it('keeps every word and its times, in order', () => {
    assertProperty((lines, words) => {
      const lineWords = lines.flatMap((line) => line.words)
      expect(
        lineWords.map((word) => ({ ...word, text: word.text.toLowerCase() }))
      ).toEqual(words)
    })
  })

  it('keeps each line within the length limit', () => {
    assertProperty((lines) => {
      expect(
        lines.filter((line) => line.text.length > MAX_LINE_LENGTH)
      ).toEqual([])
    })
  })

  it('keeps each line within one speaker', () => {
    assertProperty((lines, _words, segments) => {
      for (const line of lines) {
        const speakerIndexes = line.words.map((word) =>
          findSpeakerIndex(word, segments)
        )
        expect(new Set(speakerIndexes)).toEqual(new Set([line.speakerIndex]))
      }
    })
  })

  it('leaves no long pause inside a line', () => {
    assertProperty((lines) => {
      const pausesMs = lines.flatMap(({ words }) =>
        words.slice(1).map((word, index) => word.startMs - words[index].endMs)
      )
      expect(Math.max(...pausesMs)).toBeLessThan(LINE_PAUSE_MS)
    })
  })

  it('gives each line a unique id', () => {
    assertProperty((lines) => {
      expect(new Set(lines.map((line) => line.id)).size).toBe(lines.length)
    })
  })

  it('gives the same lines when applied to its own words', () => {
    assertProperty((lines, _words, segments) => {
      expect(
        breakLines(
          lines.flatMap((line) => line.words),
          segments
        )
      ).toEqual(lines)
    })
  })
})
