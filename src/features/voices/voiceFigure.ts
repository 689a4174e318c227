import type { Traits } from '@/domain/speaker'
import { lerp } from '@/rendering/math'

/** The figure fits a circle of this radius around the origin. */
export const FIGURE_RADIUS = 100

const POINTS_PER_LOBE = 32
const RIPPLES_PER_LOBE = 4

export interface FigureRing {
  /** SVG path data. */
  path: string
  opacity: number
}

/**
 * Returns nested outlines, innermost first. Rhythm sets the lobe count, range
 * the lobe depth, contour the twist and roughness the ripple. A high texture
 * gives more rings and rounder lobes.
 */
export function createFigureRings(traits: Traits): FigureRing[] {
  const ringCount = Math.round(lerp(14, 24, traits.texture))
  return Array.from({ length: ringCount }, (_, index) => {
    const scale = (index + 1) / ringCount
    return {
      path: createRingPath(traits, scale),
      opacity: lerp(0.3, 1, scale ** 2),
    }
  })
}

function createRingPath(traits: Traits, scale: number): string {
  const lobeCount = Math.round(lerp(5, 10, traits.rhythm))
  const pointCount = lobeCount * POINTS_PER_LOBE
  const twist = (lerp(1.2, 7, traits.contour) * (1 - scale)) / lobeCount

  const points = Array.from({ length: pointCount }, (_, index) => {
    const phase = (2 * Math.PI * index) / POINTS_PER_LOBE
    const radius = FIGURE_RADIUS * scale * getOutlineRadius(traits, phase)
    const angle = phase / lobeCount + twist
    const x = radius * Math.sin(angle)
    const y = -radius * Math.cos(angle)
    return `${x.toFixed(1)} ${y.toFixed(1)}`
  })
  return `M${points.join('L')}Z`
}

/** Returns a radius in (0, 1]; the tip of a lobe is at `phase` 0. */
function getOutlineRadius(traits: Traits, phase: number): number {
  const roundInset = (1 - Math.cos(phase)) / 2
  const pointedInset = Math.abs(Math.sin(phase / 2))
  const lobeInset =
    lerp(0.15, 0.44, traits.range) *
    lerp(pointedInset, roundInset, traits.texture)
  const rippleInset =
    0.022 * traits.roughness ** 2 * (1 - Math.cos(RIPPLES_PER_LOBE * phase))
  return 1 - lobeInset - rippleInset
}
