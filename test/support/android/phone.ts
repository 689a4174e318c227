import { createFakeControls } from '../../../dev/fakes/controls'

/**
 * What the simulated native modules read and record. They take their settings
 * from `controls`, as the fakes do, so one test drives both.
 */
export function createPhoneState() {
  return {
    controls: createFakeControls(),
    apiLevel: 36,
    /** Display names by `content://` URI. */
    displayNames: new Map<string, string>(),
    preferences: new Map<string, string>(),
    wakeLockTags: new Set<string>(),
    openStatementCount: 0,
  }
}

export const phone = createPhoneState()
