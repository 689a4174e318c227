import { buildModuleExecutable } from './cmakeBuild'

/** Builds `phonolith-analysis` if it is stale, and returns its path. */
export function buildHostExecutable(): Promise<string> {
  return buildModuleExecutable('analysis', process.env.ANALYSIS_BUILD_DIRECTORY)
}
