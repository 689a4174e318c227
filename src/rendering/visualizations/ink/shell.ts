import type { VisualProperty } from '@/domain/viewState'

import type { Vector3 } from '../../math'
import type { PlanePose, PlaneShape } from '../../primitives'
import type { Pigment } from './pigment'
import type { Accent, InkSource } from './sources'

/** The ink of one accent. */
export interface Shell {
  shape: PlaneShape
  /** See `Plane.outline`. */
  outline: Float32Array
  birthMs: number
  pigment: Pigment
  /** The point of release on the pond. */
  root: Vector3
  /** The tip of a petal, or the center of a vortex ring. */
  tip: Vector3
  radius: number
  /** `growth` runs from 0 at the release to 1. */
  getPose(root: Vector3, growth: number, towardCamera: Vector3): PlanePose
}

/** The visual properties are in [0, 1]. */
export interface ShellParameters
  extends Accent, Record<Exclude<VisualProperty, 'hue' | 'intensity'>, number> {
  source: InkSource
  pigment: Pigment
  density: number
  /** Multiplies the distance from the pond. */
  stretch: number
  /** Added to the fold contrast of the motif. */
  extraFoldContrast: number
  random(): number
}
