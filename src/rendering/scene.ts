import type { TFunction } from 'i18next'

import type { SoundAnalysis } from '@/domain/sound'
import type { TimeRange } from '@/domain/time'
import type { SceneStyle } from '@/domain/viewState'

import type { Geometry } from './primitives'
import type { SceneColors } from './toolkit/colors'

export type SceneTexts = TFunction<'scene'>

/** Per-frame limits of a scene, shared by a sound and its layer. */
export const POINT_BUDGET = 16_000
export const PLANE_BUDGET = 300
export const PLANE_VERTEX_BUDGET = 150_000
export const LABEL_BUDGET = 40

/** The best view of a finished sculpture. Angles are radians. */
export interface HomeView {
  yaw: number
  /** Positive looks down on the sculpture. */
  pitch: number
  roll: number
  /** From the center, in scene units; smaller gives stronger perspective. */
  distance: number
  /** Replaces `roll` in a landscape frame, to lay a tall form on its side. */
  landscapeRoll?: number
  /** Switches to the landscape view at once, as the Instrument style always does. */
  snapsToLandscape?: boolean
  /** Replace `yaw` and `pitch` in a landscape frame, for a form that must stay upright. */
  landscapeYaw?: number
  landscapePitch?: number
  /** The director's zoom after the opening, default 1.5. */
  startZoom?: number
}

/** The class of the rectangle in which a sculpture is framed. */
export type FrameShape = 'portrait' | 'square' | 'wide'

/** Builds the plates around a sculpture, arranged to fill `shape`. */
export type CreateStage = (shape: FrameShape) => Geometry

/** What a visualization builds for one sound. */
export interface Sculpture extends Geometry {
  view: HomeView
  createStage?: CreateStage
  /** Positions at equal time steps from 0 to the duration; see `createPath`. */
  playheadPath: Float32Array
  /** What a close-up centers, in the same form; default the playhead. */
  focusPath?: Float32Array
  /** Light falls off as exp(-fog * depth); default 0. */
  fog?: number
  /** Gain of geometry before its birth time; default 0.05. */
  previewGain?: number
  /** Shown in the header of the Instrument style, such as "160 rings". */
  summary?: string
}

/** A sculpture with what is needed to frame and animate it. */
export interface SceneObject extends Required<Geometry> {
  view: HomeView
  fog: number
  previewGain: number
  sound: SoundAnalysis
  colors: SceneColors
  /** The `rmsDb` values that map to loudness 0 and 1. */
  levelRangeDb: [floor: number, ceiling: number]
  playheadPath: Float32Array
  /** The smoothed path that the camera follows. */
  focusPath: Float32Array
  bounds: Bounds
  stageShape: FrameShape
  /** This object with its stage arranged for `shape`, built on the first call. */
  getVariant?: (shape: FrameShape) => SceneObject
}

export interface Bounds {
  center: [x: number, y: number, z: number]
  radius: number
  /** Extreme points of the geometry, three values each. */
  hull: Float32Array
}

export interface Strike {
  timeMs: number
  /** In (0, 1]. */
  strength: number
}

export interface LegendEntry {
  title: string
  detail: string
  color: string
}

/** The header and legend of the Instrument style. */
export interface Overlay {
  title: string
  summary: string
  legend: LegendEntry[]
}

/** Immutable data; grain and bloom are options of `drawFrame`. */
export interface Scene {
  /** The duration of the longer sound. */
  durationMs: number
  style: SceneStyle
  backgroundColor: string
  hasPaperBackground: boolean
  /** The sound, then its layer if there is one, with portrait stages. */
  objects: SceneObject[]
  overlay: Overlay | null
  /** Sorted, at most three in any second. */
  strikes: Strike[]
  climaxMs: number
  pauses: TimeRange[]
  speakerChangesMs: number[]
}
