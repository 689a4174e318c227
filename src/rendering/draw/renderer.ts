import type { SkCanvas, SkRuntimeEffect } from '@shopify/react-native-skia'

import type { Camera } from '../camera'
import { getStrikeEnvelope } from '../cues'
import { clamp } from '../math'
import { getReveal } from '../reveal'
import type { Scene, SceneObject } from '../scene'
import { drawCallouts, retainCallouts, type RetainedCallout } from './callouts'
import type { DrawContext, DrawFunction, RetainContext } from './context'
import type { SceneFonts } from './fonts'
import { retainLabels, type DrawLabels } from './labels'
import { retainMesh } from './meshes'
import { retainOverlay, type RetainedOverlay } from './overlay'
import { retainPlanes } from './planes'
import { retainPlayhead, type DrawPlayhead } from './playhead'
import { retainPostProcessing, type DrawPostProcessed } from './postProcessing'
import {
  createProjection,
  getFrameShape,
  REFERENCE_WIDTH,
  scaleRectangle,
  splitSubject,
  type Rectangle,
} from './projection'
import { retainRibbons } from './ribbons'
import { BLEND_SCREEN, type Resource, type SkiaApi } from './skia'
import { retainSprites } from './sprites'

const MAX_STRIDE = 3
const MIN_TEXT_SCALE = 0.75

export interface Viewport {
  /** In canvas units. */
  width: number
  height: number
  /** Pixels per canvas unit, default 1. */
  pixelRatio?: number
}

export interface FrameOptions {
  viewport: Viewport
  /** Where the sculpture is framed, in canvas units; default the viewport. */
  subject?: Rectangle
  /** The share of points to draw, default 1; rounded to 1, 1/2 or 1/3. */
  detail?: number
  /** In [0, 1]. */
  grain: number
  /** In [0, 1]. */
  bloom: number
}

export interface Renderer {
  /** Covers the viewport. The pixels depend only on the arguments. */
  drawFrame(
    canvas: SkCanvas,
    scene: Scene,
    timeMs: number,
    camera: Camera,
    options: FrameOptions
  ): void
  /** Frees the Skia objects that the first `drawFrame` of `scene` created. */
  releaseScene(scene: Scene): void
  /** Releases every scene. The fonts belong to the caller. */
  dispose(): void
}

interface RetainedObject {
  drawGeometry(context: DrawContext, stride: number): void
  drawLabels: DrawLabels
  callouts: RetainedCallout[]
}

interface RetainedScene {
  resources: Resource[]
  /** Retains `object` on the first call. */
  getObject(object: SceneObject): RetainedObject
  overlay: RetainedOverlay | null
  drawPlayhead: DrawPlayhead
  drawPostProcessed: DrawPostProcessed
}

function retainObject(
  context: RetainContext,
  fonts: SceneFonts,
  object: SceneObject
): RetainedObject {
  const { meshes, ribbons, sprites, bounds, sound } = object
  const drawPlanes = retainPlanes(context, object.planes)
  const drawFunctionsByStride: DrawFunction[][] = []
  return {
    drawLabels: retainLabels(
      context,
      fonts,
      object.labels.filter((label) => !label.callout)
    ),
    callouts: retainCallouts(context, fonts, object.labels),
    drawGeometry(drawContext, stride) {
      drawFunctionsByStride[stride] ??= [
        drawPlanes,
        ...meshes.map((mesh) => retainMesh(context, mesh, stride, bounds)),
        ...ribbons.map((list) => retainRibbons(context, list, stride)),
        ...sprites.map((list) =>
          retainSprites(context, list, stride, sound.durationMs)
        ),
      ]
      for (const draw of drawFunctionsByStride[stride]) draw(drawContext)
    },
  }
}

export function createRenderer(skia: SkiaApi, fonts: SceneFonts): Renderer {
  const effects = new Map<string, SkRuntimeEffect>()
  const retainedScenes = new Map<Scene, RetainedScene>()
  const paint = skia.Paint()
  paint.setBlendMode(BLEND_SCREEN)

  function getEffect(source: string): SkRuntimeEffect {
    const effect = effects.get(source) ?? skia.RuntimeEffect.Make(source)
    if (!effect) throw new Error(`Cannot compile the shader:\n${source}`)
    effects.set(source, effect)
    return effect
  }

  function retainScene(scene: Scene): RetainedScene {
    const resources: Resource[] = []
    const context: RetainContext = {
      skia,
      getEffect,
      retain(resource) {
        resources.push(resource)
        return resource
      },
    }
    const objects = new Map<SceneObject, RetainedObject>()
    return {
      resources,
      getObject(object) {
        const retained =
          objects.get(object) ?? retainObject(context, fonts, object)
        objects.set(object, retained)
        return retained
      },
      overlay: scene.overlay && retainOverlay(context, fonts, scene.overlay),
      drawPlayhead: retainPlayhead(context),
      drawPostProcessed: retainPostProcessing(context, scene),
    }
  }

  function drawFrame(
    canvas: SkCanvas,
    scene: Scene,
    timeMs: number,
    camera: Camera,
    { viewport, subject, detail = 1, grain, bloom }: FrameOptions
  ): void {
    const retained = retainedScenes.get(scene) ?? retainScene(scene)
    retainedScenes.set(scene, retained)

    const { pixelRatio = 1 } = viewport
    const frame = scaleRectangle({ x: 0, y: 0, ...viewport }, pixelRatio)
    const subjectArea = subject ? scaleRectangle(subject, pixelRatio) : frame
    const frameScale = Math.min(frame.width, frame.height) / REFERENCE_WIDTH
    const subjectScale =
      Math.min(subjectArea.width, subjectArea.height) / REFERENCE_WIDTH
    const textScale = Math.max(subjectScale, MIN_TEXT_SCALE * frameScale)
    const area =
      retained.overlay?.getContentArea(subjectArea, textScale) ?? subjectArea
    const areas =
      scene.objects.length > 1 ? splitSubject(area, scene.style) : [area]
    const stride = clamp(Math.round(1 / detail), 1, MAX_STRIDE)
    const playheadOptions = {
      scale: subjectScale * (scene.style === 'glow' ? 1 : 0.6),
      strike: getStrikeEnvelope(scene.strikes, timeMs),
      glow: scene.style === 'glow' ? 1 : 0.2,
    }
    const contexts = scene.objects.map((source, i): DrawContext => {
      const object = source.getVariant?.(getFrameShape(areas[i])) ?? source
      return {
        ...getReveal(object, scene, timeMs),
        canvas,
        paint,
        object,
        projection: createProjection(object, camera, areas[i], timeMs),
      }
    })
    const objects = contexts.map(({ object }) => retained.getObject(object))

    canvas.save()
    canvas.scale(1 / pixelRatio, 1 / pixelRatio)
    retained.drawPostProcessed(
      canvas,
      { ...frame, timeMs, grain, bloom },
      () => {
        contexts.forEach((context, i) =>
          objects[i].drawGeometry(context, stride)
        )
        for (const context of contexts) {
          retained.drawPlayhead(context, playheadOptions)
        }
      }
    )
    const labelBoxes: Rectangle[] = []
    contexts.forEach((context, i) =>
      objects[i].drawLabels(context, textScale, labelBoxes)
    )
    const calloutGroups = contexts.map((context, i) => ({
      callouts: objects[i].callouts,
      context,
      subject: areas[i],
    }))
    drawCallouts(calloutGroups, textScale, area, labelBoxes)
    retained.overlay?.draw(canvas, subjectArea, textScale)
    canvas.restore()
  }

  function releaseScene(scene: Scene): void {
    retainedScenes.get(scene)?.resources.forEach((value) => value.dispose())
    retainedScenes.delete(scene)
  }

  return {
    drawFrame,
    releaseScene,
    dispose() {
      retainedScenes.forEach((_, scene) => releaseScene(scene))
      effects.forEach((effect) => effect.dispose())
      effects.clear()
      paint.dispose()
    },
  }
}
