import { DEFAULT_VIEW_STATE, type ViewState } from '@/domain/viewState'
import type { SoundAnalysis } from '@/domain/sound'
import { i18n } from '@/i18n'
import { HOME_CAMERA } from '@/rendering/camera'
import { composeScene } from '@/rendering/composeScene'
import { createProjection, projectPoint } from '@/rendering/draw/projection'
import type { Vector3 } from '@/rendering/math'
import type { PlanePose } from '@/rendering/primitives'
import type { Scene, SceneObject } from '@/rendering/scene'
import type { BuildContext, Visualization } from '@/rendering/visualization'

const IMAGE_AREA = { x: 0, y: 0, width: 72, height: 128 }

export function createScene(
  visualization: Visualization,
  sound: SoundAnalysis,
  { layer, ...viewState }: Partial<ViewState> & { layer?: SoundAnalysis } = {}
): Scene {
  return composeScene(visualization, {
    sound,
    layer,
    viewState: { ...DEFAULT_VIEW_STATE, ...viewState },
    texts: i18n.getFixedT(null, 'scene'),
  })
}

/** The context that `visualization` receives for `sound`, by default settings. */
export function createBuildContext(
  visualization: Visualization,
  sound: SoundAnalysis
): BuildContext {
  const contexts: BuildContext[] = []
  createScene(
    {
      ...visualization,
      buildSculpture(context) {
        contexts.push(context)
        return visualization.buildSculpture(context)
      },
    },
    sound
  )
  return contexts[0]
}

export function getPoses(
  object: SceneObject,
  timeMs: number,
  camera = HOME_CAMERA
): PlanePose[] {
  const projection = createProjection(object, camera, IMAGE_AREA, timeMs)
  return object.planes.map(
    (plane) => plane.getPose?.({ ...projection, timeMs }) ?? plane
  )
}

/** The per-frame load. A plane counts if it is drawn in the finished home view. */
export function countPrimitives({ objects, durationMs }: Scene) {
  const lists = objects.flatMap((object) => [
    ...object.ribbons,
    ...object.meshes,
    ...object.sprites,
  ])
  const planes = objects.flatMap((object) => {
    const poses = getPoses(object, durationMs)
    return object.planes.filter((_, i) => poses[i].gain !== 0)
  })
  const shapes = planes.flatMap((plane) => plane.shapes)
  return {
    pointCount: lists.reduce((sum, list) => sum + list.colors.length, 0),
    planeCount: planes.length,
    planeVertexCount: shapes.reduce(
      (sum, shape) => sum + shape.colors.length,
      0
    ),
    labelCount: objects.flatMap((object) => object.labels).length,
  }
}

/** The path of the first number in `value` that is not finite, or null. */
export function findNonFiniteNumber(value: unknown, path = ''): string | null {
  if (typeof value === 'number') return Number.isFinite(value) ? null : path
  if (value instanceof Float32Array)
    return value.every(Number.isFinite) ? null : path
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value))
    return null
  for (const [key, child] of Object.entries(value)) {
    const result =
      key === 'sound' ? null : findNonFiniteNumber(child, `${path}.${key}`)
    if (result) return result
  }
  return null
}

/** The scene's data, with its plane poses at the start, middle and end. */
export function getSceneData(scene: Scene): unknown {
  const poses = scene.objects.map((object) =>
    [0, 0.5, 1].map((progress) => getPoses(object, progress * scene.durationMs))
  )
  return {
    scene,
    poses: poses
      .flat(2)
      .map(({ origin, xAxis, yAxis, gain }) => [origin, xAxis, yAxis, gain]),
  }
}

/** A small RGB image of the finished sculpture's vertices, without shaders. */
function plotVertices({ objects: [object], durationMs }: Scene): Float32Array {
  const { width, height } = IMAGE_AREA
  const image = new Float32Array(3 * width * height)
  const projection = createProjection(
    object,
    HOME_CAMERA,
    IMAGE_AREA,
    durationMs
  )

  function plotPoint(point: Vector3, color: number, weight: number): void {
    const [x, y] = projectPoint(projection, point).map(Math.floor)
    if (x < 0 || x >= width) return
    const alpha = weight * (color >>> 24)
    for (let channel = 0; channel < 3; channel++) {
      image[3 * (y * width + x) + channel] +=
        alpha * ((color >> (8 * channel)) & 255)
    }
  }

  for (const list of [...object.ribbons, ...object.meshes, ...object.sprites]) {
    const { positions: p, colors } = list
    const sizes =
      'halfWidths' in list
        ? list.halfWidths
        : 'radii' in list
          ? list.radii
          : null
    colors.forEach((color, i) =>
      plotPoint([p[3 * i], p[3 * i + 1], p[3 * i + 2]], color, sizes?.[i] ?? 1)
    )
  }
  getPoses(object, durationMs).forEach(
    ({ origin, xAxis, yAxis, gain = 1 }, index) => {
      for (const { positions: p, colors, shader } of object.planes[index]
        .shapes) {
        if (shader === null) continue
        colors.forEach((color, i) => {
          const point = origin.map(
            (value, axis) =>
              value + p[2 * i] * xAxis[axis] + p[2 * i + 1] * yAxis[axis]
          )
          plotPoint(point as Vector3, color, gain)
        })
      }
    }
  )
  return image
}

/** The L1 distance relative to the mean L1 norm: 0 if equal, at most 2. */
export function getRelativeDifference(
  a: ArrayLike<number>,
  b: ArrayLike<number>
): number {
  let difference = 0
  let total = 0
  for (let i = 0; i < Math.min(a.length, b.length); i++) {
    difference += Math.abs(a[i] - b[i])
    total += (Math.abs(a[i]) + Math.abs(b[i])) / 2
  }
  return total === 0 ? 0 : difference / total
}

function getShaderUniforms({ objects: [object] }: Scene): number[] {
  return object.planes.flatMap((plane) =>
    plane.shapes.flatMap((shape) => shape.uniforms)
  )
}

/** The larger of the differences in plotted vertices and in shader uniforms. */
export function getSceneDifference(a: Scene, b: Scene): number {
  return Math.max(
    getRelativeDifference(plotVertices(a), plotVertices(b)),
    getRelativeDifference(getShaderUniforms(a), getShaderUniforms(b))
  )
}
