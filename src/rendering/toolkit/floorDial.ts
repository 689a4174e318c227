import { TAU } from '../math'
import type { Geometry, Plane } from '../primitives'
import type { BuildContext } from '../visualization'
import { createScaleLabel, INSTRUMENT_PAINTS } from './instrumentStyle'
import { getTicks } from './scales'
import { createCircle, createFill, createStroke, type Polyline } from './shapes'

/** A horizontal disc around the y axis, with a tick every 3 degrees. */
export function createFloorDial(
  { texts, budgetShare }: BuildContext,
  { y, radius }: { y: number; radius: number }
): Geometry {
  const { plate, grid, edge, tick } = INSTRUMENT_PAINTS

  function createRadial(
    degrees: number,
    start: number,
    colors: number
  ): Polyline {
    const x = radius * Math.sin((TAU * degrees) / 360)
    const z = radius * Math.cos((TAU * degrees) / 360)
    return { points: [start * x, start * z, x, z], colors }
  }

  const lines = [
    createCircle(radius, edge),
    ...[0.25, 0.5, 0.75].map((fraction) =>
      createCircle(fraction * radius, grid)
    ),
    ...getTicks(0, 359, 3).map((degrees) => createRadial(degrees, 0.96, edge)),
    ...getTicks(0, 359, 30).flatMap((degrees) => [
      createRadial(degrees, 0.25, grid),
      createRadial(degrees, 0.9, tick),
    ]),
  ]
  const plane: Plane = {
    origin: [0, y, 0],
    xAxis: [1, 0, 0],
    yAxis: [0, 0, 1],
    shapes: [
      createFill(createCircle(radius, plate), createCircle(0, plate)),
      createStroke(lines, { margin: 0.05 * radius }),
    ],
  }
  const labels = getTicks(0, 359, budgetShare < 1 ? 90 : 30).map((value) => {
    const x = Math.sin((TAU * value) / 360)
    const z = Math.cos((TAU * value) / 360)
    return createScaleLabel(
      texts('units.degrees', { value }),
      [1.12 * radius * x, y, 1.12 * radius * z],
      { normal: [x, 0, z], offset: [0, 10], size: 13 }
    )
  })
  return { planes: [plane], labels }
}
