import type { Services } from '@/services/Services'
import type { FileSystem } from '@/services/storage'

import { createFakeAudioPlayer, createFakeAudioRecorder } from './audio'
import {
  createFakeAudioDecoder,
  createFakeVideoEncoder,
  createFakeVideoThumbnailer,
} from './codecs'
import type { FakeControls } from './controls'
import { createFakeEngines } from './engines'
import { createFakeSystem } from './system'

export type PortableFakes = Omit<
  Services,
  'database' | 'fileSystem' | 'bundledAssets' | 'graphics'
>

/** The fakes that run in both Node and a browser, on any `fileSystem`. */
export function createPortableFakes(
  controls: FakeControls,
  fileSystem: FileSystem
): PortableFakes {
  return {
    ...createFakeEngines(controls, fileSystem),
    ...createFakeSystem(controls, fileSystem),
    audioDecoder: createFakeAudioDecoder(controls, fileSystem),
    audioRecorder: createFakeAudioRecorder(controls, fileSystem),
    audioPlayer: createFakeAudioPlayer(controls, fileSystem),
    videoEncoder: createFakeVideoEncoder(controls, fileSystem),
    videoThumbnailer: createFakeVideoThumbnailer(controls, fileSystem),
  }
}
