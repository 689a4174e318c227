/** Command-line options that `render` and `render:contact-sheet` share. */
import { InvalidArgumentError, Option } from 'commander'

import {
  DEFAULT_VIEW_STATE,
  PALETTE_COUNT,
  VISUALIZATION_IDS,
} from '@/domain/viewState'

export function parseNonNegativeNumber(text: string): number {
  const value = Number(text)
  if (text.trim() === '' || !Number.isFinite(value) || value < 0) {
    throw new InvalidArgumentError('Expected a number of at least 0.')
  }
  return value
}

export function createVisualizationOption(): Option {
  return new Option('--visualization <id>')
    .choices(VISUALIZATION_IDS)
    .default(DEFAULT_VIEW_STATE.visualization)
}

export function createPaletteOption(): Option {
  return new Option('--palette <index>')
    .choices(Array.from({ length: PALETTE_COUNT }, (_, index) => String(index)))
    .default(String(DEFAULT_VIEW_STATE.paletteIndex))
}
