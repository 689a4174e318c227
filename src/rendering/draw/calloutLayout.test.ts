import { describe, expect, it } from 'vitest'

import { layOutCallout, type Obstacles } from './calloutLayout'

const SIZE = { width: 120, height: 60 }
const CIRCLE = { x: 360, y: 360, radius: 70 }
const AREA = { x: 0, y: 0, width: 720, height: 720 }
const RIGHT = 0

function layOut(obstacles: Partial<Obstacles> = {}, circle = CIRCLE) {
  return (
    layOutCallout(circle, SIZE, RIGHT, {
      circles: [circle],
      boxes: [],
      area: AREA,
      ...obstacles,
    })?.box ?? null
  )
}

describe('layOutCallout', () => {
  it('uses the preferred side when it is free', () => {
    const box = layOut()
    expect(box?.x).toBeGreaterThan(CIRCLE.x + CIRCLE.radius)
    expect(box?.y).toBeCloseTo(CIRCLE.y - SIZE.height / 2)
  })

  it('moves away from earlier text', () => {
    const earlierText = { x: 420, y: 0, width: 300, height: 720 }
    expect(layOut({ boxes: [earlierText] })?.x).toBeLessThan(
      earlierText.x - SIZE.width
    )
  })

  it('stays inside the area', () => {
    expect(layOut({}, { ...CIRCLE, x: 650 })?.x).toBeLessThan(
      AREA.width - SIZE.width
    )
  })

  it('slides as another circle approaches', () => {
    const ys = Array.from({ length: 80 }, (_, step) => {
      const other = { x: 500, y: 480 - step, radius: 50 }
      return layOut({ circles: [CIRCLE, other] })?.y ?? NaN
    })
    const steps = ys.slice(1).map((y, i) => Math.abs(y - ys[i]))
    expect(ys[0] - ys[ys.length - 1]).toBeGreaterThan(30)
    expect(Math.max(...steps)).toBeLessThan(6)
  })

  it('returns null for a circle outside the area', () => {
    expect(layOut({}, { ...CIRCLE, x: 1200 })).toBeNull()
  })
})
