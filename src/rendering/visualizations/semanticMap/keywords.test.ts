import { describe, expect, it } from 'vitest'

import { findKeywords } from './keywords'

function findKeywordsOf(...texts: string[]) {
  return findKeywords(texts.map((text) => text.split(' ')))
}

describe('findKeywords', () => {
  it('skips function words and fillers', () => {
    expect(
      findKeywordsOf("Um, I basically didn't, you know, actually swim")
    ).toEqual([['swim']])
  })

  it('returns no word twice', () => {
    expect(findKeywordsOf('the garden', 'a Garden gate')).toEqual([
      ['garden'],
      ['gate'],
    ])
  })

  it('prefers a word that no other passage has', () => {
    expect(findKeywordsOf('weather storm', 'weather', 'weather')[0]).toEqual([
      'storm',
    ])
  })

  it('keeps edited words of other scripts, without punctuation', () => {
    expect(findKeywordsOf('“Привет!”')).toEqual([['привет']])
  })
})
