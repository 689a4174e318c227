import { join } from 'node:path'

import {
  type ExampleName,
  getExampleAssetPaths,
} from '@/features/launch/exampleFormat'

import { BUNDLED_ASSET_DIRECTORY } from '../../dev/node/projectPaths'

export function getExampleAudioPath(name: ExampleName): string {
  return join(BUNDLED_ASSET_DIRECTORY, getExampleAssetPaths(name).audio)
}
