import { describe, expect, it } from 'vitest'

import type { SoundAnalysis } from '@/domain/sound'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import { createScene, getPoses } from '../../../../test/support/scenes'
import { soundVessel } from '.'
import { CONTOUR_COUNT } from './rings'
import { VESSEL_HEIGHT } from './surface'

const sound = createSoundAnalysis({ durationMs: 30_000 })

function getBellyHeight(source: SoundAnalysis) {
  const [{ positions }] = createScene(soundVessel, source).objects[0].meshes
  let widest = { radius: 0, y: 0 }
  for (let i = 0; i < positions.length; i += 3) {
    const radius = Math.hypot(positions[i], positions[i + 2])
    if (radius > widest.radius) widest = { radius, y: positions[i + 1] }
  }
  return widest.y
}

describe('soundVessel', () => {
  it('raises the belly for a later climax', () => {
    const earlyHeight = getBellyHeight({ ...sound, climaxMs: 1_000 })
    const lateHeight = getBellyHeight({ ...sound, climaxMs: 29_000 })
    expect(lateHeight).toBeGreaterThan(earlyHeight + 0.2)
  })

  it('keeps the Instrument rings on the time axis when height is mapped', () => {
    const [{ planes }] = createScene(soundVessel, sound, {
      style: 'instrument',
      mappings: { 'sound-vessel': [{ feature: 'rmsDb', property: 'height' }] },
    }).objects
    for (const { origin, shapes } of planes.slice(0, 2 * CONTOUR_COUNT)) {
      const progress = shapes[0].birthMs / sound.durationMs
      expect(origin[1]).toBeCloseTo(VESSEL_HEIGHT * progress)
    }
  })

  it('widens the growing rim for a 100 ms sound within ten minutes', () => {
    const silence = createSoundAnalysis({
      durationMs: 600_000,
      content: 'silence',
    })
    silence.frames.rmsDb.fill(-10, 30_050, 30_060)
    const [object] = createScene(soundVessel, silence).objects
    const [quietScale, loudScale] = [300_400, 300_550].map((timeMs) => {
      const [rim] = getPoses(object, timeMs).filter((pose) => pose.gain)
      return Math.hypot(...rim.xAxis)
    })
    expect(loudScale).toBeGreaterThan(1.1 * quietScale)
  })
})
