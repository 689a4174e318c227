import { mkdir } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { execa } from 'execa'
import { lock } from 'proper-lockfile'

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url))

const SOURCE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/analysis')
const BUILD_DIRECTORY =
  process.env.ANALYSIS_BUILD_DIRECTORY ??
  path.join(PROJECT_ROOT, 'build/analysis')

/** Waits up to ten minutes for another process's build. */
const LOCK_OPTIONS = {
  stale: 60_000,
  retries: { retries: 3_000, factor: 1, minTimeout: 200 },
}

let pendingBuild: Promise<string> | undefined

/**
 * Builds the host executable if it is stale, once per process, and returns
 * its path. Rejects with the compiler's output if the build fails.
 */
export function buildHostExecutable(): Promise<string> {
  pendingBuild ??= runBuild().catch((error: unknown) => {
    pendingBuild = undefined
    throw error
  })
  return pendingBuild
}

async function runBuild(): Promise<string> {
  await mkdir(BUILD_DIRECTORY, { recursive: true })
  const releaseLock = await lock(BUILD_DIRECTORY, LOCK_OPTIONS)
  try {
    await execa`cmake -S ${SOURCE_DIRECTORY} -B ${BUILD_DIRECTORY}`
    await execa`cmake --build ${BUILD_DIRECTORY} --target phonolith-analysis --parallel ${availableParallelism()}`
  } finally {
    await releaseLock()
  }
  return path.join(BUILD_DIRECTORY, 'phonolith-analysis')
}
