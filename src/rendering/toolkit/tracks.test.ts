import { expect, it } from 'vitest'

import { getPrincipalComponents } from './pca'
import { sampleTrackAt, scaleTrack, smoothTrack } from './tracks'

it('smooths an impulse to the standard deviation sigma', () => {
  const impulse = new Float32Array(1_000)
  impulse[500] = 1
  const variance = smoothTrack(impulse, 0.02).reduce(
    (sum, value, i) => sum + value * (i - 500) ** 2,
    0
  )
  expect(Math.sqrt(variance)).toBeCloseTo(20, 1)
})

it('scales a constant track to 0.5', () => {
  expect([...scaleTrack(new Float32Array(3).fill(7))]).toEqual([0.5, 0.5, 0.5])
})

it('finds the axis of greatest variance', () => {
  const line = Float32Array.of(-2, -1, 0, 1, 2)
  const [{ axis }] = getPrincipalComponents(
    [line.map((x) => 3 * x), line.map((x) => 4 * x + 9)],
    1
  )
  expect(axis[0]).toBeCloseTo(0.6)
  expect(axis[1]).toBeCloseTo(0.8)
})

it('gives zero scores for constant variables', () => {
  const [{ scores }] = getPrincipalComponents([Float32Array.of(1, 1)], 1)
  expect([...scores]).toEqual([0, 0])
})

it('samples a track at each progress, clamped to [0, 1]', () => {
  const track = new Float32Array([2, 4, 8])
  const progresses = new Float32Array([-1, 0.25, 0.75, 1, 2])

  expect([...sampleTrackAt(track, progresses)]).toEqual([2, 3, 6, 8, 8])
})
