import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { beforeAll, expect, test } from 'vitest'

import { VISUALIZATIONS } from '@/rendering/visualizations/registry'

import { runInHermes } from '../../dev/node/hermes'
import { listComputations, serializeResult } from './computations'

/** The engines' `Math` functions differ in the last bit. */
const RELATIVE_TOLERANCE = 1e-4
const HERMES_TIMEOUT_MS = 240_000

const visualizations = Object.values(VISUALIZATIONS)
const computations = listComputations(visualizations)
const hermesLines: string[] = []

beforeAll(async () => {
  const scriptDirectory = await mkdtemp(join(tmpdir(), 'phonolith-hermes-'))
  const lines = runInHermes({
    modulePath: 'test/hermes/computations',
    functionName: 'printResults',
    visualizationIds: visualizations.map(({ id }) => id),
    scriptDirectory,
  })
  for await (const line of lines) hermesLines.push(line)
  return () => rm(scriptDirectory, { recursive: true })
}, HERMES_TIMEOUT_MS)

/** Describes each value of `actual` that differs from `expected` beyond the tolerance. */
function listDifferences(
  actual: unknown,
  expected: unknown,
  path = ''
): string[] {
  if (actual instanceof Object && expected instanceof Object) {
    return Object.keys({ ...actual, ...expected }).flatMap((key) =>
      listDifferences(
        Reflect.get(actual, key),
        Reflect.get(expected, key),
        `${path}.${key}`
      )
    )
  }
  const isEqual =
    typeof actual === 'number' && typeof expected === 'number'
      ? Math.abs(actual - expected) <=
        RELATIVE_TOLERANCE * Math.max(1, Math.abs(expected))
      : actual === expected
  return isEqual ? [] : [`${path} is ${actual}, expected ${expected}`]
}

test.each(
  computations.map(([name, compute], index) => [name, compute, index] as const)
)('%s gives the same result in Hermes as in Node', (_name, compute, index) => {
  const hermesResult = JSON.parse(hermesLines[index])
  expect(hermesResult.error).toBeUndefined()

  const differences = listDifferences(
    hermesResult,
    JSON.parse(serializeResult(compute()))
  )

  expect(differences.slice(0, 5)).toEqual([])
})
