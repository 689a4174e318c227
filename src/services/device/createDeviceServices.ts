import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createMediaFiles } from 'phonolith-media'

import { createEngines } from '@/analysis/createEngines'

import { createStreamingPlayer } from '../playback/createStreamingPlayer'
import type { Services } from '../Services'
import { createDeviceAnalysisCore } from './analysisCore'
import { appLifecycle } from './appLifecycle'
import { audioDecoder } from './audioDecoder'
import { createAudioOutput } from './audioOutput'
import { audioRecorder } from './audioRecorder'
import { bundledAssets } from './bundledAssets'
import { openDatabase } from './database'
import { display } from './display'
import { createExternalFiles } from './externalFiles'
import { fileSystem } from './fileSystem'
import { graphics } from './graphics'
import { haptics } from './haptics'
import { localization } from './localization'
import { permissions } from './permissions'
import { photoLibrary } from './photoLibrary'
import { shareSheet } from './shareSheet'
import { videoEncoder } from './videoEncoder'
import { videoThumbnailer } from './videoThumbnailer'
import { viewCapturer } from './viewCapturer'

export function createDeviceServices(): Services {
  // The sounds, the database and files shared into the app are all below it.
  createMediaFiles().excludeFromBackup(DocumentDirectoryPath)

  return {
    ...createEngines(createDeviceAnalysisCore(), bundledAssets),
    videoEncoder,

    audioDecoder,
    audioRecorder,
    audioPlayer: createStreamingPlayer(fileSystem, createAudioOutput),
    videoThumbnailer,

    database: openDatabase(),
    fileSystem,
    bundledAssets,
    preferenceStorage: createAsyncStorage('preferences'),

    appLifecycle,
    display,
    externalFiles: createExternalFiles(),
    graphics,
    haptics,
    localization,
    permissions,
    photoLibrary,
    shareSheet,
    viewCapturer,
  }
}
