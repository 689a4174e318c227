import { mat4 } from 'gl-matrix'

import type { SceneStyle } from '@/domain/viewState'

import { HOME_CAMERA, type Camera } from '../camera'
import { lerp, smoothstep, type Vector3 } from '../math'
import type { Bounds, FrameShape, HomeView, SceneObject } from '../scene'
import { samplePath } from '../toolkit/points'

export interface Rectangle {
  x: number
  y: number
  width: number
  height: number
}

/** The frame in which widths and sizes are specified. */
export const REFERENCE_WIDTH = 720
const REFERENCE_FRAMES = {
  portrait: { width: REFERENCE_WIDTH, height: 1280 },
  square: { width: REFERENCE_WIDTH, height: REFERENCE_WIDTH },
  wide: { width: 1280, height: REFERENCE_WIDTH },
}
/** Ratios of a subject rectangle, which excludes the header and the legend. */
const MIN_ASPECT_RATIOS = { square: 1.15, wide: 1.85 }
const FILL_WIDTH = 0.86
const FILL_HEIGHT = 0.82
/** How far an orbited sculpture may exceed its fitted size. */
const ORBIT_TOLERANCE = 1.04
/** In bounding radii; keeps all geometry in front of the camera. */
const MIN_DISTANCE = 2
/** Each sculpture's share of each side; plates must not overlap. */
const LAYER_SHARES = {
  glow: { long: 0.62, short: 0.8 },
  instrument: { long: 0.5, short: 1 },
}

/** A row of a matrix: the weights of x, y and z, then a constant. */
type MatrixRow = [number, number, number, number]

/** A point `p` maps to the pixel (x·p / w·p, y·p / w·p). */
export interface Projection {
  x: MatrixRow
  y: MatrixRow
  /** 1 at the center of the sculpture; grows with depth. */
  w: MatrixRow
  right: Vector3
  up: Vector3
  towardCamera: Vector3
  distance: number
  pixelsPerUnit: number
  /** Multiplies nominal widths; at least 1. */
  lineScale: number
  /** Dims lines where `lineScale` is larger than proportional. */
  lineGain: number
}

interface Extent {
  centerX: number
  centerY: number
  width: number
  height: number
}

type Axes = [right: Vector3, up: Vector3, towardCamera: Vector3]

export function scaleRectangle(rectangle: Rectangle, scale: number): Rectangle {
  return {
    x: rectangle.x * scale,
    y: rectangle.y * scale,
    width: Math.max(1, rectangle.width * scale),
    height: Math.max(1, rectangle.height * scale),
  }
}

export function computeDotProduct(row: number[], point: Vector3): number {
  return row[0] * point[0] + row[1] * point[1] + row[2] * point[2]
}

export function projectPoint(
  { x, y, w }: Projection,
  point: Vector3
): [x: number, y: number] {
  const scale = 1 / (computeDotProduct(w, point) + w[3])
  return [
    (computeDotProduct(x, point) + x[3]) * scale,
    (computeDotProduct(y, point) + y[3]) * scale,
  ]
}

/** The camera's yaw turns about the upright axis, also in a rolled home view. */
function getAxes(view: HomeView, camera: Camera): Axes {
  const matrix = mat4.create()
  mat4.rotateZ(matrix, matrix, camera.roll)
  mat4.rotateX(matrix, matrix, camera.pitch + view.pitch)
  mat4.rotateY(matrix, matrix, camera.yaw)
  mat4.rotateX(matrix, matrix, -view.pitch)
  mat4.rotateZ(matrix, matrix, view.roll)
  mat4.rotateX(matrix, matrix, view.pitch)
  mat4.rotateY(matrix, matrix, view.yaw)
  return [
    [matrix[0], matrix[4], matrix[8]],
    [matrix[1], matrix[5], matrix[9]],
    [matrix[2], matrix[6], matrix[10]],
  ]
}

/** The projected bounding box of `points`, in scene units with y up. */
function measureExtent(
  points: ArrayLike<number>,
  { center: [centerX, centerY, centerZ] }: Bounds,
  [[rx, ry, rz], [ux, uy, uz], [tx, ty, tz]]: Axes,
  distance: number
): Extent {
  let left = Infinity
  let right = -Infinity
  let bottom = Infinity
  let top = -Infinity
  for (let i = 0, length = points.length; i < length; i += 3) {
    const x = points[i] - centerX
    const y = points[i + 1] - centerY
    const z = points[i + 2] - centerZ
    const scale = distance / (distance - (tx * x + ty * y + tz * z))
    const viewX = (rx * x + ry * y + rz * z) * scale
    const viewY = (ux * x + uy * y + uz * z) * scale
    if (viewX < left) left = viewX
    if (viewX > right) right = viewX
    if (viewY < bottom) bottom = viewY
    if (viewY > top) top = viewY
  }
  return {
    centerX: (left + right) / 2,
    centerY: (bottom + top) / 2,
    width: right - left,
    height: top - bottom,
  }
}

function getFitScale(
  extent: Extent,
  frame: { width: number; height: number },
  { radius }: Bounds
): number {
  return Math.min(
    (FILL_WIDTH * frame.width) / Math.max(extent.width, radius / 2),
    (FILL_HEIGHT * frame.height) / Math.max(extent.height, radius / 2)
  )
}

export function getFrameShape({ width, height }: Rectangle): FrameShape {
  if (width / height > MIN_ASPECT_RATIOS.wide) return 'wide'
  return width / height > MIN_ASPECT_RATIOS.square ? 'square' : 'portrait'
}

/** 0 for a portrait or square rectangle, 1 at 16:9, continuous between. */
function getLandscapeWeight(
  subject: Rectangle,
  { snapsToLandscape }: HomeView
): number {
  if (snapsToLandscape) return getFrameShape(subject) === 'portrait' ? 0 : 1
  return smoothstep(1, 1.75, subject.width / subject.height)
}

function getOrientedView(view: HomeView, subject: Rectangle): HomeView {
  const { yaw, pitch, roll } = view
  const weight = getLandscapeWeight(subject, view)
  if (weight === 0) return view
  return {
    ...view,
    yaw: lerp(yaw, view.landscapeYaw ?? yaw, weight),
    pitch: lerp(pitch, view.landscapePitch ?? pitch, weight),
    roll: lerp(roll, view.landscapeRoll ?? roll, weight),
  }
}

/** Staggers a sound and its layer along the long side of `subject`. */
export function splitSubject(
  subject: Rectangle,
  style: SceneStyle
): [Rectangle, Rectangle] {
  const logRatio = Math.log(subject.width / subject.height)
  const weight =
    style === 'glow' ? smoothstep(-0.6, 0.6, logRatio) : Number(logRatio > 0)
  const { long, short } = LAYER_SHARES[style]
  const width = subject.width * lerp(short, long, weight)
  const height = subject.height * lerp(long, Math.max(short, 0.96), weight)
  const x = subject.x + subject.width - width
  const y = subject.y + subject.height - height
  return [
    { ...subject, width, height },
    { x, y, width, height },
  ]
}

/** Fits `object` into `subject` (in pixels), then applies `camera`. */
export function createProjection(
  object: SceneObject,
  camera: Camera,
  subject: Rectangle,
  timeMs: number
): Projection {
  const { view, bounds } = object
  const distance = Math.max(view.distance, MIN_DISTANCE * bounds.radius)
  const orientedView = getOrientedView(view, subject)
  const axes = getAxes(orientedView, camera)
  const [right, up, towardCamera] = axes

  function measureHomeExtent(homeView: HomeView): Extent {
    const homeAxes = getAxes(homeView, HOME_CAMERA)
    return measureExtent(bounds.hull, bounds, homeAxes, distance)
  }

  const referenceExtent = measureHomeExtent(view)
  const homeExtent =
    orientedView === view ? referenceExtent : measureHomeExtent(orientedView)
  const extent = measureExtent(bounds.hull, bounds, axes, distance)
  const fitScale = Math.min(
    getFitScale(homeExtent, subject, bounds),
    ORBIT_TOLERANCE * getFitScale(extent, subject, bounds)
  )
  const scale = fitScale * camera.zoom

  // A slight zoom leaves this point where it is; a close-up centers it.
  const focusPoint = samplePath(
    object.focusPath,
    timeMs / object.sound.durationMs
  )
  const focus = measureExtent(focusPoint, bounds, axes, distance)
  const pan = camera.follow * (1 - camera.zoom ** -camera.zoom)
  const targetX = lerp(extent.centerX, focus.centerX, pan)
  const targetY = lerp(extent.centerY, focus.centerY, pan)
  const originX = subject.x + subject.width / 2 - scale * targetX
  const originY = subject.y + subject.height / 2 + scale * targetY

  function createRow(
    axis: Vector3,
    axisScale: number,
    origin: number
  ): MatrixRow {
    const [x, y, z] = axis.map(
      (value, i) => value * axisScale - (origin * towardCamera[i]) / distance
    )
    return [x, y, z, origin - computeDotProduct([x, y, z], bounds.center)]
  }

  const referenceFrame = REFERENCE_FRAMES[object.stageShape]
  const proportionalScale =
    (fitScale / getFitScale(referenceExtent, referenceFrame, bounds)) *
    Math.sqrt(camera.zoom)
  return {
    x: createRow(right, scale, originX),
    y: createRow(up, -scale, originY),
    w: createRow(towardCamera, 0, 1),
    right,
    up,
    towardCamera,
    distance,
    pixelsPerUnit: scale,
    lineScale: Math.max(1, proportionalScale),
    lineGain: Math.min(1, proportionalScale),
  }
}
