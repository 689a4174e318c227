import { describe, expect, it } from 'vitest'

import { DEFAULT_VIEW_STATE } from '@/domain/viewState'
import { i18n } from '@/i18n'
import { buildScene, getDirectorCamera, MAX_PITCH, MAX_ZOOM } from '@/rendering'

import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { createCameraStore } from './cameraStore'

const TIME_MS = 3_000
const scene = buildScene({
  sound: createSoundAnalysis({ durationMs: 10_000 }),
  viewState: DEFAULT_VIEW_STATE,
  texts: i18n.getFixedT(null, 'scene'),
})

function createFixture() {
  const { getState } = createCameraStore()
  const resolveCamera = (timeMs = TIME_MS) =>
    getState().resolveCamera(scene, timeMs, false)
  resolveCamera()
  return { getState, resolveCamera }
}

describe('camera store', () => {
  it('follows the director at first', () => {
    const { resolveCamera } = createFixture()
    expect(resolveCamera()).toEqual(getDirectorCamera(scene, TIME_MS))
  })

  it('does not jump when a drag takes the camera', () => {
    const { getState, resolveCamera } = createFixture()
    const { yaw, pitch, zoom } = resolveCamera()
    getState().orbitBy(0, 0)
    expect(resolveCamera()).toMatchObject({
      yaw: expect.closeTo(yaw),
      pitch: expect.closeTo(pitch),
      zoom: expect.closeTo(zoom),
    })
  })

  it('holds the user’s angle until the sculpture is finished', () => {
    const { getState, resolveCamera } = createFixture()
    getState().orbitBy(100, 40)
    const { yaw, pitch } = resolveCamera()
    expect(resolveCamera(scene.durationMs)).toMatchObject({
      yaw: expect.closeTo(yaw),
      pitch: expect.closeTo(pitch),
      follow: 0,
    })
  })

  it('limits pitch and zoom', () => {
    const { getState } = createFixture()
    getState().orbitBy(0, 10_000)
    getState().zoomBy(100)
    expect(getState().angle).toMatchObject({ pitch: MAX_PITCH, zoom: MAX_ZOOM })
  })

  it('returns to the director after a release', () => {
    const { getState, resolveCamera } = createFixture()
    getState().orbitBy(200, 0)
    getState().releaseCamera()
    getState().fadeUserWeight(0)
    expect(resolveCamera()).toEqual(getDirectorCamera(scene, TIME_MS))
  })

  it('stays in place when a drag interrupts a release', () => {
    const { getState, resolveCamera } = createFixture()
    getState().orbitBy(200, 0)
    getState().releaseCamera()
    getState().fadeUserWeight(0.5)
    const { yaw } = resolveCamera()
    getState().orbitBy(0, 0)
    getState().fadeUserWeight(0)
    expect(resolveCamera().yaw).toBeCloseTo(yaw)
  })
})
