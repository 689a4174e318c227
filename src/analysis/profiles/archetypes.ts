import {
  ARCHETYPES,
  TRAIT_NAMES,
  type Archetype,
  type Traits,
} from '@/domain/speaker'

export const OPPOSITE_ARCHETYPES: Record<Archetype, Archetype> = {
  crystal: 'mist',
  mist: 'crystal',
  spark: 'tide',
  tide: 'spark',
  ember: 'stone',
  stone: 'ember',
  breeze: 'thunder',
  thunder: 'breeze',
}

/**
 * Opposites mirror each other through 0.5. Prototypes differ least in range
 * and contour, which depend on what is said as much as on who says it.
 */
// prettier-ignore
export const PROTOTYPES: Record<Archetype, Traits> = {
  crystal: { range: 0.45, texture: 0.2, rhythm: 0.8, contour: 0.45, roughness: 0.2 },
  mist:    { range: 0.55, texture: 0.8, rhythm: 0.2, contour: 0.55, roughness: 0.8 },
  spark:   { range: 0.55, texture: 0.2, rhythm: 0.8, contour: 0.55, roughness: 0.8 },
  tide:    { range: 0.45, texture: 0.8, rhythm: 0.2, contour: 0.45, roughness: 0.2 },
  ember:   { range: 0.55, texture: 0.8, rhythm: 0.8, contour: 0.55, roughness: 0.2 },
  stone:   { range: 0.45, texture: 0.2, rhythm: 0.2, contour: 0.45, roughness: 0.8 },
  breeze:  { range: 0.45, texture: 0.2, rhythm: 0.2, contour: 0.55, roughness: 0.2 },
  thunder: { range: 0.55, texture: 0.8, rhythm: 0.8, contour: 0.45, roughness: 0.8 },
}

function findNearestArchetype(traits: Traits): Archetype {
  function getDistance(archetype: Archetype): number {
    const prototype = PROTOTYPES[archetype]
    return Math.hypot(
      ...TRAIT_NAMES.map((name) => traits[name] - prototype[name])
    )
  }
  return ARCHETYPES.reduce((nearest, archetype) =>
    getDistance(archetype) < getDistance(nearest) ? archetype : nearest
  )
}

/** With exactly two speakers, the second gets the opposite of the first. */
export function assignArchetypes(speakerTraits: Traits[]): Archetype[] {
  const archetypes = speakerTraits.map(findNearestArchetype)
  return archetypes.length === 2
    ? [archetypes[0], OPPOSITE_ARCHETYPES[archetypes[0]]]
    : archetypes
}
