// The preview draws with CanvasKit and a desktop GPU. These tests cover what
// only the phones' C++ bindings and GPUs reject.

import { describe, expect, test } from 'vitest'

import { findCaptures, listFiles, readText } from './projectFiles'
import { getNativeArity, listSkiaCalls } from './skiaCalls'

describe('Skia calls in src/', () => {
  const calls = listSkiaCalls().map((call) => ({
    ...call,
    arity: getNativeArity(call.interfaceName, call.methodName),
  }))

  test('are found, with the arity of their binding', () => {
    expect(calls).toContainEqual(
      expect.objectContaining({
        methodName: 'MakeBlur',
        arity: { minCount: 3, maxCount: 5 },
      })
    )
  })

  test('all have a native binding', () => {
    expect(calls.filter(({ arity }) => arity === null)).toEqual([])
  })

  test('all pass as many arguments as the binding takes', () => {
    const invalidCalls = calls.filter(
      ({ arity, argumentCount }) =>
        arity &&
        (argumentCount < arity.minCount || argumentCount > arity.maxCount)
    )
    expect(invalidCalls).toEqual([])
  })
})

describe('SkSL in src/rendering', () => {
  const shaderLines = listFiles('src/rendering', '.ts')
    .filter((path) => !path.includes('.test.'))
    .flatMap((path) =>
      readText(path)
        .split('\n')
        // Of the two languages, only SkSL ends its statements with a semicolon.
        .filter((text) => /;[ }`',]*$/.test(text))
        .map((text) => ({ path, text }))
    )

  test('is found', () => {
    expect(shaderLines.some(({ text }) => text.includes('half4('))).toBe(true)
  })

  test('has no descending smoothstep, which Metal and GLES leave undefined', () => {
    const invalidLines = shaderLines.filter(({ text }) =>
      findCaptures(text, /smoothstep\((-?[\d.]+, -?[\d.]+),/g)
        .map((edges) => edges.split(',').map(Number))
        .some(([low, high]) => low >= high)
    )
    expect(invalidLines).toEqual([])
  })

  // A NaN survives in the half-float layer, and bloom spreads it over the frame.
  test('has no pow or sqrt whose base may be negative', () => {
    const pattern = /\b(pow|sqrt)\((?!(abs|max|saturate)\()/
    expect(shaderLines.filter(({ text }) => pattern.test(text))).toEqual([])
  })

  test('has no variable of type half, which is 16 bits only on a phone', () => {
    const pattern = /\bhalf[234]? \w+ *[=;]/
    expect(shaderLines.filter(({ text }) => pattern.test(text))).toEqual([])
  })
})
