/** Builders of the primitives that are projected point by point. */
import { clamp, type Vector3 } from '../math'
import type {
  GridMesh,
  MeshMaterial,
  PackedColor,
  PointList,
  Ribbons,
  Sprites,
} from '../primitives'

/** Thinner geometry would alias, so it is dimmed instead. */
const MIN_HALF_WIDTH = 1.2
const MIN_SPRITE_RADIUS = 1.4
const INITIAL_CAPACITY = 1_024
/** Mesh attributes are stored in a texture; every GPU supports this size. */
export const MAX_MESH_COLUMN_COUNT = 4096

/** `size` is a ribbon's half-width or a sprite's radius, in pixels. */
type AddPoint = (
  x: number,
  y: number,
  z: number,
  size: number,
  color: PackedColor,
  birthMs: number
) => void

interface PointBuilder {
  addPoint: AddPoint
  getPointCount(): number
  buildPoints(): PointList
  buildSizes(): Float32Array
}

/** Returns `target`, which starts with the values of `source`. */
function copyValues<Values extends Float32Array | Uint32Array>(
  source: Values,
  target: Values
): Values {
  target.set(source)
  return target
}

/** Grows typed arrays, because `push` is several times slower on Hermes. */
function createPointBuilder(minimumSize: number): PointBuilder {
  let count = 0
  let capacity = 0
  let positions = new Float32Array(0)
  let sizes = new Float32Array(0)
  let colors = new Uint32Array(0)
  let birthsMs = new Float32Array(0)

  function growArrays(): void {
    capacity = Math.max(INITIAL_CAPACITY, 2 * capacity)
    positions = copyValues(positions, new Float32Array(3 * capacity))
    sizes = copyValues(sizes, new Float32Array(capacity))
    colors = copyValues(colors, new Uint32Array(capacity))
    birthsMs = copyValues(birthsMs, new Float32Array(capacity))
  }

  return {
    addPoint(x, y, z, size, color, birthMs) {
      if (count === capacity) growArrays()
      const i = count++
      positions[3 * i] = x
      positions[3 * i + 1] = y
      positions[3 * i + 2] = z
      birthsMs[i] = birthMs
      if (size >= minimumSize) {
        sizes[i] = size
        colors[i] = color
      } else {
        const alpha = (color >>> 24) * clamp(size / minimumSize)
        sizes[i] = minimumSize
        colors[i] = (alpha << 24) | (color & 0xffffff)
      }
    },
    getPointCount: () => count,
    buildPoints: () => ({
      positions: positions.slice(0, 3 * count),
      colors: colors.slice(0, count),
      birthsMs: birthsMs.slice(0, count),
    }),
    buildSizes: () => sizes.slice(0, count),
  }
}

export interface RibbonBuilder {
  addPoint: AddPoint
  /** Ends the current polyline; the next point starts a new one. */
  endPolyline(): void
  buildRibbons(): Ribbons
}

export function createRibbonBuilder(): RibbonBuilder {
  const { addPoint, getPointCount, buildPoints, buildSizes } =
    createPointBuilder(MIN_HALF_WIDTH)
  const polylineEnds: number[] = []

  function endPolyline(): void {
    const previousEnd = polylineEnds[polylineEnds.length - 1] ?? 0
    if (getPointCount() > previousEnd) polylineEnds.push(getPointCount())
  }

  return {
    addPoint,
    endPolyline,
    buildRibbons() {
      endPolyline()
      return { ...buildPoints(), halfWidths: buildSizes(), polylineEnds }
    },
  }
}

export interface SpriteBuilder {
  addPoint: AddPoint
  buildSprites(): Sprites
}

export function createSpriteBuilder(): SpriteBuilder {
  const { addPoint, buildPoints, buildSizes } =
    createPointBuilder(MIN_SPRITE_RADIUS)
  return {
    addPoint,
    buildSprites: () => ({ ...buildPoints(), radii: buildSizes() }),
  }
}

/** Allocates a mesh; fill it with `setMeshPoint`. */
export function createGridMesh(
  rowCount: number,
  columnCount: number,
  material: MeshMaterial
): GridMesh {
  if (rowCount < 2 || columnCount < 2 || columnCount > MAX_MESH_COLUMN_COUNT) {
    throw new RangeError(
      `Invalid mesh size: rowCount ${rowCount}, columnCount ${columnCount}`
    )
  }
  const pointCount = rowCount * columnCount
  return {
    rowCount,
    columnCount,
    material,
    positions: new Float32Array(3 * pointCount),
    colors: new Uint32Array(pointCount),
    birthsMs: new Float32Array(pointCount),
  }
}

/** `index` is `row * columnCount + column`. */
export function setMeshPoint(
  mesh: GridMesh,
  index: number,
  x: number,
  y: number,
  z: number,
  color: PackedColor,
  birthMs: number
): void {
  const { positions } = mesh
  positions[3 * index] = x
  positions[3 * index + 1] = y
  positions[3 * index + 2] = z
  mesh.colors[index] = color
  mesh.birthsMs[index] = birthMs
}

/** Samples `getPosition` at equal steps of progress from 0 to 1. */
export function createPath(
  pointCount: number,
  getPosition: (progress: number) => Vector3
): Float32Array {
  const path = new Float32Array(3 * pointCount)
  for (let i = 0; i < pointCount; i++) {
    const position = getPosition(i / (pointCount - 1))
    path[3 * i] = position[0]
    path[3 * i + 1] = position[1]
    path[3 * i + 2] = position[2]
  }
  return path
}

/** Interpolates linearly; `progress` is clamped to [0, 1]. */
export function samplePath(path: Float32Array, progress: number): Vector3 {
  const segmentCount = path.length / 3 - 1
  const position = clamp(progress) * segmentCount
  const segment = position < segmentCount ? position | 0 : segmentCount - 1
  const weight = position - segment
  const i = 3 * segment
  return [
    path[i] + (path[i + 3] - path[i]) * weight,
    path[i + 1] + (path[i + 4] - path[i + 1]) * weight,
    path[i + 2] + (path[i + 5] - path[i + 2]) * weight,
  ]
}
