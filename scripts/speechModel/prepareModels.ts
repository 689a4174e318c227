import { readFile } from 'node:fs/promises'

import { program } from 'commander'

import { SPEECH_MODEL_DIRECTORY } from '../../dev/node/projectPaths'
import {
  createDirectorySource,
  createDownloadSource,
  installModel,
} from './installModel'
import { CHECKSUMS_PATH } from './paths'

const MODEL_URL =
  'https://raw.githubusercontent.com/alphacep/vosk-android-demo/a5e58ec399135f78325bd3e289849fc3fb57ce96/models/src/main/assets/model-en-us'

async function prepareModels(options: { strict?: boolean }): Promise<void> {
  const sourceDirectory = process.env.SPEECH_MODEL_DIRECTORY
  try {
    const outcome = await installModel({
      source: sourceDirectory
        ? createDirectorySource(sourceDirectory)
        : createDownloadSource(MODEL_URL),
      checksums: await readFile(CHECKSUMS_PATH, 'utf8'),
      outputDirectory: SPEECH_MODEL_DIRECTORY,
    })
    if (outcome === 'installed') {
      console.error('Installed the speech model in assets/speech-model.')
    }
  } catch (error) {
    console.error(
      `No speech model, so no transcripts (${String(error)}); run "npm run prepare-models" online, or with SPEECH_MODEL_DIRECTORY set to a copy.`
    )
    process.exitCode = options.strict ? 1 : 0
  }
}

program
  .description('Installs and verifies the Vosk speech model.')
  .option('--strict', 'exit with status 1 if the model cannot be installed')
  .action(prepareModels)
  .parseAsync()
