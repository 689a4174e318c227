import { replaceAnalysis } from '@/database/repositories/analysisRepository'
import {
  deleteSoundRows,
  insertSound,
  listSounds,
} from '@/database/repositories/soundRepository'
import { i18n } from '@/i18n'
import type { Services } from '@/services/Services'

import { createLibraryFile } from '../library/libraryFiles'
import {
  createThumbnailPath,
  EXAMPLE_ID_PREFIX,
  getAudioPath,
  getFeaturesPath,
} from '../library/libraryPaths'
import { getSculptureKey } from '../library/thumbnailKey'
import {
  EXAMPLE_MANIFEST_PATH,
  getExampleAssetPaths,
  parseExampleAnalysis,
  parseExampleManifest,
  type Example,
} from './exampleFormat'

function getExampleId(example: Example): string {
  return `${EXAMPLE_ID_PREFIX}${example.name}`
}

async function installExample(
  { bundledAssets, database, fileSystem }: Services,
  example: Example,
  createdAt: Date
): Promise<void> {
  const id = getExampleId(example)
  const assetPaths = getExampleAssetPaths(example.name)
  const audioPath = getAudioPath(id)
  const featuresPath = getFeaturesPath(id)
  const thumbnailPath = createThumbnailPath(id)
  const copyAsset = (assetPath: string, libraryPath: string): Promise<void> =>
    createLibraryFile(fileSystem, libraryPath, (outputPath) =>
      bundledAssets.copyAsset(assetPath, outputPath)
    )

  const [analysis] = await Promise.all([
    bundledAssets.readAsset(assetPaths.analysis).then(parseExampleAnalysis),
    copyAsset(assetPaths.audio, audioPath),
    copyAsset(assetPaths.features, featuresPath),
    copyAsset(assetPaths.thumbnail, thumbnailPath),
  ])
  database.transaction((transaction) => {
    insertSound(
      transaction,
      {
        id,
        title: i18n.t(`titles:examples.${example.name}`),
        source: 'example',
        status: 'ready',
        durationMs: analysis.durationMs,
        sampleRate: example.sampleRate,
        audioPath,
        thumbnailPath,
        thumbnailKey: getSculptureKey(
          example.viewState,
          analysis.speakers.length
        ),
        exampleRevision: example.revision,
        createdAt,
      },
      example.viewState
    )
    replaceAnalysis(transaction, id, analysis, featuresPath)
  })
}

/** Makes the installed examples match the manifest; current ones are untouched. */
export async function installExamples(services: Services): Promise<void> {
  const { bundledAssets, database } = services
  const examples = parseExampleManifest(
    await bundledAssets.readAsset(EXAMPLE_MANIFEST_PATH)
  )
  const currentIds = new Set<string>()
  for (const sound of listSounds(database, { source: 'example' })) {
    const example = examples.find(
      (candidate) => getExampleId(candidate) === sound.id
    )
    if (example?.revision === sound.exampleRevision) currentIds.add(sound.id)
    else deleteSoundRows(database, sound.id)
  }
  for (const [index, example] of examples.entries()) {
    if (currentIds.has(getExampleId(example))) continue
    // Only a sort key: it puts the examples last, in manifest order.
    await installExample(services, example, new Date(examples.length - index))
  }
}
