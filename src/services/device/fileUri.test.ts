import { expect, test } from 'vitest'

import { convertPathToUri, convertToPath } from './fileUri'

const PATH = '/cache/take #1 100% 🎵?.mp4'

test('escapes the characters that have a meaning in a URI', () => {
  expect(convertPathToUri(PATH)).toBe(
    'file:///cache/take%20%231%20100%25%20%F0%9F%8E%B5%3F.mp4'
  )
})

test('converts a file URI back to its path', () => {
  expect(convertToPath(convertPathToUri(PATH))).toBe(PATH)
})

test('leaves a path unchanged', () => {
  expect(convertToPath('/cache/100%25.mp4')).toBe('/cache/100%25.mp4')
})
