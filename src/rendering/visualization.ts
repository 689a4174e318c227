import type { SoundAnalysis } from '@/domain/sound'
import type {
  Mapping,
  SceneStyle,
  VisualizationId,
  VisualProperty,
} from '@/domain/viewState'

import type { SceneTexts, Sculpture } from './scene'
import type { SceneColors } from './toolkit/colors'
import type { Features } from './toolkit/features'
import type { Track } from './toolkit/tracks'

export interface BuildContext {
  sound: SoundAnalysis
  style: SceneStyle
  texts: SceneTexts
  features: Features
  /** The sound's speaker colors, or the layer colors for a layer. */
  colors: SceneColors
  /** The share of each budget that the sculpture may use: 1, or 0.5. */
  budgetShare: number
  /** Differs between sounds and is constant for one sound. */
  seed: number
  /**
   * The feature mapped to `property`: in [0, 1] for a default mapping, and in
   * `AMPLIFIED_RANGES` for another. A positive `sigma` (a fraction of the
   * duration) smooths it and restores its range. An unmapped property is
   * constant: 0 for turbulence, 0.5 for the others.
   */
  getPropertyTrack(property: VisualProperty, sigma?: number): Track
}

export interface Visualization {
  id: VisualizationId
  defaultMappings: Mapping[]
  /** Only this many speakers are drawn, and the Viewer says so. */
  speakerLimit?: number
  /** The Glow style draws ink density on light paper. */
  hasPaperBackground?: boolean
  buildSculpture(context: BuildContext): Sculpture
}
