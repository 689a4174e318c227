import { describe, expect, it } from 'vitest'

import { measureDiarizationError } from './diarizationError'

const TURNS = [
  { speakerId: 'a', startMs: 0, endMs: 4000 },
  { speakerId: 'b', startMs: 6000, endMs: 8000 },
]

describe('measureDiarizationError', () => {
  it('finds no error when only the speaker indexes differ', () => {
    const error = measureDiarizationError(TURNS, [
      { speakerIndex: 1, startMs: 0, endMs: 4000 },
      { speakerIndex: 0, startMs: 6000, endMs: 8000 },
    ])
    expect(error).toEqual({
      speechMs: 5000,
      missedMs: 0,
      falseAlarmMs: 0,
      confusedMs: 0,
    })
  })

  it('counts the shorter of two merged speakers as confused', () => {
    const segments = [{ speakerIndex: 0, startMs: 0, endMs: 8000 }]
    expect(measureDiarizationError(TURNS, segments).confusedMs).toBe(1500)
  })

  it('counts a segment between turns as a false alarm, less the collars', () => {
    const segments = [{ speakerIndex: 0, startMs: 4000, endMs: 6000 }]
    expect(measureDiarizationError(TURNS, segments).falseAlarmMs).toBe(1500)
  })

  it('counts a turn without a segment as missed', () => {
    const segments = [{ speakerIndex: 0, startMs: 0, endMs: 4000 }]
    expect(measureDiarizationError(TURNS, segments).missedMs).toBe(1500)
  })

  it('does not score overlapped speech', () => {
    const turns = [TURNS[0], { ...TURNS[0], speakerId: 'b' }]
    expect(measureDiarizationError(turns, []).speechMs).toBe(0)
  })
})
