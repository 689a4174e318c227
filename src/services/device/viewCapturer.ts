import { captureRef } from 'react-native-view-shot'

import type { ViewCapturer } from '../system'
import { catchFailure } from './catchFailure'
import { fileSystem } from './fileSystem'
import { convertToPath } from './fileUri'

const JPEG_QUALITY = 0.9

export const viewCapturer: ViewCapturer = {
  captureView: (view, { outputPath, format }) =>
    catchFailure('storage_failed', async () => {
      const capture = await captureRef(view, { format, quality: JPEG_QUALITY })
      await fileSystem.moveFile(convertToPath(capture), outputPath)
    }),
}
