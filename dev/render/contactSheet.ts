import { writeFile } from 'node:fs/promises'

import { Option, program } from 'commander'

import { EXPORT_ASPECTS, type ExportAspect } from '@/domain/exportJob'
import type { SoundAnalysis } from '@/domain/sound'
import {
  DEFAULT_VIEW_STATE,
  SCENE_STYLES,
  type SceneStyle,
  type VisualizationId,
} from '@/domain/viewState'
import { getFrameSize } from '@/features/export/videoFormat'

import { resolveUserPath } from '../commands/commandEnvironment'
import { createSoundAnalysis } from '../fakes/soundAnalysis'
import { analyzeFileCached } from './analysisCache'
import {
  createPaletteOption,
  createVisualizationOption,
  parseNonNegativeNumber,
} from './options'
import type { FrameRequest } from './protocol'
import { withRenderSession } from './session'

const SYNTHETIC_SOUND = /^(speech|music|silence):([\d.]+)(?::(\d))?$/

const options = program
  .name('npm run -s render:contact-sheet --')
  .description('Draws every combination of the listed values into one PNG.')
  .argument(
    '<sounds...>',
    'files, or synthetic sounds such as speech:30:2 (seconds, speakers), music:600 or silence:1'
  )
  .requiredOption('--output <file>', 'PNG file')
  .addOption(createVisualizationOption())
  .addOption(createPaletteOption())
  .addOption(
    new Option('--styles <styles...>').choices(SCENE_STYLES).default(['glow'])
  )
  .addOption(
    new Option('--aspects <aspects...>')
      .choices(EXPORT_ASPECTS)
      .default(['9:16'])
  )
  .option('--times <times...>', 'milliseconds, or "end"', ['end'])
  .option('--orbits <angles...>', 'YAW or YAW:PITCH in degrees', ['0'])
  .option('--layer <sound>', 'second sound')
  .option(
    '--size <pixels>',
    'short side of a frame',
    parseNonNegativeNumber,
    360
  )
  .option('--row-width <pixels>', 'maximum width', parseNonNegativeNumber, 1850)
  .parse()
  .opts<{
    output: string
    visualization: VisualizationId
    palette: string
    styles: SceneStyle[]
    aspects: ExportAspect[]
    times: string[]
    orbits: string[]
    layer?: string
    size: number
    rowWidth: number
  }>()

async function loadSound(name: string): Promise<SoundAnalysis> {
  const match = SYNTHETIC_SOUND.exec(name)
  if (match) {
    return createSoundAnalysis({
      content: match[1] as 'speech' | 'music' | 'silence',
      durationMs: 1000 * Number(match[2]),
      speakerCount: Number(match[3] ?? 2),
    })
  }
  const result = await analyzeFileCached(resolveUserPath(name), {
    skipTranscript: options.visualization !== 'semantic-map',
  })
  if (!result.ok)
    throw new Error(`${name}: ${result.errorCode} ${result.detail ?? ''}`)
  return result.value
}

function createFrames(soundId: string, layerId?: string): FrameRequest[] {
  const { visualization, styles, aspects, times, orbits, size } = options
  const paletteIndex = Number(options.palette)
  return styles.flatMap((style) =>
    aspects.flatMap((aspect) =>
      times.flatMap((time) =>
        orbits.map((angles) => {
          const [yaw, pitch = 0] = angles
            .split(':')
            .map((degrees) => (Number(degrees) * Math.PI) / 180)
          return {
            soundId,
            layerId,
            viewState: {
              ...DEFAULT_VIEW_STATE,
              visualization,
              style,
              paletteIndex,
            },
            timeMs: time === 'end' ? undefined : parseNonNegativeNumber(time),
            orbit: { yaw, pitch },
            ...getFrameSize(aspect, size),
          }
        })
      )
    )
  )
}

const sounds = await Promise.all(program.args.map(loadSound))
const layer = options.layer ? await loadSound(options.layer) : undefined
const png = await withRenderSession([options.visualization], (session) => {
  const layerId = layer && session.addSound(layer)
  const frames = sounds.flatMap((sound) =>
    createFrames(session.addSound(sound), layerId)
  )
  return session.drawFrames(frames, options.rowWidth)
})
await writeFile(resolveUserPath(options.output), png)
