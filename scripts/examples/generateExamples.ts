/** Writes the analysis, thumbnails and manifest for the committed audio. */
import { createHash } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import sharp from 'sharp'

import { writeFeaturesFile } from '@/analysis/featuresFile'
import type { SoundAnalysis } from '@/domain/sound'
import { DEFAULT_VIEW_STATE, type ViewState } from '@/domain/viewState'
import { parseWavHeader } from '@/domain/wav'
import {
  EXAMPLE_MANIFEST_PATH,
  EXAMPLE_NAMES,
  serializeExampleAnalysis,
  serializeExampleManifest,
  type Example,
  type ExampleName,
} from '@/features/launch/exampleFormat'
import {
  THUMBNAIL_ASPECT_RATIO,
  THUMBNAIL_WIDTH,
  THUMBNAIL_ZOOM,
} from '@/features/library/thumbnailFrame'
import { PALETTES, type Palette } from '@/rendering/palettes'

import { createProcessDirectory } from '../../dev/commands/commandEnvironment'
import {
  exitIfPrerequisiteIsMissing,
  installSpeechModelIfMissing,
} from '../../dev/commands/prerequisites'
import { getValue } from '../../dev/support/resultValue'
import { analyzeFile } from '../../dev/node/analyzeFile'
import { BUNDLED_ASSET_DIRECTORY } from '../../dev/node/projectPaths'
import { withRenderSession } from '../../dev/render/session'
import { resolveExamplePath } from '../../dev/node/examplePaths'

const EXAMPLE_VIEW_SETTINGS: Record<
  ExampleName,
  { visualization: ViewState['visualization']; paletteId: Palette['id'] }
> = {
  dialogue: { visualization: 'phase-attractor', paletteId: 'camellia' },
  solo: { visualization: 'sound-vessel', paletteId: 'gilt' },
  music: { visualization: 'strange-attractor', paletteId: 'aurora' },
}
const THUMBNAIL_PIXEL_RATIO = 2
const JPEG_OPTIONS = { quality: 88, chromaSubsampling: '4:4:4' }
const REVISION_LENGTH = 16

function createViewState(name: ExampleName): ViewState {
  const { visualization, paletteId } = EXAMPLE_VIEW_SETTINGS[name]
  return {
    ...DEFAULT_VIEW_STATE,
    visualization,
    paletteIndex: PALETTES.findIndex(({ id }) => id === paletteId),
  }
}

async function drawThumbnail(
  analysis: SoundAnalysis,
  viewState: ViewState
): Promise<Buffer> {
  const width = THUMBNAIL_WIDTH * THUMBNAIL_PIXEL_RATIO
  const png = await withRenderSession([viewState.visualization], (session) =>
    session.drawFrames([
      {
        soundId: session.addSound(analysis),
        viewState: { ...viewState, grain: 0 },
        zoom: THUMBNAIL_ZOOM,
        width,
        height: Math.round(width / THUMBNAIL_ASPECT_RATIO),
      },
    ])
  )
  return sharp(png).jpeg(JPEG_OPTIONS).toBuffer()
}

async function buildExample(name: ExampleName): Promise<Example> {
  const audioPath = resolveExamplePath(name, 'audio')
  const audio = await readFile(audioPath)
  const wavHeader = parseWavHeader(audio)
  if (!wavHeader) throw new Error(`${audioPath} is not a 16-bit PCM WAV file`)

  const { analysis } = getValue(
    await analyzeFile(audioPath, createProcessDirectory())
  )
  const viewState = createViewState(name)
  const outputs = [
    ['features', new Uint8Array(writeFeaturesFile(analysis.frames))],
    ['analysis', serializeExampleAnalysis(analysis)],
    ['thumbnail', await drawThumbnail(analysis, viewState)],
  ] as const

  const hash = createHash('sha256')
    .update(audio)
    .update(JSON.stringify(viewState))
  for (const [kind, content] of outputs) {
    await writeFile(resolveExamplePath(name, kind), content)
    hash.update(content)
  }
  return {
    name,
    revision: hash.digest('hex').slice(0, REVISION_LENGTH),
    sampleRate: wavHeader.sampleRate,
    viewState,
  }
}

exitIfPrerequisiteIsMissing()
await installSpeechModelIfMissing()
const examples: Example[] = []
for (const name of EXAMPLE_NAMES) {
  examples.push(await buildExample(name))
  console.log(`Built ${name}`)
}
await writeFile(
  join(BUNDLED_ASSET_DIRECTORY, EXAMPLE_MANIFEST_PATH),
  `${serializeExampleManifest(examples)}\n`
)
