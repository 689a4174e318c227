import { createFailure, createSuccess } from '@/domain/result'
import { createQueuedEmitter } from '@/services/queuedEmitter'
import type { Services } from '@/services/Services'
import type { FileSystem, KeyValueStorage } from '@/services/storage'
import type { ExternalFile } from '@/services/system'

import { STUB_FILE_BYTES } from './codecs'
import type { FakeControls } from './controls'
import { runUnlessFailing } from './task'

type SystemServices = Pick<
  Services,
  | 'preferenceStorage'
  | 'appLifecycle'
  | 'display'
  | 'externalFiles'
  | 'haptics'
  | 'localization'
  | 'permissions'
  | 'photoLibrary'
  | 'shareSheet'
  | 'viewCapturer'
>

function createFakeKeyValueStorage(): KeyValueStorage {
  const items = new Map<string, string>()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  }
}

export function createFakeSystem(
  controls: FakeControls,
  fileSystem: FileSystem
): SystemServices {
  const { calls } = controls
  const sharedFiles = createQueuedEmitter<ExternalFile>()
  controls.sharedFile.subscribe(sharedFiles.emit)
  let isInForeground = true
  controls.foreground.subscribe((value) => (isInForeground = value))

  return {
    preferenceStorage: createFakeKeyValueStorage(),
    appLifecycle: {
      isInForeground: () => isInForeground,
      subscribeToForeground: controls.foreground.subscribe,
    },
    display: {
      acquireWakeLock() {
        calls.wakeLockCount++
        return () => void calls.wakeLockCount--
      },
      hideSplashScreen: () => void (calls.isSplashScreenHidden = true),
    },
    externalFiles: {
      pickFile: async () =>
        controls.pickedFile
          ? createSuccess(controls.pickedFile)
          : createFailure('cancelled'),
      subscribeToSharedFiles: sharedFiles.subscribe,
      releaseFile: async (file) => void calls.releasedFiles.push(file),
    },
    haptics: { playEffect: (effect) => void calls.hapticEffects.push(effect) },
    localization: { languageTag: 'en-US', uses24HourClock: false },
    permissions: {
      async requestPermission(name) {
        calls.requestedPermissions.push(name)
        return controls.permissions[name]
      },
      openSystemSettings: async () => void calls.openedSettingsCount++,
    },
    photoLibrary: {
      async saveMedia(path, mediaType) {
        if ((await fileSystem.getFileSize(path)) === null) {
          return createFailure('photo_save_failed', `No file at ${path}`)
        }
        return runUnlessFailing(controls, 'photoLibrary', async () => {
          calls.savedMedia.push({ path, mediaType })
        })
      },
    },
    shareSheet: {
      shareFile: async (path, mimeType) =>
        void calls.sharedFiles.push({ path, mimeType }),
      shareText: async (text) => void calls.sharedTexts.push(text),
    },
    viewCapturer: {
      captureView: (_view, { outputPath }) =>
        runUnlessFailing(controls, 'viewCapturer', () =>
          fileSystem.writeFile(outputPath, STUB_FILE_BYTES)
        ),
    },
  }
}
