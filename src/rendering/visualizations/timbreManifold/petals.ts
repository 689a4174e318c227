import type { SceneStyle } from '@/domain/viewState'

import { lerp, smoothstep } from '../../math'
import type { GridMesh, MeshMaterial, Ribbons } from '../../primitives'
import {
  createGridMesh,
  createRibbonBuilder,
  setMeshPoint,
} from '../../toolkit/points'
import { resizeTrack, sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { FINE_SIGMA, type Path } from './path'

const COLUMN_COUNT = 1_450
const RIPPLE_AMPLITUDE = 0.06
const RIPPLE_FREQUENCY = 7

interface PetalStyle {
  material: MeshMaterial
  meshGain: number
  edgeIntensity: number
  edgeHalfWidth: number
  /** Scales the hue shift. */
  hueRange: number
}

const PETAL_STYLES: Record<SceneStyle, PetalStyle> = {
  glow: {
    material: {
      lighting: 'fold',
      isolinesPerStrip: 5,
      isolineShare: 0.74,
      sheen: 0.5,
    },
    meshGain: 1.1,
    edgeIntensity: 2.1,
    edgeHalfWidth: 1.8,
    hueRange: 1,
  },
  instrument: {
    material: {
      lighting: 'flat',
      isolinesPerStrip: 2,
      isolineShare: 1,
      sheen: 0,
    },
    meshGain: 0.55,
    edgeIntensity: 1.2,
    edgeHalfWidth: 1.3,
    hueRange: 0.2,
  },
}

/** A long path overlaps itself more, so its petals are dimmer. */
function getExposure([x, y]: Path): number {
  let length = 0
  for (let i = 1, count = x.length; i < count; i++) {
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

/** The surface between `traces`, and a line along the first. */
export function createPetals(
  context: BuildContext,
  traces: Path[]
): { mesh: GridMesh; edge: Ribbons } {
  const { sound, colors, style, budgetShare, getPropertyTrack } = context
  const { material, meshGain, edgeIntensity, edgeHalfWidth, hueRange } =
    PETAL_STYLES[style]
  const columnCount = Math.floor(COLUMN_COUNT * budgetShare)
  const intensity = getPropertyTrack('intensity', 1.5 * FINE_SIGMA)
  const hue = getPropertyTrack('hue', 2 * FINE_SIGMA)
  const turbulence = getPropertyTrack('turbulence', 3 * FINE_SIGMA)
  const exposure = meshGain * getExposure(traces[0])
  const speakers = getColumnSpeakers(context, columnCount)
  const mesh = createGridMesh(traces.length, columnCount, material)
  const edge = createRibbonBuilder()
  const rows = traces.map((trace) =>
    trace.map((track) => resizeTrack(track, columnCount))
  )

  for (let column = 0; column < columnCount; column++) {
    const progress = column / (columnCount - 1)
    const birthMs = progress * sound.durationMs
    const speakerIndex = speakers.indexes[column]
    const level =
      speakers.fades[column] *
      (0.14 + 1.85 * sampleTrack(intensity, progress) ** 2)
    const hueShift = 2.5 * sampleTrack(hue, progress) - 1.2
    const ripple = RIPPLE_AMPLITUDE * sampleTrack(turbulence, progress)
    for (let row = 0; row < traces.length; row++) {
      // A petal darkens and deepens in hue from its edge inward.
      const depth = row / (traces.length - 1)
      const color = colors.getColor(
        speakerIndex,
        hueRange * (hueShift - 2 * depth),
        exposure * level * (1 - depth) * Math.sqrt(1 - depth)
      )
      const trace = rows[row]
      const y = trace[1][column]
      const ripplePhase = RIPPLE_FREQUENCY * y + 3 * depth
      const x = trace[0][column] + ripple * Math.sin(ripplePhase)
      const z = trace[2][column] + ripple * Math.cos(ripplePhase)
      setMeshPoint(mesh, row * columnCount + column, x, y, z, color, birthMs)
      if (row > 0) continue
      const edgeColor = colors.getColor(
        speakerIndex,
        hueRange * (hueShift + 0.2),
        edgeIntensity * level
      )
      edge.addPoint(x, y, z, edgeHalfWidth, edgeColor, birthMs)
    }
  }
  return { mesh, edge: edge.buildRibbons() }
}
