import { Platform } from 'react-native'
import { createThumbnail } from 'react-native-create-thumbnail'

import type { VideoThumbnailer } from '../media'
import { catchFailure } from './catchFailure'
import { fileSystem } from './fileSystem'
import { convertToPath } from './fileUri'

const MAX_THUMBNAIL_SIZE = 720

export const videoThumbnailer: VideoThumbnailer = {
  writeThumbnail: ({ sourceUri, timeMs, outputPath }) =>
    catchFailure('unsupported_format', async () => {
      const thumbnail = await createThumbnail({
        // The library takes a path on iOS and a URI on Android.
        url: Platform.OS === 'ios' ? convertToPath(sourceUri) : sourceUri,
        timeStamp: Math.round(timeMs),
        format: 'jpeg',
        maxWidth: MAX_THUMBNAIL_SIZE,
        maxHeight: MAX_THUMBNAIL_SIZE,
      })
      await fileSystem.moveFile(convertToPath(thumbnail.path), outputPath)
    }),
}
