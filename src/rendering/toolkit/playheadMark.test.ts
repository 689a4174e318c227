import { describe, expect, it } from 'vitest'

import { FRAME_HOP_MS } from '@/domain/frames'

import { createSoundAnalysis } from '../../../dev/fakes/soundAnalysis'
import { createScene } from '../../../test/support/scenes'
import { dialogueScore } from '../visualizations/dialogueScore'

const sound = createSoundAnalysis({ durationMs: 600_000, speakerCount: 1 })
const PEAK_FRAME = 30_000
sound.frames.rmsDb.fill(-100, PEAK_FRAME - 50, PEAK_FRAME + 50)
sound.frames.rmsDb[PEAK_FRAME] = 0
const [mark] = createScene(dialogueScore, sound).objects[0].planes

function getPose(timeMs: number) {
  return mark.getPose?.({
    timeMs,
    right: [1, 0, 0],
    up: [0, 1, 0],
    towardCamera: [0, 0, 1],
  })
}

describe('createPlayheadMark', () => {
  it('follows a single loud frame in ten minutes', () => {
    const heights = [PEAK_FRAME - 1, PEAK_FRAME].map(
      (frame) => getPose(frame * FRAME_HOP_MS)?.yAxis[1]
    )
    expect(heights).toEqual([expect.closeTo(0.1), expect.closeTo(1)])
  })

  it('is hidden in the finished sculpture', () => {
    expect(getPose(sound.durationMs)?.gain).toBe(0)
  })
})
