import { expect, it } from 'vitest'

import { blendCameras, HOME_CAMERA } from './camera'

it('blends yaw by the shorter turn', () => {
  const turned = { ...HOME_CAMERA, yaw: 4 * Math.PI + 0.4 }
  expect(blendCameras(HOME_CAMERA, turned, 0.5).yaw).toBeCloseTo(0.2)
})

it('blends zoom geometrically', () => {
  expect(
    blendCameras(HOME_CAMERA, { ...HOME_CAMERA, zoom: 4 }, 0.5).zoom
  ).toBeCloseTo(2)
})
