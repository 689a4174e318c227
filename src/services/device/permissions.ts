import { Platform } from 'react-native'
import {
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions'

import type { PermissionName, Permissions } from '../system'

/** From Android 10, an app adds its own media without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29

function getSystemPermission(name: PermissionName): Permission | null {
  if (Platform.OS !== 'android') {
    return name === 'microphone'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
  }
  if (name === 'microphone') return PERMISSIONS.ANDROID.RECORD_AUDIO
  return Platform.Version < SCOPED_STORAGE_API_LEVEL
    ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
    : null
}

export const permissions: Permissions = {
  async requestPermission(name) {
    const permission = getSystemPermission(name)
    return (
      permission === null || (await request(permission)) === RESULTS.GRANTED
    )
  },
  openSystemSettings: () => openSettings('application'),
}
