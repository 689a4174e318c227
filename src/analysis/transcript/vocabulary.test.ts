import { describe, expect, it } from 'vitest'

import { isStopWord, splitIntoTokens } from './vocabulary'

describe('splitIntoTokens', () => {
  it.each([
    ["Didn't", ['did', 'not']],
    ['won’t', ['will', 'not']],
    ["The captain's hat!", ['the', 'captain', 'hat']],
    ['…', []],
  ])('splits "%s"', (text, expectedTokens) => {
    expect(splitIntoTokens(text)).toEqual(expectedTokens)
  })
})

describe('isStopWord', () => {
  it.each([
    ['The', true],
    ["couldn't,", true],
    ['harbor', false],
    ['海', false],
  ])('for "%s" is %s', (word, expected) => {
    expect(isStopWord(word)).toBe(expected)
  })
})
