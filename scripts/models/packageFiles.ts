import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { execa } from 'execa'

import { withTemporaryDirectory } from '../../dev/node/temporaryDirectory'

/** Fetches an npm package without installing it and reads `filePaths` in it. */
export async function readPackageFiles(
  packageSpecifier: string,
  filePaths: string[]
): Promise<Buffer[]> {
  return withTemporaryDirectory(async (directory) => {
    const run = execa({ cwd: directory })
    const memberPaths = filePaths.map((filePath) => `package/${filePath}`)
    const { stdout: archiveName } =
      await run`npm pack --silent ${packageSpecifier}`
    await run`tar -xzf ${archiveName} ${memberPaths}`
    return Promise.all(
      memberPaths.map((memberPath) =>
        readFile(path.join(directory, memberPath))
      )
    )
  })
}
