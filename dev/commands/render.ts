import { copyFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { InvalidArgumentError, Option, program } from 'commander'

import {
  EXPORT_ASPECTS,
  EXPORT_FRAME_RATES,
  EXPORT_RESOLUTIONS,
  type ExportAspect,
  type ExportFrameRate,
  type ExportResolution,
} from '@/domain/exportJob'
import { createFailure, createSuccess, type Result } from '@/domain/result'
import type { TimeRange } from '@/domain/time'
import {
  DEFAULT_VIEW_STATE,
  SCENE_STYLES,
  type SceneStyle,
  type ViewState,
  type VisualizationId,
} from '@/domain/viewState'
import { MIN_TRIM_MS } from '@/features/export/trim'
import { getFrameSize, getVideoFormat } from '@/features/export/videoFormat'

import type { AnalyzedFile } from '../node/analyzeFile'
import { analyzeFileCached } from '../render/analysisCache'
import {
  createPaletteOption,
  createVisualizationOption,
  parseNonNegativeNumber,
} from '../render/options'
import { withRenderSession } from '../render/session'
import {
  createProcessDirectory,
  createProgressPrinter,
  reportFailure,
  resolveUserPath,
} from './commandEnvironment'
import { prepareOutputPath } from './outputPath'
import {
  exitIfPrerequisiteIsMissing,
  installSpeechModelIfMissing,
} from './prerequisites'

function parseTrim(text: string): TimeRange {
  const [, start, end] = /^(\d+):(\d+)$/.exec(text) ?? []
  if (!(Number(start) < Number(end))) {
    throw new InvalidArgumentError(
      'Expected START:END in milliseconds, with START before END.'
    )
  }
  return { startMs: Number(start), endMs: Number(end) }
}

const options = program
  .name('npm run -s render --')
  .description("Draws an audio or video file with the app's renderer.")
  .argument('<file>', 'audio or video file, from 1 s to 10 min')
  .requiredOption('--output <file>', 'PNG or MP4 file')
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
    'PNG: playback time; the finished sculpture by default',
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
  .addOption(
    new Option('--fps <rate>', 'MP4: frame rate')
      .choices(EXPORT_FRAME_RATES.map(String))
      .default('30')
  )
  .option(
    '--trim-ms <start:end>',
    'MP4: section; the whole sound by default',
    parseTrim
  )
  .option('--subtitles', 'draw the transcript into the picture', false)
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
    fps: string
    trimMs?: TimeRange
    subtitles: boolean
  }>()

const viewState: ViewState = {
  ...DEFAULT_VIEW_STATE,
  visualization: options.visualization,
  style: options.style,
  paletteIndex: Number(options.palette),
}
const needsTranscript =
  options.subtitles || options.visualization === 'semantic-map'

async function renderStill(
  filePath: string,
  outputPath: string
): Promise<Result> {
  const analysisOptions = { skipTranscript: !needsTranscript }
  const sound = await analyzeFileCached(filePath, analysisOptions)
  if (!sound.ok) return sound
  const layer = options.layer
    ? await analyzeFileCached(resolveUserPath(options.layer), analysisOptions)
    : undefined
  if (layer && !layer.ok) return layer

  const png = await withRenderSession([options.visualization], (session) =>
    session.drawFrames([
      {
        soundId: session.addSound(sound.value),
        layerId: layer && session.addSound(layer.value),
        viewState,
        timeMs: options.timeMs,
        hasSubtitles: options.subtitles,
        ...getFrameSize(options.aspect, Number(options.resolution)),
      },
    ])
  )
  await writeFile(outputPath, png)
  return createSuccess(undefined)
}

async function renderMp4(
  filePath: string,
  outputPath: string
): Promise<Result> {
  // Imported here, so that a PNG does not wait for the pipeline to load.
  const { analyzeFile } = await import('../node/analyzeFile')
  const { renderVideo } = await import('../render/videoSession')
  const files: AnalyzedFile[] = []
  for (const path of options.layer
    ? [filePath, resolveUserPath(options.layer)]
    : [filePath]) {
    const file = await analyzeFile(path, createProcessDirectory(), {
      skipTranscript: !needsTranscript,
    })
    if (!file.ok) return file
    files.push(file.value)
  }

  const analyses = files.map((file) => file.analysis)
  const durationMs = Math.max(
    ...analyses.map((analysis) => analysis.durationMs)
  )
  const startMs = options.trimMs?.startMs ?? 0
  const endMs = Math.min(options.trimMs?.endMs ?? Infinity, durationMs)
  if (endMs - startMs < MIN_TRIM_MS) {
    return createFailure(
      'too_short',
      `--trim-ms must cover ${MIN_TRIM_MS} ms of the ${durationMs} ms sound.`
    )
  }
  const format = getVideoFormat({
    aspect: options.aspect,
    resolution: Number(options.resolution) as ExportResolution,
    fps: Number(options.fps) as ExportFrameRate,
    trimStartMs: startMs,
    trimEndMs: endMs,
    subtitles: options.subtitles,
    angle: null,
    hasEnding: false,
  })
  const request = {
    ...format,
    // Neither a failure nor Ctrl-C may touch an existing file at `outputPath`.
    outputPath: join(createProcessDirectory(), 'video.mp4'),
    wavPaths: files.map((file) => file.wavPath),
    audioRange: { startMs, endMs },
  }
  const result = await renderVideo(
    analyses,
    { request, viewState, hasSubtitles: options.subtitles },
    createProgressPrinter('Rendering')
  )
  if (result.ok) await copyFile(request.outputPath, outputPath)
  return result
}

const isVideo = /\.mp4$/i.test(options.output)
if (!isVideo && !/\.png$/i.test(options.output))
  program.error('error: --output must end in .png or .mp4')
exitIfPrerequisiteIsMissing()
if (needsTranscript) await installSpeechModelIfMissing()
const filePath = resolveUserPath(program.args[0])
const outputPath = resolveUserPath(options.output)
const prepared = prepareOutputPath(
  outputPath,
  options.layer ? [filePath, resolveUserPath(options.layer)] : [filePath]
)
const result = prepared.ok
  ? await (isVideo ? renderMp4 : renderStill)(filePath, outputPath)
  : prepared
if (!result.ok) reportFailure(result)
