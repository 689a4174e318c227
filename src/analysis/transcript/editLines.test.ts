import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  createSegments,
  createWords,
  ONE_SPEAKER_SEGMENTS,
} from '../../../test/support/transcriptWords'
import { breakLines } from './breakLines'
import { correctLineSpeaker, correctLineText, reassignLines } from './editLines'

const embedder = {
  embedTexts: async (texts) => texts.map((text) => [text.length]),
}

// The lines are at 0, 1,600 and 3,200 ms and last 600 ms.
const WORDS = createWords('good morning 1000 come in 1000 thank you')
const TWO_SPEAKER_SEGMENTS = createSegments([0, 1_000], [1, 3_000], [0, 4_000])
const LINES = breakLines(WORDS, TWO_SPEAKER_SEGMENTS)

function getSpeakerIndexes(lines) {
  return lines.map((line) => line.speakerIndex)
}

describe('reassignLines', () => {
  it('gives lines the speakers of the new segments', async () => {
    const lines = await reassignLines(LINES, ONE_SPEAKER_SEGMENTS, embedder)
    expect(getSpeakerIndexes(lines)).toEqual([0, 0, 0])
  })

  it('splits a line at a new speaker change', async () => {
    const lines = await reassignLines(
      LINES,
      createSegments([0, 300], [1, 4_000]),
      embedder
    )
    expect(lines.map((line) => line.text)).toEqual([
      'Good',
      'Morning',
      'Come in',
      'Thank you',
    ])
  })

  it('joins lines when a speaker change disappears', async () => {
    const splitLines = breakLines(WORDS, createSegments([0, 300], [1, 4_000]))
    const lines = await reassignLines(
      splitLines,
      ONE_SPEAKER_SEGMENTS,
      embedder
    )
    expect(lines[0].text).toBe('Good morning')
  })

  it('keeps a corrected text whole across a new speaker change', async () => {
    const corrected = await correctLineText(
      LINES,
      LINES[0].id,
      'Good morning, Ada!',
      embedder
    )
    const lines = await reassignLines(
      corrected,
      createSegments([0, 200], [1, 4_000]),
      embedder
    )
    expect(lines[0]).toMatchObject({
      text: 'Good morning, Ada!',
      speakerIndex: 1,
      isTextEdited: true,
    })
  })

  it('follows a corrected speaker whose index changes', async () => {
    const corrected = correctLineSpeaker(LINES, LINES[2].id, 1)
    const segments = createSegments(
      [0, 600],
      [1, 1_000],
      [2, 3_000],
      [0, 4_000]
    )
    expect(
      getSpeakerIndexes(await reassignLines(corrected, segments, embedder))
    ).toEqual([0, 2, 2])
  })

  it('moves a corrected speaker into range when the count drops', async () => {
    const corrected = correctLineSpeaker(LINES, LINES[2].id, 1)
    const lines = await reassignLines(corrected, ONE_SPEAKER_SEGMENTS, embedder)
    expect(getSpeakerIndexes(lines)).toEqual([0, 0, 0])
  })

  it('restores a corrected speaker when the count returns', async () => {
    const corrected = correctLineSpeaker(LINES, LINES[2].id, 1)
    const merged = await reassignLines(
      corrected,
      ONE_SPEAKER_SEGMENTS,
      embedder
    )
    expect(
      getSpeakerIndexes(
        await reassignLines(merged, TWO_SPEAKER_SEGMENTS, embedder)
      )
    ).toEqual([0, 1, 1])
  })

  it('keeps a correction to a speaker who has no other line', async () => {
    const corrected = correctLineSpeaker(LINES, LINES[0].id, 2)
    const segments = createSegments([0, 1_000], [1, 4_000], [2, 5_000])
    expect(
      (await reassignLines(corrected, segments, embedder))[0].speakerIndex
    ).toBe(2)
  })
})

describe('correctLineText', () => {
  async function correctFirstLine(text, lines = LINES) {
    return correctLineText(lines, lines[0].id, text, embedder)
  }

  it('collapses whitespace', async () => {
    expect((await correctFirstLine('  Good\n evening '))[0].text).toBe(
      'Good evening'
    )
  })

  it('does not mark an unchanged text as edited', async () => {
    expect((await correctFirstLine('Good morning '))[0].isTextEdited).toBe(
      false
    )
  })

  it('removes a line whose text is blank', async () => {
    expect((await correctFirstLine(' ')).map((line) => line.text)).toEqual([
      'Come in',
      'Thank you',
    ])
  })

  it('keeps word times when the word count is unchanged', async () => {
    expect((await correctFirstLine('Good evening'))[0].words[1]).toEqual({
      text: 'evening',
      startMs: 300,
      endMs: 600,
    })
  })

  it('retimes only the changed words', async () => {
    const lines = breakLines(
      createWords('we sell icecream here'),
      ONE_SPEAKER_SEGMENTS
    )
    const [{ words }] = await correctFirstLine('We sell ice creams here', lines)
    expect(words.map((word) => word.startMs)).toEqual([0, 300, 600, 700, 900])
  })

  it('centers the embeddings again', async () => {
    const lines = await correctFirstLine('Hi')
    expect(lines.map((line) => line.embedding)).toEqual([[-4], [1], [3]])
  })

  it('keeps words ordered and inside the line for any text', async () => {
    const lines = breakLines(createWords('a b 100 a c'), ONE_SPEAKER_SEGMENTS)
    const tokens = fc.array(fc.constantFrom('a', 'b', 'c', 'été', '🎵'), {
      minLength: 1,
    })
    await fc.assert(
      fc.asyncProperty(tokens, async (texts) => {
        const [line] = await correctFirstLine(texts.join(' '), lines)
        const timesMs = [
          line.startMs,
          ...line.words.flatMap((word) => [word.startMs, word.endMs]),
          line.endMs,
        ]
        expect(timesMs).toEqual(
          [...timesMs].sort((left, right) => left - right)
        )
        expect(line.words.map((word) => word.text)).toEqual(texts)
      }),
      { seed: 1 }
    )
  })
})

describe('correctLineSpeaker', () => {
  it('changes only the given line', () => {
    expect(
      getSpeakerIndexes(correctLineSpeaker(LINES, LINES[0].id, 1))
    ).toEqual([1, 1, 0])
  })

  it('does not mark an unchanged speaker as edited', () => {
    expect(correctLineSpeaker(LINES, LINES[0].id, 0)).toEqual(LINES)
  })
})
