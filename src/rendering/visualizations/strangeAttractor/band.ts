/** Draws one voice's orbit as a feathered band of fine lines. */
import { smoothstep, type Vector3 } from '../../math'
import type { GridMesh, MeshMaterial } from '../../primitives'
import {
  createGridMesh,
  MAX_MESH_COLUMN_COUNT,
  setMeshPoint,
} from '../../toolkit/points'
import type { SpeakerClock } from '../../toolkit/speakerClocks'
import { getMean, sampleTrack, type Track } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { OrbitSamples } from './orbit'

const MATERIALS: Record<'glow' | 'instrument', MeshMaterial> = {
  glow: {
    lighting: 'flat',
    isolinesPerStrip: 8,
    isolineShare: 0.8,
    sheen: 0.75,
    spine: 4,
  },
  instrument: {
    lighting: 'flat',
    isolinesPerStrip: 2,
    isolineShare: 1,
    sheen: 0,
    spine: 4,
  },
}
const HALF_WIDTH = 0.05
/** Each end of a strand fades over this many points. */
const TAPER_POINT_COUNT = 14

/** Where a voice's attractor stands in the sculpture. */
export interface Placement {
  center: Vector3
  scale: number
  /** Multiplies heights. */
  stretch: number
}

export interface Voice {
  clock: SpeakerClock
  samples: OrbitSamples
  /** The orbit is cut into this many strands, which all grow at once. */
  strandCount: number
  placement: Placement
}

export interface Band {
  meshes: GridMesh[]
  /** The center line of the first strand, which the playhead follows. */
  leadPositions: Float32Array
  /** The clock progress of each point of `leadPositions`. */
  leadProgress: number[]
}

function createMeshes(pointCount: number, material: MeshMaterial): GridMesh[] {
  const meshCount = Math.ceil(pointCount / MAX_MESH_COLUMN_COUNT)
  const columnCount = Math.floor(pointCount / meshCount)
  return Array.from({ length: meshCount }, () =>
    createGridMesh(2, columnCount, material)
  )
}

export function createBand(
  { colors, style, sound, getPropertyTrack }: BuildContext,
  { clock, samples, strandCount, placement }: Voice
): Band {
  const { positions, divergences, speeds } = samples
  const { scale, stretch } = placement
  const [centerX, centerY, centerZ] = placement.center
  const isGlow = style === 'glow'
  const pointCount = speeds.length
  // Smoothed over a loop at least, so that the sound bends loops without kinks.
  const sigma = Math.max(0.012 * strandCount * clock.share, 0.004)
  const [size, twist, hue, intensity, turbulence]: Track[] = [
    getPropertyTrack('size', sigma),
    getPropertyTrack('twist', sigma),
    getPropertyTrack('hue', sigma / 3),
    getPropertyTrack('intensity', sigma / 8),
    getPropertyTrack('turbulence', sigma / 3),
  ].map(clock.selectTrack)
  // Equalizes sounds that are loud throughout and sounds with rare peaks.
  const exposure = 0.05 / (0.25 + getMean(intensity.map((level) => level ** 3)))
  const taper = (TAPER_POINT_COUNT * strandCount) / pointCount

  const meshes = createMeshes(pointCount, MATERIALS[style])
  const leadPositions: number[] = []
  const leadProgress: number[] = []
  meshes.forEach((mesh, meshIndex) => {
    const { columnCount } = mesh
    for (let column = 0; column < columnCount; column++) {
      // Consecutive meshes share a point.
      const point = meshIndex * (columnCount - 1) + column
      const i = 3 * point
      const strandPosition = samples.progress[point] * strandCount
      const progress = strandPosition % 1
      const level = sampleTrack(intensity, progress)

      const ripple = 0.06 * sampleTrack(turbulence, progress)
      const swell = scale * (0.86 + 0.2 * sampleTrack(size, progress))
      const u =
        swell * (positions[i] + ripple * Math.sin(17 * positions[i + 1]))
      const v =
        swell * (positions[i + 1] + ripple * Math.sin(17 * positions[i]))
      const w = swell * positions[i + 2]
      const angle =
        0.6 * positions[i + 1] * (sampleTrack(twist, progress) - 0.4)
      const cos = Math.cos(angle)
      const sin = Math.sin(angle)
      const x = centerX + u * cos + w * sin
      const y = centerY + v * stretch
      const z = centerZ + w * cos - u * sin

      const halfWidth = scale * HALF_WIDTH * (isGlow ? 0.4 + 0.8 * level : 0.2)
      const dx = halfWidth * divergences[i]
      const dy = halfWidth * divergences[i + 1] * stretch
      const dz = halfWidth * divergences[i + 2]
      const speed = Math.min(speeds[point], 1.8)
      const fade = smoothstep(
        0.1 * taper,
        taper,
        Math.min(progress, 1 - progress)
      )
      const color = isGlow
        ? colors.getColor(
            clock.speakerIndex,
            Math.min(
              0.6,
              1.5 * (speed - 1.15) + 1.2 * (sampleTrack(hue, progress) - 0.5)
            ),
            fade *
              exposure *
              (0.2 + 1.4 * level * level * level) *
              (0.3 + 0.7 * speed)
          )
        : colors.getColor(
            clock.speakerIndex,
            sampleTrack(hue, progress) - 0.5,
            fade * (0.02 + 0.07 * level)
          )
      const birthMs = Math.min(clock.getTimeMs(progress), sound.durationMs)
      setMeshPoint(mesh, column, x - dx, y - dy, z - dz, color, birthMs)
      setMeshPoint(
        mesh,
        columnCount + column,
        x + dx,
        y + dy,
        z + dz,
        color,
        birthMs
      )
      if (strandPosition < 1) {
        leadPositions.push(x, y, z)
        leadProgress.push(progress)
      }
    }
  })
  return {
    meshes,
    leadPositions: new Float32Array(leadPositions),
    leadProgress,
  }
}
