/** Joins the loops of one voice into a surface that grows outward with time. */
import { lerp, smoothstep, TAU } from '../../math'
import type { GridMesh, MeshMaterial, Ribbons } from '../../primitives'
import {
  createGridMesh,
  createRibbonBuilder,
  setMeshPoint,
} from '../../toolkit/points'
import type { SpeakerClock } from '../../toolkit/speakerClocks'
import { integrateTrack, sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import { createKnot, type Form } from './knot'
import type { Harmonic } from './waveform'

const POINT_COUNT = 15_000
const COLUMN_COUNT = 380
const ISOLINE_COUNTS = { glow: 84, instrument: 40 }
const STRETCHES = { glow: 1.3, instrument: 1 }
const FIRST_SCALE = 0.22

export interface Voice {
  clock: SpeakerClock
  harmonics: Harmonic[]
  index: number
  voiceCount: number
}

export interface Shell extends Voice {
  /** Each row is a loop, from the oldest to the newest. */
  mesh: GridMesh
  rim: Ribbons
}

function createMesh(
  { style, budgetShare }: BuildContext,
  voiceCount: number
): GridMesh {
  const share = budgetShare / voiceCount
  const columnCount = Math.round(COLUMN_COUNT * share ** 0.3)
  // The rim takes the points of one row.
  const rowCount = Math.floor((POINT_COUNT * share) / columnCount) - 1
  const lineCount = ISOLINE_COUNTS[style] * share ** 0.3
  const isolinesPerStrip = Math.max(1, Math.round(lineCount / rowCount))
  const material: MeshMaterial =
    style === 'glow'
      ? { lighting: 'fold', isolinesPerStrip, isolineShare: 0.75, sheen: 0.5 }
      : { lighting: 'flat', isolinesPerStrip, isolineShare: 1, sheen: 0 }
  return createGridMesh(rowCount, columnCount, material)
}

export function createShell(
  context: BuildContext,
  form: Form,
  voice: Voice
): Shell {
  const { colors, style, getPropertyTrack } = context
  const { clock, harmonics, index, voiceCount } = voice
  const isGlow = style === 'glow'
  const mesh = createMesh(context, voiceCount)
  const { rowCount, columnCount } = mesh
  const sigma = clock.share / 10
  const [height, size, twist, turbulence, hue, intensity] = [
    getPropertyTrack('height', sigma),
    getPropertyTrack('size', sigma / 2),
    getPropertyTrack('twist', sigma),
    getPropertyTrack('turbulence', sigma),
    getPropertyTrack('hue', sigma / 2),
    getPropertyTrack('intensity', sigma / 5),
  ].map(clock.selectTrack)
  const growth = integrateTrack(size.map((value) => 0.1 + value))
  const turn = integrateTrack(twist.map((value) => 4 * value - 1))
  const rim = createRibbonBuilder()

  for (let row = 0; row < rowCount; row++) {
    const progress = row / (rowCount - 1)
    const birthMs = clock.getTimeMs(progress)
    const knot = createKnot(form, harmonics, progress, columnCount)
    const extent = sampleTrack(growth, progress) / sampleTrack(growth, 1)
    const scale = lerp(FIRST_SCALE, 1, extent)
    const angle =
      form.turn * (sampleTrack(turn, progress) - 1) +
      (TAU * index) / (form.order * voiceCount)
    const cos = scale * Math.cos(angle)
    const sin = scale * Math.sin(angle)
    const lift = 0.35 * (sampleTrack(height, progress) - 0.5)
    const ripple = 0.06 * sampleTrack(turbulence, progress)
    const rippleStep = (TAU * 7 * form.order) / (columnCount - 1)
    const level = sampleTrack(intensity, progress)
    const hueShift =
      1.9 * progress - 1.6 + 2 * (sampleTrack(hue, progress) - 0.5)
    const color = isGlow
      ? colors.getColor(
          clock.speakerIndex,
          hueShift,
          0.13 *
            (0.4 + level * level) *
            (0.2 + 0.8 * progress * progress) *
            smoothstep(-0.05, 0.3, progress)
        )
      : colors.getColor(
          clock.speakerIndex,
          0.2 * hueShift,
          (0.04 + 0.12 * level) * (0.2 + progress)
        )
    const rimColor = colors.getColor(
      clock.speakerIndex,
      isGlow ? hueShift : 0,
      1.8
    )

    for (let column = 0; column < columnCount; column++) {
      const swell = 1 + ripple * Math.sin(rippleStep * column)
      const u = swell * knot[3 * column]
      const v = swell * knot[3 * column + 1]
      const x = u * cos - v * sin
      const y = STRETCHES[style] * (u * sin + v * cos) + lift
      const z = scale * knot[3 * column + 2] + 0.5 * (extent - 0.7)
      setMeshPoint(mesh, row * columnCount + column, x, y, z, color, birthMs)
      if (row === rowCount - 1) rim.addPoint(x, y, z, 1.6, rimColor, birthMs)
    }
  }
  return { ...voice, mesh, rim: rim.buildRibbons() }
}
