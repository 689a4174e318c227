import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Runs `action` with a new empty directory, then removes the directory. */
export async function withTemporaryDirectory<Value>(
  action: (directory: string) => Promise<Value>
): Promise<Value> {
  const directory = mkdtempSync(join(tmpdir(), 'phonolith-'))
  const removeDirectory = (): void =>
    rmSync(directory, { recursive: true, force: true })
  // `finally` does not run after Ctrl-C.
  process.once('exit', removeDirectory)
  try {
    return await action(directory)
  } finally {
    process.off('exit', removeDirectory)
    removeDirectory()
  }
}
