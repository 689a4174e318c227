import { wcagContrast } from 'culori'
import { expect, it } from 'vitest'

import { PALETTES } from '@/rendering'

import { darkenForPaper } from './readableColors'

const PAPER_COLOR = '#F5EFE3'

it('gives every speaker color a contrast of 4.5:1 on paper', () => {
  const contrasts = PALETTES.flatMap(({ speakerColors }) => speakerColors).map(
    (color) => wcagContrast(darkenForPaper(color, PAPER_COLOR), PAPER_COLOR)
  )
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
})

it('keeps a color that is already readable', () => {
  expect(darkenForPaper('#203080', PAPER_COLOR)).toBe('#203080')
})
