/**
 * A mountain range that rises toward the viewer as the sound plays. Each ridge
 * is the spectrum of one moment, from low on the left to high on the right, and
 * loudness sets its height.
 */
import type { HomeView, Sculpture } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import { createPath } from '../../toolkit/points'
import { sampleTrack, smoothTrack } from '../../toolkit/tracks'
import type { BuildContext, Visualization } from '../../visualization'
import { createRidges, createSlices } from './cuts'
import { createGrid } from './grid'
import { createGroundPlates } from './groundPlates'
import { shadeTerrain } from './shading'
import { createTerrain, getDepth, getSlide, type Terrain } from './terrain'

/** Higher powers draw the playhead nearer to the summit of a ridge. */
const SUMMIT_POWER = 6

const VIEWS: Record<BuildContext['style'], HomeView> = {
  glow: {
    yaw: 0.1,
    pitch: 0.7,
    roll: 0,
    landscapeYaw: 0.4,
    landscapePitch: 0.36,
    distance: 11,
    startZoom: 1.55,
  },
  instrument: {
    yaw: 0,
    pitch: 0.95,
    roll: 0,
    landscapeYaw: 0.6,
    landscapePitch: 0.5,
    distance: 24,
  },
}

/** Follows the summits, without jumping between two of equal height. */
function createSummitPath(
  context: BuildContext,
  terrain: Terrain
): Float32Array {
  const { rowCount, columnCount, xs, heights } = terrain
  const summitColumns = new Float32Array(rowCount).map((_, row) => {
    let weightedColumnSum = 0
    let total = 1e-30
    for (let column = 0; column < columnCount; column++) {
      const weight = heights[row * columnCount + column] ** SUMMIT_POWER
      weightedColumnSum += weight * column
      total += weight
    }
    return weightedColumnSum / total
  })
  const columns = smoothTrack(summitColumns, 1 / rowCount)
  return createPath(rowCount, (progress) => {
    const row = Math.round(progress * (rowCount - 1))
    const i = row * columnCount + Math.round(sampleTrack(columns, progress))
    const slide = getSlide(context, progress * context.sound.durationMs)
    return [xs[i], heights[i], getDepth(progress) + slide]
  })
}

function buildSculpture(context: BuildContext): Sculpture {
  const { sound, style, texts } = context
  const terrain = createTerrain(context)
  const shading = shadeTerrain(context, terrain)
  const planes = [
    ...createRidges(context, terrain, shading),
    ...createSlices(context, terrain, shading),
  ]
  const ground =
    style === 'glow'
      ? {
          planes: sound.speakers.map(({ index }) => createGrid(context, index)),
        }
      : createGroundPlates(context)
  return {
    ...mergeGeometry({ planes }, ground),
    view: VIEWS[style],
    playheadPath: createSummitPath(context, terrain),
    summary: texts('neonLandscape.summary', { ridgeCount: terrain.rowCount }),
  }
}

export const neonLandscape: Visualization = {
  id: 'neon-landscape',
  defaultMappings: [
    { feature: 'rmsDb', property: 'height' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'rmsDb', property: 'hue' },
    { feature: 'roughness', property: 'turbulence' },
  ],
  buildSculpture,
}
