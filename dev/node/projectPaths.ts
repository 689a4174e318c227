import { join, resolve } from 'node:path'

export const PROJECT_ROOT = resolve(import.meta.dirname, '../..')

export const BUNDLED_ASSET_DIRECTORY = join(PROJECT_ROOT, 'assets/bundled')

export const MODEL_DIRECTORY = join(BUNDLED_ASSET_DIRECTORY, 'models')

/** Git-ignored; both native builds bundle it. */
export const SPEECH_MODEL_DIRECTORY = join(PROJECT_ROOT, 'assets/speech-model')
