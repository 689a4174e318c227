import { wcagContrast } from 'culori'
import { describe, expect, it } from 'vitest'

import { COLOR_SCHEMES, FIXED_COLORS } from './theme'

const SURFACES = ['background', 'elevated', 'surface', 'surfacePressed']

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accent', 'recording', 'warning'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface])
  ),
  ['text', 'surfaceSelected'],
  ['text', 'accentSurface'],
  ['text', 'warningSurface'],
  ['onAccent', 'accent'],
  ['onAccent', 'accentPressed'],
  ['accent', 'accentSurface'],
  ['accent', 'accentSurfacePressed'],
  ['recording', 'recordingSurface'],
  ['recording', 'recordingSurfacePressed'],
  ['white', 'recordingSolid'],
  ['white', 'recordingSolidPressed'],
]

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (_, scheme) => {
  const colors = { ...scheme, ...FIXED_COLORS }

  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (text, surface) => {
    expect(wcagContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      4.5
    )
  })
})
