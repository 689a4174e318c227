import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Runs `action` with a new empty directory, then removes the directory. */
export async function withTemporaryDirectory<Value>(
  action: (directory: string) => Promise<Value>
): Promise<Value> {
  const directory = await mkdtemp(join(tmpdir(), 'phonolith-'))
  try {
    return await action(directory)
  } finally {
    await rm(directory, { recursive: true })
  }
}
