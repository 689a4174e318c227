import { expect, test } from 'vitest'

import { getCardText } from './cardText'
import { selectAdjectives, selectMetaphor } from './wording'

const AVERAGE_TRAITS = {
  range: 0.5,
  texture: 0.5,
  rhythm: 0.5,
  contour: 0.5,
  roughness: 0.5,
}

test('adjectives name the three most distinctive traits in order', () => {
  const traits = { ...AVERAGE_TRAITS, texture: 1, rhythm: 0.2, contour: 0.3 }

  expect(selectAdjectives(traits, 'tide')).toEqual([
    'deep',
    'unhurried',
    'calm',
  ])
})

test('a trait that agrees with the archetype precedes a stronger one that does not', () => {
  const traits = { ...AVERAGE_TRAITS, rhythm: 0.8, texture: 0.7 }

  expect(selectAdjectives(traits, 'tide')[0]).toBe('warm')
})

test('the metaphor follows the most distinctive trait', () => {
  expect(selectMetaphor({ ...AVERAGE_TRAITS, rhythm: 0.1 }, 'tide', [])).toBe(
    'tide.rhythm'
  )
})

test('the metaphor is not about a trait that contradicts the archetype', () => {
  const traits = { ...AVERAGE_TRAITS, rhythm: 1, texture: 0.6 }

  expect(selectMetaphor(traits, 'tide', [])).toBe('tide.texture')
})

test('getCardText translates the keys', () => {
  expect(
    getCardText({
      adjectives: ['deep', 'unhurried', 'calm'],
      metaphor: 'tide.rhythm',
    })
  ).toEqual({
    adjectives: ['deep', 'unhurried', 'calm'],
    metaphor: 'Slow water turning over stones.',
  })
})
