/** Draws the picker's pictures and the pictures in the docs from the examples. */
import { mkdir } from 'node:fs/promises'
import { dirname, join } from 'node:path'

import sharp from 'sharp'

import {
  DEFAULT_VIEW_STATE,
  SCENE_STYLES,
  type SceneStyle,
  VISUALIZATION_IDS,
  type VisualizationId,
} from '@/domain/viewState'
import type { ExampleName } from '@/features/launch/exampleFormat'
import { PALETTES, type Palette } from '@/rendering/palettes'

import {
  exitIfPrerequisiteIsMissing,
  installSpeechModelIfMissing,
} from '../dev/commands/prerequisites'
import { getValue } from '../dev/support/resultValue'
import { PROJECT_ROOT } from '../dev/node/projectPaths'
import { analyzeFileCached } from '../dev/render/analysisCache'
import type { FrameRequest } from '../dev/render/protocol'
import { type RenderSession, withRenderSession } from '../dev/render/session'
import { resolveExamplePath } from '../dev/node/examplePaths'

const EXAMPLE_AND_PALETTE_IDS: Record<
  VisualizationId,
  [ExampleName, Palette['id']]
> = {
  'timbre-manifold': ['dialogue', 'afterglow'],
  'phase-attractor': ['dialogue', 'camellia'],
  'strange-attractor': ['music', 'aurora'],
  'chladni-plate': ['dialogue', 'glacier'],
  'sound-rings': ['dialogue', 'orchid'],
  'sound-vessel': ['solo', 'gilt'],
  'dialogue-score': ['dialogue', 'lagoon'],
  'prosody-calligraphy': ['dialogue', 'glacier'],
  ink: ['dialogue', 'camellia'],
  'neon-landscape': ['dialogue', 'camellia'],
  'semantic-map': ['dialogue', 'lagoon'],
}

const GALLERY_FRAME = { width: 540, height: 960 }
/** Drawn at twice the stored size, so that fine lines survive. */
const PICKER_FRAME = { width: 640, height: 640, zoom: 1.35 }
const PICKER_PICTURE_SIZE = 320
const JPEG_OPTIONS = { quality: 86, chromaSubsampling: '4:4:4' }

async function writeJpeg(
  png: Buffer,
  relativePath: string,
  width?: number
): Promise<void> {
  const outputPath = join(PROJECT_ROOT, relativePath)
  await mkdir(dirname(outputPath), { recursive: true })
  await sharp(png).resize({ width }).jpeg(JPEG_OPTIONS).toFile(outputPath)
}

async function drawVisualization(
  session: RenderSession,
  visualization: VisualizationId
): Promise<void> {
  const [exampleName, paletteId] = EXAMPLE_AND_PALETTE_IDS[visualization]
  const audioPath = resolveExamplePath(exampleName, 'audio')
  const soundId = session.addSound(
    getValue(await analyzeFileCached(audioPath, { skipTranscript: false }))
  )
  const paletteIndex = PALETTES.findIndex(({ id }) => id === paletteId)

  function createRequest(
    style: SceneStyle
  ): Pick<FrameRequest, 'soundId' | 'viewState'> {
    const viewSettings = { visualization, paletteIndex, style, grain: 0 }
    return { soundId, viewState: { ...DEFAULT_VIEW_STATE, ...viewSettings } }
  }

  await writeJpeg(
    await session.drawFrames([{ ...createRequest('glow'), ...PICKER_FRAME }]),
    `assets/visualizations/${visualization}.jpg`,
    PICKER_PICTURE_SIZE
  )
  for (const style of SCENE_STYLES) {
    await writeJpeg(
      await session.drawFrames([{ ...createRequest(style), ...GALLERY_FRAME }]),
      `docs/gallery/${visualization}-${style}.jpg`
    )
  }
}

exitIfPrerequisiteIsMissing()
await installSpeechModelIfMissing()
await withRenderSession([...VISUALIZATION_IDS], async (session) => {
  for (const visualization of VISUALIZATION_IDS) {
    await drawVisualization(session, visualization)
    console.log(`Drew ${visualization}`)
  }
})
