import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  realpathSync,
  statSync,
} from 'node:fs'
import { dirname } from 'node:path'

import { createFailure, createSuccess, type Result } from '@/domain/result'

/**
 * Creates the directory of `outputPath` and checks that the file can be
 * written and is not one of `inputPaths`, before minutes go into rendering.
 */
export function prepareOutputPath(
  outputPath: string,
  inputPaths: string[]
): Result {
  try {
    if (existsSync(outputPath)) {
      if (statSync(outputPath).isDirectory())
        throw new Error('It is a directory.')
      const realInputPaths = inputPaths
        .filter(existsSync)
        .map((path) => realpathSync(path))
      if (realInputPaths.includes(realpathSync(outputPath)))
        throw new Error('It is an input file.')
      accessSync(outputPath, constants.W_OK)
    } else {
      mkdirSync(dirname(outputPath), { recursive: true })
      accessSync(dirname(outputPath), constants.W_OK)
    }
    return createSuccess(undefined)
  } catch (error) {
    return createFailure(
      'storage_failed',
      `Cannot write --output ${outputPath}: ${(error as Error).message}`
    )
  }
}
