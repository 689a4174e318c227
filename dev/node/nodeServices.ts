import { createEngines } from '@/analysis/createEngines'

import { createFakeServices, type FakeServices } from '../fakes/fakeServices'
import { createAnalysisCore } from './analysisCore'
import { createAudioDecoder } from './audioDecoder'
import { createBundledAssets } from './bundledAssets'
import { createNodeFileSystem } from './fileSystem'
import { createVideoEncoder } from './videoEncoder'
import { createVideoThumbnailer } from './videoThumbnailer'

/**
 * The real engines, ffmpeg and files in `dataDirectory`. The database is in
 * memory, and what Node has no counterpart for (picker, speaker) is fake.
 */
export async function createNodeServices(
  dataDirectory: string
): Promise<FakeServices> {
  const fileSystem = await createNodeFileSystem(dataDirectory)
  return createFakeServices({
    ...createEngines(createAnalysisCore(), createBundledAssets(fileSystem)),
    fileSystem,
    audioDecoder: createAudioDecoder(),
    videoEncoder: createVideoEncoder(),
    videoThumbnailer: createVideoThumbnailer(),
  })
}
