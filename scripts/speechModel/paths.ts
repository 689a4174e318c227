import { existsSync } from 'node:fs'
import { join } from 'node:path'

import { SPEECH_MODEL_DIRECTORY } from '../../dev/node/projectPaths'

/** The expected files of the model, in `sha256sum` format. */
export const CHECKSUMS_PATH = join(import.meta.dirname, 'model.sha256')

/** An installed model holds a copy of its checksums under this name. */
export const INSTALLED_CHECKSUMS_NAME = 'SHA256SUMS'

export function isSpeechModelInstalled(): boolean {
  return existsSync(join(SPEECH_MODEL_DIRECTORY, INSTALLED_CHECKSUMS_NAME))
}
