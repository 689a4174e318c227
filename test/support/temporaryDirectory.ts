import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'

/** Call inside a test; the directory is removed when that test finishes. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'phonolith-test-'))
  onTestFinished(() => rm(directory, { recursive: true, force: true }))
  return directory
}
