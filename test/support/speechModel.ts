import { describe, it } from 'vitest'

import { isSpeechModelInstalled } from '../../scripts/speechModel/paths'

const SKIP_REASON = 'the speech model is not installed (npm run prepare-models)'

/**
 * Defines a suite that needs the speech model. Without the model it is skipped
 * with the reason printed, or fails if REQUIRE_SPEECH_MODEL is set.
 */
export function describeWithSpeechModel(
  name: string,
  defineTests: () => void
): void {
  if (isSpeechModelInstalled()) {
    describe(name, defineTests)
  } else if (process.env.REQUIRE_SPEECH_MODEL) {
    it(name, () => {
      throw new Error(`REQUIRE_SPEECH_MODEL is set, but ${SKIP_REASON}`)
    })
  } else {
    process.stderr.write(`Skipping "${name}": ${SKIP_REASON}\n`)
    describe.skip(name, defineTests)
  }
}
