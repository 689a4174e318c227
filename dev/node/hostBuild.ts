import { fileURLToPath } from 'node:url'

import { buildModuleExecutable } from './cmakeBuild'

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url))

/** Builds `phonolith-analysis` if it is stale, and returns its path. */
export function buildHostExecutable(): Promise<string> {
  return buildModuleExecutable('analysis', process.env.ANALYSIS_BUILD_DIRECTORY)
}
