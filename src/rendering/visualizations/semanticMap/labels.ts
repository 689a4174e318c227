import { convertLrgbToRgb, formatHex } from 'culori/fn'

import { formatTime } from '@/i18n/format'

import { lerp } from '../../math'
import type { Label, TextLine } from '../../primitives'
import { INSTRUMENT_COLORS } from '../../toolkit/instrumentStyle'
import type { BuildContext } from '../../visualization'
import { findKeywords } from './keywords'
import type { MapNode } from './layout'
import { findQualities } from './qualities'

const TITLE_WHITENESS = 0.72
const DETAIL_WHITENESS = 0.18
/** The wobble of a shell reaches beyond its radius. */
const CLEARANCE_SCALE = 1.05
const DETAIL_SIZE = 16
const FONTS = {
  glow: { font: 'regular', titleSize: 24 },
  instrument: { font: 'monospace', titleSize: 18 },
} as const
const TIME_SIZE = 13

/** Each node's start time, its title word, and in Glow up to two more words. */
export function createNodeLabels(
  context: BuildContext,
  nodes: MapNode[]
): Label[] {
  const { sound, colors, style } = context
  const { font, titleSize } = FONTS[style]
  const wordLists =
    sound.transcript.lines.length > 0
      ? findKeywords(nodes.map((node) => node.words))
      : findQualities(context, nodes)

  function getTint(node: MapNode, whiteness: number): string {
    const [r, g, b] = colors
      .getLinearColor(node.speakerIndex, node.hueShift)
      .map((value) => lerp(0.75 * value, 1, whiteness))
    return formatHex(convertLrgbToRgb({ r, g, b }))
  }

  return nodes.map((node, i): Label => {
    const [title, ...details] = wordLists[i]
    const time: TextLine = {
      text: formatTime(node.startMs),
      hasShadow: true,
      font: 'monospace',
      size: TIME_SIZE,
      color: INSTRUMENT_COLORS.text,
    }
    const detail: TextLine = {
      text: details.join(' · '),
      font,
      size: DETAIL_SIZE,
      hasShadow: true,
      color: getTint(node, DETAIL_WHITENESS),
    }
    return {
      text: title ?? time.text,
      font,
      size: titleSize,
      hasShadow: true,
      color: getTint(node, TITLE_WHITENESS),
      position: node.center,
      align: 'center',
      birthMs: i === 0 ? 0 : node.startMs,
      callout: {
        radius: CLEARANCE_SCALE * node.radius,
        linesAbove: title ? [time] : [],
        linesBelow: details.length > 0 && style === 'glow' ? [detail] : [],
      },
    }
  })
}
