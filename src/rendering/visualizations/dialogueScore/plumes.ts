/** The geometry of the stems: filaments, tips, note heads and dust. */
import { lerp } from '../../math'
import type { Geometry } from '../../primitives'
import {
  createRibbonBuilder,
  createSpriteBuilder,
  type RibbonBuilder,
  type SpriteBuilder,
} from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import type { BuildContext } from '../../visualization'
import { getStemPoint, type Stem } from './stems'

/** Denser toward the tip, where a stem bends most. */
const STEM_FRACTIONS = [0, 0.26, 0.48, 0.67, 0.84, 1]
const NOTE_FRACTION = 1.22
const NOTE_FRACTIONS = [...STEM_FRACTIONS, 1.11, NOTE_FRACTION]
/** Every this many stems, one is brighter, which keeps a plume filamentous. */
const ACCENT_STRIDE = 3
const GROWTH_MS = 140
const DUST_COUNT = 800
const DUST_SPREAD = 0.13

function addFilament(
  ribbons: RibbonBuilder,
  { colors, budgetShare }: BuildContext,
  stem: Stem,
  isAccented: boolean
): void {
  const { lane, timeMs, hueShift, isNote } = stem
  // A layer halves the stem count, so each stem carries more light.
  const gain =
    ((isAccented || isNote ? 2 : 0.6) * (0.08 + 1.9 * stem.intensity ** 1.7)) /
    budgetShare
  const halfWidth = 0.45 + 1.3 * stem.size
  const rootHueShift = lerp(lane.hueShift, hueShift, 0.6) - 1.3
  const tipHueShift = hueShift + 0.95
  const fractions = isNote ? NOTE_FRACTIONS : STEM_FRACTIONS
  for (let i = 0; i < fractions.length; i++) {
    const fraction = Math.min(1, fractions[i])
    const point = getStemPoint(stem, fractions[i])
    const color = colors.getColor(
      lane.speakerIndex,
      lerp(rootHueShift, tipHueShift, fraction * fraction),
      gain * (0.3 + 1.1 * fraction ** 3)
    )
    const birthMs = timeMs + GROWTH_MS * fractions[i]
    ribbons.addPoint(point[0], point[1], point[2], halfWidth, color, birthMs)
  }
  ribbons.endPolyline()
}

function addTip(
  sprites: SpriteBuilder,
  { colors }: BuildContext,
  stem: Stem
): void {
  const { lane, size, intensity, hueShift, isNote } = stem
  const fraction = isNote ? NOTE_FRACTION : 1
  const point = getStemPoint(stem, fraction)

  function addDisc(radius: number, shift: number, gain: number): void {
    sprites.addPoint(
      point[0],
      point[1],
      point[2],
      radius,
      colors.getColor(
        lane.speakerIndex,
        hueShift + shift,
        gain * (0.3 + intensity)
      ),
      stem.timeMs + GROWTH_MS * fraction
    )
  }

  if (!isNote) return addDisc(1.4 + 1.3 * size, 1.4, 2)
  const radius = 2.2 + 5.8 * size * size
  addDisc(radius, 1.4, 6)
  addDisc(0.8 * radius, 1.4, 6)
  addDisc(2.2 * radius, 0.5, 0.16)
  addDisc(6 * radius, 0, 0.045)
}

function addDust(
  sprites: SpriteBuilder,
  { colors, budgetShare, seed }: BuildContext,
  notes: Stem[]
): void {
  if (notes.length === 0) return
  const random = createRandom(seed)
  const count = Math.min(DUST_COUNT * budgetShare, 14 * notes.length)

  function getOffset(): number {
    return DUST_SPREAD * (random() - random())
  }

  for (let i = 0; i < count; i++) {
    const note = notes[i % notes.length]
    const fraction = 0.85 + 0.65 * random()
    const point = getStemPoint(note, fraction)
    sprites.addPoint(
      point[0] + getOffset(),
      point[1] + getOffset(),
      point[2] + getOffset(),
      1.2 + random() ** 3,
      colors.getColor(note.lane.speakerIndex, 0.9, 0.15 + 1.4 * random() ** 3),
      note.timeMs + 2 * GROWTH_MS * fraction
    )
  }
}

export function createPlumes(context: BuildContext, stems: Stem[]): Geometry {
  const ribbons = createRibbonBuilder()
  const sprites = createSpriteBuilder()
  stems.forEach((stem, index) => {
    const isAccented = index % ACCENT_STRIDE === 0
    addFilament(ribbons, context, stem, isAccented)
    if (isAccented || stem.isNote) addTip(sprites, context, stem)
  })
  addDust(
    sprites,
    context,
    stems.filter((stem) => stem.isNote)
  )
  return {
    ribbons: [ribbons.buildRibbons()],
    sprites: [sprites.buildSprites()],
  }
}
