import { createSuccess } from '@/domain/result'
import { importFile } from '@/features/import/importFile'
import { createAppInstance } from '@/features/launch/appInstance'
import { launchApp } from '@/features/launch/launchApp'
import { processSound } from '@/features/processing/processSound'
import type { Services } from '@/services/Services'

import { createFakeControls } from './controls'
import { createPortableFakes } from './portableFakes'
import { getValue } from '../support/resultValue'
import { createSoundAnalysis, type SoundAnalysisOptions } from './soundAnalysis'

export interface SeededSound extends Omit<SoundAnalysisOptions, 'seed'> {
  title: string
}

/**
 * Adds ready sounds, with silent audio and a synthetic analysis, through the
 * app's own import and processing. Call it before the app launches. Resolves
 * to the sounds' IDs.
 */
export async function seedLibrary(
  services: Services,
  sounds: SeededSound[]
): Promise<string[]> {
  if (sounds.length === 0) return []
  const controls = createFakeControls()
  const fakes = createPortableFakes(controls, services.fileSystem)
  const app = createAppInstance({ ...services, ...fakes })
  getValue(await launchApp(app))

  const soundIds: string[] = []
  for (const {
    title,
    durationMs = 20_000,
    speakerCount = 2,
    content = 'speech',
  } of sounds) {
    Object.assign(controls, {
      media: { durationMs, hasVideo: false },
      speakerCount,
      content,
    })
    fakes.transcriber.transcribeAudio = async () =>
      createSuccess(
        createSoundAnalysis({ durationMs, speakerCount, content }).transcript
      )

    const soundId = getValue(
      await importFile(app, { uri: 'file:///seed', name: `${title}.wav` })
    )
    getValue(await processSound(app, soundId))
    soundIds.push(soundId)
  }
  return soundIds
}
