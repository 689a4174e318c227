import { mkdir, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

import { Option, program } from 'commander'

import {
  EXPORT_ASPECTS,
  EXPORT_RESOLUTIONS,
  type ExportAspect,
} from '@/domain/exportJob'
import { createSuccess, type Result } from '@/domain/result'
import {
  DEFAULT_VIEW_STATE,
  SCENE_STYLES,
  type SceneStyle,
  type VisualizationId,
} from '@/domain/viewState'

import { analyzeFileCached } from '../render/analysisCache'
import {
  createPaletteOption,
  createVisualizationOption,
  getFrameSize,
  parseNonNegativeNumber,
} from '../render/options'
import { withRenderSession } from '../render/session'
import { reportFailure, resolveUserPath } from './commandEnvironment'
import { exitIfPrerequisiteIsMissing } from './prerequisites'

const options = program
  .name('npm run -s render --')
  .description("Draws an audio or video file with the app's renderer.")
  .argument('<file>', 'audio or video file, from 1 s to 10 min')
  .requiredOption('--output <file>', 'PNG file')
  .addOption(createVisualizationOption())
  .addOption(
    new Option('--style <style>')
      .choices(SCENE_STYLES)
      .default(DEFAULT_VIEW_STATE.style)
  )
  .addOption(createPaletteOption())
  .option('--layer <file>', 'second sound')
  .option(
    '--time-ms <ms>',
    'playback time; the finished sculpture by default',
    parseNonNegativeNumber
  )
  .addOption(
    new Option('--aspect <aspect>').choices(EXPORT_ASPECTS).default('9:16')
  )
  .addOption(
    new Option('--resolution <pixels>', 'short side')
      .choices(EXPORT_RESOLUTIONS.map(String))
      .default('1080')
  )
  .parse()
  .opts<{
    output: string
    visualization: VisualizationId
    style: SceneStyle
    palette: string
    layer?: string
    timeMs?: number
    aspect: ExportAspect
    resolution: string
  }>()

async function renderStill(
  filePath: string,
  outputPath: string
): Promise<Result> {
  const { visualization, style } = options
  const analysisOptions = { skipTranscript: visualization !== 'semantic-map' }
  const sound = await analyzeFileCached(filePath, analysisOptions)
  if (!sound.ok) return sound
  const layer = options.layer
    ? await analyzeFileCached(resolveUserPath(options.layer), analysisOptions)
    : undefined
  if (layer && !layer.ok) return layer

  const png = await withRenderSession([visualization], (session) =>
    session.drawFrames([
      {
        soundId: session.addSound(sound.value),
        layerId: layer && session.addSound(layer.value),
        viewState: {
          ...DEFAULT_VIEW_STATE,
          visualization,
          style,
          paletteIndex: Number(options.palette),
        },
        timeMs: options.timeMs,
        ...getFrameSize(options.aspect, Number(options.resolution)),
      },
    ])
  )
  await mkdir(dirname(outputPath), { recursive: true })
  await writeFile(outputPath, png)
  return createSuccess(undefined)
}

if (!/\.png$/i.test(options.output))
  program.error('error: --output must end in .png')
exitIfPrerequisiteIsMissing()
const result = await renderStill(
  resolveUserPath(program.args[0]),
  resolveUserPath(options.output)
)
if (!result.ok) reportFailure(result)
