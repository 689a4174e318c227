import {
  ACOUSTIC_FEATURES,
  type Mapping,
  VISUAL_PROPERTIES,
} from '@/domain/viewState'

/**
 * Replaces the mapping at `index`. A row that already drives the new property
 * receives the old one, so that each property still has at most one feature.
 */
export function replaceMapping(
  mappings: Mapping[],
  index: number,
  replacement: Mapping
): Mapping[] {
  return mappings.map((mapping, otherIndex) => {
    if (otherIndex === index) return replacement
    return mapping.property === replacement.property
      ? { ...mapping, property: mappings[index].property }
      : mapping
  })
}

/** Pairs an unused feature with an unmapped property; null if none is left. */
export function suggestMapping(mappings: Mapping[]): Mapping | null {
  const property = VISUAL_PROPERTIES.find((candidate) =>
    mappings.every((mapping) => mapping.property !== candidate)
  )
  const feature = ACOUSTIC_FEATURES.find((candidate) =>
    mappings.every((mapping) => mapping.feature !== candidate)
  )
  return property && feature ? { feature, property } : null
}
