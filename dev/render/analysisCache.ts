import { createHash } from 'node:crypto'
import { createReadStream, existsSync, readdirSync, statSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import { createSuccess, type Result } from '@/domain/result'
import type { SoundAnalysis } from '@/domain/sound'

import { createProcessDirectory } from '../commands/commandEnvironment'
import { installSpeechModelIfMissing } from '../commands/prerequisites'
import { PROJECT_ROOT } from '../node/projectPaths'
import { decodeAnalysis, encodeAnalysis } from './analysisCodec'

const CACHE_DIRECTORY = join(PROJECT_ROOT, '.cache/analysis')
const ENGINE_DIRECTORIES = [
  'assets/bundled/models',
  'modules/analysis/cpp',
  'src/analysis',
]

/** Changes whenever a source file or a model of the engines changes. */
function getEngineVersion(): string {
  return ENGINE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(PROJECT_ROOT, directory), {
      recursive: true,
      encoding: 'utf8',
    })
      .filter((name) => /\.\w+$/.test(name) && !name.includes('.test.'))
      .map(
        (name) =>
          `${name}:${statSync(join(PROJECT_ROOT, directory, name)).mtimeMs}`
      )
  ).join()
}

async function getCachePath(
  filePath: string,
  skipTranscript: boolean
): Promise<string> {
  const hash = createHash('sha256').update(
    `${getEngineVersion()}:${skipTranscript}`
  )
  for await (const chunk of createReadStream(filePath)) hash.update(chunk)
  return join(CACHE_DIRECTORY, hash.digest('hex'))
}

/** `analyzeFile`, cached in `.cache/analysis` by content and engine version. */
export async function analyzeFileCached(
  filePath: string,
  { skipTranscript }: { skipTranscript: boolean }
): Promise<Result<SoundAnalysis>> {
  // The pipeline reports a path that is not a file.
  const cachePath = statSync(filePath, { throwIfNoEntry: false })?.isFile()
    ? await getCachePath(filePath, skipTranscript)
    : null
  if (cachePath && existsSync(cachePath)) {
    return createSuccess(decodeAnalysis(await readFile(cachePath)))
  }

  if (!skipTranscript) await installSpeechModelIfMissing()
  // Imported here, because loading the pipeline takes longer than a cache hit.
  const { analyzeFile } = await import('../node/analyzeFile')
  const result = await analyzeFile(filePath, createProcessDirectory(), {
    skipTranscript,
  })
  if (!result.ok) return result
  if (cachePath) {
    const temporaryPath = `${cachePath}.${process.pid}`
    await mkdir(dirname(cachePath), { recursive: true })
    await writeFile(temporaryPath, encodeAnalysis(result.value.analysis))
    await rename(temporaryPath, cachePath)
  }
  return createSuccess(result.value.analysis)
}
