import { vi } from 'vitest'

import { createDeviceServices } from '@/services/device/createDeviceServices'

import type { FakeServices } from '../../../dev/fakes/fakeServices'
import { resetFiles } from './files'
import { createPhoneState, phone } from './phone'
import { resetAppState } from './reactNative'

// The JavaScript of each library in DEVICE_LIBRARIES of vitest.config.mts runs on these.
vi.mock('react-native', async () => (await import('./reactNative')).reactNative)
vi.mock('expo', async () => {
  const { expoSqliteModule } = await import('./sqlite')
  return { requireNativeModule: () => expoSqliteModule }
})
vi.mock('expo-modules-core', async () => {
  const { expoFileSystemModule } = await import('./files')
  return { requireNativeModule: () => expoFileSystemModule }
})

// These libraries are replaced whole.
vi.mock(
  '@dr.pogodin/react-native-fs',
  async () => (await import('./files')).reactNativeFs
)
vi.mock(
  'react-native-audio-api',
  async () => (await import('./audioApi')).audioApi
)
vi.mock('phonolith-media', () => ({
  createMediaFiles: () => ({
    excludeFromBackup() {},
    getDisplayName: async (uri: string) => phone.displayNames.get(uri),
  }),
}))
vi.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  uses24HourClock: () => false,
}))
vi.mock('expo-file-system/legacy', () => ({
  getFreeDiskStorageAsync: async () => phone.controls.freeByteCount,
}))
vi.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag: string) {
    phone.controls.calls.wakeLockCount = phone.wakeLockTags.add(tag).size
  },
  async deactivateKeepAwake(tag: string) {
    phone.wakeLockTags.delete(tag)
    phone.controls.calls.wakeLockCount = phone.wakeLockTags.size
  },
}))
vi.mock('react-native-view-shot', async () => {
  const { getFile } = await import('./files')
  return {
    async captureRef(_view: unknown, { format }: { format: string }) {
      if (phone.controls.failures.viewCapturer) throw new Error('Failed to capture view snapshot')
      const file = getFile(`/mock/cache/ReactNative-snapshot-image.${format}`)
      file.write(Uint8Array.of(1))
      return file.uri
    },
  }
})
vi.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {} }))

// These only need to load: no contract can run without their native code.
vi.mock('@shopify/react-native-skia', () => ({ Skia: {} }))
vi.mock('expo-asset', () => ({}))
vi.mock('phonolith-analysis', () => ({}))
vi.mock('react-native-bootsplash', () => ({}))
vi.mock('react-native-create-thumbnail', () => ({}))

/** The phone's own adapters on simulated Android modules, in a new installation. */
export async function createAndroidServices(): Promise<FakeServices> {
  Object.assign(phone, createPhoneState())
  resetFiles()
  resetAppState()
  return { ...createDeviceServices(), controls: phone.controls }
}
