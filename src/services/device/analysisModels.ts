import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  readFile,
  readFileAssets,
  unlink,
} from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'

const SPEAKER_MODELS_ASSET_PATH = 'bundled/models'
const SPEECH_MODEL_ASSET_PATH = 'speech-model'
/** Written by `npm run prepare-models`; it identifies the model's version. */
const CHECKSUMS_NAME = 'SHA256SUMS'

/** The C++ core opens models by path. Each function resolves to a directory. */
export interface AnalysisModels {
  prepareSpeakerModels(): Promise<string>
  prepareSpeechModel(): Promise<string>
}

export function createAnalysisModels(): AnalysisModels {
  if (Platform.OS === 'ios') {
    return {
      prepareSpeakerModels: async () =>
        `${MainBundlePath}/${SPEAKER_MODELS_ASSET_PATH}`,
      prepareSpeechModel: async () =>
        `${MainBundlePath}/${SPEECH_MODEL_ASSET_PATH}`,
    }
  }
  // Android assets have no path, so they are copied out of the APK.
  const outputDirectory = `${DocumentDirectoryPath}/models`
  return {
    prepareSpeakerModels: cacheSuccess(async () => {
      // These are small, and a copy per launch is never stale after an update.
      const path = `${outputDirectory}/speakers`
      await copyAssetDirectory(SPEAKER_MODELS_ASSET_PATH, path)
      return path
    }),
    prepareSpeechModel: cacheSuccess(async () => {
      const path = `${outputDirectory}/speech`
      if (!(await isSpeechModelCurrent(path))) {
        await copyAssetDirectory(SPEECH_MODEL_ASSET_PATH, path)
      }
      return path
    }),
  }
}

async function isSpeechModelCurrent(directory: string): Promise<boolean> {
  const bundledChecksums = await readFileAssets(
    `${SPEECH_MODEL_ASSET_PATH}/${CHECKSUMS_NAME}`
  )
  const checksumsPath = `${directory}/${CHECKSUMS_NAME}`
  return (
    (await exists(checksumsPath)) &&
    (await readFile(checksumsPath)) === bundledChecksums
  )
}

/** The copy appears at `outputPath` only when it is complete. */
async function copyAssetDirectory(
  assetPath: string,
  outputPath: string
): Promise<void> {
  const partialPath = `${outputPath}.partial`
  for (const path of [partialPath, outputPath]) {
    if (await exists(path)) {
      await unlink(path)
    }
  }
  await mkdir(partialPath)
  await copyFileAssets(assetPath, partialPath)
  await moveFile(partialPath, outputPath)
}

/** Shares one run among all calls, and runs again only after a rejection. */
function cacheSuccess(run: () => Promise<string>): () => Promise<string> {
  let pendingRun: Promise<string> | undefined
  return () =>
    (pendingRun ??= run().catch((error: unknown) => {
      pendingRun = undefined
      throw error
    }))
}
