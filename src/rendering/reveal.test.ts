import { describe, expect, it } from 'vitest'

import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { createScene } from '../../test/support/scenes'
import { MIN_STRIKE_INTERVAL_MS } from './cues'
import { getReveal, getRevealGain } from './reveal'
import type { Strike } from './scene'
import { soundRings } from './visualizations/soundRings'

const DURATION_MS = 600_000
const STRIKE_MS = 300_000
const QUIET_CUES = { strikes: [], climaxMs: 50_000 }

const [object] = createScene(
  soundRings,
  createSoundAnalysis({ durationMs: DURATION_MS })
).objects

/** The gain at each 10 ms of the `seconds` after `STRIKE_MS`. */
function sampleGains(strikes: Strike[], birthMs: number, seconds: number) {
  return Array.from({ length: 100 * seconds }, (_, i) =>
    getRevealGain(
      getReveal(object, { ...QUIET_CUES, strikes }, STRIKE_MS + 10 * i),
      birthMs
    )
  )
}

describe('getRevealGain', () => {
  it('shows the whole sculpture at time 0', () => {
    expect(
      getRevealGain(getReveal(object, QUIET_CUES, 0), DURATION_MS)
    ).toBeGreaterThan(0.7)
  })

  it('dims unplayed geometry after the opening', () => {
    expect(
      getRevealGain(getReveal(object, QUIET_CUES, 3_000), DURATION_MS)
    ).toBe(object.previewGain)
  })

  it('brightens unplayed geometry at the climax', () => {
    const reveal = getReveal(object, QUIET_CUES, QUIET_CUES.climaxMs)
    expect(getRevealGain(reveal, DURATION_MS)).toBeGreaterThan(
      5 * object.previewGain
    )
  })

  it.each([240_000, 360_000])(
    'brightens geometry born at %d ms after a strike',
    (birthMs) => {
      const gains = sampleGains(
        [{ timeMs: STRIKE_MS, strength: 1 }],
        birthMs,
        1
      )
      expect(Math.max(...gains)).toBeGreaterThan(1.8 * gains[0])
    }
  )

  it.each([100_000, 240_000, 290_000, 360_000])(
    'peaks once a strike for geometry born at %d ms',
    (birthMs) => {
      const strikes = Array.from({ length: 9 }, (_, i) => ({
        timeMs: STRIKE_MS + i * MIN_STRIKE_INTERVAL_MS,
        strength: 1,
      }))
      const gains = sampleGains(strikes, birthMs, 4)
      const peaks = gains.filter(
        (gain, i) => gain > gains[i - 1] && gain >= gains[i + 1]
      )
      expect(peaks).toHaveLength(strikes.length)
    }
  )
})
