/**
 * The five primitives that a visualization builds. Coordinates: x right, y up,
 * z toward the home camera, about 1 unit from center to edge. Widths and sizes
 * are pixels of a 720 x 1280 frame.
 */
import type { Vector3 } from './math'

/** ARGB in linear light, from `packColor`. */
export type PackedColor = number

/** The birth time of geometry that is always visible and never dims. */
export const ALWAYS_VISIBLE_MS = -1e6

export interface PointList {
  /** Three values a point. */
  positions: Float32Array
  colors: Uint32Array
  /** The playback time at which each point appears. */
  birthsMs: Float32Array
}

/** Polylines that are drawn in one call, as strips that face the camera. */
export interface Ribbons extends PointList {
  halfWidths: Float32Array
  /** The exclusive end index of each polyline. */
  polylineEnds: number[]
  /**
   * SkSL that defines `float getCoverage(float birthMs, float offset, float
   * polylineIndex)`; `offset` runs from -1 to 1 across the strip.
   */
  coverageShader?: string
}

export interface Sprites extends PointList {
  radii: Float32Array
}

export interface MeshMaterial {
  /**
   * `fold` brightens surfaces seen at a grazing angle, `glass` adds specular
   * highlights and dims back faces, `ink` is the density of a thin shell.
   */
  lighting: 'flat' | 'fold' | 'glass' | 'ink'
  /** Lines along the rows, per strip between two rows. */
  isolinesPerStrip: number
  /** The fraction of the light that the isolines carry, in [0, 1]. */
  isolineShare: number
  /** Strength of the anisotropic highlight along the rows, in [0, 1]. */
  sheen: number
  /**
   * If positive, the mesh fades toward its first and last rows, and has a
   * center line of this strength, which flares after its birth.
   */
  spine?: number
  /**
   * For rows that are born in order: a row's light falls with this power of its
   * index relative to the newest row, so the mesh is brightest where it grows.
   */
  trailExponent?: number
}

/** Row-major points; a row is a polyline. Normals are column x row direction. */
export interface GridMesh extends PointList {
  rowCount: number
  columnCount: number
  material: MeshMaterial
}

/** Retained 2D geometry in the coordinates of its plane. */
export interface PlaneShape {
  topology: 'strip' | 'triangles'
  /** Two values a vertex. */
  positions: Float32Array
  textureCoordinates: Float32Array
  colors: Uint32Array
  /**
   * SkSL that defines `half4 main(float2 textureCoordinate)`, appended to
   * `PLANE_PREAMBLE`; the result multiplies the vertex color. Null draws the
   * vertex colors as they are, without dimming.
   */
  shader: string | null
  /** Values of the uniforms that `shader` declares, in order. */
  uniforms: number[]
  /** An opaque shape hides the planes behind it. */
  isOpaque: boolean
  birthMs: number
}

/** Maps the plane point (x, y) to `origin + x * xAxis + y * yAxis`. */
export interface PlanePose {
  origin: Vector3
  xAxis: Vector3
  yAxis: Vector3
  /** Multiplies the light of shaded shapes, default 1; 0 skips the plane. */
  gain?: number
  /** Per-frame values that plane shaders read as `signals`; default zeros. */
  signals?: [number, number]
  /** Replaces the depth of `origin` in sorting; larger is drawn later. */
  sortDepth?: number
}

/** The `sortDepth` of a floor, which is drawn first from any angle. */
export const BEHIND_ALL_DEPTH = -100

/** The result of `getPose` for a plane that is not drawn in this frame. */
export const HIDDEN_POSE: PlanePose = {
  origin: [0, 0, 0],
  xAxis: [1, 0, 0],
  yAxis: [0, 1, 0],
  gain: 0,
}

export interface FrameContext {
  timeMs: number
  /** Unit vectors of the camera in scene coordinates. */
  right: Vector3
  up: Vector3
  towardCamera: Vector3
}

/** Planes are drawn first, from far to near by the depth of `origin`. */
export interface Plane extends PlanePose {
  shapes: PlaneShape[]
  /** The points that framing uses, two values each; default the first shape. */
  outline?: Float32Array
  /** A pure function that moves the plane; framing uses the static pose. */
  getPose?: (frame: FrameContext) => PlanePose
}

export type FontName = 'regular' | 'semiBold' | 'monospace'

export interface TextStyle {
  font: FontName
  size: number
  /** An sRGB hex string. */
  color: string
  /** Darkens what lies behind the glyphs. */
  hasShadow?: boolean
}

export interface TextLine extends TextStyle {
  text: string
}

/** Stacks lines around a label, and keeps the block outside a sphere. */
interface Callout {
  /** The radius of the sphere at the label's position, in scene units. */
  radius: number
  linesAbove: TextLine[]
  linesBelow: TextLine[]
}

/** Upright text. A label that would overlap an earlier one is skipped. */
export interface Label extends TextLine {
  position: Vector3
  align: 'left' | 'center' | 'right'
  /** Pixels from the projected position, with y down. */
  offset?: [x: number, y: number]
  /** The label is hidden while this direction points away from the camera. */
  normal?: Vector3
  /** The label moves around its sphere to avoid other callouts and labels. */
  callout?: Callout
  birthMs?: number
}

export interface Geometry {
  ribbons?: Ribbons[]
  meshes?: GridMesh[]
  sprites?: Sprites[]
  planes?: Plane[]
  labels?: Label[]
}
