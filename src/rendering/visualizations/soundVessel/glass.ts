/** The wall of the vessel in the Glow style. */
import { TAU } from '../../math'
import type { GridMesh, MeshMaterial } from '../../primitives'
import { createGridMesh, setMeshPoint } from '../../toolkit/points'
import { sampleTrack } from '../../toolkit/tracks'
import type { BuildContext } from '../../visualization'
import type { Surface } from './surface'

const MERIDIAN_COUNT = 144
const SECTION_COUNT = 108
const GLASS: MeshMaterial = {
  lighting: 'glass',
  isolinesPerStrip: 1,
  isolineShare: 0.86,
  sheen: 0.25,
}

export function createGlassWall(
  { sound, colors, budgetShare, getPropertyTrack }: BuildContext,
  { form, getSection, getPoint }: Surface
): GridMesh {
  const meridianCount = Math.floor(MERIDIAN_COUNT * Math.sqrt(budgetShare))
  const sectionCount = Math.floor(SECTION_COUNT * Math.sqrt(budgetShare))
  const intensity = getPropertyTrack('intensity', 1 / 40)
  const hue = getPropertyTrack('hue', 1 / 24)
  const mesh = createGridMesh(meridianCount + 1, sectionCount, GLASS)

  for (let column = 0; column < sectionCount; column++) {
    const progress = column / (sectionCount - 1)
    const birthMs = progress * sound.durationMs
    const section = getSection(progress)
    const speakerIndex = colors.getDominantSpeakerIndex(birthMs)
    const hueShift = 1.55 * sampleTrack(hue, progress) - 1.55
    const brightness = 0.07 + 0.58 * sampleTrack(intensity, progress) ** 1.5
    for (let row = 0; row <= meridianCount; row++) {
      const angle = (TAU * row) / meridianCount
      const rib = Math.cos(form.ribCount * angle)
      const point = getPoint(section, angle)
      const color = colors.getColor(
        speakerIndex,
        hueShift + 0.35 * rib,
        brightness * (1 + 0.3 * rib)
      )
      const index = row * sectionCount + column
      setMeshPoint(mesh, index, point[0], point[1], point[2], color, birthMs)
    }
  }
  return mesh
}
