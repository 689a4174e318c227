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
import { createKnot, findTip, type Form } from './knot'
import type { Harmonic } from './waveform'

const POINT_COUNT = 15_000
const COLUMN_COUNT = 380
const ISOLINE_COUNTS = { glow: 96, instrument: 40 }
const STRETCHES = { glow: 1.42, instrument: 1 }
const FIRST_SCALE = 0.22
const SWIRL = 0.3
const OUTER_SHELL = { size: 1, hueOffset: 0 }
const INNER_SHELL = { size: 0.62, hueOffset: 1.5 }

export interface Voice {
  clock: SpeakerClock
  harmonics: Harmonic[]
  index: number
  voiceCount: number
  /** A smaller, lighter copy that fills the gaps of a single voice. */
  isInner: boolean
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
      ? { lighting: 'fold', isolinesPerStrip, isolineShare: 0.8, sheen: 0.8 }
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
  // Spaces the petals of the newest loops evenly.
  const tip = findTip(createKnot(form, harmonics, 1, columnCount))
  const finalAngle = tip.angle + (TAU * index) / (form.order * voiceCount)
  const { size: shellSize, hueOffset } = voice.isInner
    ? INNER_SHELL
    : OUTER_SHELL
  const exposure = 0.42 / Math.sqrt(voiceCount)
  const rim = createRibbonBuilder()

  for (let row = 0; row < rowCount; row++) {
    const progress = row / (rowCount - 1)
    const birthMs = clock.getTimeMs(progress)
    const knot = createKnot(form, harmonics, progress, columnCount)
    const extent = sampleTrack(growth, progress) / sampleTrack(growth, 1)
    const scale = (shellSize / tip.radius) * lerp(FIRST_SCALE, 1, extent)
    const angle =
      finalAngle +
      0.8 * form.turn * (sampleTrack(turn, progress) - sampleTrack(turn, 1))

    const lift = 0.35 * (sampleTrack(height, progress) - 0.5)
    const ripple = 0.06 * sampleTrack(turbulence, progress)
    const rippleStep = (TAU * 7 * form.order) / (columnCount - 1)
    const level = sampleTrack(intensity, progress)
    const hueShift =
      hueOffset + 2.1 * progress - 1.8 + 2 * (sampleTrack(hue, progress) - 0.5)
    const color = isGlow
      ? colors.getColor(
          clock.speakerIndex,
          hueShift,
          exposure *
            (0.35 + 1.2 * level * level) *
            (0.05 + 0.95 * progress ** 3.5) *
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
      2
    )

    for (let column = 0; column < columnCount; column++) {
      const swell = 1 + ripple * Math.sin(rippleStep * column)
      const u = swell * knot[3 * column]
      const v = swell * knot[3 * column + 1]
      // Points further out turn further, which curves the petals.
      const curl =
        angle + SWIRL * form.turn * ((u * u + v * v) * scale * scale - 0.7)
      const cos = scale * Math.cos(curl)
      const sin = scale * Math.sin(curl)
      const x = u * cos - v * sin
      const y = STRETCHES[style] * (u * sin + v * cos) + lift
      const z = scale * knot[3 * column + 2] + 0.5 * (extent - 0.7)
      setMeshPoint(mesh, row * columnCount + column, x, y, z, color, birthMs)
      if (row === rowCount - 1) rim.addPoint(x, y, z, 2, rimColor, birthMs)
    }
  }
  return { ...voice, mesh, rim: rim.buildRibbons() }
}
