/** Writes each example's `audio.wav`. docs/examples.md lists the programs needed. */
import { mkdir } from 'node:fs/promises'
import { dirname } from 'node:path'

import { execa } from 'execa'

import {
  EXAMPLE_NAMES,
  type ExampleName,
} from '@/features/launch/exampleFormat'

import { createProcessDirectory } from '../../dev/commands/commandEnvironment'
import { resolveExamplePath } from '../../dev/node/examplePaths'
import { synthesizeDialogue } from './dialogue'
import { synthesizeMusic } from './music'
import { assembleSolo } from './solo'

interface AudioSource {
  createAudio(directory: string): Promise<string>
  sampleRate: number
}

const AUDIO_SOURCES: Record<ExampleName, AudioSource> = {
  dialogue: { createAudio: synthesizeDialogue, sampleRate: 22_050 },
  solo: { createAudio: assembleSolo, sampleRate: 16_000 },
  music: { createAudio: synthesizeMusic, sampleRate: 32_000 },
}
const PEAK_DB = -1.5

const directory = createProcessDirectory()
for (const name of EXAMPLE_NAMES) {
  const { createAudio, sampleRate } = AUDIO_SOURCES[name]
  const sourcePath = await createAudio(directory)
  const outputPath = resolveExamplePath(name, 'audio')
  await mkdir(dirname(outputPath), { recursive: true })
  // -R seeds the dither, so that every run writes the same bytes.
  await execa`sox -R ${sourcePath} -b 16 ${outputPath} channels 1 rate ${sampleRate} norm ${PEAK_DB}`
  console.log(outputPath)
}
