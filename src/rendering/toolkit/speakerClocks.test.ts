import { describe, expect, it } from 'vitest'

import type { SpeakerRange } from '@/domain/time'

import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { PALETTES } from '../palettes'
import { createSceneColors } from './colors'
import { createSpeakerClocks } from './speakerClocks'

const TURNS: SpeakerRange[] = [
  { speakerIndex: 0, startMs: 0, endMs: 2_000 },
  { speakerIndex: 1, startMs: 2_000, endMs: 8_000 },
  { speakerIndex: 0, startMs: 8_000, endMs: 10_000 },
]

function createClocks(segments: SpeakerRange[]) {
  const sound = { ...createSoundAnalysis({ durationMs: 10_000 }), segments }
  const colors = createSceneColors(sound, PALETTES[0].speakerColors, false)
  return createSpeakerClocks({ sound, colors })
}

describe('createSpeakerClocks', () => {
  it("stops a clock during another speaker's turn", () => {
    const [clock] = createClocks(TURNS)
    expect(clock.getProgress(3_000)).toBeCloseTo(0.5)
    expect(clock.getProgress(7_000)).toBeCloseTo(0.5)
  })

  it("converts progress to a time in the speaker's turns", () => {
    const [clock] = createClocks(TURNS)
    expect(clock.getTimeMs(0.75)).toBeCloseTo(9_000, -1)
  })

  it('omits a speaker without a turn', () => {
    const clocks = createClocks([TURNS[1]])
    expect(clocks.map((clock) => clock.speakerIndex)).toEqual([1])
  })
})
