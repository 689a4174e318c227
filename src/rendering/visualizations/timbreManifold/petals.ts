import { lerp, smoothstep } from '../../math'
import type { GridMesh, MeshMaterial, Ribbons } from '../../primitives'
import {
  createGridMesh,
  createRibbonBuilder,
  setMeshPoint,
} from '../../toolkit/points'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { FINE_SIGMA, type Path } from './path'

const COLUMN_COUNT = 1_450
const MATERIALS: Record<'glow' | 'instrument', MeshMaterial> = {
  glow: {
    lighting: 'fold',
    isolinesPerStrip: 5,
    isolineShare: 0.7,
    sheen: 0.45,
  },
  instrument: {
    lighting: 'flat',
    isolinesPerStrip: 2,
    isolineShare: 1,
    sheen: 0,
  },
}

/** A long path overlaps itself more, so its petals are dimmer. */
function getExposure([x, y]: Path): number {
  let length = 0
  for (let i = 1; i < x.length; i++) {
    length += Math.hypot(x[i] - x[i - 1], y[i] - y[i - 1])
  }
  return 7.6 / (15 + length)
}

/** The light dips at the ends and at speaker changes, where color would jump. */
function getColumnSpeakers(
  { sound, colors }: BuildContext,
  columnCount: number
): { indexes: Float32Array; fades: Float32Array } {
  // Smoothing moves the path toward a voice before its turn starts.
  const indexes = new Float32Array(columnCount).map((_, i) =>
    colors.getDominantSpeakerIndex(
      (i / columnCount + FINE_SIGMA) * sound.durationMs
    )
  )
  let changeColumn = 0
  const distances = indexes.map((index, i) => {
    if (index !== indexes[i - 1]) changeColumn = i
    return i - changeColumn
  })
  distances[columnCount - 1] = 0
  for (let i = columnCount - 2; i >= 0; i--) {
    distances[i] = Math.min(distances[i], distances[i + 1] + 1)
  }
  const fades = distances.map((distance) =>
    lerp(0.06, 1, smoothstep(0, 1.3 * FINE_SIGMA, distance / columnCount))
  )
  return { indexes, fades }
}

/** The surface between the traces `rows`, and a line along the first. */
export function createPetals(
  context: BuildContext,
  rows: Path[]
): { mesh: GridMesh; edge: Ribbons } {
  const { sound, colors, style, budgetShare, getPropertyTrack } = context
  const isGlow = style === 'glow'
  const columnCount = Math.floor(COLUMN_COUNT * budgetShare)
  const intensity = getPropertyTrack('intensity', FINE_SIGMA)
  const hue = getPropertyTrack('hue', FINE_SIGMA)
  const turbulence = getPropertyTrack('turbulence', 3 * FINE_SIGMA)
  const exposure = getExposure(rows[0])
  const speakers = getColumnSpeakers(context, columnCount)
  const mesh = createGridMesh(rows.length, columnCount, MATERIALS[style])
  const edge = createRibbonBuilder()

  for (let column = 0; column < columnCount; column++) {
    const progress = column / (columnCount - 1)
    const birthMs = progress * sound.durationMs
    const speakerIndex = speakers.indexes[column]
    const level = 0.35 + 1.1 * sampleTrack(intensity, progress)
    const hueShift = 2.1 * sampleTrack(hue, progress) - 0.95
    const ripple = 0.045 * sampleTrack(turbulence, progress)
    const fade = speakers.fades[column]
    for (let row = 0; row < rows.length; row++) {
      const depth = row / (rows.length - 1)
      const path = rows[row]
      const y = sampleTrack(path[1], progress)
      const x =
        sampleTrack(path[0], progress) + ripple * Math.sin(7 * y + 3 * depth)
      const z =
        sampleTrack(path[2], progress) + ripple * Math.cos(7 * y + 3 * depth)
      const falloff = fade * level * (1 - depth) * Math.sqrt(1 - depth)
      const color = isGlow
        ? colors.getColor(
            speakerIndex,
            hueShift - 2 * depth,
            exposure * falloff
          )
        : colors.getColor(speakerIndex, 0.3 * hueShift, 0.07 * falloff)
      setMeshPoint(mesh, row * columnCount + column, x, y, z, color, birthMs)
      if (row > 0) continue
      const edgeColor = colors.getColor(
        speakerIndex,
        isGlow ? hueShift + 0.2 : 0,
        (isGlow ? 1.9 : 1) * falloff
      )
      edge.addPoint(x, y, z, isGlow ? 1.8 : 1.3, edgeColor, birthMs)
    }
  }
  return { mesh, edge: edge.buildRibbons() }
}
