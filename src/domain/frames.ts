export const FRAME_HOP_MS = 10
export const MFCC_COUNT = 13
export const HARMONIC_COUNT = 5

/** The `pitchHz` value of an unvoiced frame. */
export const UNVOICED_PITCH_HZ = 0

/**
 * Acoustic features of a sound. Frame `n` is centered at `n * FRAME_HOP_MS`.
 * Every value is finite.
 */
export interface FrameFeatures {
  frameCount: number
  /** The normalization gain included in `rmsDb`; subtract it to get dBFS. */
  levelGainDb: number
  /** Level after normalization, at least -100. */
  rmsDb: Float32Array
  /** Fundamental frequency, or `UNVOICED_PITCH_HZ`. */
  pitchHz: Float32Array
  /** In Hz. */
  spectralCentroid: Float32Array
  /** From 0 (pure tone) to 1 (white noise). */
  flatness: Float32Array
  /** From 0 (smooth) to 1 (rough). */
  roughness: Float32Array
  /** Non-negative spectral flux. */
  onsetStrength: Float32Array
  /** `MFCC_COUNT` values a frame, frame-major; coefficient 0 is log energy. */
  mfcc: Float32Array
  /** `HARMONIC_COUNT` linear amplitudes a frame, frame-major; 0 if unvoiced. */
  harmonicAmplitudes: Float32Array
  /** Same layout; radians, with time shifted so that harmonic 1 has phase 0. */
  harmonicPhases: Float32Array
}
