/**
 * The path of a sound through the space of its timbres, in which similar sounds
 * lie close together and voices form separate clouds. The path is traced at
 * several smoothings, and the surface between the traces forms petals.
 */
import type { VisualProperty } from '@/domain/viewState'

import { lerp, smoothstep, type Vector3 } from '../../math'
import type { GridMesh, MeshMaterial, Ribbons, Sprites } from '../../primitives'
import type { HomeView, Sculpture } from '../../scene'
import { mergeGeometry } from '../../toolkit/geometry'
import {
  createGridMesh,
  createRibbonBuilder,
  createSpriteBuilder,
  samplePath,
  setMeshPoint,
} from '../../toolkit/points'
import { createRandom } from '../../toolkit/random'
import {
  createReadoutStage,
  READOUT_VIEW,
  type Readout,
} from '../../toolkit/readoutStage'
import {
  getMean,
  sampleTrack,
  smoothTrack,
  standardizeTrack,
  type Track,
} from '../../toolkit/tracks'
import type { BuildContext, Visualization } from '../../visualization'
import {
  COEFFICIENT_COUNT,
  getTimbreAxes,
  type TimbreAxis,
} from './timbreSpace'

const ROW_COUNT = 8
const COLUMN_COUNT = 1_450
const SPARK_COUNT = 2_000
/** The smoothing of the first and last rows, as fractions of the duration. */
const FINE_SIGMA = 1 / 165
const COARSE_SIGMA = 1 / 42
/** The standard deviations of the path. */
const HEIGHTS = { glow: 0.7, instrument: 0.45 }
const WIDTH = 0.4

const MATERIALS: Record<'glow' | 'instrument', MeshMaterial> = {
  glow: {
    lighting: 'fold',
    isolinesPerStrip: 4,
    isolineShare: 0.72,
    sheen: 0.3,
  },
  instrument: {
    lighting: 'flat',
    isolinesPerStrip: 2,
    isolineShare: 1,
    sheen: 0,
  },
}
const GLOW_VIEW: HomeView = {
  yaw: 0,
  pitch: 0.1,
  roll: -0.12,
  landscapeRoll: -1.4,
  distance: 6,
  startZoom: 1.7,
}

type Path = [x: Track, y: Track, z: Track]

/** Compresses outliers, which would shrink the rest of the sculpture. */
function limitTrack(track: Track, deviation: number): Track {
  return standardizeTrack(track, 1e-6).map(
    (value) => deviation * 2.6 * Math.tanh(value / 2.6)
  )
}

function createFinePath(
  { getPropertyTrack, style }: BuildContext,
  axes: TimbreAxis[]
): Path {
  function getSmoothTrack(property: VisualProperty, sigma: number): Track {
    return smoothTrack(getPropertyTrack(property, sigma), FINE_SIGMA)
  }

  const size = getSmoothTrack('size', 2 * FINE_SIGMA)
  const twist = getSmoothTrack('twist', COARSE_SIGMA)
  const height = standardizeTrack(getSmoothTrack('height', FINE_SIGMA), 0.05)
  const [first, second, third] = axes.map(({ track }) => limitTrack(track, 1))
  // The sign of a principal component is arbitrary; it must not cancel `height`.
  const sign = getMean(first.map((value, i) => value * height[i])) < 0 ? -1 : 1
  const y = limitTrack(
    first.map((value, i) => sign * value + 0.7 * height[i]),
    HEIGHTS[style]
  )
  const x = new Float32Array(y.length)
  const z = new Float32Array(y.length)
  for (let i = 0; i < y.length; i++) {
    const angle = 0.9 + 3 * (twist[i] - 0.5)
    const radius = WIDTH * (0.4 + 1.2 * size[i])
    x[i] = radius * (second[i] * Math.cos(angle) + third[i] * Math.sin(angle))
    z[i] = radius * (third[i] * Math.cos(angle) - second[i] * Math.sin(angle))
  }
  return [x, y, z]
}

/** Each row is the one before it, smoothed further. */
function createRows(finePath: Path): Path[] {
  const ratio = (COARSE_SIGMA / FINE_SIGMA) ** (1 / (ROW_COUNT - 1))
  const rows = [finePath]
  for (let row = 1; row < ROW_COUNT; row++) {
    const sigma = FINE_SIGMA * ratio ** (row - 1) * Math.sqrt(ratio * ratio - 1)
    const [x, y, z] = rows[row - 1].map((track) => smoothTrack(track, sigma))
    rows.push([x, y, z])
  }
  return rows
}

function createPetals(
  { sound, colors, style, budgetShare, getPropertyTrack }: BuildContext,
  rows: Path[]
): { mesh: GridMesh; edge: Ribbons } {
  const isGlow = style === 'glow'
  const columnCount = Math.floor(COLUMN_COUNT * budgetShare)
  const intensity = getPropertyTrack('intensity', FINE_SIGMA)
  const hue = getPropertyTrack('hue', FINE_SIGMA)
  const turbulence = getPropertyTrack('turbulence', FINE_SIGMA)
  const mesh = createGridMesh(ROW_COUNT, columnCount, MATERIALS[style])
  const edge = createRibbonBuilder()

  for (let column = 0; column < columnCount; column++) {
    const progress = column / (columnCount - 1)
    const birthMs = progress * sound.durationMs
    const speakerIndex = colors.getDominantSpeakerIndex(birthMs)
    const level = 0.4 + sampleTrack(intensity, progress)
    const hueShift = 0.35 + 1.3 * (sampleTrack(hue, progress) - 0.5)
    const ripple = 0.07 * sampleTrack(turbulence, progress)
    const fade = smoothstep(0, 0.006, Math.min(progress, 1 - progress))
    for (let row = 0; row < ROW_COUNT; row++) {
      const depth = row / (ROW_COUNT - 1)
      const path = rows[row]
      const y = sampleTrack(path[1], progress)
      const x =
        sampleTrack(path[0], progress) + ripple * Math.sin(7 * y + 3 * depth)
      const z =
        sampleTrack(path[2], progress) + ripple * Math.cos(7 * y + 3 * depth)
      const falloff = fade * level * (1 - depth) * Math.sqrt(1 - depth)
      const color = isGlow
        ? colors.getColor(speakerIndex, hueShift - 1.9 * depth, 0.07 * falloff)
        : colors.getColor(speakerIndex, 0.3 * hueShift, 0.07 * falloff)
      setMeshPoint(mesh, row * columnCount + column, x, y, z, color, birthMs)
      if (row > 0) continue
      const edgeColor = colors.getColor(
        speakerIndex,
        isGlow ? hueShift : 0,
        1.2 * falloff
      )
      edge.addPoint(x, y, z, 1.4, edgeColor, birthMs)
    }
  }
  return { mesh, edge: edge.buildRibbons() }
}

/** Puffs of sparks along `path`, where the turbulence peaks. */
function createSparks(
  { sound, colors, seed, budgetShare, getPropertyTrack }: BuildContext,
  path: Float32Array
): Sprites {
  const turbulence = getPropertyTrack('turbulence')
  const weights = turbulence.map((value) => value ** 4)
  const sparksPerWeight =
    (SPARK_COUNT * budgetShare) / (weights.length * (getMean(weights) + 1e-3))
  const random = createRandom(seed)
  const sparks = createSpriteBuilder()
  let pendingCount = 0
  weights.forEach((weight, i) => {
    const progress = i / weights.length
    const birthMs = progress * sound.durationMs
    for (
      pendingCount += weight * sparksPerWeight;
      pendingCount >= 1;
      pendingCount--
    ) {
      const spread = lerp(0.03, 0.3, random() ** 2)
      const [x, y, z]: Vector3 = samplePath(path, progress)
      const brightness = random() ** 3
      sparks.addPoint(
        x + spread * (random() + random() - 1),
        y + spread * (random() + random() - 1),
        z + spread * (random() + random() - 1),
        1.4 + 1.2 * brightness,
        colors.getColor(
          colors.getDominantSpeakerIndex(birthMs),
          0.4,
          0.15 + 2.5 * brightness
        ),
        birthMs
      )
    }
  })
  return sparks.buildSprites()
}

function createReadout({ texts }: BuildContext, axes: TimbreAxis[]): Readout {
  return {
    title: texts('timbreManifold.readout'),
    rows: axes.map(({ varianceShare }, index) => ({
      text: texts('timbreManifold.component', {
        number: index + 1,
        percent: Math.round(100 * varianceShare),
      }),
      bars: [{ start: 0, end: varianceShare, speakerIndex: 0 }],
    })),
  }
}

function buildSculpture(context: BuildContext): Sculpture {
  const { features, style, texts } = context
  const axes = getTimbreAxes(features, FINE_SIGMA)
  const rows = createRows(createFinePath(context, axes))
  const { mesh, edge } = createPetals(context, rows)
  const decoration =
    style === 'glow'
      ? { sprites: [createSparks(context, edge.positions)] }
      : createReadoutStage(context, [mesh], createReadout(context, axes))
  return {
    ...mergeGeometry({ meshes: [mesh], ribbons: [edge] }, decoration),
    view: style === 'glow' ? GLOW_VIEW : READOUT_VIEW,
    playheadPath: edge.positions,
    fog: 0.8,
    previewGain: 0.05,
    summary: texts('timbreManifold.summary', {
      coefficientCount: COEFFICIENT_COUNT,
    }),
  }
}

export const timbreManifold: Visualization = {
  id: 'timbre-manifold',
  defaultMappings: [
    { feature: 'mfcc', property: 'height' },
    { feature: 'rmsDb', property: 'intensity' },
    { feature: 'spectralCentroid', property: 'hue' },
    { feature: 'onsetStrength', property: 'turbulence' },
  ],
  buildSculpture,
}
