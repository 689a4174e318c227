import type {
  SkCanvas,
  SkPaint,
  SkRuntimeEffect,
  SkShader,
  SkVertices,
} from '@shopify/react-native-skia'

import type { Reveal } from '../reveal'
import type { SceneObject } from '../scene'
import type { Projection } from './projection'
import { BLEND_MODULATE, type Resource, type SkiaApi } from './skia'

/** What a primitive needs to create its retained objects. */
export interface RetainContext {
  skia: SkiaApi
  /** Compiles `source` once per renderer. */
  getEffect(source: string): SkRuntimeEffect
  /** Disposes `resource` when the scene is released. */
  retain<Value extends Resource>(resource: Value): Value
}

/** What a primitive needs to draw one frame of one scene object. */
export interface DrawContext extends Reveal {
  canvas: SkCanvas
  /** Blends with `Screen`. */
  paint: SkPaint
  object: SceneObject
  projection: Projection
}

export type DrawFunction = (context: DrawContext) => void

/** The values of the uniforms that every geometry shader declares first. */
export function getCommonUniforms(
  { timeMs, completion, previewGain, waves }: DrawContext,
  gain: number
): number[] {
  return [timeMs, completion, previewGain, ...waves, gain]
}

/** Draws and then disposes `vertices` and `shader`. */
export function drawTransientVertices(
  { canvas, paint }: DrawContext,
  vertices: SkVertices,
  shader: SkShader
): void {
  paint.setShader(shader)
  canvas.drawVertices(vertices, BLEND_MODULATE, paint)
  shader.dispose()
  vertices.dispose()
}

/** Every `stride`-th index of [start, end), always including the last. */
export function selectIndexes(
  start: number,
  end: number,
  stride: number
): number[] {
  const indexes: number[] = []
  for (let i = start; i < end - 1; i += stride) indexes.push(i)
  indexes.push(end - 1)
  return indexes
}
