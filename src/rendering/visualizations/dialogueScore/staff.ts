import { smoothstep } from '../../math'
import { ALWAYS_VISIBLE_MS, type Ribbons } from '../../primitives'
import { packColor } from '../../toolkit/colors'
import { createRibbonBuilder, type RibbonBuilder } from '../../toolkit/points'
import type { BuildContext } from '../../visualization'
import type { Helix } from './helix'
import { getLanes, LANE_COUNT } from './lanes'

/** The distance from the time axis to the innermost line of a lane. */
export const STAFF_GAP = 0.02
const LINE_COUNT = 5
const LINE_SPACING = 0.027
const LINE_POINT_COUNT = 210
const MAX_BAR_LINE_COUNT = 24
const BAR_LINE_COLOR = packColor([1, 0.92, 0.9], 0.7)

/** The lines converge to a point at both ends of the staff. */
function getSpread(progress: number): number {
  return Math.sin(
    (Math.PI / 2) * Math.min(1, progress / 0.04, (1 - progress) / 0.05)
  )
}

function addLines(
  ribbons: RibbonBuilder,
  context: BuildContext,
  helix: Helix
): void {
  const pointCount = Math.round(LINE_POINT_COUNT * context.budgetShare ** 0.6)
  const knots = Array.from({ length: pointCount }, (_, i) => {
    const progress = i / (pointCount - 1)
    return {
      position: helix.getPosition(progress),
      spread: getSpread(progress),
    }
  })
  for (const { speakerIndex, direction, hueShift } of getLanes(context)) {
    for (let line = 0; line < LINE_COUNT; line++) {
      const offset = direction * (STAFF_GAP + line * LINE_SPACING)
      const tint = context.colors.getLinearColor(
        speakerIndex,
        hueShift + 0.3 - 0.15 * line
      )
      for (const { position, spread } of knots) {
        ribbons.addPoint(
          position[0],
          position[1] + offset * spread,
          position[2],
          line === 0 ? 1.5 : 1.2,
          packColor(
            tint,
            (line === 0 ? 2.2 : 0.75) * (0.2 + 0.8 * smoothstep(0, 1, spread))
          ),
          ALWAYS_VISIBLE_MS
        )
      }
      ribbons.endPolyline()
    }
  }
}

/** The start times of the drawn speakers' phrases, thinned to `maxCount`. */
export function getBarLinesMs(
  { sound }: BuildContext,
  maxCount = MAX_BAR_LINE_COUNT
): number[] {
  const phrases = sound.phrases.filter(
    (phrase) => phrase.speakerIndex < LANE_COUNT
  )
  const stride = Math.ceil(phrases.length / maxCount)
  return phrases
    .filter((_, i) => i % stride === 0)
    .map((phrase) => phrase.startMs)
}

/** Five lines a lane, always visible, and a bar line at each phrase. */
export function createStaff(context: BuildContext, helix: Helix): Ribbons {
  const ribbons = createRibbonBuilder()
  addLines(ribbons, context, helix)
  for (const timeMs of getBarLinesMs(context)) {
    const progress = timeMs / context.sound.durationMs
    const [x, y, z] = helix.getPosition(progress)
    const extent =
      (STAFF_GAP + (LINE_COUNT - 1) * LINE_SPACING) * getSpread(progress)
    ribbons.addPoint(x, y - extent, z, 1.3, BAR_LINE_COLOR, timeMs)
    ribbons.addPoint(x, y + extent, z, 1.3, BAR_LINE_COLOR, timeMs)
    ribbons.endPolyline()
  }
  return ribbons.buildRibbons()
}
