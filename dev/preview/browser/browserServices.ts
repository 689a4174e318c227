import { Skia } from '@shopify/react-native-skia'
import initSqlJs from 'sql.js'

import { createSuccess } from '@/domain/result'
import { createStreamingPlayer } from '@/services/playback/createStreamingPlayer'
import type { Services } from '@/services/Services'
import type { KeyValueStorage } from '@/services/storage'
import type { AppLifecycle } from '@/services/system'

import { openPersistentDatabase } from '../../node/persistentDatabase'
import { LIBRARY_FILES_PATH } from '../protocol'
import { createWebAudioOutput } from './audioOutput'
import { createWebExternalFiles } from './filePicker'
import {
  createWebAudioRecorder,
  requestMicrophonePermission,
} from './microphone'
import { connectToServer } from './remoteConnection'
import { createRemoteServices } from './remoteServices'
import { createWebViewCapturer } from './viewCapturer'

function startDownload(url: string, fileName = ''): void {
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
  }).click()
}

function createPreferenceStorage(libraryName: string): KeyValueStorage {
  const prefix = `${libraryName}/`
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  }
}

const appLifecycle: AppLifecycle = {
  isInForeground: () => !document.hidden,
  subscribeToForeground(listener) {
    const notifyListener = (): void => listener(!document.hidden)
    document.addEventListener('visibilitychange', notifyListener)
    return () =>
      document.removeEventListener('visibilitychange', notifyListener)
  },
}

export async function createBrowserServices(
  libraryName: string
): Promise<Services> {
  const remoteServices = createRemoteServices(
    await connectToServer(`ws://${location.host}`, libraryName)
  )
  const { fileSystem } = remoteServices
  const sqlJs = await initSqlJs({ locateFile: () => '/packages/sql-wasm.wasm' })
  const { database } = await openPersistentDatabase(sqlJs, fileSystem)

  const getFileUrl = (path: string): string =>
    `${LIBRARY_FILES_PATH}/${libraryName}${path.split('/').map(encodeURIComponent).join('/')}`

  return {
    ...remoteServices,
    database,
    preferenceStorage: createPreferenceStorage(libraryName),
    audioRecorder: createWebAudioRecorder(fileSystem),
    audioPlayer: createStreamingPlayer(fileSystem, createWebAudioOutput),
    externalFiles: createWebExternalFiles(fileSystem),
    viewCapturer: createWebViewCapturer(fileSystem),
    appLifecycle,
    graphics: {
      skia: Skia,
      surfacePixelFormat: 'rgba',
      getImageUri: getFileUrl,
    },
    localization: { languageTag: navigator.language, uses24HourClock: false },
    permissions: {
      requestPermission: async (name) =>
        name === 'photos' || requestMicrophonePermission(),
      openSystemSettings: async () =>
        console.info('A phone opens the system settings here.'),
    },
    photoLibrary: {
      saveMedia: async (path) => createSuccess(startDownload(getFileUrl(path))),
    },
    shareSheet: {
      shareFile: async (path) => startDownload(getFileUrl(path)),
      shareText: async (text) =>
        startDownload(URL.createObjectURL(new Blob([text])), 'shared.txt'),
    },
    display: { acquireWakeLock: () => () => {}, hideSplashScreen: () => {} },
    haptics: { playEffect: () => {} },
  }
}
