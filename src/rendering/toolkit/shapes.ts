/** Builders of the retained shapes of a plane. */
import {
  DOT_SHADER,
  SPRITE_CORNERS,
  STROKE_SHADER,
  TINT_SHADER,
} from '../draw/shaders'
import { TAU } from '../math'
import {
  ALWAYS_VISIBLE_MS,
  type PackedColor,
  type PlaneShape,
} from '../primitives'

/** About 4 pixels in a sculpture with a radius of 1. */
const DEFAULT_STROKE_MARGIN = 0.013

export interface Polyline {
  /** Two values a point, at least two points. */
  points: ArrayLike<number>
  /** One color a point, or one for all. */
  colors: ArrayLike<PackedColor> | PackedColor
}

export interface StrokeOptions {
  /** In pixels, independent of the tilt of the plane; default 1.2. */
  halfWidth?: number
  /** The half-width of the retained strip in plane units, which caps it. */
  margin?: number
  birthMs?: number
}

function getPointColor({ colors }: Polyline, index: number): PackedColor {
  return typeof colors === 'number' ? colors : colors[index]
}

/** Lines of constant screen width; two vertices a point. */
export function createStroke(
  polylines: Polyline[],
  {
    halfWidth = 1.2,
    margin = DEFAULT_STROKE_MARGIN,
    birthMs = ALWAYS_VISIBLE_MS,
  }: StrokeOptions = {}
): PlaneShape {
  const vertexCount = polylines.reduce(
    (n, line) => n + line.points.length + 2,
    0
  )
  const positions = new Float32Array(2 * vertexCount)
  const textureCoordinates = new Float32Array(2 * vertexCount)
  const colors = new Uint32Array(vertexCount)
  const { atan2, sqrt, round } = Math

  let vertex = 0
  for (const polyline of polylines) {
    const { points } = polyline
    const last = points.length - 2
    const firstVertex = vertex++
    let angle = 0
    for (let i = 0; i <= last; i += 2, vertex += 2) {
      const before = i > 0 ? i - 2 : i
      const after = i < last ? i + 2 : i
      const dx = points[after] - points[before]
      const dy = points[after + 1] - points[before + 1]
      const scale = margin / (sqrt(dx * dx + dy * dy) || 1)
      const direction = atan2(dy, dx)
      angle = direction + TAU * round((angle - direction) / TAU)
      const x = points[i]
      const y = points[i + 1]
      const j = 2 * vertex
      positions[j] = x - dy * scale
      positions[j + 1] = y + dx * scale
      positions[j + 2] = x + dy * scale
      positions[j + 3] = y - dx * scale
      textureCoordinates[j] = textureCoordinates[j + 2] = angle
      textureCoordinates[j + 1] = -1
      textureCoordinates[j + 3] = 1
      colors[vertex] = colors[vertex + 1] = getPointColor(polyline, i >> 1)
    }
    // Repeated end vertices join the strips with zero-area triangles.
    positions.copyWithin(
      2 * firstVertex,
      2 * firstVertex + 2,
      2 * firstVertex + 4
    )
    positions.copyWithin(2 * vertex, 2 * vertex - 2, 2 * vertex)
    vertex++
  }
  return {
    topology: 'strip',
    positions,
    textureCoordinates,
    colors,
    shader: STROKE_SHADER,
    uniforms: [halfWidth, margin],
    isOpaque: false,
    birthMs,
  }
}

export type FillOptions = Partial<
  Pick<PlaneShape, 'shader' | 'uniforms' | 'isOpaque' | 'birthMs'>
>

/**
 * Fills between two polylines of equal length. The texture coordinates are the
 * plane coordinates. Edges are not antialiased, so outline them with a stroke.
 */
export function createFill(
  first: Polyline,
  second: Polyline,
  options: FillOptions = {}
): PlaneShape {
  const pointCount = first.points.length / 2
  const positions = new Float32Array(4 * pointCount)
  const colors = new Uint32Array(2 * pointCount)
  for (let i = 0; i < pointCount; i++) {
    positions[4 * i] = first.points[2 * i]
    positions[4 * i + 1] = first.points[2 * i + 1]
    positions[4 * i + 2] = second.points[2 * i]
    positions[4 * i + 3] = second.points[2 * i + 1]
    colors[2 * i] = getPointColor(first, i)
    colors[2 * i + 1] = getPointColor(second, i)
  }
  return {
    topology: 'strip',
    positions,
    textureCoordinates: positions,
    colors,
    shader: options.isOpaque ? null : TINT_SHADER,
    uniforms: [],
    isOpaque: false,
    birthMs: ALWAYS_VISIBLE_MS,
    ...options,
  }
}

export function createRectangle(
  [left, bottom, right, top]: [number, number, number, number],
  color: PackedColor,
  options?: FillOptions
): PlaneShape {
  return createFill(
    { points: [left, bottom, right, bottom], colors: color },
    { points: [left, top, right, top], colors: color },
    options
  )
}

export interface Dot {
  x: number
  y: number
  /** In plane units. */
  radius: number
  color: PackedColor
}

/** Soft dots that move with their plane and cost no script time a frame. */
export function createDots(
  dots: Dot[],
  birthMs = ALWAYS_VISIBLE_MS
): PlaneShape {
  const positions = new Float32Array(6 * dots.length)
  const textureCoordinates = new Float32Array(6 * dots.length)
  const colors = new Uint32Array(3 * dots.length)
  dots.forEach(({ x, y, radius, color }, index) => {
    for (let i = 0; i < 6; i += 2) {
      positions[6 * index + i] = x + radius * SPRITE_CORNERS[i]
      positions[6 * index + i + 1] = y + radius * SPRITE_CORNERS[i + 1]
      textureCoordinates[6 * index + i] = SPRITE_CORNERS[i]
      textureCoordinates[6 * index + i + 1] = SPRITE_CORNERS[i + 1]
      colors[3 * index + i / 2] = color
    }
  })
  return {
    topology: 'triangles',
    positions,
    textureCoordinates,
    colors,
    shader: DOT_SHADER,
    uniforms: [],
    isOpaque: false,
    birthMs,
  }
}

/** A closed circle around the origin of its plane. */
export function createCircle(
  radius: number,
  colors: PackedColor,
  segmentCount = 120
): Polyline {
  const points = Array.from({ length: segmentCount + 1 }, (_, i) => {
    const angle = (TAU * i) / segmentCount
    return [radius * Math.cos(angle), radius * Math.sin(angle)]
  })
  return { points: points.flat(), colors }
}
