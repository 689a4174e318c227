/** The size and position of each column. */
import type { Vector3 } from '../../math'
import type { PlateLayout } from '../../toolkit/plates'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { Column } from './columns'
import type { Handwriting } from './handwriting'

export interface ColumnLayout {
  /** The center line of the script, from 0 at the top to 1 at the bottom. */
  getSpinePoint(fraction: number): Vector3
  /** The half-width of the script. */
  halfWidth: number
  /** The half-width of the brush at full pressure. */
  brushWidth: number
  loopCount: number
  tuftCount: number
  pointCount: number
  hueShift: number
}

/** Indexed by tier. The position is the right column's; the left one mirrors it. */
// prettier-ignore
const TIERS = [
  { x: 0,    y: 0,     z: 0.15, height: 4.2, bow: 0,    reach: 0.42,  brushWidth: 0.14,  loopCount: 7,   tuftCount: 10, pointCount: 440 },
  { x: 0.74, y: 0.52,  z: -0.3, height: 2.6, bow: 0.18, reach: 0.22,  brushWidth: 0.08,  loopCount: 7.5, tuftCount: 6,  pointCount: 400 },
  { x: 0.74, y: -1.5 , z: 0.7,  height: 0.9, bow: 0.04, reach: 0.125, brushWidth: 0.036, loopCount: 4,   tuftCount: 4,  pointCount: 240 },
]
/** Indexed by tier. One speaker's columns need more contrast than two speakers'. */
const HUE_SHIFTS = { solo: [0.15, -0.85, 0.2], dialogue: [0.1, 0.65, -0.45] }
/** The amplitude of `Handwriting.sway`. */
const SWAY_AMPLITUDE = 0.1
/** Enlarges a column that has no neighbors. */
const SINGLE_COLUMN_SCALE = 1.6

const PANEL_HEIGHT = 3.6
const PANEL_WIDTH = 1.02
const PANEL_GAP = 0.32
const PANEL_FOLD = 0.24
/** The share of a panel's width behind the script; the rest plots the pitch. */
export const SCRIPT_SHARE = 0.66

/** The Glow style: a large center column, with smaller ones staggered around it. */
export function getScrollLayout(
  context: BuildContext,
  { density, stagger, sway }: Handwriting,
  { tier, side }: Column,
  columnCount: number
): ColumnLayout {
  const { x, y, z, height, bow, ...script } = TIERS[tier]
  const scale = columnCount === 1 ? SINGLE_COLUMN_SCALE : 1
  const isSolo = context.sound.speakers.length === 1
  return {
    halfWidth: scale * script.reach,
    brushWidth: scale * script.brushWidth,
    loopCount: (density * script.loopCount) / scale,
    tuftCount: Math.floor(
      scale * script.tuftCount * context.budgetShare ** 0.5
    ),
    pointCount: Math.floor(script.pointCount * context.budgetShare ** 0.5),
    hueShift: HUE_SHIFTS[isSolo ? 'solo' : 'dialogue'][tier],
    getSpinePoint(fraction) {
      const spineY = stagger * side * y + height * (0.5 - fraction)
      const spineX = side * (x + bow * Math.sin(Math.PI * fraction))
      const drift =
        SWAY_AMPLITUDE * sampleTrack(sway, 0.5 - spineY / TIERS[0].height)
      return [spineX + drift, spineY, z]
    },
  }
}

/** The Instrument style: two panels like an open book, with y pointing down. */
export function getPanel({ side }: Column): PlateLayout {
  const cos = Math.cos(PANEL_FOLD)
  const sin = side * Math.sin(PANEL_FOLD)
  const centerX = (side * (PANEL_WIDTH + PANEL_GAP)) / 2
  return {
    origin: [
      centerX - (cos * PANEL_WIDTH) / 2,
      PANEL_HEIGHT / 2,
      (-sin * PANEL_WIDTH) / 2,
    ],
    xAxis: [cos, 0, sin],
    yAxis: [0, -1, 0],
    width: PANEL_WIDTH,
    height: PANEL_HEIGHT,
  }
}

/** The script hangs in front of its panel, level with the panel's time scale. */
export function getPanelLayout(
  context: BuildContext,
  { density }: Handwriting,
  column: Column
): ColumnLayout {
  const { origin, xAxis } = getPanel(column)
  const x = (SCRIPT_SHARE * PANEL_WIDTH) / 2
  return {
    halfWidth: 0.215,
    brushWidth: 0.062,
    loopCount: 12 * density,
    tuftCount: Math.floor(7 * context.budgetShare ** 0.5),
    pointCount: Math.floor(640 * context.budgetShare ** 0.5),
    hueShift: 0.2,
    getSpinePoint: (fraction) => [
      origin[0] + x * xAxis[0],
      origin[1] - fraction * PANEL_HEIGHT,
      origin[2] + x * xAxis[2] + 0.22,
    ],
  }
}
