/**
 * Cursive brush script in hanging columns. Each of the first two speakers writes
 * downward while talking: a rise and fall of the voice makes a loop, loudness
 * presses the brush, and onsets spatter.
 */
import { clamp, lerp, type Vector3 } from '../../math'
import type { Geometry } from '../../primitives'
import type { HomeView, Sculpture } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import {
  createPath,
  createRibbonBuilder,
  createSpriteBuilder,
} from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import type { BuildContext, Visualization } from '../../visualization'
import { addBristles, addSpatter, addStroke } from './brush'
import { createBrushTips } from './brushTip'
import { createColumns, getColumnFraction, SPEAKER_LIMIT } from './columns'
import { getHandwriting } from './handwriting'
import { getPanelLayout, getScrollLayout } from './layout'
import { createPanel } from './panels'
import { createScript, type Script } from './script'

const DROPLETS_PER_TUFT = { glow: 46, instrument: 9 }
const STREAKS_PER_LOOP = 3
const PATH_POINT_COUNT = 3_000

const VIEWS: Record<'glow' | 'instrument', HomeView> = {
  // The brush jumps between columns, so a close-up would lose it.
  glow: {
    yaw: 0,
    pitch: 0.04,
    roll: 0,
    landscapeRoll: Math.PI / 2,
    distance: 9,
    startZoom: 1.1,
  },
  instrument: {
    yaw: 0,
    pitch: 0.06,
    roll: 0,
    landscapeRoll: Math.PI / 2,
    distance: 14,
  },
}

function createInk(context: BuildContext, scripts: Script[]): Geometry {
  const { sound, style, budgetShare } = context
  const random = createRandom(context.seed)
  const ribbons = createRibbonBuilder()
  const sprites = createSpriteBuilder()
  let loopCount = 0
  for (const { layout, points } of scripts) {
    const dropletCount =
      DROPLETS_PER_TUFT[style] * layout.tuftCount * budgetShare
    addStroke(ribbons, context, points, layout.tuftCount, random)
    addSpatter(sprites, context, points, dropletCount, random)
    loopCount += layout.loopCount
  }
  const streakMs = sound.durationMs / (STREAKS_PER_LOOP * loopCount)
  return {
    ribbons: [addBristles(ribbons.buildRibbons(), streakMs)],
    sprites: [sprites.buildSprites()],
  }
}

function getBrushPosition({ column, points }: Script, timeMs: number): Vector3 {
  const position =
    clamp(getColumnFraction(column, timeMs)) * (points.length - 1)
  const from = points[Math.floor(position)]
  const to = points[Math.ceil(position)]
  const weight = position % 1
  return [
    lerp(from.x, to.x, weight),
    lerp(from.y, to.y, weight),
    lerp(from.z, to.z, weight),
  ]
}

/** While a third or fourth speaker talks, the brush rests where it stopped. */
function createBrushPath(
  { sound, colors }: BuildContext,
  scripts: Script[]
): Float32Array {
  let activeScript = scripts[0]
  return createPath(PATH_POINT_COUNT, (progress) => {
    const timeMs = progress * sound.durationMs
    const speakerIndex = colors.getSpeakerIndex(timeMs)
    for (let i = 0; i < scripts.length; i++) {
      const { column, points } = scripts[i]
      const hasStarted = column.start === 0 || points[0].timeMs <= timeMs
      if (column.clock.speakerIndex === speakerIndex && hasStarted) {
        activeScript = scripts[i]
      }
    }
    return getBrushPosition(activeScript, timeMs)
  })
}

function buildSculpture(context: BuildContext): Sculpture {
  const isGlow = context.style === 'glow'
  const handwriting = getHandwriting(context)
  const columns = createColumns(context)
  const scripts = columns.map((column) =>
    createScript(
      context,
      handwriting,
      column,
      isGlow
        ? getScrollLayout(context, handwriting, column, columns.length)
        : getPanelLayout(context, handwriting, column)
    )
  )
  const playheadPath = createBrushPath(context, scripts)
  const styleParts = isGlow
    ? [{ planes: createBrushTips(context, playheadPath) }]
    : columns.map((column) => createPanel(context, column))
  const strokeCount = scripts.reduce(
    (sum, script) => sum + script.strokeCount,
    0
  )
  return {
    ...mergeGeometry(createInk(context, scripts), ...styleParts),
    view: VIEWS[context.style],
    playheadPath,
    previewGain: 0.05,
    summary: context.texts('prosodyCalligraphy.summary', { strokeCount }),
  }
}

export const prosodyCalligraphy: Visualization = {
  id: 'prosody-calligraphy',
  speakerLimit: SPEAKER_LIMIT,
  defaultMappings: [
    { feature: 'pitchHz', property: 'height' },
    { feature: 'rmsDb', property: 'size' },
    { feature: 'onsetStrength', property: 'turbulence' },
    { feature: 'spectralCentroid', property: 'twist' },
  ],
  buildSculpture,
}
