import { mkdtempSync, rmSync } from 'node:fs'
import { constants, tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import type { Failure } from '@/domain/result'

/** npm runs a script in the project root; `INIT_CWD` is the user's directory. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path)
}

/** The directory is removed when the process exits, also after Ctrl-C. */
export function createProcessDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'phonolith-'))
  process.once('exit', () =>
    rmSync(directory, { recursive: true, force: true })
  )
  // Not `once`: npm forwards a second signal, which would interrupt the removal.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]))
  }
  return directory
}

/** Prints the error code as JSON on stdout, and sets exit code 1. */
export function reportFailure({ errorCode, detail }: Failure): void {
  if (detail) console.error(detail)
  console.log(JSON.stringify({ errorCode }))
  process.exitCode = 1
}

/** Returns a function that prints every tenth percent to stderr. */
export function createProgressPrinter(
  label: string
): (fraction: number) => void {
  let printedPercent = 0
  return (fraction) => {
    const percent = Math.floor(fraction * 10) * 10
    if (percent > printedPercent) console.error(`${label}: ${percent}%`)
    printedPercent = percent
  }
}
