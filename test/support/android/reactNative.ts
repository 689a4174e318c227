import type { ExternalFile, PermissionName } from '@/services/system'

import { getFile, parseFileUri } from './files'
import { phone } from './phone'

const PERMISSION_NAMES: Record<string, PermissionName> = {
  'android.permission.RECORD_AUDIO': 'microphone',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'photos',
}

function grantUri({ uri, name }: ExternalFile): string {
  phone.displayNames.set(uri, name)
  return uri
}

/** Each follows the library's Android source; its JavaScript runs unchanged above. */
const TURBO_MODULES: Record<string, object> = {
  RNPermissions: {
    async request(permission: string) {
      const name = PERMISSION_NAMES[permission]
      phone.controls.calls.requestedPermissions.push(name)
      return phone.controls.permissions[name] ? 'granted' : 'blocked'
    },
    openSettings: async () => void phone.controls.calls.openedSettingsCount++,
  },
  RNDocumentPicker: {
    async pick() {
      const { pickedFile } = phone.controls
      if (pickedFile) return [{ uri: grantUri(pickedFile), nativeType: 'audio/mp4' }]
      throw Object.assign(new Error('user canceled the document picker'), {
        code: 'OPERATION_CANCELED',
      })
    },
  },
  RNCCameraRoll: {
    async saveToCameraRoll(uri: string, options: { type: 'photo' | 'video' }) {
      const path = parseFileUri(uri)
      if (phone.controls.failures.photoLibrary || !getFile(path).exists) {
        throw new Error(`Cannot save ${path}`)
      }
      phone.controls.calls.savedMedia.push({ path, mediaType: options.type })
      return null
    },
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    /** The user always dismisses the sheet. */
    async open(options: { url?: string; type: string; message: string }) {
      const { sharedFiles, sharedTexts } = phone.controls.calls
      const { url, type, message } = options
      if (url) sharedFiles.push({ path: parseFileUri(url), mimeType: type })
      else sharedTexts.push(message)
      return { success: false, message: 'CANCELED' }
    },
  },
  RNAsyncStorage: {
    getValues: async (_databaseName: string, keys: string[]) =>
      keys.map((key) => ({ key, value: phone.preferences.get(key) ?? null })),
    async setValues(
      _databaseName: string,
      entries: { key: string; value: string }[]
    ) {
      for (const { key, value } of entries) phone.preferences.set(key, value)
      return entries
    },
    async removeValues(_databaseName: string, keys: string[]) {
      for (const key of keys) phone.preferences.delete(key)
    },
  },
}

const AppState = {
  currentState: 'active',
  addEventListener: (_type: 'change', listener: (state: string) => void) => ({
    remove: phone.controls.foreground.subscribe(() =>
      listener(AppState.currentState)
    ),
  }),
}

export function resetAppState(): void {
  AppState.currentState = 'active'
  phone.controls.foreground.subscribe((isInForeground) => {
    AppState.currentState = isInForeground ? 'active' : 'background'
  })
}

/** What the device adapters and their libraries import from React Native. */
export const reactNative = {
  AppState,
  Linking: {
    getInitialURL: async () => null,
    addEventListener: (_type: 'url', listener: (event: object) => void) =>
      phone.controls.sharedFile.subscribe((file) =>
        listener({ url: grantUri(file) })
      ),
  },
  NativeEventEmitter: class {},
  Platform: {
    OS: 'android',
    get Version() {
      return phone.apiLevel
    },
    select: (options: { android?: unknown; default?: unknown }) =>
      options.android ?? options.default,
  },
  StyleSheet: { create: (styles: object) => styles },
  TurboModuleRegistry: {
    get: (name: string) => TURBO_MODULES[name],
    getEnforcing: (name: string) => TURBO_MODULES[name],
  },
}
