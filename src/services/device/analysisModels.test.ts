import { existsSync } from 'node:fs'
import { cp, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { copyFileAssets } from '@dr.pogodin/react-native-fs'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory'
import { createAnalysisModels } from './analysisModels'

const directories = vi.hoisted(() => ({ assets: '', documents: '' }))

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }))
vi.mock('@dr.pogodin/react-native-fs', () => ({
  get DocumentDirectoryPath() {
    return directories.documents
  },
  copyFileAssets: vi.fn((assetPath, outputPath) =>
    cp(join(directories.assets, assetPath), outputPath, { recursive: true })
  ),
  exists: async (path) => existsSync(path),
  mkdir: (path) => mkdir(path, { recursive: true }),
  moveFile: (sourcePath, outputPath) => rename(sourcePath, outputPath),
  readFile: (path) => readFile(path, 'utf8'),
  readFileAssets: (assetPath) =>
    readFile(join(directories.assets, assetPath), 'utf8'),
  unlink: (path) => rm(path, { recursive: true }),
}))

async function bundleSpeechModel(version) {
  await mkdir(join(directories.assets, 'speech-model'), { recursive: true })
  await writeFile(join(directories.assets, 'speech-model/SHA256SUMS'), version)
}

async function readPreparedVersion(models = createAnalysisModels()) {
  return readFile(join(await models.prepareSpeechModel(), 'SHA256SUMS'), 'utf8')
}

beforeEach(async () => {
  vi.clearAllMocks()
  directories.assets = await createTemporaryDirectory()
  directories.documents = await createTemporaryDirectory()
  await bundleSpeechModel('version 1')
})

describe('the speech model on Android', () => {
  it('is copied once across launches', async () => {
    await readPreparedVersion()
    await readPreparedVersion()
    expect(copyFileAssets).toHaveBeenCalledOnce()
  })

  it('is replaced after an update', async () => {
    await readPreparedVersion()
    await bundleSpeechModel('version 2')
    expect(await readPreparedVersion()).toBe('version 2')
  })

  it('is copied again after a copy that failed part way', async () => {
    vi.mocked(copyFileAssets).mockImplementationOnce(
      async (_assetPath, outputPath) => {
        await writeFile(join(outputPath, 'SHA256SUMS'), 'version 1')
        throw new Error('ENOSPC')
      }
    )
    const models = createAnalysisModels()
    await expect(models.prepareSpeechModel()).rejects.toThrow('ENOSPC')
    await readPreparedVersion(models)
    expect(copyFileAssets).toHaveBeenCalledTimes(2)
  })
})
