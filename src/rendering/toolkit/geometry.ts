import type { Geometry } from '../primitives'

export function mergeGeometry(...parts: Geometry[]): Required<Geometry> {
  return {
    ribbons: parts.flatMap((part) => part.ribbons ?? []),
    meshes: parts.flatMap((part) => part.meshes ?? []),
    sprites: parts.flatMap((part) => part.sprites ?? []),
    planes: parts.flatMap((part) => part.planes ?? []),
    labels: parts.flatMap((part) => part.labels ?? []),
  }
}
