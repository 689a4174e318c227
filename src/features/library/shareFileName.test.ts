import { expect, it } from 'vitest'

import { createShareFileName } from './shareFileName'

it.each([
  ['Kitchen talk', 'Kitchen talk.srt'],
  ['../../a/b', 'a b.srt'],
  ['Take #2: 100% 🎤', 'Take 2 100 🎤.srt'],
  ['///', 'Phonolith.srt'],
])('names a file for the title %s', (title, expected) => {
  expect(createShareFileName(title, 'srt')).toBe(expected)
})

it('keeps the name of a long emoji title under 255 bytes', () => {
  const name = createShareFileName('🎤'.repeat(120), 'srt')
  expect(Buffer.byteLength(name)).toBeLessThan(255)
})
