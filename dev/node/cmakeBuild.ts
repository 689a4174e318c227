import { mkdir } from 'node:fs/promises'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'

import { execa } from 'execa'
import { lock } from 'proper-lockfile'

import { PROJECT_ROOT } from './projectPaths'

/** Waits up to ten minutes for another process's build. */
const LOCK_OPTIONS = {
  stale: 60_000,
  retries: { retries: 3_000, factor: 1, minTimeout: 200 },
}

const pendingBuilds = new Map<string, Promise<string>>()

async function runBuild(
  moduleName: string,
  buildDirectory: string
): Promise<string> {
  const target = `phonolith-${moduleName}`
  await mkdir(buildDirectory, { recursive: true })
  const releaseLock = await lock(buildDirectory, LOCK_OPTIONS)
  try {
    await execa`cmake -S ${join(PROJECT_ROOT, 'modules', moduleName)} -B ${buildDirectory}`
    await execa`cmake --build ${buildDirectory} --target ${target} --parallel ${availableParallelism()}`
  } finally {
    await releaseLock()
  }
  return join(buildDirectory, target)
}

/**
 * Builds a module's host executable if it is stale, once per process, and
 * returns its path. Rejects with the compiler's output if the build fails.
 */
export function buildModuleExecutable(
  moduleName: 'analysis' | 'media',
  buildDirectory = join(PROJECT_ROOT, 'build', moduleName)
): Promise<string> {
  const pendingBuild =
    pendingBuilds.get(buildDirectory) ??
    runBuild(moduleName, buildDirectory).catch((error: unknown) => {
      pendingBuilds.delete(buildDirectory)
      throw error
    })
  pendingBuilds.set(buildDirectory, pendingBuild)
  return pendingBuild
}
