import { CameraRoll } from '@react-native-camera-roll/camera-roll'

import type { PhotoLibrary } from '../system'
import { catchFailure } from './catchFailure'
import { convertPathToUri } from './fileUri'

export const photoLibrary: PhotoLibrary = {
  // Naming an album would require read access on iOS.
  saveMedia: (path, mediaType) =>
    catchFailure('photo_save_failed', () =>
      CameraRoll.saveAsset(convertPathToUri(path), { type: mediaType })
    ),
}
