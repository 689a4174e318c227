import { createHash } from 'node:crypto'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { INSTALLED_CHECKSUMS_NAME } from './paths'

/** For one file; the largest has 24 MB. */
const DOWNLOAD_TIMEOUT_MS = 300_000

/** Returns the file at `relativePath` within the model. */
export type ModelSource = (relativePath: string) => Promise<Uint8Array>

export interface InstallRequest {
  source: ModelSource
  /** The content of a `sha256sum` file. */
  checksums: string
  outputDirectory: string
}

export function createDirectorySource(directory: string): ModelSource {
  return (relativePath) => readFile(join(directory, relativePath))
}

export function createDownloadSource(baseUrl: string): ModelSource {
  return async (relativePath) => {
    const url = `${baseUrl}/${relativePath}`
    const response = await fetch(url, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    })
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`)
    }
    return new Uint8Array(await response.arrayBuffer())
  }
}

/**
 * Fills `outputDirectory` with the verified model, unless it already holds it.
 * A failure throws and leaves the directory empty, never partial.
 */
export async function installModel(
  request: InstallRequest
): Promise<'installed' | 'current'> {
  const { source, checksums, outputDirectory } = request
  if (await isModelCurrent(request)) {
    return 'current'
  }
  await rm(outputDirectory, { recursive: true, force: true })
  await mkdir(outputDirectory, { recursive: true })
  const stagingDirectory = `${outputDirectory}.partial`
  await rm(stagingDirectory, { recursive: true, force: true })
  try {
    for (const [relativePath, checksum] of parseChecksums(checksums)) {
      const bytes = await source(relativePath)
      if (computeChecksum(bytes) !== checksum) {
        throw new Error(`${relativePath} does not have SHA-256 ${checksum}`)
      }
      const outputPath = join(stagingDirectory, relativePath)
      await mkdir(dirname(outputPath), { recursive: true })
      await writeFile(outputPath, bytes)
    }
    await writeFile(join(stagingDirectory, INSTALLED_CHECKSUMS_NAME), checksums)
    await rm(outputDirectory, { recursive: true })
    await rename(stagingDirectory, outputDirectory)
    return 'installed'
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true })
  }
}

async function isModelCurrent(request: InstallRequest): Promise<boolean> {
  const expectedChecksums = parseChecksums(request.checksums).set(
    INSTALLED_CHECKSUMS_NAME,
    computeChecksum(request.checksums)
  )
  const readInstalledFile = createDirectorySource(request.outputDirectory)
  for (const [relativePath, checksum] of expectedChecksums) {
    const bytes = await readInstalledFile(relativePath).catch(() => null)
    if (bytes === null || computeChecksum(bytes) !== checksum) {
      return false
    }
  }
  return true
}

/** Maps each relative path to its checksum. */
function parseChecksums(checksums: string): Map<string, string> {
  const rows = checksums.trim().split(/\r?\n/)
  return new Map(
    rows.map((row) => {
      const [checksum, relativePath] = row.split(/\s+/)
      return [relativePath, checksum]
    })
  )
}

function computeChecksum(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex')
}
