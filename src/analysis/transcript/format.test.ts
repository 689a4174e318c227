import { describe, expect, it } from 'vitest'

import {
  createSegments,
  createWords,
} from '../../../test/support/transcriptWords'
import { breakLines } from './breakLines'
import { formatPlainText, formatSrt } from './format'

const LINES = breakLines(
  createWords('61000 good morning to you 500 come in 60 thanks'),
  createSegments([0, 63_300], [1, 70_000])
)

function getSpeakerName(speakerIndex) {
  return ['Host', 'ضيف'][speakerIndex]
}

describe('formatPlainText', () => {
  it('writes one paragraph for each turn', () => {
    expect(formatPlainText(LINES, getSpeakerName)).toBe(
      'Host:\nGood morning to you\nCome in\n\nضيف:\nThanks\n'
    )
  })
})

describe('formatSrt', () => {
  function formatCue(text) {
    return formatSrt([{ ...LINES[0], text }])
  }

  it('writes a numbered cue', () => {
    expect(formatCue('Hello')).toBe(
      '1\n00:01:01,000 --> 00:01:02,200\nHello\n\n'
    )
  })

  it('names the speaker at the start of each turn', () => {
    const cueTexts = formatSrt(LINES, getSpeakerName)
      .trim()
      .split('\n\n')
      .map((cue) => cue.split('\n')[2])
    expect(cueTexts).toEqual([
      'Host: Good morning to you',
      'Come in',
      'ضيف: Thanks',
    ])
  })

  it('extends a short cue to one second', () => {
    expect(formatSrt(LINES)).toContain('00:01:03,360 --> 00:01:04,360')
  })

  it('never extends a cue into the next one', () => {
    expect(formatSrt(LINES)).toContain('00:01:02,700 --> 00:01:03,360')
  })

  it('keeps a speaker name with line breaks inside its cue', () => {
    expect(
      formatSrt([LINES[0]], () => 'A\n\n2')
        .trim()
        .split('\n')
    ).toHaveLength(3)
  })

  it.each(['<i>', '{\\an8}', '\\N', 'a --> b'])(
    'keeps %s as visible text',
    (text) => {
      const cueText = formatCue(text).split('\n')[2]
      expect(cueText).not.toContain(text)
      expect(cueText.replaceAll('\u2060', '')).toBe(text)
    }
  )
})
