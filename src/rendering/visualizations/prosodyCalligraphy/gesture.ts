/**
 * Turns a contour into the looping motion of a hand. The contour's analytic
 * signal circles the origin once for each rise and fall, so its real and
 * imaginary parts trace a loop whose size is the size of the inflection.
 */
import { TAU } from '../../math'
import { smoothTrack, type Track } from '../../toolkit/tracks'

interface Band {
  /** Relative to the loop count. */
  frequency: number
  gain: number
  /** Scales the imaginary part; a negative value loops the opposite way. */
  rotation: number
}

const BANDS: Band[] = [
  { frequency: 0.45, gain: 0.44, rotation: -0.25 },
  { frequency: 1, gain: 0.74, rotation: 1 },
  { frequency: 1.9, gain: 0.1, rotation: 1 },
]
/** The demodulation window of a band, in periods. */
const WINDOW_PERIODS = 0.42
/** Below 1, so that small inflections still make visible loops. */
const COMPRESSION_EXPONENT = 0.42
/** The amplitude that a constant contour keeps. */
const RESTING_AMPLITUDE = 0.004

/** Both parts have a magnitude near 1. */
export interface Gesture {
  /** Positive where the contour is high. */
  real: Track
  imaginary: Track
}

/** Adds one band of the analytic signal, found by complex demodulation. */
function addBand(
  gesture: Gesture,
  contour: Track,
  loopCount: number,
  { frequency, gain, rotation }: Band
): void {
  const cycleCount = frequency * loopCount
  const { length } = contour
  const step = (TAU * cycleCount) / length
  const sigma = WINDOW_PERIODS / cycleCount
  const trend = smoothTrack(contour, sigma)
  const cosines = contour.map((_, i) => Math.cos(step * i))
  const sines = contour.map((_, i) => Math.sin(step * i))
  const [inPhase, quadrature] = [cosines, sines].map((carrier) =>
    smoothTrack(
      smoothTrack(
        contour.map((value, i) => (value - trend[i]) * carrier[i]),
        0.7 * sigma
      ),
      0.7 * sigma
    )
  )
  let totalPower = 0
  for (let i = 0; i < length; i++) {
    inPhase[i] += RESTING_AMPLITUDE
    totalPower += inPhase[i] ** 2 + quadrature[i] ** 2
  }
  const meanPower = totalPower / length
  for (let i = 0; i < length; i++) {
    const a = inPhase[i]
    const b = quadrature[i]
    const power = (a * a + b * b) / meanPower + 0.08
    const scale =
      (gain * power ** ((COMPRESSION_EXPONENT - 1) / 2)) / Math.sqrt(meanPower)
    gesture.real[i] += scale * (a * cosines[i] + b * sines[i])
    gesture.imaginary[i] += rotation * scale * (a * sines[i] - b * cosines[i])
  }
}

/** `contour` holds values in about [0, 1]. */
export function createGesture(contour: Track, loopCount: number): Gesture {
  const gesture = {
    real: new Float32Array(contour.length),
    imaginary: new Float32Array(contour.length),
  }
  for (const band of BANDS) addBand(gesture, contour, loopCount, band)
  return gesture
}
