import { Skia } from '@shopify/react-native-skia'
import { Platform } from 'react-native'

import type { Graphics } from '../system'
import { convertPathToUri } from './fileUri'

export const graphics: Graphics = {
  skia: Skia,
  surfacePixelFormat: Platform.OS === 'ios' ? 'bgra' : 'rgba',
  getImageUri: convertPathToUri,
}
