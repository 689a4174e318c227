import { describe, expect, it } from 'vitest'

import { createSoundAnalysis } from '../../../../dev/fakes/soundAnalysis'
import { createScene, getPoses } from '../../../../test/support/scenes'
import { HOME_CAMERA, type Camera } from '../../camera'
import { neonLandscape } from '.'

const sound = createSoundAnalysis({ durationMs: 30_000 })
const [object] = createScene(neonLandscape, sound).objects

function getVisibleCuts(timeMs: number, camera: Partial<Camera> = {}) {
  return getPoses(object, timeMs, { ...HOME_CAMERA, ...camera }).filter(
    ({ gain }, index) => gain !== 0 && object.planes[index].shapes[0].isOpaque
  )
}

describe('neonLandscape', () => {
  it('shows half of its ridges halfway through the sound', () => {
    const share = getVisibleCuts(15_000).length / getVisibleCuts(30_000).length
    expect(share).toBeCloseTo(0.5, 1)
  })

  it('is higher where the sound is louder', () => {
    const rmsDb = sound.frames.rmsDb.map((_, frame) =>
      frame < 1_500 ? -40 : -15
    )
    const scene = createScene(neonLandscape, {
      ...sound,
      frames: { ...sound.frames, rmsDb },
    })
    const [quietHeight, loudHeight] = [50, 150].map(
      (row) => scene.objects[0].playheadPath[3 * row + 1]
    )
    expect(loudHeight).toBeGreaterThan(3 * quietHeight)
  })

  it('replaces the ridges with lengthwise slices in a side view', () => {
    const cuts = getVisibleCuts(30_000, { yaw: Math.PI / 2 })
    expect(new Set(cuts.map((cut) => cut.xAxis.join()))).toEqual(
      new Set(['0,0,1'])
    )
  })

  it('leans the ridges back under a steep camera', () => {
    const [{ yAxis }] = getVisibleCuts(30_000, { pitch: 0.9 })
    expect(yAxis[2]).toBeLessThan(-0.5)
  })
})
